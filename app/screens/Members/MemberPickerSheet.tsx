import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type MemberDetailOutput, useLazyGetMemberQuery } from '@/api';
import { BottomSheet, SubmitButton } from '@/components';
import { AddMemberSheet } from '@/screens/MemberEdit/AddMemberSheet';

import { MemberResults } from './MemberResults';
import { MemberRow } from './MemberRow';
import { MemberSearchBox } from './MemberSearchBox';

interface MemberPickerSheetProps {
  initialSearch?: string;
  onClose: () => void;
  onSelect: (member: MemberDetailOutput) => void;
}

/** Finds, scans or adds a member. Calls `onClose` and then `onSelect`, with the member's current cards and coupons. */
export function MemberPickerSheet({ initialSearch = '', onClose, onSelect }: MemberPickerSheetProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState(initialSearch);
  const [isAdding, setIsAdding] = useState(false);
  const [fetchMember, { error, isFetching }] = useLazyGetMemberQuery();

  async function selectMember(memberId: string) {
    setIsAdding(false);
    const result = await fetchMember({ memberId });
    if (result.isSuccess) {
      onClose();
      onSelect(result.data);
    }
  }

  const addButton = (
    <SubmitButton
      variant="secondary"
      icon="plus"
      label={t('members.add')}
      error={error}
      onPress={() => setIsAdding(true)}
    />
  );
  return (
    <>
      <BottomSheet isVisible hasList title={t('members.picker.title')} onClose={onClose} footer={addButton}>
        <MemberSearchBox autoFocus value={search} onChangeText={setSearch} onMatch={selectMember} />
        <MemberResults
          search={search}
          renderMember={(member) => (
            <MemberRow member={member} isDisabled={isFetching} onPress={() => selectMember(member.id)} />
          )}
        />
      </BottomSheet>
      {isAdding && <AddMemberSheet search={search} onClose={() => setIsAdding(false)} onSelect={selectMember} />}
    </>
  );
}
