import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row, Text } from '@/components';
import { radius, spacing, TONES, useTheme } from '@/config/theme';
import { formatMoney } from '@/utils/money';

/** Shows the change, or what is missing when `changeCents` is negative. */
export function ChangeBanner({ changeCents }: { changeCents: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { color, tint } = TONES[changeCents < 0 ? 'warning' : 'success'];
  return (
    <Row role="status" accessible aria-live="polite" style={[styles.banner, { backgroundColor: colors[tint] }]}>
      <Text variant="large" color={color}>
        {changeCents < 0 ? t('payment.short') : t('payment.cash.change')}
      </Text>
      <Text variant="heading" color={color}>
        {formatMoney(Math.abs(changeCents))}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'space-between',
    borderRadius: radius.card,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.md,
  },
});
