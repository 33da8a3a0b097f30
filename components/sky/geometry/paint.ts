import { parseHex, serializeHex, type Rgb } from 'culori/fn';

import { interpolate } from '@/domain/math';

import { formatPoint, traceEllipse } from './path';
import type { Gradient, GradientStop, Point, Shape } from './shape';

export const WHITE = '#ffffff';
export const NIGHT_BLACK = '#03050c';
export const LAMP_AMBER = '#ffc46b';

export function mixColors(first: string, second: string, fraction: number): string {
  const start = parseHex(first) as Rgb;
  const end = parseHex(second) as Rgb;
  return serializeHex({
    mode: 'rgb',
    r: interpolate(start.r, end.r, fraction),
    g: interpolate(start.g, end.g, fraction),
    b: interpolate(start.b, end.b, fraction),
  });
}

export function createLinearGradient(start: Point, end: Point, stops: GradientStop[]): Gradient {
  return { kind: 'linear', units: 'userSpaceOnUse', start, end, stops };
}

export function createVerticalGradient(
  top: number,
  bottom: number,
  stops: GradientStop[],
): Gradient {
  return createLinearGradient([0, top], [0, bottom], stops);
}

/** Runs from the top to the bottom of each shape that it paints. */
export function createShapeGradient(stops: GradientStop[]): Gradient {
  return { kind: 'linear', units: 'objectBoundingBox', start: [0, 0], end: [0, 1], stops };
}

export function createRadialGradient(stops: GradientStop[]): Gradient {
  return { kind: 'radial', stops };
}

/** Stops of one colour, with the given opacities evenly spaced. */
export function createFadeStops(color: string, opacities: number[]): GradientStop[] {
  return opacities.map((opacity, index) => [index / (opacities.length - 1), color, opacity]);
}

/** Evenly spaced opaque stops. */
export function createColorStops(...colors: string[]): GradientStop[] {
  return colors.map((color, index) => [index / (colors.length - 1), color]);
}

/** A soft ellipse. `radius` is one value, or one for each axis. */
export function drawGlow(
  center: Point,
  radius: number | Point,
  color: string,
  opacity: number,
  rotationDegrees = 0,
): Shape {
  const [radiusX, radiusY] = typeof radius === 'number' ? [radius, radius] : radius;
  return {
    path: traceEllipse(center, radiusX, radiusY),
    paint: { kind: 'glow', color },
    opacity,
    transform: rotationDegrees
      ? `rotate(${Math.round(rotationDegrees)} ${formatPoint(center)})`
      : undefined,
  };
}
