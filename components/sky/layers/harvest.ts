import { mixColors } from '@/components/sky/geometry/paint';
import { createMoon, type LayerContext } from '@/components/sky/picture/blend';
import type { SpriteSet } from '@/components/sky/picture/sprite';
import { createBand } from '@/components/sky/picture/stage';
import { interpolate } from '@/domain/math';

import {
  createFogBank,
  createGlowSprite,
  createStratus,
  getSkyPoint,
  splitIntoGroups,
} from './sharedSprites';

const HAZE_AMBER = '#f59a45';

/** Brown noise: warm haze and stratus around the harvest moon. Intensity thickens the haze. */
export function createHarvestLayer({ stage, palette, intensity }: LayerContext): SpriteSet {
  const [x, y] = createMoon('brown', stage).center;
  const density = interpolate(0.05, 1.3, intensity);
  const shade = mixColors(palette.lowerSky, palette.horizon, 0.3);
  const lit = mixColors(palette.horizon, HAZE_AMBER, 0.5);
  const haze = createGlowSprite(
    'haze',
    'highAtmosphere',
    [x, y + 30],
    [stage.width * 0.4 + 130, 170],
    HAZE_AMBER,
    0.6 * density,
  );
  return {
    essentials: [
      haze,
      createStratus('nearStratus', [x + 52, y + 14], [120, 9 + 11 * density], shade, 1),
    ],
    details: splitIntoGroups([
      createStratus('farStratus', [x - 78, y - 24], [115, 7 + 8 * density], shade, 0.9),
      createFogBank(
        'valleyHaze',
        'valley',
        createBand(stage, 350, 420, 80),
        HAZE_AMBER,
        0.36 * density,
      ),
      createStratus('highStratus', getSkyPoint(stage, [0.22, 212]), [120, 15], lit, 0.42),
      createFogBank(
        'lakeHaze',
        'mist',
        createBand(stage, 430, 490, 80),
        HAZE_AMBER,
        0.16 * density,
      ),
      createStratus('rightStratus', getSkyPoint(stage, [0.86, 184]), [95, 11], lit, 0.3),
    ]),
  };
}
