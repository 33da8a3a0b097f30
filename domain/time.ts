import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 24 * 60;

/** A local time as "HH:mm". */
export type TimeOfDay = string;

export function getMinuteOfDay(time: TimeOfDay): number {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

/** Wraps `minuteOfDay` into one day, so -1 gives "23:59". */
export function createTimeOfDay(minuteOfDay: number): TimeOfDay {
  const wrapped = ((minuteOfDay % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return `${padDigits(Math.floor(wrapped / 60))}:${padDigits(wrapped % 60)}`;
}

export function getTimeOfDay(timeMs: number): TimeOfDay {
  const date = new Date(timeMs);
  return createTimeOfDay(date.getHours() * 60 + date.getMinutes());
}

/**
 * The instant of `time` on the local day of `day`. A time that daylight saving skips gives the
 * next valid minute, and a repeated time gives its first occurrence.
 */
export function resolveTimeOnDay(day: Date, time: TimeOfDay): number {
  for (let minute = getMinuteOfDay(time); ; minute += 1) {
    const timeMs = new Date(day.getFullYear(), day.getMonth(), day.getDate(), 0, minute).getTime();
    if (getTimeOfDay(timeMs) === createTimeOfDay(minute)) return timeMs;
  }
}

export function getNextNoonMs(afterMs: number): number {
  const noon = set(startOfDay(afterMs), { hours: 12 });
  return (noon.getTime() > afterMs ? noon : addDays(noon, 1)).getTime();
}

/** "mm:ss", or "h:mm:ss" from one hour. Rounds up, so it reads 00:00 only at the end. */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = padDigits(Math.floor(totalSeconds / 60) % 60);
  const seconds = padDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${minutes}:${seconds}` : `${minutes}:${seconds}`;
}

function padDigits(value: number): string {
  return String(value).padStart(2, '0');
}
