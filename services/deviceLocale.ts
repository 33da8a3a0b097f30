export interface LocalePreferences {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export interface DeviceLocale {
  getPreferences(): LocalePreferences;
}
