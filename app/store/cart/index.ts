export {
  type CouponOption,
  type CouponProblem,
  getUnitPriceCents,
  listVisitCards,
  type SaleLine,
} from './memberBenefits';
export { selectChargedLines, selectOrderRequest } from './orderRequest';
export { resolveScannedCode, type ScannedLabel } from './scannedCodes';
export * from './selectors';
export * from './slice';
export * from './stock';
export { attachMemberByCode, refreshCartPricing } from './thunks';
export type * from './types';
