import { combineReducers } from '@reduxjs/toolkit';

import { api } from '@/api';
import type { KeyValueStorage } from '@/context';

import { authReducer } from './auth/slice';
import { cartReducer } from './cart/slice';
import { catalogReducer } from './catalog/slice';
import { devicesReducer } from './devices';
import { networkReducer } from './network/slice';
import { orderQueueReducer } from './orderQueue/slice';
import { paymentSessionsReducer } from './paymentSession/slice';
import { persistSlice } from './persistence';
import { settingsReducer } from './settings/slice';

export function createRootReducer(storage: KeyValueStorage) {
  return combineReducers({
    [api.reducerPath]: api.reducer,
    auth: persistSlice(authReducer, { key: 'auth', storage, version: 1, fields: ['session', 'tokenIssuedAtMs'] }),
    settings: persistSlice(settingsReducer, { key: 'settings', storage, version: 1 }),
    devices: persistSlice(devicesReducer, { key: 'devices', storage, version: 1 }),
    network: networkReducer,
    cart: cartReducer,
    catalog: catalogReducer,
    orderQueue: orderQueueReducer,
    paymentSessions: paymentSessionsReducer,
  });
}
