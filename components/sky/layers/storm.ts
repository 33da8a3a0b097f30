import {
  createFadeStops,
  createVerticalGradient,
  drawGlow,
  mixColors,
} from '@/components/sky/geometry/paint';
import { tracePolyline, traceRibbon } from '@/components/sky/geometry/path';
import {
  interpolatePoints,
  roughenPolyline,
  samplePolyline,
} from '@/components/sky/geometry/sampling';
import {
  createBox,
  createCenteredBox,
  type Paint,
  type Point,
  type Shape,
} from '@/components/sky/geometry/shape';
import { getLitColor } from '@/components/sky/landscape/terrainColors';
import { createShimmer, createSway } from '@/components/sky/motion/ambientMotions';
import { createLightning } from '@/components/sky/motion/soundMotions';
import type { LayerContext } from '@/components/sky/picture/blend';
import { RESOLUTION, type Sprite, type SpriteSet } from '@/components/sky/picture/sprite';
import { createBand, getSkyY, HORIZON_Y, REFERENCE_WIDTH } from '@/components/sky/picture/stage';
import { interpolate } from '@/domain/math';
import type { Random } from '@/dsp/primitives/random';

import { createCloudBank, createFogBank, createGlowSprite } from './sharedSprites';

const LIGHTNING_VIOLET = '#c3b0ff';
const LIGHTNING_CORE = '#f1ebff';

/** Back to front: the top of each bank in the reference sky. */
const BANK_TOPS = [96, 148, 200, 252];

/** Successive rolls of thunder light these cells in turn. `bank` is the one in front of the glow. */
const CELLS = [
  { offsetX: -22, y: 230, bank: 2 },
  { offsetX: -120, y: 276, bank: 3 },
  { offsetX: 70, y: 186, bank: 1 },
];

function getBankOrder(index: number): number {
  return 0.2 + index / 10;
}

function createStormBank({ stage, palette, intensity }: LayerContext, index: number): Sprite {
  const top = getSkyY(stage, BANK_TOPS[index]);
  const lowness = index / (BANK_TOPS.length - 1);
  const shade = mixColors(
    mixColors(palette.upperSky, palette.lowerSky, 0.15 + 0.6 * lowness),
    palette.zenith,
    0.35 * intensity,
  );
  const lit = mixColors(shade, getLitColor(palette, 0.2), 0.36 + 0.2 * lowness);
  const box = createBand(
    stage,
    top,
    top + interpolate(105, 140, intensity) * (1 - 0.2 * lowness),
    105,
  );
  return {
    ...createCloudBank(`bank${index}`, box, { lit, shade }, 22),
    order: getBankOrder(index),
  };
}

function createCellGlow({ stage, intensity }: LayerContext, index: number): Sprite {
  const { offsetX, y, bank } = CELLS[index];
  const center: Point = [
    stage.valleyX + (offsetX * stage.width) / REFERENCE_WIDTH,
    getSkyY(stage, y),
  ];
  const radius = interpolate(115, 165, intensity);
  return {
    name: `cell${index}`,
    slot: 'clouds',
    order: getBankOrder(bank) - 0.05,
    box: createCenteredBox(center, radius, radius * 0.6),
    resolution: RESOLUTION.blurred,
    motions: [createLightning({ index, count: CELLS.length }, 30)],
    draw: () => [
      drawGlow(center, [radius, radius * 0.6], LIGHTNING_VIOLET, 0.5),
      drawGlow(center, [radius * 0.45, radius * 0.26], LIGHTNING_CORE, 0.55),
    ],
  };
}

