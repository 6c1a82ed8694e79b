export const paymentErrors = {};
