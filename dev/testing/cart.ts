import { productAdded, selectOrderRequest } from '@/store/cart';
import type { AppStore } from '@/store/createAppStore';

import { buildProduct } from './catalog';

export const juice = buildProduct({ name: 'Juice', priceCents: 650 });
export const grapes = buildProduct({ name: 'Grapes', priceCents: 700, unit: 'kg', weighed: true });

export function addProductLine(store: AppStore, product = juice, qtyThousandths = 1000): void {
  store.dispatch(productAdded({ product, qtyThousandths }));
}

/** The open cart as `['Juice × 2']`. */
export function listLines(store: AppStore): string[] {
  return selectOrderRequest(store.getState()).lines.map(({ name, qty }) => `${name} × ${qty}`);
}
