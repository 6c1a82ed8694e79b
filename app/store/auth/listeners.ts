import { api } from '@/api';

import { appStarted } from '../lifecycle';
import type { AppStartListening } from '../types';
import { sessionEnded, sessionStarted } from './slice';
import { renewTokenIfDue, restoreSession } from './thunks';

export function addAuthListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: appStarted,
    effect: (_action, { dispatch }) => dispatch(restoreSession()),
  });

  // The subscription lasts until the cache is reset, and refetches the session after each staff or store change.
  startListening({
    actionCreator: sessionStarted,
    effect: (_action, { dispatch }) => {
      void dispatch(api.endpoints.getSession.initiate());
    },
  });

  startListening({
    matcher: api.endpoints.getSession.matchFulfilled,
    effect: (_action, { dispatch }) => dispatch(renewTokenIfDue()),
  });

  startListening({
    actionCreator: sessionEnded,
    // The reset comes last, because screens that are still mounted would answer it by refetching.
    effect: (_action, { dispatch, extra }) =>
      extra.tokenStorage.clearToken().finally(() => dispatch(api.util.resetApiState())),
  });
}
