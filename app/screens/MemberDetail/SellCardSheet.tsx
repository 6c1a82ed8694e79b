import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardPlanOutput } from '@/api';
import { BottomSheet, CheckIndicator, ListSkeleton, MessageView, QueryView } from '@/components';
import { CardPlanRow } from '@/screens/CardPlans/CardPlanRow';
import { useCardPlans } from '@/screens/Marketing/queries';

import { CollectButton } from './CollectButton';
import type { MemberSheetProps } from './types';

export function SellCardSheet({ member, onClose }: MemberSheetProps) {
  const { t } = useTranslation();
  const query = useCardPlans();
  const [selectedId, setSelectedId] = useState<string>();
  const plans = query.data?.items.filter(({ type, retired }) => type !== 'stored_value' && !retired) ?? [];
  const selectedPlan = plans.find(({ id }) => id === selectedId) ?? plans[0];

  const renderPlan = (plan: CardPlanOutput) => (
    <CardPlanRow
      key={plan.id}
      plan={plan}
      role="radio"
      aria-checked={plan === selectedPlan}
      trailing={<CheckIndicator isChecked={plan === selectedPlan} />}
      onPress={() => setSelectedId(plan.id)}
    />
  );
  const footer = selectedPlan && (
    <CollectButton
      type="card"
      member={member}
      planId={selectedPlan.id}
      amountCents={selectedPlan.priceCents}
      onClose={onClose}
    />
  );
  return (
    <BottomSheet isVisible title={t('members.sellCard.title', { name: member.name })} onClose={onClose} footer={footer}>
      <QueryView query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {() =>
          selectedPlan ? (
            plans.map(renderPlan)
          ) : (
            <MessageView
              icon="card-account-details"
              title={t('members.sellCard.empty')}
              message={t('members.sellCard.emptyMessage')}
            />
          )
        }
      </QueryView>
    </BottomSheet>
  );
}
