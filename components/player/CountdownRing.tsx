import type { ReactElement } from 'react';

import { ProgressRing } from '@/components/ui/ProgressRing';
import { PREVIEW_DURATION_MS } from '@/domain/preview';
import { MINUTE_MS } from '@/domain/time';
import { usePreviewEndMs, useTimerEndMs } from '@/hooks/useCountdowns';
import { useRemainingMs } from '@/hooks/useRemainingMs';
import { useAppStore } from '@/hooks/useRuntime';

interface RingProps {
  size: number;
  strokeWidth?: number;
}

/** Drains with the preview while there is one, else with the sleep timer. */
export function CountdownRing(ringProps: RingProps): ReactElement | null {
  const previewEndMs = usePreviewEndMs();
  const timerEndMs = useTimerEndMs();
  const timerDurationMs = useAppStore('timer', ({ durationMin }) => durationMin * MINUTE_MS);
  if (previewEndMs !== null) {
    return <DrainingRing {...ringProps} endMs={previewEndMs} durationMs={PREVIEW_DURATION_MS} />;
  }
  if (timerEndMs === null) return null;
  return <DrainingRing {...ringProps} endMs={timerEndMs} durationMs={timerDurationMs} />;
}

function DrainingRing({
  endMs,
  durationMs,
  ...ringProps
}: RingProps & { endMs: number; durationMs: number }): ReactElement {
  return <ProgressRing {...ringProps} fraction={useRemainingMs(endMs) / durationMs} />;
}
