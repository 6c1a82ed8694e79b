import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components';
import { useAppDispatch, useAppSelector } from '@/store';
import { cartEdited, selectCartPricing, selectChosenCoupon } from '@/store/cart';

import { describeCouponProblem } from './labels';

/** Removes a coupon that no longer applies and says why. */
export function useCouponCheck(): void {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const message = useAppSelector((state) => {
    const { coupon, problem } = selectChosenCoupon(state) ?? {};
    if (!coupon || !problem) {
      return null;
    }
    const { subtotalCents } = selectCartPricing(state);
    const reason = describeCouponProblem({ t, language: i18n.language }, { coupon, problem }, subtotalCents);
    return t('checkout.coupon.removed', { name: coupon.name, reason });
  });

  useEffect(() => {
    if (message) {
      dispatch(cartEdited({ memberCouponId: null }));
      showToast(message, 'info');
    }
  }, [dispatch, message, showToast]);
}
