import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { DeviceLocale } from '@/services/deviceLocale';

export function createPhoneDeviceLocale(): DeviceLocale {
  return {
    getPreferences() {
      const [{ uses24hourClock, firstWeekday, timeZone }] = getCalendars();
      return {
        languageTags: getLocales().map((locale) => locale.languageTag),
        uses24HourClock: uses24hourClock ?? false,
        firstWeekday: (firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY,
        timeZone,
      };
    },
  };
}
