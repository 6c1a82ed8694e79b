export { PaymentAccountsScreen } from './PaymentAccountsScreen';
