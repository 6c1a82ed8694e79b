import { isAnyOf } from '@reduxjs/toolkit';

import { api, isTopic, TOPICS, topicsChanged } from '@/api';

import { selectSession } from './auth/selectors';
import { sessionEnded, sessionStarted } from './auth/slice';
import { appResumed, connectionRestored } from './lifecycle';
import type { AppStartListening, AppThunk } from './types';

function handleNotifierTopic(topic: string): AppThunk {
  return (dispatch) => {
    if (isTopic(topic)) {
      dispatch(topicsChanged([topic]));
    } else if (topic === 'ready') {
      // Events that were published while the socket was closed are lost.
      dispatch(topicsChanged(TOPICS));
    } else if (topic === 'disconnected') {
      // A request reveals whether the server is down or the staff member was deactivated.
      dispatch(api.util.prefetch('getSession', undefined, { force: true }));
    }
  };
}

export function addLiveUpdateListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: topicsChanged,
    effect: ({ payload }, { dispatch }) => {
      dispatch(api.util.invalidateTags([...payload]));
    },
  });

  // Registering again replaces a socket that died unnoticed in the background or during an outage.
  startListening({
    matcher: isAnyOf(sessionStarted, sessionEnded, appResumed, connectionRestored),
    effect: async (action, { cancelActiveListeners, condition, dispatch, extra, getState }) => {
      cancelActiveListeners();
      if (!selectSession(getState())) {
        return;
      }
      if (!sessionStarted.match(action)) {
        dispatch(topicsChanged(TOPICS));
      }
      const { notifier } = extra.services;
      const unsubscribe = notifier.onMessage(({ topic }) => dispatch(handleNotifierTopic(topic)));
      const unregister = notifier.register(() => extra.tokenStorage.getToken());
      try {
        await condition(sessionEnded.match);
      } finally {
        unsubscribe();
        unregister();
      }
    },
  });
}
