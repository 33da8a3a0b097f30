import { joinPaths, traceEllipse } from '@/components/sky/geometry/path';
import { drawPointInBox } from '@/components/sky/geometry/sampling';
import { createCenteredBox, type Point } from '@/components/sky/geometry/shape';
import { createEmission } from '@/components/sky/motion/ambientMotions';
import type { LayerContext } from '@/components/sky/picture/blend';
import { RESOLUTION, type Sprite } from '@/components/sky/picture/sprite';
import { createBand, getStageX, HORIZON_Y, scaleCount } from '@/components/sky/picture/stage';
import { interpolate } from '@/domain/math';
import { getSoundPalette } from '@/domain/skyPalette';

export const RAIN_COLOR = getSoundPalette('rain').light;
export const RING_COUNT = 10;
const RING_LIFETIME_SECONDS = 1.6;

export function createSplashRing({ stage }: LayerContext, index: number): Sprite {
  const nearness = (index * 0.382 + 0.3) % 1;
  const radius = interpolate(10, 23, nearness);
  const scatterX = stage.width * 0.2;
  const center: Point = [
    getStageX(stage, 0.38 + 0.3 * (index / RING_COUNT)),
    interpolate(502, 550, nearness),
  ];
  return {
    name: `ring${index}`,
    slot: 'glitter',
    box: createCenteredBox(center, radius + 1, radius * 0.24 + 1),
    resolution: RESOLUTION.sharp,
    motions: [
      createEmission({
        lifetimeSeconds: RING_LIFETIME_SECONDS * (0.9 + 0.027 * index),
        phase: (index * 0.618 + 0.1) % 1,
        scatter: [scatterX, 5],
        growth: [0.1, 1.15],
        fade: [0.06, 0.75],
      }),
    ],
    draw: () =>
      [1, 0.64, 0.3].map((size) => ({
        path: traceEllipse(center, radius * size, radius * size * 0.24),
        paint: RAIN_COLOR,
        strokeWidth: 0.8,
        opacity: 0.45 + 0.5 * size,
      })),
  };
}

/** Rings too small and many to animate one by one. */
export function createRingField({ stage, intensity }: LayerContext, index: number): Sprite {
  const box = createBand(stage, HORIZON_Y + 8, 562);
  return {
    name: `ringField${index}`,
    slot: 'farWater',
    box,
    resolution: RESOLUTION.fine,
    motions: [
      createEmission({
        lifetimeSeconds: 1.1 + 0.17 * index,
        phase: 0.2 + index * 0.25,
        scatter: [40, 3],
        fade: [0.15, 0.7],
      }),
    ],
    draw: (random) => [
      {
        path: joinPaths(scaleCount(stage, interpolate(16, 76, intensity)), () => {
          const center = drawPointInBox(random, box, 3);
          const radius =
            interpolate(2, 10, (center[1] - box.y) / box.height) * random.drawUniform(0.5, 1.2);
          return traceEllipse(center, radius, radius * 0.23);
        }),
        paint: RAIN_COLOR,
        strokeWidth: 0.6,
        opacity: 0.55,
      },
    ],
  };
}
