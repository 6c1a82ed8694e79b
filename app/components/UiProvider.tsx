import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';

import { ThemeContext, themes, type ColorScheme } from '@/config/theme';
import { createI18n, type Language } from '@/lang';

import { ErrorBoundary } from './feedback/ErrorBoundary';
import { ReducedMotionContext, useSystemReducedMotion } from './primitives/useReducedMotion';

interface UiProviderProps {
  colorScheme: ColorScheme;
  language: Language;
  children: ReactNode;
}

export function UiProvider({ colorScheme, language, children }: UiProviderProps) {
  const [i18n] = useState(() => createI18n(language));
  const isMotionReduced = useSystemReducedMotion();

  useEffect(() => {
    if (i18n.language !== language) {
      i18n.changeLanguage(language);
    }
  }, [i18n, language]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={themes[colorScheme]}>
        <ReducedMotionContext value={isMotionReduced}>
          <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
          <ErrorBoundary>{children}</ErrorBoundary>
        </ReducedMotionContext>
      </ThemeContext>
    </I18nextProvider>
  );
}
