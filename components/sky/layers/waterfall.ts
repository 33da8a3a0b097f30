import {
  createFadeStops,
  createShapeGradient,
  createVerticalGradient,
  drawGlow,
  mixColors,
} from '@/components/sky/geometry/paint';
import {
  joinPaths,
  traceLevelLens,
  tracePolygon,
  traceRibbon,
} from '@/components/sky/geometry/path';
import {
  drawBellValue,
  generateItems,
  interpolatePoints,
  sampleBezier,
  samplePolyline,
} from '@/components/sky/geometry/sampling';
import {
  createBox,
  createCenteredBox,
  type Box,
  type Point,
  type Shape,
} from '@/components/sky/geometry/shape';
import { CLIFF_BASE_Y, CLIFF_TOP_Y } from '@/components/sky/landscape/headlands';
import { getLitColor, getTerrainColor } from '@/components/sky/landscape/terrainColors';
import { createEmission } from '@/components/sky/motion/ambientMotions';
import type { LayerContext } from '@/components/sky/picture/blend';
import { RESOLUTION, type Sprite, type SpriteSet } from '@/components/sky/picture/sprite';
import { getSkyY } from '@/components/sky/picture/stage';
import { interpolate } from '@/domain/math';
import { getSoundPalette, type SkyPalette } from '@/domain/skyPalette';
import type { Random } from '@/dsp/primitives/random';

import { createCloudBank, createGlowSprite } from './sharedSprites';

const FOAM_COLOR = getSoundPalette('stream').light;
const FALL_SPEED = 45;
const BROOK_SPEED = 14;
const LEDGE_Y = 438;
const STREAK_PHASE_COUNT = 3;

/** One drop of the waterfall, which spreads from its lip to its foot. */
interface Cascade {
  lip: Point;
  foot: Point;
  lipWidth: number;
  footWidth: number;
}

function createCascades({ stage, intensity }: LayerContext): Cascade[] {
  const x = stage.cliffX - 44;
  const width = interpolate(9, 22, intensity);
  return [
    {
      lip: [x, CLIFF_TOP_Y - 1],
      foot: [x + 3, LEDGE_Y + 2],
      lipWidth: width,
      footWidth: width * 1.3,
    },
    {
      lip: [x + 6, LEDGE_Y],
      foot: [x + 11, CLIFF_BASE_Y],
      lipWidth: width * 1.5,
      footWidth: width * 2.2,
    },
  ];
}

/** `across` runs from −1 to 1, and `along` from 0 at the lip to 1 at the foot. */
function getCascadePoint(
  { lip, foot, lipWidth, footWidth }: Cascade,
  across: number,
  along: number,
): Point {
  const spread = Math.sqrt(along);
  return [
    interpolate(lip[0], foot[0], spread) + (across * interpolate(lipWidth, footWidth, spread)) / 2,
    interpolate(lip[1] + 2 * across * across, foot[1], along),
  ];
}

function traceStrand(
  cascade: Cascade,
  across: number,
  start: number,
  end: number,
  width: number,
): string {
  const spine = generateItems(7, (fraction) =>
    getCascadePoint(cascade, across, interpolate(start, end, fraction)),
  );
  return traceRibbon(spine, width, (fraction) => Math.sin(Math.PI * fraction ** 0.6));
}

function drawBoulder(random: Random, [x, y]: Point, radius: number, palette: SkyPalette): Shape {
  const outline = [
    [-1.2, 0.2],
    [-0.8, -0.5],
    [-0.1, -0.85],
    [0.7, -0.55],
    [1.2, 0.2],
  ].map(([offsetX, offsetY]): Point => [
    x + radius * (offsetX + random.drawUniform(-0.15, 0.15)),
    y + radius * (offsetY + random.drawUniform(-0.12, 0.12)),
  ]);
  const rock = getTerrainColor(palette, 0.74);
  return {
    path: tracePolygon(outline),
    paint: createShapeGradient([
      [0, mixColors(rock, getLitColor(palette, 0.2), 0.42)],
      [0.5, rock],
    ]),
  };
}

