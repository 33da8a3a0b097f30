import { interpolate } from '@/domain/math';
import type { Random } from '@/dsp/primitives/random';

import { joinPaths, traceLevelLens } from './path';
import { drawBellValue } from './sampling';
import { transformShapes, type Box, type Shape } from './shape';

/** A reflection's height relative to its object. */
export const REFLECTION_SCALE = 0.72;

export function reflectShapes(shapes: Shape[], waterlineY: number): Shape[] {
  const offsetY = waterlineY * (1 + REFLECTION_SCALE);
  return transformShapes(shapes, `matrix(1 0 0 ${-REFLECTION_SCALE} 0 ${offsetY})`);
}

/** Ripples over `box`, short and dense in the distance and wider toward the viewer. */
export function traceRipples(random: Random, box: Box, count: number): string {
  return joinPaths(count, () => {
    const nearness = random.drawFraction() ** 1.4;
    const length = interpolate(20, 62, nearness) * random.drawUniform(0.4, 1.3);
    const x = random.drawUniform(box.x + length / 2, box.x + box.width - length / 2);
    const y = box.y + 1 + (box.height - 2) * nearness;
    return traceLevelLens([x, y], length, interpolate(0.45, 1.3, nearness));
  });
}

/** The broken reflection of a light: a column of glints that widens toward the viewer. */
export function traceGlints(random: Random, box: Box, count: number): string {
  return joinPaths(count, () => {
    const nearness = random.drawFraction() ** 1.25;
    const spread = box.width * interpolate(0.2, 0.42, nearness);
    const offset = drawBellValue(random);
    const length = spread * (1 - Math.abs(offset)) * random.drawLogUniform(0.15, 0.9);
    const x = box.x + box.width / 2 + offset * spread;
    const y = box.y + 1 + (box.height - 2) * nearness;
    return traceLevelLens([x, y], length + 1, interpolate(0.5, 1.35, nearness));
  });
}
