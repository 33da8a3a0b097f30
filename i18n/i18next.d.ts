import 'i18next';

import type english from '@/locales/en.json';

import type night from './night.json';
import type time from './time.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english & typeof night & typeof time };
  }
}
