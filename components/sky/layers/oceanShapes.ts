import {
  createFadeStops,
  createShapeGradient,
  createVerticalGradient,
  mixColors,
} from '@/components/sky/geometry/paint';
import {
  joinPaths,
  traceDot,
  traceLens,
  tracePolygon,
  tracePolyline,
  traceRibbon,
  traceSilhouette,
} from '@/components/sky/geometry/path';
import { createNoise, samplePolyline, sampleProfile } from '@/components/sky/geometry/sampling';
import type { Box, GradientStop, Point, Shape } from '@/components/sky/geometry/shape';
import { getLitColor, getTerrainColor } from '@/components/sky/landscape/terrainColors';
import { REFERENCE_WIDTH } from '@/components/sky/picture/stage';
import { interpolate } from '@/domain/math';
import type { SkyPalette } from '@/domain/skyPalette';
import type { Random } from '@/dsp/primitives/random';

export interface Swell {
  box: Box;
  /** 0 at the horizon, 1 at the shore. */
  nearness: number;
  baseY: number;
  amplitude: number;
}

/** Peaked crests and wide troughs. The same `random` sequence gives the same crest. */
function createCrest(random: Random, { box, baseY, amplitude, nearness }: Swell): Point[] {
  const wavelength = interpolate(36, 150, nearness) * (box.width / REFERENCE_WIDTH) ** 0.6;
  const getPhaseShift = createNoise(random, wavelength * 1.3);
  const getHeightGain = createNoise(random, wavelength * 0.9);
  const phase = random.drawUniform(0, 2 * Math.PI);
  return sampleProfile(box.x, box.x + box.width, wavelength / interpolate(6, 26, nearness), (x) => {
    const angle = (2 * Math.PI * x) / wavelength + phase + 1.7 * getPhaseShift(x);
    const profile = ((1 + Math.sin(angle + 0.35 * Math.cos(angle))) / 2) ** 1.4;
    return (
      baseY -
      amplitude * (profile * (0.7 + 0.3 * getHeightGain(x)) + random.drawUniform(-0.025, 0.025))
    );
  });
}

/** Short strokes that follow the surface, within a range of depths below `crest`. */
function traceContours(
  random: Random,
  crest: Point[],
  count: number,
  [minDepth, maxDepth]: Point,
  width: number,
): string {
  return joinPaths(count, () => {
    const index = random.drawInteger(0, crest.length - 6);
    const start = crest[index];
    const end = crest[index + random.drawInteger(2, 5)];
    const depth = interpolate(minDepth, maxDepth, random.drawFraction() ** 1.5);
    return traceLens([start[0], start[1] + depth], [end[0], end[1] + depth], width);
  });
}

export function drawSwell(random: Random, swell: Swell, palette: SkyPalette): Shape[] {
  const { box, nearness, baseY, amplitude } = swell;
  const crest = createCrest(random, swell);
  const trough = mixColors(palette.lowerSky, getTerrainColor(palette, 0.7), 0.2 + 0.8 * nearness);
  const top = mixColors(palette.horizon, palette.lowerSky, 0.12 * nearness);
  const bottomY = box.y + box.height;
  const stops: GradientStop[] = [
    [0, top],
    [0.3, mixColors(top, trough, 0.65)],
    [0.6, trough],
    [0.85, trough],
    [1, trough, 0],
  ];

  return [
    {
      path: traceSilhouette(crest, bottomY),
      paint: createVerticalGradient(baseY - amplitude, bottomY, stops),
    },
    {
      path: traceContours(
        random,
        crest,
        crest.length * 0.5 * nearness,
        [1.5, 4 + 13 * nearness],
        0.5 + 0.6 * nearness,
      ),
      paint: getLitColor(palette, 0.2),
      opacity: 0.36,
    },
    {
      path: tracePolyline(crest),
      paint: createVerticalGradient(
        baseY - amplitude,
        baseY,
        createFadeStops(getLitColor(palette, 0.6), [0.85, 0.45, 0.1]),
      ),
      strokeWidth: 0.5 + 0.4 * nearness,
    },
  ];
}

/** Whitecaps on the highest parts of the crest, trailing lace down the wave's face. */
export function drawWhitecaps(random: Random, swell: Swell, foam: string): Shape[] {
  const { nearness, baseY, amplitude } = swell;
  const crest = createCrest(random, swell);
  const getCover = (point: Point): number =>
    nearness * Math.max(0, (baseY - point[1]) / amplitude - 0.22);
  const drawCap = (thickness: number, opacity: number): Shape => {
    const lowerEdge = crest.map((point): Point => [
      point[0],
      point[1] + getCover(point) * thickness * random.drawUniform(0.45, 1.5),
    ]);
    return { path: tracePolygon(crest.concat(lowerEdge.reverse())), paint: foam, opacity };
  };
  const bubbles = joinPaths(crest.length * 3, () => {
    const point = samplePolyline(crest, random.drawFraction());
    const cover = getCover(point);
    return cover > 0 ? traceDot([point[0], point[1] + cover * random.drawUniform(-3, 20)]) : '';
  });
  return [
    drawCap(14, 0.22),
    drawCap(5, 0.9),
    { path: bubbles, paint: foam, opacity: 0.6, strokeWidth: 0.8 },
  ];
}

/** A line of broken water that fills `box`: a bright scalloped front with lace behind it. */
export function drawSurf(random: Random, box: Box, foam: string): Shape[] {
  const step = 4 * Math.sqrt(box.width / REFERENCE_WIDTH);
  const getScallop = createNoise(random, step * 11);
  const front = sampleProfile(
    box.x,
    box.x + box.width,
    step,
    (x) => box.y + box.height * (0.7 + 0.17 * getScallop(x) + random.drawUniform(-0.025, 0.025)),
  );
  const spray = joinPaths(front.length * 1.5, () => {
    const point = samplePolyline(front, random.drawFraction());
    return traceDot([point[0], point[1] - 12 * random.drawFraction() ** 2]);
  });
  return [
    {
      path: traceSilhouette(front, box.y),
      paint: createShapeGradient(createFadeStops(foam, [0, 0.08, 0.3, 0.55])),
    },
    {
      path: traceContours(random, front, front.length * 0.7, [-2, -box.height * 0.5], 1),
      paint: foam,
      opacity: 0.45,
    },
    { path: traceRibbon(front, 3, () => random.drawUniform(0.3, 1.1)), paint: foam, opacity: 0.85 },
    { path: spray, paint: foam, opacity: 0.7, strokeWidth: 0.9 },
  ];
}
