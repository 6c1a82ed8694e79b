import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type CouponOutput, useExchangePointsMutation } from '@/api';
import {
  Badge,
  BottomSheet,
  CheckIndicator,
  DetailRow,
  ListSkeleton,
  MessageView,
  QueryView,
  SubmitButton,
  useToast,
} from '@/components';
import { CouponTicket } from '@/screens/Marketing/CouponTicket';
import { useCurrentCoupons } from '@/screens/Marketing/queries';
import { formatPoints } from '@/screens/Members/memberText';
import { useClientRef } from '@/store';
import { groupThousands } from '@/utils/fixedPoint';

import type { MemberSheetProps } from './types';

export function ExchangePointsSheet({ member, onClose }: MemberSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { sendOnce } = useClientRef(`couponExchange/${member.id}`);
  const query = useCurrentCoupons();
  const [couponId, setCouponId] = useState('');
  const [exchangePoints, { error, isLoading }] = useExchangePointsMutation();
  const coupons = query.data?.items.filter(({ state, pointsCost }) => state === 'issuing' && pointsCost !== null) ?? [];
  coupons.sort((first, second) => (first.pointsCost ?? 0) - (second.pointsCost ?? 0));

  async function submit() {
    const { data } = await sendOnce((clientRef) =>
      exchangePoints({ memberId: member.id, couponExchangeInput: { clientRef, couponId } })
    );
    if (data) {
      showToast(t('members.exchange.done'), 'success');
      onClose();
    }
  }

  function renderCoupon(coupon: CouponOutput) {
    const pointsCost = coupon.pointsCost ?? 0;
    const isAffordable = member.points >= pointsCost;
    const label = isAffordable
      ? formatPoints(pointsCost, t)
      : t('members.exchange.shortBy', { points: groupThousands(pointsCost - member.points) });
    return (
      <CouponTicket
        key={coupon.id}
        coupon={coupon}
        role="radio"
        aria-checked={coupon.id === couponId}
        isMuted={!isAffordable}
        badge={<Badge tone={isAffordable ? 'info' : 'neutral'} label={label} />}
        trailing={isAffordable && <CheckIndicator isChecked={coupon.id === couponId} />}
        onPress={isAffordable ? () => setCouponId(coupon.id) : undefined}
      />
    );
  }

  const footer = (coupons.length > 0 || !!error) && (
    <SubmitButton
      label={t('members.exchange.submit')}
      error={error}
      isLoading={isLoading}
      isDisabled={couponId === ''}
      onPress={submit}
    />
  );
  return (
    <BottomSheet isVisible title={t('members.exchange.title')} onClose={onClose} footer={footer}>
      <DetailRow label={t('members.exchange.available')} value={groupThousands(member.points)} isEmphasized />
      <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {() =>
          coupons.length > 0 ? (
            coupons.map(renderCoupon)
          ) : (
            <MessageView
              icon="ticket-percent"
              title={t('members.exchange.empty')}
              message={t('members.exchange.emptyMessage')}
            />
          )
        }
      </QueryView>
    </BottomSheet>
  );
}
