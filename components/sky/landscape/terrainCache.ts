import { hashName } from '@/components/sky/picture/sprite';
import type { Stage } from '@/components/sky/picture/stage';
import { createRandom, type Random } from '@/dsp/primitives/random';

const geometryByStage = new WeakMap<Stage, Map<string, unknown>>();

/**
 * Terrain keeps its shape from mix to mix and changes only its colours, so its path data is
 * generated once for each stage. `key` seeds `generate`, and must name all else that it reads.
 */
export function getTerrainGeometry<Geometry>(
  stage: Stage,
  key: string,
  generate: (random: Random) => Geometry,
): Geometry {
  const geometryByKey = geometryByStage.get(stage) ?? new Map<string, unknown>();
  geometryByStage.set(stage, geometryByKey);
  if (!geometryByKey.has(key)) geometryByKey.set(key, generate(createRandom(hashName(key))));
  return geometryByKey.get(key) as Geometry;
}
