import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { canStartTrial } from '@/domain/entitlement';
import { useAppStore, useControllers } from '@/hooks/useRuntime';
import { colors, spacing } from '@/theme';

import { OutcomeBanner } from './OutcomeBanner';

export function PurchaseActions(): ReactElement {
  const { t } = useTranslation();
  const { entitlement } = useControllers();
  const product = useAppStore('purchase', (purchase) => purchase.product);
  const activity = useAppStore('purchase', (purchase) => purchase.activity);
  const isTrialOffered = useAppStore('entitlement', canStartTrial);
  const isWaiting = activity !== 'idle';
  return (
    <>
      <OutcomeBanner />
      <Button
        label={product ? t('pro.buyWithPrice', { price: product.displayPrice }) : t('pro.buy')}
        isBusy={activity === 'loadingProduct' || activity === 'purchasing'}
        isDisabled={isWaiting}
        onPress={entitlement.purchasePro}
      />
      {isTrialOffered && (
        <Button
          variant="secondary"
          label={t('pro.startTrial')}
          isDisabled={isWaiting}
          onPress={entitlement.startTrial}
        />
      )}
      <View style={styles.terms}>
        <Text preset="caption" color={colors.textSecondary} isCentered>
          {product?.isFamilyShareable ? t('pro.noSubscriptionShared') : t('pro.noSubscription')}
        </Text>
        {isTrialOffered && (
          <Text preset="caption" color={colors.textSecondary} isCentered>
            {t('pro.trialTerms')}
          </Text>
        )}
      </View>
      <Button
        variant="ghost"
        isCompact
        label={t('pro.restore')}
        isBusy={activity === 'restoring'}
        isDisabled={isWaiting}
        onPress={entitlement.restorePurchase}
        style={styles.restore}
      />
    </>
  );
}

const styles = StyleSheet.create({
  terms: { marginTop: spacing.xs },
  restore: { marginVertical: -spacing.sm },
});
