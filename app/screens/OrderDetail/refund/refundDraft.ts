import type { OrderLineOutput, OrderOutput, PaymentOutput, RefundSelection } from '@/api';
import { parseMoney } from '@/utils/money';
import { decodeQuantity, formatQuantity, parseQuantity, THOUSANDTHS_PER_UNIT } from '@/utils/quantity';

/** What the clerk has entered in the refund sheet. */
export interface RefundDraft {
  mode: 'lines' | 'amount';
  /** The typed quantity of each selected line, by line id. */
  quantityTexts: Partial<Record<string, string>>;
  restock: boolean;
  amountText: string;
  /** The payment that a sale's refund by amount goes back to. */
  paymentId?: string;
}

export function getRefundableQty(line: OrderLineOutput): number {
  return decodeQuantity(line.qty) - decodeQuantity(line.refundedQty);
}

export function getRefundableLines(order: OrderOutput): OrderLineOutput[] {
  return order.lines.filter((line) => getRefundableQty(line) > 0);
}

export function getRefundablePayments(order: OrderOutput): PaymentOutput[] {
  return order.payments.filter((payment) => payment.refundableCents > 0);
}

/** Pending refunds reserve their amounts, so a paid order can have nothing left. A free order returns its benefits. */
export function isRefundable(order: OrderOutput): boolean {
  const isPaid = order.status === 'paid' || order.status === 'partially_refunded';
  return isPaid && (order.refundableCents > 0 || order.totalCents === 0 || getRefundableLines(order).length > 0);
}

export function isCountedInUnits(line: OrderLineOutput): boolean {
  return !line.weighed && getRefundableQty(line) % THOUSANDTHS_PER_UNIT === 0;
}

export function selectWholeLines(lines: OrderLineOutput[]): RefundDraft['quantityTexts'] {
  return Object.fromEntries(lines.map((line) => [line.id, formatQuantity(getRefundableQty(line))]));
}

export function createDraft(order: OrderOutput): RefundDraft {
  const lines = getRefundableLines(order);
  return {
    mode: lines.length > 0 ? 'lines' : 'amount',
    quantityTexts: lines.length === 1 ? selectWholeLines(lines) : {},
    restock: true,
    amountText: '',
    paymentId: order.kind === 'sale' ? getRefundablePayments(order)[0]?.id : undefined,
  };
}

/** Returns null unless `text` is a quantity that the line can still return. */
export function parseLineQuantity(line: OrderLineOutput, text: string): number | null {
  const qty = parseQuantity(text);
  if (!qty || qty > getRefundableQty(line)) {
    return null;
  }
  return line.memberCardId && qty % THOUSANDTHS_PER_UNIT !== 0 ? null : qty;
}

export function getMaxAmountCents(order: OrderOutput, draft: RefundDraft): number {
  return (order.payments.find(({ id }) => id === draft.paymentId) ?? order).refundableCents;
}

export function parseDraftAmount(order: OrderOutput, draft: RefundDraft): number | null {
  const amountCents = parseMoney(draft.amountText);
  return amountCents && amountCents <= getMaxAmountCents(order, draft) ? amountCents : null;
}

function buildLineSelection(order: OrderOutput, { quantityTexts, restock }: RefundDraft): RefundSelection | null {
  const lines = [];
  for (const line of getRefundableLines(order)) {
    const text = quantityTexts[line.id];
    if (text !== undefined) {
      const qty = parseLineQuantity(line, text);
      if (qty === null) {
        return null;
      }
      lines.push({ orderLineId: line.id, qty: formatQuantity(qty) });
    }
  }
  return lines.length > 0 ? { lines, restock } : null;
}

/** Returns null while the draft is incomplete or invalid. An empty selection asks for the server's proposal. */
export function buildSelection(order: OrderOutput, draft: RefundDraft): RefundSelection | null {
  if (draft.mode === 'lines') {
    return buildLineSelection(order, draft);
  }
  if (order.kind !== 'sale' && draft.amountText.trim() === '') {
    return {};
  }
  const amountCents = parseDraftAmount(order, draft);
  return amountCents === null ? null : { amountCents, paymentId: draft.paymentId };
}
