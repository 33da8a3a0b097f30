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
import { traceBlob, traceEllipse } from '@/components/sky/geometry/path';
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
import { LUMINOUS_GAIN, RESOLUTION, type Sprite, type SpriteSet } from './sprite';
import { HORIZON_Y } from './stage';

/** The moon's shapes are drawn at this radius around the origin, then scaled. */
const MODEL_RADIUS = 100;
const GLITTER_BOTTOM_Y = 570;

/** The near side's seas: x, y and two radii. Neighbours overlap, as they do on the moon. */
const MARIA = [
  [-60, -6, 22, 38],
  [-44, -22, 22, 22],
  [-26, -46, 27, 22],
  [16, -42, 18, 17],
  [34, -14, 22, 19],
  [70, -28, 10, 13],
  [60, 14, 12, 20],
  [36, 22, 9, 13],
  [-34, 12, 22, 17],
  [-18, 34, 19, 16],
  [-52, 42, 11, 11],
  [-4, -16, 15, 9],
];

/** Crescent with its horns to the upper right. */
export const CRESCENT_PATH = 'M-26 -96.6A100 100 0 1 0 90 43.6A92 92 0 0 1 -26 -96.6Z';

/** Stacked translucent outlines of different sizes give the seas soft, irregular shores. */
function drawMaria(random: Random, shade: string, opacity: number): Shape[] {
  const traceSea = ([x, y, radiusX, radiusY]: number[], size: number): string =>
    traceBlob(
      generateItems(8, (_, index) => {
        const angle = (index * Math.PI) / 4;
        const reach = size * random.drawUniform(0.75, 1.25);
        return [x + radiusX * reach * Math.cos(angle), y + radiusY * reach * Math.sin(angle)];
      }),
    );
  return generateItems(6, (fraction) => ({
    path: MARIA.map((sea) => traceSea(sea, 1.32 - 0.7 * fraction)).join(''),
    paint: shade,
    opacity: opacity / 6,
  }));
}

function drawCraters(random: Random, shade: string): Shape[] {
  return generateItems(26, () => {
    const angle = random.drawUniform(0, 2 * Math.PI);
    const distance = 86 * Math.sqrt(random.drawFraction());
    const center = [distance * Math.cos(angle), distance * Math.sin(angle)] as const;
    const isBright = random.drawFraction() < 0.4;
    return drawGlow(center, random.drawUniform(3, 9), isBright ? WHITE : shade, 0.2);
  });
}

function drawFullMoon(random: Random, top: string, bottom: string, shade: string): Shape[] {
  const disc = traceEllipse([0, 0], MODEL_RADIUS);
  return [
    { path: disc, paint: createVerticalGradient(-90, 90, createColorStops(top, bottom)) },
    ...drawMaria(random, shade, 0.46),
    ...drawCraters(random, shade),
    drawGlow([-8, 68], 26, WHITE, 0.18),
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
    return drawFullMoon(random, light, mixColors(light, palette.horizon, 0.16), shade);
  }
  const earthshine = mixColors(palette.lowerSky, light, 0.2);
  return [
    { path: traceEllipse([0, 0], MODEL_RADIUS - 1), paint: earthshine, opacity: 0.5 },
    ...drawMaria(random, palette.lowerSky, 0.2),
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
    opacityGain: LUMINOUS_GAIN,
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
