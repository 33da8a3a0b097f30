import type { Unsubscribe } from '@/domain/events';

export interface Clock {
  /** Wall-clock time in milliseconds since the epoch. The user can change it. */
  getNowMs(): number;
  /** Android does not run the callback while the screen is locked. */
  startInterval(callback: () => void, intervalMs: number): Unsubscribe;
}
