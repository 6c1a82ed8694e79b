export { ChargeFailedView } from './ChargeFailedView';
export { ChargeSendingView, ChargeWaitingView } from './ChargeWaitingView';
export { PaymentCodeScanner } from './PaymentCodeScanner';
export { ScanToPayCard } from './ScanToPayCard';
