import { createShapeGradient, drawGlow } from '@/components/sky/geometry/paint';
import { traceBlob } from '@/components/sky/geometry/path';
import {
  createNoise,
  generateItems,
  interpolatePoints,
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
import { REFERENCE_WIDTH, type Stage } from '@/components/sky/picture/stage';
import { clamp, interpolate } from '@/domain/math';
import type { Random } from '@/dsp/primitives/random';

import { getSkyPoint, splitIntoGroups, type SkyPosition } from './sharedSprites';

const AURORA_GREEN = '#3cf0a0';
const HEM_GREEN = '#b4ffd8';
const RAY_PAINT = createShapeGradient([
  [0, '#8a4fe8', 0],
  [0.24, '#8a5ce6', 0.36],
  [0.5, '#22b8b0', 0.4],
  [0.76, AURORA_GREEN, 0.8],
  [0.89, '#8dffc4', 1],
  [1, AURORA_GREEN, 0],
]);
const RAY_TILT = 0.07;
const SWAY_MARGIN = 30;

interface Curtain {
  /** The ends of the lower edge, which winds `waveCount` times between them. */
  start: SkyPosition;
  end: SkyPosition;
  waveCount: number;
  phase: number;
  heightGain: number;
  opacity: number;
}

/** Most important first. */
const CURTAINS: Curtain[] = [
  { start: [-0.08, 288], end: [1.08, 214], waveCount: 1.7, phase: 0.3, heightGain: 1, opacity: 1 },
  {
    start: [0.3, 304],
    end: [1.08, 326],
    waveCount: 1.3,
    phase: 5.2,
    heightGain: 0.55,
    opacity: 0.6,
  },
  {
    start: [-0.08, 196],
    end: [0.7, 166],
    waveCount: 1.4,
    phase: 1,
    heightGain: 0.6,
    opacity: 0.45,
  },
];

/** The hem bunches up where it turns, so that the rays overlap there like a fold in cloth. */
function createHem({ start, end, waveCount, phase, heightGain }: Curtain, stage: Stage): Point[] {
  const [startPoint, endPoint] = [getSkyPoint(stage, start), getSkyPoint(stage, end)];
  const foldWidth = (endPoint[0] - startPoint[0]) / (2 * Math.PI * waveCount);
  return generateItems(48, (fraction) => {
    const [x, y] = interpolatePoints(startPoint, endPoint, fraction);
    const angle = 2 * Math.PI * waveCount * fraction + phase;
    return [
      x + 0.62 * foldWidth * Math.sin(angle),
      y + 21 * heightGain * stage.skyScale * Math.sin(angle),
    ];
  });
}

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
  const hem = createHem(curtain, stage);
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
      ...drawRays(random, hem, height, rayCount, 19 * rayGain, 0.23 * opacity),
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
  const box = createCenteredBox([stage.valleyX, 520], 170, 50);
  const reflection: Sprite = {
    name: 'reflection',
    slot: 'glitter',
    box,
    resolution: RESOLUTION.soft,
    motions: [createShimmer(12, 0.55), createSway(16, { x: 12 })],
    draw: (random) => [
      drawGlow([stage.valleyX, 524], [170, 46], AURORA_GREEN, 0.3),
      {
        path: traceGlints(random, box, 30),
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
