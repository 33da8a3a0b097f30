import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { CountdownRing } from '@/components/player/CountdownRing';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useIsPlaying } from '@/hooks/useActiveMix';
import { usePlayActions } from '@/hooks/usePlayActions';
import { applyOpacity, colors, durationsMs, radii } from '@/theme';

const ICON_SIZE_RATIO = 0.44;
/** A triangle looks centred when it sits a little towards its tip. */
const PLAY_ICON_OFFSET = 3;

/** Bright blue while it waits to be found in the dark, and dim glass once sound plays. */
export function PlayButton({ size }: { size: number }): ReactElement {
  const { t } = useTranslation();
  const isPlaying = useIsPlaying();
  const { togglePlayback } = usePlayActions();
  return (
    <Touchable
      aria-label={isPlaying ? t('common.pause') : t('common.play')}
      onPress={togglePlayback}
      style={[styles.button, { width: size, height: size }]}
    >
      <View style={styles.glass} />
      <Animated.View
        style={[
          styles.glow,
          {
            opacity: isPlaying ? 0 : 1,
            transitionProperty: 'opacity',
            transitionDuration: durationsMs.standard,
          },
        ]}
      >
        <LinearGradient colors={[colors.primary, colors.primaryShade]} style={styles.fill} />
      </Animated.View>
      <View style={!isPlaying && styles.playIcon}>
        <Icon
          name={isPlaying ? 'pause' : 'play'}
          size={Math.round(size * ICON_SIZE_RATIO)}
          color={isPlaying ? colors.text : colors.onPrimary}
        />
      </View>
      <CountdownRing size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  glass: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.handle,
    backgroundColor: colors.glass,
  },
  glow: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.pill,
    boxShadow: `0 4px 36px ${applyOpacity(colors.primary, 0.4)}`,
  },
  fill: { flex: 1, borderRadius: radii.pill },
  playIcon: { transform: [{ translateX: PLAY_ICON_OFFSET }] },
});
