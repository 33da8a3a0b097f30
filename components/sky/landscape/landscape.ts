import type { Environment } from '@/components/sky/picture/blend';
import {
  drawSprite,
  RESOLUTION,
  type Sprite,
  type SpriteSet,
} from '@/components/sky/picture/sprite';
import { createBand, HORIZON_Y } from '@/components/sky/picture/stage';

import {
  createScrims,
  createSkyGradient,
  createSteadyStars,
  createTwinklingStars,
  createValleyMist,
} from './atmosphere';
import { createHeadlands } from './headlands';
import { drawHills, HILLS_TOP_Y } from './hills';
import { createLake, createRipples } from './lake';
import { MOUNTAIN_TOP_Y } from './mountainGeometry';
import { drawMountains } from './mountains';
import { createShore } from './shore';

/** The terrain that every mix shares. */
export function createLandscape(environment: Environment): SpriteSet {
  const { stage, isSea } = environment;
  const mountains: Sprite = {
    name: 'mountains',
    slot: 'ridges',
    box: createBand(stage, MOUNTAIN_TOP_Y, HORIZON_Y + 1),
    resolution: RESOLUTION.sharp,
    draw: () => drawMountains(environment),
  };
  const hills: Sprite = {
    name: 'hills',
    slot: 'hills',
    box: createBand(stage, HILLS_TOP_Y, HORIZON_Y + 1),
    resolution: RESOLUTION.sharp,
    draw: () => drawHills(environment),
  };
  const farShore = isSea ? [mountains] : [mountains, hills];
  const stars = [0, 1].map((index) => [createTwinklingStars(environment, index)]);
  const ripples = [0, 1].map((index) => [createRipples(environment, index)]);
  return {
    essentials: [
      createSkyGradient(environment),
      createSteadyStars(environment),
      ...farShore,
      createLake(environment, () => farShore.flatMap(drawSprite)),
      ...createHeadlands(environment),
      ...createShore(environment),
      ...createScrims(environment),
    ],
    details: isSea
      ? stars
      : [ripples[0], stars[0], [createValleyMist(environment)], ripples[1], stars[1]],
  };
}
