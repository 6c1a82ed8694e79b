import type { KeyValueStorage } from '@/context';
import type { DeviceKind } from '@/hardware';

import type { FakeBluetooth } from './FakeBluetooth';
import { writeStoredSlice } from '../fakes/storedState';

/** Stores the fake devices of these `kinds` as paired. Call it before the app starts. */
export function pairFakeDevices(
  { bluetooth, storage }: { bluetooth: FakeBluetooth; storage: KeyValueStorage },
  kinds: DeviceKind[]
): Promise<void> {
  const describeDevice = (kind: DeviceKind) => {
    const { id, name } = bluetooth[kind].advertisement;
    return kinds.includes(kind) ? { bleId: id, name } : null;
  };
  return writeStoredSlice(storage, 'devices', {
    paired: { printer: describeDevice('printer'), scale: describeDevice('scale') },
  });
}
