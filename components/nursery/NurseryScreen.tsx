import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useIsUnlocked } from '@/hooks/useEntitlement';
import { useAppStore, useControllers } from '@/hooks/useRuntime';

import { CrySection } from './CrySection';
import { ScheduleSection } from './ScheduleSection';
import { VolumeCapPanel } from './VolumeCapPanel';

export function NurseryScreen(): ReactElement {
  const { t } = useTranslation();
  const { nursery } = useControllers();
  const isUnlocked = useIsUnlocked();
  const needsReview = useAppStore('nursery', (settings) => settings.needsReview);
  return (
    <Screen
      title={t('nursery.title')}
      footer={
        <Button
          icon="bed-outline"
          label={t('nursery.startBedside')}
          onPress={() => router.navigate(isUnlocked ? '/bedside' : '/pro')}
        />
      }
    >
      {needsReview && (
        <Banner
          tone="warning"
          message={t('notices.nurseryUnreadable')}
          action={{ label: t('nursery.confirmReview'), onPress: nursery.confirmReview }}
        />
      )}
      {!isUnlocked && (
        <Banner
          message={t('nursery.lockedNote')}
          action={{ label: t('pro.unlock'), onPress: () => router.navigate('/pro') }}
        />
      )}
      <VolumeCapPanel />
      <ScheduleSection />
      <CrySection />
    </Screen>
  );
}
