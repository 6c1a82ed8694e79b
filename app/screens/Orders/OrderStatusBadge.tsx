import { useTranslation } from 'react-i18next';

import type { OrderOutput, OrderStatus } from '@/api';
import { Badge } from '@/components';
import type { Tone } from '@/config/theme';
import type { QueuedOrder } from '@/store/orderQueue';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  paid: 'success',
  pending: 'warning',
  partially_refunded: 'danger',
  refunded: 'danger',
  failed: 'neutral',
};

export function OrderStatusBadge({ order, queued }: { order: OrderOutput; queued?: QueuedOrder }) {
  const { t } = useTranslation();
  if (queued?.error) {
    return <Badge label={t('orders.queue.rejected')} tone="danger" />;
  }
  if (queued) {
    return <Badge label={t('orders.queue.waiting')} tone="warning" />;
  }
  return <Badge label={t(`orders.statuses.${order.status}`)} tone={STATUS_TONES[order.status]} />;
}
