import type { LedgerEntryOutput, MemberCardOutput, MemberCouponOutput, MemberDetailOutput } from '@/api';

export function buildMember(overrides: Partial<MemberDetailOutput> = {}): MemberDetailOutput {
  return {
    id: 'member-1',
    name: 'Wang Fang',
    phone: '13800136621',
    maskedPhone: '138****6621',
    birthday: null,
    code: '10002345',
    cardNumber: null,
    licencePlate: null,
    balanceCents: 0,
    bonusCents: 0,
    debtCents: 0,
    points: 0,
    discountPct: 0,
    remainingVisits: 0,
    createdAt: '2026-01-01T00:00:00Z',
    lastVisitAt: null,
    erasedAt: null,
    cards: [],
    coupons: [],
    ...overrides,
  };
}

/** An active card for 5% off. */
export function buildDiscountCard(overrides: Partial<MemberCardOutput> = {}): MemberCardOutput {
  return {
    id: 'discount-card',
    planId: 'plan-1',
    orderId: null,
    type: 'discount',
    name: 'Gold card',
    priceCents: 9900,
    discountPct: 5,
    visits: null,
    remainingVisits: null,
    serviceProductIds: [],
    expiresAt: null,
    status: 'active',
    ...overrides,
  };
}

/** An active card with 1 of 10 visits left for the product `haircut`. */
export function buildVisitCard(overrides: Partial<MemberCardOutput> = {}): MemberCardOutput {
  return buildDiscountCard({
    id: 'visit-card',
    type: 'visit',
    name: 'Ten cuts',
    discountPct: null,
    visits: 10,
    remainingVisits: 1,
    serviceProductIds: ['haircut'],
    ...overrides,
  });
}

/** An issued coupon for ¥10 off ¥50, valid during March 2026, the month of TEST_NOW. */
export function buildMemberCoupon(overrides: Partial<MemberCouponOutput> = {}): MemberCouponOutput {
  return {
    id: 'member-coupon-1',
    couponId: 'coupon-1',
    name: '10 off 50',
    kind: 'amount_off',
    value: 1000,
    minSpendCents: 5000,
    validFrom: '2026-03-01',
    validTo: '2026-03-31',
    status: 'issued',
    redeemedOrderId: null,
    ...overrides,
  };
}

/** An entry that changes nothing until `overrides` gives it a delta. */
export function buildLedgerEntry(overrides: Partial<LedgerEntryOutput> = {}): LedgerEntryOutput {
  return {
    id: 'entry-1',
    memberId: 'member-1',
    type: 'spend',
    amountCents: overrides.balanceDeltaCents ?? overrides.debtDeltaCents ?? 0,
    balanceDeltaCents: 0,
    bonusDeltaCents: 0,
    debtDeltaCents: 0,
    pointsDelta: 0,
    balanceCents: 0,
    debtCents: 0,
    points: 0,
    orderId: 'order-1',
    paymentMethod: null,
    reason: null,
    staffName: 'Chen',
    createdAt: '2026-03-07T18:20:00+08:00',
    ...overrides,
  };
}
