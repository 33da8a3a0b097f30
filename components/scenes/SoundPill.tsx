import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PictureFrame } from '@/components/player/PictureFrame';
import { TileBadge } from '@/components/player/TileBadge';
import { SoundThumbnail } from '@/components/sky/Thumbnails';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { SoundId } from '@/domain/sound';
import { colors, radii, spacing } from '@/theme';

const THUMBNAIL_SIZE = 40;
const BADGE_SIZE = 22;
const PADDING = 5;

interface SoundPillProps {
  soundId: SoundId;
  width: number;
  isCurrent: boolean;
  isPlaying: boolean;
  isLocked: boolean;
  onPress: () => void;
}

/** Plays one sound alone. */
export function SoundPill({
  soundId,
  width,
  isCurrent,
  isPlaying,
  isLocked,
  onPress,
}: SoundPillProps): ReactElement {
  const { t } = useTranslation();
  const name = t(`sounds.${soundId}.name`);
  return (
    <Touchable
      aria-label={isLocked ? t('player.lockedLabel', { name }) : name}
      accessibilityHint={isLocked ? t('player.previewHint') : undefined}
      accessibilityState={{ selected: isCurrent }}
      onPress={onPress}
      style={[styles.pill, { width }, isCurrent && styles.current]}
    >
      <PictureFrame radius={radii.sm - PADDING} style={styles.thumbnail}>
        <SoundThumbnail soundId={soundId} style={StyleSheet.absoluteFill} />
        {(isLocked || isPlaying) && (
          <TileBadge
            kind={isLocked ? 'locked' : 'playing'}
            size={BADGE_SIZE}
            inset={(THUMBNAIL_SIZE - BADGE_SIZE) / 2}
          />
        )}
      </PictureFrame>
      <Text preset="label" style={styles.name}>
        {name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: PADDING,
    paddingEnd: spacing.xs,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  current: { borderColor: colors.selection, backgroundColor: colors.selectionTint },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  name: { flex: 1 },
});
