import { Children, createContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

/** A row stretches its buttons, so they need less padding and wrap later. */
export const IsInButtonRowContext = createContext(false);

/** Puts buttons side by side, and stacks them when their labels do not fit on one line. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <IsInButtonRowContext value>
        {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
      </IsInButtonRowContext>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
