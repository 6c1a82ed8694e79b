import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo } from 'react';

import { useTheme } from '@/config/theme';

export function ThemedNavigationContainer({ children }: { children: ReactNode }): ReactElement {
  const { colors, colorScheme } = useTheme();
  const theme = useMemo(
    (): Theme => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: {
        primary: colors.primaryText,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
        notification: colors.primary,
      },
    }),
    [colors, colorScheme]
  );
  return <NavigationContainer theme={theme}>{children}</NavigationContainer>;
}
