import { z } from 'zod/v3';

import { APP_ICON_IDS, type AppIconId, DEFAULT_APP_ICON_ID } from '@/domain/appIcon';
import { LANGUAGES, type LanguageSetting } from '@/domain/language';

import type { StoredFormat } from './persistence/storedFormat';

export interface Settings {
  language: LanguageSetting;
  iconId: AppIconId;
  haptics: boolean;
}

export const INITIAL_SETTINGS: Settings = {
  language: 'system',
  iconId: DEFAULT_APP_ICON_ID,
  haptics: true,
};

export const SETTINGS_FORMAT: StoredFormat<Settings> = {
  key: 'settings',
  version: 1,
  schema: z.object({
    language: z.enum(['system', ...LANGUAGES]),
    iconId: z.enum(APP_ICON_IDS),
    haptics: z.boolean(),
  }),
};
