import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { NoResultsView } from '@/components';
import { spacing } from '@/config/theme';
import { useAppDispatch } from '@/store';
import { refreshCartPricing } from '@/store/cart';
import type { CatalogProduct } from '@/store/catalog';

import { ProductRow } from './ProductRow';

const MIN_COLUMN_WIDTH = 112;
/** Each keystroke replaces every tile, so few are rendered beyond the screen until the grid is scrolled. */
const INITIAL_DRAW_DISTANCE = 30;
const SCROLLED_DRAW_DISTANCE = 250;
/** FlashList computes a layout for every item of its data, so it receives the rows in pages. */
const PAGE_ROW_COUNT = 60;
const NEXT_PAGE_THRESHOLD_SCREENS = 4;
/** The first list item holds this many rows, so that most of the screen is rendered interruptibly. */
const LEADING_ROW_COUNT = 4;
/** The first item and one row. Items in the pool are rendered again with each keystroke. */
const RECYCLE_POOL_SIZE = 2;
const KEEP_SCROLL_OFFSET = { disabled: true };
const NO_RESULTS_VIEW = <NoResultsView />;

const getItemType = (rowIndex: number): string => (rowIndex === 0 ? 'leadingRows' : 'row');

export function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.max(2, Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)));
}

function createRange(start: number, end: number): number[] {
  return Array.from({ length: end - start }, (_, offset) => start + offset);
}

/**
 * Returns the list's data: the index of each item's first row. FlashList applies new data to mutable state while it
 * renders, and fails later if React discards that render, so the data follows `rowCount` only after a commit.
 */
function useRowIndexes(rowCount: number): number[] {
  const endIndex = Math.max(rowCount, LEADING_ROW_COUNT);
  const [committedEndIndex, setCommittedEndIndex] = useState(endIndex);
  useLayoutEffect(() => setCommittedEndIndex(endIndex), [endIndex]);
  return useMemo(() => [0, ...createRange(LEADING_ROW_COUNT, committedEndIndex)], [committedEndIndex]);
}

interface ProductGridProps {
  products: CatalogProduct[];
  /** The grid returns to its top when this changes. */
  filterKey: string;
  isSearching: boolean;
  onProductPress: (product: CatalogProduct) => void;
}

/** The list's items are rows, because FlashList's `numColumns` equalizes a row's heights with further renders. */
export function ProductGrid({ products, filterKey, isSearching, onProductPress }: ProductGridProps) {
  const dispatch = useAppDispatch();
  const columnCount = useColumnCount();
  const listRef = useRef<FlashListRef<number>>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);
  const [maxRowCount, setMaxRowCount] = useState(PAGE_ROW_COUNT);
  const [previousFilterKey, setPreviousFilterKey] = useState(filterKey);
  if (filterKey !== previousFilterKey) {
    setPreviousFilterKey(filterKey);
    setIsScrolled(false);
    setMaxRowCount(PAGE_ROW_COUNT);
  }

  const rowCount = Math.ceil(products.length / columnCount);
  const rowIndexes = useRowIndexes(Math.min(rowCount, maxRowCount));
  const renderItem = useCallback(
    ({ item: rowIndex }: { item: number }) => {
      const rowProps = { products, columnCount, onProductPress };
      return rowIndex === 0 ? (
        <View style={styles.leadingRows}>
          {createRange(0, Math.min(rowCount, LEADING_ROW_COUNT)).map((index) => (
            <ProductRow key={index} rowIndex={index} {...rowProps} />
          ))}
        </View>
      ) : (
        <ProductRow rowIndex={rowIndex} {...rowProps} />
      );
    },
    [columnCount, onProductPress, products, rowCount]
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
        data={rowIndexes}
        renderItem={renderItem}
        getItemType={getItemType}
        ListFooterComponent={rowCount === 0 ? NO_RESULTS_VIEW : null}
        ListFooterComponentStyle={styles.content}
        contentContainerStyle={styles.content}
        drawDistance={isScrolled ? SCROLLED_DRAW_DISTANCE : INITIAL_DRAW_DISTANCE}
        maxItemsInRecyclePool={RECYCLE_POOL_SIZE}
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        onScroll={({ nativeEvent }) => nativeEvent.contentOffset.y > 0 && setIsScrolled(true)}
        onEndReached={maxRowCount < rowCount ? () => setMaxRowCount(maxRowCount + PAGE_ROW_COUNT) : undefined}
        onEndReachedThreshold={NEXT_PAGE_THRESHOLD_SCREENS}
        // Dismissing the keyboard outside a search would take the focus from the barcode gun's input.
        onScrollBeginDrag={isSearching ? Keyboard.dismiss : undefined}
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
  content: { flexGrow: 1 },
  // FlashList does not treat an item without a height as visible.
  leadingRows: { minHeight: 1 },
});
