import type { RefundLineOutput, RefundOutput, RefundPartOutput } from '@/api';

const REFUNDED_AT = '2026-03-10T11:55:00+08:00';

export function buildRefundLine(overrides: Partial<RefundLineOutput> = {}): RefundLineOutput {
  return {
    orderLineId: 'line-1',
    name: 'Strawberries',
    unit: 'box',
    qty: '1',
    amountCents: 1250,
    visitCount: 0,
    tracksStock: false,
    ...overrides,
  };
}

export function buildRefundPart(overrides: Partial<RefundPartOutput> = {}): RefundPartOutput {
  return {
    paymentId: 'payment-1',
    method: 'cash',
    status: 'succeeded',
    amountCents: 1250,
    cashCents: 1250,
    bonusCents: 0,
    errorCode: null,
    ...overrides,
  };
}

/** The full refund of the default order. */
export function buildRefund(overrides: Partial<RefundOutput> = {}): RefundOutput {
  return {
    id: 'refund-1',
    orderId: 'order-1',
    clientRef: null,
    status: 'succeeded',
    errorCode: null,
    isCancellation: false,
    staffId: 'staff-owner',
    staffName: 'Chen',
    member: null,
    amountCents: 1250,
    lines: [buildRefundLine()],
    parts: [buildRefundPart()],
    restock: false,
    pointsDelta: 0,
    couponReturned: false,
    visitCount: 0,
    balanceRemovedCents: 0,
    debtRestoredCents: 0,
    cardCancelled: false,
    createdAt: REFUNDED_AT,
    succeededAt: REFUNDED_AT,
    ...overrides,
  };
}
