export {
  cancelCharge,
  cancelOrder,
  closeSession,
  resumeOrder,
  retryRequest,
  submitOrder,
  submitTenders,
  type Tender,
} from './commands';
export {
  findOpenCharge,
  getPhase,
  isUnresolved,
  mayHaveDebited,
  type PaymentPhase,
  type PaymentSession,
  wasAbandoned,
} from './session';
export {
  paymentSessionReopened,
  selectClientRefToReopen,
  selectIsPaymentBusy,
  selectPaymentSession,
  selectPaymentSessions,
} from './slice';
