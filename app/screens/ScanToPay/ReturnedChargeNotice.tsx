import { useTranslation } from 'react-i18next';

import type { PaymentOutput } from '@/api';
import { Notice } from '@/components';
import { mayHaveDebited } from '@/store/paymentSession';
import { formatMoney } from '@/utils/money';

/** Tells the clerk what to say about an abandoned charge that the customer may see on their own phone. */
export function ReturnedChargeNotice({ charge }: { charge: PaymentOutput }) {
  const { t } = useTranslation();
  if (!mayHaveDebited(charge)) {
    return null;
  }
  const values = { method: t(`common.methods.${charge.method}`), amount: formatMoney(charge.amountCents) };
  return (
    <Notice
      icon="cash-refund"
      message={
        charge.chargeReturned ? t('payment.charge.returned', values) : t('payment.charge.willBeReturned', values)
      }
    />
  );
}
