import { useTranslation } from 'react-i18next';

import type { OrderOutput, PaymentMethod } from '@/api';
import { Badge, IconCircle, ListRow, PaymentMethodIcon } from '@/components';
import { useAppNavigation } from '@/navigation';
import { usePermission } from '@/store';
import type { QueuedOrder } from '@/store/orderQueue';
import { joinCaption } from '@/utils/captions';
import { formatTimestamp, formatTime, getStoreDate } from '@/utils/dates';
import { formatMoney } from '@/utils/money';

import { getOrderMethods, getOrderTitle } from './orderLabels';
import { OrderStatusBadge } from './OrderStatusBadge';

function OrderIcon({ methods, isMuted }: { methods: PaymentMethod[]; isMuted: boolean }) {
  const [firstMethod] = methods;
  if (!firstMethod) {
    return <IconCircle icon="receipt-text-outline" tone="neutral" />;
  }
  return <PaymentMethodIcon method={methods.length > 1 ? 'split' : firstMethod} isMuted={isMuted} />;
}

export function OrderRow({ order, queued }: { order: OrderOutput; queued?: QueuedOrder }) {
  const { t, i18n } = useTranslation();
  const navigation = useAppNavigation();
  const isOwner = usePermission('manageStore');
  const methods = getOrderMethods(order);
  // Queued orders are not grouped by day.
  const needsDate = queued && order.businessDate !== getStoreDate(Date.now());

  function renderBadge() {
    if (queued || order.status !== 'paid') {
      return <OrderStatusBadge order={order} queued={queued} />;
    }
    return isOwner && order.needsReview ? <Badge label={t('orders.filters.needsReview')} tone="info" /> : undefined;
  }

  return (
    <ListRow
      leading={<OrderIcon methods={methods} isMuted={order.status === 'failed'} />}
      title={getOrderTitle(t, order)}
      subtitle={joinCaption([
        needsDate ? formatTimestamp(order.soldAt, Date.now(), i18n.language) : formatTime(order.soldAt),
        methods.map((method) => t(`common.methods.${method}`)).join(' + '),
        order.member?.name,
      ])}
      value={formatMoney(order.totalCents)}
      detail={renderBadge()}
      onPress={() =>
        navigation.navigate('OrderDetail', queued ? { queuedClientRef: queued.clientRef } : { orderId: order.id })
      }
    />
  );
}
