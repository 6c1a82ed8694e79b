import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, IconButton, IconCircle, Notice, Row, Text } from '@/components';
import { spacing, type Tone } from '@/config/theme';
import { type ConnectionStatus, type DeviceKind, useDeviceManager, useDeviceStatus } from '@/hardware';

import { DEVICE_ICONS } from './deviceIcons';
import { DeviceOptionsSheet } from './DeviceOptionsSheet';

const STATUS_TONES: Record<ConnectionStatus, Tone> = {
  unpaired: 'neutral',
  connecting: 'info',
  connected: 'success',
  disconnected: 'warning',
};

interface PairedDeviceCardProps {
  kind: DeviceKind;
  name: string;
  isBluetoothOn: boolean;
  children: ReactNode;
}

export function PairedDeviceCard({ kind, name, isBluetoothOn, children }: PairedDeviceCardProps) {
  const { t } = useTranslation();
  const connection = useDeviceManager().connections[kind];
  const { status } = useDeviceStatus(kind);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const tone = STATUS_TONES[status];

  return (
    <Card role="group" aria-label={t(`devices.kinds.${kind}`)} style={styles.card}>
      <Row>
        <IconCircle icon={DEVICE_ICONS[kind]} tone={tone} />
        <Row style={styles.summary}>
          <View style={styles.names}>
            <Text weight="bold">{name}</Text>
            <Text variant="caption" color="muted">
              {t(`devices.kinds.${kind}`)}
            </Text>
          </View>
          <Badge label={t(`devices.statuses.${status}`)} tone={tone} />
        </Row>
        <IconButton
          icon="dots-vertical"
          color="muted"
          label={t('devices.options', { name })}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      {status === 'disconnected' && isBluetoothOn && (
        <Notice
          message={t('devices.connectionLost')}
          action={{ label: t('devices.reconnect'), onPress: () => connection.reconnect() }}
        />
      )}
      {children}
      {isSheetOpen && <DeviceOptionsSheet kind={kind} name={name} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
  summary: { flex: 1, flexWrap: 'wrap', rowGap: spacing.xs, marginLeft: spacing.xs },
  names: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
