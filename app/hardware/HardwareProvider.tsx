import { createContext, type ReactNode, useContext, useEffect, useMemo } from 'react';

import { useServices } from '@/context';
import { useAppSelector } from '@/store';
import { selectPairedDevices } from '@/store/devices';

import type { DeviceKind } from './bluetooth/profiles';
import { DeviceManager } from './DeviceManager';

const DeviceManagerContext = createContext<DeviceManager | null>(null);

function useKeepConnected(manager: DeviceManager, kind: DeviceKind): void {
  const bleId = useAppSelector((state) => selectPairedDevices(state)[kind]?.bleId ?? null);

  useEffect(() => {
    manager.connections[kind].setDeviceId(bleId);
    if (bleId !== null) {
      manager.start();
    }
  }, [manager, kind, bleId]);
}

/** Keeps the paired printer and scale connected for as long as the app runs. */
export function HardwareProvider({ children }: { children: ReactNode }) {
  const { bluetooth } = useServices();
  const manager = useMemo(() => new DeviceManager(bluetooth), [bluetooth]);

  useKeepConnected(manager, 'printer');
  useKeepConnected(manager, 'scale');
  useEffect(() => () => manager.stop(), [manager]);

  return <DeviceManagerContext value={manager}>{children}</DeviceManagerContext>;
}

export function useDeviceManager(): DeviceManager {
  const manager = useContext(DeviceManagerContext);
  if (!manager) {
    throw new Error('useDeviceManager was called outside HardwareProvider');
  }
  return manager;
}
