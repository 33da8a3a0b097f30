import type { DeviceLocale } from '@/services/deviceLocale';

/** TypeScript's library does not declare `getWeekInfo`. Its `firstDay` is 1 (Monday) to 7. */
type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

/** In a browser expo-localization reports neither the hour cycle nor the first weekday. */
export function createBrowserLocale(): DeviceLocale {
  return {
    getPreferences() {
      const locale: LocaleWithWeekInfo = new Intl.Locale(navigator.language);
      const { hour12, timeZone } = new Intl.DateTimeFormat(locale, {
        hour: 'numeric',
      }).resolvedOptions();
      return {
        languageTags: [...navigator.languages],
        uses24HourClock: !hour12,
        firstWeekday: (locale.getWeekInfo?.().firstDay ?? 1) % 7,
        timeZone,
      };
    },
  };
}
