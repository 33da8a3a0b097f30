import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

/** iOS refuses to present a modal while a screen is still being dismissed. */
const DISMISSAL_MS = 700;

/** False from when another screen opens above this one until that screen has fully left. */
export function useIsUncovered(): boolean {
  const isFocused = useIsFocused();
  const [isSettled, setIsSettled] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setIsSettled(isFocused), isFocused ? DISMISSAL_MS : 0);
    return () => clearTimeout(timeout);
  }, [isFocused]);
  return isFocused && isSettled;
}
