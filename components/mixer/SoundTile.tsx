import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { SoundThumbnail } from '@/components/sky/Thumbnails';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/components/ui/useLayout';
import type { SoundId } from '@/domain/sound';
import { colors, radii, spacing } from '@/theme';

import { PictureFrame } from '@/components/player/PictureFrame';
import { TileBadge } from '@/components/player/TileBadge';

/** On a tall phone the tiles grow to use the sheet's height. */
const TALL_ASPECT_RATIO = 0.88;

interface SoundTileProps {
  soundId: SoundId;
  isActive: boolean;
  isLocked: boolean;
  /** The offer to preview or unlock this sound is showing. */
  isOffered: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

export function SoundTile({
  soundId,
  isActive,
  isLocked,
  isOffered,
  onPress,
  style,
}: SoundTileProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useLayout();
  const isTall = height >= 2 * width;
  const name = t(`sounds.${soundId}.name`);
  const inactiveRingColor = isOffered ? colors.warm : undefined;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isActive}
      aria-label={isLocked ? t('player.lockedLabel', { name }) : name}
      onPress={onPress}
      style={[styles.tile, style]}
    >
      <PictureFrame
        radius={radii.sm + 2}
        ringColor={isActive ? colors.selection : inactiveRingColor}
        style={[styles.frame, { aspectRatio: isTall ? TALL_ASPECT_RATIO : 1 }]}
      >
        <SoundThumbnail soundId={soundId} style={StyleSheet.absoluteFill} />
        {(isActive || isLocked) && (
          <TileBadge kind={isActive ? 'checked' : 'locked'} size={24} inset={5} />
        )}
      </PictureFrame>
      <Text
        preset="small"
        color={isActive ? colors.selection : colors.text}
        isCentered
        style={styles.name}
      >
        {name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.sm, paddingHorizontal: spacing.xs + 1 },
  frame: { width: '100%' },
  name: { marginHorizontal: -spacing.xs },
});
