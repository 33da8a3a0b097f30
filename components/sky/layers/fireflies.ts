import { drawGlow } from '@/components/sky/geometry/paint';
import { formatPoint, traceEllipse, tracePolyline } from '@/components/sky/geometry/path';
import { drawPointInBox, generateItems } from '@/components/sky/geometry/sampling';
import { createCenteredBox, type Point } from '@/components/sky/geometry/shape';
import { traceGrass } from '@/components/sky/geometry/vegetation';
import { getShoreY } from '@/components/sky/landscape/shore';
import { getTerrainColor } from '@/components/sky/landscape/terrainColors';
import { createShimmer, createSway } from '@/components/sky/motion/ambientMotions';
import type { LayerContext } from '@/components/sky/picture/blend';
import {
  RESOLUTION,
  SOLID_GAIN,
  type Sprite,
  type SpriteSet,
} from '@/components/sky/picture/sprite';
import { createBand, getStageX, scaleCount } from '@/components/sky/picture/stage';
import { interpolate } from '@/domain/math';
import type { Random } from '@/dsp/primitives/random';

import { createGlowSprite, splitIntoGroups } from './sharedSprites';

const FIREFLY_GREEN = '#c8f050';
const FIREFLY_CORE = '#fbffd0';
const SWARM_COUNT = 18;

/** A few fireflies that drift and pulse together. Neighbouring swarms overlap, which hides that. */
function createSwarm({ stage, intensity }: LayerContext, index: number): Sprite {
  const nearness = 1 - ((index * 0.618) % 1) ** 1.7;
  const center: Point = [
    getStageX(stage, 0.1 + 0.8 * ((0.5 + index * 0.29) % 1)),
    interpolate(380, 546, nearness),
  ];
  const box = createCenteredBox(center, stage.width * 0.26, 56);
  const count = scaleCount(stage, interpolate(24, 100, intensity)) / SWARM_COUNT;
  return {
    name: `swarm${index}`,
    slot: 'foreground',
    order: nearness > 0.8 ? 0.5 : 0,
    box,
    resolution: RESOLUTION.fine,
    motions: [
      createSway(19, { x: 22, y: 13, rotationDegrees: 9 }),
      createShimmer(3 + (index % 5) / 2, 0.06),
    ],
    draw: (random) =>
      generateItems(count + random.drawUniform(-0.3, 0.5), () => {
        const position = drawPointInBox(random, box, 18);
        const size = interpolate(0.5, 1, nearness) * random.drawUniform(0.65, 1.2);
        return [
          drawGlow(position, 15 * size, FIREFLY_GREEN, 0.62),
          { path: traceEllipse(position, 0.5 + 1.1 * size), paint: FIREFLY_CORE },
        ];
      }).flat(),
  };
}

/** Cow parsley: a stem that opens into a flat umbrella of seed heads. */
function traceUmbel(
  random: Random,
  [x, y]: Point,
  height: number,
): { stems: string; heads: string } {
  const top: Point = [x + height * random.drawUniform(-0.2, 0.2), y - height];
  const radius = 4 + height * 0.09;
  const tips = generateItems(7, (fraction): Point => {
    const angle = interpolate(-2.7, -0.45, fraction);
    return [top[0] + radius * Math.cos(angle), top[1] + radius * (0.55 * Math.sin(angle) - 0.35)];
  });
  return {
    stems: `M${formatPoint([x, y])}Q${formatPoint([x, y - height * 0.6])} ${formatPoint(top)}${tips.map((tip) => tracePolyline([top, tip])).join('')}`,
    heads: tips.map((tip) => traceEllipse(tip, 1.8, 1)).join(''),
  };
}

function createWildflowers({ stage, palette, wind }: LayerContext, index: number): Sprite {
  const range = [stage.left, stage.right] as const;
  const getRootY = (x: number): number => getShoreY(stage, x) + 8 + index * 22;
  const color = getTerrainColor(palette, 0.8 + index * 0.12);
  const box = createBand(stage, 476 + index * 22, 580 + index * 22);
  return {
    name: `wildflowers${index}`,
    slot: index === 0 ? 'shore' : 'foreground',
    order: 0.2,
    box,
    resolution: RESOLUTION.sharp,
    opacityGain: SOLID_GAIN,
    motions: [createSway(6 + index * 2, { x: 1.4 + 2 * wind })],
    draw: (random) => {
      const umbels = generateItems(scaleCount(stage, 9), (fraction) => {
        const x = getStageX(stage, fraction) + random.drawUniform(-16, 16);
        // The near row leaves a clearing for the camp.
        const isInClearing = index > 0 && Math.abs(x - stage.campX - 30) < 110;
        return traceUmbel(
          random,
          [x, getRootY(x)],
          random.drawUniform(34, 62) * (isInClearing ? 0.4 : 1),
        );
      });
      return [
        {
          path: traceGrass(random, range, getRootY, {
            height: 54 - index * 26,
            spacing: stage.width / scaleCount(stage, 180),
            lean: wind * 0.5,
          }),
          paint: color,
        },
        { path: umbels.map(({ stems }) => stems).join(''), paint: color, strokeWidth: 0.75 },
        { path: umbels.map(({ heads }) => heads).join(''), paint: color },
      ];
    },
  };
}

/** Crickets: fireflies over a meadow. Intensity adds fireflies. */
export function createFirefliesLayer(context: LayerContext): SpriteSet {
  const { stage, intensity } = context;
  const swarms = generateItems(SWARM_COUNT, (_, index) => createSwarm(context, index));
  const glow = createGlowSprite(
    'meadowGlow',
    'mist',
    [getStageX(stage, 0.5), 548],
    [stage.width * 0.62, 62],
    FIREFLY_GREEN,
    interpolate(0.05, 0.14, intensity),
  );
  return {
    essentials: [glow, ...swarms.slice(0, 3)],
    details: [
      swarms.slice(3, 7),
      [createWildflowers(context, 0)],
      swarms.slice(7, 11),
      swarms.slice(11, 14),
      [createWildflowers(context, 1)],
      ...splitIntoGroups(swarms.slice(14)),
    ],
  };
}
