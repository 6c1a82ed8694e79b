import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/api';
import { Button, IconCircle, Screen, StackHeader } from '@/components';
import { useAppDispatch, useAppSelector } from '@/store';
import { type PaymentSession, retryRequest, selectIsPaymentBusy } from '@/store/paymentSession';

import { StatusContent } from './CenteredContent';

interface SessionViewProps {
  session: PaymentSession;
  onLeave: () => void;
}

export function UnconfirmedView({ session: { clientRef, request, totalCents }, onLeave }: SessionViewProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isBusy = useAppSelector((state) => selectIsPaymentBusy(state, clientRef));
  return (
    <Screen
      header={<StackHeader title={t('payment.title')} hasBack={false} />}
      footer={
        <>
          <Button label={t('common.retry')} isLoading={isBusy} onPress={() => dispatch(retryRequest(clientRef))} />
          <Button variant="secondary" label={t('payment.setAside')} onPress={onLeave} />
        </>
      }
    >
      <StatusContent
        mark={<IconCircle icon="cloud-sync" tone="warning" size={88} />}
        title={t('payment.unconfirmed.title')}
        message={t('payment.unconfirmed.message')}
        amountCents={request?.body.amountCents ?? totalCents}
      />
    </Screen>
  );
}

/** The order was refused while it was set aside, or has been cancelled. */
export function NotSoldView({ session: { order, refusal, cart, totalCents }, onLeave }: SessionViewProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <Screen
      header={<StackHeader title={t('payment.title')} hasBack={false} />}
      footer={<Button label={cart ? t('payment.notSold.backToCart') : t('common.done')} onPress={onLeave} />}
    >
      <StatusContent
        mark={<IconCircle icon="close-thick" tone="danger" size={88} />}
        title={order ? t('payment.notSold.cancelled') : t('payment.notSold.refused')}
        message={
          refusal
            ? t('payment.notSold.refusedMessage', { reason: getErrorMessage(refusal) })
            : t('payment.notSold.cancelledMessage')
        }
        amountCents={totalCents}
      />
    </Screen>
  );
}
