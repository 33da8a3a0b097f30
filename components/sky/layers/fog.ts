import { createRadialGradient, drawGlow, mixColors } from '@/components/sky/geometry/paint';
import { traceEllipse } from '@/components/sky/geometry/path';
import { createCenteredBox, type GradientStop } from '@/components/sky/geometry/shape';
import { getLitColor } from '@/components/sky/landscape/terrainColors';
import { createShimmer } from '@/components/sky/motion/ambientMotions';
import type { LayerContext, Moon } from '@/components/sky/picture/blend';
import {
  RESOLUTION,
  type DepthSlot,
  type Sprite,
  type SpriteSet,
} from '@/components/sky/picture/sprite';
import { createBand } from '@/components/sky/picture/stage';
import { interpolate } from '@/domain/math';

import { createFogBank, splitIntoGroups } from './sharedSprites';

const HALO_RADIUS = 98;

/** Most important first. */
const FOG_BANKS: { slot: DepthSlot; y: number; opacity: number }[] = [
  { slot: 'valley', y: 374, opacity: 0.5 },
  { slot: 'mist', y: 462, opacity: 0.3 },
  { slot: 'mist', y: 526, opacity: 0.26 },
  { slot: 'clouds', y: 292, opacity: 0.26 },
  { slot: 'viaduct', y: 424, opacity: 0.26 },
];

/** The 22° ice halo: sharp and faintly warm inside, diffuse outside, with a moon dog each side. */
function createHalo({ center, radius }: Moon, { stage, palette }: LayerContext): Sprite {
  const ringRadius = Math.max(HALO_RADIUS * Math.min(1, stage.skyScale), radius * 1.75);
  const outerRadius = ringRadius / 0.75;
  const { light } = palette;
  const warm = mixColors(light, '#ffb48c', 0.45);
  const stops: GradientStop[] = [
    [0.68, warm, 0],
    [0.73, warm, 0.13],
    [0.755, light, 0.2],
    [0.8, light, 0.09],
    [0.88, light, 0.03],
    [1, light, 0],
  ];
  return {
    name: 'halo',
    slot: 'moon',
    box: createCenteredBox(center, outerRadius),
    resolution: RESOLUTION.soft,
    motions: [createShimmer(17, 0.65)],
    draw: () => [
      { path: traceEllipse(center, outerRadius), paint: createRadialGradient(stops) },
      ...[-1, 1].flatMap((side) => [
        drawGlow([center[0] + side * ringRadius, center[1]], [9, 22], light, 0.36),
        drawGlow(
          [center[0] + side * ringRadius * 1.08, center[1]],
          [ringRadius * 0.24, 6],
          light,
          0.2,
        ),
      ]),
    ],
  };
}

/** Gray noise: fog banks and a halo around the moon. Intensity deepens the fog. */
export function createFogLayer(context: LayerContext): SpriteSet {
  const { stage, palette, moon, intensity } = context;
  const halfHeight = interpolate(17, 46, intensity);
  const banks = FOG_BANKS.map(({ slot, y, opacity }, index) =>
    createFogBank(
      `fog${index}`,
      slot,
      createBand(stage, y - halfHeight, y + halfHeight, 110),
      getLitColor(palette, 0.6),
      opacity,
    ),
  );
  return {
    essentials: banks.slice(0, 2),
    details: splitIntoGroups([...(moon ? [createHalo(moon, context)] : []), ...banks.slice(2)]),
  };
}
