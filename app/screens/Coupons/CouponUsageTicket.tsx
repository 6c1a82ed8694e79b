import { useTranslation } from 'react-i18next';

import type { CouponOutput } from '@/api';
import { Badge, ProgressBar, Text } from '@/components';
import { useAppNavigation } from '@/navigation';
import { CouponTicket } from '@/screens/Marketing/CouponTicket';
import { formatPoints } from '@/screens/Members/memberText';
import { groupThousands } from '@/utils/fixedPoint';

export function CouponUsageTicket({ coupon, opensDetail }: { coupon: CouponOutput; opensDetail?: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, state, issuedCount, redeemedCount, pointsCost } = coupon;
  const usage = t('marketing.coupons.usage', {
    issued: groupThousands(issuedCount),
    redeemed: groupThousands(redeemedCount),
  });
  const badge =
    state === 'issuing' ? (
      pointsCost !== null && <Badge tone="info" label={formatPoints(pointsCost, t)} />
    ) : (
      <Badge tone="neutral" label={t(`marketing.coupons.states.${state}`)} />
    );
  return (
    <CouponTicket
      coupon={coupon}
      isMuted={state === 'expired'}
      badge={badge}
      onPress={opensDetail ? () => navigation.navigate('CouponDetail', { couponId: id }) : undefined}
    >
      <ProgressBar
        label={t('marketing.coupons.redeemedTab')}
        value={redeemedCount}
        max={issuedCount}
        color={state === 'expired' ? 'muted' : 'primary'}
      />
      <Text variant="caption" color="muted">
        {usage}
      </Text>
    </CouponTicket>
  );
}
