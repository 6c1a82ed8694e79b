import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api, useGetOrderQuery, usePagedList } from '@/api';
import { QueryView, Screen, SubmitButton } from '@/components';
import { usePermission } from '@/store';

import { OrderHeader } from './OrderHeader';
import { OrderInformation } from './OrderInformation';
import { OrderLines } from './OrderLines';
import { OrderPayments } from './OrderPayments';
import { OrderSkeleton, OrderSummary } from './OrderSummary';
import { isRefundable } from './refund/refundDraft';
import { RefundFlow } from './refund/RefundFlow';
import { RefundHistory } from './refund/RefundHistory';
import { ReviewNotice } from './ReviewNotice';
import { UnpaidOrderActions } from './UnpaidOrderActions';

export function ServerOrderDetail({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const isOwner = usePermission('manageStore');
  const canRefund = usePermission('refund');
  const query = useGetOrderQuery({ orderId });
  const refunds = usePagedList(api.endpoints.listOrderRefunds, { orderId });
  const [isRefundOpen, setIsRefundOpen] = useState(false);

  function renderFooter() {
    const order = query.currentData;
    if (order?.status === 'pending' || (order?.status === 'failed' && order.refundableCents > 0)) {
      return <UnpaidOrderActions order={order} />;
    }
    const openRefund = () => setIsRefundOpen(true);
    return (
      order &&
      canRefund &&
      isRefundable(order) && <SubmitButton label={t('orders.refund.title')} onPress={openRefund} />
    );
  }

  return (
    <Screen
      header={<OrderHeader order={query.currentData} />}
      footer={renderFooter()}
      onRefresh={() => Promise.all([query.refetch(), refunds.refetch()])}
    >
      <QueryView query={query} skeleton={<OrderSkeleton />}>
        {(order) => (
          <>
            <OrderSummary order={order} />
            {isOwner && order.needsReview && <ReviewNotice order={order} />}
            <RefundHistory order={order} list={refunds} />
            <OrderLines order={order} />
            <OrderPayments payments={order.payments} />
            <OrderInformation order={order} />
            <RefundFlow
              order={order}
              refunds={refunds.items}
              isOpen={isRefundOpen}
              onClose={() => setIsRefundOpen(false)}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
