import type { ColorName } from '@/config/theme';
import type { CatalogProduct } from '@/store/catalog';
import { decodeQuantity } from '@/utils/quantity';

type StockLevel = 'untracked' | 'sufficient' | 'low' | 'depleted';

export const STOCK_LEVEL_COLORS: Record<StockLevel, ColorName> = {
  untracked: 'muted',
  sufficient: 'success',
  low: 'warning',
  depleted: 'danger',
};

export function getStockLevel({ stock, lowStockThreshold }: CatalogProduct): StockLevel {
  if (stock === null) {
    return 'untracked';
  }
  const stockThousandths = decodeQuantity(stock);
  if (stockThousandths <= 0) {
    return 'depleted';
  }
  return stockThousandths <= decodeQuantity(lowStockThreshold ?? '0') ? 'low' : 'sufficient';
}

export function needsRestocking(product: CatalogProduct): boolean {
  return ['low', 'depleted'].includes(getStockLevel(product));
}

/** Formats a decimal string of the API with its unit: `-2` becomes `−2 盒`. */
export function formatStock(decimal: string, unit: string): string {
  return `${decimal.replace('-', '−')} ${unit}`;
}

/** Like `formatStock`, with `+` before an increase. */
export function formatStockChange(decimal: string, unit: string): string {
  return `${decodeQuantity(decimal) > 0 ? '+' : ''}${formatStock(decimal, unit)}`;
}
