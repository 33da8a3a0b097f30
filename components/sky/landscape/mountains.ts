import {
  createColorStops,
  createFadeStops,
  createVerticalGradient,
  drawGlow,
  mixColors,
} from '@/components/sky/geometry/paint';
import { joinPaths, tracePolygon, traceSilhouette } from '@/components/sky/geometry/path';
import {
  createNoise,
  generateItems,
  interpolatePoints,
  roughenPolyline,
  samplePolyline,
  sampleProfile,
} from '@/components/sky/geometry/sampling';
import { transformShapes, type Point, type Shape } from '@/components/sky/geometry/shape';
import type { Environment } from '@/components/sky/picture/blend';
import { HORIZON_Y } from '@/components/sky/picture/stage';
import type { SkyPalette } from '@/domain/skyPalette';
import { createRandom, type Random } from '@/dsp/primitives/random';

import { getLitColor, getTerrainColor } from './terrainColors';

export const MOUNTAIN_TOP_Y = 270;
const FOOT_Y = 412;
/** Height of the mountains on the sea's horizon, relative to those around the lake. */
const SEA_HEIGHT_SCALE = 0.28;

/** Run and drop from the summit to the foot, as fractions: steep, a shoulder, then flatter. */
const SLOPE_PROFILE = [
  [0, 0],
  [0.17, 0.23],
  [0.38, 0.41],
  [0.6, 0.68],
  [1, 1],
];

type Peak = readonly [offsetFromValley: number, summitY: number, halfWidth: number, seed: number];

/** Back to front. Each has its own seed, so that it looks the same on every stage. */
const PEAKS: Peak[] = [
  [-930, 300, 170, 21],
  [-640, 306, 165, 22],
  [-410, 276, 190, 23],
  [330, 288, 175, 24],
  [560, 306, 160, 25],
  [-810, 330, 130, 26],
  [-505, 316, 130, 27],
  [-318, 330, 120, 28],
  [450, 332, 120, 29],
  [215, 322, 125, 30],
  [-120, 280, 150, 4],
  [116, 304, 135, 7],
  [-208, 326, 110, 3],
  [-58, 332, 88, 12],
  [62, 344, 82, 5],
];

/** A concave, jagged slope from the summit to the foot. */
function createSlope(random: Random, summit: Point, reach: number): Point[] {
  const height = FOOT_Y - summit[1];
  const knots = SLOPE_PROFILE.map(([run, drop]): Point => {
    const jitter = random.drawUniform(-0.09, 0.09) * Math.sin(Math.PI * drop);
    return [summit[0] + reach * (run + jitter), summit[1] + height * drop];
  });
  return roughenPolyline(random, knots, 0.15, 3);
}

/** Slivers that run down from `ridge` toward `target`: gullies on a lit face, spurs in shadow. */
function traceCreases(random: Random, ridge: Point[], target: Point[], count: number): string {
  return joinPaths(count, (fraction) => {
    const position = 0.08 + 0.55 * fraction + random.drawUniform(-0.03, 0.03);
    const start = samplePolyline(ridge, position);
    const endPosition = Math.min(1, position + random.drawUniform(0.22, 0.4));
    const [ridgeEnd, targetEnd] = [ridge, target].map((line) => samplePolyline(line, endPosition));
    const end = interpolatePoints(ridgeEnd, targetEnd, random.drawUniform(0.35, 0.6));
    const [elbowX, elbowY] = interpolatePoints(start, end, random.drawUniform(0.35, 0.6));
    const elbow: Point = [
      elbowX + (ridgeEnd[0] - targetEnd[0]) * random.drawUniform(0.1, 0.2),
      elbowY,
    ];
    return tracePolygon([
      ...roughenPolyline(random, [start, end], 0.16, 3),
      ...roughenPolyline(random, [end, elbow, start], 0.16, 2),
    ]);
  });
}

/** Snow from the summit down both edges, with a lower edge of tongues. */
function traceSnow(random: Random, firstEdge: Point[], secondEdge: Point[]): string {
  const [first, second] = [firstEdge, secondEdge].map((edge) => edge.slice(0, edge.length * 0.36));
  const snowLine = generateItems(9, (fraction, index): Point => {
    const [x, y] = interpolatePoints(
      second[second.length - 1],
      first[first.length - 1],
      0.1 + 0.8 * fraction,
    );
    return [x, y + (index % 2 ? random.drawUniform(-7, 0) : random.drawUniform(4, 16))];
  });
  return tracePolygon([
    ...first.reverse(),
    ...second,
    ...roughenPolyline(random, snowLine, 0.2, 1),
  ]);
}

