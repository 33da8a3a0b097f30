import { Platform } from 'react-native';

import { requireWatchLinkModule } from '@/modules/watch-link';

import { createNativeModule } from './testing/nativeModule';
import { createPhoneWatch } from './watch';

jest.mock('@/modules/watch-link');

const NOW_MS = 1_800_000_000_000;

function receiveMessage(json) {
  jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
  const watchLink = createNativeModule({});
  requireWatchLinkModule.mockReturnValue(watchLink);
  const readings = [];
  createPhoneWatch().subscribe((reading) => readings.push(reading));
  watchLink.emit('onMessage', { json });
  return readings;
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['appleWatch', 'ios', true],
  ['wearOs', 'android', true],
  ['none', 'ios', false],
])('pairing is %s on %s when isWatchAppInstalled is %s', async (expected, platform, result) => {
  jest.replaceProperty(Platform, 'OS', platform);
  requireWatchLinkModule.mockReturnValue({ isWatchAppInstalled: async () => result });
  expect(await createPhoneWatch().getPairing()).toBe(expected);
});

test('a recent reading is delivered', () => {
  const reading = { motion: 'still', measuredAtMs: NOW_MS - 1000 };
  expect(receiveMessage(JSON.stringify(reading))).toEqual([reading]);
});

test('a reading delayed by more than two minutes is dropped', () => {
  const reading = { motion: 'moving', measuredAtMs: NOW_MS - 121_000 };
  expect(receiveMessage(JSON.stringify(reading))).toEqual([]);
});

test('a reading from a watch whose clock is ahead is dated now', () => {
  const reading = { motion: 'still', measuredAtMs: NOW_MS + 30_000 };
  expect(receiveMessage(JSON.stringify(reading))).toEqual([{ ...reading, measuredAtMs: NOW_MS }]);
});

test.each(['', '{"motion":"still"}', `{"motion":"asleep","measuredAtMs":${NOW_MS}}`])(
  'the malformed message %j is dropped',
  (json) => {
    jest.spyOn(console, 'warn').mockImplementation();
    expect(receiveMessage(json)).toEqual([]);
  },
);
