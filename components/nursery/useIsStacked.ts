import { useLayout } from '@/components/ui/useLayout';

/** True where the schedule's labels do not fit beside each other in every language. */
export function useIsStacked(): boolean {
  const { isNarrow, isLargeText } = useLayout();
  return isNarrow || isLargeText;
}
