import Constants from 'expo-constants';
import { router, useScrollToTop } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { TabTitle } from '@/components/navigation/TabTitle';
import { useTabColumn } from '@/components/navigation/useTabColumn';
import { RowGroup } from '@/components/ui/Panel';
import { InfoRow, LinkRow, SwitchRow } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { type Language, LANGUAGE_NAMES } from '@/domain/language';
import { useAppStore, useControllers } from '@/hooks/useRuntime';
import { colors, spacing } from '@/theme';

import { AppIconPicker } from './AppIconPicker';
import { NightRows } from './NightRows';
import { PlanCard } from './PlanCard';
import { RestoreRow } from './RestoreRow';

export function SettingsScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const { settings } = useControllers();
  const { topInset, columnStyle } = useTabColumn();
  const hasHaptics = useAppStore('settings', ({ haptics }) => haptics);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  function setHaptics(isEnabled: boolean): void {
    settings.setHaptics(isEnabled);
    settings.playHaptic('selection');
  }

  return (
    <View style={[styles.root, { paddingTop: topInset }]}>
      <ScrollView
        ref={scrollRef}
        indicatorStyle="white"
        contentContainerStyle={[styles.content, columnStyle]}
      >
        <TabTitle title={t('tabs.settings')} />
        <PlanCard />
        <SectionLabel label={t('settings.nightSection')} />
        <NightRows />
        <SectionLabel label={t('settings.appSection')} />
        <RowGroup>
          <LinkRow
            icon="language-outline"
            label={t('settings.language')}
            value={LANGUAGE_NAMES[i18n.language as Language]}
            onPress={() => router.navigate('/language')}
          />
          <SwitchRow
            icon="pulse-outline"
            label={t('settings.haptics')}
            isOn={hasHaptics}
            onChange={setHaptics}
          />
          <RestoreRow />
        </RowGroup>
        <AppIconPicker />
        <RowGroup>
          <InfoRow
            icon="shield-checkmark-outline"
            label={t('settings.privacyTitle')}
            description={t('settings.privacyMessage')}
          />
        </RowGroup>
        <Text preset="caption" color={colors.textSecondary} isCentered>
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  content: { gap: spacing.md, paddingBottom: spacing.xl },
});
