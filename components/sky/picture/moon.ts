import {
  createColorStops,
  createFadeStops,
  createLinearGradient,
  createRadialGradient,
  createVerticalGradient,
  drawGlow,
  mixColors,
  WHITE,
} from '@/components/sky/geometry/paint';
import { traceEllipse } from '@/components/sky/geometry/path';
import { generateItems } from '@/components/sky/geometry/sampling';
import {
  createBox,
  createCenteredBox,
  positionShapes,
  type Shape,
} from '@/components/sky/geometry/shape';
import { traceGlints } from '@/components/sky/geometry/water';
import { createShimmer, createSway } from '@/components/sky/motion/ambientMotions';
import { getSoundPalette } from '@/domain/skyPalette';
import type { Random } from '@/dsp/primitives/random';

import type { Environment, Moon } from './blend';
import { DENSE_GAIN, RESOLUTION, type Sprite, type SpriteSet } from './sprite';
import { HORIZON_Y } from './stage';

/** The moon's shapes are drawn at this radius around the origin, then scaled. */
const MODEL_RADIUS = 100;
const GLITTER_BOTTOM_Y = 570;

/** The near side's seas: x, y, two radii and rotation in degrees. */
const MARIA = [
  [-52, -8, 36, 58, 12],
  [-26, -44, 42, 34, -20],
  [18, -40, 27, 26, 0],
  [38, -10, 32, 28, 30],
  [70, -26, 16, 20, -15],
  [60, 20, 19, 29, 10],
  [36, 30, 15, 17, 0],
  [-18, 32, 30, 25, 0],
  [-50, 42, 17, 17, 0],
  [-4, -72, 44, 10, 4],
  [0, -10, 20, 14, 0],
];

/** Crescent with its horns to the upper right. */
export const CRESCENT_PATH = 'M-26 -96.6A100 100 0 1 0 90 43.6A92 92 0 0 1 -26 -96.6Z';

function drawCraters(random: Random, shade: string): Shape[] {
  return generateItems(26, () => {
    const angle = random.drawUniform(0, 2 * Math.PI);
    const distance = 86 * Math.sqrt(random.drawFraction());
    const center = [distance * Math.cos(angle), distance * Math.sin(angle)] as const;
    const isBright = random.drawFraction() < 0.4;
    return drawGlow(center, random.drawUniform(4, 12), isBright ? WHITE : shade, 0.26);
  });
}

function drawFullMoon(random: Random, top: string, bottom: string, shade: string): Shape[] {
  const disc = traceEllipse([0, 0], MODEL_RADIUS);
  return [
    { path: disc, paint: createVerticalGradient(-90, 90, createColorStops(top, bottom)) },
    ...MARIA.map(([x, y, radiusX, radiusY, rotation]) =>
      drawGlow([x, y], [radiusX, radiusY], shade, 0.5, rotation),
    ),
    ...drawCraters(random, shade),
    drawGlow([-8, 68], 22, WHITE, 0.35),
    {
      path: disc,
      paint: createRadialGradient([
        [0.8, top, 0],
        [1, top, 0.55],
      ]),
    },
  ];
}

export function drawCrescent(light: string): Shape[] {
  const stops = createColorStops(mixColors(light, WHITE, 0.65), light);
  return [{ path: CRESCENT_PATH, paint: createLinearGradient([-80, 60], [20, -20], stops) }];
}

function drawDisc(random: Random, { soundId }: Moon, { palette }: Environment): Shape[] {
  const { light } = getSoundPalette(soundId);
  if (soundId === 'brown') return drawFullMoon(random, '#ffdc9c', '#f2923c', '#c47436');
  if (soundId !== 'heartbeat') {
    const shade = mixColors(light, palette.lowerSky, 0.48);
    return drawFullMoon(random, mixColors(light, WHITE, 0.45), light, shade);
  }
  const earthshine = mixColors(palette.lowerSky, light, 0.16);
  return [
    { path: traceEllipse([0, 0], MODEL_RADIUS - 1), paint: earthshine, opacity: 0.85 },
    ...MARIA.map(([x, y, radiusX, radiusY]) =>
      drawGlow([x, y], [radiusX, radiusY], palette.lowerSky, 0.3),
    ),
    ...drawCrescent(light),
  ];
}

function createGlitter({ soundId, center, radius }: Moon, index: number): Sprite {
  const halfWidth = 26 + radius * 0.75;
  const box = createBox(center[0] - halfWidth, HORIZON_Y, center[0] + halfWidth, GLITTER_BOTTOM_Y);
  const stops = createFadeStops(getSoundPalette(soundId).light, [0.55, 0.8, 0.6, 0.25]);
  return {
    name: `moonGlitter${index}`,
    slot: 'glitter',
    box,
    resolution: RESOLUTION.sharp,
    motions: [createShimmer(3.4, 0.15), createSway(5, { x: 3.5 })],
    draw: (random) => [
      {
        path: traceGlints(random, box, 36 + radius * 0.3),
        paint: createVerticalGradient(HORIZON_Y, GLITTER_BOTTOM_Y, stops),
      },
    ],
  };
}

/** The moon, its glow and its path of light on the water. */
export function createMoonSprites(moon: Moon, environment: Environment): SpriteSet {
  const { center, radius } = moon;
  const { light } = getSoundPalette(moon.soundId);
  const glowRadius = 70 + radius * 2;
  const glow: Sprite = {
    name: 'moonGlow',
    slot: 'moon',
    box: createCenteredBox(center, glowRadius),
    resolution: RESOLUTION.blurred,
    draw: () => [
      drawGlow(center, glowRadius, light, 0.26),
      drawGlow(center, radius * 2.3, light, 0.42),
    ],
  };
  const disc: Sprite = {
    name: 'moonDisc',
    slot: 'moon',
    order: 0.5,
    box: createCenteredBox(center, radius + 1),
    resolution: RESOLUTION.sharp,
    opacityGain: DENSE_GAIN,
    draw: (random) =>
      positionShapes(drawDisc(random, moon, environment), center, radius / MODEL_RADIUS),
  };
  const sheenCenter = [center[0], 505] as const;
  const sheenRadius = [30 + radius, 70] as const;
  const sheen: Sprite = {
    name: 'moonSheen',
    slot: 'glitter',
    box: createCenteredBox(sheenCenter, ...sheenRadius),
    resolution: RESOLUTION.blurred,
    draw: () => [drawGlow(sheenCenter, sheenRadius, light, 0.26)],
  };
  return {
    essentials: [glow, disc, sheen],
    details: generateItems(3, (_, index) => [createGlitter(moon, index)]),
  };
}
