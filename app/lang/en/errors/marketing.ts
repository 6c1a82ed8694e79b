export const marketingErrors = {
  card_plan_retired: 'This card is no longer on sale. Choose another.',
  coupon_not_issuing: 'This coupon has expired or is no longer being issued.',
  coupon_quantity_exceeded:
    'Too few coupons: {{remainingCount}} left, {{requestedCount}} needed. The owner can raise the total.',
  coupon_total_below_issued: 'The total cannot be below the {{issuedCount}} already issued.',
};
