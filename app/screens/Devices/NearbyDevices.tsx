import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import {
  Button,
  ListGroup,
  ListRow,
  ListSkeleton,
  MessageView,
  Notice,
  OptionSheet,
  SectionHeader,
} from '@/components';
import { useTheme } from '@/config/theme';
import { DEVICE_KINDS } from '@/hardware';
import { useAppSelector } from '@/store';
import { selectPairedDevices } from '@/store/devices';

import { DEVICE_ICONS } from './deviceIcons';
import { NearbyDeviceRow } from './NearbyDeviceRow';
import { type NearbyDevice, useNearbyDevices } from './useNearbyDevices';
import { usePairing } from './usePairing';

export function NearbyDevices() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { printer, scale } = useAppSelector(selectPairedDevices);
  const { devices, status, restartScan } = useNearbyDevices();
  const { pairDevice, pairingBleId, errorMessage } = usePairing();
  const [unclassifiedDevice, setUnclassifiedDevice] = useState<NearbyDevice | null>(null);

  const unpairedDevices = devices.filter(({ bleId }) => bleId !== printer?.bleId && bleId !== scale?.bleId);
  // A shop is also in range of earphones, watches and televisions.
  const listedDevices = [...unpairedDevices.filter(({ kind }) => kind), ...unpairedDevices.filter(({ kind }) => !kind)];
  const isScanning = status === 'scanning';
  const isEmpty = status === 'finished' && listedDevices.length === 0;

  if (isEmpty && !printer && !scale) {
    return (
      <MessageView
        icon="bluetooth-connect"
        title={t('devices.scan.nothingFound')}
        message={t('devices.scan.nothingFoundHint')}
      >
        <Button label={t('devices.scan.again')} onPress={restartScan} />
      </MessageView>
    );
  }
  return (
    <>
      <SectionHeader title={t('devices.nearby')} detail={isScanning ? t('devices.scan.inProgress') : undefined}>
        {isScanning && <ActivityIndicator aria-hidden size="small" color={colors.muted} />}
      </SectionHeader>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      {(status === 'locationOff' || status === 'scanFailed') && <Notice message={t(`devices.scan.${status}`)} />}
      {listedDevices.length > 0 && (
        <ListGroup>
          {listedDevices.map((device) => (
            <NearbyDeviceRow
              key={device.bleId}
              device={device}
              isPairing={device.bleId === pairingBleId}
              isDisabled={pairingBleId !== null}
              onPair={() => (device.kind ? pairDevice(device.kind, device) : setUnclassifiedDevice(device))}
            />
          ))}
        </ListGroup>
      )}
      {isEmpty && (
        <ListRow
          icon="bluetooth-connect"
          title={t('devices.scan.nothingElseFound')}
          subtitle={t('devices.scan.nothingFoundHint')}
        />
      )}
      {isScanning ? (
        <ListSkeleton rowCount={1} />
      ) : (
        <Button variant="secondary" icon="refresh" label={t('devices.scan.again')} onPress={restartScan} />
      )}
      {unclassifiedDevice && (
        <OptionSheet
          isVisible
          title={t('devices.pairing.chooseKind', { name: unclassifiedDevice.name })}
          options={DEVICE_KINDS.map((kind) => ({
            value: kind,
            label: t(`devices.kinds.${kind}`),
            icon: DEVICE_ICONS[kind],
          }))}
          onSelect={(kind) => pairDevice(kind, unclassifiedDevice)}
          onClose={() => setUnclassifiedDevice(null)}
        />
      )}
    </>
  );
}
