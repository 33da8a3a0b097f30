import { useCallback } from 'react';

import type { DawnSettings } from '@/domain/dawnAlarm';
import { openProSheet } from '@/hooks/useProNavigation';
import { useControllers } from '@/hooks/useRuntime';

/** Returns a function that changes the alarm, or opens the Pro sheet when that is refused. */
export function useUpdateAlarm(): (change: Partial<DawnSettings>) => void {
  const { dawn } = useControllers();
  return useCallback(
    (change) => {
      if (dawn.updateAlarm(change) === 'proRequired') openProSheet();
    },
    [dawn],
  );
}
