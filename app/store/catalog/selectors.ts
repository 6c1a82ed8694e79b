import { createSelector } from '@reduxjs/toolkit';

import { normalizeBarcode } from '@/utils/barcodes';

import type { RootState } from '../types';
import { indexProducts } from './search';
import type { CatalogCategory, CatalogProduct, CatalogStatus, DiscountCampaign, StaffName } from './types';

export const selectCatalogStatus = (state: RootState): CatalogStatus => state.catalog.status;
/** All products, including archived ones. */
export const selectProducts = (state: RootState): CatalogProduct[] => state.catalog.data.products;
export const selectCategories = (state: RootState): CatalogCategory[] => state.catalog.data.categories;
export const selectDiscountCampaigns = (state: RootState): DiscountCampaign[] => state.catalog.data.campaigns;
export const selectStaffNames = (state: RootState): StaffName[] => state.catalog.data.staffNames;

/** The products on sale, grouped in category order. Ids are time-ordered, so a product keeps its position in the grid. */
export const selectSellableProducts = createSelector([selectProducts, selectCategories], (products, categories) => {
  const rankByCategoryId = new Map<string | null, number>(categories.map(({ id }, index) => [id, index]));
  const getRank = ({ categoryId }: CatalogProduct): number => rankByCategoryId.get(categoryId) ?? categories.length;
  return products
    .filter((product) => !product.archived)
    .sort((first, second) => getRank(first) - getRank(second) || (first.id < second.id ? -1 : 1));
});

function buildIndex<Key>(
  products: readonly CatalogProduct[],
  getKey: (product: CatalogProduct) => Key | null | undefined
): Map<Key, CatalogProduct> {
  const index = new Map<Key, CatalogProduct>();
  for (const product of products) {
    const key = getKey(product);
    // An archived product never hides a product on sale that has the same key.
    if (key !== null && key !== undefined && !(product.archived && index.has(key))) {
      index.set(key, product);
    }
  }
  return index;
}

export const selectProductsById = createSelector([selectProducts], (products) => buildIndex(products, ({ id }) => id));

const selectProductsByBarcode = createSelector([selectProducts], (products) =>
  buildIndex(products, ({ barcode }) => barcode?.toLowerCase())
);
const selectProductsByPlu = createSelector([selectProducts], (products) => buildIndex(products, ({ plu }) => plu));

/** Builds the memoized indexes ahead of time, so that the first scan or keystroke is as fast as the later ones. */
export function buildLookupIndexes(state: RootState): void {
  selectProductsByBarcode(state);
  selectProductsByPlu(state);
  indexProducts(selectProducts(state));
}

export function selectProductByBarcode(state: RootState, code: string): CatalogProduct | undefined {
  return selectProductsByBarcode(state).get(normalizeBarcode(code).toLowerCase());
}

export function selectProductByPlu(state: RootState, plu: number): CatalogProduct | undefined {
  return selectProductsByPlu(state).get(plu);
}
