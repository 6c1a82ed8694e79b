import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, SectionHeader, StackHeader } from '@/components';
import { useDeviceManager, useObservableValue } from '@/hardware';
import { useAppSelector } from '@/store';
import { selectPairedDevices } from '@/store/devices';

import { BluetoothUnavailable } from './BluetoothUnavailable';
import { NearbyDevices } from './NearbyDevices';
import { PairedDeviceCard } from './PairedDeviceCard';
import { PrinterControls } from './PrinterControls';
import { ScaleControls } from './ScaleControls';

export function DevicesScreen() {
  const { t } = useTranslation();
  const manager = useDeviceManager();
  const bluetoothState = useObservableValue(manager.bluetoothState);
  const { printer, scale } = useAppSelector(selectPairedDevices);
  const isBluetoothOn = bluetoothState === 'poweredOn';

  useEffect(() => {
    void manager.requestAccess();
  }, [manager]);

  return (
    <Screen header={<StackHeader title={t('devices.title')} />} hasOfflineBanner={false}>
      {(printer || scale) && <SectionHeader title={t('devices.paired')} />}
      {printer && (
        <PairedDeviceCard kind="printer" name={printer.name} isBluetoothOn={isBluetoothOn}>
          {isBluetoothOn && <PrinterControls />}
        </PairedDeviceCard>
      )}
      {scale && (
        <PairedDeviceCard kind="scale" name={scale.name} isBluetoothOn={isBluetoothOn}>
          {isBluetoothOn && <ScaleControls />}
        </PairedDeviceCard>
      )}
      {isBluetoothOn ? <NearbyDevices /> : <BluetoothUnavailable state={bluetoothState} />}
    </Screen>
  );
}
