import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DetailRow } from '@/components';
import { useAppSelector } from '@/store';
import { selectCartPricing, selectMemberDiscountPct } from '@/store/cart';
import { formatDiscount, formatMoney } from '@/utils/money';

/** The subtotal and each discount stage that applies. Without a discount, the Pay button already shows the amount. */
export function CartTotals() {
  const { t, i18n } = useTranslation();
  const pricing = useAppSelector(selectCartPricing);
  const discount = formatDiscount(useAppSelector(selectMemberDiscountPct), i18n.language);
  if (pricing.discountCents === 0) {
    return null;
  }
  const stages = [
    { label: t('checkout.cart.memberDiscount', { discount }), cents: pricing.memberDiscountCents },
    { label: t('checkout.cart.campaign'), cents: pricing.campaignDiscountCents },
    { label: t('checkout.cart.coupon'), cents: pricing.couponDiscountCents },
    { label: t('checkout.cart.reduction'), cents: pricing.manualReductionCents },
  ];
  return (
    <View>
      <DetailRow label={t('checkout.cart.subtotal')} value={formatMoney(pricing.subtotalCents)} />
      {stages
        .filter(({ cents }) => cents > 0)
        .map(({ label, cents }) => (
          <DetailRow key={label} label={label} value={formatMoney(-cents)} valueColor="primaryText" />
        ))}
    </View>
  );
}
