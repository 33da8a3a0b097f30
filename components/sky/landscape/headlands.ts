import {
  createColorStops,
  createFadeStops,
  createShapeGradient,
  createVerticalGradient,
  mixColors,
} from '@/components/sky/geometry/paint';
import {
  joinPaths,
  traceLevelLens,
  tracePolygon,
  traceSilhouette,
} from '@/components/sky/geometry/path';
import {
  createNoise,
  createProfile,
  generateItems,
  roughenPolyline,
  sampleProfile,
} from '@/components/sky/geometry/sampling';
import { createBox, type Point, type Shape } from '@/components/sky/geometry/shape';
import { traceConifer, traceTreeLine } from '@/components/sky/geometry/vegetation';
import { reflectShapes } from '@/components/sky/geometry/water';
import type { Environment } from '@/components/sky/picture/blend';
import { RESOLUTION, type Sprite } from '@/components/sky/picture/sprite';
import { HORIZON_Y } from '@/components/sky/picture/stage';
import type { Random } from '@/dsp/primitives/random';

import { getLitColor, getTerrainColor } from './terrainColors';

export const CLIFF_TOP_Y = 392;
export const CLIFF_BASE_Y = 492;
/** Farther from its edge than this, the cliff is wooded. */
const ROCK_FACE_WIDTH = 130;
const HILL_BASE_Y = HORIZON_Y + 4;

/** The cliff's seaward edge, from the top down, as offsets from `cliffX`. */
const CLIFF_EDGE: Point[] = [
  [-14, 394],
  [-7, 402],
  [-6, 420],
  [1, 428],
  [2, 452],
  [10, 459],
  [13, 474],
  [25, 481],
  [38, CLIFF_BASE_Y],
];

/** A lit rock face that tapers downward from a ledge. */
function traceRockFace(random: Random, [x, y]: Point, width: number, height: number): string {
  const corners: Point[] = [
    [x - width, y],
    [x, y + width * 0.4],
    [x + width * 0.25, y + height * 0.6],
    [x - width * 0.1, y + height],
    [x - width * 0.55, y + height * 0.4],
    [x - width, y],
  ];
  return tracePolygon(roughenPolyline(random, corners, 0.12, 2));
}

/** Two wooded spurs that run down to the water in front of the cliff. Only wide stages reach them. */
function drawWoodedSlopes(random: Random, { stage, palette }: Environment): Shape[] {
  const left = stage.left - 10;
  return [0, 1].flatMap((index) => {
    const right = stage.cliffX - ROCK_FACE_WIDTH * (0.65 + 0.45 * index);
    if (right - left < 60) return [];
    const getHeight = createProfile([
      [0, 0],
      [110, 58 - 26 * index],
      [300, 74 - 30 * index],
    ]);
    const getY = (x: number): number => CLIFF_BASE_Y - 6 - getHeight(right - x);
    const color = getTerrainColor(palette, 0.72 + 0.05 * index);
    return {
      path:
        traceSilhouette(sampleProfile(left, right, 8, getY), CLIFF_BASE_Y) +
        traceTreeLine(random, [left, right], getY, 24),
      paint: createShapeGradient(createColorStops(color, mixColors(color, palette.horizon, 0.12))),
    };
  });
}

