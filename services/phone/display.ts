import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import type { Display } from '@/services/display';

import { createSerialQueue } from './serialQueue';

const KEEP_AWAKE_TAG = 'display';

export function createPhoneDisplay(): Display {
  // Overlapping calls would otherwise save an already dimmed value as the original.
  const runSerially = createSerialQueue();
  let originalBrightness: number | null = null;

  async function setBrightness(brightness: number): Promise<void> {
    originalBrightness ??= await getBrightnessAsync();
    await setBrightnessAsync(brightness);
  }

  async function restoreBrightness(): Promise<void> {
    if (originalBrightness === null) return;
    // Android overrides the brightness of one window. iOS changes the system setting itself.
    if (Platform.OS === 'android') await restoreSystemBrightnessAsync();
    else await setBrightnessAsync(originalBrightness);
    originalBrightness = null;
  }

  return {
    setBrightness: (brightness) => runSerially(() => setBrightness(brightness)),
    restoreBrightness: () => runSerially(restoreBrightness),
    setKeepAwake: (isEnabled) =>
      isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
  };
}
