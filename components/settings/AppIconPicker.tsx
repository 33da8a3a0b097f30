import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PictureFrame } from '@/components/player/PictureFrame';
import { TileBadge } from '@/components/player/TileBadge';
import { AppIconPreview } from '@/components/sky/AppIconPreview';
import { Panel } from '@/components/ui/Panel';
import { ProBadge } from '@/components/ui/ProBadge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { APP_ICON_IDS, type AppIconId, DEFAULT_APP_ICON_ID } from '@/domain/appIcon';
import { useIsUnlocked } from '@/hooks/useEntitlement';
import { openProSheet } from '@/hooks/useProNavigation';
import { useAppStore, useControllers } from '@/hooks/useRuntime';
import { colors, sizes, spacing } from '@/theme';

const ICON_RADIUS = 14;
const MAX_ICON_SIZE = 64;

export function AppIconPicker(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useControllers();
  const selectedId = useAppStore('settings', ({ iconId }) => iconId);
  const isUnlocked = useIsUnlocked();

  function selectIcon(iconId: AppIconId): void {
    if (settings.setIcon(iconId) === 'proRequired') openProSheet();
  }

  return (
    <Panel style={styles.panel}>
      <View style={styles.header}>
        <Text style={styles.title}>{t('settings.appIcon')}</Text>
        {!isUnlocked && <ProBadge />}
      </View>
      <View role="radiogroup" aria-label={t('settings.appIcon')} style={styles.icons}>
        {APP_ICON_IDS.map((iconId) => {
          const name = t(`appIcons.${iconId}`);
          const isSelected = iconId === selectedId;
          const isLocked = !isUnlocked && !isSelected && iconId !== DEFAULT_APP_ICON_ID;
          return (
            <Touchable
              key={iconId}
              role="radio"
              aria-checked={isSelected}
              aria-label={isLocked ? t('player.lockedLabel', { name }) : name}
              onPress={() => selectIcon(iconId)}
              style={styles.target}
            >
              <PictureFrame
                radius={ICON_RADIUS}
                ringColor={isSelected ? colors.selection : undefined}
                style={styles.icon}
              >
                <AppIconPreview iconId={iconId} style={StyleSheet.absoluteFill} />
                {isLocked && <TileBadge kind="locked" size={18} inset={3} />}
              </PictureFrame>
            </Touchable>
          );
        })}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  icons: { flexDirection: 'row', marginHorizontal: -spacing.xs - 2 },
  target: {
    flex: 1,
    maxWidth: MAX_ICON_SIZE + spacing.md,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs + 2,
  },
  icon: { width: '100%', aspectRatio: 1 },
});
