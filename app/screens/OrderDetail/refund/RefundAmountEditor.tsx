import { useTranslation } from 'react-i18next';

import { CheckIndicator, LabeledInput, ListGroup, ListRow, Notice } from '@/components';
import { formatMoney } from '@/utils/money';

import { getMaxAmountCents, getRefundablePayments, parseDraftAmount } from './refundDraft';
import type { DraftEditorProps } from './RefundLinePicker';

const HINT_KEYS = {
  sale: 'orders.refund.amountHint',
  card: 'orders.refund.cardHint',
  debt_settlement: 'orders.refund.settlementHint',
} as const;

export function RefundAmountEditor({ order, draft, onChange }: DraftEditorProps) {
  const { t } = useTranslation();
  if (order.kind === 'topup') {
    return <Notice tone="info" icon="information" message={t('orders.refund.topupHint')} />;
  }

  const payments = getRefundablePayments(order);
  const amount = formatMoney(getMaxAmountCents(order, draft));
  const isInvalid = draft.amountText.trim() !== '' && parseDraftAmount(order, draft) === null;
  return (
    <>
      {order.kind === 'sale' && payments.length > 1 && (
        <ListGroup>
          {payments.map(({ id, method, refundableCents }) => (
            <ListRow
              key={id}
              role="radio"
              aria-checked={id === draft.paymentId}
              leading={<CheckIndicator isChecked={id === draft.paymentId} />}
              title={t(`common.methods.${method}`)}
              subtitle={t('orders.refund.amountHint', { amount: formatMoney(refundableCents) })}
              onPress={() => onChange({ paymentId: id })}
            />
          ))}
        </ListGroup>
      )}
      <LabeledInput
        label={t('orders.refund.amount')}
        prefix="¥"
        keyboardType="decimal-pad"
        value={draft.amountText}
        hint={t(HINT_KEYS[order.kind], { amount })}
        error={isInvalid ? t('orders.refund.amountError', { amount }) : undefined}
        onChangeText={(amountText) => onChange({ amountText })}
      />
    </>
  );
}
