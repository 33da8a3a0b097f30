import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useHaptics } from '@/hooks/useHaptics';
import { useControllers } from '@/hooks/useRuntime';
import { applyOpacity, durationsMs, radii, sizes, spacing } from '@/theme';

import { createActivationProps } from './createActivationProps';

const HOLD_DURATION_MS = 2000;

/**
 * Fills while it is held, and ends bedside mode when full. It keeps its own timeout because
 * `onLongPress` is cancelled, with no event, when the finger drifts by 10 points.
 */
export function HoldToExit({ color }: { color: string }): ReactElement {
  const { t } = useTranslation();
  const { bedside } = useControllers();
  const playHaptic = useHaptics();
  const [isHeld, setIsHeld] = useState(false);

  useEffect(() => {
    if (!isHeld) return;
    const timeoutId = setTimeout(() => {
      playHaptic('success');
      bedside.exitBedside();
    }, HOLD_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [bedside, isHeld, playHaptic]);

  return (
    <Pressable
      role="button"
      {...createActivationProps(t('bedside.exit'), bedside.exitBedside)}
      onPressIn={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={[styles.button, { borderColor: applyOpacity(color, isHeld ? 0.8 : 0.2) }]}
    >
      <Animated.View
        style={[
          styles.progress,
          {
            width: isHeld ? '100%' : '0%',
            backgroundColor: applyOpacity(color, 0.3),
            transitionProperty: 'width',
            transitionTimingFunction: 'linear',
            transitionDuration: isHeld ? HOLD_DURATION_MS : durationsMs.quick,
          },
        ]}
      />
      <View style={styles.content}>
        <Icon name="close" size={18} color={color} />
        <Text preset="caption" color={color} selectable={false} style={styles.label}>
          {t('bedside.holdToExit')}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    overflow: 'hidden',
  },
  progress: { position: 'absolute', top: 0, bottom: 0, start: 0 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
});
