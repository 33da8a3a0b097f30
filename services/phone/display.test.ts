import { Platform } from 'react-native';

import { createPhoneDisplay } from './display';

const SYSTEM_BRIGHTNESS = 0.8;
const mockScreen = { brightness: SYSTEM_BRIGHTNESS, hasWindowOverride: false };

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockScreen.brightness,
  setBrightnessAsync: async (brightness) =>
    Object.assign(mockScreen, { brightness, hasWindowOverride: true }),
  restoreSystemBrightnessAsync: async () => (mockScreen.hasWindowOverride = false),
}));

beforeEach(() =>
  Object.assign(mockScreen, { brightness: SYSTEM_BRIGHTNESS, hasWindowOverride: false }),
);
afterEach(() => jest.restoreAllMocks());

test('iOS gets back the brightness from before the first of several overlapping changes', async () => {
  const display = createPhoneDisplay();
  await Promise.all([
    display.setBrightness(0.1),
    display.setBrightness(0.2),
    display.restoreBrightness(),
  ]);
  expect(mockScreen.brightness).toBe(SYSTEM_BRIGHTNESS);
});

test('a second restore keeps the brightness that the user chose meanwhile', async () => {
  const display = createPhoneDisplay();
  await display.setBrightness(0.1);
  await display.restoreBrightness();
  mockScreen.brightness = 0.5;
  await display.restoreBrightness();
  expect(mockScreen.brightness).toBe(0.5);
});

test('Android returns the window to the system brightness', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const display = createPhoneDisplay();
  await display.setBrightness(0.1);
  await display.restoreBrightness();
  expect(mockScreen.hasWindowOverride).toBe(false);
});
