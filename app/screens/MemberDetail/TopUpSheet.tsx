import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, DetailRow, ErrorNotice, Grid, ListSkeleton, Notice } from '@/components';
import { findTopUpBonusCents, listRunningTopUpCampaigns } from '@/screens/Marketing/campaigns';
import { formatCampaignTerms } from '@/screens/Marketing/marketingText';
import { useCardPlans, useCurrentCampaigns } from '@/screens/Marketing/queries';
import { formatMoney, formatSignedMoney, parseMoney } from '@/utils/money';

import { AmountInput } from './AmountInput';
import { CollectButton } from './CollectButton';
import { TopUpTile } from './TopUpTile';
import type { MemberSheetProps } from './types';

/** Chooses a plan or an amount, and then opens the Payment screen. */
export function TopUpSheet({ member, onClose }: MemberSheetProps) {
  const { t, i18n } = useTranslation();
  const plansQuery = useCardPlans();
  const campaignsQuery = useCurrentCampaigns();
  // The index after the last plan is the tile for a typed amount.
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [typedAmount, setTypedAmount] = useState('');

  const plans = plansQuery.data?.items.filter((plan) => plan.type === 'stored_value' && !plan.retired) ?? [];
  const campaigns = listRunningTopUpCampaigns(campaignsQuery.data?.items ?? [], Date.now());
  const plan = plans.at(selectedIndex);
  const amountCents = plan?.priceCents ?? (parseMoney(typedAmount) || null);
  const creditCents =
    amountCents === null ? 0 : amountCents + (plan?.bonusCents ?? 0) + findTopUpBonusCents(campaigns, amountCents);

  function renderContent() {
    const failedQuery = [plansQuery, campaignsQuery].find((query) => query.error && !query.data);
    if (failedQuery) {
      return <ErrorNotice error={failedQuery.error} onRetry={failedQuery.refetch} />;
    }
    if (!plansQuery.data || !campaignsQuery.data) {
      return <ListSkeleton rowCount={3} />;
    }
    return (
      <>
        {campaigns.map((campaign) => (
          <Notice
            key={campaign.id}
            tone="primary"
            icon="bullhorn"
            message={t('members.topUp.campaign', {
              name: campaign.name,
              terms: formatCampaignTerms(campaign, t, i18n.language),
            })}
          />
        ))}
        {plans.length > 0 && (
          <Grid columnCount={3}>
            {plans.map(({ id, priceCents, bonusCents }, index) => (
              <TopUpTile
                key={id}
                priceCents={priceCents}
                bonusesCents={[bonusCents, findTopUpBonusCents(campaigns, priceCents)]}
                isSelected={index === selectedIndex}
                onPress={() => setSelectedIndex(index)}
              />
            ))}
            <TopUpTile isSelected={!plan} onPress={() => setSelectedIndex(plans.length)} />
          </Grid>
        )}
        {!plan && (
          <AmountInput autoFocus label={t('members.topUp.amount')} value={typedAmount} onChangeText={setTypedAmount} />
        )}
        <View>
          <DetailRow label={t('members.topUp.currentBalance')} value={formatMoney(member.balanceCents)} />
          <DetailRow
            label={t('members.topUp.credit')}
            value={formatSignedMoney(creditCents)}
            valueColor="success"
            isEmphasized
          />
          <DetailRow
            label={t('members.topUp.newBalance')}
            value={formatMoney(member.balanceCents + creditCents)}
            isEmphasized
          />
        </View>
      </>
    );
  }

  return (
    <BottomSheet
      isVisible
      title={t('members.topUp.title', { name: member.name })}
      onClose={onClose}
      footer={
        <CollectButton type="topup" member={member} planId={plan?.id} amountCents={amountCents} onClose={onClose} />
      }
    >
      {renderContent()}
    </BottomSheet>
  );
}
