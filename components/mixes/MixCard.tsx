import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PictureFrame } from '@/components/player/PictureFrame';
import { TileBadge } from '@/components/player/TileBadge';
import { MixThumbnail } from '@/components/sky/Thumbnails';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/components/ui/useLayout';
import type { Mix } from '@/domain/mix';
import { listSoundNames } from '@/i18n/names';
import { colors, radii, spacing } from '@/theme';

import { LayerBars } from './LayerBars';

export type MixAction = 'play' | 'toggleActions' | 'rename' | 'delete';

interface MixCardProps {
  mix: Mix;
  /** Null unless this mix is the one loaded into Now. */
  playback: 'playing' | 'paused' | null;
  isLocked: boolean;
  isReadOnly: boolean;
  isExpanded: boolean;
  onAction: (action: MixAction, mix: Mix) => void;
}

export const MixCard = memo(function MixCard({
  mix,
  playback,
  isLocked,
  isReadOnly,
  isExpanded,
  onAction,
}: MixCardProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText, isNarrow } = useLayout();
  const soundNames = listSoundNames(t, mix.layers);
  const label = `${mix.name}, ${soundNames}`;
  return (
    <Panel style={[styles.card, playback !== null && styles.current]}>
      <View style={styles.row}>
        <Touchable
          aria-label={isLocked ? t('player.lockedLabel', { name: label }) : label}
          accessibilityHint={isLocked ? t('player.previewHint') : undefined}
          accessibilityState={{ selected: playback !== null }}
          onPress={() => onAction('play', mix)}
          style={styles.playTarget}
        >
          <PictureFrame
            radius={radii.sm}
            style={isLargeText || isNarrow ? styles.smallThumbnail : styles.thumbnail}
          >
            <MixThumbnail layers={mix.layers} style={StyleSheet.absoluteFill} />
            {isLocked && <TileBadge kind="locked" size={24} inset={5} />}
          </PictureFrame>
          <View style={styles.text}>
            {playback === 'playing' && (
              <Text preset="overline" color={colors.selection}>
                {t('player.playing')}
              </Text>
            )}
            <Text preset="subheading" numberOfLines={isLargeText ? undefined : 2}>
              {mix.name}
            </Text>
            <Text preset="caption" color={colors.textSecondary} numberOfLines={2}>
              {soundNames}
            </Text>
            <LayerBars layers={mix.layers} />
          </View>
        </Touchable>
        {!isReadOnly && (
          <IconButton
            icon="ellipsis-horizontal"
            variant={isExpanded ? 'outlined' : 'plain'}
            color={colors.textSecondary}
            label={t('mixes.actionsLabel', { name: mix.name })}
            isExpanded={isExpanded}
            onPress={() => onAction('toggleActions', mix)}
          />
        )}
      </View>
      {isExpanded && !isReadOnly && (
        <ButtonRow>
          <Button
            variant="secondary"
            isCompact
            icon="pencil"
            label={t('mixes.rename')}
            onPress={() => onAction('rename', mix)}
          />
          <Button
            variant="danger"
            isCompact
            icon="trash-outline"
            label={t('common.delete')}
            onPress={() => onAction('delete', mix)}
          />
        </ButtonRow>
      )}
    </Panel>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.sm },
  current: { borderColor: colors.selection },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  playTarget: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md + 2 },
  thumbnail: { width: 88, height: 88 },
  smallThumbnail: { width: 64, height: 64 },
  text: { flex: 1 },
});
