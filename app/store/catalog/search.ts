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

// A lookup in `searchTextByProduct` costs more than the comparison, so each immutable list keeps its texts in order.
const searchTextsByList = new WeakMap<readonly CatalogProduct[], string[]>();

/** Returns the search text of each product, by index. */
export function indexProducts(products: readonly CatalogProduct[]): string[] {
  let searchTexts = searchTextsByList.get(products);
  if (searchTexts === undefined) {
    searchTexts = products.map(getSearchText);
    searchTextsByList.set(products, searchTexts);
  }
  return searchTexts;
}

/** Returns the products whose name, pinyin initials, barcode or PLU contains `text`, in their given order. */
export function searchProducts<Product extends CatalogProduct>(products: Product[], text: string): Product[] {
  const query = normalizeSearchText(text);
  if (query === '') {
    return products;
  }
  const searchTexts = indexProducts(products);
  return products.filter((_product, index) => searchTexts[index]?.includes(query));
}
