import type { OrderLineOutput, OrderOutput, PaymentOutput } from '@/api';

const SOLD_AT = '2026-03-10T11:42:00+08:00';

/** One box of strawberries at ¥12.50. */
export function buildOrderLine(overrides: Partial<OrderLineOutput> = {}): OrderLineOutput {
  return {
    id: 'line-1',
    productId: 'strawberries',
    name: 'Strawberries',
    unit: 'box',
    weighed: false,
    isService: false,
    note: null,
    staffId: null,
    staffName: null,
    qty: '1',
    listPriceCents: 1250,
    unitPriceCents: 1250,
    lineCents: 1250,
    netCents: 1250,
    memberCardId: null,
    cardName: null,
    remainingVisits: null,
    refundedQty: '0',
    refundedCents: 0,
    ...overrides,
  };
}

/** A succeeded cash payment of ¥12.50. */
export function buildPayment(overrides: Partial<PaymentOutput> = {}): PaymentOutput {
  return {
    id: 'payment-1',
    orderId: 'order-1',
    clientRef: null,
    method: 'cash',
    status: 'succeeded',
    amountCents: 1250,
    receivedCents: null,
    changeCents: 0,
    bonusCents: 0,
    refundedCents: 0,
    pendingRefundCents: 0,
    refundableCents: overrides.amountCents ?? 1250,
    providerOrderNumber: null,
    providerTxnId: null,
    errorCode: null,
    chargeReturned: false,
    closeReason: null,
    createdAt: SOLD_AT,
    succeededAt: SOLD_AT,
    cancelRequestedAt: null,
    ...overrides,
  };
}

/** A sale of one line, paid in cash on the day of TEST_NOW. The other amounts follow `totalCents`. */
export function buildOrder(overrides: Partial<OrderOutput> = {}): OrderOutput {
  const totalCents = overrides.totalCents ?? 1250;
  return {
    id: 'order-1',
    clientRef: '7f3a9c21-0000-4000-8000-000000000000',
    number: '7F3A9C21',
    kind: 'sale',
    status: 'paid',
    clerkId: 'staff-owner',
    clerkName: 'Chen',
    memberId: null,
    member: null,
    tableNo: null,
    licencePlate: null,
    subtotalCents: totalCents,
    memberDiscountCents: 0,
    campaignDiscountCents: 0,
    couponDiscountCents: 0,
    manualReductionCents: 0,
    discountCents: 0,
    totalCents,
    paidCents: totalCents,
    dueCents: 0,
    changeCents: 0,
    refundedCents: 0,
    refundableCents: totalCents,
    memberDiscountPct: 0,
    memberCouponId: null,
    couponName: null,
    planId: null,
    planName: null,
    cardTerms: null,
    topupBonusCents: 0,
    pointsEarned: 0,
    pointsReversed: 0,
    createdAt: SOLD_AT,
    soldAt: SOLD_AT,
    businessDate: '2026-03-10',
    uploaderId: null,
    syncedAt: null,
    needsReview: false,
    reviewReasons: null,
    lines: [
      buildOrderLine({
        listPriceCents: totalCents,
        unitPriceCents: totalCents,
        lineCents: totalCents,
        netCents: totalCents,
      }),
    ],
    payments: [buildPayment({ amountCents: totalCents })],
    ...overrides,
  };
}
