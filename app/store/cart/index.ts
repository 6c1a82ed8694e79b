export { type CouponProblem, getUnitPriceCents, listVisitCards } from './memberBenefits';
export { selectChargedLines, selectOrderRequest } from './orderRequest';
export { resolveScannedCode, type ScannedLabel } from './scannedCodes';
export * from './selectors';
export * from './slice';
export * from './stock';
export { attachMemberByCode, refreshCartPricing } from './thunks';
export type * from './types';
