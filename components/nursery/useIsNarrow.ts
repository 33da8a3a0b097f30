import { useLayout } from '@/components/ui/useLayout';

const NARROW_MAX_WIDTH = 359;

/** True where the schedule's labels do not fit beside each other in every language. */
export function useIsNarrow(): boolean {
  const { width, isLargeText } = useLayout();
  return isLargeText || width <= NARROW_MAX_WIDTH;
}
