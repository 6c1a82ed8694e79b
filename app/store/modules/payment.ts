import { isAnyOf } from '@reduxjs/toolkit';

import type { KeyValueStorage } from '@/context';

import { cartsRestored } from '../cart';
import { orderQueueReducer, queueLoaded, selectQueuedOrders } from '../orderQueue/slice';
import { addOrderQueueListeners } from '../orderQueue/uploader';
import { clearCartIfSold } from '../soldCarts';
import type { AppStartListening } from '../types';

export function createPaymentReducers(_storage: KeyValueStorage) {
  return { orderQueue: orderQueueReducer };
}

export function addPaymentListeners(startListening: AppStartListening): void {
  addOrderQueueListeners(startListening);

  // The cart, the queue and the sessions load in any order.
  startListening({
    matcher: isAnyOf(cartsRestored, queueLoaded),
    effect: (_action, { dispatch, getState }) => {
      const queuedCarts = selectQueuedOrders(getState()).map((queued) => queued.cartFingerprint);
      dispatch(clearCartIfSold(queuedCarts));
    },
  });
}
