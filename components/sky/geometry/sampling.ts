import { interpolate } from '@/domain/math';
import type { Random } from '@/dsp/primitives/random';

import type { Box, Point } from './shape';

const NOISE_LATTICE_SIZE = 128;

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
  const lattice = generateItems(NOISE_LATTICE_SIZE, () => random.drawUniform(-1, 1));
  const indexMask = NOISE_LATTICE_SIZE - 1;
  return (x) => {
    const index = Math.floor(x / wavelength);
    const fraction = x / wavelength - index;
    const eased = fraction * fraction * (3 - 2 * fraction);
    return interpolate(lattice[index & indexMask], lattice[(index + 1) & indexMask], eased);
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
    const nextIndex = knots.findIndex(([knotX]) => knotX > x);
    if (nextIndex === 0) return knots[0][1];
    if (nextIndex === -1) return knots[knots.length - 1][1];
    const [startX, startY] = knots[nextIndex - 1];
    const [endX, endY] = knots[nextIndex];
    const fraction = (x - startX) / (endX - startX);
    return interpolate(startY, endY, (fraction + fraction * fraction * (3 - 2 * fraction)) / 2);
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
    const [startX, startY] = points[index - 1];
    const [endX, endY] = points[index];
    const offset = random.drawUniform(-roughness, roughness);
    const [x, y] = interpolatePoints(
      points[index - 1],
      points[index],
      random.drawUniform(0.4, 0.6),
    );
    refined.push([x - (endY - startY) * offset, y + (endX - startX) * offset], points[index]);
  }
  return roughenPolyline(random, refined, roughness, iterations - 1);
}
