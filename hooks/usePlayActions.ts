import { useMemo } from 'react';

import type { Selection } from '@/domain/mix';

import { useRuntime } from './useRuntime';

interface PlayActions {
  togglePlayback(): void;
  playSelection(selection: Selection): void;
}

/** Playback commands for a tap: the sound first, then haptic feedback. */
export function usePlayActions(): PlayActions {
  const { controllers, stores } = useRuntime();
  return useMemo(() => {
    const { playback, settings } = controllers;
    return {
      togglePlayback() {
        if (stores.player.getState().status === 'playing') playback.pause();
        else playback.play();
        settings.playHaptic('impact');
      },
      playSelection(selection) {
        playback.playSelection(selection);
        settings.playHaptic('selection');
      },
    };
  }, [controllers, stores]);
}
