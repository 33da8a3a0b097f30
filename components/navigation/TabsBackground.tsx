import { useSegments } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Backdrop } from '@/components/ui/Backdrop';
import { useAppStore } from '@/hooks/useRuntime';
import { colors, durationsMs } from '@/theme';

import { LiveSky } from './LiveSky';
import { NoticeBanner } from './NoticeBanner';

/** These sheets open over the bare sky. Any other route leaves little or none of it in view. */
const SKY_SHEET_ROUTES = ['mixer', 'add-sound', 'timer'];
const FADE_STYLE = {
  transitionProperty: 'opacity',
  transitionDuration: durationsMs.quick,
} as const;

interface TabsBackgroundProps {
  tabName: string;
  children: ReactNode;
}

/** One sky that persists behind the tabs. Lists cover it; some sheets clear the tabs off it. */
export function TabsBackground({ tabName, children }: TabsBackgroundProps): ReactElement {
  const [topRouteName = '(tabs)'] = useSegments();
  const isMixerOpen = useAppStore('player', (player) => player.isMixerOpen);
  const hasMixes = useAppStore('library', ({ mixes }) => mixes.length > 0);
  const areTabsHidden = isMixerOpen || SKY_SHEET_ROUTES.includes(topRouteName);
  const isSkyUncovered = areTabsHidden || tabName === 'index' || (tabName === 'mixes' && !hasMixes);
  return (
    <View style={styles.root}>
      <LiveSky
        isInView={
          topRouteName === '(tabs)' ? isSkyUncovered : SKY_SHEET_ROUTES.includes(topRouteName)
        }
        isDescribed={tabName === 'index'}
        isPanned={isMixerOpen}
      />
      <Animated.View style={[styles.cover, FADE_STYLE, { opacity: isSkyUncovered ? 0 : 1 }]}>
        <Backdrop />
      </Animated.View>
      <Animated.View style={[styles.content, FADE_STYLE, { opacity: areTabsHidden ? 0 : 1 }]}>
        <NoticeBanner />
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
