import { createLandscape } from '@/components/sky/landscape/landscape';
import { SKY_LAYERS } from '@/components/sky/layers';
import { getSound } from '@/data/catalog';
import type { Layer, SoundId } from '@/domain/sound';

import { createEnvironment, getLayerOpacity, getSlotOpacity, type Environment } from './blend';
import { MIX_BUDGET, selectWithinBudget, SINGLE_SOUND_BUDGET } from './budget';
import { createMoonSprites } from './moon';
import { DEPTH_SLOTS, type Sprite, type SpriteSet } from './sprite';
import type { Stage } from './stage';

/** The landscape's details compete for the budget like those of a layer with this opacity. */
const LANDSCAPE_PRIORITY = 0.7;

export interface PictureSprite extends Sprite {
  key: string;
  /** The sound whose volume sets the opacity. The landscape has none. */
  soundId?: SoundId;
}

/** Everything that one mix draws on one stage. */
export interface Picture {
  layers: readonly Layer[];
  environment: Environment;
  /** Back to front. */
  sprites: PictureSprite[];
}

interface Source extends SpriteSet {
  soundId?: SoundId;
}

function createSources(layers: readonly Layer[], environment: Environment): Source[] {
  const { moon } = environment;
  return [
    createLandscape(environment),
    ...(moon ? [{ ...createMoonSprites(moon, environment), soundId: moon.soundId }] : []),
    ...layers.map(({ soundId, intensity }) => ({
      ...SKY_LAYERS[getSound(soundId).skyLayer]({ ...environment, intensity }),
      soundId,
    })),
  ];
}

function assignSprites(sprites: Sprite[], soundId?: SoundId): PictureSprite[] {
  return sprites.map((sprite) => ({
    ...sprite,
    soundId,
    key: `${soundId ?? 'landscape'}-${sprite.name}`,
  }));
}

/** Orders the details of all sources so that the quietest layers lose theirs first. */
function rankDetails(sources: Source[], layers: readonly Layer[]): PictureSprite[][] {
  return sources
    .flatMap(({ details, soundId }) => {
      const loudness = soundId ? getLayerOpacity(layers, soundId) : LANDSCAPE_PRIORITY;
      return details.map((group, rank) => ({
        sprites: assignSprites(group, soundId),
        priority: loudness / (rank + 1),
      }));
    })
    .sort((first, second) => second.priority - first.priority)
    .map(({ sprites }) => sprites);
}

export function composePicture(
  layers: readonly Layer[],
  stage: Stage,
  environment = createEnvironment(layers, stage),
): Picture {
  const sources = createSources(layers, environment);
  const sprites = selectWithinBudget(
    sources.flatMap(({ essentials, soundId }) => assignSprites(essentials, soundId)),
    rankDetails(sources, layers),
    layers.length > 1 ? MIX_BUDGET : SINGLE_SOUND_BUDGET,
    stage,
  );
  const getDepth = ({ slot, order = 0 }: Sprite): number => DEPTH_SLOTS.indexOf(slot) + order;
  sprites.sort((first, second) => getDepth(first) - getDepth(second));
  return { layers, environment, sprites };
}

/** `layers` may differ from those that the picture was composed for, as during a slider drag. */
export function getSpriteOpacity(sprite: PictureSprite, layers: readonly Layer[]): number {
  const layerOpacity = sprite.soundId ? getLayerOpacity(layers, sprite.soundId) : 1;
  const opacity = Math.min(1, layerOpacity * (sprite.opacityGain ?? 1));
  return opacity * getSlotOpacity(layers, sprite.slot);
}
