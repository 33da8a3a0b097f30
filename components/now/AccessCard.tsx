import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Countdown } from '@/components/player/Countdown';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { getFreeSelection, requiresPro } from '@/data/freeTier';
import { usePreviewEndMs } from '@/hooks/useCountdowns';
import { useIsUnlocked } from '@/hooks/useEntitlement';
import { openProSheet } from '@/hooks/useProNavigation';
import { useAppStore, useControllers } from '@/hooks/useRuntime';
import { listSoundNames } from '@/i18n/names';
import { colors, radii, spacing } from '@/theme';

/** The countdown of a preview, or the offer of the free layers when the last mix is locked. */
export function AccessCard(): ReactElement | null {
  const previewEndMs = usePreviewEndMs();
  const isUnlocked = useIsUnlocked();
  const isProMix = useAppStore('session', requiresPro);
  const isPaused = useAppStore('player', ({ status }) => status === 'paused');
  if (previewEndMs !== null) return <PreviewCard endMs={previewEndMs} />;
  return isProMix && !isUnlocked && isPaused ? <FreeLayersCard /> : null;
}

function PreviewCard({ endMs }: { endMs: number }): ReactElement {
  const { t } = useTranslation();
  const { playback } = useControllers();
  return (
    <Panel style={[styles.card, styles.previewCard]}>
      <View accessible style={styles.countdown}>
        <Text preset="caption" color={colors.textOnSky} maxFontSizeMultiplier={1.5}>
          {t('now.previewTitle')}
        </Text>
        <Text
          role="timer"
          preset="subheading"
          color={colors.warm}
          isTabular
          maxFontSizeMultiplier={1.5}
        >
          <Countdown endMs={endMs} />
        </Text>
      </View>
      <View style={styles.previewActions}>
        <Button
          isCompact
          label={t('pro.unlock')}
          onPress={openProSheet}
          style={styles.shrinkable}
        />
        <IconButton icon="close" label={t('now.endPreview')} onPress={playback.stopPreview} />
      </View>
    </Panel>
  );
}

function FreeLayersCard(): ReactElement {
  const { t } = useTranslation();
  const { playback } = useControllers();
  const sounds = useAppStore('session', (session) =>
    listSoundNames(t, getFreeSelection(session).layers),
  );
  return (
    <Panel style={styles.card}>
      <Text preset="caption" color={colors.textOnSky} isCentered maxFontSizeMultiplier={1.5}>
        {t('now.lockedMix')}
      </Text>
      <Button
        variant="secondary"
        isCompact
        icon="play"
        label={t('now.playFreeLayers', { sounds })}
        onPress={playback.playUnlocked}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.glass,
  },
  previewCard: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.sm,
  },
  countdown: { flexGrow: 1, paddingStart: spacing.md },
  previewActions: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  shrinkable: { flexShrink: 1 },
});
