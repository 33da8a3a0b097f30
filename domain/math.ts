export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Linear interpolation: `start` at fraction 0 and `end` at fraction 1. */
export function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Geometric interpolation between positive values: linear in decibels, or in octaves. */
export function interpolateGeometrically(start: number, end: number, fraction: number): number {
  return start * (end / start) ** fraction;
}

export function convertDecibelsToGain(decibels: number): number {
  return 10 ** (decibels / 20);
}
