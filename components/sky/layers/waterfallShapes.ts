import {
  createFadeStops,
  createShapeGradient,
  drawGlow,
  mixColors,
} from '@/components/sky/geometry/paint';
import { joinPaths, tracePolygon, traceRibbon } from '@/components/sky/geometry/path';
import { generateItems, interpolatePoints } from '@/components/sky/geometry/sampling';
import type { Point, Shape } from '@/components/sky/geometry/shape';
import { getLitColor, getTerrainColor } from '@/components/sky/landscape/terrainColors';
import { interpolate } from '@/domain/math';
import { getSoundPalette, type SkyPalette } from '@/domain/skyPalette';
import type { Random } from '@/dsp/primitives/random';

export const FOAM_COLOR = getSoundPalette('stream').light;

/** One drop of the waterfall, which spreads from its lip to its foot. */
export interface Cascade {
  lip: Point;
  foot: Point;
  lipWidth: number;
  footWidth: number;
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
    interpolate(lip[1] + lipWidth * (0.1 * across + 0.16 * across * across), foot[1], along),
  ];
}

export function traceStrand(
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

export function drawBoulder(
  random: Random,
  [x, y]: Point,
  radius: number,
  palette: SkyPalette,
): Shape {
  const outline = [
    [-1.3, 0.2],
    [-0.9, -0.35],
    [-0.3, -0.5],
    [0.1, -0.85],
    [0.8, -0.55],
    [1.2, 0.2],
    [0, 0.36],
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

export function drawCascade(random: Random, cascade: Cascade, palette: SkyPalette): Shape[] {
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
      paint: createShapeGradient(createFadeStops(water, [0.34, 0.2, 0.12, 0.03])),
    },
    ...generateItems(3, () => drawStrands(1 + footWidth / 6, 1.5 + footWidth / 14, 0.19)),
    ...generateItems(2, () => drawStrands(1 + footWidth / 4, 0.7, 0.4)),
    drawGlow([foot[0], foot[1] - 2], [4 + footWidth * 0.85, 5 + footWidth * 0.2], FOAM_COLOR, 0.6),
    drawBoulder(random, [foot[0] - footWidth * 0.62, foot[1] + 2], 2 + footWidth * 0.16, palette),
    drawBoulder(random, [foot[0] + footWidth * 0.66, foot[1] + 3], 2 + footWidth * 0.09, palette),
  ];
}
