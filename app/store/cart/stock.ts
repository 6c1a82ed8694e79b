import { createSelector } from '@reduxjs/toolkit';

import { decodeQuantity } from '@/utils/quantity';

import type { CatalogProduct } from '../catalog';
import { selectQueuedOrders } from '../orderQueue/slice';
import type { RootState } from '../types';
import { selectCartLines } from './selectors';

function sumByProductId(lines: { productId?: string | null; qtyThousandths: number }[]): Map<string, number> {
  const quantities = new Map<string, number>();
  for (const { productId, qtyThousandths } of lines) {
    if (productId) {
      quantities.set(productId, (quantities.get(productId) ?? 0) + qtyThousandths);
    }
  }
  return quantities;
}

const selectCartQuantities = createSelector([selectCartLines], (lines) =>
  sumByProductId(lines.map(({ product, qtyThousandths }) => ({ productId: product?.id, qtyThousandths })))
);

const selectQueuedQuantities = createSelector([selectQueuedOrders], (queuedOrders) =>
  sumByProductId(
    queuedOrders.flatMap(({ order }) =>
      order.lines.map(({ productId, qty }) => ({ productId, qtyThousandths: decodeQuantity(qty) }))
    )
  )
);

/** The product's total quantity in the cart, in thousandths. */
export function selectCartQuantity(state: RootState, productId: string): number {
  return selectCartQuantities(state).get(productId) ?? 0;
}

/** The stock in thousandths, less the sales that this phone has not uploaded yet. Null when stock is not tracked. */
export function selectAvailableStock(state: RootState, { id, stock }: CatalogProduct): number | null {
  return stock === null ? null : decodeQuantity(stock) - (selectQueuedQuantities(state).get(id) ?? 0);
}

/** The available stock if the cart holds more than that, and otherwise null. */
export function selectInsufficientStock(state: RootState, product: CatalogProduct): number | null {
  const stockThousandths = selectAvailableStock(state, product);
  return stockThousandths !== null && selectCartQuantity(state, product.id) > Math.max(0, stockThousandths)
    ? stockThousandths
    : null;
}
