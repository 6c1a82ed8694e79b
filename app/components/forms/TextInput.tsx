import { useLayoutEffect, useState, type Ref } from 'react';
import { TextInput as NativeTextInput, StyleSheet, type TextInputProps as NativeTextInputProps } from 'react-native';

import { sizes, useTheme } from '@/config/theme';
import { fontFamilies, MAX_FONT_SCALE, typography } from '@/config/typography';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A themed input without a frame. */
export function TextInput({ value, onChangeText, style, ...props }: TextInputProps) {
  const { colors, colorScheme } = useTheme();
  // Inside an overlay, `value` arrives one commit after the keystroke. Rendering the old value in between would
  // move the cursor and abort pinyin composition, so the typed text is held for that commit.
  const [typedText, setTypedText] = useState<string>();
  useLayoutEffect(() => setTypedText(undefined), [typedText]);

  return (
    <NativeTextInput
      value={value === undefined ? undefined : typedText ?? value}
      onChangeText={(rawText) => {
        // In a region with a decimal comma, the decimal pad has no point.
        const text = props.keyboardType === 'decimal-pad' ? rawText.replace(/,$/, '.') : rawText;
        setTypedText(text);
        onChangeText?.(text);
      }}
      autoCorrect={false}
      autoCapitalize="none"
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.muted}
      cursorColor={colors.primaryText}
      style={[styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontFamily: fontFamilies.body,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
