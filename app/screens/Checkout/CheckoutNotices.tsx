import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';
import { OpenPaymentNotices } from '@/screens/Payment/OpenPaymentNotices';
import { useAppDispatch, useAppSelector, useIsOnline } from '@/store';
import { memberDetached, selectCartMember } from '@/store/cart';

import { useCouponCheck } from './useCouponCheck';
import { useMemberRefresh } from './useMemberRefresh';

/** Also runs the cart's background checks, so that their updates do not render the product grid. */
export function CheckoutNotices() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const memberName = useAppSelector((state) => selectCartMember(state)?.name);
  useMemberRefresh();
  useCouponCheck();

  return (
    <>
      <OpenPaymentNotices />
      {!isOnline && !!memberName && (
        <Notice
          tone="info"
          icon="account-off-outline"
          message={t('checkout.member.offlineNotice', { name: memberName })}
          action={{ label: t('checkout.member.continueWithout'), onPress: () => dispatch(memberDetached()) }}
        />
      )}
    </>
  );
}
