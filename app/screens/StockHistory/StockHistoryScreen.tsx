import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, usePagedList } from '@/api';
import { MessageView, PagedList, Screen, StackHeader } from '@/components';
import type { StackScreenProps } from '@/navigation';
import { useAppSelector } from '@/store';
import { selectProductsById } from '@/store/catalog';

import { StockEntryRow } from './StockEntryRow';
import { StockSummary } from './StockSummary';

export function StockHistoryScreen({ route }: StackScreenProps<'StockHistory'>): ReactElement {
  const { productId } = route.params;
  const { t } = useTranslation();
  const product = useAppSelector((state) => selectProductsById(state).get(productId));
  const list = usePagedList(api.endpoints.listStockEntries, { productId });
  return (
    <Screen isScrollable={false} header={<StackHeader title={t('catalog.stock.title')} />}>
      <PagedList
        list={list}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={product && <StockSummary product={product} />}
        renderItem={({ item }) => <StockEntryRow entry={item} unit={product?.unit ?? ''} />}
        emptyView={<MessageView icon="history" tone="neutral" title={t('catalog.stock.noHistory')} />}
      />
    </Screen>
  );
}
