import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { AppState } from 'react-native';

import type { SurfacesModule } from '@/modules/surfaces';
import type { Countdown, Surfaces } from '@/services/surfaces';
import { updateAndroidWidgets } from '@/widgets/androidWidgets';

export function createAndroidSurfaces(surfaces: SurfacesModule): Surfaces {
  let currentCountdown: Countdown | null = null;
  let hasPrompted = false;

  /** Without Dawn, the timer is the first feature that needs the notification permission. */
  async function requestPermissionOnce(): Promise<void> {
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (granted || !canAskAgain || hasPrompted || AppState.currentState !== 'active') return;
    hasPrompted = true;
    await requestPermissionsAsync();
  }

  return {
    updateWidget: updateAndroidWidgets,

    async startCountdown(countdown) {
      currentCountdown = countdown;
      await requestPermissionOnce();
      if (currentCountdown !== countdown) return;
      await surfaces.startCountdown({ ...countdown, schedulesDismissal: true });
    },

    endCountdown() {
      currentCountdown = null;
      return surfaces.endCountdown();
    },
  };
}
