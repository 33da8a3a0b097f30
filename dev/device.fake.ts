import { type AppIconId, DEFAULT_APP_ICON_ID } from '@/domain/appIcon';
import type { AppIcon } from '@/services/appIcon';
import type { Display } from '@/services/display';
import type { HapticEffect, Haptics } from '@/services/haptics';

import type { Simulation } from './simulation';

/** The screen, the vibration motor and the launcher icon, which only record what they are told. */
export interface FakeDevice extends Display, Haptics, AppIcon {
  /** Null while the system's own brightness applies. */
  brightness: number | null;
  isKeptAwake: boolean;
  hapticEffects: HapticEffect[];
  iconId: AppIconId;
}

export function createFakeDevice(simulation: Simulation): FakeDevice {
  const device: FakeDevice = {
    brightness: null,
    isKeptAwake: false,
    hapticEffects: [],
    iconId: DEFAULT_APP_ICON_ID,
    async setBrightness(brightness) {
      device.brightness = brightness;
    },
    async restoreBrightness() {
      device.brightness = null;
    },
    async setKeepAwake(isEnabled) {
      device.isKeptAwake = isEnabled;
    },
    async playEffect(effect) {
      device.hapticEffects.push(effect);
    },
    async setIcon(iconId) {
      if (simulation.getState().isIconFailing) throw new Error('Simulated icon failure');
      device.iconId = iconId;
    },
  };
  return device;
}
