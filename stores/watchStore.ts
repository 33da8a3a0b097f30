import { IDLE_WIND_DOWN, type WatchPairing, type WindDown } from '@/domain/watch';

export interface WatchState {
  pairing: WatchPairing;
  windDown: WindDown;
}

export const INITIAL_WATCH: WatchState = { pairing: 'none', windDown: IDLE_WIND_DOWN };
