import { createFadeStops, createVerticalGradient, drawGlow } from '@/components/sky/geometry/paint';
import { joinPaths, traceLevelLens } from '@/components/sky/geometry/path';
import {
  drawBellValue,
  generateItems,
  sampleBezier,
  samplePolyline,
} from '@/components/sky/geometry/sampling';
import { createBox, type Point } from '@/components/sky/geometry/shape';
import { getLitColor } from '@/components/sky/landscape/terrainColors';
import { createEmission } from '@/components/sky/motion/ambientMotions';
import type { LayerContext } from '@/components/sky/picture/blend';
import { LUMINOUS_GAIN, RESOLUTION, type Sprite } from '@/components/sky/picture/sprite';
import type { Random } from '@/dsp/primitives/random';

import { drawBoulder, FOAM_COLOR, type Cascade } from './waterfallShapes';

const BROOK_SPEED = 14;

/** The current that winds from the plunge pool into the lake. `across` runs from −1 to 1. */
function createBrook([x, y]: Point, width: number): (along: number, across: number) => Point {
  const course = sampleBezier(
    [
      [x, y + 1],
      [x + 70, y + 12],
      [x - 10, y + 34],
      [x + 120, y + 56],
    ],
    24,
  );
  return (along, across) => {
    const [courseX, courseY] = samplePolyline(course, along);
    return [courseX + across * width * (0.55 + 1.1 * along), courseY - across * (1 + 3 * along)];
  };
}

/** The bed with its rocks, then the foam that drifts down it. */
export function createBrookSprites(cascade: Cascade, { palette }: LayerContext): Sprite[] {
  const [x, y] = cascade.foot;
  const getPoint = createBrook(cascade.foot, cascade.footWidth * 0.5 + 8);
  const box = createBox(x - 60, y - 10, x + 190, y + 74);
  const traceFoam = (random: Random, count: number): string =>
    joinPaths(count, () => {
      const along = random.drawFraction() ** 1.3;
      return traceLevelLens(
        getPoint(along, 1.3 * drawBellValue(random)),
        random.drawUniform(4, 12 + 16 * along),
        0.7 + 0.6 * along,
      );
    });
  const paint = createVerticalGradient(
    y,
    y + 64,
    createFadeStops(FOAM_COLOR, [0.9, 0.55, 0.35, 0.1]),
  );
  const common = { slot: 'islands', box, resolution: RESOLUTION.fine } as const;
  const bed: Sprite = {
    ...common,
    name: 'brook',
    resolution: RESOLUTION.sharp,
    opacityGain: LUMINOUS_GAIN,
    draw: (random) => [
      ...generateItems(7, (fraction) =>
        drawGlow(
          getPoint(fraction * 0.85, 0),
          [34 + 22 * fraction, 11],
          getLitColor(palette, 0.5),
          0.4 - 0.26 * fraction,
        ),
      ),
      { path: traceFoam(random, 90), paint, opacity: 0.5 },
      ...[
        [0.1, 1.5, 5],
        [0.22, -1.3, 7],
        [0.36, 0.9, 4],
        [0.46, -1.2, 10],
        [0.52, -0.8, 5],
        [0.66, 0.5, 6],
        [0.74, -1.1, 9],
      ].flatMap(([along, across, radius]) => {
        const [rockX, rockY] = getPoint(along, across);
        return [
          {
            path: traceLevelLens([rockX + 2, rockY + radius * 0.22], radius * 3.6, 1.8),
            paint: FOAM_COLOR,
            opacity: 0.3,
          },
          drawBoulder(random, [rockX, rockY], radius, palette),
        ];
      }),
    ],
  };
  const foam = generateItems(3, (_, index): Sprite => ({
    ...common,
    name: `foam${index}`,
    slot: 'glitter',
    motions: [
      createEmission({
        lifetimeSeconds: 24 / BROOK_SPEED + index * 0.2,
        phase: (index + 0.5) / 3,
        travel: [20, 9],
        scatter: [4, 1],
        fade: [0.4, 0.4],
      }),
    ],
    draw: (random) => [{ path: traceFoam(random, 34), paint, opacity: 0.7 }],
  }));
  return [bed, ...foam];
}
