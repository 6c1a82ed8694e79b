import { isAnyOf } from '@reduxjs/toolkit';

import { cartsRestored, cartsSold } from './cart';
import { queueLoaded, selectQueuedOrders } from './orderQueue/slice';
import { paymentSessionsLoaded, selectPaymentSessions } from './paymentSession/slice';
import type { AppStartListening } from './types';

/** Removes restored carts that were sold. That happens when the app stops between storing a sale and the carts. */
export function addSoldCartListeners(startListening: AppStartListening): void {
  // The carts, the queue and the sessions load in any order.
  startListening({
    matcher: isAnyOf(cartsRestored, queueLoaded, paymentSessionsLoaded),
    effect: (_action, { dispatch, getState }) => {
      const queuedUuids = selectQueuedOrders(getState()).map(({ cartUuid }) => cartUuid);
      const submittedUuids = selectPaymentSessions(getState()).map(({ cart }) => cart?.uuid ?? null);
      dispatch(cartsSold([...queuedUuids, ...submittedUuids]));
    },
  });
}
