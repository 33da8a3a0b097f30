import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/components/ui/useLayout';
import { useIsPlaying } from '@/hooks/useActiveMix';
import { usePlayActions } from '@/hooks/usePlayActions';
import { useAppStore, useControllers } from '@/hooks/useRuntime';
import { applyOpacity, radii, sizes, spacing } from '@/theme';
import type { BedsideTheme } from '@/theme/night';

import { HoldToExit } from './HoldToExit';
import { PlaybackSummary } from './PlaybackSummary';
import { StripSliders } from './StripSliders';

const PLAY_BUTTON_SIZE = 56;
const SECONDS_GLYPH = ':00';

interface ControlStripProps {
  theme: BedsideTheme;
  /** Called on each touch, to keep the strip visible. */
  onInteraction: () => void;
}

export function ControlStrip({ theme, onInteraction }: ControlStripProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const { bedside } = useControllers();
  const { togglePlayback } = usePlayActions();
  const isPlaying = useIsPlaying();
  const showSeconds = useAppStore('bedside', (settings) => settings.showSeconds);
  const color = theme.content;
  const outline = { borderColor: applyOpacity(color, 0.2) };
  const fill = { backgroundColor: applyOpacity(color, 0.18) };

  function observeTouchStart(): boolean {
    onInteraction();
    return false;
  }

  return (
    <View
      onStartShouldSetResponderCapture={observeTouchStart}
      onTouchMove={onInteraction}
      style={[styles.strip, outline, { backgroundColor: applyOpacity(theme.background, 0.8) }]}
    >
      {isLargeText && (
        <View style={styles.row}>
          <PlaybackSummary color={color} />
        </View>
      )}
      <View style={styles.row}>
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? t('common.pause') : t('common.play')}
          variant="plain"
          size={PLAY_BUTTON_SIZE}
          color={color}
          onPress={togglePlayback}
          style={fill}
        />
        {isLargeText ? <View style={styles.spacer} /> : <PlaybackSummary color={color} />}
        <IconButton
          icon="timer-outline"
          label={t('timer.title')}
          variant="plain"
          color={color}
          onPress={() => router.navigate('/timer')}
          style={outline}
        />
        <Touchable
          role="switch"
          aria-label={t('bedside.showSeconds')}
          aria-checked={showSeconds}
          onPress={() => bedside.setShowSeconds(!showSeconds)}
          style={[styles.secondsButton, outline, showSeconds && [fill, { borderColor: color }]]}
        >
          <Text preset="small" color={color} style={styles.secondsGlyph}>
            {SECONDS_GLYPH}
          </Text>
        </Touchable>
      </View>
      <StripSliders color={color} />
      <HoldToExit color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.xs, padding: spacing.md, borderRadius: radii.lg, borderWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  spacer: { flex: 1 },
  secondsButton: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  secondsGlyph: { writingDirection: 'ltr' },
});
