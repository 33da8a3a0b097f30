import type { Clock } from '@/services/clock';

export function createPhoneClock(): Clock {
  return {
    getNowMs: () => Date.now(),
    startInterval(callback, intervalMs) {
      const intervalId = setInterval(callback, intervalMs);
      return () => clearInterval(intervalId);
    },
  };
}
