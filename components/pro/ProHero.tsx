import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sky } from '@/components/sky/Sky';
import { createLayer } from '@/domain/sound';
import { useAppStore } from '@/hooks/useRuntime';
import { applyOpacity, colors, spacing } from '@/theme';

const HERO_LAYERS = [createLayer('green'), createLayer('train')];
const FADE_COLORS = [applyOpacity(colors.background, 0), colors.background] as const;

/** The picture at the top of the Pro sheet. It takes whatever height the text leaves. */
export function ProHero(): ReactElement {
  const isForeground = useAppStore('device', (device) => device.isForeground);
  return (
    <View style={styles.hero}>
      <Sky layers={HERO_LAYERS} isPlaying isVisible={isForeground} />
      <LinearGradient colors={FADE_COLORS} style={styles.fade} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, minHeight: 110, marginBottom: -spacing.xl, overflow: 'hidden' },
  fade: { position: 'absolute', start: 0, end: 0, bottom: -1, height: 64 },
});
