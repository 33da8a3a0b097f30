import {
  dismissAllNotificationsAsync,
  getPermissionsAsync,
  PermissionStatus,
  requestPermissionsAsync,
} from 'expo-notifications';
import { Linking } from 'react-native';

import type { AlarmKitModule } from '@/modules/alarm-kit';
import type { AlarmPermission, Notifications } from '@/services/notifications';

import { replaceAlarmKitAlarms } from './notificationsAlarmKit';
import { createAlarmSubscribe, observeRecordedEvents } from './notificationsEvents';
import {
  enableForegroundNotifications,
  observeNotifications,
  replaceNotifications,
} from './notificationsTimeSensitive';

/** AlarmKit rings when it is authorised. Time-sensitive notifications cover every other alarm. */
export function createIosNotifications(alarmKit: AlarmKitModule): Notifications {
  enableForegroundNotifications();

  async function getPermission(): Promise<AlarmPermission> {
    if (alarmKit.isAuthorized()) return 'granted';
    const { status, ios } = await getPermissionsAsync();
    if (status === PermissionStatus.UNDETERMINED) return 'undetermined';
    const isAudible = status === PermissionStatus.GRANTED && ios?.allowsSound !== false;
    return isAudible ? 'granted' : 'notificationsDenied';
  }

  return {
    getPermission,

    async requestPermission() {
      await alarmKit.requestAuthorization();
      await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return getPermission();
    },

    openPermissionSettings: () => Linking.openSettings(),

    async replaceAlarms(alarms, labels) {
      const nowMs = Date.now();
      const futureAlarms = alarms
        .filter(({ ringsAtMs }) => ringsAtMs > nowMs)
        .sort((first, second) => first.ringsAtMs - second.ringsAtMs);
      const remainingAlarms = alarmKit.isAuthorized()
        ? await replaceAlarmKitAlarms(alarmKit, futureAlarms, labels)
        : futureAlarms;
      // iOS can reject a request made without permission. A later call schedules these alarms.
      const { granted } = await getPermissionsAsync();
      await replaceNotifications(granted ? remainingAlarms : [], labels);
    },

    async dismissDeliveredAlarms() {
      await Promise.all([alarmKit.stopRingingAlarms(), dismissAllNotificationsAsync()]);
    },

    subscribe: createAlarmSubscribe((emit) => {
      observeRecordedEvents(alarmKit, emit);
      observeNotifications(emit);
    }),
  };
}
