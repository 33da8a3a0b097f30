import { createColorStops, createShapeGradient } from '@/components/sky/geometry/paint';
import { createBox, type Point } from '@/components/sky/geometry/shape';
import { createEmission, createSway } from '@/components/sky/motion/ambientMotions';
import { createGustBend } from '@/components/sky/motion/soundMotions';
import { LUMINOUS_GAIN, RESOLUTION, type Sprite } from '@/components/sky/picture/sprite';

import { FIRE_ORANGE, traceFlame } from './campShapes';

/** Back to front: offset, width and height in flame heights, colours from tip to base, period. */
export const TONGUES = [
  { offset: -0.16, width: 0.34, height: 0.78, colors: ['#e8481c', '#ff8226'], periodSeconds: 1.3 },
  { offset: 0.17, width: 0.34, height: 0.88, colors: ['#e8481c', '#ff8226'], periodSeconds: 1.5 },
  { offset: 0, width: 0.54, height: 1.2, colors: ['#ff6a20', '#ffb040'], periodSeconds: 1.7 },
  { offset: -0.08, width: 0.3, height: 0.86, colors: ['#ffa432', '#ffda70'], periodSeconds: 1.1 },
  { offset: 0.09, width: 0.28, height: 0.74, colors: ['#ffa432', '#ffda70'], periodSeconds: 0.9 },
  { offset: 0, width: 0.3, height: 0.62, colors: ['#ffe28a', '#fff8e0'], periodSeconds: 1.2 },
];

export interface Fire {
  base: Point;
  height: number;
  lean: number;
}

export function createTongue({ base, height, lean }: Fire, index: number): Sprite {
  const tongue = TONGUES[index];
  const breadth = 30 + height * 0.6;
  const root: Point = [base[0] + tongue.offset * breadth, base[1]];
  const [width, reach] = [tongue.width * breadth, tongue.height * height];
  const [tipColor, baseColor] = tongue.colors;
  const paint = createShapeGradient([
    [0, tipColor, 0.35],
    [0.35, tipColor, 0.88],
    [0.85, baseColor],
  ]);
  return {
    name: `flame${index}`,
    slot: 'camp',
    order: 0.3 + index / 100,
    box: createBox(
      root[0] - width * 1.1,
      root[1] - reach - 1,
      root[0] + width * 1.1 + lean * reach,
      root[1] + 3,
    ),
    resolution: RESOLUTION.sharp,
    opacityGain: LUMINOUS_GAIN,
    pivot: root,
    motions: [
      createSway(tongue.periodSeconds, { rotationDegrees: 6, scaleX: 0.1, scaleY: 0.2 }),
      createGustBend(12),
    ],
    draw: (random) =>
      [
        [-0.26, 0.5, 0.68],
        [0.28, 0.5, 0.56],
        [0, 0.9, 1],
      ].map(([offset, widthGain, heightGain]) => ({
        path: traceFlame(
          random,
          [root[0] + offset * width, root[1]],
          width * widthGain,
          reach * heightGain,
          lean + offset * 0.3,
        ),
        paint,
      })),
  };
}

/** A scrap of flame that detaches from the top and burns out. */
export function createLick({ base, height, lean }: Fire, index: number): Sprite {
  const root: Point = [base[0] + lean * height * 0.7, base[1] - height * 0.7];
  const reach = height * 0.36;
  return {
    name: `lick${index}`,
    slot: 'camp',
    order: 0.25,
    box: createBox(root[0] - 9, root[1] - reach - 1, root[0] + 9 + lean * reach, root[1] + 1),
    resolution: RESOLUTION.sharp,
    motions: [
      createEmission({
        lifetimeSeconds: 0.95 + index * 0.21,
        phase: 0.3 + index * 0.22,
        travel: [lean * height, -height * 0.75],
        scatter: [9, 3],
        growth: [1.3, 0.35],
        fade: [0.2, 0.5],
      }),
    ],
    draw: (random) => [
      {
        path: traceFlame(random, root, reach * 0.3, reach, lean),
        paint: createShapeGradient(createColorStops('#f0481c', FIRE_ORANGE)),
      },
    ],
  };
}
