import {
  createColorStops,
  createVerticalGradient,
  drawGlow,
  mixColors,
} from '@/components/sky/geometry/paint';
import { traceLevelLens, traceRectangle } from '@/components/sky/geometry/path';
import type { Box, Shape } from '@/components/sky/geometry/shape';
import { reflectShapes, traceRipples } from '@/components/sky/geometry/water';
import { createShimmer, createSway } from '@/components/sky/motion/ambientMotions';
import type { Environment } from '@/components/sky/picture/blend';
import { RESOLUTION, type Sprite } from '@/components/sky/picture/sprite';
import { createBand, HORIZON_Y, scaleCount, type Stage } from '@/components/sky/picture/stage';

import { getTerrainGeometry } from './terrainCache';
import { getLitColor, getTerrainColor } from './terrainColors';

const LAKE_BOTTOM_Y = 576;

function getRipples(stage: Stage, key: string, box: Box, referenceCount: number): string {
  return getTerrainGeometry(stage, key, (random) =>
    traceRipples(random, box, scaleCount(stage, referenceCount)),
  );
}

function drawLake(box: Box, farShore: Shape[], { stage, palette }: Environment): Shape[] {
  const surface = traceRectangle(box);
  const skyStops = createColorStops(
    palette.horizon,
    palette.horizon,
    mixColors(palette.horizon, palette.lowerSky, 0.25),
    palette.lowerSky,
  );
  const depth = getTerrainColor(palette, 0.3);
  return [
    { path: surface, paint: createVerticalGradient(HORIZON_Y, LAKE_BOTTOM_Y + 10, skyStops) },
    ...reflectShapes(farShore, HORIZON_Y),
    {
      path: surface,
      paint: createVerticalGradient(HORIZON_Y, LAKE_BOTTOM_Y, [
        [0, mixColors(palette.horizon, palette.lowerSky, 0.4), 0.3],
        [0.45, mixColors(palette.lowerSky, depth, 0.4), 0.44],
        [1, depth, 0.78],
      ]),
    },
    drawGlow([stage.valleyX, 520], [120, 48], getLitColor(palette, 0.2), 0.22),
    { path: getRipples(stage, 'darkRipples', box, 80), paint: depth, opacity: 0.26 },
    {
      path: getRipples(stage, 'lightRipples', box, 100),
      paint: palette.horizon,
      opacity: 0.38,
    },
    {
      path: traceLevelLens([stage.valleyX, HORIZON_Y + 0.5], stage.width, 1),
      paint: getLitColor(palette, 0.5),
      opacity: 0.6,
    },
  ];
}

/** The water, which mirrors the shapes that `drawFarShore` returns. */
export function createLake(environment: Environment, drawFarShore: () => Shape[]): Sprite {
  const box = createBand(environment.stage, HORIZON_Y, LAKE_BOTTOM_Y);
  return {
    name: 'lake',
    slot: 'water',
    box,
    resolution: RESOLUTION.fine,
    draw: () => drawLake(box, drawFarShore(), environment),
  };
}

export function createRipples({ stage, palette }: Environment, index: number): Sprite {
  const box = createBand(stage, HORIZON_Y + 2, LAKE_BOTTOM_Y - 8, 20);
  return {
    name: `ripples${index}`,
    slot: 'farWater',
    order: 0.5,
    box,
    resolution: RESOLUTION.fine,
    motions: [createSway(13, { x: 11, y: 0.8 }), createShimmer(6.5, 0.15)],
    draw: () => [
      {
        path: getRipples(stage, `ripples${index}`, box, 46),
        paint: getLitColor(palette, 0.45),
        opacity: 0.24,
      },
    ],
  };
}
