import { createAction, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import type { ProductOutput, Topic } from '@/api';

import type { Catalog, CatalogProduct, CatalogStatus } from './types';

export interface CatalogState {
  status: CatalogStatus;
  /** Whether the stored cache has been read. A download before that would fetch every product. */
  isRestored: boolean;
  data: Catalog;
}

const initialState: CatalogState = {
  status: 'loading',
  isRestored: false,
  data: { version: 0, products: [], categories: [], campaigns: [], staffNames: [] },
};

export function omitCost(product: ProductOutput): CatalogProduct {
  const copy: CatalogProduct & Partial<ProductOutput> = { ...product };
  delete copy.costCents;
  return copy;
}

function mergeProducts(products: CatalogProduct[], changedProducts: CatalogProduct[]): CatalogProduct[] {
  if (changedProducts.length === 0) {
    return products;
  }
  // A Map keeps the position of a key that is set again.
  return [...new Map([...products, ...changedProducts].map((product) => [product.id, product])).values()];
}

const catalogSlice = createSlice({
  name: 'catalog',
  initialState,
  reducers: {
    catalogClosed: () => initialState,
    /** The payload is null when this phone has no cache for the store. */
    catalogRestored: (_state, { payload }: PayloadAction<Catalog | null>): CatalogState =>
      payload ? { status: 'ready', isRestored: true, data: payload } : { ...initialState, isRestored: true },
    /** `products` holds the changed products, or all of them when `isComplete`. */
    productsReceived(
      state,
      { payload }: PayloadAction<Pick<Catalog, 'version' | 'products' | 'categories'> & { isComplete: boolean }>
    ): CatalogState {
      // Reading through the draft would create a proxy for each product.
      const { data, isRestored } = original(state) ?? state;
      const products = mergeProducts(payload.isComplete ? [] : data.products, payload.products);
      const { version, categories } = payload;
      return { status: 'ready', isRestored, data: { ...data, version, categories, products } };
    },
    productCreated(state, { payload }: PayloadAction<CatalogProduct>) {
      state.data.products = mergeProducts((original(state) ?? state).data.products, [payload]);
    },
    campaignsReceived(state, { payload }: PayloadAction<Catalog['campaigns']>) {
      state.data.campaigns = payload;
    },
    staffNamesReceived(state, { payload }: PayloadAction<Catalog['staffNames']>) {
      state.data.staffNames = payload;
    },
    /** A cached catalog stays usable, so only a first download can fail visibly. */
    catalogDownloadFailed(state) {
      if (state.status === 'loading') {
        state.status = 'failed';
      }
    },
    catalogDownloadStarted(state) {
      if (state.status === 'failed') {
        state.status = 'loading';
      }
    },
  },
});

/** A download for this topic failed in a way that a later attempt may not. */
export const downloadInterrupted = createAction<Topic>('catalog/downloadInterrupted');
export const catalogReducer = catalogSlice.reducer;
export const {
  campaignsReceived,
  catalogClosed,
  catalogDownloadFailed,
  catalogDownloadStarted,
  catalogRestored,
  productCreated,
  productsReceived,
  staffNamesReceived,
} = catalogSlice.actions;
