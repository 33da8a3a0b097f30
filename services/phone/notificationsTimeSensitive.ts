import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  DEFAULT_ACTION_IDENTIFIER,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  type NotificationRequest,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationCategoryAsync,
  setNotificationHandler,
} from 'expo-notifications';

import type { Listener } from '@/domain/events';
import type { Alarm, AlarmEvent, AlarmLabels } from '@/services/notifications';

import { ALARM_SOUND_FILE_NAME } from './notificationsConfig';

const CATEGORY_ID = 'dawnAlarm';

/** expo-notifications rounds the date down to a second, and iOS rejects a date in the past. */
const MIN_LEAD_TIME_MS = 2_000;

const EVENT_TYPES: Record<string, AlarmEvent['type'] | undefined> = {
  [DEFAULT_ACTION_IDENTIFIER]: 'opened',
  stop: 'stop',
  snooze: 'snooze',
};

function matchesAlarm({ identifier, content }: NotificationRequest, alarm: Alarm): boolean {
  return identifier === alarm.id && content.title === alarm.title && content.body === alarm.body;
}

async function scheduleAlarm({ id, ringsAtMs, title, body }: Alarm): Promise<void> {
  await scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: { ringsAtMs },
      sound: ALARM_SOUND_FILE_NAME,
      interruptionLevel: 'timeSensitive',
      categoryIdentifier: CATEGORY_ID,
    },
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      date: Math.max(ringsAtMs, Date.now() + MIN_LEAD_TIME_MS),
    },
  });
}

/** Makes one native call for each difference between the pending notifications and `alarms`. */
export async function replaceNotifications(alarms: Alarm[], labels: AlarmLabels): Promise<void> {
  const requests = await getAllScheduledNotificationsAsync();
  for (const request of requests) {
    const isDue = Number(request.content.data?.ringsAtMs) <= Date.now();
    if (isDue || alarms.some((alarm) => matchesAlarm(request, alarm))) continue;
    await cancelScheduledNotificationAsync(request.identifier);
  }
  if (alarms.length === 0) return;

  // JavaScript starts only with a window, so both buttons open the app.
  const options = { opensAppToForeground: true };
  await setNotificationCategoryAsync(CATEGORY_ID, [
    { identifier: 'snooze', buttonTitle: labels.snooze, options },
    { identifier: 'stop', buttonTitle: labels.stop, options },
  ]);
  for (const alarm of alarms) {
    if (!requests.some((request) => matchesAlarm(request, alarm))) await scheduleAlarm(alarm);
  }
}

export function enableForegroundNotifications(): void {
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}

/** Emits the response that launched the app, and each later delivery and response. */
export function observeNotifications(emit: Listener<AlarmEvent>): void {
  function emitLastResponse(): void {
    const response = getLastNotificationResponse();
    if (!response) return;
    // The launch response can also arrive as an event; clearing it emits it once.
    clearLastNotificationResponse();
    const type = EVENT_TYPES[response.actionIdentifier];
    if (type) emit({ type, alarmId: response.notification.request.identifier });
  }

  addNotificationReceivedListener(({ request }) =>
    emit({ type: 'delivered', alarmId: request.identifier }),
  );
  addNotificationResponseReceivedListener(emitLastResponse);
  emitLastResponse();
}
