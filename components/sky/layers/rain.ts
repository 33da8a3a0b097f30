import { mixColors } from '@/components/sky/geometry/paint';
import { joinPaths, traceLens } from '@/components/sky/geometry/path';
import { drawPointInBox, generateItems } from '@/components/sky/geometry/sampling';
import { getLitColor } from '@/components/sky/landscape/terrainColors';
import { createEmission } from '@/components/sky/motion/ambientMotions';
import type { LayerContext } from '@/components/sky/picture/blend';
import {
  RESOLUTION,
  type DepthSlot,
  type Sprite,
  type SpriteSet,
} from '@/components/sky/picture/sprite';
import {
  createBand,
  getSkyY,
  GROUND_Y,
  HORIZON_Y,
  scaleCount,
} from '@/components/sky/picture/stage';
import { interpolate } from '@/domain/math';
import type { Random } from '@/dsp/primitives/random';

import { createCloudBank, createFogBank, splitIntoGroups } from './sharedSprites';
import { createRingField, createSplashRing, RAIN_COLOR, RING_COUNT } from './splashes';

/** Each depth is this many sheets that fall one after another, so that one is always entering. */
const SHEET_COUNT = 3;
const SHEET_SCATTER = 24;

interface RainDepth {
  name: string;
  slot: DepthSlot;
  /** The streaks end behind whatever lies at this y. */
  bottomY: number;
  speed: number;
  share: number;
  length: number;
  width: number;
  opacity: number;
}

const FAR_RAIN: RainDepth = {
  name: 'far',
  slot: 'viaduct',
  bottomY: HORIZON_Y,
  speed: 140,
  share: 0.55,
  length: 11,
  width: 0.75,
  opacity: 0.46,
};
const MIDDLE_RAIN: RainDepth = {
  name: 'middle',
  slot: 'mist',
  bottomY: 570,
  speed: 240,
  share: 0.33,
  length: 20,
  width: 1,
  opacity: 0.6,
};
const NEAR_RAIN: RainDepth = {
  name: 'near',
  slot: 'foreground',
  bottomY: GROUND_Y,
  speed: 380,
  share: 0.12,
  length: 38,
  width: 1.4,
  opacity: 0.55,
};

function createRainSheets(depth: RainDepth, { stage, intensity, wind }: LayerContext): Sprite[] {
  const top = stage.skyTop - 70;
  const sheetHeight = (depth.bottomY - top) / (SHEET_COUNT - 1);
  const fall = sheetHeight * SHEET_COUNT;
  const slant = 0.1 + 0.28 * wind;
  const length = depth.length * interpolate(0.65, 1.25, intensity);
  const middleY = (top + depth.bottomY) / 2;
  const overhang = (slant * (depth.bottomY - top)) / 2 + SHEET_SCATTER;
  const area = createBand(stage, middleY - sheetHeight / 2, middleY + sheetHeight / 2, overhang);
  const streakCount =
    (scaleCount(stage, interpolate(170, 760, intensity)) * depth.share * area.width) /
    stage.width /
    (SHEET_COUNT - 1);
  const traceStreaks = (random: Random): string =>
    joinPaths(streakCount / 2, () => {
      const [x, y] = drawPointInBox(random, area);
      const streakLength = length * random.drawUniform(0.55, 1);
      return traceLens([x, y], [x + slant * streakLength, y + streakLength], depth.width, 0.8);
    });
  return generateItems(SHEET_COUNT, (_, index) => ({
    name: `${depth.name}Rain${index}`,
    slot: depth.slot,
    box: { ...area, height: area.height + length },
    resolution: RESOLUTION.fine * (wind > 0 ? 0.75 : 1),

    motions: [
      createEmission({
        lifetimeSeconds: fall / depth.speed,
        phase: (index + 0.5) / SHEET_COUNT,
        travel: [slant * fall, fall],
        scatter: [SHEET_SCATTER, 0],
        fade: [0.25, 0.08],
      }),
    ],
    draw: (random) =>
      [1, 0.55].map((gain) => ({
        path: traceStreaks(random),
        paint: RAIN_COLOR,
        opacity: depth.opacity * gain,
      })),
  }));
}

function createOvercast({ stage, palette, intensity }: LayerContext): Sprite[] {
  return [186, 240, 128].map((referenceY, index) => {
    const top = getSkyY(stage, referenceY) - 22;
    const lowness = (referenceY - 128) / 112;
    const shade = mixColors(
      palette.upperSky,
      palette.lowerSky,
      0.25 + 0.7 * lowness - 0.25 * intensity,
    );
    const lit = mixColors(shade, getLitColor(palette, 0.15), 0.36 + 0.16 * lowness);
    return {
      ...createCloudBank(
        `overcast${index}`,
        createBand(stage, top, top + 122, 105),
        { lit, shade, opacity: interpolate(0.45, 1, intensity) },
        26,
      ),
      order: 0.1 + 0.3 * lowness,
    };
  });
}

/** Rain: overcast, streaks at three depths and rings on the lake. Intensity adds streaks and rings. */
export function createRainLayer(context: LayerContext): SpriteSet {
  const { stage, palette, intensity, isStorm, isSea } = context;
  const clouds = isStorm ? [] : createOvercast(context);
  const rings = generateItems(interpolate(5, RING_COUNT, intensity), (_, index) =>
    createSplashRing(context, (index * 3) % RING_COUNT),
  );
  const fields = generateItems(3, (_, index) => createRingField(context, index));
  const spray = createFogBank(
    'spray',
    'mist',
    createBand(stage, 420, 480, 80),
    getLitColor(palette, 0.3),
    interpolate(0.06, 0.26, intensity),
  );
  return {
    essentials: createRainSheets(MIDDLE_RAIN, context),
    details: [
      clouds,
      createRainSheets(NEAR_RAIN, context),
      ...(isSea ? [] : [rings.slice(0, 4), fields.slice(0, 2)]),
      createRainSheets(FAR_RAIN, context),
      ...splitIntoGroups(isSea ? [spray] : [spray, fields[2], ...rings.slice(4)]),
    ],
  };
}
