export { CouponIssueScreen } from './CouponIssueScreen';
