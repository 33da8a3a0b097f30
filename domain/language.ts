/** Each language's name, in its own script. */
export const LANGUAGE_NAMES = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  'pt-BR': 'Português (Brasil)',
  nl: 'Nederlands',
  sv: 'Svenska',
  pl: 'Polski',
  tr: 'Türkçe',
  ru: 'Русский',
  uk: 'Українська',
  ar: 'العربية',
  hi: 'हिन्दी',
  id: 'Bahasa Indonesia',
  vi: 'Tiếng Việt',
  ja: '日本語',
  ko: '한국어',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
};

export type Language = keyof typeof LANGUAGE_NAMES;
export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

/** `system` follows the device. */
export type LanguageSetting = Language | 'system';

const TRADITIONAL_CHINESE_REGIONS = ['tw', 'hk', 'mo'];

export function resolveLanguage(setting: LanguageSetting, deviceTags: string[]): Language {
  if (setting !== 'system') return setting;
  return deviceTags.map(matchLanguage).find((language) => language !== undefined) ?? 'en';
}

export function isRightToLeft(language: string): boolean {
  return language === 'ar';
}

function matchLanguage(tag: string): Language | undefined {
  const [code, ...subtags] = tag.toLowerCase().split(/[-_]/);
  if (code === 'zh') {
    if (subtags.includes('hans')) return 'zh-Hans';
    const isTraditional = ['hant', ...TRADITIONAL_CHINESE_REGIONS].some((subtag) =>
      subtags.includes(subtag),
    );
    return isTraditional ? 'zh-Hant' : 'zh-Hans';
  }
  // Android before version 15 reports Indonesian by its former code.
  if (code === 'in') return 'id';
  return LANGUAGES.find((language) => language.split('-')[0] === code);
}
