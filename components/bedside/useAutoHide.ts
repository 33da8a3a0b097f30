import { useEffect, useState } from 'react';

const HIDE_DELAY_MS = 10_000;

/** Each `timed` state is a new object, which restarts the timeout. */
type Visibility = { mode: 'hidden' | 'timed' | 'pinned' };

interface AutoHide {
  isVisible: boolean;
  /** Shows for `HIDE_DELAY_MS` from now, unless pinned. */
  showTemporarily: () => void;
  /** Shows until `hideNow`. A screen reader needs more time than any timeout allows. */
  showPinned: () => void;
  hideNow: () => void;
}

/** Visibility that starts shown, and ends after a period without interaction. */
export function useAutoHide(): AutoHide {
  const [visibility, setVisibility] = useState<Visibility>({ mode: 'timed' });

  useEffect(() => {
    if (visibility.mode !== 'timed') return;
    const timeoutId = setTimeout(() => setVisibility({ mode: 'hidden' }), HIDE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [visibility]);

  return {
    isVisible: visibility.mode !== 'hidden',
    showTemporarily: () =>
      setVisibility((current) => (current.mode === 'pinned' ? current : { mode: 'timed' })),
    showPinned: () => setVisibility({ mode: 'pinned' }),
    hideNow: () => setVisibility({ mode: 'hidden' }),
  };
}
