import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useAppStore } from './useRuntime';

/** Keeps the wake screen on top while the alarm rings. The screen closes itself afterwards. */
export function useWakeNavigation(): void {
  const isRinging = useAppStore('wake', (wake) => wake.ringingSinceMs !== null);
  const isWakeScreenShown = usePathname() === '/wake';

  useEffect(() => {
    if (isRinging && !isWakeScreenShown) router.navigate('/wake');
  }, [isRinging, isWakeScreenShown]);
}
