import { interpolate } from '@/domain/math';
import type { Random } from '@/dsp/primitives/random';

import { createShapeGradient, drawGlow, mixColors } from './paint';
import { formatPoint, joinPaths, traceLevelLens } from './path';
import { createNoise, drawBellValue, generateItems } from './sampling';
import { getBoxCenter, type Box, type Point, type Shape } from './shape';

export interface CloudColors {
  lit: string;
  shade: string;
}

/** The outline of one billow: arcs of mixed sizes along a lumpy dome that stands on `base`. */
function traceBillow(random: Random, [x, y]: Point, radiusX: number, height: number): string {
  const getLump = createNoise(random, 0.3);
  const getOutlinePoint = (position: number): Point => [
    x + radiusX * position,
    y - height * (1 - position * position) ** 0.85 * (0.8 + 0.2 * getLump(position)),
  ];
  let previous = getOutlinePoint(-1);
  let path = `M${formatPoint(previous)}`;
  for (let position = -1; position < 1;) {
    position = Math.min(1, position + (height * random.drawLogUniform(0.07, 0.4)) / radiusX);
    const next = getOutlinePoint(position);
    const chord = Math.hypot(next[0] - previous[0], next[1] - previous[1]);
    const radius = chord * random.drawUniform(0.58, 0.85);
    path += `A${formatPoint([radius, radius])} 0 0 1 ${formatPoint(next)}`;
    previous = next;
  }
  return `${path}Z`;
}

/** Overlapping billows that fill `box`, lit from above and dissolving below. */
export function drawCloudBank(random: Random, box: Box, { lit, shade }: CloudColors): Shape[] {
  const paint = createShapeGradient([
    [0, lit],
    [0.2, mixColors(lit, shade, 0.55), 0.97],
    [0.5, shade, 0.85],
    [0.78, shade, 0.35],
    [1, shade, 0],
  ]);
  const maxRadiusX = Math.min(box.height * 1.3, box.width * 0.36);
  const drawRow = (top: number, height: number, opacity: number): Shape[] =>
    generateItems(Math.max(2, box.width / (maxRadiusX * 1.15)), (fraction) => {
      const radiusX = maxRadiusX * random.drawUniform(0.65, 0.9);
      const x = interpolate(box.x + maxRadiusX, box.x + box.width - maxRadiusX, fraction);
      const base: Point = [
        x + random.drawUniform(-1, 1) * (maxRadiusX - radiusX),
        box.y + box.height * (top + height + random.drawUniform(0, 0.2)),
      ];
      return { base, path: traceBillow(random, base, radiusX, box.height * height) };
    })
      .sort((first, second) => first.base[1] - second.base[1])
      .map(({ path }) => ({ path, paint, opacity }));
  return [...drawRow(0.04, 0.66, 0.95), ...drawRow(0.28, 0.52, 0.7)];
}

/** A thin streaked cloud that fills `box`. */
export function drawStratus(random: Random, box: Box, color: string, opacity: number): Shape[] {
  const [x, y] = getBoxCenter(box);
  const traceStreaks = (): string =>
    joinPaths(3, () => {
      const length = box.width * random.drawUniform(0.3, 0.75);
      const rise = drawBellValue(random);
      const shift = (rise + drawBellValue(random)) * 0.25 * (box.width - length);
      const thickness = box.height * random.drawUniform(0.05, 0.17);
      return traceLevelLens([x + shift, y + rise * box.height * 0.4], length, thickness);
    });
  return [
    drawGlow([x, y], [box.width / 2, box.height / 2], color, opacity * 0.6),
    ...generateItems(5, () => ({ path: traceStreaks(), paint: color, opacity: opacity * 0.3 })),
  ];
}

/** A soft uneven bank of glows that fills `box`. */
export function drawFog(random: Random, box: Box, color: string, opacity: number): Shape[] {
  const maxRadiusX = Math.min(box.width * 0.35, Math.max(120, box.width * 0.16));
  return generateItems((2.2 * box.width) / maxRadiusX, (fraction) => {
    const radiusY = box.height * random.drawUniform(0.18, 0.45);
    const center: Point = [
      interpolate(box.x + maxRadiusX, box.x + box.width - maxRadiusX, fraction),
      box.y + random.drawUniform(radiusY, box.height - radiusY),
    ];
    const radiusX = maxRadiusX * random.drawUniform(0.55, 1);
    return drawGlow(center, [radiusX, radiusY], color, opacity * random.drawUniform(0.45, 1));
  });
}
