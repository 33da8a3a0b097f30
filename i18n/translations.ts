/* eslint-disable @typescript-eslint/no-require-imports -- A require call defers each file's evaluation. */
import type { Language } from '@/domain/language';

export function loadTranslation(language: Language): object {
  return { ...require('@/locales/en.json'), ...require('./night.json'), ...require('./time.json') };
}
