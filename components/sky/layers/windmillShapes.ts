import {
  createColorStops,
  createFadeStops,
  createLinearGradient,
  createShapeGradient,
  createVerticalGradient,
  drawGlow,
} from '@/components/sky/geometry/paint';
import {
  joinPaths,
  traceEllipse,
  traceLevelLens,
  tracePolyline,
  traceRectangle,
  traceRibbon,
  traceSilhouette,
} from '@/components/sky/geometry/path';
import { createProfile, sampleProfile } from '@/components/sky/geometry/sampling';
import {
  createBox,
  createCenteredBox,
  transformShapes,
  type Point,
  type Shape,
} from '@/components/sky/geometry/shape';
import { traceConifer, traceGrass } from '@/components/sky/geometry/vegetation';
import { reflectShapes } from '@/components/sky/geometry/water';
import { getLitColor, getTerrainColor } from '@/components/sky/landscape/terrainColors';
import { interpolate } from '@/domain/math';
import type { SkyPalette } from '@/domain/skyPalette';
import type { Random } from '@/dsp/primitives/random';

// The island's shapes are drawn around the origin, which is the waterline below the mill.

export const HUB: Point = [0, -104];
export const SAIL_LENGTH = 70;
export const CHIMNEY: Point = [-47, -52];
/** Centre of each lit window, and its width. */
export const WINDOWS = [
  [-70, -19, 7],
  [-46, -19, 7],
  [0, -46, 5],
  [0, -76, 4],
  [-1, -19, 6],
];

function drawWindow([x, y, width]: number[], frame: string): Shape[] {
  const box = createCenteredBox([x, y], width / 2, width * 0.62);
  const bars =
    tracePolyline([
      [x, box.y],
      [x, box.y + box.height],
    ]) +
    tracePolyline([
      [box.x, y],
      [box.x + width, y],
    ]);
  return [
    drawGlow([x, y], width * 3, '#ff9a3c', 0.45),
    {
      path: traceRectangle(box),
      paint: createShapeGradient(createColorStops('#ffe6a8', '#ffab4a')),
    },
    { path: bars, paint: frame, strokeWidth: 0.7 },
  ];
}

function drawMill(wall: string, roof: string, lit: string): Shape[] {
  const tower = 'M-19 -8Q-12 -50 -9.5 -96H9.5Q12 -50 19 -8Z';
  const railing = joinPaths(9, (fraction) => `M${interpolate(-23, 23, fraction)} -33v-5`);
  return [
    { path: tower, paint: wall },
    {
      path: tower,
      paint: createLinearGradient([-17, 0], [2, 0], createFadeStops(lit, [0.42, 0.14, 0])),
    },
    { path: 'M-12 -95Q-12 -111 0 -115Q12 -111 12 -95ZM-24 -33.5h48v2h-48Z', paint: roof },
    { path: `${railing}M-23 -38H23M-22 -32L-16 -22M22 -32L16 -22`, paint: roof, strokeWidth: 0.8 },
  ];
}

function drawCottage(wall: string, roof: string, lit: string): Shape[] {
  const roofPath = 'M-84 -27L-74 -45H-41L-31 -27Z';
  return [
    { path: 'M-80 -6V-28H-35V-6ZM-50 -42v-10h5.5v10Z', paint: wall },
    { path: roofPath, paint: roof },
    { path: roofPath, paint: createShapeGradient(createFadeStops(lit, [0.4, 0.1])) },
    { path: 'M-61 -9V-22Q-58 -25 -55 -22V-9Z', paint: '#b8682e', opacity: 0.55 },
  ];
}

export function drawIsland(random: Random, palette: SkyPalette): Shape[] {
  const roof = getTerrainColor(palette, 0.84);
  const wall = getTerrainColor(palette, 0.72);
  const lit = getLitColor(palette, 0.2);
  const getGroundY = createProfile([
    [-112, 0],
    [-86, -8],
    [-30, -11],
    [24, -12],
    [64, -5],
    [84, 0],
  ]);
  const ground =
    traceSilhouette(sampleProfile(-112, 84, 6, getGroundY), 0) +
    traceGrass(random, [-100, 72], getGroundY, { height: 7, spacing: 1.6, lean: 0 }) +
    [
      [-90, 24],
      [33, 38],
      [45, 27],
      [55, 17],
    ]
      .map(([x, height]) => traceConifer(random, [x, getGroundY(x) + 2], height))
      .join('');
  const buildings = [...drawMill(wall, roof, lit), ...drawCottage(wall, roof, lit)];
  const reflection = createVerticalGradient(0, -70, createFadeStops(roof, [0.85, 0.4, 0]));
  return [
    ...reflectShapes(
      [
        { path: ground, paint: reflection },
        ...buildings
          .filter(({ paint }) => paint === wall)
          .map(({ path }) => ({ path, paint: reflection })),
      ],
      0,
    ),
    ...buildings,
    { path: ground, paint: roof },
    { path: traceLevelLens([-14, 0.3], 210, 0.9), paint: lit, opacity: 0.5 },
  ];
}

export function drawWindows(palette: SkyPalette): Shape[] {
  return WINDOWS.flatMap((window) => drawWindow(window, getTerrainColor(palette, 0.8)));
}

/** Four lattice sails around the origin. */
export function drawSails(palette: SkyPalette): Shape[] {
  const frame = getTerrainColor(palette, 0.86);
  const bars = joinPaths(
    10,
    (fraction) => `M${Math.round(interpolate(15, SAIL_LENGTH - 2, fraction))} -2.5V13`,
  );
  const sail: Shape[] = [
    {
      path: traceRectangle(createBox(15, 0, SAIL_LENGTH - 2, 13)),
      paint: getLitColor(palette, 0.55),
      opacity: 0.6,
    },
    {
      path: `${bars}M15 13H${SAIL_LENGTH - 2}M15 6.5H${SAIL_LENGTH - 2}`,
      paint: frame,
      strokeWidth: 0.7,
    },
    {
      path: traceRibbon(
        [
          [0, 0],
          [SAIL_LENGTH, 0],
        ],
        3,
        (fraction) => 1 - fraction * 0.5,
      ),
      paint: frame,
    },
  ];
  return [
    ...[32, 122, 212, 302].flatMap((angle) => transformShapes(sail, `rotate(${angle})`)),
    { path: traceEllipse([0, 0], 4), paint: frame },
  ];
}
