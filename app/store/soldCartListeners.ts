import { isAnyOf } from '@reduxjs/toolkit';

import { cartsRestored } from './cart';
import { queueLoaded, selectQueuedOrders } from './orderQueue/slice';
import { paymentSessionsLoaded, selectPaymentSessions } from './paymentSession/slice';
import { clearCartIfSold, getCartFingerprint } from './soldCarts';
import type { AppStartListening } from './types';

export function addSoldCartListeners(startListening: AppStartListening): void {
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
