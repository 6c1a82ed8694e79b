import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { type OrderOutput, type PaymentMethod, useCancelOrderMutation } from '@/api';
import { Button, ErrorNotice, SubmitButton, Text, useConfirm, useToast } from '@/components';
import { useAppNavigation } from '@/navigation';
import { useIsOnline } from '@/store';
import { isUnresolved } from '@/store/paymentSession';
import { formatMoney } from '@/utils/money';

import { useCanCancelOrder } from './useCanCancelOrder';

const MANUALLY_RETURNED_METHODS: PaymentMethod[] = ['cash', 'external'];

function describeCancellation(t: TFunction, order: OrderOutput): string {
  const returns = order.payments
    .filter((payment) => payment.refundableCents > 0)
    .map(({ method, refundableCents }) =>
      t(`orders.pending.${MANUALLY_RETURNED_METHODS.includes(method) ? 'returnByHand' : 'returnAutomatically'}`, {
        amount: formatMoney(refundableCents),
        method: t(`common.methods.${method}`),
      })
    );
  const hasOpenPayment = order.payments.some(isUnresolved);
  const usesBenefits = order.memberCouponId !== null || order.lines.some((line) => line.memberCardId);
  return [
    ...returns,
    hasOpenPayment && t('orders.pending.cancelOpenPayment'),
    !hasOpenPayment && returns.length === 0 && t('orders.pending.cancelUnpaid'),
    usesBenefits && t('orders.pending.cancelBenefits'),
  ]
    .filter(Boolean)
    .join('\n');
}

/** Resumes or cancels a pending order. Cancelling again repeats a return that the provider refused. */
export function UnpaidOrderActions({ order }: { order: OrderOutput }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const [cancelOrder, { error, isLoading }] = useCancelOrderMutation();
  const canCancel = useCanCancelOrder(order);

  async function confirmCancellation() {
    const isConfirmed = await confirm({
      title: t('orders.pending.cancelTitle'),
      message: describeCancellation(t, order),
      confirmLabel: t('orders.pending.cancel'),
      cancelLabel: t('orders.pending.keep'),
      isDestructive: true,
    });
    if (isConfirmed && (await cancelOrder({ orderId: order.id })).data) {
      showToast(t('orders.pending.cancelled'), 'success');
    }
  }

  if (order.status === 'failed') {
    const label = t('orders.pending.returnAgain', { amount: formatMoney(order.refundableCents) });
    const returnAgain = () => cancelOrder({ orderId: order.id });
    return canCancel && <SubmitButton label={label} error={error} isLoading={isLoading} onPress={returnAgain} />;
  }

  return (
    <>
      <ErrorNotice error={error} />
      {canCancel ? (
        <Button
          variant="danger"
          label={t('orders.pending.cancel')}
          isDisabled={!isOnline}
          isLoading={isLoading}
          onPress={confirmCancellation}
        />
      ) : (
        <Text variant="small" color="muted" align="center">
          {t('orders.pending.needsPermission')}
        </Text>
      )}
      <SubmitButton
        label={t('orders.pending.resume', { amount: formatMoney(order.totalCents - order.paidCents) })}
        isDisabled={isLoading}
        onPress={() => navigation.navigate('Payment', { source: { type: 'order', orderId: order.id } })}
      />
    </>
  );
}
