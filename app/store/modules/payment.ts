import type { KeyValueStorage } from '@/context';

import type { AppStartListening } from '../types';

export function createPaymentReducers(_storage: KeyValueStorage) {
  return {};
}

export function addPaymentListeners(_startListening: AppStartListening): void {}
