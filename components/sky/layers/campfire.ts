import { drawGlow } from '@/components/sky/geometry/paint';
import { traceLens } from '@/components/sky/geometry/path';
import { drawPointInBox, generateItems } from '@/components/sky/geometry/sampling';
import {
  createBox,
  createCenteredBox,
  positionShapes,
  type Box,
  type Point,
} from '@/components/sky/geometry/shape';
import { createEmission, createShimmer, createSway } from '@/components/sky/motion/ambientMotions';
import type { LayerContext } from '@/components/sky/picture/blend';
import {
  DENSE_GAIN,
  RESOLUTION,
  SOLID_GAIN,
  type Sprite,
  type SpriteSet,
} from '@/components/sky/picture/sprite';
import { interpolate } from '@/domain/math';

import { drawHearth, drawSeat, drawTent, FIRE_ORANGE, FIRE_YELLOW } from './campShapes';
import { createLick, createTongue, TONGUES, type Fire } from './flames';
import { createGlowSprite } from './sharedSprites';

const HEARTH_Y = 583;
const EMBER_SPEED = 25;

function createEmbers({ base, height, lean }: Fire, index: number): Sprite {
  const rise = 150 + height * 1.3 + index * 14;
  const drift = rise * (lean * 1.1 + 0.09 * ((index % 3) - 0.6));
  const center: Point = [base[0] + drift / 2, base[1] - 36 - rise / 2];
  const box = createCenteredBox(center, 42, 56);
  return {
    name: `embers${index}`,
    slot: 'camp',
    order: 0.2,
    box,
    resolution: RESOLUTION.sharp,
    motions: [
      createEmission({
        lifetimeSeconds: rise / EMBER_SPEED,
        phase: (0.3 + index * 0.382) % 1,
        travel: [drift, -rise],
        scatter: [8, 0],
        growth: [0.55, 1.35],
        fade: [0.08, 0.5],
      }),
      createSway(3.4, { x: 7, rotationDegrees: 12 }),
    ],
    draw: (random) => {
      const points = generateItems(3 + height / 6, () => drawPointInBox(random, box, 6));
      const sparks = points.map(([x, y]) =>
        traceLens(
          [x, y + 1.6],
          [x + random.drawUniform(-1, 1.4), y - random.drawUniform(0.6, 2.4)],
          1.3,
        ),
      );
      return [
        ...points.slice(0, 7).map((point) => drawGlow(point, 6, FIRE_ORANGE, 0.6)),
        { path: sparks.join(''), paint: index % 2 ? FIRE_YELLOW : '#ffa54e' },
      ];
    },
  };
}

function createSmoke({ base, height, lean }: Fire, index: number): Sprite {
  const center: Point = [base[0] + lean * 110, base[1] - height - 75];
  return {
    ...createGlowSprite(`smoke${index}`, 'camp', center, [34, 70], '#c98a78', 0.17),
    motions: [
      createEmission({
        lifetimeSeconds: 11,
        phase: 0.25 + index / 2,
        travel: [14 + lean * 200, -160],
        scatter: [8, 0],
        growth: [0.5, 1.8],
        fade: [0.25, 0.6],
      }),
    ],
  };
}

function createFirelight({ base: [x, y], height }: Fire): Sprite {
  const radius = 95 + height;
  return {
    name: 'firelight',
    slot: 'camp',
    box: createCenteredBox([x, y - 24], radius * 1.2, radius),
    resolution: RESOLUTION.blurred * 1.5,
    opacityGain: DENSE_GAIN,
    motions: [createShimmer(1.9, 0.84)],
    draw: () => [
      drawGlow([x, y - 24], [radius * 1.2, radius], '#e8541e', 0.36),
      drawGlow([x, y + 4], [radius * 0.95, 27], FIRE_ORANGE, 0.75),
      drawGlow([x, y - height * 0.35], [22 + height * 0.6, 20 + height * 0.85], FIRE_ORANGE, 0.75),
    ],
  };
}

function createProp(name: string, position: Point, bounds: Box, draw: Sprite['draw']): Sprite {
  return {
    name,
    slot: 'camp',
    order: 0.5,
    box: { ...bounds, x: position[0] + bounds.x, y: position[1] + bounds.y },
    resolution: RESOLUTION.sharp,
    opacityGain: SOLID_GAIN,
    draw: (random) => positionShapes(draw(random), position),
  };
}

/** Fire: a campfire beside a tent. Intensity grows it from embers to a blaze. */
export function createCampfireLayer({ stage, palette, intensity, wind }: LayerContext): SpriteSet {
  const x = stage.campX;
  const fire: Fire = {
    base: [x, HEARTH_Y],
    height: interpolate(26, 88, intensity),
    lean: wind * 0.42,
  };
  const tongues = TONGUES.map((_, index) => createTongue(fire, index));
  const embers = generateItems(6, (_, index) => createEmbers(fire, index));
  return {
    essentials: [
      createFirelight(fire),
      tongues[2],
      tongues[5],
      createProp('hearth', fire.base, createBox(-42, -18, 42, 16), drawHearth),
      createProp('tent', [x + 92, HEARTH_Y - 1], createBox(-43, -50, 104, 12), () =>
        drawTent(palette),
      ),
      createProp('seat', [x - 76, HEARTH_Y], createBox(-45, -16, 33, 12), drawSeat),
    ],
    details: [
      [tongues[0], tongues[1], tongues[3], tongues[4]],
      embers.slice(0, 3),
      generateItems(3, (_, index) => createLick(fire, index)),
      embers.slice(3),
      generateItems(2, (_, index) => createSmoke(fire, index)),
    ],
  };
}
