import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { LabeledInput } from '@/components';
import { parseMoney } from '@/utils/money';

/** An amount that is checked as it is typed, for a sheet whose totals and button follow it. */
export function AmountInput({ error, ...props }: ComponentProps<typeof LabeledInput> & { value: string }) {
  const { t } = useTranslation();
  const isMalformed = props.value !== '' && parseMoney(props.value) === null;
  return (
    <LabeledInput
      prefix="¥"
      placeholder="0.00"
      keyboardType="decimal-pad"
      selectTextOnFocus
      error={isMalformed ? t('common.validation.amount') : error}
      {...props}
    />
  );
}
