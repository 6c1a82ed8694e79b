import { createEntityAdapter, createSelector, createSlice } from '@reduxjs/toolkit';

import type { ApiError, OrderInput, OrderOutput } from '@/api';

import { selectSession } from '../auth/selectors';
import { defineStoredRecords, type StoredRecord } from '../storedRecords';
import type { RootState } from '../types';

export interface QueuedOrder extends StoredRecord {
  request: OrderInput;
  /** The sale as the server will record it, for receipts and lists. Its `id` is the `clientRef`. */
  order: OrderOutput;
  cartUuid: string | null;
  /** Why the server rejected the upload. The order is not sent again until someone retries it. */
  error: ApiError | null;
}

export const queuedOrderRecords = defineStoredRecords<QueuedOrder>('orderQueue', 1);

const adapter = createEntityAdapter({ selectId: (queued: QueuedOrder) => queued.clientRef });

const slice = createSlice({
  name: 'orderQueue',
  initialState: adapter.getInitialState(),
  reducers: {
    queueLoaded: adapter.addMany,
    queuedOrderSaved: adapter.setOne,
    queuedOrderUploaded: adapter.removeOne,
  },
});

export const orderQueueReducer = slice.reducer;
export const { queuedOrderSaved, queuedOrderUploaded, queueLoaded } = slice.actions;

const { selectAll } = adapter.getSelectors((state: RootState) => state.orderQueue);

/** The signed-in store's sales that the server does not have yet, newest first. */
export const selectQueuedOrders = createSelector(
  [selectAll, (state: RootState) => selectSession(state)?.store.id],
  (queuedOrders, storeId) =>
    queuedOrders
      .filter((queued) => queued.storeId === storeId)
      .reverse()
      .sort((first, second) => Date.parse(second.order.soldAt) - Date.parse(first.order.soldAt))
);

export const selectOrdersToUpload = createSelector([selectQueuedOrders], (queuedOrders) =>
  queuedOrders.filter(({ error }) => error === null).reverse()
);

export function selectQueuedOrder(state: RootState, clientRef: string): QueuedOrder | undefined {
  return selectQueuedOrders(state).find((queued) => queued.clientRef === clientRef);
}

export function selectUploadCount(state: RootState): number {
  return selectOrdersToUpload(state).length;
}

export function selectRejectedCount(state: RootState): number {
  return selectQueuedOrders(state).length - selectUploadCount(state);
}
