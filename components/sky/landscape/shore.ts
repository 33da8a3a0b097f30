import { createColorStops, createVerticalGradient } from '@/components/sky/geometry/paint';
import { traceSilhouette } from '@/components/sky/geometry/path';
import { sampleProfile } from '@/components/sky/geometry/sampling';
import { createBox } from '@/components/sky/geometry/shape';
import { traceGrass, traceSpruce } from '@/components/sky/geometry/vegetation';
import { createSway } from '@/components/sky/motion/ambientMotions';
import { createGustBend } from '@/components/sky/motion/soundMotions';
import type { Environment } from '@/components/sky/picture/blend';
import { RESOLUTION, type Sprite } from '@/components/sky/picture/sprite';
import {
  createBand,
  GROUND_Y,
  REFERENCE_WIDTH,
  scaleCount,
  type Stage,
} from '@/components/sky/picture/stage';

import { getTerrainGeometry } from './terrainCache';
import { getBackdropColor, getTerrainColor } from './terrainColors';

const SHORE_Y = 566;
const TREE_BASE_Y = 572;
const BANK_BOTTOM_Y = GROUND_Y + 40;

/** Distance inward from the stage's edge, and height. Wide stages show the later entries too. */
const LEFT_SPRUCES = [
  [4, 262],
  [38, 156],
  [78, 204],
  [112, 122],
  [150, 86],
];
const RIGHT_SPRUCES = [
  [-3, 214],
  [27, 106],
  [62, 168],
  [96, 92],
  [124, 64],
];

/** The waterline of the near shore, which curves up toward both edges. */
export function getShoreY(stage: Stage, x: number): number {
  const position = (2 * (x - stage.left)) / stage.width - 1;
  return SHORE_Y - 22 * position * position + 1.5 * Math.sin(x / 23);
}

function getBankPath({ stage, wind }: Environment, offsetY: number, grassHeight: number): string {
  // Rounding the lean bounds the number of cached variants.
  const lean = Math.round(wind * 4) * 0.14;
  return getTerrainGeometry(stage, `bank ${offsetY} ${lean}`, (random) => {
    const range = [stage.left - 10, stage.right + 10] as const;
    const getY = (x: number): number => getShoreY(stage, x) + offsetY;
    const grass = { height: grassHeight, spacing: stage.width / scaleCount(stage, 290), lean };
    return (
      traceSilhouette(sampleProfile(...range, 10, getY), BANK_BOTTOM_Y) +
      traceGrass(random, range, getY, grass)
    );
  });
}

function createSpruces(
  { stage, palette, wind, isSea }: Environment,
  side: 'left' | 'right',
): Sprite {
  const count = Math.round(2 + (stage.width - REFERENCE_WIDTH) / 300);
  const [edgeX, direction] = side === 'left' ? [stage.left, 1] : [stage.right, -1];
  const spruces = (side === 'left' ? LEFT_SPRUCES : RIGHT_SPRUCES)
    .slice(0, count)
    .map(([inset, height]) => ({
      x: edgeX + direction * inset,
      height: height * (isSea ? 0.7 : 1),
    }));
  const top = TREE_BASE_Y - spruces[0].height - 2;
  const box = createBox(
    Math.max(stage.left - 30, Math.min(...spruces.map(({ x, height }) => x - height * 0.22))),
    top,
    Math.min(stage.right + 30, Math.max(...spruces.map(({ x, height }) => x + height * 0.22))),
    TREE_BASE_Y,
  );
  const stops = createColorStops(getTerrainColor(palette, 0.8), getTerrainColor(palette, 0.9));
  return {
    name: `${side}Spruces`,
    slot: 'shore',
    box,
    resolution: RESOLUTION.sharp,
    pivot: [edgeX + direction * 20, TREE_BASE_Y],
    motions:
      wind > 0
        ? [createSway(4.5, { rotationDegrees: 1.1 * wind }), createGustBend(3.5 * wind)]
        : undefined,
    draw: () =>
      spruces.map(({ x, height }) => ({
        path: getTerrainGeometry(stage, `${side} spruce ${height}`, (random) =>
          traceSpruce(random, [x, TREE_BASE_Y], height),
        ),
        paint: createVerticalGradient(top, TREE_BASE_Y, stops),
      })),
  };
}

/** The spruces that frame the picture, the meadow, and the grass in front of the camp. */
export function createShore(environment: Environment): Sprite[] {
  const { stage, palette } = environment;
  const meadowStops = createColorStops(
    getTerrainColor(palette, 0.78),
    getTerrainColor(palette, 0.9),
  );
  return [
    createSpruces(environment, 'left'),
    createSpruces(environment, 'right'),
    {
      name: 'meadow',
      slot: 'shore',
      order: 0.5,
      box: createBand(stage, 522, BANK_BOTTOM_Y - 20),
      resolution: RESOLUTION.sharp,
      draw: () => [
        {
          path: getBankPath(environment, 0, 19),
          paint: createVerticalGradient(545, GROUND_Y, meadowStops),
        },
      ],
    },
    {
      name: 'frontBank',
      slot: 'foreground',
      order: 0.3,
      box: createBand(stage, 560, BANK_BOTTOM_Y),
      resolution: RESOLUTION.fine,
      draw: () => [{ path: getBankPath(environment, 42, 21), paint: getBackdropColor(palette) }],
    },
  ];
}
