import type { TFunction } from 'i18next';

import type { CardPlanOutput, CouponOutput } from '@/api';
import { multiplyByRatio } from '@/utils/fixedPoint';
import { formatDiscount, formatShortMoney } from '@/utils/money';

import type { Campaign } from './campaigns';

export type PlanTerms = Pick<
  CardPlanOutput,
  'type' | 'priceCents' | 'bonusCents' | 'discountPct' | 'visits' | 'validDays'
>;
export type CouponTerms = Pick<CouponOutput, 'name' | 'kind' | 'value' | 'minSpendCents' | 'validFrom' | 'validTo'>;

export function formatPlanBenefit(plan: PlanTerms, t: TFunction, language: string): string {
  if (plan.discountPct !== null) {
    return t('marketing.plans.terms.discount', { discount: formatDiscount(plan.discountPct, language) });
  }
  if (plan.visits !== null) {
    const price = formatShortMoney(multiplyByRatio(plan.priceCents, 1, plan.visits));
    return t('marketing.plans.terms.visits', { count: plan.visits, price });
  }
  return t('marketing.plans.terms.storedValue', {
    price: formatShortMoney(plan.priceCents),
    credit: formatShortMoney(plan.priceCents + plan.bonusCents),
  });
}

export function formatPlanValidity({ validDays }: PlanTerms, t: TFunction): string {
  return validDays === null
    ? t('marketing.plans.terms.noExpiry')
    : t('marketing.plans.terms.validDays', { count: validDays });
}

export function formatCouponValue({ kind, value }: CouponTerms, language: string): string {
  return kind === 'amount_off' ? formatShortMoney(value) : formatDiscount(value, language);
}

export function formatCouponMinimum({ minSpendCents }: CouponTerms, t: TFunction): string {
  return minSpendCents > 0
    ? t('marketing.coupons.minSpendTerm', { amount: formatShortMoney(minSpendCents) })
    : t('marketing.coupons.noMinSpend');
}

export function formatCampaignTerms({ kind, params }: Campaign, t: TFunction, language: string): string {
  if (kind === 'topup_bonus') {
    return t('marketing.campaigns.topUpTerms', {
      minimum: formatShortMoney(params.minTopupCents),
      bonus: formatShortMoney(params.bonusCents),
    });
  }
  const discount = formatDiscount(params.discountPct, language);
  return t(`marketing.campaigns.${params.categoryIds.length > 0 ? 'categoryTerms' : 'storewideTerms'}`, { discount });
}
