import {
  createFadeStops,
  createShapeGradient,
  createVerticalGradient,
  mixColors,
  NIGHT_BLACK,
} from '@/components/sky/geometry/paint';
import { traceLevelLens } from '@/components/sky/geometry/path';
import { createBox, type Paint, type Point, type Shape } from '@/components/sky/geometry/shape';
import { reflectShapes } from '@/components/sky/geometry/water';
import type { Environment } from '@/components/sky/picture/blend';
import { RESOLUTION, type Sprite } from '@/components/sky/picture/sprite';
import type { SkyPalette } from '@/domain/skyPalette';

import { CLIFF_BASE_Y, CLIFF_TOP_Y, HILL_BASE_Y, traceCliff, traceHill } from './headlandGeometry';
import { getTerrainGeometry } from './terrainCache';
import { getLitColor, getTerrainColor } from './terrainColors';

/** Hazier toward the water. */
function createLandPaint(palette: SkyPalette, nearness: number): Paint {
  const color = getTerrainColor(palette, nearness);
  return createShapeGradient([
    [0.3, color],
    [1, mixColors(color, palette.horizon, 0.11)],
  ]);
}

function drawWaterline(center: Point, length: number, palette: SkyPalette): Shape {
  return {
    path: traceLevelLens(center, length, 0.9),
    paint: getLitColor(palette, 0.15),
    opacity: 0.5,
  };
}

function drawCliff({ stage, palette, isSea }: Environment): Shape[] {
  const cliff = getTerrainGeometry(stage, 'cliff', (random) => traceCliff(random, stage));
  const litStops = createFadeStops(getLitColor(palette, 0.15), [1, 0.65, 0.45]);
  const litPaint = createVerticalGradient(CLIFF_TOP_Y, CLIFF_BASE_Y, litStops);
  const reflectionStops = createFadeStops(getTerrainColor(palette, 0.66), [1, 0.7, 0.15]);
  const reflection = {
    path: cliff.silhouette,
    paint: createVerticalGradient(CLIFF_BASE_Y, 370, reflectionStops),
  };
  return [
    ...(isSea ? [] : reflectShapes([reflection], CLIFF_BASE_Y - 0.3)),
    { path: cliff.silhouette, paint: createLandPaint(palette, 0.66) },
    { path: cliff.crevices, paint: NIGHT_BLACK, opacity: 0.2 },
    { path: cliff.buttressFaces, paint: litPaint, opacity: 0.14 },
    { path: cliff.ledgeTrees, paint: getTerrainColor(palette, 0.78) },
    { path: cliff.edgeFaces, paint: litPaint, opacity: 0.4 },
    ...cliff.woodedSlopes.map((path, index) => ({
      path,
      paint: createLandPaint(palette, 0.74 + 0.07 * index),
    })),
    ...(isSea ? [] : [drawWaterline([stage.cliffX - 8, CLIFF_BASE_Y], 112, palette)]),
  ];
}

function drawHill({ stage, palette, isSea }: Environment): Shape[] {
  const path = getTerrainGeometry(stage, isSea ? 'point' : 'hill', (random) =>
    traceHill(random, stage, isSea),
  );
  // The reflection is opaque as far as the train's, which has to vanish behind it.
  const reflectionStops = createFadeStops(getTerrainColor(palette, 0.42), [1, 1, 1, 0.4]);
  const reflection = { path, paint: createVerticalGradient(HILL_BASE_Y, 376, reflectionStops) };
  return [
    ...(isSea ? [] : reflectShapes([reflection], HILL_BASE_Y - 0.3)),
    { path, paint: createLandPaint(palette, 0.56) },
    drawWaterline([stage.hillX + 46, HILL_BASE_Y], 150, palette),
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
      draw: () => drawHill(environment),
    },
    {
      ...common,
      name: 'cliff',
      box: createBox(stage.left - 4, 334, stage.cliffX + 52, 580),
      draw: () => drawCliff(environment),
    },
  ];
}
