import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PictureFrame } from '@/components/player/PictureFrame';
import { SoundThumbnail } from '@/components/sky/Thumbnails';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { SoundId } from '@/domain/sound';
import { colors, radii, spacing } from '@/theme';

const THUMBNAIL_SIZE = 40;
const PADDING = 5;

interface SoundPillProps {
  soundId: SoundId;
  isCurrent: boolean;
  isLocked: boolean;
  onPress: () => void;
}

/** Plays one sound alone. */
export function SoundPill({ soundId, isCurrent, isLocked, onPress }: SoundPillProps): ReactElement {
  const { t } = useTranslation();
  const name = t(`sounds.${soundId}.name`);
  return (
    <Touchable
      aria-label={isLocked ? t('player.lockedLabel', { name }) : name}
      accessibilityHint={isLocked ? t('player.previewHint') : undefined}
      accessibilityState={{ selected: isCurrent }}
      onPress={onPress}
      style={[styles.pill, isCurrent && styles.current]}
    >
      <PictureFrame radius={radii.sm - PADDING} style={styles.thumbnail}>
        <SoundThumbnail soundId={soundId} style={StyleSheet.absoluteFill} />
      </PictureFrame>
      <Text preset="label" style={styles.name}>
        {name}
      </Text>
      {isLocked && <Icon name="lock-closed" size={14} color={colors.warm} />}
      {isCurrent && !isLocked && <Icon name="volume-medium" size={16} color={colors.selection} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexGrow: 1,
    minWidth: '40%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: PADDING,
    paddingEnd: spacing.md,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  current: { borderColor: colors.selection, backgroundColor: colors.selectionTint },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  name: { flexGrow: 1, flexShrink: 1 },
});
