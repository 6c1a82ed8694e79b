import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberCardOutput, MemberDetailOutput } from '@/api';
import { Badge, SectionHeader, SectionNote, TextButton } from '@/components';
import { CouponTicket } from '@/screens/Marketing/CouponTicket';

import { ExtendCardSheet } from './ExtendCardSheet';
import { MemberCardTile } from './MemberCardTile';

export function BenefitsSection({ member }: { member: MemberDetailOutput }) {
  const { t } = useTranslation();
  const [showsInactive, setShowsInactive] = useState(false);
  const [extendedCard, setExtendedCard] = useState<MemberCardOutput | null>(null);
  const activeCards = member.cards.filter(({ status }) => status === 'active');
  const inactiveCards = member.cards.filter(({ status }) => status !== 'active');
  const activeCoupons = member.coupons.filter(({ status }) => status === 'issued');
  const inactiveCoupons = member.coupons.filter(({ status }) => status !== 'issued');
  const inactiveCount = inactiveCards.length + inactiveCoupons.length;

  const renderBenefits = (cards: typeof member.cards, coupons: typeof member.coupons) => [
    ...cards.map((card) => <MemberCardTile key={card.id} card={card} onExtend={() => setExtendedCard(card)} />),
    ...coupons.map(({ status, ...coupon }) => (
      <CouponTicket
        key={coupon.id}
        coupon={coupon}
        isMuted={status !== 'issued'}
        badge={status !== 'issued' && <Badge tone="neutral" label={t(`members.benefits.statuses.${status}`)} />}
      />
    )),
  ];

  return (
    <>
      <SectionHeader title={t('members.benefits.title')} />
      {activeCards.length + activeCoupons.length === 0 && <SectionNote text={t('members.benefits.empty')} />}
      {renderBenefits(activeCards, activeCoupons)}
      {showsInactive && renderBenefits(inactiveCards, inactiveCoupons)}
      {inactiveCount > 0 && (
        <TextButton
          color="muted"
          label={
            showsInactive
              ? t('members.benefits.hideInactive')
              : t('members.benefits.showInactive', { count: inactiveCount })
          }
          onPress={() => setShowsInactive(!showsInactive)}
        />
      )}
      {extendedCard && <ExtendCardSheet card={extendedCard} onClose={() => setExtendedCard(null)} />}
    </>
  );
}
