import { createFormatters } from './formatters';
import { createI18n } from './index';

async function createLanguageFormatters(language, uses24HourClock = false) {
  return createFormatters((await createI18n(language)).t, language, uses24HourClock);
}

test.each([
  ['00:05', '12:05\u00a0am'],
  ['06:45', '6:45\u00a0am'],
  ['12:00', '12:00\u00a0pm'],
  ['23:27', '11:27\u00a0pm'],
])('%s on a 12-hour clock is %s', async (time, expected) => {
  expect((await createLanguageFormatters('en')).formatTime(time)).toBe(expected);
});

test('a 24-hour clock has no period', async () => {
  expect((await createLanguageFormatters('en', true)).formatTime('06:45')).toBe('06:45');
});

test('Japanese puts the period before the digits', async () => {
  expect((await createLanguageFormatters('ja')).isPeriodFirst).toBe(true);
});

test.each([
  [1, '1\u00a0min'],
  [3_600_000, '1\u00a0h'],
  [28_980_000, '8\u00a0h 3\u00a0min'],
])('a duration of %d ms is %s', async (durationMs, expected) => {
  expect((await createLanguageFormatters('en')).formatDuration(durationMs)).toBe(expected);
});

test('weekday 0 is Sunday', async () => {
  expect((await createLanguageFormatters('de')).formatWeekday(0, 'long')).toBe('Sonntag');
});

test('a percentage follows the language', async () => {
  expect((await createLanguageFormatters('tr')).formatPercent(0.5)).toBe('%50');
});
