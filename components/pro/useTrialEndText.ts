import { useTrialEndMs } from '@/hooks/useEntitlement';
import { useFormatters } from '@/hooks/useFormatters';

/** The `date` and `time` placeholders for the end of the trial. Null unless it is running. */
export function useTrialEndText(): { date: string; time: string } | null {
  const { formatDate, formatTime } = useFormatters();
  const endMs = useTrialEndMs();
  return endMs === null ? null : { date: formatDate(endMs), time: formatTime(endMs) };
}
