import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Icon, Row, Text } from '@/components';
import { spacing } from '@/config/theme';
import type { useScale } from '@/hardware';

type Scale = ReturnType<typeof useScale>;

const CONNECTION_TONES = { connected: 'success', connecting: 'info', disconnected: 'warning' } as const;
const READING_STYLES = {
  stable: { icon: 'check-circle', color: 'success' },
  unstable: { icon: 'timer-sand', color: 'warning' },
  waiting: { icon: 'scale', color: 'muted' },
  noReading: { icon: 'bluetooth-off', color: 'muted' },
  negative: { icon: 'alert-circle', color: 'danger' },
  outOfRange: { icon: 'alert-circle', color: 'danger' },
} as const;

function getReadingState({ status, reading, sellableGrams }: Scale): keyof typeof READING_STYLES {
  if (sellableGrams !== null) {
    return 'stable';
  }
  if (!reading) {
    return status === 'connected' ? 'waiting' : 'noReading';
  }
  if (reading.status !== 'stable') {
    return reading.status;
  }
  return reading.weightGrams < 0 ? 'negative' : 'waiting';
}

export function ScaleConnectionBadge({ scale: { status } }: { scale: Scale }) {
  const { t } = useTranslation();
  return status === 'unpaired' ? null : <Badge tone={CONNECTION_TONES[status]} label={t(`checkout.weigh.${status}`)} />;
}

/** Says whether the live weight can be sold, or why not. */
export function ScaleReadingStatus({ scale }: { scale: Scale }) {
  const { t } = useTranslation();
  const state = getReadingState(scale);
  const { icon, color } = READING_STYLES[state];
  return (
    <Row role="status" aria-live="polite" gap={spacing.xs}>
      <Icon name={icon} size={18} color={color} />
      <Text weight="bold" color={color} style={styles.text}>
        {t(`checkout.weigh.${state}`)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
