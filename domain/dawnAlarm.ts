import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

import { MINUTE_MS, resolveTimeOnDay, type TimeOfDay } from './time';

export const RISE_RANGE_MIN = { minimum: 10, maximum: 40 };
export const TARGET_VOLUME_RANGE = { minimum: 0.1, maximum: 1 };
export const SNOOZE_MIN = 9;
export const SNOOZE_DURATION_MS = SNOOZE_MIN * MINUTE_MS;
export const RING_DURATION_MS = 15 * MINUTE_MS;

export interface DawnSettings {
  enabled: boolean;
  time: TimeOfDay;
  /** Wake days, 0 (Sunday) to 6. No days means once. */
  days: number[];
  riseMin: number;
  targetVolume: number;
}

export interface DawnAlarm extends DawnSettings {
  /** The prefix of the ids of the scheduled notifications. Null while none is scheduled. */
  notificationId: string | null;
  /**
   * The first local date, "yyyy-MM-dd", that has not rung yet. It is a date and not an instant, so
   * that the alarm follows a change of time zone and a repeated hour rings once.
   */
  pendingDate: string | null;
  /** ISO time at which a snoozed alarm rings again. */
  snoozedUntil: string | null;
}

export function isAlarmSet(alarm: DawnAlarm): boolean {
  return alarm.enabled || alarm.snoozedUntil !== null;
}

/** Makes the next occurrence after `nowMs` the pending one. */
export function armAlarm(alarm: DawnAlarm, nowMs: number): DawnAlarm {
  if (!alarm.enabled) return { ...alarm, pendingDate: null };
  const today = startOfDay(nowMs);
  const day = resolveTimeOnDay(today, alarm.time) > nowMs ? today : addDays(today, 1);
  return { ...alarm, pendingDate: formatDate(day) };
}

/** True when the clock was set back past the day that last rang, which would skip mornings. */
function isPendingDateInvalid({ pendingDate }: DawnAlarm, nowMs: number): boolean {
  return pendingDate !== null && differenceInCalendarDays(parseISO(pendingDate), nowMs) > 1;
}

/** The first `count` wake times that have not rung yet. The first may be in the past. */
export function listWakeTimesMs(alarm: DawnAlarm, count: number): number[] {
  if (!alarm.enabled || alarm.pendingDate === null) return [];
  const firstDay = parseISO(alarm.pendingDate);
  if (alarm.days.length === 0) return [resolveTimeOnDay(firstDay, alarm.time)];

  const wakeTimesMs: number[] = [];
  for (let dayOffset = 0; wakeTimesMs.length < count; dayOffset += 1) {
    const day = addDays(firstDay, dayOffset);
    if (alarm.days.includes(day.getDay())) wakeTimesMs.push(resolveTimeOnDay(day, alarm.time));
  }
  return wakeTimesMs;
}

/** The next wake time, unless it is after `latestMs`. */
export function getNextWakeMs(alarm: DawnAlarm, latestMs: number): number | null {
  const [wakeMs] = listWakeTimesMs(alarm, 1);
  return wakeMs !== undefined && wakeMs <= latestMs ? wakeMs : null;
}

/**
 * Marks the snooze and every wake time up to `nowMs` as rung. `dueMs` is the latest of them that
 * may ring, else null. Returns the same `alarm` object while nothing is due.
 */
export function advanceAlarm(
  previousAlarm: DawnAlarm,
  accessEndMs: number,
  nowMs: number,
): { alarm: DawnAlarm; dueMs: number | null } {
  let alarm = isPendingDateInvalid(previousAlarm, nowMs)
    ? armAlarm(previousAlarm, nowMs)
    : previousAlarm;
  let dueMs: number | null = null;
  if (alarm.snoozedUntil !== null && Date.parse(alarm.snoozedUntil) <= nowMs) {
    dueMs = Date.parse(alarm.snoozedUntil);
    alarm = { ...alarm, snoozedUntil: null };
  }

  let wakeMs = getNextWakeMs(alarm, nowMs);
  while (wakeMs !== null) {
    if (wakeMs <= accessEndMs) dueMs = Math.max(wakeMs, dueMs ?? wakeMs);
    alarm = completeOccurrence(alarm, wakeMs);
    wakeMs = getNextWakeMs(alarm, nowMs);
  }
  return { alarm, dueMs };
}

/** Records that the occurrence at `wakeMs` has passed. An alarm with no days switches off. */
function completeOccurrence(alarm: DawnAlarm, wakeMs: number): DawnAlarm {
  if (alarm.days.length === 0) return { ...alarm, enabled: false, pendingDate: null };
  return { ...alarm, pendingDate: formatDate(addDays(wakeMs, 1)) };
}

function formatDate(day: Date): string {
  return lightFormat(day, 'yyyy-MM-dd');
}
