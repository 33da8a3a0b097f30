import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '@/theme';

interface PanelProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A padded glass card. */
export function Panel({ children, style }: PanelProps): ReactElement {
  return <View style={[styles.panel, style]}>{children}</View>;
}

/** A glass card of rows, with a divider between each two. */
export function RowGroup({ children, style }: PanelProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Panel style={[styles.rowGroup, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Panel>
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  panel: {
    padding: spacing.lg,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  rowGroup: { paddingVertical: 0 },
  divider: { height: 1, backgroundColor: colors.divider },
});
