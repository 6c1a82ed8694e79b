export const paymentErrors = {
  charge_not_sent: 'The payment code did not reach the server, so nothing was charged. Take the payment again.',
};
