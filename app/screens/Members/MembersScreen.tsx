import { useTranslation } from 'react-i18next';

import { useGetMemberCountsQuery } from '@/api';
import { PageHeader, Pill, Screen } from '@/components';
import type { TabScreenProps } from '@/navigation';
import { useIsOnline } from '@/store';
import { groupThousands } from '@/utils/fixedPoint';

import { MemberBrowser } from './MemberBrowser';

export function MembersScreen({ navigation, route }: TabScreenProps<'Members'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: counts } = useGetMemberCountsQuery();
  const subtitle = counts
    ? t('members.counts', { total: groupThousands(counts.totalCount), today: groupThousands(counts.joinedTodayCount) })
    : '';
  const header = (
    <PageHeader title={t('members.title')} subtitle={subtitle}>
      <Pill
        variant="filled"
        icon="plus"
        label={t('common.add')}
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('MemberEdit')}
      />
    </PageHeader>
  );
  return (
    <Screen header={header} isScrollable={false}>
      <MemberBrowser filter={route.params?.filter} onFilterChange={(filter) => navigation.setParams({ filter })} />
    </Screen>
  );
}
