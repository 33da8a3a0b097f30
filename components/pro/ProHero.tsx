import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Sky } from '@/components/sky/Sky';
import { useLayout } from '@/components/ui/useLayout';
import { clamp } from '@/domain/math';
import { createLayer } from '@/domain/sound';
import { useAppStore } from '@/hooks/useRuntime';
import { applyOpacity, colors, spacing } from '@/theme';

const TEXT_AND_BUTTONS_HEIGHT = 464;
const BANNER_HEIGHT = 60;
const MIN_HEIGHT = 116;
const MAX_HEIGHT = 320;
const LANDSCAPE_SKY_HEIGHT = 220;
const HERO_LAYERS = [createLayer('green'), createLayer('train')];
const FADE_COLORS = [applyOpacity(colors.background, 0), colors.background] as const;

/** The picture at the top of the Pro sheet. It takes the height that the text usually leaves. */
export function ProHero(): ReactElement {
  const isForeground = useAppStore('device', (device) => device.isForeground);
  const hasOutcome = useAppStore('purchase', ({ outcome }) => outcome !== null);
  const { height, isPhoneLandscape } = useLayout();
  const insets = useSafeAreaInsets();
  const freeHeight = height - insets.top - insets.bottom - TEXT_AND_BUTTONS_HEIGHT;
  const skyHeight = isPhoneLandscape
    ? LANDSCAPE_SKY_HEIGHT
    : clamp(freeHeight, MIN_HEIGHT, MAX_HEIGHT);
  // The outcome's banner crops the picture. Resizing would compose the sky again.
  const visibleHeight = clamp(freeHeight - (hasOutcome ? BANNER_HEIGHT : 0), MIN_HEIGHT, skyHeight);
  return (
    <View style={[styles.hero, { height: visibleHeight }]}>
      <View style={{ height: skyHeight }}>
        <Sky layers={HERO_LAYERS} isPlaying isVisible={isForeground} />
      </View>
      <LinearGradient colors={FADE_COLORS} style={styles.fade} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { marginBottom: -spacing.xl, overflow: 'hidden' },
  fade: { position: 'absolute', start: 0, end: 0, bottom: -1, height: '30%' },
});
