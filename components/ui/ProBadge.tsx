import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { Text } from './Text';

export function ProBadge(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.badge}>
      <Text preset="overline" color={colors.warm}>
        {t('common.pro')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.warmTint,
  },
});
