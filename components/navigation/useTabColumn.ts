import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/components/ui/useLayout';
import { sizes } from '@/theme';

interface TabColumn {
  topInset: number;
  /** The width inside the margins. */
  contentWidth: number;
  /** Centres content of that width, clear of a notch at either side. */
  columnStyle: ViewStyle;
}

export function useTabColumn(maxWidth: number = sizes.maxContentWidth): TabColumn {
  const { width } = useLayout();
  const insets = useSafeAreaInsets();
  const safeWidth = width - 2 * Math.max(insets.left, insets.right);
  const contentWidth = Math.min(safeWidth, maxWidth) - 2 * sizes.screenMargin;
  return {
    topInset: insets.top,
    contentWidth,
    columnStyle: { paddingHorizontal: (width - contentWidth) / 2 },
  };
}
