// Worklets capture their dependencies when they are defined, so each follows those that it calls.

/** Eases from 0 to 1 as `value` goes from `start` to `end`, and holds outside that range. */
export function computeSmoothStep(start: number, end: number, value: number): number {
  'worklet';
  if (value <= start) return 0;
  if (value >= end) return 1;
  const fraction = (value - start) / (end - start);
  return fraction * fraction * (3 - 2 * fraction);
}

/** Eases from 0 at time 0 to 1 at `peakTime`, and back to 0 at `endTime`. */
export function computeEnvelope(time: number, peakTime: number, endTime: number): number {
  'worklet';
  return computeSmoothStep(0, peakTime, time) * (1 - computeSmoothStep(peakTime, endTime, time));
}

/** A pseudorandom value in [−1, 1) for a pair of integers. */
export function hashIntegers(first: number, second: number): number {
  'worklet';
  let hash = Math.imul(first, 0x9e3779b1) ^ Math.imul(second + 1, 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 15), 0xc2b2ae35);
  hash = Math.imul(hash ^ (hash >>> 13), 0x27d4eb2f);
  return (hash ^ (hash >>> 16)) / 2 ** 31;
}

/** Oscillates within ±1 about once a cycle. Its partials are incommensurate, so it never repeats. */
export function computeOscillation(cycles: number, seed: number): number {
  'worklet';
  const angle = 2 * Math.PI * cycles;
  return (
    0.55 * Math.sin(angle + seed) +
    0.25 * Math.sin(angle * 1.618034 + seed * 2.3) +
    0.2 * Math.sin(angle * 0.414214 + seed * 4.1)
  );
}
