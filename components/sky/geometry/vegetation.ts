import { interpolate } from '@/domain/math';
import type { Random } from '@/dsp/primitives/random';

import { formatPoint, joinPaths, traceLens, tracePolygon } from './path';
import { createNoise, generateItems } from './sampling';
import type { Point } from './shape';

/** A distant conifer: a stack of tiers, traced clockwise so that it merges with its hill. */
export function traceConifer(random: Random, base: Point, height: number): string {
  const x = base[0];
  const top = base[1] - height;
  const tierCount = Math.max(1, Math.round(height / 5.2));
  const rightSide: Point[] = [[x, top]];
  const leftSide: Point[] = [];
  for (let tier = 1; tier <= tierCount; tier++) {
    const y = top + (height * tier) / tierCount;
    const reach = (y - top) * random.drawUniform(0.19, 0.26);
    rightSide.push([x + reach, y]);
    leftSide.push([x - reach, y + 0.5]);
    if (tier === tierCount) break;
    rightSide.push([x + reach * 0.4, y - height * 0.02]);
    leftSide.push([x - reach * 0.4, y]);
  }
  return tracePolygon(rightSide.concat(leftSide.reverse()));
}

/** Conifers along a profile, in stands of varying height. */
export function traceTreeLine(
  random: Random,
  [left, right]: readonly [number, number],
  getY: (x: number) => number,
  height: number,
): string {
  const getStandHeight = createNoise(random, height * 3);
  return joinPaths((right - left) / (0.7 + height * 0.27), (fraction) => {
    const x = interpolate(left, right, fraction) + random.drawUniform(-0.15, 0.15) * height;
    const treeHeight = height * (0.85 + 0.3 * getStandHeight(x)) * random.drawUniform(0.65, 1.2);
    return traceConifer(random, [x, getY(x) + treeHeight * 0.22], treeHeight);
  });
}

/** A drooping bough with a ragged fringe of needles. `reach` is negative for the left side. */
function traceBough(random: Random, [x, y]: Point, reach: number): string {
  const length = Math.abs(reach);
  const droop = length * random.drawUniform(0.3, 0.55);
  const getSpineY = (fraction: number): number => y + droop * fraction * (2.1 - 1.35 * fraction);
  const topEdge = [0, 0.35, 0.7, 1].map((fraction): Point => [
    x + reach * fraction,
    getSpineY(fraction) - (1 - fraction) * 2,
  ]);
  const fringe = generateItems(3 + length / 2.4, (fraction, index): Point => {
    const position = 0.94 * (1 - fraction);
    const needleLength = (1.6 + length * 0.2) * (1.1 - position * 0.75);
    const hang = needleLength * (index % 2 ? 0.35 : random.drawUniform(0.7, 1.35));
    return [x + reach * position, getSpineY(position) + hang];
  });
  const outline = [...topEdge, ...fringe];
  return tracePolygon(reach > 0 ? outline : outline.reverse());
}

/** A foreground spruce that stands on `base`. It is about 0.4 × `height` wide. */
export function traceSpruce(random: Random, [x, y]: Point, height: number): string {
  const trunk = tracePolygon([
    [x, y - height],
    [x + height * 0.018, y],
    [x - height * 0.018, y],
  ]);
  const boughs = joinPaths(height / 5.2, (fraction) => {
    const depth = 0.03 + 0.85 * fraction ** 1.2;
    const traceSide = (direction: number): string =>
      traceBough(
        random,
        [x, y - height * (1 - depth) + random.drawUniform(-2, 2)],
        direction * (1 + height * 0.19 * depth ** 0.85) * random.drawUniform(0.62, 1.12),
      );
    return traceSide(1) + traceSide(-1);
  });
  return trunk + boughs;
}

/** `lean` is the tip's horizontal offset relative to `height`. */
export function traceGrassBlade(root: Point, height: number, lean: number): string {
  const x = root[0];
  const y = root[1];
  const halfWidth = 0.8 + height * 0.026;
  const tip = formatPoint([x + height * lean, y - height * (1 - 0.3 * lean * lean)]);
  const bend = formatPoint([x + height * lean * 0.15, y - height * 0.65]);
  return `M${formatPoint([x - halfWidth, y])}Q${bend} ${tip} ${bend} ${formatPoint([x + halfWidth, y])}Z`;
}

/** Grass in clumps along a profile. */
export function traceGrass(
  random: Random,
  [left, right]: readonly [number, number],
  getY: (x: number) => number,
  { height, spacing, lean }: { height: number; spacing: number; lean: number },
): string {
  const getClumpHeight = createNoise(random, 13);
  return joinPaths((right - left) / spacing, () => {
    const x = random.drawUniform(left, right);
    const bladeHeight = height * (0.7 + 0.35 * getClumpHeight(x)) * random.drawUniform(0.45, 1.15);
    return traceGrassBlade([x, getY(x) + 2], bladeHeight, lean + random.drawUniform(-0.4, 0.4));
  });
}

export function traceLeaf([x, y]: Point, length: number, angleRadians: number): string {
  const tip: Point = [x + length * Math.cos(angleRadians), y + length * Math.sin(angleRadians)];
  return traceLens([x, y], tip, length * 0.36, 0.38);
}
