import type { ViewStyle } from 'react-native';

import { colors, radii, spacing } from '@/theme';

/** The glass capsule that backs each control and note on the landscape. */
export const PILL_STYLE: ViewStyle = {
  minHeight: 48,
  maxWidth: '100%',
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  gap: spacing.sm,
  paddingHorizontal: spacing.lg,
  borderRadius: radii.md,
  borderWidth: 1,
  borderColor: colors.border,
  backgroundColor: colors.glass,
};
