import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type PaymentOutput, useErrorCodeMessage } from '@/api';
import { Badge, ListGroup, ListRow, PaymentMethodIcon, SectionHeader, Text } from '@/components';
import { spacing, type Tone } from '@/config/theme';
import { formatMoney } from '@/utils/money';

const STATUS_TONES = {
  pending: 'warning',
  user_paying: 'warning',
  cancelling: 'neutral',
  failed: 'neutral',
  refunded: 'danger',
} as const satisfies Record<string, Tone>;

function PaymentRow({ payment }: { payment: PaymentOutput }) {
  const { t } = useTranslation();
  const getErrorCodeMessage = useErrorCodeMessage();
  const { changeCents, errorCode, providerOrderNumber, receivedCents } = payment;
  const status = payment.status === 'pending' && payment.cancelRequestedAt ? 'cancelling' : payment.status;
  const captionLines = [
    changeCents > 0 &&
      t('orders.detail.cashChange', { received: formatMoney(receivedCents ?? 0), change: formatMoney(changeCents) }),
    errorCode && getErrorCodeMessage(errorCode),
    payment.closeReason,
    payment.chargeReturned && t('orders.detail.chargeReturned'),
  ];
  return (
    <>
      <ListRow
        leading={<PaymentMethodIcon method={payment.method} isMuted={status === 'failed'} />}
        title={t(`common.methods.${payment.method}`)}
        subtitle={captionLines.filter(Boolean).join('\n')}
        value={formatMoney(payment.amountCents)}
        valueColor={status === 'failed' ? 'muted' : 'text'}
        detail={
          status !== 'succeeded' && (
            <Badge label={t(`orders.detail.paymentStatuses.${status}`)} tone={STATUS_TONES[status]} />
          )
        }
      />
      {providerOrderNumber !== null && (
        <Text selectable variant="caption" color="muted" style={styles.orderNumber}>
          {t('orders.detail.providerOrderNumber', { number: providerOrderNumber })}
        </Text>
      )}
    </>
  );
}

export function OrderPayments({ payments }: { payments: PaymentOutput[] }) {
  const { t } = useTranslation();
  if (payments.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('orders.detail.payments')} />
      <ListGroup>
        {payments.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  orderNumber: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
