import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/components/ui/useLayout';
import { useAppStore } from '@/hooks/useRuntime';
import { sizes } from '@/theme';

interface TabColumn {
  /** Zero while a notice, which clears the status bar itself, sits above the tab. */
  topInset: number;
  /** The width inside the margins. */
  contentWidth: number;
  /** Centres content of that width, clear of a notch at either side. */
  columnStyle: ViewStyle;
}

export function useTabColumn(maxWidth: number = sizes.maxContentWidth): TabColumn {
  const { width } = useLayout();
  const insets = useSafeAreaInsets();
  const hasNotice = useAppStore('notice', ({ notices }) => notices.length > 0);
  const safeWidth = width - 2 * Math.max(insets.left, insets.right);
  const contentWidth = Math.min(safeWidth, maxWidth) - 2 * sizes.screenMargin;
  return {
    topInset: hasNotice ? 0 : insets.top,
    contentWidth,
    columnStyle: { paddingHorizontal: (width - contentWidth) / 2 },
  };
}
