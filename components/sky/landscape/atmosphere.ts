import { drawFog } from '@/components/sky/geometry/clouds';
import {
  createFadeStops,
  createVerticalGradient,
  drawGlow,
  mixColors,
  WHITE,
} from '@/components/sky/geometry/paint';
import { traceRectangle } from '@/components/sky/geometry/path';
import { drawPointInBox } from '@/components/sky/geometry/sampling';
import type { Box, Paint } from '@/components/sky/geometry/shape';
import { drawStars } from '@/components/sky/geometry/stars';
import { createShimmer, createSway } from '@/components/sky/motion/ambientMotions';
import type { Environment } from '@/components/sky/picture/blend';
import { RESOLUTION, type Sprite } from '@/components/sky/picture/sprite';
import {
  createBand,
  createSkyBand,
  getSkyY,
  GROUND_Y,
  HORIZON_Y,
  scaleCount,
} from '@/components/sky/picture/stage';

import { getBackdropColor, getLitColor } from './terrainColors';

const STARS_BOTTOM_Y = 386;

export function createSkyGradient({ stage, palette }: Environment): Sprite {
  const box = createSkyBand(stage, HORIZON_Y + 8);
  const { zenith, upperSky, lowerSky, horizon } = palette;
  const paint = createVerticalGradient(getSkyY(stage, 0), 413, [
    [0, zenith],
    [0.35, upperSky],
    [0.69, lowerSky],
    [1, horizon],
  ]);
  return {
    name: 'gradient',
    slot: 'sky',
    box,
    resolution: RESOLUTION.blurred,
    draw: () => [
      { path: traceRectangle(box), paint },
      drawGlow([stage.valleyX, 400], [stage.width * 0.55, 130], getLitColor(palette, 0.22), 0.5),
    ],
  };
}

function createStars(
  { stage, palette }: Environment,
  name: string,
  box: Box,
  count: number,
  size: number,
): Sprite {
  const stops = createFadeStops(mixColors(palette.light, WHITE, 0.6), [0.9, 1, 0.75, 0.1]);
  const paint = createVerticalGradient(stage.top, STARS_BOTTOM_Y, stops);
  return {
    name,
    slot: 'stars',
    box,
    resolution: RESOLUTION.fine,
    draw: (random) =>
      drawStars(scaleCount(stage, count), paint, () => drawPointInBox(random, box, 2), size),
  };
}

export function createSteadyStars(environment: Environment): Sprite {
  return createStars(
    environment,
    'stars',
    createSkyBand(environment.stage, STARS_BOTTOM_Y),
    280,
    1.15,
  );
}

export function createTwinklingStars(environment: Environment, index: number): Sprite {
  const box = createBand(environment.stage, environment.stage.skyTop, 335);
  return {
    ...createStars(environment, `twinklingStars${index}`, box, 24, 1.75),
    motions: [createShimmer(4.5 + index * 3, 0.2)],
  };
}

export function createValleyMist({ stage, palette }: Environment): Sprite {
  const box = createBand(stage, 366, 412, 60);
  return {
    name: 'valleyMist',
    slot: 'valley',
    box,
    resolution: RESOLUTION.blurred,
    motions: [createSway(70, { x: 40 })],
    draw: (random) => drawFog(random, box, getLitColor(palette, 0.2), 0.4),
  };
}

function createScrim(name: string, box: Box, paint: Paint): Sprite {
  return {
    name,
    slot: 'scrim',
    box,
    resolution: RESOLUTION.blurred,
    draw: () => [{ path: traceRectangle(box), paint }],
  };
}

/** Darkens the picture behind the mix's name and behind the controls. */
export function createScrims({ stage, palette }: Environment): Sprite[] {
  const titleHeight = stage.titleBottom - stage.top;
  const titleScrimBottom = stage.titleBottom + titleHeight * 0.45;
  const hasRoomBesideTitle = stage.skyTop < stage.titleBottom;
  const titleBox = createSkyBand(stage, titleScrimBottom);
  const titleStops = createFadeStops(palette.zenith, [0.85, 0.8, 0.68, 0.48, 0.16, 0]);
  const titleScrim = createScrim(
    'titleScrim',
    titleBox,
    createVerticalGradient(stage.top, titleScrimBottom, titleStops),
  );
  const centeredTitleScrim: Sprite = {
    ...titleScrim,
    draw: () => [
      drawGlow(
        [stage.left + stage.width / 2, stage.top + titleHeight * 0.4],
        [stage.width * 0.55, titleHeight * 1.05],
        palette.zenith,
        0.7,
      ),
    ],
  };
  const controlsStops = createFadeStops(getBackdropColor(palette), [0, 0.3, 0.85, 1]);
  const controlsScrim = createScrim(
    'controlsScrim',
    createBand(stage, GROUND_Y - 12, Math.max(stage.bottom, GROUND_Y) + 8),
    createVerticalGradient(GROUND_Y - 12, GROUND_Y + 30, controlsStops),
  );
  if (titleHeight === 0) return [controlsScrim];
  return [hasRoomBesideTitle ? centeredTitleScrim : titleScrim, controlsScrim];
}
