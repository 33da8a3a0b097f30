import { clamp, convertDecibelsToGain, interpolateGeometrically } from './math';

/** The quietest gain of a fade, since a line in decibels cannot reach zero. */
const MINIMUM_FADE_GAIN = convertDecibelsToGain(-60);

/** A change of gain that is linear in decibels. It holds `toGain` after `endMs`. */
export interface Ramp {
  fromGain: number;
  toGain: number;
  startMs: number;
  endMs: number;
}

/** The fraction of the interval that has passed, 0 to 1. An empty interval is complete. */
export function getProgress(startMs: number, endMs: number, nowMs: number): number {
  return endMs <= startMs ? 1 : clamp((nowMs - startMs) / (endMs - startMs), 0, 1);
}

export function getRampGain({ fromGain, toGain, startMs, endMs }: Ramp, nowMs: number): number {
  const progress = getProgress(startMs, endMs, nowMs);
  if (progress === 1) return toGain;
  return interpolateGeometrically(Math.max(fromGain, MINIMUM_FADE_GAIN), toGain, progress);
}

export function createConstantRamp(gain: number): Ramp {
  return { fromGain: gain, toGain: gain, startMs: 0, endMs: 0 };
}

/** Continues from the present gain towards `toGain`. A ramp already heading there is unchanged. */
export function redirectRamp(ramp: Ramp, toGain: number, durationMs: number, nowMs: number): Ramp {
  if (ramp.toGain === toGain) return ramp;
  return { fromGain: getRampGain(ramp, nowMs), toGain, startMs: nowMs, endMs: nowMs + durationMs };
}

/** Fades a level to `toGain`, or, when that is zero, to -60 dB and then to zero in one second. */
export function getFadeGain(toGain: number, startMs: number, endMs: number, nowMs: number): number {
  const ramp = { fromGain: 1, toGain: Math.max(toGain, MINIMUM_FADE_GAIN), startMs, endMs };
  const lastSecondGain = toGain === 0 ? 1 - getProgress(endMs - 1000, endMs, nowMs) : 1;
  return getRampGain(ramp, nowMs) * lastSecondGain;
}
