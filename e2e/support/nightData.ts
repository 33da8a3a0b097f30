import type { Page } from '@playwright/test';

import type { Entitlement } from '@/domain/entitlement';
import type { ScheduleEntry } from '@/domain/nursery';

/** Rings at 6:45 on weekdays, first on the morning after `LAUNCH_TIME`. */
export const DAWN_ON = {
  enabled: true,
  time: '06:45',
  targetVolume: 0.6,
  pendingDate: '2027-01-12',
};

export const SCHEDULE: ScheduleEntry[] = [
  { time: '06:30', colour: 'yellow' },
  { time: '07:00', colour: 'green' },
  { time: '19:30', colour: 'red' },
];

export const ENDED_TRIAL: Partial<Entitlement> = { status: 'free', trialUsed: true };

/** Has the watch send `minuteCount` "still" readings, advancing the clock a minute for each. */
export function reportStillness(page: Page, minuteCount: number) {
  return page.evaluate((count) => {
    for (let index = 0; index < count; index += 1) {
      phone.advanceClock(60_000);
      phone.services.watch.emit({ motion: 'still', measuredAtMs: phone.services.clock.getNowMs() });
    }
  }, minuteCount);
}
