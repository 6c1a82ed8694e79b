import type { CardPlanOutput, CouponOutput, TopupBonusCampaignOutput } from '@/api';

import { buildMemberCoupon } from './members';

export function buildPage<Item>(items: Item[]): { items: Item[]; nextCursor: null } {
  return { items, nextCursor: null };
}

/** Pay ¥100, get ¥120. */
export function buildCardPlan(overrides: Partial<CardPlanOutput> = {}): CardPlanOutput {
  return {
    id: 'plan-1',
    type: 'stored_value',
    name: 'Starter',
    priceCents: 10000,
    bonusCents: 2000,
    discountPct: null,
    visits: null,
    serviceProductIds: [],
    validDays: null,
    retired: false,
    ...overrides,
  };
}

/** The coupon that `buildMemberCoupon` holds. */
export function buildCoupon(overrides: Partial<CouponOutput> = {}): CouponOutput {
  const { couponId, name, kind, value, minSpendCents, validFrom, validTo } = buildMemberCoupon();
  const terms = { name, kind, value, minSpendCents, validFrom, validTo };
  const supply = { totalQty: 100, issuedCount: 0, redeemedCount: 0, pointsCost: null, stopped: false };
  return { id: couponId, state: 'issuing', ...terms, ...supply, ...overrides };
}

/** ¥20 extra from ¥500, running during March 2026, the month of TEST_NOW. */
export function buildTopUpCampaign(overrides: Partial<TopupBonusCampaignOutput> = {}): TopupBonusCampaignOutput {
  return {
    id: 'campaign-1',
    name: 'Spring',
    kind: 'topup_bonus',
    params: { minTopupCents: 50000, bonusCents: 2000 },
    startsAt: '2026-03-01T00:00:00+08:00',
    endsAt: '2026-04-01T00:00:00+08:00',
    active: true,
    ...overrides,
  };
}
