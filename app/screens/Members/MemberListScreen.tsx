import { useTranslation } from 'react-i18next';

import { formatDateRange, Screen, StackHeader } from '@/components';
import type { StackScreenProps } from '@/navigation';

import { MemberBrowser } from './MemberBrowser';

/** The members behind a figure of a report. */
export function MemberListScreen({ navigation, route }: StackScreenProps<'MemberList'>) {
  const { t, i18n } = useTranslation();
  const { joinedFrom, joinedTo } = route.params ?? {};
  const title =
    joinedFrom && joinedTo
      ? t('members.joinedBetween', { dates: formatDateRange({ from: joinedFrom, to: joinedTo }, i18n.language) })
      : t('members.title');
  return (
    <Screen header={<StackHeader title={title} />} isScrollable={false}>
      <MemberBrowser {...route.params} onFilterChange={(filter) => navigation.setParams({ filter })} />
    </Screen>
  );
}
