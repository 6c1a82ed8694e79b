import type { StackScreenTable, TabScreenTable } from '../types';

export type CatalogStackParams = {
  ProductEdit: { productId?: string; barcode?: string } | undefined;
  Categories: undefined;
  Import: { kind: 'products' | 'members' };
  Export: undefined;
};

export type CatalogTabParams = {
  Products: undefined;
};

export const catalogScreens: StackScreenTable<CatalogStackParams> = {};

export const catalogTabs: TabScreenTable<CatalogTabParams> = {};
