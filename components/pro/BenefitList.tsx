import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/components/ui/useLayout';
import { colors, spacing } from '@/theme';

const BENEFITS = [
  { icon: 'layers-outline', textKey: 'pro.benefitLayers' },
  { icon: 'thunderstorm-outline', textKey: 'pro.benefitSounds' },
  { icon: 'sunny-outline', textKey: 'pro.benefitDawn' },
  { icon: 'bed-outline', textKey: 'pro.benefitBedside' },
  { icon: 'apps-outline', textKey: 'pro.benefitIcons' },
] as const;

export function BenefitList({ isOwned }: { isOwned: boolean }): ReactElement {
  const { t } = useTranslation();
  const { isCompactHeight } = useLayout();
  return (
    <View role="list" style={{ gap: isCompactHeight ? spacing.sm : spacing.md }}>
      {BENEFITS.map(({ icon, textKey }) => (
        <View key={textKey} role="listitem" style={styles.item}>
          <Icon
            name={isOwned ? 'checkmark-circle' : icon}
            size={isCompactHeight ? 18 : 21}
            color={isOwned ? colors.success : colors.selection}
          />
          <Text preset={isCompactHeight ? 'caption' : 'body'} style={styles.text}>
            {t(textKey)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.md + 2 },
  text: { flex: 1 },
});
