import { api, topicsChanged } from '@/api';

import { appStarted } from '../lifecycle';
import type { AppStartListening } from '../types';
import { sessionEnded, sessionStarted } from './slice';
import { refreshSession, restoreSession } from './thunks';

export function addAuthListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: appStarted,
    effect: (_action, { dispatch }) => dispatch(restoreSession()),
  });

  startListening({
    predicate: (action) =>
      sessionStarted.match(action) ||
      (topicsChanged.match(action) && action.payload.some((topic) => topic === 'store' || topic === 'staff')),
    effect: (_action, { dispatch }) => dispatch(refreshSession()),
  });

  startListening({
    actionCreator: sessionEnded,
    effect: async (_action, { dispatch, extra }) => {
      await extra.tokenStorage.clearToken();
      dispatch(api.util.resetApiState());
    },
  });
}
