import { StyleSheet, View } from 'react-native';

import { spacing } from '@/config/theme';
import type { CatalogProduct } from '@/store/catalog';

import { ProductTile } from './ProductTile';

interface ProductRowProps {
  /** The whole grid's products. */
  products: CatalogProduct[];
  rowIndex: number;
  columnCount: number;
  onProductPress: (product: CatalogProduct) => void;
}

/** Tiles of equal height. They are keyed by column, so that other products update them instead of remounting them. */
export function ProductRow({ products, rowIndex, columnCount, onProductPress }: ProductRowProps) {
  return (
    <View style={styles.row}>
      {products.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount).map((product, columnIndex) => (
        <View key={columnIndex} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <ProductTile product={product} onPress={onProductPress} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // A row is empty for one commit before the grid drops it, and FlashList estimates other rows from its height.
  row: { flexDirection: 'row', minHeight: 112 },
  cell: { paddingHorizontal: spacing.xs, paddingBottom: spacing.gap },
});
