import { createAction, isAnyOf } from '@reduxjs/toolkit';

import { api, isTopic, type Topic, TOPICS, topicsChanged } from '@/api';

import { selectSession } from './auth/selectors';
import { sessionEnded, sessionStarted } from './auth/slice';
import { appResumed, connectionRestored } from './lifecycle';
import type { AppStartListening, AppThunk } from './types';

const MIN_REFETCH_INTERVAL_MS = 1_000;

const topicEventReceived = createAction<Topic>('liveUpdates/topicEventReceived');

function handleNotifierTopic(topic: string): AppThunk {
  return (dispatch) => {
    if (isTopic(topic)) {
      dispatch(topicEventReceived(topic));
    } else if (topic === 'ready') {
      // Events that were published while the socket was closed are lost.
      dispatch(topicsChanged(TOPICS));
    } else if (topic === 'disconnected') {
      // A request reveals whether the server is down or the staff member was deactivated.
      dispatch(api.util.prefetch('getSession', undefined, { force: true }));
    }
  };
}

/** Handles a topic's first event at once and a burst once a second, as when a phone uploads its queued sales. */
function throttleTopicEvents(startListening: AppStartListening, topic: Topic): void {
  let hasUnhandledEvent = false;
  let isThrottling = false;
  startListening({
    predicate: (action) => topicEventReceived.match(action) && action.payload === topic,
    effect: async (_action, { delay, dispatch }) => {
      hasUnhandledEvent = true;
      while (hasUnhandledEvent && !isThrottling) {
        hasUnhandledEvent = false;
        isThrottling = true;
        dispatch(topicsChanged([topic]));
        await delay(MIN_REFETCH_INTERVAL_MS);
        isThrottling = false;
      }
    },
  });
}

export function addLiveUpdateListeners(startListening: AppStartListening): void {
  TOPICS.forEach((topic) => throttleTopicEvents(startListening, topic));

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
