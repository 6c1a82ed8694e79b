import { useTranslation } from 'react-i18next';

import { api, usePagedList } from '@/api';
import { MessageView, PagedList, Screen, StackHeader } from '@/components';
import type { StackScreenProps } from '@/navigation';

import { LedgerRow } from './LedgerRow';

export function MemberLedgerScreen({ route }: StackScreenProps<'MemberLedger'>) {
  const { t } = useTranslation();
  const list = usePagedList(api.endpoints.listLedgerEntries, route.params);
  return (
    <Screen header={<StackHeader title={t('members.ledger.title')} />} isScrollable={false}>
      <PagedList
        list={list}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <LedgerRow entry={item} />}
        emptyView={<MessageView icon="book-open-variant" title={t('members.ledger.empty')} />}
      />
    </Screen>
  );
}
