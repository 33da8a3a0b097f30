import { PREVIEW_DURATION_MS } from '@/domain/preview';
import { getCountdownSchedule } from '@/domain/timer';

import { useAppStore } from './useRuntime';

/** When the sleep timer's countdown ends. Null unless it is counting down. */
export function useTimerEndMs(): number | null {
  return useAppStore('timer', (timer) => getCountdownSchedule(timer)?.endMs ?? null);
}

/** When the preview starts to fade. Null unless one is playing. */
export function usePreviewEndMs(): number | null {
  return useAppStore(
    'player',
    ({ preview }) => preview && preview.startedAtMs + PREVIEW_DURATION_MS,
  );
}
