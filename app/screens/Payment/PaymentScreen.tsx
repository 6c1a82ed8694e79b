import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { useGetOrderQuery } from '@/api';
import { ErrorView, ListSkeleton, Screen, StackHeader } from '@/components';
import type { StackScreenProps } from '@/navigation';
import type { PaymentSource } from '@/navigation/screens/payment';
import { useAppDispatch, useAppSelector } from '@/store';
import { resumeOrder, selectPaymentSessions } from '@/store/paymentSession';

import { PaymentFlow } from './PaymentFlow';

function ResumedPayment({ source }: { source: Extract<PaymentSource, { type: 'order' }> }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectPaymentSessions).find(({ order }) => order?.id === source.orderId);
  const {
    currentData: order,
    error,
    isFetching,
    refetch,
  } = useGetOrderQuery({ orderId: source.orderId }, { skip: session !== undefined });

  useEffect(() => {
    if (order && !isFetching) {
      void dispatch(resumeOrder(order));
    }
  }, [dispatch, order, isFetching]);

  if (session) {
    return <PaymentFlow source={source} clientRef={session.clientRef} />;
  }
  return (
    <Screen header={<StackHeader title={t('payment.title')} />}>
      {error && !isFetching ? <ErrorView error={error} onRetry={refetch} /> : <ListSkeleton />}
    </Screen>
  );
}

export function PaymentScreen({ route }: StackScreenProps<'Payment'>) {
  const { source } = route.params;
  // Every attempt on this screen shares one clientRef, so together they can create at most one order.
  const [newClientRef] = useState(() => generateUuid());
  if (source.type === 'order') {
    return <ResumedPayment source={source} />;
  }
  const clientRef = source.type === 'session' ? source.clientRef : newClientRef;
  return <PaymentFlow key={clientRef} source={source} clientRef={clientRef} />;
}
