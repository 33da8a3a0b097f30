import { createPhoneDeviceLocale } from './deviceLocale';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [{ languageTag: 'de-CH' }, { languageTag: 'en-GB' }],
  getCalendars: () => [{ uses24hourClock: true, firstWeekday: 2, timeZone: 'Europe/Zurich' }],
}));

test('converts the preferences of the device, with Monday as weekday 1', () => {
  expect(createPhoneDeviceLocale().getPreferences()).toEqual({
    languageTags: ['de-CH', 'en-GB'],
    uses24HourClock: true,
    firstWeekday: 1,
    timeZone: 'Europe/Zurich',
  });
});
