import { joinPaths, tracePolygon, traceSilhouette } from '@/components/sky/geometry/path';
import {
  createNoise,
  generateItems,
  interpolatePoints,
  roughenPolyline,
  samplePolyline,
  sampleProfile,
} from '@/components/sky/geometry/sampling';
import type { Point } from '@/components/sky/geometry/shape';
import { HORIZON_Y, type Stage } from '@/components/sky/picture/stage';
import { interpolate } from '@/domain/math';
import { createRandom, type Random } from '@/dsp/primitives/random';

export const MOUNTAIN_TOP_Y = 270;
export const MOUNTAIN_FOOT_Y = 412;

const VALLEY_FLOOR_Y = 378;

export interface PeakPaths {
  summitY: number;
  body: string;
  litFace: string;
  snow: string;
  gullies: string;
  spurs: string;
}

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
  [-120, 280, 150, 14],
  [116, 304, 135, 7],
  [-208, 326, 110, 3],
  [-58, 332, 88, 12],
  [62, 344, 82, 5],
];

/** A concave, jagged slope from the summit to the foot. */
function createSlope(random: Random, summit: Point, reach: number): Point[] {
  const height = MOUNTAIN_FOOT_Y - summit[1];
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

function tracePeak([offset, summitY, halfWidth, seed]: Peak, valleyX: number): PeakPaths {
  const random = createRandom(seed);
  const summit: Point = [valleyX + offset, summitY];
  const litReach = offset < 0 ? halfWidth : -halfWidth;
  const litSlope = createSlope(random, summit, litReach);
  const shadedSlope = createSlope(random, summit, -litReach);
  const spineKnots = [0, -0.05, 0.09, 0.03, 0.24].map((reach, index): Point => [
    summit[0] + litReach * reach,
    summitY + ((MOUNTAIN_FOOT_Y - summitY) * index) / 4,
  ]);
  const spine = roughenPolyline(random, spineKnots, 0.2, 3);
  return {
    summitY,
    body: traceSilhouette([...shadedSlope].reverse().concat(litSlope), HORIZON_Y + 1),
    litFace: tracePolygon([...spine].reverse().concat(litSlope)),
    snow: traceSnow(random, shadedSlope, litSlope),
    gullies: traceCreases(random, litSlope, spine, 5),
    spurs: traceCreases(random, shadedSlope, spine, 4),
  };
}

/** The peaks that show on `stage`, back to front. */
export function tracePeaks({ valleyX, ridgeStretch, left, right }: Stage): PeakPaths[] {
  return PEAKS.map(([offset, summitY, halfWidth, seed]): Peak => [
    offset * ridgeStretch,
    summitY,
    halfWidth * ridgeStretch,
    seed,
  ])
    .filter(
      ([offset, , halfWidth]) =>
        valleyX + offset + halfWidth / 2 > left && valleyX + offset - halfWidth / 2 < right,
    )
    .map((peak) => tracePeak(peak, valleyX));
}

/** A low range behind the peaks, which dips at the valley. */
export function traceDistantRange(random: Random, stage: Stage): string {
  const [getSwell, getCrags, getRubble] = [64, 21, 7].map((wavelength) =>
    createNoise(random, wavelength),
  );
  const profile = sampleProfile(stage.left - 10, stage.right + 10, 4 * stage.ridgeStretch, (x) => {
    const offset = x - stage.valleyX;
    const relief = 17 * Math.abs(getSwell(offset)) + 5 * getCrags(offset) + 1.3 * getRubble(offset);
    return interpolate(
      336 + relief,
      VALLEY_FLOOR_Y + getRubble(offset),
      Math.exp(-Math.abs(offset) / 52),
    );
  });
  return traceSilhouette(profile, HORIZON_Y + 1);
}
