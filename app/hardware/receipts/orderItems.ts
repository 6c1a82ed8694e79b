import type { OrderLineOutput, OrderOutput } from '@/api';
import { sumIntegers } from '@/utils/fixedPoint';
import { formatDiscount, formatYuan } from '@/utils/money';
import { decodeQuantity, formatQuantity, formatWeight } from '@/utils/quantity';

import { buildAmountRow, buildIndentedText, buildNonZeroAmountRow, buildRow, joinSections } from './blocks';
import type { ReceiptContext } from './types';
import type { PrintBlock } from '../escpos/document';

function buildSaleLine({ t }: ReceiptContext, line: OrderLineOutput): PrintBlock[] {
  const thousandths = decodeQuantity(line.qty);
  const quantity = line.weighed ? `${formatWeight(thousandths)}${line.unit}` : formatQuantity(thousandths);
  const price = line.memberCardId ? t('receipt.visit') : formatYuan(line.unitPriceCents);
  return [
    {
      type: 'item',
      name: line.name || t('receipt.typedAmount'),
      detail: `${quantity} x ${price}`,
      amount: formatYuan(line.lineCents),
    },
    ...buildIndentedText(line.note),
    ...buildIndentedText(line.staffName && t('receipt.servedBy', { name: line.staffName })),
  ];
}

function buildLineGroup(context: ReceiptContext, group: 'labor' | 'parts', lines: OrderLineOutput[]): PrintBlock[] {
  if (lines.length === 0) {
    return [];
  }
  return [
    { type: 'text', text: context.t(`receipt.${group}.title`), isBold: true },
    ...lines.flatMap((line) => buildSaleLine(context, line)),
    ...buildAmountRow(context.t(`receipt.${group}.subtotal`), sumIntegers(lines.map((line) => line.lineCents))),
  ];
}

function buildSaleLines(context: ReceiptContext, { lines }: OrderOutput): PrintBlock[] {
  if (!context.separatesLabor) {
    return lines.flatMap((line) => buildSaleLine(context, line));
  }
  const laborLines = lines.filter((line) => line.isService);
  const partLines = lines.filter((line) => !line.isService);
  return joinSections(buildLineGroup(context, 'labor', laborLines), buildLineGroup(context, 'parts', partLines));
}

function buildTopup({ t }: ReceiptContext, { planName, totalCents, topupBonusCents }: OrderOutput): PrintBlock[] {
  return [
    ...buildRow(t('receipt.topup.plan'), planName),
    ...buildAmountRow(t('receipt.topup.amount'), totalCents),
    ...buildNonZeroAmountRow(t('receipt.topup.bonus'), topupBonusCents),
    ...buildAmountRow(t('receipt.topup.credited'), totalCents + topupBonusCents),
  ];
}

function buildCard({ t, language }: ReceiptContext, { planName, cardTerms }: OrderOutput): PrintBlock[] {
  const { discountPct, visits, validDays } = cardTerms ?? {};
  const validity = validDays ? t('receipt.card.dayCount', { count: validDays }) : t('receipt.card.noExpiry');
  return [
    ...buildRow(t('receipt.card.name'), planName),
    ...buildRow(t('receipt.card.discount'), discountPct ? formatDiscount(discountPct, language) : null),
    ...buildRow(t('receipt.card.visits'), visits ? String(visits) : null),
    ...buildRow(t('receipt.card.validity'), validity),
  ];
}

/** Builds the section that says what the customer paid for. */
export function buildOrderItems(context: ReceiptContext, order: OrderOutput): PrintBlock[] {
  switch (order.kind) {
    case 'sale':
      return buildSaleLines(context, order);
    case 'topup':
      return buildTopup(context, order);
    case 'card':
      return buildCard(context, order);
    case 'debt_settlement':
      return buildAmountRow(context.t('receipt.settledDebt'), order.totalCents);
  }
}
