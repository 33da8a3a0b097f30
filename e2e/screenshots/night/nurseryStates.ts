import type { Page } from '@playwright/test';

import type { ScreenState } from '@/e2e/screenshots/screenState';
import { ENDED_TRIAL } from '@/e2e/support/nightData';
import type { Translate } from '@/e2e/support/translate';

import { clickButton, launchAsPro, LISTENING, NURSERY, startPlayback } from './setup';

async function openNurseryWhilePlaying(page: Page, t: Translate) {
  await startPlayback(page, t);
  await page.getByRole('tab', { name: t('tabs.settings') }).click();
  await clickButton(page, t('settings.nursery'));
  await page.getByText(t('nursery.notMonitor')).scrollIntoViewIfNeeded();
}

export const NURSERY_STATES: ScreenState[] = [
  { name: 'nursery-empty', launch: launchAsPro('/nursery') },
  { name: 'nursery-schedule', launch: launchAsPro('/nursery', LISTENING) },
  {
    name: 'nursery-first-entry',
    launch: launchAsPro('/nursery'),
    prepare: (page, t) => clickButton(page, t('nursery.addEntry')),
  },
  {
    name: 'nursery-entry-refused',
    launch: launchAsPro('/nursery', { data: { nursery: NURSERY } }),
    async prepare(page, t) {
      await clickButton(page, t('nursery.colours.red'));
      await clickButton(page, t('common.delete'));
    },
  },
  {
    name: 'nursery-listening',
    launch: launchAsPro('/', LISTENING),
    prepare: openNurseryWhilePlaying,
  },
  {
    name: 'nursery-mic-failed',
    launch: launchAsPro('/', {
      ...LISTENING,
      simulation: { micPermission: 'granted', isMicFailing: true },
    }),
    prepare: openNurseryWhilePlaying,
  },
  {
    name: 'nursery-mic-denied',
    launch: launchAsPro('/nursery', { simulation: { promptAnswer: 'deny' } }),
    async prepare(page, t) {
      await page.getByRole('switch').click();
      await page.getByText(t('nursery.micDenied')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'nursery-review',
    launch: launchAsPro('/nursery', { rawData: { nursery: '{' } }),
  },
  {
    name: 'nursery-trial-ended',
    launch: { path: '/nursery', data: { nursery: NURSERY, entitlement: ENDED_TRIAL } },
  },
];
