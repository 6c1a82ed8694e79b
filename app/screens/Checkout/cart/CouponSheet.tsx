import { useTranslation } from 'react-i18next';

import { Badge, BottomSheet, Button, CheckIndicator, IconSquare, ListRow } from '@/components';
import { useAppDispatch, useAppSelector } from '@/store';
import {
  cartEdited,
  type CartMemberCoupon,
  selectAppliedCoupon,
  selectCartPricing,
  selectCouponOptions,
} from '@/store/cart';
import { formatMonthDay } from '@/utils/dates';
import { formatMoney, formatShortMoney } from '@/utils/money';

import { describeCouponProblem } from '../labels';

export function CouponRow({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const coupon = useAppSelector(selectAppliedCoupon);
  const usableCount = useAppSelector(selectCouponOptions).filter(({ problem }) => !problem).length;
  const subtitle = coupon
    ? t(usableCount > 1 ? 'checkout.coupon.moreCount' : 'checkout.coupon.applied', { total: usableCount - 1 })
    : t(usableCount > 0 ? 'checkout.coupon.usableCount' : 'checkout.coupon.noneUsable', { total: usableCount });
  return (
    <ListRow
      icon="ticket-percent"
      title={coupon?.name ?? t('checkout.coupon.title')}
      subtitle={subtitle}
      hasChevron
      onPress={onPress}
    />
  );
}

/** The member's coupons, best first. One that does not apply cannot be chosen and says why. */
export function CouponSheet({ onClose }: { onClose: () => void }) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const dispatch = useAppDispatch();
  const options = useAppSelector(selectCouponOptions);
  const appliedCoupon = useAppSelector(selectAppliedCoupon);
  const { subtotalCents } = useAppSelector(selectCartPricing);

  function chooseCoupon(memberCouponId: string | null) {
    dispatch(cartEdited({ memberCouponId }));
    onClose();
  }

  function describeTerms({ minSpendCents, validTo }: CartMemberCoupon): string {
    const minSpend = t(minSpendCents > 0 ? 'checkout.coupon.minSpend' : 'checkout.coupon.noMinSpend', {
      amount: formatShortMoney(minSpendCents),
    });
    return `${minSpend}\n${t('checkout.validTo', { date: formatMonthDay(validTo, language) })}`;
  }

  return (
    <BottomSheet
      isVisible
      title={t('checkout.coupon.title')}
      onClose={onClose}
      footer={<Button variant="secondary" label={t('checkout.coupon.none')} onPress={() => chooseCoupon(null)} />}
    >
      {options.map(({ coupon, problem, savingCents }, index) =>
        problem ? (
          // Not dimmed like a disabled row, so that the reason keeps its contrast.
          <ListRow
            key={coupon.id}
            leading={<IconSquare icon="ticket-percent-outline" tone="neutral" />}
            title={coupon.name}
            badge={<Badge tone="neutral" label={t('checkout.coupon.unusable')} />}
            subtitle={describeCouponProblem({ t, language }, { coupon, problem }, subtotalCents)}
          />
        ) : (
          <ListRow
            key={coupon.id}
            role="radio"
            aria-checked={coupon.id === appliedCoupon?.id}
            icon="ticket-percent"
            title={coupon.name}
            badge={index === 0 && options.length > 1 && <Badge label={t('checkout.coupon.best')} />}
            subtitle={describeTerms(coupon)}
            value={formatMoney(-savingCents)}
            valueColor="primaryText"
            trailing={<CheckIndicator isChecked={coupon.id === appliedCoupon?.id} />}
            onPress={() => chooseCoupon(coupon.id)}
          />
        )
      )}
    </BottomSheet>
  );
}
