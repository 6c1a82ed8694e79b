import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Text } from '@/components';
import { spacing } from '@/config/theme';
import { formatShortMoney } from '@/utils/money';

/** From ¥10,000 a price no longer fits a third of a small screen in the heading size. */
const LONG_PRICE_CENTS = 1_000_000;

interface TopUpTileProps {
  /** Absent on the tile for a typed amount. */
  priceCents?: number;
  bonusesCents?: number[];
  isSelected: boolean;
  onPress: () => void;
}

export function TopUpTile({ priceCents, bonusesCents = [], isSelected, onPress }: TopUpTileProps) {
  const { t } = useTranslation();
  const amounts = bonusesCents.filter(Boolean).map(formatShortMoney).join(' + ');
  return (
    <Card role="radio" aria-checked={isSelected} isSelected={isSelected} onPress={onPress} style={styles.tile}>
      {priceCents === undefined ? (
        <Text weight="bold" color={isSelected ? 'primaryText' : 'muted'} align="center">
          {t('members.topUp.otherAmount')}
        </Text>
      ) : (
        <Text
          variant={priceCents < LONG_PRICE_CENTS ? 'heading' : 'body'}
          weight="bold"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatShortMoney(priceCents)}
        </Text>
      )}
      {amounts !== '' && (
        <Text variant="caption" color="primaryText" align="center">
          {t('members.topUp.bonus', { amounts })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minHeight: 76, justifyContent: 'center', paddingHorizontal: spacing.xs },
});
