import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useCloseScreen } from '@/components/ui/useCloseScreen';
import { useLayout } from '@/components/ui/useLayout';
import { useHaptics } from '@/hooks/useHaptics';
import { useAppStore, useControllers } from '@/hooks/useRuntime';
import { colors, spacing } from '@/theme';

import { BenefitList } from './BenefitList';
import { ProHero } from './ProHero';
import { PurchaseActions } from './PurchaseActions';
import { useTrialEndText } from './useTrialEndText';

const TWO_COLUMN_WIDTH = 720;

export function ProSheet(): ReactElement {
  const { t } = useTranslation();
  const { entitlement } = useControllers();
  const { isCompactHeight, isPhoneLandscape } = useLayout();
  const closeScreen = useCloseScreen();
  const playHaptic = useHaptics();
  const trialEnd = useTrialEndText();
  const status = useAppStore('entitlement', (state) => state.status);
  const [initialStatus] = useState(status);

  let confirmation: { headline: string; message: string } | null = null;
  if (status === 'pro') {
    confirmation = { headline: t('pro.ownedHeadline'), message: t('pro.ownedMessage') };
  } else if (trialEnd !== null && initialStatus === 'free') {
    confirmation = { headline: t('pro.trialHeadline'), message: t('pro.trialMessage', trialEnd) };
  }
  const isConfirmed = confirmation !== null;
  useAnnouncement(confirmation?.headline);

  useEffect(() => {
    entitlement.clearOutcome();
    entitlement.loadProduct();
    return entitlement.clearOutcome;
  }, [entitlement]);

  useEffect(() => {
    if (isConfirmed) playHaptic('success');
  }, [isConfirmed, playHaptic]);

  const actions = isConfirmed ? (
    <Button label={t('pro.continue')} onPress={closeScreen} />
  ) : (
    <PurchaseActions />
  );
  return (
    <Sheet
      title={t('pro.name')}
      hero={<ProHero />}
      maxWidth={isPhoneLandscape ? TWO_COLUMN_WIDTH : undefined}
      footer={isPhoneLandscape ? undefined : actions}
    >
      <View style={styles.columns}>
        <View style={styles.column}>
          <View style={styles.titles}>
            <Text preset="overline" color={colors.warm}>
              {t('pro.name')}
            </Text>
            <Text role="heading" preset={isCompactHeight ? 'heading' : 'title'}>
              {confirmation?.headline ?? t('pro.headline')}
            </Text>
            {confirmation && <Text color={colors.textSecondary}>{confirmation.message}</Text>}
          </View>
          <BenefitList isOwned={isConfirmed} />
        </View>
        {isPhoneLandscape && <View style={[styles.column, styles.actions]}>{actions}</View>}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.xxl },
  column: { flex: 1, gap: spacing.sm },
  titles: { gap: spacing.xxs, marginBottom: spacing.xs },
  actions: { justifyContent: 'flex-end' },
});
