import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { OutcomeBanner } from '@/components/pro/OutcomeBanner';
import { LinkRow } from '@/components/ui/Row';
import { useAppStore, useControllers } from '@/hooks/useRuntime';
import { colors, spacing } from '@/theme';

export function RestoreRow(): ReactElement {
  const { t } = useTranslation();
  const { entitlement } = useControllers();
  const activity = useAppStore('purchase', (purchase) => purchase.activity);
  // The Pro sheet shares the purchase store, and shows the outcomes of its own calls.
  const [wasRequested, setWasRequested] = useState(false);
  useFocusEffect(useCallback(() => () => setWasRequested(false), []));

  function restorePurchase(): void {
    setWasRequested(true);
    entitlement.restorePurchase();
  }

  return (
    <>
      <LinkRow
        icon="refresh-outline"
        label={t('pro.restore')}
        isDisabled={activity !== 'idle'}
        trailing={
          activity === 'restoring' ? (
            <ActivityIndicator aria-label={t('pro.restore')} color={colors.text} />
          ) : undefined
        }
        onPress={restorePurchase}
      />
      {wasRequested && activity === 'idle' && (
        <View style={styles.outcome}>
          <OutcomeBanner onDismiss={() => setWasRequested(false)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ outcome: { paddingBottom: spacing.lg } });
