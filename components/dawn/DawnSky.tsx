import { useIsFocused } from 'expo-router';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Sky } from '@/components/sky/Sky';
import { useLayout } from '@/components/ui/useLayout';
import { blendPalette } from '@/domain/skyPalette';
import { createLayer } from '@/domain/sound';
import { useAppStore } from '@/hooks/useRuntime';
import { applyOpacity, colors, durationsMs } from '@/theme';

const BIRDSONG_LAYERS = [createLayer('birdsong')];
const ZENITH_COLOR = blendPalette(BIRDSONG_LAYERS).zenith;
/** A clock is taller than the mix name that the landscape leaves room for. */
const CLOCK_CLEARANCE = 56;
const EDGE_FADE_HEIGHT = 120;

interface DawnSkyProps {
  /** The opacity of a dark veil over the picture, 0 to 1. */
  dimming: number;
  /** Raises the shore by this many points from its position on Now. It may be negative. */
  shoreOffset: number;
}

/** The birdsong landscape, below a clear patch of sky for a clock. */
export function DawnSky({ dimming, shoreOffset }: DawnSkyProps): ReactElement {
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { isPhoneLandscape } = useLayout();
  const isForeground = useAppStore('device', (device) => device.isForeground);
  const margins = { marginTop: insets.top + CLOCK_CLEARANCE, marginBottom: shoreOffset };
  return (
    <View style={styles.root}>
      <View style={styles.zenith} />
      <View style={[styles.picture, !isPhoneLandscape && margins]}>
        <Sky layers={BIRDSONG_LAYERS} isPlaying isVisible={isFocused && isForeground} />
        <LinearGradient
          colors={[ZENITH_COLOR, applyOpacity(ZENITH_COLOR, 0)]}
          style={styles.edgeFade}
        />
        <LinearGradient
          colors={[applyOpacity(colors.ground, 0), colors.ground]}
          style={styles.edgeFade}
        />
      </View>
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
  root: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    backgroundColor: colors.ground,
    pointerEvents: 'none',
  },
  zenith: { ...StyleSheet.absoluteFill, bottom: '50%', backgroundColor: ZENITH_COLOR },
  picture: { flex: 1, justifyContent: 'space-between' },
  edgeFade: { height: EDGE_FADE_HEIGHT },
});
