import { getNextWakeMs } from '@/domain/dawnAlarm';

import { useAccessEndMs } from './useEntitlement';
import { useAppStore } from './useRuntime';

/** When Dawn next rings, a snooze included, else null. */
export function useNextWakeMs(): number | null {
  const accessEndMs = useAccessEndMs();
  return useAppStore('dawn', (alarm) =>
    alarm.snoozedUntil === null
      ? getNextWakeMs(alarm, accessEndMs)
      : Date.parse(alarm.snoozedUntil),
  );
}
