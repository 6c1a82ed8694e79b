import { useTranslation } from 'react-i18next';

import { useErrorMessage, useListOrdersQuery } from '@/api';
import { NoResultsView, Notice, QueryView, Screen, SubmitButton } from '@/components';
import { useAppDispatch, useAppSelector } from '@/store';
import { getOrderNumber, retryQueuedOrder, selectQueuedOrder } from '@/store/orderQueue';

import { OrderHeader } from './OrderHeader';
import { OrderInformation } from './OrderInformation';
import { OrderLines } from './OrderLines';
import { OrderPayments } from './OrderPayments';
import { OrderSkeleton, OrderSummary } from './OrderSummary';
import { ServerOrderDetail } from './ServerOrderDetail';

/** Finds the server's order for a sale that has left the queue. */
function UploadedOrderDetail({ clientRef }: { clientRef: string }) {
  const query = useListOrdersQuery({ number: getOrderNumber(clientRef) }, { refetchOnMountOrArgChange: true });
  const order = query.data?.items.find((item) => item.clientRef === clientRef);
  if (order) {
    return <ServerOrderDetail orderId={order.id} />;
  }
  return (
    <Screen header={<OrderHeader />}>
      <QueryView query={query} skeleton={<OrderSkeleton />}>
        {() => <NoResultsView />}
      </QueryView>
    </Screen>
  );
}

export function QueuedOrderDetail({ clientRef }: { clientRef: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const queued = useAppSelector((state) => selectQueuedOrder(state, clientRef));
  if (!queued) {
    return <UploadedOrderDetail clientRef={clientRef} />;
  }

  const { order, error } = queued;
  const retryUpload = () => dispatch(retryQueuedOrder(clientRef));
  return (
    <Screen
      header={<OrderHeader order={order} />}
      footer={error && <SubmitButton label={t('orders.queue.retry')} onPress={retryUpload} />}
    >
      <OrderSummary order={order} queued={queued} />
      {error ? (
        <Notice tone="danger" message={t('orders.queue.rejectedMessage', { reason: getErrorMessage(error) })} />
      ) : (
        <Notice icon="cloud-upload" message={t('orders.queue.waitingMessage')} />
      )}
      <OrderLines order={order} />
      <OrderPayments payments={order.payments} />
      <OrderInformation order={order} />
    </Screen>
  );
}
