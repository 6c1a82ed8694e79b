import { createSelector, isAnyOf } from '@reduxjs/toolkit';

import { campaignsReceived } from '../catalog/slice';
import { persistByStore } from '../storeScopedPersistence';
import type { AppStartListening } from '../types';
import { selectCart, selectHeldCarts } from './selectors';
import { cartsClosed, cartsRestored, pricingTimeChanged } from './slice';
import { readCarts, writeCarts } from './storage';

const selectAllCarts = createSelector([selectHeldCarts, selectCart], (heldCarts, cart) => [...heldCarts, cart]);

export function addCartListeners(startListening: AppStartListening): void {
  persistByStore(startListening, {
    select: selectAllCarts,
    read: readCarts,
    write: writeCarts,
    createResetAction: cartsClosed,
    createRestoreAction: (carts) => cartsRestored(carts ?? []),
  });

  // The time does not advance by itself, so the total stays fixed while the customer counts out cash.
  startListening({
    predicate: (action, state, previousState) =>
      isAnyOf(cartsRestored, campaignsReceived)(action) || selectCart(state) !== selectCart(previousState),
    effect: (_action, { dispatch }) => {
      dispatch(pricingTimeChanged(Date.now()));
    },
  });
}
