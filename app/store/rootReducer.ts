import { combineReducers } from '@reduxjs/toolkit';

import { api } from '@/api';
import type { KeyValueStorage } from '@/context';

import { authReducer } from './auth/slice';
import { createCheckoutReducers } from './modules/checkout';
import { createDevicesReducers } from './modules/devices';
import { createPaymentReducers } from './modules/payment';
import { networkReducer } from './network/slice';
import { persistSlice } from './persistence';
import { settingsReducer } from './settings/slice';

export function createRootReducer(storage: KeyValueStorage) {
  return combineReducers({
    [api.reducerPath]: api.reducer,
    auth: persistSlice(authReducer, { key: 'auth', storage, version: 1, fields: ['session', 'tokenIssuedAtMs'] }),
    settings: persistSlice(settingsReducer, { key: 'settings', storage, version: 1 }),
    network: networkReducer,
    ...createCheckoutReducers(),
    ...createPaymentReducers(storage),
    ...createDevicesReducers(storage),
  });
}
