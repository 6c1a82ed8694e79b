export { CouponCreateScreen } from './CouponCreateScreen';
