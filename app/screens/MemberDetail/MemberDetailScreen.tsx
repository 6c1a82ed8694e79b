import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type MemberDetailOutput, useGetMemberQuery, useListLedgerEntriesQuery } from '@/api';
import { ListSkeleton, Notice, QueryView, Screen, Skeleton, StackHeader, TextButton } from '@/components';
import type { StackScreenProps } from '@/navigation';

import { AdjustPointsSheet } from './AdjustPointsSheet';
import { BalanceCard } from './BalanceCard';
import { BalanceReturnSheet } from './BalanceReturnSheet';
import { BenefitsSection } from './BenefitsSection';
import { ExchangePointsSheet } from './ExchangePointsSheet';
import { LedgerSection } from './LedgerSection';
import { MemberCodeSheet } from './MemberCodeSheet';
import { MoreActions } from './MoreActions';
import { OpeningSheet } from './OpeningSheet';
import { QuickActions } from './QuickActions';
import { SellCardSheet } from './SellCardSheet';
import { SettleDebtSheet } from './SettleDebtSheet';
import { TopUpSheet } from './TopUpSheet';
import type { SheetName } from './types';

const RECENT_ENTRY_COUNT = 5;

const SHEETS = {
  code: MemberCodeSheet,
  topUp: TopUpSheet,
  sellCard: SellCardSheet,
  settleDebt: SettleDebtSheet,
  adjustPoints: AdjustPointsSheet,
  exchangePoints: ExchangePointsSheet,
  opening: OpeningSheet,
  balanceReturn: BalanceReturnSheet,
} satisfies Record<SheetName, unknown>;

export function MemberDetailScreen({ navigation, route }: StackScreenProps<'MemberDetail'>) {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const memberQuery = useGetMemberQuery({ memberId }, { refetchOnMountOrArgChange: true });
  const ledgerQuery = useListLedgerEntriesQuery(
    { memberId, limit: RECENT_ENTRY_COUNT },
    { refetchOnMountOrArgChange: true }
  );
  const [openSheetName, setOpenSheetName] = useState<SheetName | null>(null);
  const OpenSheet = openSheetName && SHEETS[openSheetName];

  function renderMember(member: MemberDetailOutput) {
    const isErased = member.erasedAt !== null;
    return (
      <>
        <BalanceCard member={member} onCodePress={isErased ? undefined : () => setOpenSheetName('code')} />
        {isErased ? (
          <Notice tone="neutral" icon="account-off" message={t('members.detail.erased')} />
        ) : (
          <>
            <QuickActions member={member} onOpenSheet={setOpenSheetName} />
            <BenefitsSection member={member} />
          </>
        )}
        <LedgerSection memberId={memberId} query={ledgerQuery} />
        <MoreActions member={member} onOpenSheet={setOpenSheetName} />
        {OpenSheet && <OpenSheet member={member} onClose={() => setOpenSheetName(null)} />}
      </>
    );
  }

  const header = (
    <StackHeader title={t('members.detail.title')}>
      {memberQuery.currentData?.erasedAt === null && (
        <TextButton label={t('common.edit')} onPress={() => navigation.navigate('MemberEdit', { memberId })} />
      )}
    </StackHeader>
  );
  const skeleton = (
    <>
      <Skeleton height={180} />
      <Skeleton height={72} />
      <ListSkeleton rowCount={4} />
    </>
  );
  return (
    <Screen header={header} onRefresh={() => Promise.all([memberQuery.refetch(), ledgerQuery.refetch()])}>
      <QueryView query={memberQuery} skeleton={skeleton}>
        {renderMember}
      </QueryView>
    </Screen>
  );
}
