import type { TextStyle } from 'react-native';

// Weights are selected with fontWeight, not with one family per file, so that the Chinese fallback font is bold too.
export const fontFamilies = { body: 'Roboto', title: 'Raleway' } as const;
export const fontWeights = { regular: '400', medium: '500', bold: '700' } as const;

/** The largest system font scale that the layouts follow. */
export const MAX_FONT_SCALE = 1.5;

export const typography = {
  amount: { fontSize: 48, lineHeight: 58, fontWeight: fontWeights.bold },
  title: { fontSize: 30, lineHeight: 38, fontWeight: fontWeights.bold, fontFamily: fontFamilies.title },
  heading: { fontSize: 22, lineHeight: 29, fontWeight: fontWeights.bold },
  large: { fontSize: 17, lineHeight: 23, fontWeight: fontWeights.bold },
  body: { fontSize: 15, lineHeight: 21 },
  small: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 12, lineHeight: 17 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
export type FontWeight = keyof typeof fontWeights;
