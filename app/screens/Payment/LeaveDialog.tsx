import { useTranslation } from 'react-i18next';

import type { OrderOutput } from '@/api';
import { Button, DetailRow, Dialog } from '@/components';
import { useIsOnline } from '@/store';
import { formatMoney } from '@/utils/money';

import type { useLeaveGuard } from './useLeaveGuard';
import { useCanCancelOrder } from '../OrderDetail/useCanCancelOrder';

export function LeaveDialog({ order, guard }: { order: OrderOutput; guard: ReturnType<typeof useLeaveGuard> }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const paidPayments = order.payments.filter(({ status }) => status === 'succeeded');
  const canCancel = useCanCancelOrder(order);
  const cancelHint = canCancel ? t('payment.leave.cancelReturns') : t('payment.leave.cancelNeedsOwner');

  return (
    <Dialog
      isVisible={guard.isAsking}
      onClose={guard.onStay}
      title={t('payment.leave.title', { amount: formatMoney(order.dueCents) })}
      message={paidPayments.length > 0 ? cancelHint : t('payment.leave.nothingPaid')}
      actions={
        <>
          <Button label={t('payment.leave.stay')} onPress={guard.onStay} />
          <Button variant="secondary" label={t('payment.leave.keep')} onPress={guard.onKeep} />
          {canCancel && isOnline && (
            <Button
              variant="danger"
              label={t('payment.leave.cancelOrder')}
              isLoading={guard.isCancelling}
              onPress={guard.onCancelOrder}
            />
          )}
        </>
      }
    >
      {paidPayments.map(({ id, method, amountCents }) => (
        <DetailRow key={id} label={t(`common.methods.${method}`)} value={formatMoney(amountCents)} isEmphasized />
      ))}
    </Dialog>
  );
}
