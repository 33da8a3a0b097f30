import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import type { SoundId } from '@/domain/sound';
import { getSelectionName, listSoundNames } from '@/i18n/names';
import type { Stores } from '@/stores';
import { selectActiveSelection } from '@/stores/selectors';

import { useAppStore, useRuntime } from './useRuntime';

/**
 * Selects one fact about the active mix. A slider drag replaces the layers on every event, and a
 * component that uses these hooks renders only when its own fact changes.
 */
function useActiveMixValue<Value>(selector: (stores: Stores) => Value): Value {
  const { stores } = useRuntime();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const { player, session, library } = stores;
      const unsubscribers = [player, session, library].map((store) => store.subscribe(onChange));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [stores],
  );
  return useSyncExternalStore(subscribe, () => selector(stores));
}

export function useActiveSourceId(): string | null {
  return useActiveMixValue((stores) => selectActiveSelection(stores).sourceId);
}

export function useActiveSoundIds(): SoundId[] {
  const joinedIds = useActiveMixValue((stores) =>
    selectActiveSelection(stores)
      .layers.map(({ soundId }) => soundId)
      .join(),
  );
  return useMemo(() => joinedIds.split(',') as SoundId[], [joinedIds]);
}

/** Zero once the layer has been removed. */
export function useActiveLayerValue(soundId: SoundId, parameter: 'volume' | 'intensity'): number {
  return useActiveMixValue((stores) => {
    const { layers } = selectActiveSelection(stores);
    return layers.find((layer) => layer.soundId === soundId)?.[parameter] ?? 0;
  });
}

export function useActiveMixNames(): { name: string; soundNames: string } {
  const { t } = useTranslation();
  const name = useActiveMixValue((stores) =>
    getSelectionName(t, selectActiveSelection(stores), stores.library.getState().mixes),
  );
  const soundNames = useActiveMixValue((stores) =>
    listSoundNames(t, selectActiveSelection(stores).layers),
  );
  return { name, soundNames };
}

export function useIsPlaying(): boolean {
  return useAppStore('player', ({ status }) => status === 'playing');
}
