import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PillSelect } from '@/components';
import { useAppSelector } from '@/store';
import { type CatalogProduct, searchProducts, selectCategories, selectSellableProducts } from '@/store/catalog';

import { CatalogPlaceholder } from './CatalogPlaceholder';
import { ProductGrid } from './ProductGrid';

const ALL_CATEGORIES = 'all';

interface CategoryPillsProps {
  options: { value: string | null; label: string }[];
  value: string | null;
  onChange: (categoryId: string | null) => void;
}

const CategoryPills = memo(function CategoryPillsContent({ options, ...props }: CategoryPillsProps) {
  const { t } = useTranslation();
  return <PillSelect options={[{ value: ALL_CATEGORIES, label: t('common.all') }, ...options]} {...props} />;
});

interface ProductBrowserProps {
  query: string;
  onProductPress: (product: CatalogProduct) => void;
  onAmountPress: () => void;
}

/** The category pills and the grid. A search covers all categories. */
export const ProductBrowser = memo(function ProductBrowserContent({
  query,
  onProductPress,
  onAmountPress,
}: ProductBrowserProps) {
  const { t } = useTranslation();
  const products = useAppSelector(selectSellableProducts);
  const categories = useAppSelector(selectCategories);
  const [chosenCategoryId, setChosenCategoryId] = useState<string | null>(ALL_CATEGORIES);

  const categoryOptions = useMemo(() => {
    const usedCategoryIds = new Set(products.map(({ categoryId }) => categoryId));
    return [...categories, { id: null, name: t('checkout.uncategorized') }]
      .filter(({ id }) => usedCategoryIds.has(id))
      .map(({ id, name }) => ({ value: id, label: name }));
  }, [categories, products, t]);
  // The chosen category may have been deleted or emptied on another phone.
  const categoryId = categoryOptions.some(({ value }) => value === chosenCategoryId)
    ? chosenCategoryId
    : ALL_CATEGORIES;

  const visibleProducts = useMemo(
    () =>
      query !== '' || categoryId === ALL_CATEGORIES
        ? searchProducts(products, query)
        : products.filter((product) => product.categoryId === categoryId),
    [categoryId, products, query]
  );

  if (products.length === 0) {
    return <CatalogPlaceholder onAmountPress={onAmountPress} />;
  }
  return (
    <>
      {categoryOptions.length > 1 && (
        // Hidden instead of unmounted, so that clearing a search does not render every pill again.
        <View style={query !== '' && styles.hidden}>
          <CategoryPills options={categoryOptions} value={categoryId} onChange={setChosenCategoryId} />
        </View>
      )}
      <ProductGrid
        products={visibleProducts}
        filterKey={`${categoryId}/${query}`}
        isSearching={query !== ''}
        onProductPress={onProductPress}
      />
    </>
  );
});

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
