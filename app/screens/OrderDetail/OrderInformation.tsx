import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { OrderOutput } from '@/api';
import { Avatar, Card, ListRow, SectionHeader } from '@/components';
import { spacing } from '@/config/theme';
import { useAppNavigation } from '@/navigation';
import { formatTimestamp } from '@/utils/dates';

import { type OptionalRow, OptionalRows } from './OptionalRows';

export function OrderInformation({ order }: { order: OrderOutput }) {
  const { t, i18n } = useTranslation();
  const navigation = useAppNavigation();
  const { member } = order;
  const rows: OptionalRow[] = [
    [t('orders.detail.pointsEarned'), order.pointsEarned > 0 && `+${order.pointsEarned}`],
    [t('orders.detail.pointsReversed'), order.pointsReversed > 0 && String(order.pointsReversed)],
    [t('orders.detail.table'), order.tableNo],
    [t('orders.detail.licencePlate'), order.licencePlate],
    [
      t('orders.detail.uploadedAt'),
      order.reviewReasons?.length && order.syncedAt ? formatTimestamp(order.syncedAt, Date.now(), i18n.language) : null,
    ],
  ];
  const hasRows = rows.some(([, value]) => value);

  return (
    <>
      {(member !== null || hasRows) && <SectionHeader title={t('orders.detail.information')} />}
      {member && (
        <ListRow
          leading={<Avatar name={member.name} />}
          title={member.name}
          subtitle={member.maskedPhone ?? undefined}
          hasChevron
          onPress={() => navigation.navigate('MemberDetail', { memberId: member.id })}
        />
      )}
      {hasRows && (
        <Card style={styles.card}>
          <OptionalRows rows={rows} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.gap },
});
