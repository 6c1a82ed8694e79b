import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, NoResultsView, PagedList, SearchBox } from '@/components';
import { ProductRow } from '@/screens/Products/ProductRow';
import { useCatalogList } from '@/screens/Products/useCatalogList';
import { useAppSelector } from '@/store';
import { type CatalogProduct, searchProducts, selectSellableProducts } from '@/store/catalog';

import type { AdjustmentType } from './adjustmentTypes';
import { canAdjustStock } from './useAdjustmentForm';

interface ProductPickerSheetProps {
  type: AdjustmentType;
  onSelect: (product: CatalogProduct) => void;
  onClose: () => void;
}

export function ProductPickerSheet({ type, onSelect, onClose }: ProductPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const products = useAppSelector(selectSellableProducts);
  const [search, setSearch] = useState('');
  const matches = useMemo(
    () => searchProducts(products, search).filter((product) => canAdjustStock(type, product)),
    [products, search, type]
  );
  const list = useCatalogList(matches);

  function selectProduct(product: CatalogProduct): void {
    onClose();
    onSelect(product);
  }

  return (
    <BottomSheet isVisible hasList title={t('catalog.stock.chooseProduct')} onClose={onClose}>
      <SearchBox
        value={search}
        onChangeText={setSearch}
        placeholder={t('catalog.products.search')}
        // A barcode gun types the code and then Enter.
        onSubmitEditing={() => matches.length === 1 && matches.forEach(selectProduct)}
      />
      <PagedList
        list={list}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ProductRow product={item} onPress={selectProduct} />}
        emptyView={<NoResultsView />}
      />
    </BottomSheet>
  );
}
