import type { Subscribe } from '@/domain/events';

export interface Lifecycle {
  isForeground(): boolean;
  /** Reports the new value of `isForeground`. */
  subscribe: Subscribe<boolean>;
}
