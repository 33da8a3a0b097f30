import { memo, type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PictureFrame } from '@/components/player/PictureFrame';
import { SoundThumbnail } from '@/components/sky/Thumbnails';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/components/ui/useLayout';
import type { SoundId } from '@/domain/sound';
import { useHaptics } from '@/hooks/useHaptics';
import { useControllers } from '@/hooks/useRuntime';
import { colors, radii, spacing } from '@/theme';

import { IntensitySlider, VolumeSlider } from './LayerSliders';
import { SwipeToRemove } from './SwipeToRemove';

interface LayerRowProps {
  soundId: SoundId;
  isRemovable: boolean;
}

export const LayerRow = memo(function LayerRow({
  soundId,
  isRemovable,
}: LayerRowProps): ReactElement {
  const { t } = useTranslation();
  const { mixer } = useControllers();
  const { isNarrow, isLargeText } = useLayout();
  const playHaptic = useHaptics();
  const sound = t(`sounds.${soundId}.name`);
  const removeLayer = useCallback(() => {
    if (mixer.removeLayer(soundId) === null) playHaptic('impact');
  }, [mixer, playHaptic, soundId]);

  return (
    <SwipeToRemove isEnabled={isRemovable} onRemove={removeLayer}>
      <View style={styles.row}>
        {!isLargeText && (
          <PictureFrame
            radius={radii.sm}
            style={[styles.thumbnail, isNarrow && styles.narrowThumbnail]}
          >
            <SoundThumbnail soundId={soundId} style={StyleSheet.absoluteFill} />
          </PictureFrame>
        )}
        <View style={styles.controls}>
          <View style={styles.header}>
            <View
              accessible
              accessibilityActions={
                isRemovable ? [{ name: 'remove', label: t('mixer.remove') }] : []
              }
              onAccessibilityAction={removeLayer}
              style={styles.name}
            >
              <Text preset="subheading">{sound}</Text>
            </View>
            {isRemovable && (
              <IconButton
                icon="remove-circle-outline"
                variant="plain"
                color={colors.textSecondary}
                label={t('mixer.removeLabel', { sound })}
                onPress={removeLayer}
                style={styles.remove}
              />
            )}
          </View>
          <VolumeSlider soundId={soundId} />
          <IntensitySlider soundId={soundId} />
        </View>
      </View>
    </SwipeToRemove>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.xs + 2,
    padding: spacing.sm,
    pointerEvents: 'box-none',
  },
  thumbnail: { width: 72, pointerEvents: 'none' },
  narrowThumbnail: { width: 44 },
  controls: {
    flex: 1,
    paddingHorizontal: spacing.sm,
    marginBottom: -spacing.xs,
    pointerEvents: 'box-none',
  },
  header: { minHeight: 30, flexDirection: 'row', alignItems: 'center', pointerEvents: 'box-none' },
  name: { flex: 1, pointerEvents: 'none' },
  remove: { marginVertical: -spacing.sm, marginEnd: -spacing.md },
});
