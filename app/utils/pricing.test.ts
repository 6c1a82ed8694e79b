import fc from 'fast-check';

import { sumIntegers } from './fixedPoint';
import { priceCart, type PricingInput, type PricingLine } from './pricing';
import { decodeQuantity } from './quantity';
import pricingCases from '../../contracts/pricing.json';

interface PricingCase {
  name: string;
  cart: Omit<PricingInput, 'lines'> & { lines: (Omit<PricingLine, 'qtyThousandths'> & { qty: string })[] };
  expected: { error?: string };
}

const CASES = pricingCases as PricingCase[];
const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 500 };

function buildInput({ cart }: PricingCase): PricingInput {
  return { ...cart, lines: cart.lines.map((line) => ({ ...line, qtyThousandths: decodeQuantity(line.qty) })) };
}

const percentages = fc.integer({ min: 1, max: 99 });
const categoryIds = fc.constantFrom('berries', 'citrus', 'tropical');
const carts: fc.Arbitrary<PricingInput> = fc.record({
  lines: fc.array(
    fc.record({
      qtyThousandths: fc.integer({ min: 1, max: 99_999_999 }),
      unitPriceCents: fc.oneof(fc.nat(500), fc.nat(100_000_000)),
      categoryId: fc.option(categoryIds),
      usesVisitCard: fc.constantFrom(false, false, false, true),
    }),
    { maxLength: 12 }
  ),
  memberDiscountPct: fc.nat(99),
  campaigns: fc.array(fc.record({ discountPct: percentages, categoryIds: fc.uniqueArray(categoryIds) }), {
    maxLength: 3,
  }),
  coupon: fc.option(
    fc.oneof(
      fc.record({ kind: fc.constant('percent_off' as const), value: percentages, minSpendCents: fc.constant(0) }),
      fc.record({ kind: fc.constant('amount_off' as const), value: fc.nat(100_000_000), minSpendCents: fc.constant(0) })
    )
  ),
  manualReductionCents: fc.nat(100_000_000),
});

describe('priceCart', () => {
  it.each(CASES.filter(({ expected }) => !expected.error))('$name', (pricingCase) => {
    expect(priceCart(buildInput(pricingCase))).toEqual(pricingCase.expected);
  });

  it.each(CASES.filter(({ expected }) => expected.error))('$name', (pricingCase) => {
    expect(() => priceCart(buildInput(pricingCase))).toThrow(
      expect.objectContaining({ code: pricingCase.expected.error })
    );
  });

  it('rounds exactly when quantity times price exceeds 2^53', () => {
    // 99,999,999 × 99,999,501 = 9,999,950,000,000,499, which a double rounds up to ...500.
    const lines = [{ qtyThousandths: 99_999_999, unitPriceCents: 99_999_501 }];

    expect(priceCart({ lines }).totalCents).toBe(9_999_950_000_000);
  });

  it('gives line amounts that sum to the subtotal less all discounts', () => {
    fc.assert(
      fc.property(carts, (cart) => {
        const pricing = priceCart(cart);
        const discountCents =
          pricing.memberDiscountCents +
          pricing.campaignDiscountCents +
          pricing.couponDiscountCents +
          pricing.manualReductionCents;

        expect(sumIntegers(pricing.netCents)).toBe(pricing.totalCents);
        expect(pricing.totalCents).toBe(pricing.subtotalCents - discountCents);
      }),
      PROPERTY_OPTIONS
    );
  });

  it('keeps each net amount an integer between 0 and the line amount', () => {
    fc.assert(
      fc.property(carts, (cart) => {
        const { lineCents, netCents } = priceCart(cart);

        return netCents.every((net, index) => Number.isInteger(net) && net >= 0 && net <= (lineCents[index] ?? 0));
      }),
      PROPERTY_OPTIONS
    );
  });

  it('deducts the whole manual reduction unless it exceeds the amount due', () => {
    fc.assert(
      fc.property(carts, (cart) => {
        const dueCents = priceCart({ ...cart, manualReductionCents: 0 }).totalCents;

        expect(priceCart(cart).totalCents).toBe(Math.max(0, dueCents - (cart.manualReductionCents ?? 0)));
      }),
      PROPERTY_OPTIONS
    );
  });
});
