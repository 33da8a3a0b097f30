import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Panel } from '@/components/ui/Panel';
import { ProBadge } from '@/components/ui/ProBadge';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useLayout } from '@/components/ui/useLayout';
import { createLayer, type SoundId } from '@/domain/sound';
import { usePlayActions } from '@/hooks/usePlayActions';
import { openProSheet } from '@/hooks/useProNavigation';
import type english from '@/locales/en.json';
import { colors, spacing } from '@/theme';

/** Offers a preview of a Pro sound, or the Pro sheet. */
export function LockedSoundOffer({ soundId }: { soundId: SoundId }): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const { playSelection } = usePlayActions();
  const name = t(`sounds.${soundId}.name`);
  useAnnouncement(t('player.lockedLabel', { name }));

  function previewSound(): void {
    playSelection({ layers: [createLayer(soundId)], sourceId: null });
    router.dismissTo('/');
  }

  return (
    <Panel style={styles.panel}>
      {!isShort && (
        <View style={styles.text}>
          <View style={styles.titleLine}>
            <Text role="heading" preset="subheading" style={styles.name}>
              {name}
            </Text>
            <ProBadge />
          </View>
          <Text preset="caption" color={colors.textSecondary}>
            {t(`proSounds.${soundId as keyof typeof english.proSounds}`)}
          </Text>
        </View>
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          isCompact
          icon="play"
          label={t('mixer.preview')}
          onPress={previewSound}
        />
        <Button isCompact label={t('pro.unlock')} onPress={openProSheet} />
      </ButtonRow>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, padding: spacing.md },
  text: { gap: spacing.xxs, paddingHorizontal: spacing.xs },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
