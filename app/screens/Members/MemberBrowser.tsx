import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberFilter } from '@/api';
import { Button, SubmitButton } from '@/components';
import { useAppNavigation } from '@/navigation';
import { usePermission } from '@/store';

import { MemberFilterPills } from './MemberFilterPills';
import { MemberResults } from './MemberResults';
import { MemberRow } from './MemberRow';
import { MemberSearchBox } from './MemberSearchBox';

interface MemberBrowserProps {
  filter?: MemberFilter;
  joinedFrom?: string;
  joinedTo?: string;
  onFilterChange: (filter: MemberFilter) => void;
}

/** The search box, filters and list that the Members tab and the Member List screen share. */
export function MemberBrowser({ filter = 'all', onFilterChange, ...joinedRange }: MemberBrowserProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOwner = usePermission('manageStore');
  const [search, setSearch] = useState('');
  const openMember = (memberId: string) => navigation.navigate('MemberDetail', { memberId });
  return (
    <>
      <MemberSearchBox value={search} onChangeText={setSearch} onMatch={openMember} />
      <MemberFilterPills value={filter} onChange={onFilterChange} />
      <MemberResults
        search={search}
        filter={filter}
        {...joinedRange}
        renderMember={(member) => <MemberRow member={member} onPress={() => openMember(member.id)} />}
        newStoreAction={
          isOwner && (
            <Button
              variant="secondary"
              label={t('imports.members.title')}
              onPress={() => navigation.navigate('Import', { kind: 'members' })}
            />
          )
        }
        emptyAction={
          <SubmitButton label={t('members.add')} onPress={() => navigation.navigate('MemberEdit', { search })} />
        }
      />
    </>
  );
}
