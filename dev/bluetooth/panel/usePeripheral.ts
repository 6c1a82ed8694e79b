import { useEffect, useReducer } from 'react';

import type { FakePeripheral } from '../FakePeripheral';

/** Renders the calling component again whenever `peripheral` changes. */
export function usePeripheral(peripheral: FakePeripheral): void {
  const [, incrementRevision] = useReducer((revision: number) => revision + 1, 0);
  useEffect(() => peripheral.onChange(incrementRevision), [peripheral]);
}
