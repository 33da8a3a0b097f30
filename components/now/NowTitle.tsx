import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useActiveMixNames, useIsPlaying } from '@/hooks/useActiveMix';
import { useAppStore } from '@/hooks/useRuntime';
import { colors, spacing } from '@/theme';

/** A longer name is set smaller, so that it leaves the sky in view. */
const SHORT_NAME_MAX_LENGTH = 22;
/** The sky darkens this much of itself for the title. Below it a moon can be behind the text. */
const SKY_SCRIM_HEIGHT = 84;

export function NowTitle(): ReactElement {
  const { t } = useTranslation();
  const { name, soundNames } = useActiveMixNames();
  const isPlaying = useIsPlaying();
  const status = isPlaying ? t('player.playing') : t('now.lastMix');
  const [height, setHeight] = useState(0);
  const isBelowNotice = useAppStore('notice', ({ notices }) => notices.length > 0);
  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} style={styles.title}>
      {(isBelowNotice || height > SKY_SCRIM_HEIGHT) && <View style={styles.backing} />}
      <Text
        preset="overline"
        color={colors.textOnSky}
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
      >
        {soundNames === name ? status : soundNames}
      </Text>
      <Text
        role="heading"
        preset={name.length > SHORT_NAME_MAX_LENGTH ? 'heading' : 'display'}
        isCentered
      >
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { gap: spacing.xxs },
  // A scrim with soft edges, dark enough for the name to stay legible over a moon.
  backing: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.scrim,
    boxShadow: `0 0 32px 32px ${colors.scrim}`,
  },
});
