import {
  createColorStops,
  createFadeStops,
  createLinearGradient,
  createRadialGradient,
  createShapeGradient,
  drawGlow,
  mixColors,
  NIGHT_BLACK,
} from '@/components/sky/geometry/paint';
import {
  traceBlob,
  traceEllipse,
  tracePolyline,
  traceRibbon,
} from '@/components/sky/geometry/path';
import { drawBellValue, generateItems } from '@/components/sky/geometry/sampling';
import type { Point, Shape } from '@/components/sky/geometry/shape';
import { drawStars } from '@/components/sky/geometry/stars';
import { getTerrainColor } from '@/components/sky/landscape/terrainColors';
import type { SkyPalette } from '@/domain/skyPalette';
import type { Random } from '@/dsp/primitives/random';

// The camp's shapes are drawn around the origin, which is the ground under the fire or the tent.

export const FIRE_ORANGE = '#ff7a26';
export const FIRE_YELLOW = '#ffd27a';
const CHARCOAL = '#120a0c';

/** One tongue of flame: a round belly that narrows along an S-curve to its tip. */
export function traceFlame(
  random: Random,
  [x, y]: Point,
  width: number,
  height: number,
  lean: number,
): string {
  const curl = width * random.drawUniform(0.2, 0.42) * (random.drawFraction() < 0.5 ? -1 : 1);
  const spine = generateItems(18, (fraction): Point => [
    x + curl * fraction * Math.sin(fraction * 6.2) + lean * height * fraction ** 1.6,
    y - height * fraction,
  ]);
  return traceRibbon(
    spine,
    width,
    (fraction) => 2.3 * Math.sqrt(fraction + 0.02) * (1 - fraction) ** 1.45,
  );
}

function drawLog(start: Point, end: Point, width: number): Shape[] {
  const path = tracePolyline([start, end]);
  const rim = tracePolyline([start, end].map(([x, y]): Point => [x, y - width * 0.36]));
  return [
    { path, paint: CHARCOAL, strokeWidth: width },
    {
      path: rim,
      paint: createLinearGradient(start, end, createFadeStops(FIRE_ORANGE, [0.12, 0.5, 0.95])),
      strokeWidth: width * 0.24,
    },
  ];
}

function drawStone(random: Random, [x, y]: Point, radius: number): Shape {
  const outline = generateItems(7, (_, index): Point => {
    const angle = (index * 2 * Math.PI) / 7;
    const reach = radius * random.drawUniform(0.85, 1.3);
    return [x + reach * Math.cos(angle), y + reach * 0.68 * Math.sin(angle)];
  });
  return {
    path: traceBlob(outline),
    paint: createShapeGradient([
      [0, '#b85a26'],
      [0.3, '#3a1c16'],
      [0.8, CHARCOAL],
    ]),
  };
}

/** The logs, coals and ring of stones in front of the flames. */
export function drawHearth(random: Random): Shape[] {
  return [
    drawGlow([0, 0], [36, 11], FIRE_ORANGE, 1),
    drawGlow([0, -1], [20, 6], FIRE_YELLOW, 1),
    ...drawLog([-25, 0], [-6, -8], 4.6),
    ...drawLog([26, 0], [3, -10], 4.6),
    ...drawLog([-15, 4], [5, -4], 4.4),
    ...drawLog([17, 4], [8, -1], 4),
    ...drawStars(
      46,
      FIRE_YELLOW,
      () => [20 * drawBellValue(random), 1 + 5 * drawBellValue(random)],
      1.4,
    ),
    ...generateItems(9, (fraction) => {
      const angle = Math.PI * (1 - fraction);
      return drawStone(
        random,
        [32 * Math.cos(angle), 2 + 7 * Math.sin(angle)],
        random.drawUniform(4, 5.8),
      );
    }),
  ];
}

/** A ridge tent with sagging canvas, lit by the fire on its left and by a lantern inside. */
export function drawTent(palette: SkyPalette): Shape[] {
  const shadow = getTerrainColor(palette, 0.84);
  const getCanvasColor = (light: number): string => mixColors(shadow, '#f0803c', light);
  const side = 'M0 -44Q24 -37 48 -39Q58 -18 76 -5Q52 -3 30 2Q11 -17 0 -44Z';
  const front = 'M0 -44Q-9 -18 -27 0Q2 3 30 2Q11 -17 0 -44Z';
  return [
    drawGlow([40, 2], [62, 9], NIGHT_BLACK, 0.9),
    {
      path: side,
      paint: createLinearGradient(
        [8, -14],
        [66, -26],
        createColorStops(getCanvasColor(0.4), getCanvasColor(0.16), getCanvasColor(0.04)),
      ),
    },
    drawGlow([36, -15], [19, 17], FIRE_ORANGE, 0.22),
    {
      path: 'M16 -40Q26 -17 45 -1M32 -38Q42 -18 61 -4',
      paint: shadow,
      strokeWidth: 0.6,
      opacity: 0.55,
    },
    {
      path: front,
      paint: createLinearGradient(
        [-24, 0],
        [26, -14],
        createColorStops(getCanvasColor(0.74), getCanvasColor(0.5), getCanvasColor(0.3)),
      ),
    },
    {
      path: 'M0 -37Q-3 -14 -13 1L14 2Q4 -14 0 -37Z',
      paint: createShapeGradient(createColorStops('#2a120c', '#8a3e18', '#f2a24e')),
    },
    drawGlow([1, -5], 12, FIRE_YELLOW, 0.7),
    { path: 'M0 -37Q-3 -14 -13 1L-17 -7Q-6 -16 0 -37Z', paint: getCanvasColor(0.9) },
    { path: 'M0 -37Q4 -14 14 2L18 -6Q7 -16 0 -37Z', paint: getCanvasColor(0.18) },
    {
      path: 'M0 -48V-43M48 -42V-39M0 -44Q24 -37 48 -39',
      paint: getCanvasColor(0.45),
      strokeWidth: 0.9,
    },
    {
      path: 'M0 -45Q-18 -16 -41 4M48 -40Q68 -16 90 -3',
      paint: getCanvasColor(0.6),
      strokeWidth: 0.45,
      opacity: 0.6,
    },
  ];
}

/** A fallen trunk to sit on, lit from the right. */
export function drawSeat(): Shape[] {
  return [
    drawGlow([-6, 5], [38, 6], NIGHT_BLACK, 0.9),
    {
      path: 'M-26 -7L20 -9Q24 -3 20 3L-26 4Q-30 -2 -26 -7ZM-8 -7l-4 -7l3 -1l6 7Z',
      paint: createLinearGradient(
        [-26, 0],
        [20, 0],
        createColorStops(CHARCOAL, '#23120f', '#5a2a16'),
      ),
    },
    {
      path: 'M-14 -4L14 -5.5M-4 -1L16 -2M-18 1L8 0.5',
      paint: CHARCOAL,
      strokeWidth: 0.6,
      opacity: 0.7,
    },
    {
      path: traceEllipse([20, -3], 3, 6),
      paint: createRadialGradient(createColorStops('#8a4520', '#c9773a', '#8a4520')),
    },
  ];
}
