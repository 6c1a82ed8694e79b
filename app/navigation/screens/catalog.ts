import type { StockAdjustmentInput } from '@/api';
import { CategoriesScreen } from '@/screens/Categories';
import { ExportScreen } from '@/screens/Export';
import { ImportScreen } from '@/screens/Import';
import { ProductEditScreen } from '@/screens/ProductEdit';
import { ProductsScreen } from '@/screens/Products';
import { StockAdjustmentScreen } from '@/screens/StockAdjustment';
import { StockHistoryScreen } from '@/screens/StockHistory';

import type { StackScreenTable, TabScreenTable } from '../types';

export type CatalogStackParams = {
  ProductEdit: { productId?: string; barcode?: string; categoryId?: string } | undefined;
  Categories: undefined;
  StockAdjustment: { type: StockAdjustmentInput['type']; productId?: string };
  StockHistory: { productId: string };
  Import: { kind: 'products' | 'members' };
  Export: undefined;
};

export type CatalogTabParams = {
  Products: undefined;
};

export const catalogScreens: StackScreenTable<CatalogStackParams> = {
  ProductEdit: { component: ProductEditScreen, requires: 'manageStore' },
  Categories: { component: CategoriesScreen, requires: 'manageStore' },
  StockAdjustment: { component: StockAdjustmentScreen, requires: 'manageStore' },
  StockHistory: { component: StockHistoryScreen, requires: 'manageStore' },
  Import: { component: ImportScreen, requires: 'manageStore' },
  Export: { component: ExportScreen, requires: 'manageStore' },
};

export const catalogTabs: TabScreenTable<CatalogTabParams> = { Products: ProductsScreen };
