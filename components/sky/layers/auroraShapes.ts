import { createShapeGradient } from '@/components/sky/geometry/paint';
import { traceBlob } from '@/components/sky/geometry/path';
import { createNoise, generateItems, samplePolyline } from '@/components/sky/geometry/sampling';
import type { Point, Shape } from '@/components/sky/geometry/shape';
import { clamp } from '@/domain/math';
import type { Random } from '@/dsp/primitives/random';

export const AURORA_GREEN = '#3cf0a0';
const RAY_PAINT = createShapeGradient([
  [0, '#8a4fe8', 0],
  [0.24, '#8a5ce6', 0.36],
  [0.5, '#22b8b0', 0.4],
  [0.76, AURORA_GREEN, 0.8],
  [0.89, '#8dffc4', 1],
  [1, AURORA_GREEN, 0],
]);
const RAY_TILT = 0.07;

export function drawRays(
  random: Random,
  hem: Point[],
  height: number,
  count: number,
  width: number,
  opacity: number,
): Shape[] {
  const getHeightGain = createNoise(random, 0.09);
  const getBrightness = createNoise(random, 0.13);
  return generateItems(count, (fraction) => {
    const position = clamp(fraction + random.drawUniform(-0.4, 0.4) / count, 0, 1);
    const [x, y] = samplePolyline(hem, position);
    const rayHeight =
      height * (0.74 + 0.18 * getHeightGain(position) + random.drawUniform(-0.08, 0.08));
    const halfWidth = (width / 2) * random.drawUniform(0.6, 1.3);
    const footY = y + rayHeight * 0.1;
    const topX = x + rayHeight * RAY_TILT;
    const path = traceBlob([
      [x, footY + 3],
      [x - halfWidth, footY - 4],
      [x - halfWidth, footY - rayHeight * 0.4],
      [topX, footY - rayHeight * 1.25],
      [x + halfWidth * 1.2, footY - rayHeight * 0.4],
      [x + halfWidth, footY - 4],
    ]);
    const edgeFade = Math.min(1, 0.1 + 5 * Math.min(position, 1 - position));
    return {
      path,
      paint: RAY_PAINT,
      opacity: opacity * edgeFade * (0.72 + 0.28 * getBrightness(position)),
    };
  });
}
