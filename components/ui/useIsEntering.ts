import { useEffect, useState } from 'react';

import { durationsMs } from '@/theme';

/**
 * True for a moment after mounting. An overlay ignores touches meanwhile, so that the second tap
 * of a double tap neither closes it nor lands on one of its controls.
 */
export function useIsEntering(): boolean {
  const [isEntering, setIsEntering] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsEntering(false), durationsMs.standard);
    return () => clearTimeout(timeoutId);
  }, []);
  return isEntering;
}
