export { PaymentAccountEditScreen } from './PaymentAccountEditScreen';
