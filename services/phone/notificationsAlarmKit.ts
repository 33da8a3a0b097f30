import { SNOOZE_DURATION_MS } from '@/domain/dawnAlarm';
import type { AlarmKitModule, ScheduledAlarm } from '@/modules/alarm-kit';
import type { Alarm, AlarmLabels } from '@/services/notifications';

import { ALARM_SOUND_FILE_NAME } from './notificationsConfig';

/** Dawn's 56 dates less a withdrawn one. The last date's body asks the user to open the app. */
const FULL_SCHEDULE_MIN_LENGTH = 55;

function serializeRequests(alarms: Alarm[], labels: AlarmLabels): string[] {
  const lastIndex = alarms.length >= FULL_SCHEDULE_MIN_LENGTH ? alarms.length - 1 : null;
  return alarms.map(({ id, ringsAtMs, title, body }, index) =>
    JSON.stringify({
      id,
      ringsAtMs,
      // An AlarmKit alert has no body.
      title: index === lastIndex ? body : title,
      stopLabel: labels.stop,
      snoozeLabel: labels.snooze,
      soundFileName: ALARM_SOUND_FILE_NAME,
      snoozeDurationMs: SNOOZE_DURATION_MS,
    }),
  );
}

/** Makes one native call for each difference between the scheduled alarms and `requests`. */
async function applyRequests(alarmKit: AlarmKitModule, requests: string[]): Promise<void> {
  const scheduledAlarms = await alarmKit.getScheduledAlarms();
  const nowMs = Date.now();
  const obsoleteAlarms = scheduledAlarms
    // An alarm that is due stays, since it is about to ring.
    .filter(({ firesAtMs, requestJson }) => firesAtMs > nowMs && !requests.includes(requestJson))
    .sort((first, second) => first.firesAtMs - second.firesAtMs);
  const missingRequests = requests.filter(
    (request) => !scheduledAlarms.some(({ requestJson }) => requestJson === request),
  );
  const isImminent = ({ firesAtMs }: ScheduledAlarm): boolean =>
    firesAtMs <= nowMs + SNOOZE_DURATION_MS;

  for (const alarm of obsoleteAlarms.filter((alarm) => !isImminent(alarm))) {
    await alarmKit.cancelAlarm(alarm.systemId);
  }
  try {
    for (const request of missingRequests) await alarmKit.scheduleAlarm(request);
  } finally {
    // iOS can suspend the app soon after Snooze, so that alarm stays until it has a replacement.
    for (const alarm of obsoleteAlarms.filter(isImminent)) {
      await alarmKit.cancelAlarm(alarm.systemId);
    }
  }
}

/**
 * Gives AlarmKit as many of `alarms` as it accepts, and returns the rest. Its limit is
 * undocumented. `alarms` is sorted by time, so the earliest have priority.
 */
export async function replaceAlarmKitAlarms(
  alarmKit: AlarmKitModule,
  alarms: Alarm[],
  labels: AlarmLabels,
): Promise<Alarm[]> {
  const requests = serializeRequests(alarms, labels);
  try {
    await applyRequests(alarmKit, requests);
    return [];
  } catch (error) {
    console.warn('AlarmKit refused an alarm; notifications cover the remainder.', error);
  }

  const capacity = (await alarmKit.getScheduledAlarms()).length;
  await applyRequests(alarmKit, requests.slice(0, capacity)).catch((error: unknown) => {
    console.warn(`AlarmKit refused one of the earliest ${capacity} alarms.`, error);
  });
  const accepted = (await alarmKit.getScheduledAlarms()).map(({ requestJson }) => requestJson);
  return alarms.filter((_, index) => !accepted.includes(requests[index]));
}