function drawBolt(random: Random, top: Point, bottom: Point): Shape[] {
  const channel = roughenPolyline(random, [top, bottom], 0.22, 5);
  const forks = [0.25, 0.42, 0.6].map((position, index) => {
    const [x, y] = samplePolyline(channel, position);
    const tip: Point = [
      x + (index % 2 ? -1 : 1) * random.drawUniform(14, 30),
      y + random.drawUniform(18, 34),
    ];
    return traceRibbon(
      roughenPolyline(random, [[x, y], tip], 0.24, 3),
      0.9,
      (fraction) => 1 - fraction,
    );
  });
  const createPaint = (color: string): Paint =>
    createVerticalGradient(top[1], bottom[1], createFadeStops(color, [0, 1, 1, 1, 0.8]));
  const path = tracePolyline(channel);
  return [
    drawGlow(
      interpolatePoints(top, bottom, 0.5),
      [58, (bottom[1] - top[1]) * 0.62],
      LIGHTNING_VIOLET,
      0.36,
    ),
    { path, paint: createPaint(LIGHTNING_VIOLET), strokeWidth: 6, opacity: 0.1 },
    { path, paint: createPaint(LIGHTNING_VIOLET), strokeWidth: 2.8, opacity: 0.22 },
    { path: forks.join(''), paint: LIGHTNING_CORE, opacity: 0.55 },
    { path, paint: createPaint(LIGHTNING_CORE), strokeWidth: 1, opacity: 0.85 },
  ];
}

function createBolt({ stage, isSea }: LayerContext, index: number): Sprite {
  const top: Point = [stage.valleyX - 8, getSkyY(stage, 272)];
  const bottom: Point = [stage.valleyX + 4, isSea ? HORIZON_Y - 4 : 402];
  return {
    name: `bolt${index}`,
    slot: 'valley',
    box: createBox(top[0] - 60, top[1] - 22, top[0] + 70, bottom[1] + 22),
    resolution: RESOLUTION.fine,
    // Two rolls in every four show a bolt. The others stay inside the cloud.
    motions: [createLightning({ index: index * 2, count: 4 }, 22)],
    draw: (random) => drawBolt(random, top, bottom),
  };
}

/** Thunder: storm clouds lit from within. Intensity brings them lower and their glow nearer. */
export function createStormLayer(context: LayerContext): SpriteSet {
  const { stage, palette } = context;
  const banks = BANK_TOPS.map((_, index) => createStormBank(context, index));
  const cells = CELLS.map((_, index) => createCellGlow(context, index));
  const everyRoll = createLightning({ index: 0, count: 1 });
  const afterglow: Sprite = {
    ...createGlowSprite(
      'afterglow',
      'clouds',
      [stage.valleyX - 30, getSkyY(stage, 222)],
      [175, 104],
      LIGHTNING_VIOLET,
      0.72,
    ),
    order: getBankOrder(2) - 0.05,
    motions: [createShimmer(13, 0.6), createSway(47, { x: 50 })],
  };
  const cloudLight: Sprite = {
    ...createGlowSprite(
      'cloudLight',
      'valley',
      [stage.valleyX - 20, getSkyY(stage, 280)],
      [stage.width * 0.6, 140],
      LIGHTNING_VIOLET,
      0.22,
    ),
    motions: [everyRoll],
  };
  const reflection: Sprite = {
    ...createGlowSprite(
      'reflection',
      'glitter',
      [stage.valleyX, 508],
      [110, 56],
      LIGHTNING_VIOLET,
      0.4,
    ),
    motions: [everyRoll],
  };
  return {
    essentials: [banks[1], banks[2], cloudLight],
    details: [
      [banks[0], banks[3]],
      [afterglow],
      cells,
      [createBolt(context, 0), createBolt(context, 1)],
      [reflection],
      [
        {
          ...createGlowSprite(
            'valleyGlow',
            'clouds',
            [stage.valleyX, 350],
            [120, 70],
            LIGHTNING_VIOLET,
            0.34,
          ),
          order: 0.55,
          motions: [createShimmer(17, 0.4)],
        },
      ],
      [createFogBank('scud', 'valley', createBand(stage, 318, 378, 90), palette.lowerSky, 0.6)],
    ],
  };
}
