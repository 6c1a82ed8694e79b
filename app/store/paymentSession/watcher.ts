import { isAnyOf } from '@reduxjs/toolkit';

import { topicsChanged } from '@/api';

import { selectSession } from '../auth/selectors';
import { sessionEnded, sessionStarted } from '../auth/slice';
import { connectionRestored } from '../lifecycle';
import { selectIsOnline } from '../network/slice';
import type { AppStartListening, AppThunk, RootState } from '../types';
import { retryRequest } from './commands';
import { fetchOrder, pollPayment, saveSession } from './requests';
import { findOpenCharge, type PaymentSession } from './session';
import {
  paymentSessionRecords,
  paymentSessionsLoaded,
  selectIsPaymentBusy,
  selectPaymentSession,
  selectPaymentSessions,
} from './slice';

const POLL_INTERVAL_MS = 3_000;

/** Reloads the session's order. It takes no lock, so the clerk can cancel while a slow poll is in progress. */
function refreshOrder(session: PaymentSession, paymentId?: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isCurrent = (): boolean =>
      selectPaymentSession(getState(), session.clientRef) === session &&
      !selectIsPaymentBusy(getState(), session.clientRef);
    if (!session.order || session.request || !isCurrent()) {
      return;
    }
    if (paymentId) {
      await dispatch(pollPayment(paymentId));
    }
    const order = await dispatch(fetchOrder(session.order.id));
    if (isCurrent() && JSON.stringify(order) !== JSON.stringify(session.order)) {
      await dispatch(saveSession({ ...session, order }));
    }
  };
}

function selectSessionsToPoll(state: RootState): PaymentSession[] {
  return selectIsOnline(state)
    ? selectPaymentSessions(state).filter(({ request, order }) => request !== null || findOpenCharge(order))
    : [];
}

function pollSession(session: PaymentSession): AppThunk<Promise<void>> {
  return session.request ? retryRequest(session.clientRef) : refreshOrder(session, findOpenCharge(session.order)?.id);
}

export function addPaymentSessionListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(sessionStarted, sessionEnded),
    effect: async (_action, { cancelActiveListeners, condition, dispatch, extra, getState, pause, signal }) => {
      cancelActiveListeners();
      const signedIn = selectSession(getState());
      if (!signedIn) {
        return;
      }
      const sessions = await pause(paymentSessionRecords.readAll(extra.services.storage, signedIn.store.id));
      dispatch(paymentSessionsLoaded({ sessions, staffId: signedIn.staff.id }));

      while (!signal.aborted) {
        // A failed poll changes nothing and is repeated.
        await pause(
          Promise.allSettled(selectSessionsToPoll(getState()).map((session) => dispatch(pollSession(session))))
        );
        if (selectSessionsToPoll(getState()).length === 0) {
          await condition((_nextAction, state) => selectSessionsToPoll(state).length > 0);
        }
        await condition(connectionRestored.match, POLL_INTERVAL_MS);
      }
    },
  });

  // Another phone or a server job can pay or cancel a pending order.
  startListening({
    predicate: (action) =>
      paymentSessionsLoaded.match(action) || (topicsChanged.match(action) && action.payload.includes('orders')),
    effect: async (_action, { dispatch, getState }) => {
      const pendingSessions = selectPaymentSessions(getState()).filter(({ order }) => order?.status === 'pending');
      await Promise.allSettled(pendingSessions.map((session) => dispatch(refreshOrder(session))));
    },
  });
}
