import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/components/ui/useLayout';
import { useActiveSoundIds } from '@/hooks/useActiveMix';
import { useIsUnlocked } from '@/hooks/useEntitlement';
import { openProFeature } from '@/hooks/useProNavigation';
import { colors, radii, spacing } from '@/theme';

import { PlayButton } from './PlayButton';

const SIDE_BUTTON_SIZE = 56;
const PLAY_SIZE = 96;
const COMPACT_PLAY_SIZE = 80;
const BADGE_SIZE = 22;

export function TransportControls(): ReactElement {
  const { t } = useTranslation();
  const { isCompactHeight } = useLayout();
  const layerCount = useActiveSoundIds().length;
  const isUnlocked = useIsUnlocked();
  return (
    <View style={[styles.row, isCompactHeight && styles.compactRow]}>
      <IconButton
        icon="layers-outline"
        variant="glass"
        size={SIDE_BUTTON_SIZE}
        label={t('now.mixerLabel', { count: layerCount })}
        onPress={() => router.navigate('/mixer')}
      >
        <View style={styles.badge}>
          <Text preset="small" color={colors.onSelection} maxFontSizeMultiplier={1}>
            {layerCount}
          </Text>
        </View>
      </IconButton>
      <PlayButton size={isCompactHeight ? COMPACT_PLAY_SIZE : PLAY_SIZE} />
      <IconButton
        icon="bed-outline"
        variant="glass"
        size={SIDE_BUTTON_SIZE}
        label={t('now.bedside')}
        onPress={() => openProFeature('/bedside', isUnlocked)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xxxl },
  compactRow: { gap: spacing.xl, paddingHorizontal: spacing.md },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    end: -spacing.xs,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.selection,
  },
});
