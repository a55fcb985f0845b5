import { createInstance, type i18n } from 'i18next';

import { en } from './en';
import { es } from './es';

const TRANSLATIONS = { en, es };

export type Language = keyof typeof TRANSLATIONS;

/** Each language is named in itself. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español' };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function matchLanguage(languageTag: string): Language {
  const languageCode = languageTag.split('-')[0];
  return languageCode in TRANSLATIONS ? (languageCode as Language) : 'en';
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: en }, es: { translation: es } },
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}

type CodeTable = 'errorCodes' | 'fieldErrors';

/** Each feature's file lists the text of its own error codes. */
export function getCodeText(language: Language, table: CodeTable, code: string): string | undefined {
  const features: Partial<Record<CodeTable, Record<string, string>>>[] = Object.values(
    TRANSLATIONS[language] as object,
  );
  return features.map((feature) => feature[table]?.[code]).find(Boolean);
}
