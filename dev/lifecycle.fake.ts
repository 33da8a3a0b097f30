import { createEmitter } from '@/domain/events';
import type { Lifecycle } from '@/services/lifecycle';

export interface FakeLifecycle extends Lifecycle {
  setForeground(isForeground: boolean): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const { emit, subscribe } = createEmitter<boolean>();
  let isForeground = true;
  return {
    subscribe,
    restartApp: async () => location.reload(),
    isForeground: () => isForeground,
    setForeground(newValue) {
      if (newValue === isForeground) return;
      isForeground = newValue;
      emit(isForeground);
    },
  };
}
