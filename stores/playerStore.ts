import type { GainTransition } from '@/domain/gain';
import type { Preview } from '@/domain/preview';

/** `interrupted`: silent during a call, and due to resume after it. */
export type PlaybackStatus = 'paused' | 'playing' | 'interrupted';

export interface PlayerState {
  status: PlaybackStatus;
  preview: Preview | null;
  transition: GainTransition | null;
  isMixerOpen: boolean;
  /** True while a layer's slider is being dragged. */
  isAdjusting: boolean;
}

export const INITIAL_PLAYER: PlayerState = {
  status: 'paused',
  preview: null,
  transition: null,
  isMixerOpen: false,
  isAdjusting: false,
};
