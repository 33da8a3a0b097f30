import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/ui/Banner';
import { useAppStore, useControllers } from '@/hooks/useRuntime';
import type { Notice } from '@/stores/noticeStore';
import { sizes, spacing } from '@/theme';

/** Shows the oldest notice, below the status bar, until the user dismisses it. */
export function NoticeBanner({ isOverlay = false }: { isOverlay?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { notices, settings } = useControllers();
  const notice = useAppStore('notice', (state) => state.notices.at(0));
  // Only the top screen shows it, so that it is announced once.
  const isFocused = useIsFocused();
  if (notice === undefined || !isFocused) return null;

  const actions: Partial<Record<Notice, { label: string; onPress(): void }>> = {
    nurseryUnreadable: {
      label: t('settings.reviewNursery'),
      onPress: () => router.navigate('/nursery'),
    },
    timeZoneChanged: { label: t('settings.restartApp'), onPress: settings.restartApp },
  };
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[styles.notice, isOverlay && styles.overlay, { marginTop: insets.top + spacing.sm }]}
    >
      <Banner
        message={t(`notices.${notice}`)}
        tone={notice === 'outputDisconnected' ? 'info' : 'warning'}
        action={actions[notice]}
        onDismiss={() => notices.dismissNotice(notice)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0 },
  notice: {
    flexGrow: 0,
    flexShrink: 0,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    maxHeight: '40%',
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
  },
});
