import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type FieldBinding, TextField } from '@/components';

/** Holds the typed text. The form's schema converts it with `buildDiscountSchema`. */
export function DiscountField<Values extends FieldValues, Output>(binding: FieldBinding<Values, Output>) {
  const { t } = useTranslation();
  return (
    <TextField
      {...binding}
      label={t('marketing.discount.label')}
      placeholder={t('marketing.discount.placeholder')}
      suffix={t('marketing.discount.unit')}
      keyboardType="decimal-pad"
    />
  );
}
