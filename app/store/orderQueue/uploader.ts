import { isAnyOf } from '@reduxjs/toolkit';

import { getAffectedTopics, isRefusal, type OrderOutput, toApiError, topicsChanged } from '@/api';

import { selectSession } from '../auth/selectors';
import { sessionEnded, sessionStarted } from '../auth/slice';
import { appResumed, connectionRestored } from '../lifecycle';
import { selectIsOnline } from '../network/slice';
import type { AppStartListening, AppThunk, RootState } from '../types';
import {
  type QueuedOrder,
  queuedOrderRecords,
  queuedOrderSaved,
  queuedOrderUploaded,
  queueLoaded,
  selectOrdersToUpload,
} from './slice';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Resolves to whether the server decided on the order. It bypasses RTK Query, which would refetch after each upload. */
function uploadOrder(queued: QueuedOrder): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { httpClient, services }) => {
    try {
      const { data } = await httpClient.post<OrderOutput | null>('/orders', queued.request);
      // A captive portal also answers 200.
      if (data?.clientRef !== queued.clientRef) {
        return false;
      }
    } catch (cause) {
      const error = toApiError(cause);
      if (isRefusal(error)) {
        await queuedOrderRecords.tryWrite(services.storage, { ...queued, error });
        dispatch(queuedOrderSaved({ ...queued, error }));
      }
      return isRefusal(error);
    }
    await queuedOrderRecords.tryRemove(services.storage, queued);
    dispatch(queuedOrderUploaded(queued.clientRef));
    return true;
  };
}

/** Takes the order after the one that last failed, so an order that the server always fails on blocks no other. */
function selectNextUpload(state: RootState, failedClientRef?: string): QueuedOrder | undefined {
  const queuedOrders = selectIsOnline(state) ? selectOrdersToUpload(state) : [];
  const failedIndex = queuedOrders.findIndex(({ clientRef }) => clientRef === failedClientRef);
  return queuedOrders[failedIndex + 1] ?? queuedOrders[0];
}

export function addOrderQueueListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(sessionStarted, sessionEnded),
    effect: async (_action, { cancelActiveListeners, condition, dispatch, extra, getState, pause, signal }) => {
      cancelActiveListeners();
      const storeId = selectSession(getState())?.store.id;
      if (!storeId) {
        return;
      }
      dispatch(queueLoaded(await pause(queuedOrderRecords.readAll(extra.services.storage, storeId))));

      let failedClientRef: string | undefined;
      let retryDelayMs = FIRST_RETRY_DELAY_MS;
      let hasUnannouncedUploads = false;
      const announceUploads = (): void => {
        if (hasUnannouncedUploads) {
          hasUnannouncedUploads = false;
          dispatch(topicsChanged(getAffectedTopics('orders')));
        }
      };

      while (!signal.aborted) {
        const queued = selectNextUpload(getState(), failedClientRef);
        if (!queued) {
          announceUploads();
          await condition((_nextAction, state) => selectNextUpload(state) !== undefined);
        } else if (await pause(dispatch(uploadOrder(queued)))) {
          hasUnannouncedUploads = true;
          retryDelayMs = FIRST_RETRY_DELAY_MS;
        } else {
          announceUploads();
          failedClientRef = queued.clientRef;
          await condition(isAnyOf(connectionRestored, appResumed, queuedOrderSaved), retryDelayMs);
          retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
        }
      }
    },
  });
}
