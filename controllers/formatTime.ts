import { createFormatters } from '@/i18n/formatters';

import type { ControllerContext } from './context';

/** A time of day in the active language and the device's 12 or 24-hour style. */
export function formatTime({ i18n, stores }: ControllerContext, timeMs: number): string {
  const { uses24HourClock } = stores.device.getState().locale;
  return createFormatters(i18n.t, i18n.language, uses24HourClock).formatTime(timeMs);
}
