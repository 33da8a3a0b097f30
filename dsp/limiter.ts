import type { Bus } from './primitives/bus';

/** The limiter curve spans inputs from −LIMITER_HEADROOM to +LIMITER_HEADROOM. */
export const LIMITER_HEADROOM = 4;

/** Samples up to this magnitude pass unchanged. */
const KNEE_LEVEL = 0.7;
const KNEE_RANGE = 1 - KNEE_LEVEL;
const CURVE_POINTS_PER_POLARITY = 2048;

/** Soft limiter: linear up to the knee, then bends towards ±1 with a continuous slope. */
export function limitSample(sample: number): number {
  const excess = Math.abs(sample) - KNEE_LEVEL;
  if (excess <= 0) return sample;
  return Math.sign(sample) * (KNEE_LEVEL + KNEE_RANGE * Math.tanh(excess / KNEE_RANGE));
}

/** Limits the current quantum in place: for a sound whose random peaks have no upper bound. */
export function limitBus({
  left,
  right,
  frameCount,
}: Pick<Bus, 'left' | 'right' | 'frameCount'>): void {
  const kneePower = KNEE_LEVEL * KNEE_LEVEL;
  for (let index = 0; index < frameCount; index++) {
    const leftSample = left[index];
    const rightSample = right[index];
    if (leftSample * leftSample + rightSample * rightSample > kneePower) {
      left[index] = limitSample(leftSample);
      right[index] = limitSample(rightSample);
    }
  }
}

/**
 * Samples `limitSample` for a WaveShaperNode whose input is divided by LIMITER_HEADROOM.
 * The length is odd, so that silence maps to exactly zero.
 */
export function createLimiterCurve(): Float32Array {
  return Float32Array.from({ length: 2 * CURVE_POINTS_PER_POLARITY + 1 }, (_, index) =>
    limitSample(LIMITER_HEADROOM * (index / CURVE_POINTS_PER_POLARITY - 1)),
  );
}
