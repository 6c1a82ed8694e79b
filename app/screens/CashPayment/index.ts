export { CashPaymentView } from './CashPaymentView';
