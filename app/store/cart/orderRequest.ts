import { createSelector } from '@reduxjs/toolkit';

import { formatQuantity } from '@/utils/quantity';

import { selectEdition } from '../edition';
import type { SaleLine } from './memberBenefits';
import { selectAppliedCoupon, selectCart, selectCartPricing, selectSaleLines } from './selectors';

function buildRequestLine({ line, qtyThousandths, visitCard }: SaleLine) {
  return {
    productId: line.product?.id,
    name: line.name,
    qty: formatQuantity(qtyThousandths),
    // Without a price the server charges the list price, which needs no permission.
    unitPriceCents: visitCard ? undefined : line.customPriceCents ?? undefined,
    staffId: line.staffId ?? undefined,
    memberCardId: visitCard?.id,
    note: line.note || undefined,
  };
}

/** The body of `POST /orders` for the cart, without `clientRef` and `payments`. */
export const selectOrderRequest = createSelector(
  [selectCart, selectSaleLines, selectAppliedCoupon, selectCartPricing, selectEdition],
  (cart, saleLines, coupon, pricing, edition) => ({
    kind: 'sale' as const,
    memberId: cart.member?.id,
    lines: saleLines.map(buildRequestLine),
    applyMemberDiscount: cart.applyMemberDiscount,
    memberCouponId: coupon?.id,
    manualReductionCents: pricing.manualReductionCents,
    totalCents: pricing.totalCents,
    tableNo: (edition.hasTables && cart.tableNo) || undefined,
    licencePlate: (edition.hasLicencePlates && cart.licencePlate) || undefined,
  })
);

/** The lines with the amounts that the customer is charged, for a queued sale and its receipt. */
export const selectChargedLines = createSelector([selectSaleLines, selectCartPricing], (saleLines, pricing) =>
  saleLines.map((saleLine, index) => ({
    ...buildRequestLine(saleLine),
    unitPriceCents: saleLine.unitPriceCents,
    lineCents: pricing.lineCents[index] ?? 0,
    netCents: pricing.netCents[index] ?? 0,
    unit: saleLine.line.product?.unit ?? '',
    isService: saleLine.line.product?.isService ?? false,
  }))
);
