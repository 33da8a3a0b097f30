import type { Subscribe } from '@/domain/events';
import type { WatchPairing, WatchReading } from '@/domain/watch';

/** The link to the watch app, which sends one reading each minute. */
export interface Watch {
  getPairing(): Promise<WatchPairing>;
  subscribe: Subscribe<WatchReading>;
}
