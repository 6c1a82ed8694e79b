import { normalizeSearchText } from '@/utils/text';

import type { CatalogProduct } from './types';

// Keyed by the immutable product object, so a catalog update normalizes only the products that changed.
const searchTextByProduct = new WeakMap<CatalogProduct, string>();

function getSearchText(product: CatalogProduct): string {
  let searchText = searchTextByProduct.get(product);
  if (searchText === undefined) {
    // A normalized query holds no whitespace, so it cannot match across two fields.
    searchText = [normalizeSearchText(product.name), product.pinyinInitials, product.barcode, product.plu]
      .join(' ')
      .toLowerCase();
    searchTextByProduct.set(product, searchText);
  }
  return searchText;
}

export function indexProducts(products: readonly CatalogProduct[]): void {
  products.forEach(getSearchText);
}

/** Returns the products whose name, pinyin initials, barcode or PLU contains `text`, in their given order. */
export function searchProducts<Product extends CatalogProduct>(products: Product[], text: string): Product[] {
  const query = normalizeSearchText(text);
  return query === '' ? products : products.filter((product) => getSearchText(product).includes(query));
}