function drawCascade(random: Random, cascade: Cascade, palette: SkyPalette): Shape[] {
  const { lip, foot, footWidth } = cascade;
  const water = mixColors(palette.horizon, FOAM_COLOR, 0.75);
  const drawStrands = (count: number, width: number, opacity: number): Shape => ({
    path: joinPaths(count, () =>
      traceStrand(
        cascade,
        random.drawUniform(-1, 1),
        0,
        random.drawUniform(0.55, 1),
        width * random.drawUniform(0.5, 1.3),
      ),
    ),
    paint: water,
    opacity,
  });
  const getEdge = (across: number): Point[] =>
    generateItems(8, (fraction) => getCascadePoint(cascade, across, fraction ** 2));
  return [
    drawGlow(
      interpolatePoints(lip, foot, 0.6),
      [footWidth * 1.1, (foot[1] - lip[1]) * 0.62],
      water,
      0.3,
    ),
    {
      path: tracePolygon([
        ...getEdge(-0.95).reverse(),
        getCascadePoint(cascade, 0, 0),
        ...getEdge(0.95),
      ]),
      paint: createShapeGradient(createFadeStops(water, [0.5, 0.26, 0.2, 0.12])),
    },
    ...generateItems(3, () => drawStrands(footWidth / 6, 3.6, 0.2)),
    ...generateItems(2, () => drawStrands(footWidth / 4, 0.9, 0.42)),
    drawGlow(foot, [footWidth * 0.9, 8], FOAM_COLOR, 0.7),
    drawBoulder(random, [foot[0] - footWidth * 0.62, foot[1] + 2], 7, palette),
    drawBoulder(random, [foot[0] + footWidth * 0.66, foot[1] + 3], 5, palette),
  ];
}

function createFallingStreaks(cascades: Cascade[], box: Box, index: number): Sprite {
  const drop = 22;
  return {
    name: `streaks${index}`,
    slot: 'islands',
    order: 0.1,
    box,
    resolution: RESOLUTION.fine,
    motions: [
      createEmission({
        lifetimeSeconds: drop / FALL_SPEED + 0.12,
        phase: (index + 0.5) / STREAK_PHASE_COUNT,
        travel: [1, drop],
        scatter: [1.6, 2],
        fade: [0.4, 0.4],
      }),
    ],
    draw: (random) =>
      cascades.map((cascade) => ({
        path: joinPaths(cascade.footWidth / 3, () => {
          const start = random.drawUniform(0.2, 0.62);
          return traceStrand(
            cascade,
            random.drawUniform(-0.85, 0.85),
            start,
            start + random.drawUniform(0.14, 0.26),
            1.1,
          );
        }),
        paint: FOAM_COLOR,
        opacity: 0.6,
      })),
  };
}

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

function createBrookSprites(cascade: Cascade, { palette }: LayerContext): Sprite[] {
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
    opacityGain: 2.5,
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
            path: traceLevelLens([rockX + 2, rockY + radius * 0.22], radius * 3.8, 2),
            paint: FOAM_COLOR,
            opacity: 0.42,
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

/** Stream: a waterfall from the cliff and its current among rocks. Intensity adds width and mist. */
export function createWaterfallLayer(context: LayerContext): SpriteSet {
  const { stage, palette, intensity, moon } = context;
  const cascades = createCascades(context);
  const { foot } = cascades[1];
  const box = createBox(foot[0] - 60, CLIFF_TOP_Y - 6, foot[0] + 56, CLIFF_BASE_Y + 12);
  const [brook, ...foam] = createBrookSprites(cascades[1], context);
  const falls: Sprite = {
    name: 'falls',
    slot: 'islands',
    box,
    resolution: RESOLUTION.sharp,
    opacityGain: 2.5,
    draw: (random) => cascades.flatMap((cascade) => drawCascade(random, cascade, palette)),
  };
  const mist = generateItems(3, (_, index): Sprite => ({
    ...createGlowSprite(
      `mist${index}`,
      'mist',
      [foot[0] + 8, foot[1] - 10],
      [46, 22],
      FOAM_COLOR,
      interpolate(0.14, 0.4, intensity),
    ),
    motions: [
      createEmission({
        lifetimeSeconds: 6 + index,
        phase: (index + 0.5) / 3,
        travel: [22, -18],
        scatter: [12, 2],
        growth: [0.6, 1.5],
        fade: [0.3, 0.6],
      }),
    ],
  }));
  const colors = {
    lit: getLitColor(palette, 0.05),
    shade: mixColors(palette.lowerSky, palette.upperSky, 0.2),
  };
  const cloudBox = createCenteredBox([stage.valleyX + 30, getSkyY(stage, 268)], 135, 26);
  return {
    essentials: [
      brook,
      falls,
      ...generateItems(STREAK_PHASE_COUNT, (_, index) =>
        createFallingStreaks(cascades, box, index),
      ),
    ],
    details: [
      foam,
      mist,
      moon?.soundId === 'stream' ? [createCloudBank('cloud', cloudBox, colors, 30)] : [],
    ],
  };
}
