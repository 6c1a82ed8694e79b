import { isAnyOf } from '@reduxjs/toolkit';

import type { KeyValueStorage } from '@/context';

import { cartsRestored } from '../cart';
import { orderQueueReducer, queueLoaded, selectQueuedOrders } from '../orderQueue/slice';
import { addOrderQueueListeners } from '../orderQueue/uploader';
import { paymentSessionsLoaded, paymentSessionsReducer, selectPaymentSessions } from '../paymentSession/slice';
import { addPaymentSessionListeners } from '../paymentSession/watcher';
import { clearCartIfSold, getCartFingerprint } from '../soldCarts';
import type { AppStartListening } from '../types';

export function createPaymentReducers(_storage: KeyValueStorage) {
  return { orderQueue: orderQueueReducer, paymentSessions: paymentSessionsReducer };
}

export function addPaymentListeners(startListening: AppStartListening): void {
  addOrderQueueListeners(startListening);
  addPaymentSessionListeners(startListening);

  // The cart, the queue and the sessions load in any order.
  startListening({
    matcher: isAnyOf(cartsRestored, queueLoaded, paymentSessionsLoaded),
    effect: (_action, { dispatch, getState }) => {
      const queuedCarts = selectQueuedOrders(getState()).map((queued) => queued.cartFingerprint);
      const submittedCarts = selectPaymentSessions(getState()).flatMap(({ cart }) =>
        cart ? [getCartFingerprint(cart)] : []
      );
      dispatch(clearCartIfSold([...queuedCarts, ...submittedCarts]));
    },
  });
}
