import type { TFunction } from 'i18next';

import { findScene } from '@/data/catalog';
import type { Mix, Selection } from '@/domain/mix';
import type { Layer, Scene } from '@/domain/sound';
import type english from '@/locales/en.json';

export function getSceneName(t: TFunction, scene: Scene): string {
  return t(`sceneNames.${scene.id as keyof typeof english.sceneNames}`);
}

/** "Rain · Fire". */
export function listSoundNames(t: TFunction, layers: Layer[]): string {
  return layers.map(({ soundId }) => t(`sounds.${soundId}.name`)).join(' · ');
}

/** The name of the scene or saved mix, else of the only sound, else "Your mix". */
export function getSelectionName(t: TFunction, selection: Selection, mixes: Mix[]): string {
  const { layers, sourceId } = selection;
  const scene = findScene(sourceId);
  if (scene) return getSceneName(t, scene);
  const mix = mixes.find(({ id }) => id === sourceId);
  if (mix) return mix.name;
  return layers.length === 1 ? listSoundNames(t, layers) : t('mixName.custom');
}
