import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatters, type Formatters } from '@/i18n/formatters';

import { useAppStore } from './useRuntime';

export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const uses24HourClock = useAppStore('device', (device) => device.locale.uses24HourClock);
  return useMemo(
    () => createFormatters(t, i18n.language, uses24HourClock),
    [t, i18n.language, uses24HourClock],
  );
}
