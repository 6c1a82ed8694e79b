import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RefundEffectsOutput, RefundLineOutput, RefundPartOutput } from '@/api';
import { getLineName } from '@/screens/Orders/orderLabels';
import { joinCaption } from '@/utils/captions';
import { formatMoney } from '@/utils/money';
import { decodeQuantity, formatQuantity } from '@/utils/quantity';

import { type OptionalRow, OptionalRows } from '../OptionalRows';

const MAX_NAMED_LINES = 2;

export function describeRefundLines(t: TFunction, lines: RefundLineOutput[]): string {
  return joinCaption(lines.map((line) => `${getLineName(t, line)} × ${formatQuantity(decodeQuantity(line.qty))}`));
}

/** An on-account part that exceeds the member's debt gives the excess back in cash. */
function buildPartRows(t: TFunction, { method, status, amountCents, cashCents }: RefundPartOutput): OptionalRow[] {
  const label = joinCaption([
    t(`orders.refund.to.${method}`),
    status === 'failed' && t('orders.refund.statuses.failed'),
  ]);
  return [
    [label, amountCents > cashCents && formatMoney(amountCents - cashCents)],
    [t('orders.refund.to.cash'), cashCents > 0 && formatMoney(cashCents)],
  ];
}

export function RefundEffects({ effects, isStale = false }: { effects: RefundEffectsOutput; isStale?: boolean }) {
  const { t } = useTranslation();
  const { balanceRemovedCents, debtRestoredCents, pointsDelta, visitCount } = effects;
  const restockedLines = effects.lines.filter((line) => effects.restock && line.tracksStock);
  const restockedLabel =
    restockedLines.length > MAX_NAMED_LINES
      ? t('common.itemCount', { count: restockedLines.length })
      : describeRefundLines(t, restockedLines);
  return (
    <View aria-busy={isStale} aria-live="polite">
      <OptionalRows
        rows={[
          ...effects.parts.flatMap((part) => buildPartRows(t, part)),
          [t('orders.refund.balanceRemoved'), balanceRemovedCents > 0 && formatMoney(balanceRemovedCents)],
          [t('orders.refund.debtRestored'), debtRestoredCents > 0 && formatMoney(debtRestoredCents)],
          [t('orders.refund.card'), effects.cardCancelled && t('orders.refund.cardCancelled')],
          [t('orders.refund.points'), pointsDelta < 0 && String(-pointsDelta)],
          [t('orders.refund.coupon'), effects.couponReturned && t('orders.refund.couponReturned')],
          [t('orders.refund.visits'), visitCount > 0 && String(visitCount)],
          [t('orders.refund.stock'), restockedLabel],
        ]}
      />
    </View>
  );
}
