import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useIsEntering } from './useIsEntering';
import { useLayout } from './useLayout';
import { useSheetMotion } from './useSheetMotion';

const FULL_HEIGHT = 900;
/** The header does not scroll, so it grows less than the content. */
const MAX_SUBTITLE_SCALE = 1.4;

interface SheetProps {
  title: string;
  subtitle?: string;
  /** A picture in place of the title row. `title` still names the sheet. */
  hero?: ReactNode;
  /** Pinned below the scrolling content, unless the screen is too short for that. */
  footer?: ReactNode;
  /** Pins the footer on a short screen too. */
  isFooterPinned?: boolean;
  /** Keeps the height of a phone's screen, so that changing content does not move the sheet. */
  isFullHeight?: boolean;
  /** The share of the screen's height that the sheet may take, when the screen is not short. */
  maxHeightFraction?: number;
  maxWidth?: number;
  /** Leaves the screen behind undimmed. */
  isScrimClear?: boolean;
  children: ReactNode;
}

/**
 * The content of a `transparentModal` route. A drag, the scrim, the close button and Back leave
 * the route; so does `useCloseScreen`.
 */
export function Sheet({
  title,
  subtitle,
  hero,
  footer,
  isFooterPinned = false,
  isFullHeight = false,
  maxHeightFraction = 1,
  maxWidth = sizes.maxContentWidth,
  isScrimClear = false,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height, isShort } = useLayout();
  const hasPinnedFooter = Boolean(footer) && (isFooterPinned || !isShort);
  const bottomInsetStyle = { marginBottom: insets.bottom };
  const isEntering = useIsEntering();
  const { offset, dragGesture, dismissSheet } = useSheetMotion();
  const sheetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / height }));

  return (
    <View style={[styles.root, { paddingTop: insets.top + spacing.sm }]}>
      {!isScrimClear && <Animated.View style={[styles.scrim, scrimStyle]} />}
      <Pressable aria-hidden tabIndex={-1} onPress={dismissSheet} style={StyleSheet.absoluteFill} />
      <Animated.View
        role="dialog"
        aria-modal
        accessibilityViewIsModal
        aria-label={title}
        onAccessibilityEscape={dismissSheet}
        style={[
          styles.sheet,
          { maxWidth },
          isFullHeight && { height: FULL_HEIGHT },
          !isShort && { maxHeight: height * maxHeightFraction },
          sheetStyle,
        ]}
      >
        {!hero && (
          <LinearGradient
            colors={[colors.surfaceRaised, colors.background]}
            style={StyleSheet.absoluteFill}
          />
        )}
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={[styles.header, hero ? styles.floatingHeader : null]}>
            <View style={styles.handle} />
            <View style={styles.titleRow}>
              <View style={styles.titles}>
                {!hero && (
                  <Text role="heading" preset="heading">
                    {title}
                  </Text>
                )}
                {subtitle !== undefined && (
                  <Text
                    preset="caption"
                    color={colors.textSecondary}
                    maxFontSizeMultiplier={MAX_SUBTITLE_SCALE}
                  >
                    {subtitle}
                  </Text>
                )}
              </View>
              <IconButton
                icon="close"
                variant={hero ? 'glass' : 'outlined'}
                label={t('common.close')}
                onPress={dismissSheet}
              />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          indicatorStyle="white"
          tabIndex={0}
          contentContainerStyle={styles.scrollContent}
        >
          {hero}
          <View style={[styles.content, !hasPinnedFooter && bottomInsetStyle]}>
            {children}
            {!hasPinnedFooter && footer}
          </View>
        </ScrollView>
        {hasPinnedFooter && <View style={[styles.footer, bottomInsetStyle]}>{footer}</View>}
      </Animated.View>
      {isEntering && <View style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.border}`,
    overflow: 'hidden',
  },
  header: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.sm },
  floatingHeader: { position: 'absolute', top: 0, start: 0, end: 0, zIndex: 1 },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.handle,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: {
    gap: spacing.md,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
