import {
  AndroidAudioContentType,
  AndroidAudioUsage,
  AndroidImportance,
  getNotificationChannelAsync,
  getPermissionsAsync,
  PermissionStatus,
  requestPermissionsAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Linking } from 'react-native';

import { RING_DURATION_MS, SNOOZE_DURATION_MS } from '@/domain/dawnAlarm';
import type { AlarmClockModule } from '@/modules/alarm-clock';
import type { AlarmLabels, AlarmPermission, Notifications } from '@/services/notifications';

import { ALARM_SOUND_FILE_NAME, ALARM_SOUND_NAME } from './notificationsConfig';
import { createAlarmSubscribe, observeRecordedEvents } from './notificationsEvents';

/** A channel's sound and importance are immutable, so changing either needs a new ID. */
const CHANNEL_ID = 'dawn_alarm_v1';

/** Alarm usage plays at the alarm volume, which silent mode leaves alone. */
async function saveChannel(labels: AlarmLabels): Promise<void> {
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: labels.channel,
    importance: AndroidImportance.HIGH,
    sound: ALARM_SOUND_FILE_NAME,
    audioAttributes: {
      usage: AndroidAudioUsage.ALARM,
      contentType: AndroidAudioContentType.SONIFICATION,
    },
    enableVibrate: false,
    showBadge: false,
  });
}

export function createAndroidNotifications(alarmClock: AlarmClockModule): Notifications {
  async function getPermission(): Promise<AlarmPermission> {
    const { status, canAskAgain } = await getPermissionsAsync();
    const channel = await getNotificationChannelAsync(CHANNEL_ID);
    if (status !== PermissionStatus.GRANTED) {
      // Android reports `denied` before the first prompt too. The channel shows that one was made.
      return canAskAgain && !channel ? 'undetermined' : 'notificationsDenied';
    }
    // Below the default importance, which the user can select, a channel makes no sound.
    if (channel && channel.importance < AndroidImportance.DEFAULT) return 'notificationsDenied';
    return alarmClock.canScheduleExactAlarms() ? 'granted' : 'exactAlarmsDenied';
  }

  return {
    getPermission,

    async requestPermission(labels) {
      await saveChannel(labels);
      await requestPermissionsAsync();
      const permission = await getPermission();
      // This permission has a settings page and no prompt. Its result is read on return.
      if (permission === 'exactAlarmsDenied') await alarmClock.openExactAlarmSettings();
      return permission;
    },

    async openPermissionSettings() {
      const needsExactAlarms = (await getPermission()) === 'exactAlarmsDenied';
      await (needsExactAlarms ? alarmClock.openExactAlarmSettings() : Linking.openSettings());
    },

    async replaceAlarms(alarms, labels) {
      if (alarms.length > 0) await saveChannel(labels);
      const nowMs = Date.now();
      const requests = alarms
        .filter(({ ringsAtMs }) => ringsAtMs > nowMs)
        .map((alarm) => ({
          ...alarm,
          stopLabel: labels.stop,
          snoozeLabel: labels.snooze,
          channelId: CHANNEL_ID,
          soundResourceName: ALARM_SOUND_NAME,
          snoozeDurationMs: SNOOZE_DURATION_MS,
          ringDurationMs: RING_DURATION_MS,
        }));
      await alarmClock.replaceAlarms(JSON.stringify(requests));
    },

    dismissDeliveredAlarms: () => alarmClock.stopRingingAlarms(),

    subscribe: createAlarmSubscribe((emit) => observeRecordedEvents(alarmClock, emit)),
  };
}
