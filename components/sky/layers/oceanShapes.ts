import {
  createFadeStops,
  createShapeGradient,
  createVerticalGradient,
  mixColors,
} from '@/components/sky/geometry/paint';
import {
  joinPaths,
  traceDot,
  tracePolygon,
  tracePolyline,
  traceRibbon,
  traceSilhouette,
} from '@/components/sky/geometry/path';
import { createNoise, drawBellValue, sampleProfile } from '@/components/sky/geometry/sampling';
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
function createCrest(
  random: Random,
  { box, baseY, amplitude, nearness }: Swell,
): (x: number) => number {
  const wavelength = interpolate(30, 150, nearness) * Math.sqrt(box.width / REFERENCE_WIDTH);
  const getPhaseShift = createNoise(random, wavelength * 1.3);
  const getHeightGain = createNoise(random, wavelength * 0.9);
  const getChop = createNoise(random, wavelength / 9);
  const phase = random.drawUniform(0, 2 * Math.PI);
  return (x) => {
    const angle = (2 * Math.PI * x) / wavelength + phase + 1.7 * getPhaseShift(x);
    const profile = ((1 + Math.sin(angle + 0.35 * Math.cos(angle))) / 2) ** 1.4;
    return baseY - amplitude * (profile * (0.7 + 0.3 * getHeightGain(x)) + 0.06 * getChop(x));
  };
}

/** Short strokes that follow the surface at up to `depth` below its crest. */
function traceContours(
  random: Random,
  box: Box,
  getY: (x: number) => number,
  count: number,
  depth: number,
  length: number,
  width: number,
): string {
  return joinPaths(count, () => {
    const left = random.drawUniform(box.x, box.x + box.width - length);
    const offset = 1 + depth * random.drawFraction() ** 1.5;
    const right = left + length * random.drawUniform(0.35, 1);
    return traceRibbon(
      sampleProfile(left, right, (right - left) / 3, (x) => getY(x) + offset),
      width,
    );
  });
}

export function drawSwell(random: Random, swell: Swell, palette: SkyPalette): Shape[] {
  const { box, nearness, baseY, amplitude } = swell;
  const getY = createCrest(random, swell);
  const crest = sampleProfile(box.x, box.x + box.width, interpolate(3, 5, nearness), getY);
  const trough = mixColors(palette.lowerSky, getTerrainColor(palette, 0.6), 0.15 + 0.75 * nearness);
  const top = mixColors(palette.horizon, palette.lowerSky, 0.1 + 0.3 * nearness);
  const bottomY = box.y + box.height;
  const stops: GradientStop[] = [
    [0, top],
    [0.3, mixColors(top, trough, 0.65)],
    [0.6, trough],
    [0.85, trough],
    [1, trough, 0],
  ];
  const contourCount = box.width / interpolate(14, 9, nearness);
  return [
    {
      path: traceSilhouette(crest, bottomY),
      paint: createVerticalGradient(baseY - amplitude, bottomY, stops),
    },
    {
      path: traceContours(
        random,
        box,
        getY,
        contourCount,
        3 + 13 * nearness,
        16 + 30 * nearness,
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
        createFadeStops(getLitColor(palette, 0.6), [0.7, 0.3, 0.04]),
      ),
      strokeWidth: 0.5 + 0.4 * nearness,
    },
  ];
}

/** Whitecaps on the highest parts of the crest, trailing lace down the wave's face. */
export function drawWhitecaps(random: Random, swell: Swell, foam: string): Shape[] {
  const { box, nearness, baseY, amplitude } = swell;
  const getY = createCrest(random, swell);
  const getRaggedness = createNoise(random, 3.5);
  const getCover = (x: number): number => Math.max(0, (baseY - getY(x)) / amplitude - 0.34);
  const drawCap = (thickness: number, opacity: number): Shape => {
    const getDepth = (x: number): number =>
      getCover(x) * thickness * nearness * (1 + 0.7 * getRaggedness(x + thickness * 9));
    const sampleEdge = (step: number, getEdgeY: (x: number) => number): Point[] =>
      sampleProfile(box.x, box.x + box.width, step, getEdgeY);
    const lowerEdge = sampleEdge(2.5, (x) => getY(x) + getDepth(x)).reverse();
    return { path: tracePolygon(sampleEdge(2.5, getY).concat(lowerEdge)), paint: foam, opacity };
  };
  const bubbles = joinPaths(box.width * 0.9, () => {
    const x = random.drawUniform(box.x, box.x + box.width);
    const cover = getCover(x);
    return cover > 0 ? traceDot([x, getY(x) + cover * nearness * random.drawUniform(-3, 20)]) : '';
  });
  return [
    drawCap(13, 0.2),
    drawCap(4.5, 0.8),
    { path: bubbles, paint: foam, opacity: 0.6, strokeWidth: 0.8 },
  ];
}

/** A line of broken water that fills `box`: a bright scalloped front with lace behind it. */
export function drawSurf(random: Random, box: Box, foam: string): Shape[] {
  const getScallop = createNoise(random, 46);
  const getRaggedness = createNoise(random, 6);
  const getY = (x: number): number =>
    box.y + box.height * (0.7 + 0.17 * getScallop(x) + 0.04 * getRaggedness(x));
  const front = sampleProfile(box.x, box.x + box.width, 3, getY);
  const getTrailY = (x: number): number => getY(x) - box.height * 0.5;
  return [
    {
      path: traceSilhouette(front, box.y),
      paint: createShapeGradient(createFadeStops(foam, [0, 0.08, 0.3, 0.55])),
    },
    {
      path: traceContours(random, box, getTrailY, box.width / 4, box.height * 0.45, 22, 1),
      paint: foam,
      opacity: 0.42,
    },
    {
      path: traceRibbon(front, 3, (fraction) => 0.65 + 0.45 * getRaggedness(fraction * 300)),
      paint: foam,
      opacity: 0.85,
    },
    {
      path: joinPaths(box.width * 0.6, () => {
        const x = random.drawUniform(box.x, box.x + box.width);
        return traceDot([x, getY(x) - Math.abs(drawBellValue(random)) * 14]);
      }),
      paint: foam,
      opacity: 0.7,
      strokeWidth: 0.9,
    },
  ];
}
