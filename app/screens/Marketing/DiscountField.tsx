import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components';

/** Holds the typed text. The form's schema converts it with `buildDiscountSchema`. */
export function DiscountField<Values extends FieldValues, Output>(binding: {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}) {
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
