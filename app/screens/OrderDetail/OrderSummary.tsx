import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OrderOutput } from '@/api';
import { AmountDisplay, ListSkeleton, Skeleton, Text } from '@/components';
import { spacing } from '@/config/theme';
import { OrderStatusBadge } from '@/screens/Orders/OrderStatusBadge';
import type { QueuedOrder } from '@/store/orderQueue';
import { formatTimestamp, formatTime, getStoreDate } from '@/utils/dates';

export function OrderSummary({ order, queued }: { order: OrderOutput; queued?: QueuedOrder }) {
  const { t, i18n } = useTranslation();
  const isToday = order.businessDate === getStoreDate(Date.now());
  const time = isToday ? formatTime(order.soldAt) : formatTimestamp(order.soldAt, Date.now(), i18n.language);
  return (
    <View style={styles.summary}>
      <OrderStatusBadge order={order} queued={queued} />
      <AmountDisplay cents={order.totalCents} color={order.status === 'failed' ? 'muted' : 'text'} />
      <Text selectable variant="caption" color="muted" align="center">
        {t('orders.detail.caption', { number: order.number, time, clerk: order.clerkName })}
      </Text>
    </View>
  );
}

export function OrderSkeleton() {
  return (
    <>
      <View style={styles.summary}>
        <Skeleton width={56} height={18} />
        <Skeleton width={180} height={52} />
        <Skeleton width={200} height={16} />
      </View>
      <ListSkeleton rowCount={3} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
});
