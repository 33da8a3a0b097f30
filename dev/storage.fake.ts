import type { Storage } from '@/services/storage';

import type { Simulation } from './simulation';

export type StorageBackend = Pick<globalThis.Storage, 'getItem' | 'setItem'>;

/** Keeps values in `backend`. Writes fail while `isStorageFailing` is set. */
export function createFakeStorage(simulation: Simulation, backend: StorageBackend): Storage {
  return {
    async getItem(key) {
      if (key === simulation.getState().unreadableKey) throw new Error('Simulated read failure');
      return backend.getItem(key);
    },
    async setItem(key, value) {
      if (simulation.getState().isStorageFailing) throw new Error('Simulated full disk');
      backend.setItem(key, value);
    },
  };
}
