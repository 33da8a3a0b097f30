import { createTimeOfDay, formatCountdown, getNextNoonMs } from './time';

test.each([
  [0, '00:00'],
  [1, '00:01'],
  [32 * 60_000 + 10_000, '32:10'],
  [3_599_000, '59:59'],
  [3_600_000, '1:00:00'],
  [12 * 3_600_000, '12:00:00'],
])('a countdown of %d ms reads %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

test('a time of day wraps around midnight', () => {
  expect([createTimeOfDay(-1), createTimeOfDay(24 * 60)]).toEqual(['23:59', '00:00']);
});

test.each([
  ['2027-01-11T11:59', '2027-01-11T12:00'],
  ['2027-01-11T12:00', '2027-01-12T12:00'],
  ['2027-03-13T22:00', '2027-03-14T12:00'],
])('the next noon after %s is %s', (time, expected) => {
  expect(getNextNoonMs(Date.parse(time))).toBe(Date.parse(expected));
});
