import { drawGlow, mixColors } from '@/components/sky/geometry/paint';
import { formatPoint } from '@/components/sky/geometry/path';
import { generateItems } from '@/components/sky/geometry/sampling';
import {
  createBox,
  createCenteredBox,
  positionShapes,
  transformShapes,
  type Point,
} from '@/components/sky/geometry/shape';
import { getLitColor, getTerrainColor } from '@/components/sky/landscape/terrainColors';
import { createEmission, createShimmer, createSway } from '@/components/sky/motion/ambientMotions';
import type { LayerContext } from '@/components/sky/picture/blend';
import {
  RESOLUTION,
  SOLID_GAIN,
  type Sprite,
  type SpriteSet,
} from '@/components/sky/picture/sprite';
import { createBand, getSkyY } from '@/components/sky/picture/stage';
import { interpolate } from '@/domain/math';

import { drawBranch, drawFlyingBird, drawPerchedBird, getPerch } from './branchShapes';
import {
  createBrightStar,
  createFogBank,
  createGlowSprite,
  createStratus,
  getSkyPoint,
  splitIntoGroups,
} from './sharedSprites';

const SUN_GOLD = '#ffd08a';
const DAWN_CORAL = '#ff9a7a';
const FLIGHT_SPEED = 14;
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

function createFlyingBird({ stage, palette }: LayerContext, index: number): Sprite {
  const size = 1 - 0.055 * index;
  const center = getSkyPoint(stage, [0.5, 216 + ((index * 37) % 96)]);
  const travel = stage.width + 40;
  return {
    name: `bird${index}`,
    slot: 'valley',
    box: createCenteredBox(center, 11 * size, 6 * size),
    resolution: RESOLUTION.sharp,
    opacityGain: SOLID_GAIN,
    motions: [
      createEmission({
        lifetimeSeconds: travel / (FLIGHT_SPEED * size),
        phase: (0.2 + index * 0.0618 + (index % 3) * 0.11 + (index > 7 ? 0.2 : 0)) % 1,
        travel: [travel, -30],
        scatter: [0, 22],
        fade: [0.05, 0.05],
      }),
      createSway(7, { y: 6, rotationDegrees: 12 }),
      createSway(0.95, { scaleY: 0.8 }),
    ],
    draw: () =>
      positionShapes(drawFlyingBird(getTerrainColor(palette, 0.3 + 0.45 * size)), center, size),
  };
}

/** The branch, then the two birds on it. They share its sway, and bob on their own. */
function createBranch({ stage, palette, wind }: LayerContext): Sprite[] {
  const root: Point = [stage.right, getSkyY(stage, 208)];
  const color = getTerrainColor(palette, 0.86);
  const common = {
    slot: 'foreground',
    seedName: 'branch',
    resolution: RESOLUTION.sharp,
    opacityGain: SOLID_GAIN,
  } as const;
  const sway = createSway(8, { y: 1.6 + 2 * wind, x: 0.8 });
  const branch: Sprite = {
    ...common,
    name: 'branch',
    box: createBox(root[0] - 206, root[1] - 76, root[0] + 10, root[1] + 60),
    motions: [sway],
    draw: (random) => positionShapes(drawBranch(random, color), root),
  };
  const birds = [0.52, 0.72].map((position, index): Sprite => {
    const [offsetX, offsetY] = getPerch(position);
    const feet: Point = [root[0] + offsetX, root[1] + offsetY];
    const facing = index === 0 ? 'scale(1 1)' : 'scale(-0.9 0.9)';
    return {
      ...common,
      name: `perchedBird${index}`,
      box: createBox(feet[0] - 20, feet[1] - 24, feet[0] + 20, feet[1] + 6),
      pivot: feet,
      motions: [sway, createSway(3.1 + index * 1.3, { rotationDegrees: 7 })],
      draw: () => positionShapes(transformShapes(drawPerchedBird(color, DAWN_CORAL), facing), feet),
    };
  });
  return [branch, ...birds];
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
