import { useTranslation } from 'react-i18next';

import { formatCountdown, MINUTE_MS } from '@/domain/time';

import { useRemainingMs } from './useRemainingMs';

interface TimeLeft {
  remainingMs: number;
  /** "32:10". */
  text: string;
  /** Counts minutes, so that a screen reader does not announce every second. */
  spokenText: string;
}

export function useTimeLeft(endMs: number): TimeLeft {
  const { t } = useTranslation();
  const remainingMs = useRemainingMs(endMs);
  const spokenText = t('now.minutesLeft', { count: Math.ceil(remainingMs / MINUTE_MS) });
  return { remainingMs, text: formatCountdown(remainingMs), spokenText };
}
