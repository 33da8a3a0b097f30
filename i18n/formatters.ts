import type { TFunction } from 'i18next';

import { getMinuteOfDay, getTimeOfDay, MINUTE_MS, type TimeOfDay } from '@/domain/time';

export interface ClockParts {
  /** "6:45", or "06:45" on a 24-hour clock. */
  clock: string;
  /** "am" or "pm", or null on a 24-hour clock. */
  period: string | null;
}

export interface Formatters {
  uses24HourClock: boolean;
  /** Whether the language writes the period before the digits, as Japanese does. */
  isPeriodFirst: boolean;
  /** `time` is an instant in milliseconds, or a time of day. */
  getClockParts(time: number | TimeOfDay): ClockParts;
  formatTime(time: number | TimeOfDay): string;
  /** "45 min" or "8 h 3 min", rounded up to a minute. */
  formatDuration(durationMs: number): string;
  formatPercent(fraction: number): string;
  /** `weekday` 0 is Sunday. */
  formatWeekday(weekday: number, width: 'narrow' | 'short' | 'long'): string;
  /** "Monday, January 18". */
  formatDate(timeMs: number): string;
}

/** A Sunday, at local noon. */
const REFERENCE_SUNDAY = { year: 2023, monthIndex: 0, day: 1, hour: 12 };

export function createFormatters(
  t: TFunction,
  language: string,
  uses24HourClock: boolean,
): Formatters {
  // Countdowns and clocks use Latin digits in every language, so other numbers do too.
  const locale = `${language}-u-nu-latn`;
  let percentFormat: Intl.NumberFormat | undefined;

  function getClockParts(time: number | TimeOfDay): ClockParts {
    const timeOfDay = typeof time === 'number' ? getTimeOfDay(time) : time;
    if (uses24HourClock) return { clock: timeOfDay, period: null };
    const hours = Math.floor(getMinuteOfDay(timeOfDay) / 60);
    return {
      clock: `${hours % 12 || 12}:${timeOfDay.slice(3)}`,
      period: hours < 12 ? t('time.am') : t('time.pm'),
    };
  }

  return {
    uses24HourClock,
    isPeriodFirst: !t('time.twelveHour', { clock: '0', period: 'p' }).startsWith('0'),
    getClockParts,
    formatTime(time) {
      const { clock, period } = getClockParts(time);
      return period === null ? clock : t('time.twelveHour', { clock, period });
    },
    formatDuration(durationMs) {
      const totalMinutes = Math.ceil(durationMs / MINUTE_MS);
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      if (hours === 0) return t('time.minutes', { minutes });
      if (minutes === 0) return t('time.hours', { hours });
      return t('time.hoursAndMinutes', { hours, minutes });
    },
    formatPercent(fraction) {
      percentFormat ??= new Intl.NumberFormat(locale, { style: 'percent' });
      return percentFormat.format(fraction);
    },
    formatWeekday(weekday, width) {
      const { year, monthIndex, day, hour } = REFERENCE_SUNDAY;
      const date = new Date(year, monthIndex, day + weekday, hour);
      return date.toLocaleDateString(locale, { weekday: width });
    },
    formatDate: (timeMs) =>
      new Date(timeMs).toLocaleDateString(locale, {
        weekday: 'long',
        month: 'long',
        day: 'numeric',
      }),
  };
}
