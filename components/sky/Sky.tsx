import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Subscribe } from '@/domain/events';
import { blendPalette } from '@/domain/skyPalette';
import type { Layer, SoundEvent } from '@/domain/sound';

interface SkyProps {
  layers: readonly Layer[];
  isPlaying: boolean;
  isVisible: boolean;
  isAdjusting?: boolean;
  subscribeToSoundEvents?: Subscribe<SoundEvent>;
  accessibilityLabel?: string;
}

export function Sky({ layers, accessibilityLabel }: SkyProps): ReactElement {
  const { zenith, upperSky, lowerSky, horizon } = blendPalette(layers);
  return (
    <LinearGradient
      colors={[zenith, upperSky, lowerSky, horizon, zenith, zenith]}
      style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}
      {...(accessibilityLabel
        ? { accessible: true, role: 'img', 'aria-label': accessibilityLabel }
        : { 'aria-hidden': true })}
    />
  );
}
