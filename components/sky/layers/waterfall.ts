import { mixColors } from '@/components/sky/geometry/paint';
import { joinPaths } from '@/components/sky/geometry/path';
import { generateItems } from '@/components/sky/geometry/sampling';
import { createBox, createCenteredBox, type Box } from '@/components/sky/geometry/shape';
import { CLIFF_BASE_Y, CLIFF_TOP_Y } from '@/components/sky/landscape/headlandGeometry';
import { getLitColor } from '@/components/sky/landscape/terrainColors';
import { createEmission } from '@/components/sky/motion/ambientMotions';
import type { LayerContext } from '@/components/sky/picture/blend';
import {
  LUMINOUS_GAIN,
  RESOLUTION,
  type Sprite,
  type SpriteSet,
} from '@/components/sky/picture/sprite';
import { getSkyY } from '@/components/sky/picture/stage';
import { interpolate } from '@/domain/math';

import { createBrookSprites } from './brook';
import { createCloudBank, createGlowSprite } from './sharedSprites';
import { drawCascade, FOAM_COLOR, traceStrand, type Cascade } from './waterfallShapes';

const FALL_SPEED = 45;

const STREAK_PHASE_COUNT = 3;

/** The main drop to the pool comes first. The others feed it or split from it. */
function createCascades({ stage, intensity }: LayerContext): Cascade[] {
  const x = stage.cliffX - 44;
  const width = interpolate(7, 17, intensity);
  return [
    {
      lip: [x + 3, 443],
      foot: [x + 9, CLIFF_BASE_Y],
      lipWidth: width * 1.1,
      footWidth: width * 2.1,
    },
    {
      lip: [x + 5 + width * 0.8, 447],
      foot: [x + 14 + width * 1.25, CLIFF_BASE_Y - 2],
      lipWidth: width * 0.2,
      footWidth: width * 0.55,
    },
    { lip: [x + 1, 417], foot: [x + 6, 446], lipWidth: width * 0.9, footWidth: width * 1.6 },
    {
      lip: [x - 4, CLIFF_TOP_Y - 2],
      foot: [x - 1, 420],
      lipWidth: width * 0.6,
      footWidth: width * 1.05,
    },
  ];
}

function createFallingStreaks(cascades: Cascade[], box: Box, index: number): Sprite {
  const drop = 18;
  return {
    name: `streaks${index}`,
    slot: 'islands',
    order: 0.1,
    box,
    resolution: RESOLUTION.fine,
    motions: [
      createEmission({
        lifetimeSeconds: drop / FALL_SPEED + 0.12,
        phase: (index + 0.5) / STREAK_PHASE_COUNT,
        travel: [1, drop],
        scatter: [1.6, 2],
        fade: [0.4, 0.4],
      }),
    ],
    draw: (random) =>
      cascades.map((cascade) => ({
        path: joinPaths(cascade.footWidth / 3, () => {
          const start = random.drawUniform(0.28, 0.6);
          return traceStrand(
            cascade,
            random.drawUniform(-0.85, 0.85),
            start,
            start + random.drawUniform(0.14, 0.26),
            1.1,
          );
        }),
        paint: FOAM_COLOR,
        opacity: 0.6,
      })),
  };
}

/** Stream: a waterfall from the cliff and its current among rocks. Intensity adds width and mist. */
export function createWaterfallLayer(context: LayerContext): SpriteSet {
  const { stage, palette, intensity, moon } = context;
  const cascades = createCascades(context);
  const { foot } = cascades[0];
  const box = createBox(foot[0] - 60, CLIFF_TOP_Y - 6, foot[0] + 56, CLIFF_BASE_Y + 12);
  const [brook, ...foam] = createBrookSprites(cascades[0], context);
  const falls: Sprite = {
    name: 'falls',
    slot: 'islands',
    box,
    resolution: RESOLUTION.sharp,
    opacityGain: LUMINOUS_GAIN,
    draw: (random) => cascades.flatMap((cascade) => drawCascade(random, cascade, palette)),
  };
  const mist = generateItems(3, (_, index): Sprite => ({
    ...createGlowSprite(
      `mist${index}`,
      'mist',
      [foot[0] + 8, foot[1] - 10],
      [46, 22],
      FOAM_COLOR,
      interpolate(0.14, 0.4, intensity),
    ),
    motions: [
      createEmission({
        lifetimeSeconds: 6 + index,
        phase: (index + 0.5) / 3,
        travel: [22, -18],
        scatter: [12, 2],
        growth: [0.6, 1.5],
        fade: [0.3, 0.6],
      }),
    ],
  }));
  const colors = {
    lit: getLitColor(palette, 0.05),
    shade: mixColors(palette.lowerSky, palette.upperSky, 0.2),
  };
  const cloudBox = createCenteredBox([stage.valleyX + 30, getSkyY(stage, 268)], 135, 26);
  return {
    essentials: [
      brook,
      falls,
      ...generateItems(STREAK_PHASE_COUNT, (_, index) =>
        createFallingStreaks(cascades, box, index),
      ),
    ],
    details: [
      foam,
      mist,
      moon?.soundId === 'stream' ? [createCloudBank('cloud', cloudBox, colors, 30)] : [],
    ],
  };
}
