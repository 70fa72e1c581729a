import { createInstance, type i18n } from 'i18next';

import type { Preferences } from '@/domain/preferences';

import { en } from './en';
import { ja } from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const TRANSLATIONS = { en, ja };

type Language = keyof typeof TRANSLATIONS;

function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}

export const I18N_INSTANCES: Record<Language, i18n> = { en: createI18n('en'), ja: createI18n('ja') };

/** Returns the chosen language or, for `device`, the first of `deviceLanguageCodes` that the app has. */
export function resolveLanguage(
  preference: Preferences['language'],
  deviceLanguageCodes: (string | null)[],
): Language {
  if (preference !== 'device') return preference;
  return deviceLanguageCodes.find((code) => code === 'en' || code === 'ja') ?? 'en';
}
