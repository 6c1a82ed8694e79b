import type { StoreDate } from '@/utils/dates';
import { calculateCouponCents } from '@/utils/pricing';
import { THOUSANDTHS_PER_UNIT } from '@/utils/quantity';

import type { CartLine, CartMember, CartMemberCard, CartMemberCoupon } from './types';

const NO_EXPIRY_DATE = '9999-12-31';

export type CouponProblem = 'redeemed' | 'expired' | 'notStarted' | 'belowMinSpend';

export interface CouponOption {
  coupon: CartMemberCoupon;
  problem: CouponProblem | null;
  savingCents: number;
}

/** A cart line, or the part of one that a single visit card or the customer pays for. */
export interface SaleLine {
  line: CartLine;
  qtyThousandths: number;
  unitPriceCents: number;
  visitCard: CartMemberCard | null;
}

export function getUnitPriceCents(line: CartLine): number {
  return line.customPriceCents ?? line.product?.priceCents ?? 0;
}

function getExpiryDate(card: CartMemberCard): StoreDate {
  return card.expiresAt ?? NO_EXPIRY_DATE;
}

// The member may have been loaded on an earlier day, so `status` alone is not enough.
function listUsableCards(member: CartMember | null, today: StoreDate): CartMemberCard[] {
  return (member?.cards ?? []).filter((card) => card.status === 'active' && getExpiryDate(card) >= today);
}

/** Returns the highest percentage of the member's usable discount cards, or 0. */
export function getMemberDiscountPct(member: CartMember | null, today: StoreDate): number {
  const discountCards = listUsableCards(member, today).filter(({ type }) => type === 'discount');
  return Math.max(0, ...discountCards.map(({ discountPct }) => discountPct ?? 0));
}

/** Lists the usable visit cards that cover the line's product, the first to expire first. */
export function listVisitCards(member: CartMember | null, line: CartLine, today: StoreDate): CartMemberCard[] {
  return listUsableCards(member, today)
    .filter((card) => card.type === 'visit' && card.serviceProductIds.some((id) => id === line.product?.id))
    .sort((first, second) => Date.parse(getExpiryDate(first)) - Date.parse(getExpiryDate(second)));
}

/** Assigns whole units to visit cards while they have visits. The rest of each line is paid. */
export function splitByVisitCard(lines: readonly CartLine[], member: CartMember | null, today: StoreDate): SaleLine[] {
  const usedVisitsByCardId = new Map<string, number>();

  return lines.flatMap((line) => {
    const unitPriceCents = getUnitPriceCents(line);
    const isPreferred = (card: CartMemberCard): number => Number(card.id === line.preferredCardId);
    const cards = line.usesVisitCard ? listVisitCards(member, line, today) : [];
    const saleLines: SaleLine[] = [];
    let paidThousandths = line.qtyThousandths;

    for (const visitCard of cards.sort((first, second) => isPreferred(second) - isPreferred(first))) {
      const usedVisits = usedVisitsByCardId.get(visitCard.id) ?? 0;
      const availableVisits = (visitCard.remainingVisits ?? 0) - usedVisits;
      const visitCount = Math.min(availableVisits, Math.floor(paidThousandths / THOUSANDTHS_PER_UNIT));
      if (visitCount > 0) {
        const qtyThousandths = visitCount * THOUSANDTHS_PER_UNIT;
        usedVisitsByCardId.set(visitCard.id, usedVisits + visitCount);
        saleLines.push({ line, qtyThousandths, unitPriceCents, visitCard });
        paidThousandths -= qtyThousandths;
      }
    }
    if (paidThousandths > 0) {
      saleLines.push({ line, qtyThousandths: paidThousandths, unitPriceCents, visitCard: null });
    }
    return saleLines;
  });
}

export function findCouponProblem(
  coupon: CartMemberCoupon,
  subtotalCents: number,
  today: StoreDate
): CouponProblem | null {
  if (coupon.status !== 'issued') {
    return coupon.status;
  }
  if (today > coupon.validTo) {
    return 'expired';
  }
  if (today < coupon.validFrom) {
    return 'notStarted';
  }
  return subtotalCents < coupon.minSpendCents ? 'belowMinSpend' : null;
}

const PROBLEM_ORDER: (CouponProblem | null)[] = [null, 'belowMinSpend', 'notStarted', 'expired'];

/**
 * Lists the unredeemed coupons: the largest saving first, then the first to expire, then those that do not apply.
 * `discountedCents` is the amount that the member discount and the campaign leave.
 */
export function listCouponOptions(
  coupons: readonly CartMemberCoupon[],
  { subtotalCents, discountedCents }: { subtotalCents: number; discountedCents: number },
  today: StoreDate
): CouponOption[] {
  return coupons
    .filter(({ status }) => status !== 'redeemed')
    .map((coupon) => {
      const problem = findCouponProblem(coupon, subtotalCents, today);
      return { coupon, problem, savingCents: problem ? 0 : calculateCouponCents(coupon, discountedCents) };
    })
    .sort(
      (first, second) =>
        PROBLEM_ORDER.indexOf(first.problem) - PROBLEM_ORDER.indexOf(second.problem) ||
        second.savingCents - first.savingCents ||
        Date.parse(first.coupon.validTo) - Date.parse(second.coupon.validTo)
    );
}
