import { useIsFocused } from 'expo-router';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Sky } from '@/components/sky/Sky';
import { createLayer } from '@/domain/sound';
import { useAppStore } from '@/hooks/useRuntime';
import { applyOpacity, colors, durationsMs } from '@/theme';

const BIRDSONG_LAYERS = [createLayer('birdsong')];
const CLOCK_SCRIM_COLORS = [
  applyOpacity(colors.ground, 0.35),
  applyOpacity(colors.ground, 0.3),
  applyOpacity(colors.ground, 0),
] as const;

interface DawnSkyProps {
  /** The opacity of a dark veil over the picture, 0 to 1. */
  dimming: number;
  /** Raises the landscape by this many points, above controls that need more room than Now's. */
  bottomInset?: number;
}

/** The birdsong landscape, darkened at the top for a clock. */
export function DawnSky({ dimming, bottomInset = 0 }: DawnSkyProps): ReactElement {
  const isFocused = useIsFocused();
  const isForeground = useAppStore('device', (device) => device.isForeground);
  return (
    <View style={styles.root}>
      <View style={[styles.picture, { marginBottom: bottomInset }]}>
        <Sky layers={BIRDSONG_LAYERS} isPlaying isVisible={isFocused && isForeground} />
      </View>
      <LinearGradient
        colors={CLOCK_SCRIM_COLORS}
        locations={[0, 0.26, 0.42]}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        style={[
          styles.root,
          { opacity: dimming, transitionProperty: 'opacity', transitionDuration: durationsMs.slow },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { ...StyleSheet.absoluteFill, backgroundColor: colors.ground, pointerEvents: 'none' },
  picture: { flex: 1, overflow: 'hidden' },
});
