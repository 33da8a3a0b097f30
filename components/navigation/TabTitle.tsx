import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useLayout } from '@/components/ui/useLayout';
import { sizes, spacing } from '@/theme';

interface TabTitleProps {
  title: string;
  /** A button at the end of the line. */
  children?: ReactNode;
}

export function TabTitle({ title, children }: TabTitleProps): ReactElement {
  const { isPhoneLandscape } = useLayout();
  return (
    <View style={[styles.row, isPhoneLandscape && styles.compact]}>
      <Text role="heading" preset="title" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.lg,
  },
  compact: { marginTop: spacing.sm },
  title: { flex: 1 },
});
