import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsRightToLeft } from '@/components/ui/TextLocale';
import { colors, durationsMs, radii, spacing } from '@/theme';

const ACTIVATION_DISTANCE = 12;
const REMOVAL_DISTANCE = 96;
const EXIT_DISTANCE = 600;

interface SwipeToRemoveProps {
  isEnabled: boolean;
  onRemove: () => void;
  /** The card. It fills this view, above the area that takes the swipe. */
  children: ReactNode;
}

/**
 * A swipe towards the start edge removes the card. The gesture is attached to a sibling behind the
 * card's content, so a touch that begins on a slider or a button never reaches it. Other content
 * must set `pointerEvents` to let touches through.
 */
export function SwipeToRemove({ isEnabled, onRemove, children }: SwipeToRemoveProps): ReactElement {
  const { t } = useTranslation();
  const sign = useIsRightToLeft() ? 1 : -1;
  const distance = useSharedValue(0);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .enabled(isEnabled)
        .activeOffsetX(sign * ACTIVATION_DISTANCE)
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onUpdate(({ translationX }) => distance.set(Math.max(0, sign * translationX)))
        .onEnd((_event, isCompleted) => {
          const timing = { duration: durationsMs.quick };
          if (isCompleted && distance.get() > REMOVAL_DISTANCE) {
            distance.set(withTiming(EXIT_DISTANCE, timing, () => scheduleOnRN(onRemove)));
          } else {
            distance.set(withTiming(0, timing));
          }
        }),
    [distance, isEnabled, onRemove, sign],
  );
  const cardStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: sign * distance.get() }],
  }));
  const actionStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, distance.get() / REMOVAL_DISTANCE),
  }));

  return (
    <View>
      <Animated.View aria-hidden style={[styles.action, actionStyle]}>
        <View style={styles.actionContent}>
          <Icon name="trash-outline" color={colors.danger} />
          <Text preset="small" color={colors.danger} maxFontSizeMultiplier={1.2} isCentered>
            {t('mixer.remove')}
          </Text>
        </View>
      </Animated.View>
      <Animated.View style={[styles.card, cardStyle]}>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View collapsable={false} style={StyleSheet.absoluteFill} />
        </GestureDetector>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  action: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.dangerTint,
  },
  actionContent: { width: REMOVAL_DISTANCE, alignItems: 'center', gap: spacing.xs },
  card: {
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
