import { useTranslation } from 'react-i18next';

import { DAY_MS, MINUTE_MS } from '@/domain/time';

import { useFormatters } from './useFormatters';
import { useNextWakeMs } from './useNextWakeMs';
import { useNowMs } from './useNowMs';
import { useAppStore } from './useRuntime';

/** "Dawn 6:45 am", with the weekday when it is over a day away. Null when Dawn will not ring. */
export function useNextDawnText(): string | null {
  const { t } = useTranslation();
  const { formatTime, formatWeekday } = useFormatters();
  const isSnoozed = useAppStore('dawn', (alarm) => alarm.snoozedUntil !== null);
  const nowMs = useNowMs(MINUTE_MS);
  const wakeMs = useNextWakeMs();
  if (wakeMs === null) return null;

  const time = formatTime(wakeMs);
  if (isSnoozed) return t('dawn.snoozedUntil', { time });
  if (wakeMs - nowMs <= DAY_MS) return t('now.nextDawn', { time });
  const weekday = formatWeekday(new Date(wakeMs).getDay(), 'short');
  return t('now.nextDawnOnDay', { weekday, time });
}
