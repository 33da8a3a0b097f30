import type { LocalePreferences } from '@/services/deviceLocale';

export interface DeviceState {
  isForeground: boolean;
  locale: LocalePreferences;
  isBedsideActive: boolean;
  /** A stored value could not be read, so a store may show its initial state instead. */
  hasLoadFailure: boolean;
}

export const INITIAL_DEVICE: DeviceState = {
  isForeground: false,
  locale: { languageTags: [], uses24HourClock: true, firstWeekday: 1, timeZone: null },
  isBedsideActive: false,
  hasLoadFailure: false,
};
