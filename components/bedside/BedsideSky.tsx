import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { LiveSky } from '@/components/navigation/LiveSky';

const SKY_OPACITY = 0.2;
const COLOR_CHANGE_MS = 3000;

/**
 * The current sky at `SKY_OPACITY` on `background`. A veil above the sky gives the same pixels as
 * a translucent sky, without compositing its layers offscreen.
 */
export function BedsideSky({ background }: { background: string }): ReactElement {
  const isFocused = useIsFocused();
  return (
    <View style={styles.root}>
      <View style={styles.picture}>
        <LiveSky isInView={isFocused} isDescribed={false} isPanned={false} />
      </View>
      <Animated.View
        testID="bedside-background"
        style={[
          styles.veil,
          {
            backgroundColor: background,
            transitionProperty: 'backgroundColor',
            transitionDuration: COLOR_CHANGE_MS,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  // The landscape sinks into the room that it leaves for Now's controls, clear of the clock.
  picture: { ...StyleSheet.absoluteFill, bottom: '-12%' },
  veil: { ...StyleSheet.absoluteFill, opacity: 1 - SKY_OPACITY },
});
