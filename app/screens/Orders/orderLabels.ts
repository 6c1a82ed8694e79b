import type { TFunction } from 'i18next';

import type { OrderLineOutput, OrderOutput, PaymentMethod } from '@/api';
import { joinCaption } from '@/utils/captions';
import { formatQuantity, formatWeight } from '@/utils/quantity';

export function getLineName(t: TFunction, line: Pick<OrderLineOutput, 'name'>): string {
  return line.name || t('orders.typedAmount');
}

/** `2 盒`, or `1.250 kg` for a weighed line. */
export function formatLineQuantity(line: OrderLineOutput, qtyThousandths: number): string {
  return `${line.weighed ? formatWeight(qtyThousandths) : formatQuantity(qtyThousandths)} ${line.unit}`.trim();
}

export function getOrderTitle(t: TFunction, { kind, lines, planName }: OrderOutput): string {
  if (kind !== 'sale') {
    return joinCaption([t(`orders.kinds.${kind}`), planName]);
  }
  const [first = '', second] = lines.slice(0, 2).map((line) => getLineName(t, line));
  if (lines.length > 2) {
    return t('orders.manyLines', { first, lineCount: lines.length });
  }
  return second ? t('orders.twoLines', { first, second }) : first;
}

/** The methods that paid the order or, when none has, that of its last attempt. */
export function getOrderMethods({ payments }: OrderOutput): PaymentMethod[] {
  const paidPayments = payments.filter(({ succeededAt }) => succeededAt !== null);
  return [...new Set((paidPayments.length > 0 ? paidPayments : payments.slice(-1)).map(({ method }) => method))];
}
