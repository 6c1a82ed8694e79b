import { useTranslation } from 'react-i18next';

import type { IssuedCouponOutput } from '@/api';
import { Avatar, ListRow } from '@/components';
import { useAppNavigation } from '@/navigation';
import { formatMemberName } from '@/screens/Members/memberText';
import { joinCaption } from '@/utils/captions';
import { formatTimestamp } from '@/utils/dates';
import { formatMoney } from '@/utils/money';

/** Opens the order of a redeemed coupon, or the holder of an unused one. */
export function IssuedCouponRow({ issuedCoupon }: { issuedCoupon: IssuedCouponOutput }) {
  const { t, i18n } = useTranslation();
  const navigation = useAppNavigation();
  const { memberId, maskedPhone, issuedAt, redeemedAt, redeemedOrderId: orderId } = issuedCoupon;
  const name = formatMemberName(issuedCoupon.memberName, t);
  const time = formatTimestamp(redeemedAt ?? issuedAt, Date.now(), i18n.language);
  const sharedProps = { leading: <Avatar name={name} />, title: name };
  return orderId === null ? (
    <ListRow
      {...sharedProps}
      subtitle={joinCaption([maskedPhone, t('marketing.coupons.issuedOn', { date: time })])}
      hasChevron
      onPress={() => navigation.push('MemberDetail', { memberId })}
    />
  ) : (
    <ListRow
      {...sharedProps}
      subtitle={time}
      value={formatMoney(issuedCoupon.redeemedOrderTotalCents ?? 0)}
      detail={t('marketing.coupons.order', { number: issuedCoupon.redeemedOrderNumber })}
      onPress={() => navigation.push('OrderDetail', { orderId })}
    />
  );
}
