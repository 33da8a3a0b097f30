import {
  createFadeStops,
  createLinearGradient,
  drawGlow,
  mixColors,
} from '@/components/sky/geometry/paint';
import { joinPaths, traceLens, traceLevelLens } from '@/components/sky/geometry/path';
import {
  createNoise,
  drawBellValue,
  drawPointInBox,
  generateItems,
  interpolatePoints,
} from '@/components/sky/geometry/sampling';
import {
  createBox,
  createCenteredBox,
  getBoxCenter,
  type Box,
  type Point,
  type Shape,
} from '@/components/sky/geometry/shape';
import { drawStars } from '@/components/sky/geometry/stars';
import { createEmission, createShimmer, createSway } from '@/components/sky/motion/ambientMotions';
import type { LayerContext } from '@/components/sky/picture/blend';
import { RESOLUTION, type Sprite, type SpriteSet } from '@/components/sky/picture/sprite';
import { createSkyBand, scaleCount, type Stage } from '@/components/sky/picture/stage';
import { interpolate } from '@/domain/math';
import type { Random } from '@/dsp/primitives/random';

import { createBrightStar, getSkyPoint, splitIntoGroups, type SkyPosition } from './sharedSprites';

const STAR_WHITE = '#eef2ff';
const BAND_BLUE = '#6f86d8';
const BAND_VIOLET = '#a58fd0';
const CORE_CREAM = '#ffe6d2';
const BAND_HALF_WIDTH = 78;
const BAND_BOTTOM_Y = 385;
const BRIGHT_STARS: SkyPosition[] = [
  [0.2, 186],
  [0.84, 256],
  [0.9, 168],
  [0.42, 156],
];

/** The galactic plane. `along` is 0 at the horizon and 1 at the top; `across` is in world units. */
interface Band {
  getPoint: (along: number, across: number) => Point;
  angleDegrees: number;
}

function createGalacticBand(stage: Stage): Band {
  const start: Point = [stage.valleyX + 20 - stage.width * 0.29, BAND_BOTTOM_Y];
  const end: Point = [stage.right + 10, stage.top - 10];
  const angle = Math.atan2(end[1] - start[1], end[0] - start[0]);
  return {
    angleDegrees: (angle * 180) / Math.PI,
    getPoint: (along, across) => {
      const [x, y] = interpolatePoints(start, end, along);
      const offset = across - 22 * Math.sin(Math.PI * along);
      return [x - offset * Math.sin(angle), y + offset * Math.cos(angle)];
    },
  };
}

function drawGalaxy(
  random: Random,
  band: Band,
  { stage, palette, intensity }: LayerContext,
): Shape[] {
  const brightness = interpolate(0.7, 1.2, intensity);
  const drawClouds = (
    count: number,
    reach: number,
    spread: number,
    radius: number,
    color: string,
    opacity: number,
  ): Shape[] =>
    generateItems(scaleCount(stage, count) * 0.5 + count * 0.5, (fraction) => {
      const size = radius * random.drawUniform(0.6, 1.3);
      const center = band.getPoint(0.06 + reach * fraction, spread * drawBellValue(random));
      const rotation = band.angleDegrees + random.drawUniform(-25, 25);
      return drawGlow(
        center,
        [size * 1.6, size],
        color,
        opacity * brightness * (1 - 0.55 * fraction),
        rotation,
      );
    });
  const getMeander = createNoise(random, 0.07);
  const dust = mixColors(palette.upperSky, '#1a1020', 0.4);
  const drawDustLane = (
    count: number,
    from: number,
    to: number,
    getOffset: (fraction: number) => number,
  ): Shape[] =>
    generateItems(count, (fraction) => {
      const along = interpolate(from, to, fraction);
      const size = random.drawLogUniform(4, 14);
      const center = band.getPoint(
        along,
        getOffset(fraction) + 9 * getMeander(along) + random.drawUniform(-6, 6),
      );
      return drawGlow(
        center,
        [size * 2.3, size],
        dust,
        0.42 - 0.2 * along,
        band.angleDegrees + random.drawUniform(-45, 45),
      );
    });
  return [
    ...drawClouds(9, 0.9, 10, 92, BAND_BLUE, 0.2),
    ...drawClouds(14, 0.85, 40, 50, BAND_VIOLET, 0.26),
    ...drawClouds(9, 0.42, 20, 32, CORE_CREAM, 0.36),
    ...drawClouds(30, 0.85, 44, 12, STAR_WHITE, 0.24),
    ...drawDustLane(36, 0.08, 0.92, () => 2),
    ...drawDustLane(9, 0.24, 0.44, (fraction) => -30 * fraction),
    ...drawDustLane(7, 0.42, 0.6, (fraction) => 26 * fraction),
  ];
}

function drawGalaxyStars(
  random: Random,
  band: Band,
  box: Box,
  { intensity }: LayerContext,
): Shape[] {
  const count = interpolate(1500, 3600, intensity);
  const drawBandPosition = (): Point =>
    band.getPoint(random.drawFraction(), BAND_HALF_WIDTH * drawBellValue(random));
  return [
    ...drawStars(count * 0.76, STAR_WHITE, drawBandPosition, 0.82),
    ...drawStars(count * 0.2, '#c4d4ff', () => drawPointInBox(random, box), 0.85),
    ...drawStars(count * 0.04, CORE_CREAM, drawBandPosition, 1.2),
  ];
}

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
        gapSeconds: 36,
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
      createMeteor(stage),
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
