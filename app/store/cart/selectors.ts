import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { getStoreDate, type StoreDate } from '@/utils/dates';
import { sumIntegers } from '@/utils/fixedPoint';
import { MAX_AMOUNT_CENTS } from '@/utils/money';
import { calculateLineCents, priceCart, type PricingInput } from '@/utils/pricing';

import { type CatalogProduct, selectDiscountCampaigns, selectProductsById } from '../catalog';
import type { RootState } from '../types';
import {
  findCouponProblem,
  getMemberDiscountPct,
  getUnitPriceCents,
  listCouponOptions,
  splitByVisitCard,
} from './memberBenefits';
import type { Cart, CartLine, CartMember, CartMemberCoupon } from './types';

const MAX_LINE_COUNT = 500;

export const selectCart = (state: RootState): Cart => state.cart.open;
export const selectHeldCarts = (state: RootState): Cart[] => state.cart.held;
export const selectCartMember = (state: RootState): CartMember | null => state.cart.open.member;
export const selectHasCartLines = (state: RootState): boolean => state.cart.open.lines.length > 0;
const selectPricedAt = (state: RootState): number => state.cart.pricedAt;
export const selectPricingDate: (state: RootState) => StoreDate = createSelector([selectPricedAt], getStoreDate);

function updateProducts(lines: CartLine[], productsById: Map<string, CatalogProduct>): CartLine[] {
  return lines.map((line) => {
    const product = line.product && productsById.get(line.product.id);
    return product && product !== line.product ? { ...line, product, name: product.name } : line;
  });
}

/** The lines with the current version of each product, so that a changed list price reaches the cart. */
export const selectCartLines = createSelector(
  [(state: RootState) => selectCart(state).lines, selectProductsById],
  updateProducts
);

export function selectLastAddedLine(state: RootState): CartLine | undefined {
  return selectCartLines(state).find(({ id }) => id === state.cart.lastAddedLineId);
}

/** A held cart's amount at current prices, before visit cards and discounts. */
export function selectHeldSubtotalCents(state: RootState, cart: Cart): number {
  const lines = updateProducts(cart.lines, selectProductsById(state));
  return sumIntegers(
    lines.map((line) => calculateLineCents({ ...line, unitPriceCents: getUnitPriceCents(line), usesVisitCard: false }))
  );
}

export const selectSaleLines = createSelector([selectCartLines, selectCartMember, selectPricingDate], splitByVisitCard);

/** The percentage of the member's best discount card, even while the clerk has switched it off. */
export const selectMemberDiscountPct = createSelector([selectCartMember, selectPricingDate], getMemberDiscountPct);

const selectRunningCampaigns = createSelector(
  [selectDiscountCampaigns, selectPricedAt],
  (campaigns, now) =>
    campaigns.filter(({ startsAt, endsAt }) => Date.parse(startsAt) <= now && now < Date.parse(endsAt)),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } }
);

const selectInputBeforeCoupon = createSelector(
  [
    selectSaleLines,
    (state: RootState) => (selectCart(state).applyMemberDiscount ? selectMemberDiscountPct(state) : 0),
    selectRunningCampaigns,
  ],
  (saleLines, memberDiscountPct, campaigns): PricingInput => ({
    lines: saleLines.map(({ line, qtyThousandths, unitPriceCents, visitCard }) => ({
      qtyThousandths,
      unitPriceCents,
      categoryId: line.product?.categoryId,
      usesVisitCard: visitCard !== null,
    })),
    memberDiscountPct,
    campaigns,
  })
);
const selectPricingBeforeCoupon = createSelector([selectInputBeforeCoupon], priceCart);

export const selectCouponOptions = createSelector(
  [selectCartMember, selectPricingBeforeCoupon, selectPricingDate],
  (member, { subtotalCents, totalCents }, today) =>
    listCouponOptions(member?.coupons ?? [], { subtotalCents, discountedCents: totalCents }, today)
);

/** The coupon that the clerk chose, with the reason if it no longer applies. */
export const selectChosenCoupon = createSelector(
  [selectCart, selectPricingBeforeCoupon, selectPricingDate],
  ({ member, memberCouponId }, { subtotalCents }, today) => {
    const coupon = member?.coupons.find(({ id }) => id === memberCouponId);
    return coupon ? { coupon, problem: findCouponProblem(coupon, subtotalCents, today) } : null;
  }
);

export function selectAppliedCoupon(state: RootState): CartMemberCoupon | null {
  const chosen = selectChosenCoupon(state);
  return chosen && !chosen.problem ? chosen.coupon : null;
}

export const selectCartPricing = createSelector(
  [selectInputBeforeCoupon, selectAppliedCoupon, (state: RootState) => selectCart(state).manualReductionCents],
  (input, coupon, manualReductionCents) => {
    const pricing = priceCart({ ...input, coupon, manualReductionCents });
    return { ...pricing, discountCents: pricing.subtotalCents - pricing.totalCents };
  }
);

/** What a cart line costs before discounts, less the units that visit cards pay for. */
export function selectLineCents(state: RootState, lineId: number): number {
  const saleLines = selectSaleLines(state);
  return sumIntegers(
    selectCartPricing(state).lineCents.filter((_cents, index) => saleLines[index]?.line.id === lineId)
  );
}

/** The server limit that the cart exceeds. An offline sale is checked here, since the server sees it too late. */
export function selectExceededLimit(state: RootState): 'amount' | 'lineCount' | null {
  const { subtotalCents, lineCents } = selectCartPricing(state);
  if (subtotalCents > MAX_AMOUNT_CENTS) {
    return 'amount';
  }
  return lineCents.length > MAX_LINE_COUNT ? 'lineCount' : null;
}
