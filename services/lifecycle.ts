import type { Subscribe } from '@/domain/events';

export interface Lifecycle {
  isForeground(): boolean;
  /** Reports the new value of `isForeground`. */
  subscribe: Subscribe<boolean>;
  /** Starts the app's JavaScript again in a new engine. Sound stops. */
  restartApp(): Promise<void>;
}
