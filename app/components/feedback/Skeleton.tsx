import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';

import { makeStyles, radius, spacing } from '@/config/theme';

import { Card } from '../layout/Card';

export function Skeleton({ width = '100%', height = 12 }: { width?: DimensionValue; height?: number }) {
  return <View style={[useStyles().block, { width, height }]} />;
}

/** A card with a caption and a figure. */
export function CardSkeleton({ height }: { height: number }) {
  return (
    <Card style={[useStyles().list, { height }]}>
      <Skeleton width="40%" height={10} />
      <Skeleton width="65%" height={20} />
    </Card>
  );
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label={t('common.loading')} accessible style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={40} height={40} />
          <View style={styles.lines}>
            <Skeleton width="55%" />
            <Skeleton width="30%" height={10} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  block: { backgroundColor: colors.border, borderRadius: radius.field },
  list: { gap: spacing.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.gap },
}));
