import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  useErrorMessage,
  useGetOrderAttentionQuery,
  useListUnresolvedPaymentsQuery,
  useReviewAllOrdersMutation,
} from '@/api';
import { Notice, useConfirm, useToast } from '@/components';
import { spacing } from '@/config/theme';
import { useAppNavigation } from '@/navigation';
import type { OrderFilters } from '@/navigation/screens/orders';
import { useAppSelector, usePermission } from '@/store';
import { selectRejectedCount } from '@/store/orderQueue';

interface AttentionNoticesProps {
  filters: OrderFilters;
  onFilter: (filters: OrderFilters) => void;
}

function ReviewCountNotice({ count, filters, onFilter }: AttentionNoticesProps & { count: number }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [reviewAllOrders] = useReviewAllOrdersMutation();

  async function confirmReview() {
    const isConfirmed = await confirm({
      title: t('orders.review.markAllTitle'),
      message: t('orders.review.markAllMessage'),
      confirmLabel: t('orders.review.markAll'),
    });
    if (isConfirmed) {
      const { error } = await reviewAllOrders();
      showToast(error ? getErrorMessage(error) : t('orders.review.done'), error ? 'danger' : 'success');
    }
  }

  const action = filters.needsReview
    ? { label: t('orders.review.markAll'), onPress: confirmReview }
    : { label: t('orders.notices.view'), onPress: () => onFilter({ needsReview: true }) };
  return <Notice tone="info" icon="eye-check" message={t('orders.review.count', { count })} action={action} />;
}

/** What needs someone's attention on any date, whatever the list's filters. */
export function AttentionNotices({ filters, onFilter }: AttentionNoticesProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOwner = usePermission('manageStore');
  const rejectedCount = useAppSelector(selectRejectedCount);
  const { pendingCount = 0, needsReviewCount = 0 } = useGetOrderAttentionQuery().data ?? {};
  // A payment becomes overdue with time alone, which no live event announces.
  const { data: unresolvedPayments } = useListUnresolvedPaymentsQuery(isOwner ? { limit: 1 } : skipToken, {
    refetchOnMountOrArgChange: true,
  });

  const notices = [
    rejectedCount > 0 && (
      <Notice key="rejected" tone="danger" message={t('orders.queue.rejectedCount', { count: rejectedCount })} />
    ),
    Boolean(unresolvedPayments?.items.length) && (
      <Notice
        key="unresolved"
        tone="danger"
        message={t('orders.notices.unresolved')}
        action={{ label: t('orders.notices.view'), onPress: () => navigation.navigate('PaymentAccounts') }}
      />
    ),
    pendingCount > 0 && filters.status !== 'pending' && (
      <Notice
        key="pending"
        icon="clock"
        message={t('orders.notices.pending', { count: pendingCount })}
        action={{ label: t('orders.notices.view'), onPress: () => onFilter({ status: 'pending' }) }}
      />
    ),
    needsReviewCount > 0 && (
      <ReviewCountNotice key="review" count={needsReviewCount} filters={filters} onFilter={onFilter} />
    ),
  ].filter(Boolean);

  return notices.length > 0 ? <View style={styles.notices}>{notices}</View> : null;
}

const styles = StyleSheet.create({
  notices: { gap: spacing.gap, paddingBottom: spacing.xs },
});
