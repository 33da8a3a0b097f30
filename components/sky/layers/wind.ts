import { drawGlow } from '@/components/sky/geometry/paint';
import { joinPaths, traceRibbon } from '@/components/sky/geometry/path';
import { drawBellValue, generateItems, sampleBezier } from '@/components/sky/geometry/sampling';
import {
  createBox,
  createCenteredBox,
  getBoxCenter,
  type Box,
  type Point,
  type Shape,
} from '@/components/sky/geometry/shape';
import { traceGrassBlade } from '@/components/sky/geometry/vegetation';
import { traceRipples } from '@/components/sky/geometry/water';
import { getShoreY } from '@/components/sky/landscape/shore';
import { getLitColor, getTerrainColor } from '@/components/sky/landscape/terrainColors';
import { createEmission, createSway } from '@/components/sky/motion/ambientMotions';
import { createGustBend, createLevelFade } from '@/components/sky/motion/soundMotions';
import type { LayerContext } from '@/components/sky/picture/blend';
import {
  RESOLUTION,
  SOLID_GAIN,
  type Sprite,
  type SpriteSet,
} from '@/components/sky/picture/sprite';
import { createBand, getStageX, REFERENCE_WIDTH, scaleCount } from '@/components/sky/picture/stage';
import { interpolate } from '@/domain/math';
import type { Random } from '@/dsp/primitives/random';

import { createLeaf, createLeafSwarm } from './leaves';
import { getSkyPoint, splitIntoGroups, type SkyPosition } from './sharedSprites';

const WISPS: SkyPosition[] = [
  [0.42, 214],
  [0.7, 290],
  [0.2, 270],
  [0.68, 168],
];
const LEAF_COUNT = 9;
const TUFT_COUNT = 8;

/** A cirrus cloud combed into strands that gather at its head. */
function drawWisp(random: Random, box: Box, color: string): Shape[] {
  const [x, y] = getBoxCenter(box);
  const bend = random.drawUniform(0.5, 1);
  const phase = random.drawUniform(-0.6, 0.9);
  const getPoint = (along: number, across: number): Point => [
    x + (along - 0.5) * box.width,
    y +
      box.height *
        (0.14 * bend * Math.sin(along * 6.5 + phase) -
          0.22 * (along - 0.5) +
          across * 0.24 * (1.1 - along * 0.8)),
  ];
  const traceStrands = (count: number, width: number): string =>
    joinPaths(count, () => {
      const across = 1.3 * drawBellValue(random);
      const [start, end] = [random.drawUniform(0, 0.35), random.drawUniform(0.62, 1)];
      const spine = generateItems(18, (fraction) =>
        getPoint(interpolate(start, end, fraction), across),
      );
      return traceRibbon(spine, width * random.drawUniform(0.5, 1.2));
    });
  return [
    ...generateItems(5, (fraction) =>
      drawGlow(
        getPoint(0.22 + 0.56 * fraction, 0),
        [box.width * 0.22, box.height * 0.22],
        color,
        0.16,
        -6,
      ),
    ),
    ...generateItems(4, () => ({ path: traceStrands(3, 7), paint: color, opacity: 0.065 })),
    ...generateItems(3, () => ({ path: traceStrands(4, 1.5), paint: color, opacity: 0.12 })),
    { path: traceStrands(2, 1), paint: color, opacity: 0.42 },
  ];
}

function createWisp(
  { stage, palette, intensity }: LayerContext,
  position: SkyPosition,
  index: number,
): Sprite {
  const box = createCenteredBox(
    getSkyPoint(stage, position),
    170 * (stage.width / REFERENCE_WIDTH) ** 0.4,
    46,
  );
  const travel = stage.width * 0.7;
  return {
    name: `wisp${index}`,
    slot: 'clouds',
    order: 0.6,
    box,
    resolution: RESOLUTION.fine,
    motions: [
      createEmission({
        lifetimeSeconds: (travel / interpolate(9, 24, intensity)) * (1 + index * 0.13),
        phase: [0.5, 0.72, 0.3, 0.12][index],
        travel: [travel, -14],
        scatter: [30, 16],
        timeBase: 'windSeconds',
      }),
    ],
    draw: (random) => drawWisp(random, box, getLitColor(palette, 0.9)),
  };
}

/** Tall grass with plumes. Its roots are hidden in the meadow, so it can rotate about them. */
function createTuft({ stage, palette, intensity }: LayerContext, index: number): Sprite {
  const x = getStageX(stage, (((index * 3) % TUFT_COUNT) + 0.3) / TUFT_COUNT);
  const y = getShoreY(stage, x) + 12;
  const height = 46 + ((index * 17) % 24);
  const lean = interpolate(0.2, 0.6, intensity);
  const spread = scaleCount(stage, 22) * 0.8;
  const tracePlume = (random: Random): string => {
    const rootX = x + random.drawUniform(-14, 14);
    const top = y - height * random.drawUniform(0.8, 1.1);
    const stem = sampleBezier(
      [
        [rootX, y],
        [rootX + 2, top + 10],
        [rootX + height * lean + 6, top],
      ],
      12,
    );
    return traceRibbon(stem, 0.9, () => 1) + traceRibbon(stem.slice(7), 3.4);
  };
  return {
    name: `tuft${index}`,
    slot: 'shore',
    order: 0.4,
    box: createBox(x - spread - 4, y - height * 1.15, x + spread + 8 + height * (lean + 0.25), y),
    resolution: RESOLUTION.sharp,
    opacityGain: SOLID_GAIN,
    pivot: [x, y],
    motions: [
      createSway(interpolate(4, 2.4, intensity), {
        rotationDegrees: interpolate(2.5, 5, intensity),
      }),
      createGustBend(interpolate(9, 17, intensity)),
    ],
    draw: (random) =>
      [
        joinPaths(24, () =>
          traceGrassBlade(
            [x + spread * drawBellValue(random), y],
            height * random.drawUniform(0.45, 0.9),
            lean + random.drawUniform(-0.3, 0.3),
          ),
        ),
        joinPaths(3, () => tracePlume(random)),
      ].map((path) => ({ path, paint: getTerrainColor(palette, 0.8) })),
  };
}

/** Ruffled water that brightens as a gust crosses the lake. */
function createRuffledWater({ stage, palette }: LayerContext): Sprite {
  const box = createBand(stage, 470, 560, 20);
  return {
    name: 'ruffledWater',
    slot: 'farWater',
    order: 0.7,
    box,
    resolution: RESOLUTION.fine,
    motions: [createSway(6, { x: 14 }), createLevelFade('gustLevel', 0.4)],
    draw: (random) => [
      {
        path: traceRipples(random, box, scaleCount(stage, 120)),
        paint: palette.light,
        opacity: 0.22,
      },
    ],
  };
}

/** Wind: cirrus, blown leaves and bending grass. Intensity adds bend and speed. */
export function createWindLayer(context: LayerContext): SpriteSet {
  const wisps = WISPS.map((position, index) => createWisp(context, position, index));
  const leaves = generateItems(LEAF_COUNT, (_, index) => createLeaf(context, index));
  const tufts = generateItems(TUFT_COUNT, (_, index) => createTuft(context, index));
  const swarms = generateItems(2, (_, index) => createLeafSwarm(context, index));
  return {
    essentials: [wisps[0], swarms[0]],
    details: [
      [wisps[1]],
      tufts.slice(0, 4),
      leaves.slice(0, 3),
      [wisps[2]],
      tufts.slice(4),
      ...splitIntoGroups([swarms[1], wisps[3], createRuffledWater(context), ...leaves.slice(3)]),
    ],
  };
}
