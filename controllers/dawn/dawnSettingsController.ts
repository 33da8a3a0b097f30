import type { ControllerContext } from '@/controllers/context';
import { armAlarm, type DawnSettings } from '@/domain/dawnAlarm';
import { selectIsUnlocked } from '@/stores/selectors';

import { getAlarmLabels } from './alarmScheduler';

export interface DawnSettingsController {
  /**
   * Returns null when the change was made. Switching on asks for permission. Each call
   * reschedules the notifications, so a slider calls it on release.
   */
  updateAlarm(change: Partial<DawnSettings>): 'proRequired' | null;
  openPermissionSettings(): void;
  refreshPermission(): void;
}

export function createDawnSettingsController(context: ControllerContext): DawnSettingsController {
  const { services, stores, notices } = context;
  const { notifications, clock } = services;

  function storePermission(request: ReturnType<typeof notifications.getPermission>): void {
    request.then(
      (permission) => stores.wake.setState({ permission }),
      (cause: unknown) => notices.reportFailure('alarmFailed', cause),
    );
  }

  return {
    updateAlarm(change) {
      const isSwitchingOff = change.enabled === false;
      if (!isSwitchingOff && !selectIsUnlocked(stores)) return 'proRequired';

      const alarm = { ...stores.dawn.getState(), ...change };
      const snoozedUntil = isSwitchingOff ? null : alarm.snoozedUntil;
      stores.dawn.setState(armAlarm({ ...alarm, snoozedUntil }, clock.getNowMs()));
      if (change.enabled) storePermission(notifications.requestPermission(getAlarmLabels(context)));
      return null;
    },

    openPermissionSettings() {
      notifications
        .openPermissionSettings()
        .catch((cause: unknown) => notices.reportFailure('settingsFailed', cause));
    },

    refreshPermission: () => storePermission(notifications.getPermission()),
  };
}
