import { useSegments } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Backdrop } from '@/components/ui/Backdrop';
import { useAppStore } from '@/hooks/useRuntime';
import { colors, durationsMs } from '@/theme';

import { LiveSky } from './LiveSky';

/** With any other route on top, little or none of the sky is in view. */
const ROUTES_SHOWING_SKY = ['(tabs)', 'mixer', 'add-sound', 'timer'];
const FADE_STYLE = {
  transitionProperty: 'opacity',
  transitionDuration: durationsMs.quick,
} as const;

interface TabsBackgroundProps {
  tabName: string;
  children: ReactNode;
}

/** One sky that persists behind the tabs. Lists cover it; the Mixer clears everything off it. */
export function TabsBackground({ tabName, children }: TabsBackgroundProps): ReactElement {
  const [topRouteName = '(tabs)'] = useSegments();
  const isMixerOpen = useAppStore('player', (player) => player.isMixerOpen);
  const hasMixes = useAppStore('library', ({ mixes }) => mixes.length > 0);
  const isSkyUncovered = isMixerOpen || tabName === 'index' || (tabName === 'mixes' && !hasMixes);
  return (
    <View style={styles.root}>
      <LiveSky
        isInView={isSkyUncovered && ROUTES_SHOWING_SKY.includes(topRouteName)}
        isDescribed={tabName === 'index'}
        isPanned={isMixerOpen}
      />
      <Animated.View style={[styles.cover, FADE_STYLE, { opacity: isSkyUncovered ? 0 : 1 }]}>
        <Backdrop />
      </Animated.View>
      <Animated.View style={[styles.content, FADE_STYLE, { opacity: isMixerOpen ? 0 : 1 }]}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.ground },
  cover: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  content: { flex: 1 },
});
