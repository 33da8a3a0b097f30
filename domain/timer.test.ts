import { INITIAL_TIMER } from '@/stores/timerStore';

import { MINUTE_MS } from './time';
import { advanceTimer, getScheduledGain, parseDurationMin, startTimer } from './timer';

const SETTINGS = { durationMin: 15, fadeMin: 5, endMode: 'fade', floorLevel: 0.1 };

test.each([
  ['fade', ['running', 'fading', 'ended']],
  ['floor', ['running', 'fading', 'floor']],
])('a %s timer passes through %j', (endMode, expected) => {
  const timer = startTimer(INITIAL_TIMER, { ...SETTINGS, endMode }, 0);
  const statuses = [9.99, 10, 15].map((minutes) => advanceTimer(timer, minutes * MINUTE_MS).status);
  expect(statuses).toEqual(expected);
});

test('a fade longer than the timer is shortened to it', () => {
  const settings = { ...SETTINGS, fadeMin: 30 };
  expect(getScheduledGain(settings, 0, 0)).toBe(1);
  expect(20 * Math.log10(getScheduledGain(settings, 0, 7.5 * MINUTE_MS))).toBeCloseTo(-30);
});

test.each([
  ['5', 5],
  [' 720 ', 720],
  ['045', 45],
  ['1 20', 120],
  ['\u200f٤٥', 45],
  ['۴۵', 45],
  ['४५', 45],
  ['４５\u3000', 45],
])('the duration %j is %d minutes', (text, expected) => {
  expect(parseDurationMin(text)).toBe(expected);
});

test.each(['', '4', '721', '-10', '10.5', '1e2', '0x10', 'ten'])(
  'the duration %j is refused',
  (text) => {
    expect(parseDurationMin(text)).toBeNull();
  },
);
