import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { applyOpacity, colors, sizes, spacing } from '@/theme';

const FADE_HEIGHT = 72;
const SCRIM_COLOR = applyOpacity(colors.ground, 0.8);

interface SkyMessageProps {
  title: string;
  message: string;
  /** Shown at the top of the screen. */
  header?: ReactNode;
  bottomPadding?: number;
  /** Shown above the title. */
  badge?: ReactNode;
  /** The button that says what to do next. */
  children: ReactNode;
}

/** An empty state at the foot of the landscape, on a scrim that keeps it readable over any sky. */
export function SkyMessage({
  title,
  message,
  header,
  bottomPadding = spacing.xxxl,
  badge,
  children,
}: SkyMessageProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.scrollContent}>
      <View style={styles.header}>{header}</View>
      <LinearGradient colors={[applyOpacity(colors.ground, 0), SCRIM_COLOR]} style={styles.fade} />
      <View style={[styles.scrim, { paddingBottom: bottomPadding }]}>
        <View style={styles.column}>
          {badge}
          <Text role="heading" preset="heading" isCentered>
            {title}
          </Text>
          <Text color={colors.textSecondary} isCentered style={styles.message}>
            {message}
          </Text>
          {children}
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  header: { flexGrow: 1 },
  fade: { height: FADE_HEIGHT },
  scrim: {
    alignItems: 'center',
    paddingHorizontal: sizes.screenMargin,
    backgroundColor: SCRIM_COLOR,
  },
  column: { width: '100%', maxWidth: 400, alignItems: 'center', gap: spacing.sm },
  message: { marginBottom: spacing.md },
});
