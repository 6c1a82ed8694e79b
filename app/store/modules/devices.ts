import type { KeyValueStorage } from '@/context';

import type { AppStartListening } from '../types';

export function createDevicesReducers(_storage: KeyValueStorage) {
  return {};
}

export function addDevicesListeners(_startListening: AppStartListening): void {}
