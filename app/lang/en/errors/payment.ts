export const paymentErrors = {
  coupon_min_spend_not_met: 'This coupon needs a subtotal of {{minSpend}}; the cart has {{subtotal}}.',
  charge_not_sent: 'The payment code did not reach the server, so nothing was charged. Take the payment again.',
};
