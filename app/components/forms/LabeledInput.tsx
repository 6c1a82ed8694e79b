import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/config/theme';

import { FieldFrame, useFieldBoxStyle, type FieldFrameProps } from './FieldFrame';
import { TextInput, type TextInputProps } from './TextInput';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

export interface LabeledInputProps extends FieldFrameProps, Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  prefix?: string;
  /** A unit, or a control such as an IconButton. */
  suffix?: ReactNode;
  onBlur?: () => void;
}

export function LabeledInput({ label, hint, error, style, prefix, suffix, onBlur, ...inputProps }: LabeledInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? 'muted' : undefined;
  const boxStyle = useFieldBoxStyle(error ? 'danger' : focusColor);
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <View style={boxStyle}>
        {!!prefix && <Text color="muted">{prefix}</Text>}
        <TextInput
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={inputProps.multiline && styles.multiline}
          {...inputProps}
        />
        {typeof suffix === 'string' ? <Text color="muted">{suffix}</Text> : suffix}
      </View>
    </FieldFrame>
  );
}

interface PickerInputProps extends FieldFrameProps {
  valueLabel?: string;
  placeholder?: string;
  icon?: IconName;
  isDisabled?: boolean;
  onPress: () => void;
}

/** Looks like an input and opens a picker. */
export function PickerInput({
  valueLabel,
  placeholder,
  icon = 'chevron-down',
  isDisabled,
  onPress,
  ...frameProps
}: PickerInputProps) {
  const { t } = useTranslation();
  const boxStyle = useFieldBoxStyle(frameProps.error ? 'danger' : undefined);
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={frameProps.label}
        aria-valuetext={valueLabel}
        isDisabled={isDisabled}
        onPress={onPress}
        style={boxStyle}
      >
        <Text color={valueLabel ? 'text' : 'muted'} style={styles.value}>
          {valueLabel || (placeholder ?? t('common.select'))}
        </Text>
        <Icon name={icon} size={20} color="muted" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
  value: { flex: 1, paddingVertical: spacing.gap },
});
