import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/config/theme';
import { useAppDispatch } from '@/store';
import { refreshCartPricing } from '@/store/cart';
import type { CatalogProduct } from '@/store/catalog';

import { ProductTile } from './ProductTile';

const MIN_COLUMN_WIDTH = 112;
/** Each keystroke replaces every tile, so a search renders fewer of them beyond the screen. */
const SEARCH_DRAW_DISTANCE = 60;
const KEEP_SCROLL_OFFSET = { disabled: true };

export function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.max(2, Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)));
}

interface ProductGridProps {
  products: CatalogProduct[];
  /** The grid returns to its top when this changes. */
  filterKey: string;
  isSearching: boolean;
  onProductPress: (product: CatalogProduct) => void;
}

export function ProductGrid({ products, filterKey, isSearching, onProductPress }: ProductGridProps) {
  const dispatch = useAppDispatch();
  const listRef = useRef<FlashListRef<CatalogProduct>>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const renderTile = useCallback(
    ({ item }: { item: CatalogProduct }) => <ProductTile product={item} onPress={onProductPress} />,
    [onProductPress]
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  async function refreshProducts() {
    setIsRefreshing(true);
    await dispatch(refreshCartPricing());
    setIsRefreshing(false);
  }

  return (
    <View style={styles.grid}>
      <FlashList
        ref={listRef}
        data={products}
        numColumns={useColumnCount()}
        keyExtractor={({ id }) => id}
        renderItem={renderTile}
        drawDistance={isSearching ? SEARCH_DRAW_DISTANCE : undefined}
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        // Dismissing the keyboard outside a search would take the focus from the barcode gun's input.
        keyboardDismissMode={isSearching ? 'on-drag' : 'none'}
        keyboardShouldPersistTaps="always"
        showsVerticalScrollIndicator={false}
        refreshing={isRefreshing}
        onRefresh={refreshProducts}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: -spacing.xs },
});
