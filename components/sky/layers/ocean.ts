import { drawGlow, mixColors, WHITE } from '@/components/sky/geometry/paint';
import { drawBellValue, generateItems } from '@/components/sky/geometry/sampling';
import { createBox, createCenteredBox, getBoxCenter } from '@/components/sky/geometry/shape';
import { drawStars } from '@/components/sky/geometry/stars';
import { CLIFF_BASE_Y } from '@/components/sky/landscape/headlandGeometry';
import { getLitColor } from '@/components/sky/landscape/terrainColors';
import { createOrbit } from '@/components/sky/motion/ambientMotions';
import { createBreaker, createLevelFade } from '@/components/sky/motion/soundMotions';
import type { LayerContext } from '@/components/sky/picture/blend';
import {
  DENSE_GAIN,
  RESOLUTION,
  type Sprite,
  type SpriteSet,
} from '@/components/sky/picture/sprite';
import { createBand, getStageX, HORIZON_Y } from '@/components/sky/picture/stage';
import { interpolate } from '@/domain/math';

import { drawSurf, drawSwell, drawWhitecaps, type Swell } from './oceanShapes';
import { createCloudBank, splitIntoGroups } from './sharedSprites';

const SWELL_COUNT = 10;
const NEAREST_SWELL_Y = 558;
/** Indexes from the horizon. These three alone still read as a sea. */
const ESSENTIAL_SWELLS = [5, 7, 8];
/** The nearest swells carry whitecaps, most important first. */
const FOAMING_SWELLS = [7, 8, 6, 5, 9, 4];

function createSwellSprites(
  { stage, palette, intensity, isSea }: LayerContext,
  index: number,
): { water: Sprite; foam: Sprite } {
  const nearness = (index + 1) / SWELL_COUNT;
  const baseY = interpolate(HORIZON_Y + 2, NEAREST_SWELL_Y, nearness ** 1.55);
  const amplitude =
    interpolate(6, 23, intensity) * (0.08 + 0.92 * nearness ** 1.3) * (isSea ? 1 : 0.7);
  const box = createBand(stage, baseY - amplitude * 1.1 - 3, baseY + 9 + 27 * nearness, 18);
  const swell: Swell = { box, nearness, baseY, amplitude };
  const orbit = createOrbit(interpolate(11, 7, intensity), -index * 0.23, [
    3 + 11 * nearness,
    amplitude * 0.26,
  ]);
  const common = {
    slot: baseY < CLIFF_BASE_Y ? 'farWater' : 'nearWater',
    seedName: `swell${index}`,
    resolution: RESOLUTION.fine,
    opacityGain: DENSE_GAIN,
    pivot: [getBoxCenter(box)[0], baseY],
  } as const;
  const order = index / SWELL_COUNT;
  return {
    water: {
      ...common,
      name: `swell${index}`,
      order,
      box,
      motions: [orbit],
      draw: (random) => drawSwell(random, swell, palette),
    },
    foam: {
      ...common,
      name: `foam${index}`,
      order: order + 0.05,
      box: { ...box, height: amplitude * 1.1 + 16 },
      motions: [orbit, createLevelFade('waveLevel', interpolate(0.5, 0.78, intensity))],
      draw: (random) => drawWhitecaps(random, swell, mixColors(palette.light, WHITE, 0.3)),
    },
  };
}

function createSurf({ stage, palette }: LayerContext, index: number): Sprite {
  const box = createBand(stage, 518, 552, 16);
  return {
    name: `surf${index}`,
    slot: 'nearWater',
    order: 0.98,
    box,
    resolution: RESOLUTION.fine,
    motions: [createBreaker({ index, count: 2 }, [10 - 20 * index, 30])],
    draw: (random) => drawSurf(random, box, palette.light),
  };
}

function createCliffSpray({ stage, palette }: LayerContext): Sprite {
  const [x, y] = [stage.cliffX + 16, CLIFF_BASE_Y - 4];
  return {
    name: 'cliffSpray',
    slot: 'headlands',
    order: 0.5,
    box: createBox(x - 70, y - 30, x + 44, y + 14),
    resolution: RESOLUTION.fine,
    motions: [createLevelFade('waveLevel', 0.25)],
    draw: (random) => [
      drawGlow([x - 14, y + 1], [56, 11], palette.light, 0.45),
      drawGlow([x + 8, y - 6], [22, 20], palette.light, 0.4),
      ...drawStars(110, palette.light, () => [
        x + 6 + 30 * drawBellValue(random),
        y + 2 - 30 * Math.abs(drawBellValue(random)),
      ]),
    ],
  };
}

/** Ocean: ten bands of swell, with foam that follows each wave. Intensity raises the swell. */
export function createOceanLayer(context: LayerContext): SpriteSet {
  const { stage, palette, isSea } = context;
  const swells = generateItems(SWELL_COUNT, (_, index) => createSwellSprites(context, index));
  const getWater = (indexes: number[]): Sprite[] => indexes.map((index) => swells[index].water);
  const foam = FOAMING_SWELLS.map((index) => swells[index].foam);
  const colors = {
    lit: getLitColor(palette, 0.16),
    shade: mixColors(palette.lowerSky, palette.horizon, 0.55),
  };
  const clouds = [
    createCloudBank('leftCloud', createCenteredBox([stage.cliffX - 40, 352], 140, 42), colors, 20),
    createCloudBank(
      'rightCloud',
      createCenteredBox([getStageX(stage, 0.88), 384], 115, 29),
      colors,
      14,
    ),
  ];
  return {
    essentials: getWater(ESSENTIAL_SWELLS),
    details: [
      [...getWater([6, 9]), foam[0]],
      // The far bands would wash out the reflections when the lake keeps its viaduct.
      getWater(isSea ? [1, 2, 3, 4] : [4]),
      [createSurf(context, 0), createSurf(context, 1)],
      foam.slice(1, 3),
      ...splitIntoGroups([
        createCliffSpray(context),
        ...(isSea ? [...clouds, swells[0].water] : []),
        ...foam.slice(3),
      ]),
    ],
  };
}
