import {
  createBox,
  createCenteredBox,
  positionShapes,
  transformShapes,
  type Point,
} from '@/components/sky/geometry/shape';
import { getTerrainColor } from '@/components/sky/landscape/terrainColors';
import { createEmission, createSway } from '@/components/sky/motion/ambientMotions';
import type { LayerContext } from '@/components/sky/picture/blend';
import { RESOLUTION, SOLID_GAIN, type Sprite } from '@/components/sky/picture/sprite';
import { getSkyY } from '@/components/sky/picture/stage';

import { drawBranch, drawFlyingBird, drawPerchedBird, getPerch } from './branchShapes';
import { getSkyPoint } from './sharedSprites';

export const DAWN_CORAL = '#ff9a7a';
const FLIGHT_SPEED = 14;

export function createFlyingBird({ stage, palette }: LayerContext, index: number): Sprite {
  const size = 1 - 0.055 * index;
  const center = getSkyPoint(stage, [0.5, 216 + ((index * 37) % 96)]);
  const travel = stage.width + 40;
  return {
    name: `bird${index}`,
    slot: 'valley',
    box: createCenteredBox(center, 11 * size, 6 * size),
    resolution: RESOLUTION.sharp,
    opacityGain: SOLID_GAIN,
    motions: [
      createEmission({
        lifetimeSeconds: travel / (FLIGHT_SPEED * size),
        phase: (0.2 + index * 0.0618 + (index % 3) * 0.11 + (index > 7 ? 0.2 : 0)) % 1,
        travel: [travel, -30],
        scatter: [0, 22],
        fade: [0.05, 0.05],
      }),
      createSway(7, { y: 6, rotationDegrees: 12 }),
      createSway(0.95, { scaleY: 0.8 }),
    ],
    draw: () =>
      positionShapes(drawFlyingBird(getTerrainColor(palette, 0.3 + 0.45 * size)), center, size),
  };
}

/** The branch, then the two birds on it. They share its sway, and bob on their own. */
export function createBranch({ stage, palette, wind }: LayerContext): Sprite[] {
  const root: Point = [stage.right, getSkyY(stage, 208)];
  const color = getTerrainColor(palette, 0.86);
  const common = {
    slot: 'foreground',
    seedName: 'branch',
    resolution: RESOLUTION.sharp,
    opacityGain: SOLID_GAIN,
  } as const;
  const sway = createSway(8, { y: 1.6 + 2 * wind, x: 0.8 });
  const branch: Sprite = {
    ...common,
    name: 'branch',
    box: createBox(root[0] - 206, root[1] - 76, root[0] + 10, root[1] + 60),
    motions: [sway],
    draw: (random) => positionShapes(drawBranch(random, color), root),
  };
  const birds = [0.52, 0.72].map((position, index): Sprite => {
    const [offsetX, offsetY] = getPerch(position);
    const feet: Point = [root[0] + offsetX, root[1] + offsetY];
    const facing = index === 0 ? 'scale(1 1)' : 'scale(-0.9 0.9)';
    return {
      ...common,
      name: `perchedBird${index}`,
      box: createBox(feet[0] - 20, feet[1] - 24, feet[0] + 20, feet[1] + 6),
      pivot: feet,
      motions: [sway, createSway(3.1 + index * 1.3, { rotationDegrees: 7 })],
      draw: () => positionShapes(transformShapes(drawPerchedBird(color, DAWN_CORAL), facing), feet),
    };
  });
  return [branch, ...birds];
}
