import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetOrderAttentionQuery, useListOrdersQuery, useListUnresolvedPaymentsQuery } from '@/api';
import { useAppSelector, usePermission } from '@/store';
import { selectRejectedCount, selectUploadCount } from '@/store/orderQueue';
import { getStoreDate } from '@/utils/dates';

import { type MenuBadge, type MenuEntryProps, MenuRow } from './MenuRow';
import { useMenuQueryOptions } from './useMenuQueryOptions';

/** The most urgent kind of order that needs attention. */
function useOrdersBadge(): MenuBadge | undefined {
  const { t } = useTranslation();
  const { skip } = useMenuQueryOptions();
  const isOwner = usePermission('manageStore');
  const { data: attention } = useGetOrderAttentionQuery(undefined, { skip });
  const { data: unresolved } = useListUnresolvedPaymentsQuery({}, { skip: skip || !isOwner });
  const candidates = [
    { kind: 'rejected', tone: 'danger', count: useAppSelector(selectRejectedCount) },
    { kind: 'unresolved', tone: 'danger', count: unresolved?.items.length },
    { kind: 'queued', tone: 'warning', count: useAppSelector(selectUploadCount) },
    { kind: 'needsReview', tone: 'warning', count: attention?.needsReviewCount },
    { kind: 'pending', tone: 'info', count: attention?.pendingCount },
  ] as const;
  const badge = candidates.find(({ count }) => count);
  return badge && { label: t(`account.more.orderBadges.${badge.kind}`, { count: badge.count }), tone: badge.tone };
}

export function OrdersRow({ onPress }: MenuEntryProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'account.more' });
  const today = getStoreDate(Date.now());
  const { data } = useListOrdersQuery({ from: today, to: today, limit: 1 }, useMenuQueryOptions());
  return (
    <MenuRow
      onPress={onPress}
      icon="receipt-text"
      title={t('orders')}
      subtitle={data ? t('todayOrderCount', { count: data.days[0]?.orderCount ?? 0 }) : t('ordersHint')}
      badge={useOrdersBadge()}
    />
  );
}
