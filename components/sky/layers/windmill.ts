import { LAMP_AMBER, WHITE } from '@/components/sky/geometry/paint';
import { formatPoint, joinPaths } from '@/components/sky/geometry/path';
import { generateItems } from '@/components/sky/geometry/sampling';
import {
  createBox,
  createCenteredBox,
  positionShapes,
  type Point,
} from '@/components/sky/geometry/shape';
import { drawSparkle } from '@/components/sky/geometry/stars';
import { traceGlints } from '@/components/sky/geometry/water';
import {
  createEmission,
  createShimmer,
  createSpin,
  createSway,
} from '@/components/sky/motion/ambientMotions';
import type { LayerContext } from '@/components/sky/picture/blend';
import {
  DENSE_GAIN,
  RESOLUTION,
  SOLID_GAIN,
  type Sprite,
  type SpriteSet,
} from '@/components/sky/picture/sprite';
import { getSkyY } from '@/components/sky/picture/stage';
import { interpolate } from '@/domain/math';
import type { Random } from '@/dsp/primitives/random';

import { createGlowSprite } from './sharedSprites';
import {
  CHIMNEY,
  drawIsland,
  drawSails,
  drawWindows,
  HUB,
  SAIL_LENGTH,
  WINDOWS,
} from './windmillShapes';

const WATERLINE_Y = 514;
const TRAIL_REVOLUTION_SECONDS = 420;

/** Tapered arcs around the celestial pole, brightest at their leading ends. */
function createStarTrails({ stage, palette }: LayerContext): Sprite {
  const pole: Point = [stage.valleyX + 40, getSkyY(stage, 246)];
  const maxRadius = Math.min(stage.width * 0.5 + 105, 470);
  const traceTrail = (random: Random, width: number): string => {
    const radius = (maxRadius - 4) * random.drawUniform(0.002, 1) ** 0.62;
    const start = random.drawUniform(0, 2 * Math.PI);
    const sweep = random.drawUniform(0.38, 0.75);
    const getPoint = (angle: number, offset: number): string =>
      formatPoint([
        pole[0] + (radius + offset) * Math.cos(angle),
        pole[1] + (radius + offset) * Math.sin(angle),
      ]);
    const arc = `A${formatPoint([radius, radius])} 0 0`;
    const head = `${getPoint(start + sweep, width / 2)}L${getPoint(start + sweep, -width / 2)}`;
    return `M${getPoint(start, 0)}${arc} 1 ${head}${arc} 0 ${getPoint(start, 0)}Z`;
  };
  const classes = [
    { count: 300, width: 0.8, paint: palette.light, opacity: 0.24 },
    { count: 90, width: 1.1, paint: '#a9c0ff', opacity: 0.45 },
    { count: 20, width: 1.3, paint: '#ffd9c0', opacity: 0.55 },
    { count: 18, width: 1.3, paint: WHITE, opacity: 0.6 },
  ];
  return {
    name: 'starTrails',
    slot: 'highAtmosphere',
    box: createCenteredBox(pole, maxRadius),
    resolution: RESOLUTION.fine * Math.min(1, 330 / maxRadius),
    motions: [createSpin(TRAIL_REVOLUTION_SECONDS)],
    draw: (random) => [
      ...classes.map(({ count, width, paint, opacity }) => ({
        path: joinPaths(count, () => traceTrail(random, width)),
        paint,
        opacity,
      })),
      ...drawSparkle(pole, 11, palette.light),
    ],
  };
}

function createWindowReflections(origin: Point, index: number): Sprite {
  const [x, y] = origin;
  return {
    name: `windowReflections${index}`,
    slot: 'islands',
    order: 0.6,
    box: createBox(x - 90, y + 4, x + 20, y + 46),
    resolution: RESOLUTION.sharp,
    motions: [createShimmer(3, 0.25), createSway(4, { x: 1.5 })],
    draw: (random) => [
      {
        path: WINDOWS.map(([offsetX]) =>
          traceGlints(random, createCenteredBox([x + offsetX, y + 24], 17, 19), 9),
        ).join(''),
        paint: LAMP_AMBER,
        opacity: 0.55,
      },
    ],
  };
}

/** Box fan: a windmill and a lit cottage under wheeling stars. Intensity turns the sails faster. */
export function createWindmillLayer(context: LayerContext): SpriteSet {
  const { stage, palette, intensity, wind } = context;
  const origin: Point = [stage.islandX, WATERLINE_Y];
  const [x, y] = origin;
  const hub: Point = [x + HUB[0], y + HUB[1]];
  const common = { slot: 'islands', order: 0.5, resolution: RESOLUTION.sharp } as const;
  const smoke = generateItems(3, (_, index): Sprite => ({
    ...createGlowSprite(
      `smoke${index}`,
      'islands',
      [x + CHIMNEY[0] + 3 + wind * 14, y + CHIMNEY[1] - 17],
      [10, 14],
      palette.light,
      0.26,
    ),
    resolution: RESOLUTION.soft,
    motions: [
      createEmission({
        lifetimeSeconds: 7,
        phase: index / 3,
        travel: [6 + wind * 28, -34],
        scatter: [1.5, 0],
        growth: [0.3, 1.6],
        fade: [0.15, 0.7],
      }),
    ],
  }));
  return {
    essentials: [
      {
        ...common,
        name: 'island',
        box: createBox(x - 120, y - 117, x + 92, y + 52),
        opacityGain: SOLID_GAIN,
        draw: (random) => positionShapes(drawIsland(random, palette), origin),
      },
      {
        ...common,
        name: 'windows',
        box: createBox(x - 92, y - 90, x + 20, y + 3),
        opacityGain: DENSE_GAIN,
        draw: () => positionShapes(drawWindows(palette), origin),
      },
      {
        ...common,
        name: 'sails',
        box: createCenteredBox(hub, SAIL_LENGTH + 2),
        opacityGain: SOLID_GAIN,
        motions: [createSpin(interpolate(30, 12, intensity))],
        draw: () => positionShapes(drawSails(palette), hub),
      },
    ],
    details: [
      [createStarTrails(context)],
      [createWindowReflections(origin, 0)],
      smoke,
      [createWindowReflections(origin, 1)],
    ],
  };
}
