// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from '@/domain/language';

import { loadTranslation } from './translations';

export async function createI18n(language: Language): Promise<I18n> {
  const i18n = createInstance();
  await i18n.init({
    lng: language,
    // Every language is complete, which a test enforces, so no second one is loaded.
    fallbackLng: false,
    resources: { [language]: { translation: loadTranslation(language) } },
    // React renders text as text. A user's mix name must not be escaped or read as a placeholder.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  return i18n;
}

export async function switchLanguage(i18n: I18n, language: Language): Promise<void> {
  if (i18n.language === language) return;
  i18n.addResourceBundle(language, 'translation', loadTranslation(language));
  await i18n.changeLanguage(language);
}
