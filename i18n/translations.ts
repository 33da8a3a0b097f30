import type { Language } from '@/domain/language';

// Unlike an import, a require call evaluates its file only when that language is used.
const LOADERS: Record<Language, () => object> = {
  en: () => require('@/locales/en.json'),
  es: () => require('@/locales/es.json'),
  fr: () => require('@/locales/fr.json'),
  de: () => require('@/locales/de.json'),
  it: () => require('@/locales/it.json'),
  'pt-BR': () => require('@/locales/pt-BR.json'),
  nl: () => require('@/locales/nl.json'),
  sv: () => require('@/locales/sv.json'),
  pl: () => require('@/locales/pl.json'),
  tr: () => require('@/locales/tr.json'),
  ru: () => require('@/locales/ru.json'),
  uk: () => require('@/locales/uk.json'),
  ar: () => require('@/locales/ar.json'),
  hi: () => require('@/locales/hi.json'),
  id: () => require('@/locales/id.json'),
  vi: () => require('@/locales/vi.json'),
  ja: () => require('@/locales/ja.json'),
  ko: () => require('@/locales/ko.json'),
  'zh-Hans': () => require('@/locales/zh-Hans.json'),
  'zh-Hant': () => require('@/locales/zh-Hant.json'),
};

export function loadTranslation(language: Language): object {
  return LOADERS[language]();
}
