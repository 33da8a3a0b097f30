import { getFadeGain } from './ramp';
import { MINUTE_MS } from './time';
import { parseWholeNumber } from './wholeNumber';

export const DURATION_OPTIONS_MIN = [15, 30, 45, 60, 90];
export const DURATION_RANGE_MIN = { minimum: 5, maximum: 720 };
export const FADE_OPTIONS_MIN = [5, 10, 20, 30];
export const FLOOR_LEVEL_RANGE = { minimum: 0.05, maximum: 0.4 };

export const TIMER_STATUSES = ['idle', 'running', 'fading', 'floor', 'ended'] as const;
export type TimerStatus = (typeof TIMER_STATUSES)[number];

export interface TimerSettings {
  durationMin: number;
  endMode: 'fade' | 'floor';
  fadeMin: number;
  /** Multiplier on the master volume after the deadline, in floor mode. */
  floorLevel: number;
}

export interface TimerState extends TimerSettings {
  status: TimerStatus;
  /** ISO time. Null while idle. */
  startedAt: string | null;
  watchWindDown: boolean;
}

export interface TimerSchedule {
  startMs: number;
  fadeStartMs: number;
  endMs: number;
}

export function startTimer(timer: TimerState, settings: TimerSettings, nowMs: number): TimerState {
  const startedAt = new Date(nowMs).toISOString();
  return advanceTimer({ ...timer, ...settings, status: 'running', startedAt }, nowMs);
}

export function cancelTimer(timer: TimerState): TimerState {
  return { ...timer, status: 'idle', startedAt: null };
}

export function createTimerSchedule(settings: TimerSettings, startMs: number): TimerSchedule {
  const endMs = startMs + settings.durationMin * MINUTE_MS;
  const fadeMs = Math.min(settings.fadeMin, settings.durationMin) * MINUTE_MS;
  return { startMs, fadeStartMs: endMs - fadeMs, endMs };
}

/** The schedule of a timer that is counting down, else null. */
export function getCountdownSchedule(timer: TimerState): TimerSchedule | null {
  const isCountingDown = timer.status === 'running' || timer.status === 'fading';
  if (!isCountingDown || timer.startedAt === null) return null;
  return createTimerSchedule(timer, Date.parse(timer.startedAt));
}

/** Returns the same object while the status is unchanged. */
export function advanceTimer(timer: TimerState, nowMs: number): TimerState {
  const schedule = getCountdownSchedule(timer);
  if (schedule === null) return timer;

  let status: TimerStatus = 'running';
  if (nowMs >= schedule.endMs) status = timer.endMode === 'floor' ? 'floor' : 'ended';
  else if (nowMs >= schedule.fadeStartMs) status = 'fading';
  return status === timer.status ? timer : { ...timer, status };
}

/** The gain at `timeMs` of a timer that starts at `startMs`. */
export function getScheduledGain(settings: TimerSettings, startMs: number, timeMs: number): number {
  const { fadeStartMs, endMs } = createTimerSchedule(settings, startMs);
  return getFadeGain(getFinalGain(settings), fadeStartMs, endMs, timeMs);
}

export function getTimerGain(timer: TimerState, nowMs: number): number {
  if (timer.startedAt === null) return 1;
  if (timer.status === 'floor' || timer.status === 'ended') return getFinalGain(timer);
  return getScheduledGain(timer, Date.parse(timer.startedAt), nowMs);
}

/** Returns null unless `text` is a whole number of minutes within `DURATION_RANGE_MIN`. */
export function parseDurationMin(text: string): number | null {
  const durationMin = parseWholeNumber(text);
  if (durationMin === null) return null;
  const { minimum, maximum } = DURATION_RANGE_MIN;
  return durationMin >= minimum && durationMin <= maximum ? durationMin : null;
}

function getFinalGain(settings: TimerSettings): number {
  return settings.endMode === 'floor' ? settings.floorLevel : 0;
}
