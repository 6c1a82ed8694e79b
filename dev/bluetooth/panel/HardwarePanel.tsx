import './hardware.css';

import { type ReactElement, useEffect, useState } from 'react';

import type { BluetoothState, ScanFailure } from '@/context';

import type { FakeBluetooth } from '../FakeBluetooth';
import { Select } from './controls';
import { PrinterSection } from './PrinterSection';
import { ScaleSection } from './ScaleSection';

const STATE_LABELS: Record<BluetoothState, string> = {
  poweredOn: 'On',
  poweredOff: 'Off',
  unauthorized: 'Permission denied',
  unsupported: 'Unsupported',
  unknown: 'Starting',
};
const SCAN_LABELS: Record<ScanFailure | 'none', string> = {
  none: 'Works',
  locationOff: 'Location is off',
  scanFailed: 'Fails',
};

function BluetoothSection({ bluetooth }: { bluetooth: FakeBluetooth }): ReactElement {
  const [settings, setSettings] = useState({ state: bluetooth.state, scanFailure: bluetooth.scanFailure });
  useEffect(
    () => bluetooth.onStateChange((state) => setSettings({ state, scanFailure: bluetooth.scanFailure })),
    [bluetooth]
  );
  return (
    <section className="hardware">
      <h2>Bluetooth</h2>
      <Select
        label="State"
        labelsByValue={STATE_LABELS}
        value={settings.state}
        onChange={(state) => bluetooth.setState(state)}
      />
      <Select
        label="Scan"
        labelsByValue={SCAN_LABELS}
        value={settings.scanFailure ?? 'none'}
        onChange={(failure) => bluetooth.setScanFailure(failure === 'none' ? null : failure)}
      />
    </section>
  );
}

export function HardwarePanel({ bluetooth }: { bluetooth: FakeBluetooth }): ReactElement {
  return (
    <>
      <BluetoothSection bluetooth={bluetooth} />
      <ScaleSection scale={bluetooth.scale} />
      <PrinterSection printer={bluetooth.printer} />
    </>
  );
}
