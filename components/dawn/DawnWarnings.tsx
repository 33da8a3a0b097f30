import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useAccessEndMs, useIsUnlocked } from '@/hooks/useEntitlement';
import { useFormatters } from '@/hooks/useFormatters';
import { openProSheet } from '@/hooks/useProNavigation';
import { useAppStore, useControllers } from '@/hooks/useRuntime';

/** The reasons that Dawn may not ring, each with its remedy. */
export function DawnWarnings(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { dawn } = useControllers();
  const isUnlocked = useIsUnlocked();
  const accessEndMs = useAccessEndMs();
  const isEnabled = useAppStore('dawn', (alarm) => alarm.enabled);
  const permission = useAppStore('wake', (wake) => wake.permission);
  const isDenied = permission === 'notificationsDenied' || permission === 'exactAlarmsDenied';

  return (
    <>
      {isEnabled && isDenied && (
        <Banner
          tone="warning"
          message={t(`dawn.${permission}`)}
          action={{ label: t('dawn.openSettings'), onPress: dawn.openPermissionSettings }}
        />
      )}
      {!isUnlocked && (
        <Banner
          tone="warning"
          message={
            isEnabled && Number.isFinite(accessEndMs)
              ? t('dawn.graceNote', { date: formatDate(accessEndMs) })
              : t('dawn.lockedNote')
          }
          action={{ label: t('pro.unlock'), onPress: openProSheet }}
        />
      )}
    </>
  );
}
