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

const TEXT_AND_BUTTONS_HEIGHT = 476;
const MIN_HEIGHT = 104;
const MAX_HEIGHT = 320;
const HERO_LAYERS = [createLayer('green'), createLayer('train')];
const FADE_COLORS = [applyOpacity(colors.background, 0), colors.background] as const;

/** The picture at the top of the Pro sheet. It takes the height that the text usually leaves. */
export function ProHero(): ReactElement {
  const isForeground = useAppStore('device', (device) => device.isForeground);
  const { height } = useLayout();
  const insets = useSafeAreaInsets();
  const freeHeight = height - insets.top - insets.bottom - TEXT_AND_BUTTONS_HEIGHT;
  return (
    <View style={[styles.hero, { height: clamp(freeHeight, MIN_HEIGHT, MAX_HEIGHT) }]}>
      <Sky layers={HERO_LAYERS} isPlaying isVisible={isForeground} />
      <LinearGradient colors={FADE_COLORS} style={styles.fade} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { marginBottom: -spacing.xl, overflow: 'hidden' },
  fade: { position: 'absolute', start: 0, end: 0, bottom: -1, height: '30%' },
});
