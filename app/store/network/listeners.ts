import type { AxiosInstance } from 'axios';

import { appResumed, connectionRestored } from '../lifecycle';
import type { AppStartListening } from '../types';
import { connectivityChanged, requestUnanswered, selectIsOnline, serverProbed } from './slice';

const PROBE_TIMEOUT_MS = 5_000;
const PROBE_INTERVAL_MS = 5_000;

function probeServer(httpClient: AxiosInstance): Promise<boolean> {
  return httpClient.get('/health', { timeout: PROBE_TIMEOUT_MS }).then(
    () => true,
    () => false
  );
}

export function addNetworkListeners(startListening: AppStartListening): void {
  // One slow request does not mean that the server is down, so the health probe decides.
  startListening({
    actionCreator: requestUnanswered,
    effect: async (_action, { condition, dispatch, extra, pause, subscribe, unsubscribe }) => {
      unsubscribe();
      while (!(await pause(probeServer(extra.httpClient)))) {
        dispatch(serverProbed(false));
        await condition((action) => connectivityChanged.match(action) || appResumed.match(action), PROBE_INTERVAL_MS);
      }
      subscribe();
      dispatch(serverProbed(true));
    },
  });

  startListening({
    predicate: (_action, state, previousState) => selectIsOnline(state) && !selectIsOnline(previousState),
    effect: (_action, { dispatch }) => {
      dispatch(connectionRestored());
    },
  });
}
