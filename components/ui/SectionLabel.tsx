import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/theme';

import { Text } from './Text';

interface SectionLabelProps {
  label: string;
  /** The section's current value, shown at the end of the line. */
  value?: string;
}

export function SectionLabel({ label, value }: SectionLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text role="heading" preset="overline" color={colors.textSecondary} style={styles.label}>
        {label}
      </Text>
      {value !== undefined && (
        <Text preset="label" color={colors.selection} isTabular>
          {value}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.sm },
  label: { flex: 1 },
});
