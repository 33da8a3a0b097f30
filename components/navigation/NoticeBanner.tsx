import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/ui/Banner';
import { useAppStore, useControllers } from '@/hooks/useRuntime';
import { sizes, spacing } from '@/theme';

/** Shows the oldest notice until the user dismisses it. */
export function NoticeBanner(): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { notices } = useControllers();
  const notice = useAppStore('notice', (state) => state.notices.at(0));
  if (notice === undefined) return null;

  const reviewAction = {
    label: t('settings.reviewNursery'),
    onPress() {
      notices.dismissNotice(notice);
      router.navigate('/nursery');
    },
  };
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[styles.overlay, { top: insets.top + spacing.sm }]}
    >
      <Banner
        message={t(`notices.${notice}`)}
        tone={notice === 'outputDisconnected' ? 'info' : 'warning'}
        action={notice === 'nurseryUnreadable' ? reviewAction : undefined}
        onDismiss={() => notices.dismissNotice(notice)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    maxHeight: '60%',
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
  },
});
