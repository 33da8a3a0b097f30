import { convertVolumeToPosition } from '@/domain/gain';
import { clamp, interpolate } from '@/domain/math';
import { createTimerSchedule, getScheduledGain, type TimerSettings } from '@/domain/timer';

/** The deadline's position on the time axis. The rest of the axis stands for the night after it. */
export const END_X = 0.7;
/** The axis is not to scale: the hold and the fade both keep room for their labels. */
const FADE_START_X_RANGE = { minimum: 0.28, maximum: 0.48 };
const FADE_SEGMENT_COUNT = 32;

/** Both coordinates run from 0 to 1. `level` has the taper of the volume slider. */
export interface CurvePoint {
  x: number;
  level: number;
}

export interface CurveGeometry {
  points: CurvePoint[];
  /** 0 once the fade has begun. */
  fadeStartX: number;
  finalLevel: number;
}

/** The volume from `nowMs` onwards, of a timer that starts at `startMs`. */
export function createCurveGeometry(
  settings: TimerSettings,
  startMs: number,
  nowMs: number,
): CurveGeometry {
  const { fadeStartMs, endMs } = createTimerSchedule(settings, startMs);
  const { minimum, maximum } = FADE_START_X_RANGE;
  const holdMs = fadeStartMs - nowMs;
  const fadeStartX = holdMs > 0 ? clamp((END_X * holdMs) / (endMs - nowMs), minimum, maximum) : 0;

  const fadePoints = Array.from({ length: FADE_SEGMENT_COUNT + 1 }, (_, index) => {
    const fraction = index / FADE_SEGMENT_COUNT;
    const timeMs = interpolate(Math.max(fadeStartMs, nowMs), endMs, fraction);
    const level = convertVolumeToPosition(getScheduledGain(settings, startMs, timeMs));
    return { x: interpolate(fadeStartX, END_X, fraction), level };
  });
  const finalLevel = fadePoints[FADE_SEGMENT_COUNT].level;
  const points = [{ x: 0, level: fadePoints[0].level }, ...fadePoints, { x: 1, level: finalLevel }];
  return { points, fadeStartX, finalLevel };
}
