import { useCallback, useSyncExternalStore } from 'react';

import { SECOND_MS } from '@/domain/time';

import { useAppStore, useRuntime } from './useRuntime';

/** Shorter than a second, so that a display of seconds never skips one. */
const POLL_INTERVAL_MS = 250;

/**
 * The present time, rounded down to `resolutionMs`. The component renders when that value changes,
 * in the foreground only. Use it in the smallest component that shows the time.
 */
export function useNowMs(resolutionMs: number = SECOND_MS): number {
  const { clock } = useRuntime();
  const isForeground = useAppStore('device', (device) => device.isForeground);
  const subscribe = useCallback(
    (onChange: () => void) =>
      isForeground ? clock.startInterval(onChange, POLL_INTERVAL_MS) : () => undefined,
    [clock, isForeground],
  );
  return useSyncExternalStore(
    subscribe,
    () => Math.floor(clock.getNowMs() / resolutionMs) * resolutionMs,
  );
}
