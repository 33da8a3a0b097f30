import { createShapeGradient, drawGlow } from '@/components/sky/geometry/paint';
import { traceBlob } from '@/components/sky/geometry/path';
import {
  createNoise,
  generateItems,
  sampleBezier,
  samplePolyline,
} from '@/components/sky/geometry/sampling';
import {
  createBox,
  createCenteredBox,
  type Point,
  type Shape,
} from '@/components/sky/geometry/shape';
import { traceGlints } from '@/components/sky/geometry/water';
import { createShimmer, createSway } from '@/components/sky/motion/ambientMotions';
import type { LayerContext } from '@/components/sky/picture/blend';
import { RESOLUTION, type Sprite, type SpriteSet } from '@/components/sky/picture/sprite';
import { createBand, REFERENCE_WIDTH } from '@/components/sky/picture/stage';
import { clamp, interpolate } from '@/domain/math';
import type { Random } from '@/dsp/primitives/random';

import { getSkyPoint, splitIntoGroups, type SkyPosition } from './sharedSprites';

const AURORA_GREEN = '#3cf0a0';
const HEM_GREEN = '#b4ffd8';
const RAY_PAINT = createShapeGradient([
  [0, '#8a4fe8', 0],
  [0.24, '#7a5ce6', 0.26],
  [0.5, '#22b8b0', 0.4],
  [0.76, AURORA_GREEN, 0.8],
  [0.89, '#8dffc4', 1],
  [1, AURORA_GREEN, 0],
]);
const RAY_TILT = 0.07;
const SWAY_MARGIN = 30;

interface Curtain {
  /** The lower edge: Bézier control points in the sky. */
  hem: SkyPosition[];
  heightGain: number;
  opacity: number;
}

/** Most important first. */
const CURTAINS: Curtain[] = [
  {
    hem: [
      [-0.08, 268],
      [0.2, 345],
      [0.42, 170],
      [0.5, 330],
      [0.75, 190],
      [1.08, 212],
    ],
    heightGain: 1,
    opacity: 1,
  },
  {
    hem: [
      [0.25, 322],
      [0.5, 290],
      [0.6, 385],
      [0.85, 300],
      [1.08, 318],
    ],
    heightGain: 0.6,
    opacity: 0.7,
  },
  {
    hem: [
      [-0.08, 196],
      [0.15, 235],
      [0.3, 150],
      [0.5, 200],
      [0.72, 158],
    ],
    heightGain: 0.62,
    opacity: 0.5,
  },
];

function drawRays(
  random: Random,
  hem: Point[],
  height: number,
  count: number,
  width: number,
  opacity: number,
): Shape[] {
  const getHeightGain = createNoise(random, 0.09);
  const getBrightness = createNoise(random, 0.13);
  return generateItems(count, (fraction) => {
    const position = clamp(fraction + random.drawUniform(-0.4, 0.4) / count, 0, 1);
    const [x, y] = samplePolyline(hem, position);
    const rayHeight =
      height * (0.74 + 0.18 * getHeightGain(position) + random.drawUniform(-0.08, 0.08));
    const halfWidth = (width / 2) * random.drawUniform(0.6, 1.3);
    const footY = y + rayHeight * 0.1;
    const topX = x + rayHeight * RAY_TILT;
    const path = traceBlob([
      [x, footY + 3],
      [x - halfWidth, footY - 4],
      [x - halfWidth, footY - rayHeight * 0.4],
      [topX, footY - rayHeight * 1.25],
      [x + halfWidth * 1.2, footY - rayHeight * 0.4],
      [x + halfWidth, footY - 4],
    ]);
    const edgeFade = Math.min(1, 0.1 + 5 * Math.min(position, 1 - position));
    return {
      path,
      paint: RAY_PAINT,
      opacity: opacity * edgeFade * (0.72 + 0.28 * getBrightness(position)),
    };
  });
}

/** The curtain's body, then two sets of fine rays that ripple along it. */
function createCurtain(
  curtain: Curtain,
  index: number,
  { stage, intensity }: LayerContext,
): Sprite[] {
  const hem = sampleBezier(
    curtain.hem.map((position) => getSkyPoint(stage, position)),
    40,
  );
  const height = interpolate(90, 170, intensity) * curtain.heightGain * Math.sqrt(stage.skyScale);
  const length = hem[hem.length - 1][0] - hem[0][0];
  const ys = hem.map(([, y]) => y);
  const box = createBox(
    hem[0][0] - SWAY_MARGIN,
    Math.min(...ys) - height,
    hem[0][0] + length + SWAY_MARGIN,
    Math.max(...ys) + 34,
  );
  const rayGain = Math.sqrt(stage.width / REFERENCE_WIDTH);
  const rayCount = length / rayGain / 5;
  const { opacity } = curtain;
  const common = { slot: 'highAtmosphere', box, pivot: samplePolyline(hem, 0.5) } as const;
  const body: Sprite = {
    ...common,
    name: `curtain${index}`,
    resolution: RESOLUTION.blurred * 1.3,
    motions: [createSway(14 + index * 4, { x: 12, scaleY: 0.1 }), createShimmer(19, 0.78)],
    draw: (random) => [
      ...generateItems(7, (fraction) => {
        const [x, y] = samplePolyline(hem, 0.15 + 0.7 * fraction);
        return drawGlow(
          [x, y - height * 0.2],
          [length * 0.2, height * 0.2 + 32],
          AURORA_GREEN,
          0.2 * opacity,
        );
      }),
      ...drawRays(random, hem, height, rayCount, 19 * rayGain, 0.2 * opacity),
    ],
  };
  const rays = generateItems(2, (_, rayIndex): Sprite => ({
    ...common,
    name: `rays${index}-${rayIndex}`,
    resolution: RESOLUTION.soft,
    motions: [createSway(11 + rayIndex * 5, { x: 11, scaleY: 0.09 }), createShimmer(7, 0.2)],
    draw: (random) =>
      drawRays(random, hem, height * 1.05, rayCount * 0.45, 4.5 * rayGain, 0.2 * opacity),
  }));
  return [body, ...rays];
}

/** Green noise: three aurora curtains. Intensity makes them taller. */
export function createAuroraLayer(context: LayerContext): SpriteSet {
  const { stage } = context;
  const [main, low, high] = CURTAINS.map((curtain, index) =>
    createCurtain(curtain, index, context),
  );
  const box = createBand(stage, 476, 570, 0);
  const reflection: Sprite = {
    name: 'reflection',
    slot: 'glitter',
    box: createCenteredBox([stage.valleyX, 520], 170, 50),
    resolution: RESOLUTION.soft,
    motions: [createShimmer(12, 0.55), createSway(16, { x: 12 })],
    draw: (random) => [
      drawGlow([stage.valleyX, 524], [170, 46], AURORA_GREEN, 0.3),
      {
        path: traceGlints(random, { ...box, x: stage.valleyX - 150, width: 300 }, 30),
        paint: HEM_GREEN,
        opacity: 0.14,
      },
    ],
  };
  return {
    essentials: [main[0]],
    details: splitIntoGroups([
      low[0],
      main[1],
      high[0],
      reflection,
      main[2],
      low[1],
      high[1],
      low[2],
    ]),
  };
}
