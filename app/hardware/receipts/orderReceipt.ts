import type { OrderOutput } from '@/api';
import { formatDateTime } from '@/utils/dates';
import { formatDiscount } from '@/utils/money';

import {
  buildAmountRow,
  buildBanner,
  buildFooter,
  buildHeader,
  buildMemberSection,
  buildNonZeroAmountRow,
  buildRow,
  buildSignatureLine,
  buildTotalRow,
  joinSections,
} from './blocks';
import { buildOrderItems } from './orderItems';
import type { ReceiptContext, ReceiptOptions } from './types';
import type { PrintBlock } from '../escpos/document';

function getSucceededPayments(order: OrderOutput): OrderOutput['payments'] {
  return order.payments.filter((payment) => payment.succeededAt !== null);
}

export function hasCashPayment(order: OrderOutput): boolean {
  return getSucceededPayments(order).some((payment) => payment.method === 'cash');
}

function buildDetails({ t }: ReceiptContext, order: OrderOutput): PrintBlock[] {
  return [
    ...buildRow(t('receipt.number'), order.number),
    ...buildRow(t('receipt.time'), formatDateTime(order.soldAt)),
    ...buildRow(t('receipt.clerk'), order.clerkName),
    ...buildRow(t('receipt.table'), order.tableNo),
    ...buildRow(t('receipt.licencePlate'), order.licencePlate),
  ];
}

function buildTotals({ t, language }: ReceiptContext, order: OrderOutput): PrintBlock[] {
  const { memberDiscountCents, memberDiscountPct, couponDiscountCents } = order;
  const discounts = [
    ...buildNonZeroAmountRow(
      t('receipt.memberDiscount', { discount: formatDiscount(memberDiscountPct, language) }),
      -memberDiscountCents
    ),
    ...buildNonZeroAmountRow(t('receipt.campaignDiscount'), -order.campaignDiscountCents),
    ...buildNonZeroAmountRow(t('receipt.coupon', { name: order.couponName ?? '' }), -couponDiscountCents),
    ...buildNonZeroAmountRow(t('receipt.manualReduction'), -order.manualReductionCents),
  ];
  return [
    ...(discounts.length > 0 ? buildAmountRow(t('receipt.subtotal'), order.subtotalCents) : []),
    ...discounts,
    buildTotalRow(t('receipt.total'), order.totalCents),
  ];
}

function buildPayments({ t }: ReceiptContext, order: OrderOutput): PrintBlock[] {
  // Cash shows what the customer handed over, so that the payments less the change equal the total.
  const payments = getSucceededPayments(order).flatMap(({ method, amountCents, receivedCents }) => [
    ...buildAmountRow(t(`common.methods.${method}`), receivedCents ?? amountCents),
    ...buildNonZeroAmountRow(t('receipt.change'), (receivedCents ?? amountCents) - amountCents),
  ]);
  return [...payments, ...buildNonZeroAmountRow(t('receipt.refunded'), order.refundedCents)];
}

function buildRemainingVisits({ t }: ReceiptContext, { lines }: OrderOutput): PrintBlock[] {
  const linesByCardId = new Map(lines.map((line) => [line.memberCardId, line]));
  return [...linesByCardId.values()].flatMap(({ cardName, remainingVisits }) =>
    cardName && remainingVisits !== null
      ? buildRow(cardName, t('receipt.remainingVisits', { count: remainingVisits }))
      : []
  );
}

function buildPrepaymentTerms({ t, store }: ReceiptContext, { kind }: OrderOutput): PrintBlock[] {
  const terms = store.prepaymentTerms.trim();
  if (terms === '' || (kind !== 'topup' && kind !== 'card')) {
    return [];
  }
  return [
    { type: 'text', text: t('receipt.prepaymentTerms'), isBold: true },
    { type: 'text', text: terms },
  ];
}

export function buildOrderReceipt(
  context: ReceiptContext,
  order: OrderOutput,
  options: ReceiptOptions = {}
): PrintBlock[] {
  const { t } = context;
  const isUnpaid = order.status === 'pending' || order.status === 'failed';
  const isOnAccount = getSucceededPayments(order).some((payment) => payment.method === 'on_account');
  const memberOptions = { pointsDelta: order.pointsEarned, showsZeroDebt: order.kind === 'debt_settlement' };
  return joinSections(
    [
      ...buildHeader(context, t(`receipt.titles.${order.kind}`), options),
      ...(isUnpaid ? [buildBanner(t('receipt.unpaid'))] : []),
    ],
    buildDetails(context, order),
    buildOrderItems(context, order),
    [...buildTotals(context, order), ...buildPayments(context, order)],
    [...buildMemberSection(context, order.member, memberOptions), ...buildRemainingVisits(context, order)],
    buildPrepaymentTerms(context, order),
    isOnAccount ? buildSignatureLine(context) : [],
    buildFooter(context)
  );
}
