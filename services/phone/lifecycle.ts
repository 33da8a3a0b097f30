import { reloadAppAsync } from 'expo';
import { AppState } from 'react-native';

import type { Lifecycle } from '@/services/lifecycle';

/** The iOS `inactive` state (app switcher, Control Centre, a prompt) is not the foreground. */
function isForeground(): boolean {
  return AppState.currentState === 'active';
}

export function createPhoneLifecycle(): Lifecycle {
  return {
    isForeground,
    restartApp: () => reloadAppAsync(),
    subscribe(listener) {
      let wasForeground = isForeground();
      const subscription = AppState.addEventListener('change', () => {
        if (isForeground() === wasForeground) return;
        wasForeground = isForeground();
        listener(wasForeground);
      });
      return () => subscription.remove();
    },
  };
}
