import type { Page } from '@playwright/test';

import { MINUTE_MS } from '@/domain/time';
import type { ScreenState } from '@/e2e/screenshots/screenState';
import { reportStillness } from '@/e2e/support/nightData';
import { advanceClock } from '@/e2e/support/phone';
import type { Translate } from '@/e2e/support/translate';

import { clickButton, launchAsPro } from './setup';

/** Starts the timer, and opens its sheet again `elapsedMin` later. */
async function reopenTimer(page: Page, t: Translate, elapsedMin: number) {
  await clickButton(page, t('timer.start'));
  await advanceClock(page, elapsedMin * MINUTE_MS);
  await clickButton(page, t('now.timerLabel', { status: '' }).trim());
}

export const TIMER_STATES: ScreenState[] = [
  { name: 'timer-fade', launch: { path: '/timer' } },
  {
    name: 'timer-floor',
    launch: launchAsPro('/timer', { data: { timer: { endMode: 'floor', fadeMin: 20 } } }),
  },
  {
    name: 'timer-custom-invalid',
    launch: { path: '/timer' },
    async prepare(page, t) {
      await page.getByRole('radio', { name: t('timer.custom') }).click();
      await page.getByRole('textbox').fill('900');
      await clickButton(page, t('timer.customConfirm'));
    },
  },
  {
    name: 'timer-running',
    launch: { path: '/timer' },
    prepare: (page, t) => reopenTimer(page, t, 13),
  },
  {
    name: 'timer-running-edited',
    launch: { path: '/timer' },
    async prepare(page, t) {
      await reopenTimer(page, t, 13);
      await page.getByRole('radio', { name: t('timer.settleToFloor') }).click();
    },
  },
  {
    name: 'timer-fading',
    launch: { path: '/timer', data: { timer: { endMode: 'floor', fadeMin: 20 } } },
    prepare: (page, t) => reopenTimer(page, t, 31),
  },
  {
    name: 'timer-at-floor',
    launch: { path: '/timer', data: { timer: { endMode: 'floor' } } },
    prepare: (page, t) => reopenTimer(page, t, 50),
  },
  {
    name: 'timer-apple-watch',
    launch: launchAsPro('/timer', {
      data: { timer: { durationMin: 480, watchWindDown: true } },
      simulation: { watchPairing: 'appleWatch' },
    }),
    prepare: (page) => page.getByRole('switch').scrollIntoViewIfNeeded(),
  },
  {
    name: 'timer-watch-lowering',
    launch: launchAsPro('/timer', {
      data: { timer: { watchWindDown: true } },
      simulation: { watchPairing: 'wearOs' },
    }),
    async prepare(page, t) {
      await reopenTimer(page, t, 0);
      await reportStillness(page, 21);
      await page.getByRole('switch').scrollIntoViewIfNeeded();
    },
  },
];
