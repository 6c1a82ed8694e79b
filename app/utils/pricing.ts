import { multiplyByRatio, sumIntegers } from './fixedPoint';
import { THOUSANDTHS_PER_UNIT } from './quantity';

export interface PricingLine {
  qtyThousandths: number;
  unitPriceCents: number;
  categoryId?: string | null;
  usesVisitCard?: boolean;
}

export interface PricingCampaign {
  discountPct: number;
  /** An empty or missing list covers every line. */
  categoryIds?: readonly string[];
}

export interface PricingCoupon {
  kind: 'amount_off' | 'percent_off';
  value: number;
  minSpendCents: number;
}

export interface PricingInput {
  lines: readonly PricingLine[];
  memberDiscountPct?: number;
  campaigns?: readonly PricingCampaign[];
  coupon?: PricingCoupon | null;
  manualReductionCents?: number;
}

export interface CartPricing {
  lineCents: number[];
  subtotalCents: number;
  memberDiscountCents: number;
  campaignDiscountCents: number;
  couponDiscountCents: number;
  manualReductionCents: number;
  netCents: number[];
  totalCents: number;
}

export class CouponMinSpendError extends Error {
  readonly code = 'coupon_min_spend_not_met';

  constructor(subtotalCents: number, minSpendCents: number) {
    super(`subtotalCents ${subtotalCents} is below the coupon's minSpendCents ${minSpendCents}`);
  }
}

export function calculateLineCents(line: PricingLine): number {
  return line.usesVisitCard ? 0 : multiplyByRatio(line.unitPriceCents, line.qtyThousandths, THOUSANDTHS_PER_UNIT);
}

/** Returns the coupon's discount on the amount that the earlier stages left. */
export function calculateCouponCents(coupon: PricingCoupon, remainingCents: number): number {
  return coupon.kind === 'percent_off'
    ? multiplyByRatio(remainingCents, coupon.value, 100)
    : Math.min(coupon.value, remainingCents);
}

/** Splits `discountCents`, capped at the sum of `amounts`, by largest remainder. Ties go to the lower index. */
function allocateDiscount(discountCents: number, amounts: readonly number[]): number[] {
  const totalCents = sumIntegers(amounts);
  if (discountCents >= totalCents) {
    return [...amounts];
  }
  // discountCents × amount can exceed 2^53.
  const products = amounts.map((amount) => BigInt(discountCents) * BigInt(amount));
  const shares = products.map((product) => Number(product / BigInt(totalCents)));
  const roundedUpIndexes = new Set(
    products
      .map((product, index) => ({ index, remainder: Number(product % BigInt(totalCents)) }))
      .sort((first, second) => second.remainder - first.remainder || first.index - second.index)
      .slice(0, discountCents - sumIntegers(shares))
      .map(({ index }) => index)
  );
  return shares.map((share, index) => (roundedUpIndexes.has(index) ? share + 1 : share));
}

function allocatePercentage(discountPct: number, amounts: readonly number[]): number[] {
  return allocateDiscount(multiplyByRatio(sumIntegers(amounts), discountPct, 100), amounts);
}

function isCoveredByCampaign(line: PricingLine | undefined, { categoryIds = [] }: PricingCampaign): boolean {
  return categoryIds.length === 0 || categoryIds.some((categoryId) => categoryId === line?.categoryId);
}

/** Allocates the most valuable campaign; the earliest in the list wins a tie. */
function allocateBestCampaign({ lines, campaigns = [] }: PricingInput, amounts: readonly number[]): number[] {
  return campaigns
    .map((campaign) =>
      allocatePercentage(
        campaign.discountPct,
        amounts.map((amount, index) => (isCoveredByCampaign(lines[index], campaign) ? amount : 0))
      )
    )
    .reduce((best, shares) => (sumIntegers(shares) > sumIntegers(best) ? shares : best), []);
}

/**
 * Applies the member discount, the best campaign, the coupon and the manual reduction, each to what the previous stage
 * left. The server implements the same function; contracts/pricing.json keeps the two equal.
 *
 * @throws CouponMinSpendError when the subtotal is below the coupon's minimum spend.
 */
export function priceCart(input: PricingInput): CartPricing {
  const { coupon } = input;
  const lineCents = input.lines.map(calculateLineCents);
  const subtotalCents = sumIntegers(lineCents);
  if (coupon && subtotalCents < coupon.minSpendCents) {
    throw new CouponMinSpendError(subtotalCents, coupon.minSpendCents);
  }

  let netCents = lineCents;
  function deductShares(shares: readonly number[]): number {
    netCents = netCents.map((amount, index) => amount - (shares[index] ?? 0));
    return sumIntegers(shares);
  }

  const memberDiscountCents = deductShares(allocatePercentage(input.memberDiscountPct ?? 0, netCents));
  const campaignDiscountCents = deductShares(allocateBestCampaign(input, netCents));
  const couponDiscountCents = coupon
    ? deductShares(allocateDiscount(calculateCouponCents(coupon, sumIntegers(netCents)), netCents))
    : 0;
  const manualReductionCents = deductShares(allocateDiscount(input.manualReductionCents ?? 0, netCents));

  return {
    lineCents,
    subtotalCents,
    memberDiscountCents,
    campaignDiscountCents,
    couponDiscountCents,
    manualReductionCents,
    netCents,
    totalCents: sumIntegers(netCents),
  };
}
