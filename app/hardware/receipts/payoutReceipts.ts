import type { BalanceReturnOutput, OrderOutput, RefundOutput, RefundPartOutput } from '@/api';
import { formatDateTime } from '@/utils/dates';
import { formatYuan } from '@/utils/money';
import { decodeQuantity, formatQuantity } from '@/utils/quantity';

import {
  buildAmountRow,
  buildHeader,
  buildMemberName,
  buildMemberSection,
  buildNonZeroAmountRow,
  buildRow,
  buildSignatureLine,
  buildTotalRow,
  joinSections,
} from './blocks';
import type { ReceiptContext, ReceiptOptions } from './types';
import type { PrintBlock } from '../escpos/document';

export function hasCashPart(refund: RefundOutput): boolean {
  return refund.parts.some((part) => part.cashCents > 0);
}

function buildRefundPart({ t }: ReceiptContext, part: RefundPartOutput): PrintBlock[] {
  const method = t(`common.methods.${part.method}`);
  if (part.status !== 'succeeded') {
    return buildAmountRow(t(`receipt.refund.${part.status}`, { method }), part.amountCents);
  }
  // An on-account part is paid in cash where it exceeds the member's debt.
  return [
    ...buildNonZeroAmountRow(method, part.amountCents - part.cashCents),
    ...buildNonZeroAmountRow(t('common.methods.cash'), part.cashCents),
  ];
}

function buildRefundEffects({ t }: ReceiptContext, refund: RefundOutput): PrintBlock[] {
  return [
    ...buildNonZeroAmountRow(t('receipt.refund.balanceRemoved'), refund.balanceRemovedCents),
    ...buildNonZeroAmountRow(t('receipt.refund.debtRestored'), refund.debtRestoredCents),
    ...buildRow(t('receipt.refund.visitsReturned'), refund.visitCount > 0 ? String(refund.visitCount) : null),
    ...(refund.cardCancelled ? [{ type: 'text', text: t('receipt.refund.cardCancelled') } as const] : []),
    ...(refund.couponReturned ? [{ type: 'text', text: t('receipt.refund.couponReturned') } as const] : []),
  ];
}

export function buildRefundReceipt(
  context: ReceiptContext,
  refund: RefundOutput,
  order: OrderOutput,
  options: ReceiptOptions = {}
): PrintBlock[] {
  const { t } = context;
  const items = refund.lines.map(
    ({ name, qty, amountCents }): PrintBlock => ({
      type: 'item',
      name: name || t('receipt.typedAmount'),
      detail: `x ${formatQuantity(decodeQuantity(qty))}`,
      amount: formatYuan(amountCents),
    })
  );
  return joinSections(
    buildHeader(context, t('receipt.titles.refund'), options),
    [
      ...buildRow(t('receipt.refund.orderNumber'), order.number),
      ...buildRow(t('receipt.time'), formatDateTime(refund.createdAt)),
      ...buildRow(t('receipt.handledBy'), refund.staffName),
    ],
    [...buildRow(t('receipt.refund.plan'), order.planName), ...items],
    [
      buildTotalRow(t('receipt.refund.total'), refund.amountCents),
      ...refund.parts.flatMap((part) => buildRefundPart(context, part)),
    ],
    buildRefundEffects(context, refund),
    buildMemberSection(context, refund.member, { pointsDelta: refund.pointsDelta }),
    buildSignatureLine(context)
  );
}

export function buildBalanceReturnReceipt(
  context: ReceiptContext,
  balanceReturn: BalanceReturnOutput,
  options: ReceiptOptions = {}
): PrintBlock[] {
  const { t } = context;
  const { balanceCents, bonusCents, refundableCents, payoutCents } = balanceReturn;
  return joinSections(
    buildHeader(context, t('receipt.titles.balanceReturn'), options),
    [
      ...buildRow(t('receipt.number'), balanceReturn.number),
      ...buildRow(t('receipt.time'), formatDateTime(balanceReturn.createdAt)),
      ...buildRow(t('receipt.handledBy'), balanceReturn.staffName),
      ...buildMemberName(context, balanceReturn.memberName, balanceReturn.maskedPhone),
    ],
    [
      ...buildAmountRow(t('receipt.balanceReturn.balanceBefore'), balanceCents),
      ...buildAmountRow(t('receipt.balanceReturn.bonus'), -bonusCents),
      ...buildAmountRow(t('receipt.balanceReturn.refundable'), refundableCents),
      ...buildNonZeroAmountRow(t('receipt.balanceReturn.deduction'), payoutCents - refundableCents),
    ],
    [
      buildTotalRow(t('receipt.balanceReturn.payout'), payoutCents),
      ...buildRow(t('receipt.balanceReturn.method'), t(`members.balanceReturn.methods.${balanceReturn.method}`)),
      ...buildAmountRow(t('receipt.balanceReturn.balanceAfter'), 0),
    ],
    buildSignatureLine(context)
  );
}
