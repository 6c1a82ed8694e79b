import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { persistStore } from 'redux-persist';

import { api, createHttpClient } from '@/api';
import type { Services } from '@/context';

import { addAuthListeners } from './auth/listeners';
import { sessionEnded } from './auth/slice';
import { TokenStorage } from './auth/tokenStorage';
import { addCartListeners } from './cart/listeners';
import { addCatalogListeners } from './catalog/listeners';
import { appResumed, appStarted } from './lifecycle';
import { addLiveUpdateListeners } from './liveUpdates';
import { addNetworkListeners } from './network/listeners';
import { connectivityChanged, requestUnanswered } from './network/slice';
import { addOrderQueueListeners } from './orderQueue/uploader';
import { addPaymentSessionListeners } from './paymentSession/watcher';
import { createRootReducer } from './rootReducer';
import { selectSettings } from './settings/slice';
import { addSoldCartListeners } from './soldCarts';
import type { AppDispatch, RootState, ThunkDependencies } from './types';

const LISTENER_GROUPS = [
  addAuthListeners,
  addNetworkListeners,
  addLiveUpdateListeners,
  addCartListeners,
  addCatalogListeners,
  addOrderQueueListeners,
  addPaymentSessionListeners,
  addSoldCartListeners,
];

export function createAppStore(services: Services) {
  const tokenStorage = new TokenStorage(services.secureStorage);
  const httpClient = createHttpClient({
    baseUrl: services.apiBaseUrl,
    getToken: () => tokenStorage.getToken(),
    onUnauthorized: (): void => {
      store.dispatch(sessionEnded('unauthorized'));
    },
    onUnanswered: (): void => {
      store.dispatch(requestUnanswered());
    },
  });
  const extra: ThunkDependencies = { services, httpClient, tokenStorage };
  const listeners = createListenerMiddleware<RootState, AppDispatch, ThunkDependencies>({ extra });
  const store = configureStore({
    reducer: createRootReducer(services.storage),
    // The two development checks walk the whole state on each action, which is too slow with a cached catalog.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: extra }, immutableCheck: false, serializableCheck: false })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });

  /** Loads the stored state and starts the background work. Returns the function that stops it. */
  function start(): () => void {
    LISTENER_GROUPS.forEach((addListeners) => addListeners(listeners.startListening));
    // Network state counts as device information, which is read only after the privacy notice is accepted.
    let stopNetworkMonitor: (() => void) | undefined;
    listeners.startListening({
      predicate: (_action, state) => selectSettings(state).hasAcceptedPrivacyNotice,
      effect: (_action, { dispatch, unsubscribe }) => {
        unsubscribe();
        stopNetworkMonitor = services.network.subscribe((isConnected) => dispatch(connectivityChanged(isConnected)));
      },
    });
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        store.dispatch(appResumed());
      }
    });
    const persistor = persistStore(store, null, () => store.dispatch(appStarted()));

    return () => {
      persistor.pause();
      appStateSubscription.remove();
      stopNetworkMonitor?.();
      listeners.clearListeners();
    };
  }

  return { store, start };
}

export type AppRuntime = ReturnType<typeof createAppStore>;
export type AppStore = AppRuntime['store'];
