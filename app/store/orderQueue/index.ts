export { getOrderNumber } from './buildQueuedOrder';
export {
  type QueuedOrder,
  selectQueuedOrder,
  selectQueuedOrders,
  selectRejectedCount,
  selectUploadCount,
} from './slice';
export { queueCashSale, retryQueuedOrder } from './thunks';
