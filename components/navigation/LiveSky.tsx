import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Sky } from '@/components/sky/Sky';
import { useLayout } from '@/components/ui/useLayout';
import { applyBirdsong } from '@/domain/dawnRise';
import type { Layer, SoundId } from '@/domain/sound';
import { useIsPlaying } from '@/hooks/useActiveMix';
import { useActiveSelection } from '@/hooks/useActiveSelection';
import { useAppStore, useControllers } from '@/hooks/useRuntime';
import { listSoundNames } from '@/i18n/names';
import { durationsMs } from '@/theme';

/** The Mixer grows by one row for each layer, and the sky pans up by about as much. */
const PAN_POINTS_PER_LAYER = 110;
/** These sounds appear on the near shore, so their picture must pan further to stay in view. */
const SHORE_SOUND_IDS: SoundId[] = ['fire', 'crickets', 'stream'];
const MAX_SHORE_PAN_FRACTION = 0.39;
const MAX_SKY_PAN_FRACTION = 0.22;
const PAN_TIMING = { duration: durationsMs.slow, easing: Easing.out(Easing.cubic) };

interface LiveSkyProps {
  isInView: boolean;
  /** Offers the picture to screen readers. */
  isDescribed: boolean;
  isPanned: boolean;
}

function getPanDistance(layers: Layer[], screenHeight: number): number {
  const hasShoreSound = layers.some(({ soundId }) => SHORE_SOUND_IDS.includes(soundId));
  const maxFraction = hasShoreSound ? MAX_SHORE_PAN_FRACTION : MAX_SKY_PAN_FRACTION;
  return Math.min(layers.length * PAN_POINTS_PER_LAYER, screenHeight * maxFraction);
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
    <Animated.View style={[StyleSheet.absoluteFill, panStyle]}>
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
