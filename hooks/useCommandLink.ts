import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { useControllers, useRuntime } from './useRuntime';

/** Runs the command of the current link, then returns to bedside mode if active, else to Now. */
export function useCommandLink(): void {
  const { runCommand } = useControllers();
  const { stores } = useRuntime();
  const { name, id, minutes } = useLocalSearchParams<Record<'name' | 'id' | 'minutes', string>>();

  useEffect(() => {
    runCommand({ name, id, minutes });
    router.dismissTo(stores.device.getState().isBedsideActive ? '/bedside' : '/');
  }, [runCommand, stores, name, id, minutes]);
}
