import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MixThumbnail } from '@/components/sky/Thumbnails';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useActiveMixNames, useIsPlaying } from '@/hooks/useActiveMix';
import { useActiveSelection } from '@/hooks/useActiveSelection';
import { usePreviewEndMs, useTimerEndMs } from '@/hooks/useCountdowns';
import { usePlayActions } from '@/hooks/usePlayActions';
import { useAppStore } from '@/hooks/useRuntime';
import { colors, radii, sizes, spacing } from '@/theme';

import { Countdown } from './Countdown';
import { CountdownRing } from './CountdownRing';
import { PictureFrame } from './PictureFrame';

const THUMBNAIL_SIZE = 46;
/** The bar is always on screen, so its two lines grow less than other text. */
const MAX_TEXT_SCALE = 1.3;
const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_TEXT_SCALE };

/** A list leaves this much room at its end for the bar that floats over it. */
export const MINI_PLAYER_CLEARANCE = 96;

export function MiniPlayer(): ReactElement | null {
  const { t } = useTranslation();
  const { name, soundNames } = useActiveMixNames();
  const { togglePlayback } = usePlayActions();
  const isPlaying = useIsPlaying();
  const previewEndMs = usePreviewEndMs();
  const timerEndMs = useTimerEndMs();
  const isMixerOpen = useAppStore('player', (player) => player.isMixerOpen);
  // The Mixer hides the tabs, and its sliders would redraw the thumbnail on every event.
  if (isMixerOpen) return null;

  const endMs = previewEndMs ?? timerEndMs;
  const status = isPlaying ? t('player.playing') : t('player.paused');
  const description = soundNames === name ? status : soundNames;
  const detail = previewEndMs === null ? description : t('now.previewTitle');
  return (
    <View style={styles.dock}>
      <View style={styles.bar}>
        <Touchable
          aria-label={`${name}, ${detail}`}
          accessibilityHint={t('player.openNow')}
          onPress={() => router.navigate('/')}
          style={styles.link}
        >
          <ActiveThumbnail />
          <View style={styles.text}>
            <Text preset="label" {...LINE_PROPS}>
              {name}
            </Text>
            <View style={styles.detailLine}>
              <Text
                preset="caption"
                color={colors.textSecondary}
                {...LINE_PROPS}
                style={styles.detail}
              >
                {detail}
              </Text>
              {endMs !== null && (
                <Text
                  style={styles.countdown}
                  preset="caption"
                  color={colors.warm}
                  isTabular
                  maxFontSizeMultiplier={MAX_TEXT_SCALE}
                >
                  <Countdown endMs={endMs} />
                </Text>
              )}
            </View>
          </View>
        </Touchable>
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? t('common.pause') : t('common.play')}
          onPress={togglePlayback}
        >
          <CountdownRing size={sizes.touchTarget} strokeWidth={2} />
        </IconButton>
      </View>
    </View>
  );
}

function ActiveThumbnail(): ReactElement {
  const { layers } = useActiveSelection();
  return (
    <PictureFrame radius={radii.sm} style={styles.thumbnail}>
      <MixThumbnail layers={layers} style={StyleSheet.absoluteFill} />
    </PictureFrame>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingEnd: spacing.sm + 2,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceHighest,
    boxShadow: `0 6px 24px ${colors.scrim}`,
  },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  text: { flex: 1 },
  detailLine: { flexDirection: 'row', gap: spacing.sm },
  detail: { flexShrink: 1 },
  countdown: { flexShrink: 0 },
});
