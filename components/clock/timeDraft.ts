import { createTimeOfDay, getMinuteOfDay, type TimeOfDay } from '@/domain/time';
import { parseWholeNumber } from '@/domain/wholeNumber';

const MINUTE_STEP = 5;

/** A time as it is being typed. */
export interface TimeDraft {
  hourText: string;
  minuteText: string;
  /** Null on a 24-hour clock. */
  period: 'am' | 'pm' | null;
}

export type StepDirection = 1 | -1;

export function createTimeDraft(time: TimeOfDay, uses24HourClock: boolean): TimeDraft {
  const [hourText, minuteText] = time.split(':');
  if (uses24HourClock) return { hourText, minuteText, period: null };
  const hour = Math.floor(getMinuteOfDay(time) / 60);
  return { hourText: String(hour % 12 || 12), minuteText, period: hour < 12 ? 'am' : 'pm' };
}

/** Returns 0 to 23, or null. A 12-hour clock also accepts 0 and 13 to 23, ignoring `period`. */
export function parseHour({ hourText, period }: TimeDraft): number | null {
  const hour = parseWholeNumber(hourText);
  if (hour === null || hour > 23) return null;
  if (period === null || hour === 0 || hour > 12) return hour;
  return (hour % 12) + (period === 'pm' ? 12 : 0);
}

export function parseMinute({ minuteText }: TimeDraft): number | null {
  const minute = parseWholeNumber(minuteText);
  return minute !== null && minute < 60 ? minute : null;
}

export function parseTimeDraft(draft: TimeDraft): TimeOfDay | null {
  const hour = parseHour(draft);
  const minute = parseMinute(draft);
  return hour === null || minute === null ? null : createTimeOfDay(hour * 60 + minute);
}

/** Rewrites a valid draft in the clock's own notation, so that "19" and "5" read 7:05 pm. */
export function normalizeTimeDraft(draft: TimeDraft): TimeDraft {
  const time = parseTimeDraft(draft);
  return time === null ? draft : createTimeDraft(time, draft.period === null);
}

/** Moves one hour, across noon and midnight. An invalid hour counts as 0. */
export function stepHour(draft: TimeDraft, direction: StepDirection): TimeDraft {
  const time = createTimeOfDay(((parseHour(draft) ?? 0) + direction) * 60);
  return { ...createTimeDraft(time, draft.period === null), minuteText: draft.minuteText };
}

/** Moves to the adjacent multiple of `MINUTE_STEP`, within the hour. An invalid minute counts as 0. */
export function stepMinute(draft: TimeDraft, direction: StepDirection): TimeDraft {
  const stepCount = (parseMinute(draft) ?? 0) / MINUTE_STEP;
  const nextStepCount = direction === 1 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  const { minuteText } = createTimeDraft(createTimeOfDay(nextStepCount * MINUTE_STEP), true);
  return { ...draft, minuteText };
}
