import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderOutput } from '@/api';
import { Button, Notice, Screen } from '@/components';
import { useIsOnline } from '@/store';
import type { Cart } from '@/store/cart';
import { mayHaveDebited } from '@/store/paymentSession';

import { PaidOrderCard } from './PaidOrderCard';
import { SuccessMark } from './SuccessMark';
import { useReceipt } from './useReceipt';
import { ChangeBanner } from '../CashPayment/ChangeBanner';
import { StatusContent } from '../Payment/CenteredContent';
import { ReturnedChargeNotice } from '../ScanToPay/ReturnedChargeNotice';

const AUTO_RETURN_MS = 2_000;

interface PaymentSuccessViewProps {
  order: OrderOutput;
  /** The cart that was sold, if the order was made on this phone. */
  cart?: Cart | null;
  isQueued: boolean;
  /** False for a payment that was set aside, which the clerk needs time to recognize. */
  canAutoReturn: boolean;
  onDone: () => void;
}

export function PaymentSuccessView({ order, cart, isQueued, canAutoReturn, onDone }: PaymentSuccessViewProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { receipt, print } = useReceipt(order, cart);
  const [hasRequestedPrint, setHasRequestedPrint] = useState(false);
  const returnedCharges = order.payments.filter(mayHaveDebited);
  const waitsForTap =
    !canAutoReturn ||
    order.changeCents > 0 ||
    receipt.status === 'failed' ||
    hasRequestedPrint ||
    returnedCharges.length > 0;

  const finish = useEffectEvent(onDone);
  useEffect(() => {
    const timer = waitsForTap ? undefined : setTimeout(() => finish(), AUTO_RETURN_MS);
    return () => clearTimeout(timer);
  }, [waitsForTap]);

  function requestPrint() {
    setHasRequestedPrint(true);
    void print();
  }

  function renderReceiptNotice() {
    const reprint = { label: t('payment.success.reprint'), onPress: requestPrint };
    switch (receipt.status) {
      case 'failed':
        return (
          <Notice
            icon="printer-alert"
            message={`${t('payment.success.printFailed')}\n${receipt.message}`}
            action={reprint}
          />
        );
      case 'printing':
        return <Notice tone="info" icon="printer" message={t('payment.success.printing')} />;
      case 'printed':
        return <Notice tone="success" icon="printer-check" message={t('payment.success.printed')} action={reprint} />;
      case 'idle':
        return <Button variant="secondary" icon="printer" label={t('payment.success.print')} onPress={requestPrint} />;
      case 'unpaired':
        return null;
    }
  }

  return (
    <Screen
      hasOfflineBanner={false}
      footer={
        <>
          {order.changeCents > 0 && <ChangeBanner changeCents={order.changeCents} />}
          {renderReceiptNotice()}
          <Button label={order.kind === 'sale' ? t('payment.success.nextSale') : t('common.done')} onPress={onDone} />
        </>
      }
    >
      <StatusContent mark={<SuccessMark />} title={t('payment.success.title')} amountCents={order.totalCents} />
      {returnedCharges.map((charge) => (
        <ReturnedChargeNotice key={charge.id} charge={charge} />
      ))}
      {isQueued && !isOnline && <Notice icon="cloud-upload" message={t('payment.success.queued')} />}
      <PaidOrderCard order={order} />
    </Screen>
  );
}
