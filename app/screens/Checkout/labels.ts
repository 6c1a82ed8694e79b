import type { TFunction } from 'i18next';

import type { CartMemberCoupon, CouponProblem } from '@/store/cart';
import { formatMonthDay } from '@/utils/dates';
import { formatMoney, formatShortMoney } from '@/utils/money';

/** `¥12.80/kg`, or the price alone for a line without a unit. */
export function formatUnitPrice(priceCents: number, unit: string | undefined): string {
  return unit ? `${formatMoney(priceCents)}/${unit}` : formatMoney(priceCents);
}

export function describeCouponProblem(
  { t, language }: { t: TFunction; language: string },
  { coupon, problem }: { coupon: CartMemberCoupon; problem: CouponProblem },
  subtotalCents: number
): string {
  return t(`checkout.coupon.problems.${problem}`, {
    minSpend: formatShortMoney(coupon.minSpendCents),
    missing: formatMoney(coupon.minSpendCents - subtotalCents),
    validFrom: formatMonthDay(coupon.validFrom, language),
    validTo: formatMonthDay(coupon.validTo, language),
  });
}
