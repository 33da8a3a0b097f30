import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { SoundThumbnail } from '@/components/sky/Thumbnails';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { SoundId } from '@/domain/sound';
import { colors, radii, spacing } from '@/theme';

import { PictureFrame } from '@/components/player/PictureFrame';
import { TileBadge } from '@/components/player/TileBadge';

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
        style={styles.frame}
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
  frame: { width: '100%', aspectRatio: 1 },
  name: { marginHorizontal: -spacing.xs },
});
