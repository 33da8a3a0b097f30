import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { estimateMixerHeight } from '@/components/mixer/mixerHeight';
import { Sky } from '@/components/sky/Sky';
import { useLayout } from '@/components/ui/useLayout';
import { applyBirdsong } from '@/domain/dawnRise';
import type { Layer, SoundId } from '@/domain/sound';
import { useIsPlaying } from '@/hooks/useActiveMix';
import { useActiveSelection } from '@/hooks/useActiveSelection';
import { useAppStore, useControllers } from '@/hooks/useRuntime';
import { listSoundNames } from '@/i18n/names';
import { durationsMs } from '@/theme';

/** The foot of the picture that lies behind Now's controls, and so may lie behind the Mixer. */
const GROUND_HEIGHT = 240;
/** These sounds appear on the near shore. Without one, the sky matters more and pans less. */
const SHORE_SOUND_IDS: SoundId[] = ['fire', 'crickets', 'stream'];
const MAX_SKY_PAN_FRACTION = 0.22;
const PAN_TIMING = { duration: durationsMs.slow, easing: Easing.out(Easing.cubic) };

interface LiveSkyProps {
  isInView: boolean;
  /** Offers the picture to screen readers. */
  isDescribed: boolean;
  isPanned: boolean;
}

function getPanDistance(layers: Layer[], screenHeight: number): number {
  const shoreDistance = Math.max(
    0,
    estimateMixerHeight(layers.length, screenHeight) - GROUND_HEIGHT,
  );
  const hasShoreSound = layers.some(({ soundId }) => SHORE_SOUND_IDS.includes(soundId));
  return hasShoreSound
    ? shoreDistance
    : Math.min(shoreDistance, screenHeight * MAX_SKY_PAN_FRACTION);
}

/** The sky of whatever is loaded into the player. */
export const LiveSky = memo(function LiveSky({
  isInView,
  isDescribed,
  isPanned,
}: LiveSkyProps): ReactElement {
  const { t } = useTranslation();
  const { output } = useControllers();
  const { height, isPhoneLandscape } = useLayout();
  const insets = useSafeAreaInsets();
  const selectedLayers = useActiveSelection().layers;
  const birdsong = useAppStore('wake', (wake) => wake.birdsong);
  const layers = useMemo(() => applyBirdsong(selectedLayers, birdsong), [selectedLayers, birdsong]);
  const isPlaying = useIsPlaying();
  const isAdjusting = useAppStore('player', (player) => player.isAdjusting);
  const isForeground = useAppStore('device', (device) => device.isForeground);

  const panDistance = isPanned && !isPhoneLandscape ? getPanDistance(layers, height) : 0;
  const panStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(-panDistance, PAN_TIMING) }],
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, { bottom: insets.bottom }, panStyle]}>
      <Sky
        layers={layers}
        isPlaying={isPlaying}
        isVisible={isInView && isForeground}
        isAdjusting={isAdjusting}
        subscribeToSoundEvents={output.subscribeToSoundEvents}
        accessibilityLabel={
          isDescribed ? t('now.skyLabel', { sounds: listSoundNames(t, layers) }) : undefined
        }
      />
    </Animated.View>
  );
});
