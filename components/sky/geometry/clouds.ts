import { interpolate } from '@/domain/math';
import type { Random } from '@/dsp/primitives/random';

import { createFadeStops, createShapeGradient, drawGlow, mixColors } from './paint';
import { formatPoint, traceBlob } from './path';
import { createNoise, generateItems } from './sampling';
import { getBoxCenter, type Box, type Point, type Shape } from './shape';

export interface CloudColors {
  lit: string;
  shade: string;
  opacity?: number;
}

/** The outline of one billow: arcs of mixed sizes along a lumpy dome that stands on `base`. */
function traceBillow(random: Random, [x, y]: Point, radiusX: number, height: number): string {
  const getLump = createNoise(random, 0.24);
  const getOutlinePoint = (position: number): Point => [
    x + radiusX * position,
    y - height * (1 - position * position) ** 1.1 * (0.78 + 0.22 * getLump(position)),
  ];
  let previous = getOutlinePoint(-1);
  let path = `M${formatPoint(previous)}`;
  for (let position = -1; position < 1;) {
    position = Math.min(
      1,
      position + Math.max(0.4, height / radiusX) * random.drawLogUniform(0.045, 0.42),
    );
    const next = getOutlinePoint(position);
    const chord = Math.hypot(next[0] - previous[0], next[1] - previous[1]);
    const radius = chord * random.drawUniform(0.62, 1.15);
    path += `A${formatPoint([radius, radius])} 0 0 1 ${formatPoint(next)}`;
    previous = next;
  }
  return `${path}Z`;
}

/** Overlapping billows that fill `box`, lit from above and dissolving below. */
export function drawCloudBank(
  random: Random,
  box: Box,
  { lit, shade, opacity = 1 }: CloudColors,
): Shape[] {
  const paint = createShapeGradient([
    [0, lit],
    [0.24, mixColors(lit, shade, 0.55), 0.95],
    [0.52, shade, 0.75],
    [0.78, shade, 0.26],
    [1, shade, 0],
  ]);
  const maxRadiusX = Math.min(Math.max(box.height * 1.5, 95, box.width * 0.19), box.width * 0.4);
  const drawRow = (top: number, height: number, rowOpacity: number): Shape[] =>
    generateItems(Math.max(2, box.width / (maxRadiusX * 0.95)), (fraction) => {
      const radiusX = maxRadiusX * random.drawUniform(0.65, 0.9);
      const x = interpolate(box.x + maxRadiusX, box.x + box.width - maxRadiusX, fraction);
      const base: Point = [
        x + random.drawUniform(-1, 1) * (maxRadiusX - radiusX),
        box.y + box.height * (top + height + random.drawUniform(0, 0.2)),
      ];
      return { base, path: traceBillow(random, base, radiusX, box.height * height) };
    })
      .sort((first, second) => first.base[1] - second.base[1])
      .map(({ path }) => ({ path, paint, opacity: opacity * rowOpacity }));
  return [...drawRow(0.04, 0.66, 0.95), ...drawRow(0.28, 0.52, 0.55)];
}

/** A thin streaked cloud that fills `box`. */
export function drawStratus(random: Random, box: Box, color: string, opacity: number): Shape[] {
  const [x, y] = getBoxCenter(box);
  const paint = createShapeGradient(createFadeStops(color, [0.45, 1, 0.7]));
  const drawSheet = (fraction: number): Shape => {
    const getBulge = createNoise(random, 0.15);
    const halfLength = box.width * random.drawUniform(0.16, 0.3);
    const centerX =
      x + (box.width / 2 - halfLength) * (1.3 * fraction - 0.65 + random.drawUniform(-0.35, 0.35));
    const baseY = y + box.height * (0.5 * fraction - 0.18 + random.drawUniform(-0.08, 0.08));
    const thickness = box.height * random.drawUniform(0.1, 0.24);
    const sampleEdge = (gain: number, offset: number): Point[] =>
      generateItems(13, (along) => [
        centerX + halfLength * (2 * along - 1),
        baseY +
          gain *
            thickness *
            Math.sin(Math.PI * along) ** 1.6 *
            (0.75 + 0.25 * getBulge(along + offset)),
      ]);
    const path = traceBlob([...sampleEdge(-1, 0), ...sampleEdge(0.3, 3).reverse()]);
    return { path, paint, opacity: opacity * random.drawUniform(0.4, 0.7) };
  };
  return [
    drawGlow([x, y], [box.width / 2, box.height / 2], color, opacity * 0.36),
    ...generateItems(7, drawSheet),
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
