import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PictureFrame } from '@/components/player/PictureFrame';
import { useTrialEndText } from '@/components/pro/useTrialEndText';
import { SoundThumbnail } from '@/components/sky/Thumbnails';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useIsRightToLeft } from '@/components/ui/TextLocale';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { useTrialEndMs } from '@/hooks/useEntitlement';
import { useNowMs } from '@/hooks/useNowMs';
import { openProSheet } from '@/hooks/useProNavigation';
import { useAppStore } from '@/hooks/useRuntime';
import { applyOpacity, colors, radii, spacing } from '@/theme';

const SCRIM_COLORS = [applyOpacity(colors.ground, 0.86), applyOpacity(colors.ground, 0.5)] as const;

interface PlanText {
  plan: string;
  title: string;
  message: string;
  action?: string;
}

function usePlanText(): PlanText {
  const { t } = useTranslation();
  const isOwned = useAppStore('entitlement', ({ status }) => status === 'pro');
  const wasTrialUsed = useAppStore('entitlement', ({ trialUsed }) => trialUsed);
  const trialEndMs = useTrialEndMs();
  const trialEnd = useTrialEndText();
  // Rounded up, so that a trial that has just started shows 7 days and not 8.
  const nowMs = useNowMs(MINUTE_MS) + MINUTE_MS;

  if (isOwned) {
    return {
      plan: t('pro.name'),
      title: t('pro.ownedHeadline'),
      message: t('settings.ownedMessage'),
    };
  }
  if (trialEndMs !== null && trialEnd !== null) {
    return {
      plan: t('settings.trial'),
      title: t('settings.daysLeft', {
        count: Math.max(1, Math.ceil((trialEndMs - nowMs) / DAY_MS)),
      }),
      message: t('settings.trialEnds', trialEnd),
      action: t('pro.buy'),
    };
  }
  return {
    plan: t('settings.freePlan'),
    title: wasTrialUsed ? t('settings.trialEnded') : t('settings.freeTitle'),
    message: wasTrialUsed ? t('settings.trialEndedMessage') : t('settings.freeMessage'),
    action: t('settings.seePro'),
  };
}

export function PlanCard(): ReactElement {
  const { plan, title, message, action } = usePlanText();
  const startX = useIsRightToLeft() ? 1 : 0;
  return (
    <PictureFrame radius={radii.md}>
      <SoundThumbnail soundId="green" style={StyleSheet.absoluteFill} />
      <LinearGradient
        colors={SCRIM_COLORS}
        start={[startX, 0]}
        end={[1 - startX, 0]}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.content}>
        <View accessible style={styles.text}>
          <Text preset="overline" color={colors.warm}>
            {plan}
          </Text>
          <Text preset="heading">{title}</Text>
          <Text preset="caption" color={colors.textOnSky}>
            {message}
          </Text>
        </View>
        {action !== undefined && (
          <Button isCompact label={action} onPress={openProSheet} style={styles.button} />
        )}
      </View>
    </PictureFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  button: { maxWidth: '100%' },
});