function drawPeak(
  [offset, summitY, halfWidth, seed]: Peak,
  valleyX: number,
  palette: SkyPalette,
): Shape[] {
  const random = createRandom(seed);
  const summit: Point = [valleyX + offset, summitY];
  const litReach = offset < 0 ? halfWidth : -halfWidth;
  const litSlope = createSlope(random, summit, litReach);
  const shadedSlope = createSlope(random, summit, -litReach);
  const spineKnots = [0, -0.05, 0.09, 0.03, 0.24].map((reach, index): Point => [
    summit[0] + litReach * reach,
    summitY + ((FOOT_Y - summitY) * index) / 4,
  ]);
  const spine = roughenPolyline(random, spineKnots, 0.2, 3);

  const shade = mixColors(getTerrainColor(palette, 0.12), palette.horizon, 0.12);
  const haze = mixColors(palette.lowerSky, palette.horizon, 0.72);
  const createFade = (color: string, opacities: number[]): Shape['paint'] =>
    createVerticalGradient(summitY, FOOT_Y - 8, createFadeStops(color, opacities));
  const bodyStops = createColorStops(shade, mixColors(shade, haze, 0.3), haze);
  const litFade = createFade(getLitColor(palette, 0.3), [0.62, 0.42, 0.2, 0]);
  return [
    {
      path: traceSilhouette([...shadedSlope].reverse().concat(litSlope), HORIZON_Y + 1),
      paint: createVerticalGradient(summitY, FOOT_Y, bodyStops),
    },
    { path: tracePolygon([...spine].reverse().concat(litSlope)), paint: litFade },
    {
      path: traceSnow(random, shadedSlope, litSlope),
      paint: createFade(getLitColor(palette, 0.75), [0.3, 0.13, 0, 0]),
    },
    {
      path: traceCreases(random, litSlope, spine, 5),
      paint: createFade(shade, [0.75, 0.5, 0.18, 0]),
    },
    { path: traceCreases(random, shadedSlope, spine, 4), paint: litFade, opacity: 0.4 },
  ];
}

function drawDistantRange({ stage, palette }: Environment): Shape {
  const random = createRandom(2);
  const octaves = [64, 21, 7].map((wavelength) => createNoise(random, wavelength));
  const profile = sampleProfile(stage.left - 10, stage.right + 10, 4, (x) => {
    const offset = x - stage.valleyX;
    const relief =
      17 * Math.abs(octaves[0](offset)) + 5 * octaves[1](offset) + 1.3 * octaves[2](offset);
    return 336 + relief + 30 * Math.exp(-((offset / 60) ** 2));
  });
  const stops = createColorStops(
    mixColors(palette.lowerSky, palette.horizon, 0.4),
    mixColors(palette.lowerSky, palette.horizon, 0.85),
  );
  return {
    path: traceSilhouette(profile, HORIZON_Y + 1),
    paint: createVerticalGradient(335, 405, stops),
  };
}

/** Two ranges that part at the valley, lit on the faces that look toward it. */
export function drawMountains(environment: Environment): Shape[] {
  const { stage, palette, isSea } = environment;
  const visiblePeaks = PEAKS.map(([offset, summitY, halfWidth, seed]): Peak => [
    offset * stage.ridgeStretch,
    summitY,
    halfWidth * stage.ridgeStretch,
    seed,
  ]).filter(
    ([offset, , halfWidth]) =>
      stage.valleyX + offset + halfWidth > stage.left &&
      stage.valleyX + offset - halfWidth < stage.right,
  );
  const shapes = [
    drawDistantRange(environment),
    ...visiblePeaks.flatMap((peak) => drawPeak(peak, stage.valleyX, palette)),
    drawGlow([stage.valleyX, 408], [170, 52], getLitColor(palette, 0.15), 0.55),
  ];
  if (!isSea) return shapes;
  return transformShapes(
    shapes,
    `matrix(1 0 0 ${SEA_HEIGHT_SCALE} 0 ${HORIZON_Y * (1 - SEA_HEIGHT_SCALE)})`,
  );
}
