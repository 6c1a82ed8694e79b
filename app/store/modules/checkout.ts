import type { KeyValueStorage } from '@/context';

import type { AppStartListening } from '../types';

export function createCheckoutReducers(_storage: KeyValueStorage) {
  return {};
}

export function addCheckoutListeners(_startListening: AppStartListening): void {}
