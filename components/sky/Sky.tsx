import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { Subscribe } from '@/domain/events';
import type { Layer, SoundEvent } from '@/domain/sound';

import { Crossfade } from './Crossfade';
import { NIGHT_BLACK } from './geometry/paint';
import type { Size } from './picture/stage';
import { useSkyClock } from './useSkyClock';

interface SkyProps {
  layers: readonly Layer[];
  /** While paused, the sky drifts more slowly. */
  isPlaying: boolean;
  /** False stops all animation. */
  isVisible: boolean;
  /** True during a slider drag: only opacities and a tint change, and release redraws. */
  isAdjusting?: boolean;
  /** Delivers each event as its block starts to play. Keep its identity stable. */
  subscribeToSoundEvents?: Subscribe<SoundEvent>;
  /** Describes the picture. Without it, screen readers skip the sky. */
  accessibilityLabel?: string;
}

/** The animated landscape of a mix. It fills its parent and is composed for the parent's size. */
export function Sky({
  layers,
  isPlaying,
  isVisible,
  isAdjusting = false,
  subscribeToSoundEvents,
  accessibilityLabel,
}: SkyProps): ReactElement {
  const [size, setSize] = useState<Size>();
  const clock = useSkyClock({ isPlaying, isVisible, subscribeToSoundEvents });

  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const [width, height] = [Math.ceil(layout.width), Math.ceil(layout.height)];
    // A hidden screen may report an empty layout. The picture is kept for its return.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  const accessibilityProps = accessibilityLabel
    ? ({ accessible: true, role: 'img', 'aria-label': accessibilityLabel } as const)
    : { 'aria-hidden': true };
  return (
    <View
      testID="sky"
      style={[styles.sky, { direction: 'ltr' }]}
      onLayout={updateSize}
      {...accessibilityProps}
    >
      {size && (
        <Crossfade
          key={`${size.width}x${size.height}`}
          layers={layers}
          size={size}
          clock={clock}
          isAdjusting={isAdjusting}
          isVisible={isVisible}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    pointerEvents: 'none',

    backgroundColor: NIGHT_BLACK,
  },
});
