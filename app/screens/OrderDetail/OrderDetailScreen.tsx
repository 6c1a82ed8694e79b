import type { StackScreenProps } from '@/navigation';

import { QueuedOrderDetail } from './QueuedOrderDetail';
import { ServerOrderDetail } from './ServerOrderDetail';

export function OrderDetailScreen({ route: { params } }: StackScreenProps<'OrderDetail'>) {
  return 'orderId' in params ? (
    <ServerOrderDetail key={params.orderId} orderId={params.orderId} />
  ) : (
    <QueuedOrderDetail clientRef={params.queuedClientRef} />
  );
}
