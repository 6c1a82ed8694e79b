import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MemberCardOutput } from '@/api';
import { Badge, Card, ProgressBar, Row, Text, TextButton } from '@/components';
import { makeStyles, radius, spacing } from '@/config/theme';
import { usePermission } from '@/store';
import { formatDate } from '@/utils/dates';
import { formatDiscount } from '@/utils/money';

const MAX_SEGMENT_COUNT = 20;

export function MemberCardTile({ card, onExtend }: { card: MemberCardOutput; onExtend: () => void }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const { name, status, discountPct, expiresAt } = card;
  const canExtend = usePermission('manageStore') && expiresAt !== null && ['active', 'expired'].includes(status);
  return (
    <Card style={styles.card}>
      <Row gap={spacing.md} style={styles.header}>
        <View style={styles.terms}>
          <Text weight="bold">{name}</Text>
          <Text variant="caption" color="muted">
            {expiresAt === null
              ? t('members.benefits.noExpiry')
              : t('members.benefits.expiresOn', { date: formatDate(expiresAt, i18n.language) })}
          </Text>
        </View>
        {canExtend && <TextButton label={t('members.extend.action')} onPress={onExtend} />}
        {status === 'active' ? (
          <Text variant="large">
            {discountPct === null
              ? t('members.benefits.remaining', { count: card.remainingVisits ?? 0 })
              : formatDiscount(discountPct, i18n.language)}
          </Text>
        ) : (
          <Badge tone="neutral" label={t(`members.benefits.statuses.${status}`)} />
        )}
      </Row>
      {status === 'active' && <VisitMeter card={card} />}
    </Card>
  );
}

function VisitMeter({ card: { name, visits, remainingVisits } }: { card: MemberCardOutput }) {
  const styles = useStyles();
  if (visits === null || remainingVisits === null) {
    return null;
  }
  if (visits > MAX_SEGMENT_COUNT) {
    return <ProgressBar label={name} value={remainingVisits} max={visits} />;
  }
  return (
    <Row aria-hidden gap={spacing.xs}>
      {Array.from({ length: visits }, (_visit, index) => (
        <View key={index} style={[styles.segment, index < remainingVisits && styles.remainingSegment]} />
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { gap: 10 },
  header: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0 },
  terms: { flexGrow: 1, flexBasis: 160, gap: 2 },
  segment: { flex: 1, height: 6, borderRadius: radius.round, backgroundColor: colors.border },
  remainingSegment: { backgroundColor: colors.primary },
}));
