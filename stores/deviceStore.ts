import type { LocalePreferences } from '@/services/deviceLocale';

export interface DeviceState {
  isForeground: boolean;
  locale: LocalePreferences;
  isBedsideActive: boolean;
}

export const INITIAL_DEVICE: DeviceState = {
  isForeground: false,
  locale: { languageTags: [], uses24HourClock: true, firstWeekday: 1 },
  isBedsideActive: false,
};
