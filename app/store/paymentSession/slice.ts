import { createEntityAdapter, createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { selectSession } from '../auth/selectors';
import { defineStoredRecords } from '../storedRecords';
import type { RootState } from '../types';
import type { PaymentSession } from './session';

export const paymentSessionRecords = defineStoredRecords<PaymentSession>('paymentSession', 1);

const adapter = createEntityAdapter({
  selectId: (session: PaymentSession) => session.clientRef,
  sortComparer: (first, second) => first.startedAtMs - second.startedAtMs,
});

const slice = createSlice({
  name: 'paymentSessions',
  initialState: adapter.getInitialState({
    /** The sessions that have a command in progress. */
    lockedClientRefs: [] as string[],
    /** The stored session that the app has yet to reopen. */
    clientRefToReopen: null as string | null,
  }),
  reducers: {
    paymentSessionsLoaded(state, { payload }: PayloadAction<{ sessions: PaymentSession[]; staffId: string }>) {
      adapter.addMany(state, payload.sessions);
      const ownSessions = state.ids.filter((id) =>
        payload.sessions.some((session) => session.clientRef === id && session.staffId === payload.staffId)
      );
      state.clientRefToReopen = ownSessions.pop() ?? null;
    },
    paymentSessionReopened(state) {
      state.clientRefToReopen = null;
    },
    paymentSessionSaved: adapter.setOne,
    paymentSessionRemoved: adapter.removeOne,
    paymentSessionLocked(state, { payload: clientRef }: PayloadAction<string>) {
      state.lockedClientRefs.push(clientRef);
    },
    paymentSessionUnlocked(state, { payload: clientRef }: PayloadAction<string>) {
      state.lockedClientRefs = state.lockedClientRefs.filter((lockedRef) => lockedRef !== clientRef);
    },
  },
});

export const paymentSessionsReducer = slice.reducer;
export const {
  paymentSessionLocked,
  paymentSessionRemoved,
  paymentSessionReopened,
  paymentSessionSaved,
  paymentSessionsLoaded,
  paymentSessionUnlocked,
} = slice.actions;

const { selectAll } = adapter.getSelectors((state: RootState) => state.paymentSessions);

/** The signed-in store's sessions, oldest first. */
export const selectPaymentSessions = createSelector(
  [selectAll, (state: RootState) => selectSession(state)?.store.id],
  (sessions, storeId) => sessions.filter((session) => session.storeId === storeId)
);

export function selectPaymentSession(state: RootState, clientRef: string): PaymentSession | undefined {
  return selectPaymentSessions(state).find((session) => session.clientRef === clientRef);
}

export function selectIsPaymentBusy(state: RootState, clientRef: string): boolean {
  return state.paymentSessions.lockedClientRefs.includes(clientRef);
}

export function selectClientRefToReopen(state: RootState): string | null {
  return state.paymentSessions.clientRefToReopen;
}
