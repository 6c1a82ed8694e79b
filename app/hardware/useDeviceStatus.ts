import { useAppSelector } from '@/store';
import { selectPairedDevices } from '@/store/devices';

import type { ConnectionStatus } from './bluetooth/DeviceConnection';
import { useObservableValue } from './bluetooth/ObservableValue';
import type { DeviceKind } from './bluetooth/profiles';
import { useDeviceManager } from './HardwareProvider';

export interface DeviceStatus {
  isPaired: boolean;
  status: ConnectionStatus;
}

export function useDeviceStatus(kind: DeviceKind): DeviceStatus {
  const isPaired = useAppSelector((state) => selectPairedDevices(state)[kind] !== null);
  const status = useObservableValue(useDeviceManager().connections[kind].status);
  return { isPaired, status };
}
