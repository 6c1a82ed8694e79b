import { type ReactNode, useContext, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/config/theme';

import { FieldFrame, useFieldBoxStyle, type FieldFrameProps } from './FieldFrame';
import { FocusedFieldContext } from './FormScrollView';
import { TextInput, type TextInputProps } from './TextInput';
import { Text } from '../primitives/Text';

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
  const frameRef = useRef<View>(null);
  const focusedFieldRef = useContext(FocusedFieldContext);

  useEffect(() => {
    if (!isFocused || !focusedFieldRef) {
      return undefined;
    }
    const frame = frameRef.current;
    focusedFieldRef.current = frame;
    return () => {
      // The next field's focus event can arrive before this one's blur event.
      if (focusedFieldRef.current === frame) {
        focusedFieldRef.current = null;
      }
    };
  }, [isFocused, focusedFieldRef]);

  return (
    <FieldFrame ref={frameRef} label={label} hint={hint} error={error} style={style}>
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

const styles = StyleSheet.create({
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
