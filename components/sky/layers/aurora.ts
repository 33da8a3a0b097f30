import { drawGlow } from '@/components/sky/geometry/paint';
import {
  generateItems,
  interpolatePoints,
  samplePolyline,
} from '@/components/sky/geometry/sampling';
import { createBox, createCenteredBox, type Point } from '@/components/sky/geometry/shape';
import { traceGlints } from '@/components/sky/geometry/water';
import { createShimmer, createSway } from '@/components/sky/motion/ambientMotions';
import type { LayerContext } from '@/components/sky/picture/blend';
import { RESOLUTION, type Sprite, type SpriteSet } from '@/components/sky/picture/sprite';
import { REFERENCE_WIDTH, type Stage } from '@/components/sky/picture/stage';
import { interpolate } from '@/domain/math';

import { AURORA_GREEN, drawRays } from './auroraShapes';
import { getSkyPoint, splitIntoGroups, type SkyPosition } from './sharedSprites';

const HEM_GREEN = '#b4ffd8';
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
    end: [0.8, 150],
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
  const rayGain = (stage.width / REFERENCE_WIDTH) ** 0.7;
  const rayCount = length / rayGain / 5;
  const { opacity } = curtain;
  const common = { slot: 'highAtmosphere', box, pivot: samplePolyline(hem, 0.5) } as const;
  const body: Sprite = {
    ...common,
    name: `curtain${index}`,
    resolution: RESOLUTION.blurred * 1.3,
    motions: [
      createSway(14 + index * 4, { x: 20, y: 5, scaleY: 0.16, rotationDegrees: 1.2 }),
      createShimmer(19, 0.78),
    ],
    draw: (random) => [
      ...generateItems(7, (fraction) => {
        const [x, y] = samplePolyline(hem, 0.15 + 0.7 * fraction);
        return drawGlow(
          [x, y - height * 0.2],
          [length * 0.2, height * 0.2 + 32],
          AURORA_GREEN,
          0.26 * opacity,
        );
      }),
      ...generateItems(24, (fraction) => {
        const [x, y] = samplePolyline(hem, 0.04 + 0.92 * fraction);
        const brightness =
          0.3 * opacity * Math.sin(Math.PI * fraction) ** 0.5 * random.drawUniform(0.5, 1);
        return drawGlow([x, y - 8], [length * 0.07, 17], HEM_GREEN, brightness);
      }),
      ...drawRays(random, hem, height, rayCount, 19 * rayGain, 0.23 * opacity),
    ],
  };
  const rays = generateItems(2, (_, rayIndex): Sprite => ({
    ...common,
    name: `rays${index}-${rayIndex}`,
    resolution: RESOLUTION.soft,
    motions: [createSway(11 + rayIndex * 5, { x: 20, scaleY: 0.14 }), createShimmer(6, 0.1)],
    draw: (random) =>
      drawRays(random, hem, height * 1.05, rayCount * 0.45, 4.5 * rayGain, 0.27 * opacity),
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
