import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/Panel';
import { LinkRow } from '@/components/ui/Row';
import { isAlarmSet } from '@/domain/dawnAlarm';
import { hasVolumeCap } from '@/domain/nursery';
import { useIsUnlocked } from '@/hooks/useEntitlement';
import { useFormatters } from '@/hooks/useFormatters';
import { useNextWakeMs } from '@/hooks/useNextWakeMs';
import { openProFeature } from '@/hooks/useProNavigation';
import { useAppStore } from '@/hooks/useRuntime';

/** Without Pro, a Dawn that is still switched on and a cap that is still enforced stay reachable. */
export function NightRows(): ReactElement {
  const { t } = useTranslation();
  const { formatPercent, formatTime } = useFormatters();
  const isUnlocked = useIsUnlocked();
  const wakeMs = useNextWakeMs();
  const isDawnSet = useAppStore('dawn', isAlarmSet);
  const volumeCap = useAppStore('nursery', (nursery) => nursery.volumeCap);
  const hasCap = hasVolumeCap({ volumeCap });
  const dawnOffText = isUnlocked ? t('common.off') : undefined;
  return (
    <RowGroup>
      <LinkRow
        icon="sunny-outline"
        label={t('settings.dawn')}
        value={wakeMs === null ? dawnOffText : formatTime(wakeMs)}
        hasProBadge={!isUnlocked}
        onPress={() => openProFeature('/dawn', isUnlocked || isDawnSet)}
      />
      <LinkRow
        icon="happy-outline"
        label={t('settings.nursery')}
        value={hasCap ? t('settings.cap', { percent: formatPercent(volumeCap) }) : undefined}
        hasProBadge={!isUnlocked}
        onPress={() => openProFeature('/nursery', isUnlocked || hasCap)}
      />
    </RowGroup>
  );
}
