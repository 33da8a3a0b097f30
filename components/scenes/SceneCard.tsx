import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PictureFrame } from '@/components/player/PictureFrame';
import { TileBadge } from '@/components/player/TileBadge';
import { SceneThumbnail } from '@/components/sky/Thumbnails';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Scene } from '@/domain/sound';
import { getSceneName, listSoundNames } from '@/i18n/names';
import { applyOpacity, colors, radii, spacing } from '@/theme';

import { listShortSoundNames } from './shortSoundNames';

const HEIGHT_RATIO = 1.28;
const MAX_PICTURE_HEIGHT = 300;
const NARROW_CARD_WIDTH = 150;
const SCRIM_COLOR = applyOpacity(colors.ground, 0.66);

interface SceneCardProps {
  scene: Scene;
  width: number;
  isCurrent: boolean;
  isPlaying: boolean;
  isLocked: boolean;
  onPlay: (scene: Scene) => void;
}

export const SceneCard = memo(function SceneCard({
  scene,
  width,
  isCurrent,
  isPlaying,
  isLocked,
  onPlay,
}: SceneCardProps): ReactElement {
  const { t } = useTranslation();
  const name = getSceneName(t, scene);
  const label = `${name}, ${listSoundNames(t, scene.layers)}`;
  return (
    <Touchable
      aria-label={isLocked ? t('player.lockedLabel', { name: label }) : label}
      accessibilityHint={isLocked ? t('player.previewHint') : undefined}
      accessibilityState={{ selected: isCurrent }}
      onPress={() => onPlay(scene)}
      style={{ width }}
    >
      <PictureFrame
        radius={radii.md}
        ringColor={isCurrent ? colors.selection : undefined}
        style={[styles.frame, { minHeight: Math.min(width * HEIGHT_RATIO, MAX_PICTURE_HEIGHT) }]}
      >
        <SceneThumbnail sceneId={scene.id} style={StyleSheet.absoluteFill} />
        <View style={styles.spacer} />
        <LinearGradient
          colors={[applyOpacity(colors.ground, 0), SCRIM_COLOR]}
          style={styles.fade}
        />
        <View style={[styles.caption, width < NARROW_CARD_WIDTH && styles.narrowCaption]}>
          <Text preset="label">{name}</Text>
          <Text preset="caption" color={colors.textOnSky}>
            {listShortSoundNames(t, scene.layers)}
          </Text>
        </View>
        {(isLocked || isPlaying) && (
          <TileBadge kind={isLocked ? 'locked' : 'playing'} size={28} inset={10} />
        )}
      </PictureFrame>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  frame: { flexGrow: 1 },
  spacer: { flexGrow: 1, minHeight: spacing.xxxl },
  narrowCaption: { paddingStart: spacing.md, paddingEnd: spacing.xs },
  fade: { height: 28 },
  caption: {
    paddingHorizontal: spacing.md + 2,
    paddingBottom: spacing.md,
    backgroundColor: SCRIM_COLOR,
  },
});
