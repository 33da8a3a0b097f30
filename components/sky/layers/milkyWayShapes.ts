import { drawGlow, mixColors } from '@/components/sky/geometry/paint';
import {
  createNoise,
  drawBellValue,
  drawPointInBox,
  generateItems,
  interpolatePoints,
} from '@/components/sky/geometry/sampling';
import type { Box, Point, Shape } from '@/components/sky/geometry/shape';
import { drawStars } from '@/components/sky/geometry/stars';
import type { LayerContext } from '@/components/sky/picture/blend';
import { scaleCount, type Stage } from '@/components/sky/picture/stage';
import { interpolate } from '@/domain/math';
import type { Random } from '@/dsp/primitives/random';

export const STAR_WHITE = '#eef2ff';
const BAND_BLUE = '#6f86d8';
export const BAND_VIOLET = '#a58fd0';
const CORE_CREAM = '#ffe6d2';
const BAND_HALF_WIDTH = 78;
export const BAND_BOTTOM_Y = 385;

/** The galactic plane. `along` is 0 at the horizon and 1 at the top; `across` is in world units. */
export interface Band {
  getPoint: (along: number, across: number) => Point;
  angleDegrees: number;
}

export function createGalacticBand(stage: Stage): Band {
  const start: Point = [stage.valleyX + 20 - stage.width * 0.29, BAND_BOTTOM_Y];
  const end: Point = [stage.right + 10, stage.top - 10];
  const angle = Math.atan2(end[1] - start[1], end[0] - start[0]);
  return {
    angleDegrees: (angle * 180) / Math.PI,
    getPoint: (along, across) => {
      const [x, y] = interpolatePoints(start, end, along);
      const offset = across - 22 * Math.sin(Math.PI * along);
      return [x - offset * Math.sin(angle), y + offset * Math.cos(angle)];
    },
  };
}

export function drawGalaxy(
  random: Random,
  band: Band,
  { stage, palette, intensity }: LayerContext,
): Shape[] {
  const brightness = interpolate(0.7, 1.2, intensity);
  const drawClouds = (
    count: number,
    reach: number,
    spread: number,
    radius: number,
    color: string,
    opacity: number,
  ): Shape[] =>
    generateItems(scaleCount(stage, count) * 0.5 + count * 0.5, (fraction) => {
      const size = radius * random.drawUniform(0.6, 1.3);
      const center = band.getPoint(0.06 + reach * fraction, spread * drawBellValue(random));
      const rotation = band.angleDegrees + random.drawUniform(-25, 25);
      return drawGlow(
        center,
        [size * 1.6, size],
        color,
        opacity * brightness * (1 - 0.55 * fraction),
        rotation,
      );
    });
  const getMeander = createNoise(random, 0.07);
  const dust = mixColors(palette.upperSky, '#1a1020', 0.4);
  const drawDustLane = (
    count: number,
    from: number,
    to: number,
    getOffset: (fraction: number) => number,
  ): Shape[] =>
    generateItems(count, (fraction) => {
      const along = interpolate(from, to, fraction);
      const size = random.drawLogUniform(4, 14);
      const center = band.getPoint(
        along,
        getOffset(fraction) + 9 * getMeander(along) + random.drawUniform(-6, 6),
      );
      return drawGlow(
        center,
        [size * 2.3, size],
        dust,
        0.42 - 0.2 * along,
        band.angleDegrees + random.drawUniform(-45, 45),
      );
    });
  return [
    ...drawClouds(9, 0.9, 10, 92, BAND_BLUE, 0.2),
    ...drawClouds(14, 0.85, 40, 50, BAND_VIOLET, 0.26),
    ...drawClouds(9, 0.42, 20, 32, CORE_CREAM, 0.36),
    ...drawClouds(30, 0.85, 44, 12, STAR_WHITE, 0.24),
    ...drawDustLane(36, 0.08, 0.92, () => 2),
    ...drawDustLane(9, 0.24, 0.44, (fraction) => -30 * fraction),
    ...drawDustLane(7, 0.42, 0.6, (fraction) => 26 * fraction),
  ];
}

export function drawGalaxyStars(
  random: Random,
  band: Band,
  box: Box,
  { intensity }: LayerContext,
): Shape[] {
  const count = interpolate(1500, 3600, intensity);
  const drawBandPosition = (): Point =>
    band.getPoint(random.drawFraction(), BAND_HALF_WIDTH * drawBellValue(random));
  return [
    ...drawStars(count * 0.76, STAR_WHITE, drawBandPosition, 0.82),
    ...drawStars(count * 0.2, '#c4d4ff', () => drawPointInBox(random, box), 0.85),
    ...drawStars(count * 0.04, CORE_CREAM, drawBandPosition, 1.2),
  ];
}
