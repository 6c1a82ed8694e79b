import type { KeyValueStorage } from '@/context';

import { devicesReducer } from '../devices';
import { persistSlice } from '../persistence';
import type { AppStartListening } from '../types';

export function createDevicesReducers(storage: KeyValueStorage) {
  return { devices: persistSlice(devicesReducer, { key: 'devices', storage, version: 1 }) };
}

export function addDevicesListeners(_startListening: AppStartListening): void {}
