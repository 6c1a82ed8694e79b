import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

const lightColors = {
  background: '#FFFFFF',
  card: '#F5F5F5',
  raised: '#FFFFFF',
  sheet: '#FFFFFF',
  text: '#212121',
  muted: '#6B6B73',
  border: '#E4E4E8',
  cartBar: '#212121',
  backdrop: '#000000',
  primary: '#DB1640',
  primaryDark: '#A80E3A',
  onPrimary: '#FFFFFF',
  primaryText: '#DB1640',
  primaryTint: '#FFF0F3',
  success: '#047857',
  successTint: '#E3F7EE',
  warning: '#A14A06',
  warningTint: '#FEF3DC',
  info: '#1D5BD8',
  infoTint: '#E6EFFE',
  danger: '#B42318',
  dangerTint: '#FEECEA',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...lightColors,
  background: '#0A0A0B',
  card: '#17171A',
  raised: '#26262B',
  sheet: '#0F0F11',
  text: '#E5E5E7',
  muted: '#9C9CA4',
  border: '#2C2C31',
  cartBar: '#2C2C31',
  primaryText: '#FF5E80',
  primaryTint: '#3A111B',
  success: '#4ADE9B',
  successTint: '#0D2E21',
  warning: '#FBBF5A',
  warningTint: '#33240A',
  info: '#7FAEFF',
  infoTint: '#122445',
  danger: '#FF8A80',
  dangerTint: '#3A1512',
};

/** Each tone is a text color with the background that it is readable on. */
export const TONES = {
  primary: { color: 'primaryText', tint: 'primaryTint' },
  success: { color: 'success', tint: 'successTint' },
  warning: { color: 'warning', tint: 'warningTint' },
  info: { color: 'info', tint: 'infoTint' },
  danger: { color: 'danger', tint: 'dangerTint' },
  neutral: { color: 'text', tint: 'border' },
} as const satisfies Record<string, { color: ColorName; tint: ColorName }>;

export type Tone = keyof typeof TONES;

export const spacing = { xs: 4, gap: 8, md: 12, page: 16, lg: 24, xl: 32 } as const;
export const radius = { field: 10, card: 12, group: 14, feature: 16, sheet: 20, round: 999 } as const;
export const sizes = { button: 56, field: 52, pill: 36, touchTarget: 44 } as const;

export type ColorScheme = 'light' | 'dark';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
}

export const themes: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: lightColors },
  dark: { colorScheme: 'dark', colors: darkColors },
};

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet which `createStyles` builds for the current theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(themes.light)),
    dark: StyleSheet.create(createStyles(themes.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().colorScheme];
  };
}
