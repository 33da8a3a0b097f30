import type { ReactNode } from 'react';

import { formatCountdown } from '@/domain/time';
import { useRemainingMs } from '@/hooks/useRemainingMs';

/** The time left as a string, for use inside a `Text`. Only this renders each second. */
export function Countdown({ endMs }: { endMs: number }): ReactNode {
  return formatCountdown(useRemainingMs(endMs));
}
