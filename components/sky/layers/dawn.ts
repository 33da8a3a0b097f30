import { drawGlow, mixColors } from '@/components/sky/geometry/paint';
import { formatPoint } from '@/components/sky/geometry/path';
import { generateItems } from '@/components/sky/geometry/sampling';
import {
  createBox,
  createCenteredBox,
  transformShapes,
  type Point,
} from '@/components/sky/geometry/shape';
import { getLitColor } from '@/components/sky/landscape/terrainColors';
import { createShimmer, createSway } from '@/components/sky/motion/ambientMotions';
import type { LayerContext } from '@/components/sky/picture/blend';
import { RESOLUTION, type Sprite, type SpriteSet } from '@/components/sky/picture/sprite';
import { createBand } from '@/components/sky/picture/stage';
import { interpolate } from '@/domain/math';

import { createBranch, createFlyingBird, DAWN_CORAL } from './birds';
import {
  createBrightStar,
  createFogBank,
  createGlowSprite,
  createStratus,
  getSkyPoint,
  splitIntoGroups,
} from './sharedSprites';

const SUN_GOLD = '#ffd08a';
const SUN_Y = 372;

function createSunrise({ stage, intensity }: LayerContext): Sprite {
  const center: Point = [stage.valleyX, SUN_Y];
  const radius: Point = [stage.width * 0.35 + 110, 150];
  const brightness = interpolate(0.7, 1, intensity);
  return {
    name: 'sunrise',
    slot: 'highAtmosphere',
    box: createCenteredBox(center, ...radius),
    resolution: RESOLUTION.blurred,
    draw: () => [
      drawGlow(center, radius, DAWN_CORAL, 0.6 * brightness),
      drawGlow(center, [130, 80], SUN_GOLD, 0.85 * brightness),
      drawGlow(center, [52, 38], '#fff4d8', brightness),
    ],
  };
}

function createSunRays({ stage }: LayerContext): Sprite {
  const center: Point = [stage.valleyX, SUN_Y + 10];
  const reach = 210;
  return {
    name: 'sunRays',
    slot: 'highAtmosphere',
    box: createBox(center[0] - reach, center[1] - reach, center[0] + reach, center[1]),
    resolution: RESOLUTION.blurred,
    pivot: center,
    motions: [createSway(60, { rotationDegrees: 5 }), createShimmer(21, 0.5)],
    draw: (random) =>
      generateItems(8, (fraction) => {
        const angle = interpolate(-152, -28, fraction) + random.drawUniform(-5, 5);
        const ray = drawGlow(
          [center[0] + reach * 0.42, center[1]],
          [reach * 0.58, random.drawUniform(10, 24)],
          SUN_GOLD,
          random.drawUniform(0.08, 0.19),
        );
        return transformShapes([ray], `rotate(${Math.round(angle)} ${formatPoint(center)})`);
      }).flat(),
  };
}

/** Birdsong: first light in the valley, a branch and a flock. Intensity adds birds. */
export function createDawnLayer(context: LayerContext): SpriteSet {
  const { stage, palette, intensity } = context;
  const [branch, ...perchedBirds] = createBranch(context);
  const flock = generateItems(interpolate(3, 12, intensity), (_, index) =>
    createFlyingBird(context, index),
  );
  const cloudColor = mixColors(palette.horizon, DAWN_CORAL, 0.6);
  return {
    essentials: [createSunrise(context), branch, perchedBirds[0]],
    details: [
      [perchedBirds[1], ...flock.slice(0, 3)],
      [createStratus('leftCloud', getSkyPoint(stage, [0.2, 266]), [115, 14], cloudColor, 0.7)],
      [createGlowSprite('reflection', 'glitter', [stage.valleyX, 512], [74, 54], SUN_GOLD, 0.3)],
      ...splitIntoGroups([
        createStratus('valleyCloud', [stage.valleyX + 44, 312], [105, 11], SUN_GOLD, 0.6),
        createSunRays(context),
        createFogBank(
          'lakeMist',
          'mist',
          createBand(stage, 432, 476, 80),
          getLitColor(palette, 0.4),
          0.22,
        ),
        createBrightStar('morningStar', getSkyPoint(stage, [0.3, 184]), 12, '#fff1dc'),
        ...flock.slice(3),
      ]),
    ],
  };
}
