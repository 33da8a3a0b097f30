import { drawGlow, LAMP_AMBER, mixColors } from '@/components/sky/geometry/paint';
import { generateItems } from '@/components/sky/geometry/sampling';
import { createBox, positionShapes, type Box, type Point } from '@/components/sky/geometry/shape';
import { REFLECTION_SCALE } from '@/components/sky/geometry/water';
import { getViaductRange, VIADUCT_DECK_Y } from '@/components/sky/landscape/hills';
import { getLitColor } from '@/components/sky/landscape/terrainColors';
import { createEmission, createSway } from '@/components/sky/motion/ambientMotions';
import { createTrainCrossing } from '@/components/sky/motion/soundMotions';
import type { LayerContext } from '@/components/sky/picture/blend';
import {
  DENSE_GAIN,
  RESOLUTION,
  SOLID_GAIN,
  type Sprite,
  type SpriteSet,
} from '@/components/sky/picture/sprite';
import { HORIZON_Y } from '@/components/sky/picture/stage';
import { interpolate } from '@/domain/math';

import { createStratus, getSkyPoint, type SkyPosition } from './sharedSprites';
import {
  BEAM_LENGTH,
  drawSteam,
  drawTrainBody,
  drawTrainLights,
  drawTrainReflection,
  FUNNEL,
  TRAIN_LENGTH,
} from './trainShapes';

const LAMP_SPACING = 48;
const REFLECTION_Y = HORIZON_Y + (HORIZON_Y - VIADUCT_DECK_Y) * REFLECTION_SCALE + 11;

/** Lamps along the parapet, which keep the viaduct lit between trains. */
function createLamps({ stage, palette }: LayerContext): Sprite {
  const [left, right] = getViaductRange(stage);
  const lamps = generateItems((right - left) / LAMP_SPACING, (_, index): Point => [
    left + LAMP_SPACING * (index + 0.5) + 24,
    VIADUCT_DECK_Y + 5,
  ]);
  return {
    name: 'lamps',
    slot: 'viaduct',
    box: createBox(left, VIADUCT_DECK_Y - 8, right + LAMP_SPACING, VIADUCT_DECK_Y + 24),
    resolution: RESOLUTION.fine,
    draw: () =>
      lamps.flatMap((lamp) => [
        drawGlow([lamp[0], lamp[1] + 3], [9, 14], LAMP_AMBER, 0.3),
        drawGlow(lamp, 2.6, mixColors(LAMP_AMBER, palette.light, 0.3), 1),
      ]),
  };
}

/** Distant train: it crosses the viaduct while it is heard. Intensity thickens its steam. */
export function createTrainLayer(context: LayerContext): SpriteSet {
  const { stage, palette, intensity } = context;
  const [left, right] = getViaductRange(stage);
  const x = (left + right + TRAIN_LENGTH) / 2;
  const distance = right - left + TRAIN_LENGTH - 30;
  const createPart = (name: string, y: number, bounds: Box, draw: Sprite['draw']): Sprite => ({
    name,
    slot: 'viaduct',
    order: 0.5,
    box: { ...bounds, x: x + bounds.x, y: y + bounds.y },
    resolution: RESOLUTION.sharp,
    motions: [createTrainCrossing(distance, 0.02)],
    draw: (random) => positionShapes(draw(random), [x, y]),
  });
  const bounds = createBox(-TRAIN_LENGTH - 14, -19, BEAM_LENGTH, 8);
  const steamColor = getLitColor(palette, interpolate(0.45, 0.95, intensity));
  const steam = generateItems(1.6 + intensity * 1.4, (_, index): Sprite => ({
    ...createPart(`steam${index}`, VIADUCT_DECK_Y, createBox(-165, -78, 4, -8), (random) =>
      drawSteam(random, steamColor),
    ),
    resolution: RESOLUTION.soft,
    order: 0.4,
    pivot: [x + FUNNEL[0], VIADUCT_DECK_Y + FUNNEL[1]],
    motions: [
      createTrainCrossing(distance, 0.25),
      createEmission({
        lifetimeSeconds: 4.4 + index * 0.7,
        phase: 0.55 - index * 0.27,
        growth: [0.55, 1.3],
        fade: [0.3, 0.5],
      }),
    ],
  }));
  const reflection: Sprite = {
    ...createPart(
      'reflection',
      REFLECTION_Y,
      createBox(-TRAIN_LENGTH - 24, -16, 12, 8),
      drawTrainReflection,
    ),
    slot: 'farWater',
    order: 0.9,
    motions: [createTrainCrossing(distance, 0.2), createSway(2.6, { x: 0.8, scaleY: 0.12 })],
  };
  const cloudColor = getLitColor(palette, 0.25);
  const clouds: SkyPosition[] = [
    [0.72, 214],
    [0.26, 256],
    [0.8, 286],
  ];
  return {
    essentials: [
      {
        ...createPart('body', VIADUCT_DECK_Y, bounds, () => drawTrainBody(palette)),
        opacityGain: SOLID_GAIN,
      },
      { ...createPart('lights', VIADUCT_DECK_Y, bounds, drawTrainLights), opacityGain: DENSE_GAIN },
      createLamps(context),
    ],
    details: [
      [reflection],
      steam,
      ...clouds.map((position, index) => [
        createStratus(`cloud${index}`, getSkyPoint(stage, position), [105, 12], cloudColor, 0.42),
      ]),
    ],
  };
}
