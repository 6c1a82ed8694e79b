import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow, Pill } from '@/components';
import { useTheme } from '@/config/theme';

import { DEVICE_ICONS } from './deviceIcons';
import type { NearbyDevice } from './useNearbyDevices';

const STRONG_RSSI_DBM = -65;
const FAIR_RSSI_DBM = -80;

function classifySignal(rssi: number): 'strong' | 'fair' | 'weak' {
  if (rssi >= STRONG_RSSI_DBM) {
    return 'strong';
  }
  return rssi >= FAIR_RSSI_DBM ? 'fair' : 'weak';
}

interface NearbyDeviceRowProps {
  device: NearbyDevice;
  isPairing: boolean;
  isDisabled: boolean;
  onPair: () => void;
}

export function NearbyDeviceRow({ device, isPairing, isDisabled, onPair }: NearbyDeviceRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { name, kind, rssi } = device;
  return (
    <ListRow
      icon={kind ? DEVICE_ICONS[kind] : 'bluetooth'}
      title={name}
      subtitle={rssi === null ? undefined : t(`devices.scan.signals.${classifySignal(rssi)}`)}
      trailing={
        isPairing ? (
          <ActivityIndicator aria-label={t('devices.statuses.connecting')} color={colors.primaryText} />
        ) : (
          <Pill
            label={t('devices.pairing.action')}
            aria-label={t('devices.pairing.label', { name })}
            variant="tinted"
            isDisabled={isDisabled}
            onPress={onPair}
          />
        )
      }
    />
  );
}
