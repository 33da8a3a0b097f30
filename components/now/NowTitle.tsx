import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useActiveMixNames, useIsPlaying } from '@/hooks/useActiveMix';
import { colors, spacing } from '@/theme';

/** A longer name is set smaller, so that it leaves the sky in view. */
const SHORT_NAME_MAX_LENGTH = 22;

export function NowTitle(): ReactElement {
  const { t } = useTranslation();
  const { name, soundNames } = useActiveMixNames();
  const isPlaying = useIsPlaying();
  const status = isPlaying ? t('player.playing') : t('now.lastMix');
  return (
    <View style={styles.title}>
      <Text
        preset="overline"
        color={colors.textOnSky}
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        style={styles.shadowed}
      >
        {soundNames === name ? status : soundNames}
      </Text>
      <Text
        role="heading"
        preset={name.length > SHORT_NAME_MAX_LENGTH ? 'heading' : 'display'}
        isCentered
        style={styles.shadowed}
      >
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { gap: spacing.xxs },
  // A notice or large text can push the name below the sky's own scrim.
  shadowed: {
    textShadowColor: colors.scrim,
    textShadowOffset: { width: 0, height: 0 },
    textShadowRadius: 8,
  },
});
