import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactElement, useContext } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '@/config/theme';

import { ListSkeleton } from '../feedback/Skeleton';
import { ErrorNotice, ErrorView } from '../feedback/states';
import { ScrollEndInsetContext } from '../layout/Screen';
import { usePullToRefresh } from '../layout/usePullToRefresh';

export interface PagedItems<Item> {
  items: readonly Item[];
  isLoading?: boolean;
  isLoadingMore?: boolean;
  error?: unknown;
  refetch?: () => unknown;
  loadMore?: () => void;
}

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  list: PagedItems<Item>;
  emptyView: ReactElement;
}

function Separator() {
  return <View style={styles.separator} />;
}

/** A long list with its loading, error and empty states, pull to refresh and loading of further pages. */
export function PagedList<Item>({ list, emptyView, ...props }: PagedListProps<Item>) {
  const { colors } = useTheme();
  const { items, isLoading, isLoadingMore, error, refetch, loadMore } = list;
  const paddingBottom = useContext(ScrollEndInsetContext);
  const refreshProps = usePullToRefresh(refetch);

  function renderPlaceholder() {
    if (error) {
      return <ErrorView error={error} onRetry={refetch} />;
    }
    return isLoading ? <ListSkeleton /> : emptyView;
  }

  return (
    <FlashList
      data={items}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      // New rows arrive at the top and must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...styles.content, paddingBottom }}
      ItemSeparatorComponent={Separator}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={
        <View style={styles.footer}>
          {isLoadingMore && <ActivityIndicator color={colors.muted} />}
          {!!error && items.length > 0 && <ErrorNotice error={error} onRetry={refetch} />}
        </View>
      }
      onEndReached={loadMore}
      onEndReachedThreshold={0.5}
      {...refreshProps}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Lets an empty or error view center itself.
  content: { flexGrow: 1 },
  separator: { height: spacing.gap },
  footer: { paddingVertical: spacing.gap },
});
