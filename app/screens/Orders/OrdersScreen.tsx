import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api, usePagedList } from '@/api';
import {
  Button,
  getPresetRange,
  IconButton,
  MessageView,
  NoResultsView,
  PagedList,
  Screen,
  SearchBox,
  StackHeader,
  useDebouncedValue,
} from '@/components';
import type { StackScreenProps } from '@/navigation';
import type { OrderFilters } from '@/navigation/screens/orders';
import { useAppSelector } from '@/store';
import { selectQueuedOrders } from '@/store/orderQueue';
import { getStoreDate } from '@/utils/dates';
import { normalizeDigits } from '@/utils/text';

import { AttentionNotices } from './AttentionNotices';
import { FilterPills } from './FilterPills';
import { buildListEntries, filterQueuedOrders, hasFilterBesidesDates } from './listEntries';
import { ListEntryView } from './ListEntryView';

const MAX_SEARCH_LENGTH = 16;

function getDefaultFilters(): OrderFilters {
  return getPresetRange('today', getStoreDate(Date.now()));
}

export function OrdersScreen({ navigation, route }: StackScreenProps<'Orders'>) {
  const { t } = useTranslation();
  const { subjectName, ...linkedFilters } = route.params ?? {};
  const [filters, setFilters] = useState<OrderFilters>(() => (route.params ? linkedFilters : getDefaultFilters()));
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearching = searchText !== null;
  const number = useDebouncedValue(normalizeDigits(searchText ?? '').toUpperCase());
  // A customer's receipt can be from any day, so a search ignores the filters.
  const query = isSearching && number ? { number } : filters;
  const list = usePagedList(api.endpoints.listOrders, query);
  const entries = buildListEntries(filterQueuedOrders(useAppSelector(selectQueuedOrders), query), list.pages);

  function renderEmptyView() {
    if (!hasFilterBesidesDates(query)) {
      return (
        <MessageView icon="receipt-text-outline" title={t('orders.empty.title')} message={t('orders.empty.message')}>
          <Button label={t('orders.empty.action')} onPress={() => navigation.popTo('Tabs', { screen: 'Checkout' })} />
        </MessageView>
      );
    }
    const { from, to } = filters;
    const clearFilters = () => setFilters(from && to ? { from, to } : getDefaultFilters());
    return (
      <NoResultsView>
        {!isSearching && <Button variant="secondary" label={t('orders.filters.clear')} onPress={clearFilters} />}
      </NoResultsView>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader title={t('orders.title')}>
          <IconButton
            icon={isSearching ? 'close' : 'magnify'}
            color="primaryText"
            label={isSearching ? t('common.cancel') : t('common.search')}
            onPress={() => setSearchText(isSearching ? null : '')}
          />
        </StackHeader>
      }
    >
      {isSearching ? (
        <SearchBox
          autoFocus
          autoCapitalize="characters"
          autoCorrect={false}
          keyboardType="ascii-capable"
          maxLength={MAX_SEARCH_LENGTH}
          placeholder={t('orders.searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      ) : (
        <FilterPills filters={filters} subjectName={subjectName} onChange={setFilters} />
      )}
      <PagedList
        list={{ ...list, items: entries }}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.type}
        renderItem={({ item }) => <ListEntryView entry={item} />}
        ListHeaderComponent={isSearching ? null : <AttentionNotices filters={filters} onFilter={setFilters} />}
        emptyView={renderEmptyView()}
      />
    </Screen>
  );
}
