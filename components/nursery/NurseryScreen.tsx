import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useIsUnlocked } from '@/hooks/useEntitlement';
import { openProFeature, openProSheet } from '@/hooks/useProNavigation';
import { useAppStore, useControllers } from '@/hooks/useRuntime';

import { CrySection } from './CrySection';
import { ScheduleSection } from './ScheduleSection';
import { VolumeCapPanel } from './VolumeCapPanel';

export function NurseryScreen(): ReactElement {
  const { t } = useTranslation();
  const { nursery, notices } = useControllers();
  const isUnlocked = useIsUnlocked();
  const needsReview = useAppStore('nursery', (settings) => settings.needsReview);
  // The review banner replaces the notice, which would cover the header.
  useEffect(() => notices.dismissNotice('nurseryUnreadable'), [notices]);

  return (
    <Screen
      title={t('nursery.title')}
      footer={
        <Button
          icon="bed-outline"
          label={t('nursery.startBedside')}
          onPress={() => openProFeature('/bedside', isUnlocked)}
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
          action={{ label: t('pro.unlock'), onPress: openProSheet }}
        />
      )}
      <VolumeCapPanel />
      <ScheduleSection />
      <CrySection />
    </Screen>
  );
}
