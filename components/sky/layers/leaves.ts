import {
  createColorStops,
  createShapeGradient,
  mixColors,
  NIGHT_BLACK,
} from '@/components/sky/geometry/paint';
import { formatPoint, joinPaths } from '@/components/sky/geometry/path';
import { drawPointInBox } from '@/components/sky/geometry/sampling';
import { createCenteredBox, type Point } from '@/components/sky/geometry/shape';
import { traceLeaf } from '@/components/sky/geometry/vegetation';
import { getLitColor } from '@/components/sky/landscape/terrainColors';
import { createEmission, createSway } from '@/components/sky/motion/ambientMotions';
import type { LayerContext } from '@/components/sky/picture/blend';
import { DENSE_GAIN, RESOLUTION, type Sprite } from '@/components/sky/picture/sprite';
import { getStageX } from '@/components/sky/picture/stage';
import { interpolate } from '@/domain/math';

const LEAF_COLORS = ['#d9a05b', '#b9c79a', '#c9784a', '#e2c785'];

export function createLeaf({ stage, intensity }: LayerContext, index: number): Sprite {
  const center: Point = [getStageX(stage, 0.5), 330 + ((index * 83) % 210)];
  const length = 8 + (index % 4) * 1.8;
  const travel = stage.width + 60;
  const color = LEAF_COLORS[index % LEAF_COLORS.length];
  const stem: Point = [center[0] - length / 2, center[1]];
  return {
    name: `leaf${index}`,
    slot: 'foreground',
    box: createCenteredBox(center, length * 0.8, length * 0.3),
    resolution: RESOLUTION.sharp,
    opacityGain: DENSE_GAIN,
    motions: [
      createEmission({
        lifetimeSeconds: travel / (interpolate(40, 110, intensity) * (0.65 + 0.05 * index)),
        phase: (index * 0.618 + 0.4) % 1,
        travel: [travel, -70],
        scatter: [0, 45],
        fade: [0.06, 0.06],
        timeBase: 'windSeconds',
      }),
      createSway(4.2, { y: 20, x: 12, rotationDegrees: 170 }),
      createSway(1.7, { scaleY: 0.6 }),
    ],
    draw: () => [
      {
        path: traceLeaf(stem, length, 0),
        paint: createShapeGradient(createColorStops(color, mixColors(color, NIGHT_BLACK, 0.5))),
      },
      { path: `M${formatPoint(stem)}l-2 .6`, paint: color, strokeWidth: 0.5 },
    ],
  };
}

export function createLeafSwarm(
  { stage, palette, intensity }: LayerContext,
  index: number,
): Sprite {
  const box = createCenteredBox([getStageX(stage, 0.5), 420 + index * 50], 110, 55);
  const travel = stage.width + 200;
  return {
    name: `swarm${index}`,
    slot: 'mist',
    box,
    resolution: RESOLUTION.fine,
    motions: [
      createEmission({
        lifetimeSeconds: travel / interpolate(30, 75, intensity) + index,
        phase: 0.62 - index * 0.24,
        travel: [travel, -60],
        scatter: [0, 40],
        fade: [0.1, 0.1],
        timeBase: 'windSeconds',
      }),
      createSway(6, { y: 14, rotationDegrees: 16 }),
    ],
    draw: (random) =>
      [LEAF_COLORS[index], getLitColor(palette, 0.4)].map((paint) => ({
        path: joinPaths(interpolate(3, 9, intensity), () =>
          traceLeaf(
            drawPointInBox(random, box, 7),
            random.drawUniform(3, 6.5),
            random.drawUniform(0, 6),
          ),
        ),
        paint,
        opacity: 0.7,
      })),
  };
}
