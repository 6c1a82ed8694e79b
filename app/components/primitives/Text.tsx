import { createContext, useContext } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { useTheme, type ColorName } from '@/config/theme';
import {
  fontFamilies,
  fontWeights,
  MAX_FONT_SCALE,
  typography,
  type FontWeight,
  type TextVariant,
} from '@/config/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

/** The color of text and icons that name none. A FeatureCard sets it to `onPrimary`. */
export const ContentColorContext = createContext<ColorName>('text');

export function Text({ variant = 'body', weight, color, align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const contentColor = useContext(ContentColorContext);
  const { lineHeight, ...font } = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        font,
        // iOS does not scale a fixed line height, so a rounding error in the frame would shrink the text to its minimum.
        props.adjustsFontSizeToFit ? { minHeight: lineHeight } : { lineHeight },
        { color: colors[color ?? contentColor], textAlign: align },
        weight && { fontWeight: fontWeights[weight] },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: fontFamilies.body, fontVariant: ['tabular-nums'] },
});
