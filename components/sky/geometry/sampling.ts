import { interpolate } from '@/domain/math';
import { createRandom, type Random } from '@/dsp/primitives/random';

import type { Box, Point } from './shape';

const NOISE_LATTICE_SIZE = 512;
const latticeRandom = createRandom(1);
const NOISE_LATTICE = Array.from({ length: NOISE_LATTICE_SIZE }, () =>
  latticeRandom.drawUniform(-1, 1),
);

/** Builds `count` items, rounded. `fraction` runs from 0 for the first to 1 for the last. */
export function generateItems<Item>(
  count: number,
  createItem: (fraction: number, index: number) => Item,
): Item[] {
  const length = Math.round(count);
  const items: Item[] = [];
  for (let index = 0; index < length; index++) {
    items.push(createItem(length > 1 ? index / (length - 1) : 0.5, index));
  }
  return items;
}

/** Bell-shaped in (−1, 1), with a standard deviation of 1/3. */
export function drawBellValue(random: Random): number {
  return (random.drawFraction() + random.drawFraction() + random.drawFraction()) / 1.5 - 1;
}

export function drawPointInBox(random: Random, box: Box, margin = 0): Point {
  return [
    random.drawUniform(box.x + margin, box.x + box.width - margin),
    random.drawUniform(box.y + margin, box.y + box.height - margin),
  ];
}

/** Smooth value noise in [−1, 1], with features about `wavelength` apart. */
export function createNoise(random: Random, wavelength: number): (x: number) => number {
  const offset = random.drawInteger(0, NOISE_LATTICE_SIZE);
  const indexMask = NOISE_LATTICE_SIZE - 1;
  return (x) => {
    const position = x / wavelength + offset;
    const index = Math.floor(position);
    const fraction = position - index;
    const eased = fraction * fraction * (3 - 2 * fraction);
    return (
      NOISE_LATTICE[index & indexMask] * (1 - eased) +
      NOISE_LATTICE[(index + 1) & indexMask] * eased
    );
  };
}

export function interpolatePoints(start: Point, end: Point, fraction: number): Point {
  return [interpolate(start[0], end[0], fraction), interpolate(start[1], end[1], fraction)];
}

/** The point at `fraction` of a polyline's vertex count. */
export function samplePolyline(points: Point[], fraction: number): Point {
  const position = fraction * (points.length - 1);
  const index = Math.min(Math.floor(position), points.length - 2);
  return interpolatePoints(points[index], points[index + 1], position - index);
}

/** Samples the Bézier curve of any degree that has the given control points. */
export function sampleBezier(controlPoints: Point[], count: number): Point[] {
  const evaluate = (points: Point[], fraction: number): Point =>
    points.length === 1
      ? points[0]
      : evaluate(
          points.slice(1).map((point, index) => interpolatePoints(points[index], point, fraction)),
          fraction,
        );
  return generateItems(count, (fraction) => evaluate(controlPoints, fraction));
}

/** Samples `getY` from `left` to `right`, about every `step`. */
export function sampleProfile(
  left: number,
  right: number,
  step: number,
  getY: (x: number) => number,
): Point[] {
  return generateItems((right - left) / step + 2, (fraction) => {
    const x = interpolate(left, right, fraction);
    return [x, getY(x)];
  });
}

/** A smooth y(x) through `knots`, which ascend in x. It is level beyond the first and the last. */
export function createProfile(knots: Point[]): (x: number) => number {
  return (x) => {
    const nextIndex = knots.findIndex((knot) => knot[0] > x);
    if (nextIndex === 0) return knots[0][1];
    if (nextIndex === -1) return knots[knots.length - 1][1];
    const start = knots[nextIndex - 1];
    const end = knots[nextIndex];
    const fraction = (x - start[0]) / (end[0] - start[0]);
    return interpolate(start[1], end[1], (fraction + fraction * fraction * (3 - 2 * fraction)) / 2);
  };
}

/** Midpoint displacement. `roughness` is the largest offset relative to a segment's length. */
export function roughenPolyline(
  random: Random,
  points: Point[],
  roughness: number,
  iterations: number,
): Point[] {
  if (iterations === 0) return points;
  const refined = [points[0]];
  for (let index = 1; index < points.length; index++) {
    const start = points[index - 1];
    const end = points[index];
    const offset = random.drawUniform(-roughness, roughness);
    const middle = interpolatePoints(start, end, random.drawUniform(0.4, 0.6));
    refined.push(
      [middle[0] - (end[1] - start[1]) * offset, middle[1] + (end[0] - start[0]) * offset],
      end,
    );
  }
  return roughenPolyline(random, refined, roughness, iterations - 1);
}
