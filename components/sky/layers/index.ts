import type { LayerContext } from '@/components/sky/picture/blend';
import type { SpriteSet } from '@/components/sky/picture/sprite';
import type { SoundId } from '@/domain/sound';

import { createAuroraLayer } from './aurora';
import { createCampfireLayer } from './campfire';
import { createDawnLayer } from './dawn';
import { createFirefliesLayer } from './fireflies';
import { createFogLayer } from './fog';
import { createHarvestLayer } from './harvest';
import { createHeartbeatLayer } from './heartbeat';
import { createMilkyWayLayer } from './milkyWay';
import { createNebulaLayer } from './nebula';
import { createOceanLayer } from './ocean';
import { createRainLayer } from './rain';
import { createStormLayer } from './storm';
import { createTrainLayer } from './train';
import { createWaterfallLayer } from './waterfall';
import { createWindLayer } from './wind';
import { createWindmillLayer } from './windmill';

export const SKY_LAYERS: Record<SoundId, (context: LayerContext) => SpriteSet> = {
  white: createMilkyWayLayer,
  pink: createNebulaLayer,
  brown: createHarvestLayer,
  gray: createFogLayer,
  green: createAuroraLayer,
  boxFan: createWindmillLayer,
  rain: createRainLayer,
  wind: createWindLayer,
  ocean: createOceanLayer,
  fire: createCampfireLayer,
  thunder: createStormLayer,
  birdsong: createDawnLayer,
  crickets: createFirefliesLayer,
  stream: createWaterfallLayer,
  heartbeat: createHeartbeatLayer,
  train: createTrainLayer,
};
