import { createFadeStops, createLinearGradient, drawGlow } from '@/components/sky/geometry/paint';
import { joinPaths, traceLens, traceLevelLens } from '@/components/sky/geometry/path';
import { drawBellValue, drawPointInBox, generateItems } from '@/components/sky/geometry/sampling';
import {
  createBox,
  createCenteredBox,
  getBoxCenter,
  type Point,
} from '@/components/sky/geometry/shape';
import { drawSparkle, drawStars } from '@/components/sky/geometry/stars';
import { createEmission, createShimmer, createSway } from '@/components/sky/motion/ambientMotions';
import type { LayerContext } from '@/components/sky/picture/blend';
import { RESOLUTION, type Sprite, type SpriteSet } from '@/components/sky/picture/sprite';
import { createBand, createSkyBand, type Stage } from '@/components/sky/picture/stage';
import type { Random } from '@/dsp/primitives/random';

import {
  BAND_BOTTOM_Y,
  BAND_VIOLET,
  createGalacticBand,
  drawGalaxy,
  drawGalaxyStars,
  STAR_WHITE,
  type Band,
} from './milkyWayShapes';
import { createBrightStar, getSkyPoint, splitIntoGroups, type SkyPosition } from './sharedSprites';

const BRIGHT_STARS: SkyPosition[] = [
  [0.2, 186],
  [0.84, 256],
  [0.9, 168],
  [0.42, 156],
];

function createMeteor(stage: Stage): Sprite {
  const head = getSkyPoint(stage, [0.3, 236]);
  const tail: Point = [head[0] - 62, head[1] - 31];
  return {
    name: 'meteor',
    slot: 'highAtmosphere',
    box: createBox(tail[0], tail[1], head[0] + 7, head[1] + 7),
    resolution: RESOLUTION.sharp,
    pivot: head,
    motions: [
      createEmission({
        lifetimeSeconds: 1.8,
        gapSeconds: 26,
        phase: 0.5,
        travel: [130, 65],
        scatter: [stage.width * 0.22, 30],
        growth: [0.7, 1.2],
        fade: [0.35, 0.45],
      }),
    ],
    draw: () => [
      {
        path: traceLens(tail, head, 1.5, 0.92),
        paint: createLinearGradient(tail, head, createFadeStops(STAR_WHITE, [0, 0.35, 1])),
      },
      drawGlow(head, 6, STAR_WHITE, 0.6),
    ],
  };
}

function createTwinklingCluster(stage: Stage, band: Band, index: number): Sprite {
  const drawPosition = (random: Random): Point =>
    band.getPoint(random.drawUniform(0.1, 0.8), 90 * drawBellValue(random));
  return {
    name: `cluster${index}`,
    slot: 'highAtmosphere',
    order: 0.5,
    box: createBand(stage, stage.skyTop - 40, BAND_BOTTOM_Y),
    resolution: RESOLUTION.fine,
    motions: [createShimmer(4 + index * 1.7, 0.05), createSway(110, { x: 6 })],
    draw: (random) => [
      ...drawStars(60, STAR_WHITE, () => drawPosition(random), 1.5),
      ...generateItems(4, () =>
        drawSparkle(drawPosition(random), random.drawUniform(4, 7), STAR_WHITE),
      ).flat(),
    ],
  };
}

function createStarReflections(stage: Stage): Sprite {
  const box = createCenteredBox([stage.valleyX - 10, 526], 130, 36);
  return {
    name: 'starReflections',
    slot: 'glitter',
    box,
    resolution: RESOLUTION.fine,
    motions: [createShimmer(5, 0.45), createSway(7, { x: 2 })],
    draw: (random) => [
      drawGlow(getBoxCenter(box), [80, 34], BAND_VIOLET, 0.2),
      {
        path: joinPaths(60, () =>
          traceLevelLens(drawPointInBox(random, box, 3), random.drawUniform(1.5, 5), 0.8),
        ),
        paint: STAR_WHITE,
        opacity: 0.55,
      },
    ],
  };
}

/** White noise: the Milky Way. Intensity adds stars. */
export function createMilkyWayLayer(context: LayerContext): SpriteSet {
  const { stage } = context;
  const band = createGalacticBand(stage);
  const box = createSkyBand(stage, BAND_BOTTOM_Y);
  const common = {
    slot: 'highAtmosphere',
    box,
    seedName: 'galaxy',
    motions: [createSway(110, { x: 6 })],
  } satisfies Partial<Sprite>;
  return {
    essentials: [
      {
        ...common,
        name: 'galaxy',
        resolution: RESOLUTION.blurred * 1.5,
        draw: (random) => drawGalaxy(random, band, context),
      },
    ],
    details: splitIntoGroups([
      {
        ...common,
        name: 'galaxyStars',
        resolution: RESOLUTION.sharp,
        draw: (random) => drawGalaxyStars(random, band, box, context),
      },
      createTwinklingCluster(stage, band, 0),
      createMeteor(stage),
      createTwinklingCluster(stage, band, 1),
      ...BRIGHT_STARS.map((position, index) =>
        createBrightStar(
          `star${index}`,
          getSkyPoint(stage, position),
          13 - index * 1.5,
          STAR_WHITE,
        ),
      ),
      createStarReflections(stage),
    ]),
  };
}
