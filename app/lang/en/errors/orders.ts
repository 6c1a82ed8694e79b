export const ordersErrors = {};