function drawCliff(random: Random, environment: Environment): Shape[] {
  const { stage, palette, isSea } = environment;
  const { cliffX } = stage;
  const left = stage.left - 10;
  const edge = roughenPolyline(
    random,
    CLIFF_EDGE.map(([x, y]): Point => [cliffX + x, y]),
    0.16,
    2,
  );
  const getRelief = createNoise(random, 17);
  const getRise = createProfile([
    [-520, -22],
    [-330, -2],
    [-190, -18],
    [-75, -4],
    [-14, 1],
  ]);
  const getTopY = (x: number): number =>
    CLIFF_TOP_Y + getRise(x - cliffX) + 1.5 * getRelief(x - cliffX);
  const rock = traceSilhouette(
    [...sampleProfile(left, cliffX - 16, 5, getTopY), ...edge],
    CLIFF_BASE_Y,
  );
  const trees =
    traceTreeLine(random, [left, cliffX - 64], getTopY, 27) +
    traceConifer(random, [cliffX - 21, 395], 21) +
    traceConifer(random, [cliffX - 14, 397], 14) +
    traceConifer(random, [cliffX + 17, 479], 20) +
    traceConifer(random, [cliffX + 26, 484], 12);
  const color = getTerrainColor(palette, 0.66);
  const lit = getLitColor(palette, 0.15);
  const litPaint = createVerticalGradient(
    CLIFF_TOP_Y,
    CLIFF_BASE_Y,
    createFadeStops(lit, [1, 0.65, 0.45]),
  );
  const edgeFaces = [1, 3, 5, 7].map((index) => {
    const [x, y] = CLIFF_EDGE[index];
    return traceRockFace(random, [cliffX + x - 1.5, y - 2], 9, Math.min(30, CLIFF_BASE_Y - y));
  });
  const drawInnerFaces = (opacity: number): Shape => ({
    path: joinPaths(ROCK_FACE_WIDTH / 13, () => {
      const y = random.drawUniform(CLIFF_TOP_Y + 5, CLIFF_BASE_Y - 26);
      const height = Math.min(random.drawUniform(18, 44), CLIFF_BASE_Y - y);
      return traceRockFace(
        random,
        [cliffX - random.drawUniform(14, ROCK_FACE_WIDTH), y],
        random.drawUniform(4, 11),
        height,
      );
    }),
    paint: litPaint,
    opacity,
  });
  const reflection = createVerticalGradient(
    CLIFF_BASE_Y,
    370,
    createFadeStops(color, [1, 0.7, 0.15]),
  );
  return [
    ...(isSea
      ? []
      : reflectShapes([{ path: rock + trees, paint: reflection }], CLIFF_BASE_Y - 0.3)),
    {
      path: rock + trees,
      paint: createVerticalGradient(
        400,
        CLIFF_BASE_Y,
        createColorStops(color, mixColors(color, palette.horizon, 0.09)),
      ),
    },
    ...generateItems(2, (fraction) => drawInnerFaces(0.08 + 0.07 * fraction)),
    ...drawWoodedSlopes(random, environment),
    { path: edgeFaces.join(''), paint: litPaint, opacity: 0.4 },
    { path: traceLevelLens([cliffX - 8, CLIFF_BASE_Y], 112, 0.9), paint: lit, opacity: 0.5 },
  ];
}

function drawHill(random: Random, { stage, palette, isSea }: Environment): Shape[] {
  const left = stage.hillX - 14 + (isSea ? 30 : 0);
  const right = stage.right + 10;
  const getHeight = createProfile([
    [0, 0],
    [30, 19],
    [70, 52],
    [130, 64],
    [220, 54],
    [340, 74],
  ]);
  const getY = (x: number): number => HILL_BASE_Y - getHeight(x - left) * (isSea ? 0.45 : 1);
  const path =
    traceSilhouette(sampleProfile(left, right, 5, getY), HILL_BASE_Y) +
    traceTreeLine(random, [left + 10, right], getY, isSea ? 7 : 12);
  const color = getTerrainColor(palette, 0.56);
  const reflection = createVerticalGradient(
    HILL_BASE_Y,
    380,
    createFadeStops(mixColors(color, palette.lowerSky, 0.25), [1, 1, 0.95, 0.4]),
  );
  return [
    ...(isSea ? [] : reflectShapes([{ path, paint: reflection }], HILL_BASE_Y - 0.3)),
    {
      path,
      paint: createVerticalGradient(
        395,
        HILL_BASE_Y,
        createColorStops(color, mixColors(color, palette.horizon, 0.13)),
      ),
    },
    {
      path: traceLevelLens([left + 60, HILL_BASE_Y], 150, 0.8),
      paint: getLitColor(palette, 0.15),
      opacity: 0.5,
    },
  ];
}

/** The cliff on the left and the wooded hill on the right, with their reflections. */
export function createHeadlands(environment: Environment): Sprite[] {
  const { stage } = environment;
  const common = { slot: 'headlands', resolution: RESOLUTION.sharp } as const;
  return [
    {
      ...common,
      name: 'hill',
      box: createBox(stage.hillX - 32, 358, stage.right + 4, 518),
      draw: (random) => drawHill(random, environment),
    },
    {
      ...common,
      name: 'cliff',
      box: createBox(stage.left - 4, 334, stage.cliffX + 52, 580),
      draw: (random) => drawCliff(random, environment),
    },
  ];
}
