import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/store';
import { type CatalogProduct, selectCategories, selectProducts, selectSellableProducts } from '@/store/catalog';

import { needsRestocking } from './stockLevels';

interface ProductFilter {
  value: string;
  label: string;
  products: CatalogProduct[];
  categoryId?: string;
}

interface ProductFilters {
  filters: ProductFilter[];
  selectedFilter: ProductFilter;
  selectFilter: (value: string) => void;
}

/** A filter other than All and the categories is offered only while it has products. */
export function useProductFilters(): ProductFilters {
  const { t } = useTranslation();
  const allProducts = useAppSelector(selectProducts);
  const products = useAppSelector(selectSellableProducts);
  const categories = useAppSelector(selectCategories);
  const [selectedValue, selectFilter] = useState('all');

  const filters = useMemo((): [ProductFilter, ...ProductFilter[]] => {
    const productsByCategoryId = new Map<string | null, CatalogProduct[]>(categories.map(({ id }) => [id, []]));
    const uncategorized: CatalogProduct[] = [];
    products.forEach((product) => (productsByCategoryId.get(product.categoryId) ?? uncategorized).push(product));
    const lowStock = products.filter(needsRestocking);
    const archived = allProducts.filter((product) => product.archived);
    const offerIfAny = (filter: ProductFilter): ProductFilter[] => (filter.products.length > 0 ? [filter] : []);
    return [
      { value: 'all', label: t('common.all'), products },
      ...offerIfAny({
        value: 'lowStock',
        label: t('catalog.products.lowStock', { total: lowStock.length }),
        products: lowStock,
      }),
      ...categories.map(({ id, name }) => ({
        value: id,
        label: name,
        products: productsByCategoryId.get(id) ?? [],
        categoryId: id,
      })),
      ...offerIfAny({
        value: 'uncategorized',
        label: t('catalog.categories.none'),
        products: categories.length > 0 ? uncategorized : [],
      }),
      ...offerIfAny({ value: 'archived', label: t('catalog.products.archived'), products: archived }),
    ];
  }, [allProducts, categories, products, t]);

  return { filters, selectedFilter: filters.find(({ value }) => value === selectedValue) ?? filters[0], selectFilter };
}
