import { createEmitter } from '@/domain/events';
import type { WatchReading } from '@/domain/watch';
import type { Watch } from '@/services/watch';

import type { Simulation } from './simulation';

export interface FakeWatch extends Watch {
  emit(reading: WatchReading): void;
}

export function createFakeWatch(simulation: Simulation): FakeWatch {
  return {
    ...createEmitter<WatchReading>(),
    getPairing: async () => simulation.getState().watchPairing,
  };
}
