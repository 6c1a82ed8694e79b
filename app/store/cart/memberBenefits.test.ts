import type { MemberCardOutput } from '@/api';

import { getMemberDiscountPct, listCouponOptions, splitByVisitCard } from './memberBenefits';
import type { CartLine } from './types';
import { buildProduct } from '../../../dev/testing/catalog';
import { buildDiscountCard, buildMember, buildMemberCoupon, buildVisitCard } from '../../../dev/testing/members';

const TODAY = '2026-03-10';

function buildLine(overrides: Partial<CartLine> = {}): CartLine {
  return {
    id: 1,
    product: buildProduct({ name: 'Haircut' }),
    name: 'Haircut',
    qtyThousandths: 1000,
    customPriceCents: null,
    note: '',
    staffId: null,
    usesVisitCard: true,
    preferredCardId: null,
    sentQtyThousandths: 0,
    ...overrides,
  };
}

function listParts(lines: CartLine[], cards: MemberCardOutput[]) {
  return splitByVisitCard(lines, buildMember({ cards }), TODAY).map(
    ({ qtyThousandths, visitCard }) => `${qtyThousandths} ${visitCard?.id ?? 'paid'}`
  );
}

describe('splitByVisitCard', () => {
  const lateCard = buildVisitCard({ id: 'late', expiresAt: '2026-12-31' });
  const earlyCard = buildVisitCard({ id: 'early', expiresAt: TODAY });
  const permanentCard = buildVisitCard({ id: 'permanent' });

  it('uses cards in order of expiry and charges the units beyond their visits', () => {
    const parts = listParts([buildLine({ qtyThousandths: 5000 })], [permanentCard, lateCard, earlyCard]);

    expect(parts).toEqual(['1000 early', '1000 late', '1000 permanent', '2000 paid']);
  });

  it('uses the card that the clerk chose first', () => {
    expect(listParts([buildLine({ preferredCardId: 'late' })], [earlyCard, lateCard])).toEqual(['1000 late']);
  });

  it('does not use the last visit for two lines', () => {
    expect(listParts([buildLine(), buildLine({ id: 2 })], [lateCard])).toEqual(['1000 late', '1000 paid']);
  });

  it('charges a fraction of a unit', () => {
    const card = { ...lateCard, remainingVisits: 5 };

    expect(listParts([buildLine({ qtyThousandths: 1500 })], [card])).toEqual(['1000 late', '500 paid']);
  });

  it.each([
    ['expired yesterday', { expiresAt: '2026-03-09' }],
    ['is cancelled', { status: 'cancelled' as const }],
    ['covers another service', { serviceProductIds: ['perm'] }],
  ])('ignores a card that %s', (_description, overrides) => {
    expect(listParts([buildLine()], [buildVisitCard(overrides)])).toEqual(['1000 paid']);
  });
});

describe('getMemberDiscountPct', () => {
  it('takes the highest percentage among the cards that have not expired', () => {
    const cards = [
      buildDiscountCard({ discountPct: 5 }),
      buildDiscountCard({ discountPct: 12, expiresAt: TODAY }),
      buildDiscountCard({ discountPct: 30, expiresAt: '2026-03-09' }),
    ];

    expect(getMemberDiscountPct(buildMember({ cards }), TODAY)).toBe(12);
  });
});

describe('listCouponOptions', () => {
  it('puts the largest saving first and gives the reason for each coupon that does not apply', () => {
    const coupons = [
      buildMemberCoupon({ id: 'past', validTo: '2026-03-09' }),
      buildMemberCoupon({ id: 'future', validFrom: '2026-03-11' }),
      buildMemberCoupon({ id: 'large-minimum', minSpendCents: 6001 }),
      buildMemberCoupon({ id: 'redeemed', status: 'redeemed' }),
      buildMemberCoupon({ id: 'amount' }),
      buildMemberCoupon({ id: 'amount-expiring', validTo: TODAY }),
      buildMemberCoupon({ id: 'percent', kind: 'percent_off', value: 25 }),
    ];

    const options = listCouponOptions(coupons, { subtotalCents: 6000, discountedCents: 4800 }, TODAY);

    expect(options.map(({ coupon, problem, savingCents }) => [coupon.id, problem ?? savingCents])).toEqual([
      ['percent', 1200],
      ['amount-expiring', 1000],
      ['amount', 1000],
      ['large-minimum', 'belowMinSpend'],
      ['future', 'notStarted'],
      ['past', 'expired'],
    ]);
  });
});
