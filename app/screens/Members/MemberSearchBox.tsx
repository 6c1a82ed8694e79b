import { useTranslation } from 'react-i18next';

import { useLazyListMembersQuery } from '@/api';
import { SearchBox } from '@/components';
import { useScanCode } from '@/screens/Scanner';

interface MemberSearchBoxProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Called when a scanned or submitted text matches exactly one member. */
  onMatch: (memberId: string) => void;
  autoFocus?: boolean;
}

const MAX_SEARCH_LENGTH = 100;

export function MemberSearchBox({ onMatch, ...inputProps }: MemberSearchBoxProps) {
  const { t } = useTranslation();
  const scanCode = useScanCode();
  const [searchMembers] = useLazyListMembersQuery();

  async function submitSearch(search: string) {
    const { data } = await searchMembers({ search, limit: 2 });
    const [member, secondMember] = data?.items ?? [];
    if (member && !secondMember) {
      onMatch(member.id);
    } else {
      // The list then shows the matches, the lack of them, or the error.
      inputProps.onChangeText(search);
    }
  }

  async function scanMemberCode() {
    const code = await scanCode({ title: t('members.scanTitle'), hint: t('members.scanHint') });
    if (code) {
      await submitSearch(code.slice(0, MAX_SEARCH_LENGTH));
    }
  }

  return (
    <SearchBox
      placeholder={t('members.searchPlaceholder')}
      maxLength={MAX_SEARCH_LENGTH}
      onScanPress={scanMemberCode}
      onSubmitEditing={() => inputProps.value.trim() !== '' && submitSearch(inputProps.value)}
      {...inputProps}
    />
  );
}
