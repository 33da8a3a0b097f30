import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '@/theme';

import { Text } from './Text';
import { DirectionView } from './TextLocale';
import { useIsEntering } from './useIsEntering';
import { useIsUncovered } from './useIsUncovered';

const MAX_WIDTH = 400;

interface DialogProps {
  title: string;
  message?: string;
  /** Called for Back and Escape, and for a tap outside unless `hasUnsavedInput` is set. */
  onClose: () => void;
  hasUnsavedInput?: boolean;
  /** The fields and the buttons. One of the buttons must close the dialog. */
  children: ReactNode;
}

/** A centred dialog, open while it is mounted. It moves clear of the keyboard and scrolls. */
export function Dialog({
  title,
  message,
  onClose,
  hasUnsavedInput = false,
  children,
}: DialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isEntering = useIsEntering();
  // A native modal covers every screen, so it gives way to one that opens above it: the alarm's.
  const isUncovered = useIsUncovered();
  return (
    <Modal
      visible={isUncovered}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <DirectionView>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingTop: insets.top + spacing.lg, paddingBottom: insets.bottom + spacing.lg },
            ]}
          >
            <View onAccessibilityEscape={onClose} style={styles.card}>
              <View style={styles.header}>
                <Text role="heading" preset="heading">
                  {title}
                </Text>
                {message !== undefined && <Text color={colors.textSecondary}>{message}</Text>}
              </View>
              {children}
            </View>
            <Pressable
              aria-hidden
              disabled={hasUnsavedInput || isEntering}
              tabIndex={-1}
              onPress={onClose}
              style={StyleSheet.absoluteFill}
            />
          </ScrollView>
        </KeyboardAvoidingView>
      </DirectionView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  card: {
    zIndex: 1,
    width: '100%',
    maxWidth: MAX_WIDTH,
    gap: spacing.xl,
    padding: spacing.xxl,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  header: { gap: spacing.sm },
});
