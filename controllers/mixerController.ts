import { findScene, getSound } from '@/data/catalog';
import { FREE_LAYER_LIMIT } from '@/data/freeTier';
import { clamp } from '@/domain/math';
import type { Selection } from '@/domain/mix';
import { createLayer, type Layer, type SoundId } from '@/domain/sound';
import { selectActiveSelection, selectIsLocked, selectIsUnlocked } from '@/stores/selectors';

import type { ControllerContext } from './context';
import type { PlaybackController } from './playbackController';

export type AddLayerRefusal = 'alreadyAdded' | 'soundLocked' | 'layerLimit';

/** Edits the layers on show: the preview's while there is one, else the session's. */
export interface MixerController {
  /** Starts playback. Returns null when the layer was added. */
  addLayer(soundId: SoundId): AddLayerRefusal | null;
  removeLayer(soundId: SoundId): 'lastLayer' | null;
  /** Call for each slider event, and `endAdjustment` on release. */
  adjustLayer(soundId: SoundId, parameter: 'volume' | 'intensity', value: number): void;
  endAdjustment(): void;
  /** The queue is short while the Mixer is open, so that changes are heard sooner. */
  setMixerOpen(isMixerOpen: boolean): void;
}

export function createMixerController(
  { stores }: ControllerContext,
  playback: PlaybackController,
): MixerController {
  const { player, session } = stores;

  function updateSelection(selection: Selection): void {
    const { preview } = player.getState();
    if (preview === null) session.setState(selection);
    else if (selectIsLocked(stores, selection)) {
      player.setState({ preview: { ...preview, ...selection } });
    } else playback.playSelection(selection);
  }

  /** With other sounds a scene is no longer that scene. A saved mix can still be updated. */
  function replaceSounds(layers: Layer[]): void {
    const { sourceId } = selectActiveSelection(stores);
    updateSelection({ layers, sourceId: findScene(sourceId) ? null : sourceId });
  }

  return {
    addLayer(soundId) {
      const { layers } = selectActiveSelection(stores);
      if (layers.some((layer) => layer.soundId === soundId)) return 'alreadyAdded';
      if (!selectIsUnlocked(stores)) {
        if (getSound(soundId).isPro) return 'soundLocked';
        if (layers.length >= FREE_LAYER_LIMIT) return 'layerLimit';
      }
      replaceSounds([...layers, createLayer(soundId)]);
      playback.play();
      return null;
    },

    removeLayer(soundId) {
      const { layers } = selectActiveSelection(stores);
      const remainingLayers = layers.filter((layer) => layer.soundId !== soundId);
      if (remainingLayers.length === 0) return 'lastLayer';
      if (remainingLayers.length < layers.length) replaceSounds(remainingLayers);
      return null;
    },

    adjustLayer(soundId, parameter, value) {
      if (!player.getState().isAdjusting) player.setState({ isAdjusting: true });
      const { layers, sourceId } = selectActiveSelection(stores);
      const adjustedLayers = layers.map((layer) =>
        layer.soundId === soundId ? { ...layer, [parameter]: clamp(value, 0, 1) } : layer,
      );
      updateSelection({ layers: adjustedLayers, sourceId });
    },

    endAdjustment: () => player.setState({ isAdjusting: false }),
    setMixerOpen: (isMixerOpen) => player.setState({ isMixerOpen, isAdjusting: false }),
  };
}
