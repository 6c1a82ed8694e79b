import { useTranslation } from 'react-i18next';

import { type CouponOutput, useUpdateCouponMutation } from '@/api';
import { ErrorNotice, SwitchRow } from '@/components';
import { useIsOnline } from '@/store';

export function IssuingSwitch({ coupon }: { coupon: CouponOutput }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [updateCoupon, { error, isLoading }] = useUpdateCouponMutation();
  return (
    <>
      <SwitchRow
        label={t('marketing.coupons.isIssuing')}
        hint={t('marketing.coupons.isIssuingHint')}
        value={!coupon.stopped}
        isDisabled={!isOnline || isLoading}
        onChange={(isIssuing) => updateCoupon({ couponId: coupon.id, couponPatch: { stopped: !isIssuing } })}
      />
      <ErrorNotice error={error} />
    </>
  );
}
