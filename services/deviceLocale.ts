export interface LocalePreferences {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
  /** The IANA name of the device's present time zone. */
  timeZone: string | null;
}

export interface DeviceLocale {
  getPreferences(): LocalePreferences;
}
