import type { Selection } from '@/domain/mix';
import { createLayer } from '@/domain/sound';

import { findScene, getSound } from './catalog';

export const FREE_LAYER_LIMIT = 2;

/** Whether `selection` needs Pro to play in full. */
export function requiresPro({ layers, sourceId }: Selection): boolean {
  return (
    findScene(sourceId)?.isPro === true ||
    layers.length > FREE_LAYER_LIMIT ||
    layers.some((layer) => getSound(layer.soundId).isPro)
  );
}

/** The loudest free layers of `selection`, or white noise when it has none. */
export function getFreeSelection(selection: Selection): Selection {
  if (!requiresPro(selection)) return selection;
  const layers = selection.layers
    .filter((layer) => !getSound(layer.soundId).isPro && layer.volume > 0)
    .sort((a, b) => b.volume - a.volume)
    .slice(0, FREE_LAYER_LIMIT);
  return { layers: layers.length > 0 ? layers : [createLayer('white')], sourceId: null };
}
