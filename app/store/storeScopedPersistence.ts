import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import type { KeyValueStorage } from '@/context';

import { selectSession } from './auth/selectors';
import { sessionEnded, sessionStarted } from './auth/slice';
import type { AppStartListening, RootState } from './types';

interface StoreScopedSlice<Value> {
  /** Returns null while there is nothing to store. */
  select(state: RootState): Value | null;
  /** Never rejects. */
  read(storage: KeyValueStorage, storeId: string): Promise<Value | null>;
  /** `saved` is what storage holds, so that only the difference is written. It is null when that is unknown. */
  write(storage: KeyValueStorage, storeId: string, value: Value, saved: Value | null): Promise<void>;
  createResetAction(): UnknownAction;
  createRestoreAction(value: Value | null): UnknownAction;
}

/**
 * Loads a slice for the signed-in store and writes its changes, one write at a time. redux-persist would keep the whole
 * slice in one value, under one key for all stores.
 */
export function persistByStore<Value>(startListening: AppStartListening, slice: StoreScopedSlice<Value>): void {
  startListening({
    matcher: isAnyOf(sessionStarted, sessionEnded),
    effect: async (_action, { cancelActiveListeners, condition, dispatch, extra, getState, pause, signal }) => {
      cancelActiveListeners();
      dispatch(slice.createResetAction());
      const storeId = selectSession(getState())?.store.id;
      if (!storeId) {
        return;
      }
      const { storage } = extra.services;
      let saved: Value | null = await pause(slice.read(storage, storeId));
      dispatch(slice.createRestoreAction(saved));

      let latest = slice.select(getState());
      const hasChanged = (state: RootState): boolean => slice.select(state) !== latest;
      while (!signal.aborted) {
        if (!hasChanged(getState())) {
          await condition((_nextAction, state) => hasChanged(state));
        }
        latest = slice.select(getState());
        try {
          if (latest !== null) {
            await slice.write(storage, storeId, latest, saved);
            saved = latest;
          }
        } catch (error) {
          // The value stays usable in memory, and the next change writes all of it, since part may have been stored.
          saved = null;
          console.warn(`Could not persist state for store ${storeId}`, error);
        }
      }
    },
  });
}
