import type { Clock } from '@/services/clock';

export interface FakeClock extends Clock {
  nowMs: number;
  /** Runs each interval that is due once `elapsedMs` more have passed. */
  runIntervals(elapsedMs: number): void;
}

export function createFakeClock(startMs: number): FakeClock {
  const intervals = new Set<{ callback(): void; intervalMs: number; elapsedMs: number }>();
  const clock: FakeClock = {
    nowMs: startMs,
    getNowMs: () => clock.nowMs,
    startInterval(callback, intervalMs) {
      const interval = { callback, intervalMs, elapsedMs: 0 };
      intervals.add(interval);
      return () => intervals.delete(interval);
    },
    runIntervals(elapsedMs) {
      for (const interval of [...intervals]) {
        interval.elapsedMs += elapsedMs;
        if (interval.elapsedMs < interval.intervalMs) continue;
        interval.elapsedMs = 0;
        interval.callback();
      }
    },
  };
  return clock;
}
