import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type FieldBinding, TextField } from '@/components';

/** Holds the typed text. The form's schema converts it with `pointsCostSchema`. */
export function PointsCostField<Values extends FieldValues, Output>(binding: FieldBinding<Values, Output>) {
  const { t } = useTranslation();
  return (
    <TextField
      {...binding}
      label={t('marketing.coupons.pointsCost')}
      placeholder={t('common.optional')}
      hint={t('marketing.coupons.pointsCostHint')}
      keyboardType="number-pad"
    />
  );
}
