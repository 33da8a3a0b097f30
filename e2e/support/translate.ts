import { createInstance } from 'i18next';

import type { Language } from '@/domain/language';
import { loadTranslation } from '@/i18n/translations';

export type Translate = (key: string, values?: Record<string, unknown>) => string;

export function createTranslate(language: Language): Promise<Translate> {
  return createInstance().init({
    lng: language,
    resources: { [language]: { translation: loadTranslation(language) } },
    interpolation: { escapeValue: false },
  });
}
