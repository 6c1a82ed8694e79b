import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type ListMembersApiArg, type MemberOutput, usePagedList } from '@/api';
import { MessageView, NoResultsView, PagedList, useDebouncedValue } from '@/components';

interface MemberResultsProps extends ListMembersApiArg {
  search: string;
  renderMember: (member: MemberOutput) => ReactElement;
  /** The button below the message of an empty list. */
  emptyAction?: ReactNode;
  /** Follows `emptyAction` when the store has no members at all. */
  newStoreAction?: ReactNode;
}

export function MemberResults({ search, renderMember, emptyAction, newStoreAction, ...query }: MemberResultsProps) {
  const { t } = useTranslation();
  const debouncedSearch = useDebouncedValue(search.trim());
  const list = usePagedList(api.endpoints.listMembers, { ...query, search: debouncedSearch });
  const isRestricted = debouncedSearch !== '' || (query.filter ?? 'all') !== 'all' || !!query.joinedFrom;
  const emptyView = isRestricted ? (
    <NoResultsView>{emptyAction}</NoResultsView>
  ) : (
    <MessageView icon="account-group" title={t('members.empty.title')} message={t('members.empty.message')}>
      {emptyAction}
      {newStoreAction}
    </MessageView>
  );
  return (
    <PagedList
      list={list}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderMember(item)}
      emptyView={emptyView}
    />
  );
}
