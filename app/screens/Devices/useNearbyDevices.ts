import { useCallback, useEffect, useState } from 'react';

import { type Advertisement, type ScanFailure, useServices } from '@/context';
import { type DeviceKind, inferDeviceKind, useDeviceManager } from '@/hardware';

// Android allows five scan starts in 30 s, so a scan is long and never restarts by itself.
const SCAN_DURATION_MS = 12_000;

export interface NearbyDevice {
  bleId: string;
  name: string;
  rssi: number | null;
  kind: DeviceKind | null;
}

type ScanStatus = 'scanning' | 'finished' | ScanFailure;

/** Keeps the first sighting of each named device, so that rows do not move as signal strengths change. */
function addDevice(devices: NearbyDevice[], advertisement: Advertisement): NearbyDevice[] {
  const { id, name, rssi } = advertisement;
  if (!name || devices.some((device) => device.bleId === id)) {
    return devices;
  }
  return [...devices, { bleId: id, name, rssi, kind: inferDeviceKind(advertisement) }];
}

/** Starts a scan on mount. Bluetooth must be on. */
export function useNearbyDevices() {
  const { bluetooth } = useServices();
  const manager = useDeviceManager();
  const [devices, setDevices] = useState<NearbyDevice[]>([]);
  const [status, setStatus] = useState<ScanStatus>('scanning');

  useEffect(() => {
    if (status !== 'scanning') {
      return;
    }
    const timer = setTimeout(() => setStatus('finished'), SCAN_DURATION_MS);
    const stopScan = bluetooth.startScan((advertisement) => {
      manager.reconnectDevice(advertisement.id);
      setDevices((current) => addDevice(current, advertisement));
    }, setStatus);
    return () => {
      clearTimeout(timer);
      stopScan();
    };
  }, [bluetooth, manager, status]);

  const restartScan = useCallback(() => {
    setDevices([]);
    setStatus('scanning');
  }, []);

  return { devices, status, restartScan };
}
