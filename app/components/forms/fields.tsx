import { useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TranslationKey } from '@/lang';
import { formatDate } from '@/utils/dates';

import type { FieldFrameProps } from './FieldFrame';
import { LabeledInput, type LabeledInputProps } from './LabeledInput';
import { PickerInput } from './PickerInput';
import { DateSheet } from '../dates/DateSheet';
import type { DateLimits } from '../dates/MonthCalendar';
import { SwitchRow } from '../lists/ListRow';
import { OptionSheet, type Option } from '../overlays/OptionSheet';

/** Connects a field to one value of a react-hook-form form. */
export interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A validation message that is a translation key is translated; any other text is shown as it is. */
function useBoundField<Values extends FieldValues, Output>(binding: FieldBinding<Values, Output>) {
  const { t, i18n } = useTranslation();
  const { field, fieldState } = useController(binding);
  const message = fieldState.error?.message;
  return { field, error: message && i18n.exists(message) ? t(message as TranslationKey) : message };
}

type TextFieldProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  LabeledInputProps & { formatText?: (typedText: string) => string };

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  formatText,
  ...props
}: TextFieldProps<Values, Output>) {
  const { field, error } = useBoundField({ control, name });
  return (
    <LabeledInput
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={(text) => field.onChange(formatText?.(text) ?? text)}
      onBlur={field.onBlur}
      error={error}
      {...props}
    />
  );
}

/** Holds the typed text. The form's schema converts it with `parseMoney`. */
export function AmountField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  return <TextField prefix="¥" placeholder="0.00" keyboardType="decimal-pad" {...props} />;
}

interface SwitchFieldProps {
  label: string;
  hint?: string;
  isDisabled?: boolean;
}

/** A row for a ListGroup. */
export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FieldBinding<Values, Output> & SwitchFieldProps) {
  const { field } = useBoundField({ control, name });
  return <SwitchRow value={Boolean(field.value)} onChange={field.onChange} {...props} />;
}

interface PickerFieldProps extends FieldFrameProps {
  placeholder?: string;
  isDisabled?: boolean;
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...props
}: FieldBinding<Values, Output> & PickerFieldProps & { options: readonly Option<unknown>[] }) {
  const { field, error } = useBoundField({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === field.value)?.label;
  return (
    <>
      <PickerInput valueLabel={valueLabel} error={error} onPress={() => setIsOpen(true)} {...props} />
      <OptionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={props.label}
        options={options}
        value={field.value}
        onSelect={field.onChange}
      />
    </>
  );
}

/** Holds `YYYY-MM-DD`, or an empty string for no date. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  minDate,
  maxDate,
  isClearable = false,
  ...props
}: FieldBinding<Values, Output> & PickerFieldProps & DateLimits & { isClearable?: boolean }) {
  const { i18n } = useTranslation();
  const { field, error } = useBoundField({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = field.value ? formatDate(field.value, i18n.language) : undefined;
  return (
    <>
      <PickerInput
        icon="calendar-blank-outline"
        valueLabel={valueLabel}
        error={error}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      <DateSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={props.label}
        value={field.value || undefined}
        minDate={minDate}
        maxDate={maxDate}
        onSelect={field.onChange}
        onClear={isClearable ? () => field.onChange('') : undefined}
      />
    </>
  );
}
