import { createInstance, type i18n as I18n, type ParseKeys } from 'i18next';

import { en } from './en';
import { zhCN } from './zh-CN';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Language = 'zh-CN' | 'en';
export type TranslationKey = ParseKeys;

/** Chooses the app's language for a BCP 47 `languageTag` such as `zh-Hans-CN`. */
export function resolveLanguage(languageTag: string): Language {
  return languageTag.toLowerCase().startsWith('zh') ? 'zh-CN' : 'en';
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, 'zh-CN': { translation: zhCN } },
    initAsync: false,
    // React Native renders no HTML, so escaping would only corrupt names.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
