import { createFadeStops, createLinearGradient } from '@/components/sky/geometry/paint';
import { joinPaths, traceRibbon } from '@/components/sky/geometry/path';
import { sampleBezier, samplePolyline } from '@/components/sky/geometry/sampling';
import type { Point, Shape } from '@/components/sky/geometry/shape';
import { traceLeaf } from '@/components/sky/geometry/vegetation';
import type { Random } from '@/dsp/primitives/random';

// The branch grows leftward from the origin, which lies on the stage's right edge.

const BOUGH = sampleBezier(
  [
    [12, -14],
    [-50, 22],
    [-110, -2],
    [-176, 14],
  ],
  24,
);

/** Where each twig leaves the bough, and its reach. */
const TWIGS = [
  [0.06, -46, -52],
  [0.12, -30, 44],
  [0.27, -40, -34],
  [0.36, -42, 34],
  [0.62, -34, 26],
  [0.8, -30, -22],
  [0.97, -18, 6],
];

/** A songbird facing left, with its feet at the origin. */
const PERCHED_BIRD =
  'M-10.6 -18.4L-7.2 -19.4Q-5.6 -22.6 -2.4 -22Q0.4 -21.4 1.4 -18.2Q6.4 -14.4 9.4 -7.4L18.4 3.2L16 4.4L7 -3.6Q3 -1.8 -0.6 -3.2Q-7.4 -6.2 -7.2 -13.6Q-7.2 -16 -7.6 -17.2Z';
const BREAST = 'M-7.2 -16Q-7.8 -6.6 -0.6 -3.2Q-4.4 -8 -4.4 -13Q-4.8 -15.6 -7.2 -16Z';

export function getPerch(fraction: number): Point {
  const [x, y] = samplePolyline(BOUGH, fraction);
  return [x, y - 1];
}

export function drawBranch(random: Random, color: string): Shape[] {
  const twigs = TWIGS.map(([position, reachX, reachY]) => {
    const [x, y] = samplePolyline(BOUGH, position);
    return sampleBezier(
      [
        [x, y],
        [x + reachX * 0.3, y + reachY * 0.7],
        [x + reachX, y + reachY],
      ],
      10,
    );
  });
  const traceLeaves = (twig: Point[]): string => {
    const [[startX, startY], [endX, endY]] = [twig[0], twig[twig.length - 1]];
    const heading = Math.atan2(endY - startY, endX - startX);
    return joinPaths(Math.hypot(endX - startX, endY - startY) / 5.5, (fraction, index) => {
      const spread = fraction === 1 ? 0 : (index % 2 ? 1 : -1) * random.drawUniform(0.55, 1.1);
      return traceLeaf(
        samplePolyline(twig, 0.2 + 0.8 * fraction),
        random.drawUniform(8, 13),
        heading + spread,
      );
    });
  };
  const getWidthGain = (fraction: number): number => 1 - 0.82 * fraction;
  return [
    traceRibbon(BOUGH, 6, getWidthGain),
    twigs.map((twig) => traceRibbon(twig, 1.9, getWidthGain)).join(''),
    twigs.map(traceLeaves).join(''),
  ].map((path) => ({ path, paint: color }));
}

/** A silhouette whose breast catches the dawn. */
export function drawPerchedBird(color: string, light: string): Shape[] {
  return [
    { path: 'M-1 -3.6L-1.8 0.4M2 -3L1.4 0.4', paint: color, strokeWidth: 0.6 },
    { path: PERCHED_BIRD, paint: color },
    {
      path: BREAST,
      paint: createLinearGradient([-8, -10], [-2, -11], createFadeStops(light, [0.75, 0.1])),
    },
  ];
}

/** A bird in flight with raised wings, about 20 wide. Scaling it vertically beats the wings. */
export function drawFlyingBird(color: string): Shape[] {
  return [
    {
      path: 'M0 -0.6Q-3.6 -5.4 -10 -4.6Q-4.6 -3.4 -1.2 1L0 2.4L1.2 1Q4.6 -3.6 10 -5.4Q3.6 -5.6 0 -0.6Z',
      paint: color,
    },
  ];
}
