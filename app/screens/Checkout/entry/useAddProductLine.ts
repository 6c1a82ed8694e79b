import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components';
import { useAppStore } from '@/store';
import { productAdded, selectInsufficientStock } from '@/store/cart';
import type { CatalogProduct } from '@/store/catalog';
import { formatQuantity } from '@/utils/quantity';

/** Returns a function that adds a quantity to the cart, and warns when the cart first exceeds the product's stock. */
export function useAddProductLine(): (product: CatalogProduct, qtyThousandths: number) => void {
  const { t } = useTranslation();
  const store = useAppStore();
  const showToast = useToast();

  return useCallback(
    (product, qtyThousandths) => {
      const wasInsufficient = selectInsufficientStock(store.getState(), product) !== null;
      store.dispatch(productAdded({ product, qtyThousandths }));
      const stockThousandths = selectInsufficientStock(store.getState(), product);
      if (stockThousandths !== null && !wasInsufficient) {
        const stock = `${formatQuantity(stockThousandths)} ${product.unit}`;
        showToast(t('checkout.line.stockWarning', { name: product.name, stock }), 'info');
      }
    },
    [showToast, store, t]
  );
}
