import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList, Pill, PillSelect, Screen, SearchBox } from '@/components';
import type { TabScreenProps } from '@/navigation';
import { useAppSelector } from '@/store';
import { type CatalogProduct, searchProducts, selectProducts, selectSellableProducts } from '@/store/catalog';

import { NoProductsView } from './NoProductsView';
import { ProductRow } from './ProductRow';
import { ProductsHeader } from './ProductsHeader';
import { useCatalogList } from './useCatalogList';
import { useProductFilters } from './useProductFilters';
import { useScanProduct } from './useScanProduct';

export function ProductsScreen({ navigation }: TabScreenProps<'Products'>): ReactElement {
  const { t } = useTranslation();
  const scanProduct = useScanProduct();
  const allProducts = useAppSelector(selectProducts);
  const productCount = useAppSelector(selectSellableProducts).length;
  const { filters, selectedFilter, selectFilter } = useProductFilters();
  const [search, setSearch] = useState('');
  const isSearching = search.trim() !== '';
  // A search under All also finds archived products, which still hold their names and barcodes.
  const scope = isSearching && selectedFilter.value === 'all' ? allProducts : selectedFilter.products;
  const list = useCatalogList(useMemo(() => searchProducts(scope, search), [scope, search]));

  const openProduct = useCallback(
    ({ id }: CatalogProduct) => navigation.navigate('ProductEdit', { productId: id }),
    [navigation]
  );

  function addProduct(): void {
    navigation.navigate('ProductEdit', { categoryId: selectedFilter.categoryId });
  }

  async function openScannedProduct(): Promise<void> {
    const scan = await scanProduct();
    if (scan) {
      navigation.navigate('ProductEdit', scan.product ? { productId: scan.product.id } : { barcode: scan.barcode });
    }
  }

  return (
    <Screen isScrollable={false} header={<ProductsHeader productCount={productCount} onAdd={addProduct} />}>
      <SearchBox
        value={search}
        onChangeText={setSearch}
        placeholder={t('catalog.products.search')}
        onScanPress={openScannedProduct}
      />
      {filters.length + allProducts.length > 1 && (
        <PillSelect options={filters} value={selectedFilter.value} onChange={selectFilter}>
          <Pill label={t('catalog.categories.manage')} onPress={() => navigation.navigate('Categories')} />
        </PillSelect>
      )}
      <PagedList
        key={selectedFilter.value}
        list={list}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ProductRow product={item} onPress={openProduct} />}
        emptyView={
          <NoProductsView isSearching={isSearching} isCategory={!!selectedFilter.categoryId} onAdd={addProduct} />
        }
      />
    </Screen>
  );
}
