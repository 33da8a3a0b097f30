import type { Page } from '@playwright/test';

import { MINUTE_MS } from '@/domain/time';
import type { LaunchOptions } from '@/e2e/support/launchApp';
import { createSession, createTrial, getButton } from '@/e2e/support/listening';
import { advanceClock } from '@/e2e/support/phone';
import { DAWN_ON, ENDED_TRIAL, SCHEDULE, reportStillness } from '@/e2e/support/nightData';
import type { Translate } from '@/e2e/support/translate';

import type { ScreenState } from './screenState';

const HARVEST_TRAIN = createSession('brown', 'train');
const NURSERY = { volumeCap: 0.5, schedule: SCHEDULE };
const LISTENING = {
  data: { nursery: { ...NURSERY, cryDetection: true } },
  simulation: { micPermission: 'granted' },
} as const;

function launchAsPro(path: string, options: LaunchOptions = {}): LaunchOptions {
  return { path, isPro: true, ...options };
}

function launchBedside(time: string, data: LaunchOptions['data'] = {}): LaunchOptions {
  return launchAsPro('/bedside', {
    time: `2027-01-12T${time}:00-05:00`,
    data: { session: HARVEST_TRAIN, ...data },
    simulation: { micPermission: 'granted' },
  });
}

function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name }).last().click();
}

/** Starts the timer, and opens its sheet again `elapsedMin` later. */
async function reopenTimer(page: Page, t: Translate, elapsedMin: number) {
  await clickButton(page, t('timer.start'));
  await advanceClock(page, elapsedMin * MINUTE_MS);
  await clickButton(page, t('now.timerLabel', { status: '' }).trim());
}

function startPlayback(page: Page, t: Translate) {
  return getButton(page, t('common.play')).last().click();
}

async function openNurseryWhilePlaying(page: Page, t: Translate) {
  await startPlayback(page, t);
  await page.getByRole('tab', { name: t('tabs.settings') }).click();
  await clickButton(page, t('settings.nursery'));
  await page.getByText(t('nursery.notMonitor')).scrollIntoViewIfNeeded();
}

/** Clicks a corner, which neither the clock nor the strip covers. */
function hideControls(page: Page, t: Translate) {
  return page
    .getByRole('button', { name: t('bedside.hideControls') })
    .click({ position: { x: 4, y: 4 } });
}

const TIMER_STATES: ScreenState[] = [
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

const DAWN_STATES: ScreenState[] = [
  { name: 'dawn-off', launch: launchAsPro('/dawn') },
  { name: 'dawn-on', launch: launchAsPro('/dawn', { data: { dawn: DAWN_ON } }) },
  {
    name: 'dawn-time-editor',
    launch: launchAsPro('/dawn', { data: { dawn: DAWN_ON } }),
    prepare: (page, t) => clickButton(page, t('dawn.wakeTimeLabel', { time: '' }).trim()),
  },
  {
    name: 'dawn-time-invalid',
    launch: launchAsPro('/dawn'),
    async prepare(page, t) {
      await clickButton(page, t('dawn.wakeTimeLabel', { time: '' }).trim());
      await page.getByRole('textbox').last().fill('75');
    },
  },
  {
    name: 'dawn-notifications-denied',
    launch: launchAsPro('/dawn', {
      data: { dawn: DAWN_ON },
      simulation: { alarmPermission: 'notificationsDenied' },
    }),
  },
  {
    name: 'dawn-exact-alarms-denied',
    launch: launchAsPro('/dawn', {
      data: { dawn: DAWN_ON },
      simulation: { alarmPermission: 'exactAlarmsDenied' },
    }),
  },
  {
    name: 'dawn-trial-once-capped-testing',
    launch: {
      path: '/dawn',
      data: { dawn: { ...DAWN_ON, days: [] }, entitlement: createTrial(2), nursery: NURSERY },
    },
    async prepare(page, t) {
      await clickButton(page, t('dawn.startTest'));
      await page.getByText(t('dawn.howItWorks')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'dawn-trial-ended',
    launch: { path: '/dawn', data: { dawn: DAWN_ON, entitlement: ENDED_TRIAL } },
  },
  {
    name: 'dawn-grace-period',
    launch: {
      path: '/dawn',
      data: {
        dawn: DAWN_ON,
        entitlement: { ...ENDED_TRIAL, graceEndsAt: '2027-01-12T17:00:00.000Z' },
      },
    },
  },
  {
    name: 'dawn-snoozed',
    launch: launchAsPro('/dawn', {
      time: '2027-01-12T06:46:00-05:00',
      data: {
        dawn: { ...DAWN_ON, pendingDate: '2027-01-13', snoozedUntil: '2027-01-12T11:54:00.000Z' },
      },
    }),
  },
  {
    name: 'wake',
    launch: launchAsPro('/', { time: '2027-01-12T06:45:05-05:00', data: { dawn: DAWN_ON } }),
  },
];

const NURSERY_STATES: ScreenState[] = [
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
    prepare: (page, t) => clickButton(page, t('common.dismiss')),
  },
  {
    name: 'nursery-trial-ended',
    launch: { path: '/nursery', data: { nursery: NURSERY, entitlement: ENDED_TRIAL } },
  },
];

const BEDSIDE_STATES: ScreenState[] = [
  {
    name: 'bedside-clock',
    launch: launchBedside('02:17', { dawn: DAWN_ON }),
    prepare: hideControls,
  },
  {
    name: 'bedside-controls',
    launch: launchBedside('02:17', { dawn: DAWN_ON }),
    prepare: startPlayback,
  },
  {
    name: 'bedside-red-listening',
    launch: launchBedside('00:48', {
      ...LISTENING.data,
      dawn: DAWN_ON,
      bedside: { showSeconds: true },
    }),
    prepare: startPlayback,
  },
  {
    name: 'bedside-yellow',
    launch: launchBedside('06:40', { nursery: NURSERY }),
    prepare: hideControls,
  },
  {
    name: 'bedside-green',
    launch: launchBedside('07:02', { nursery: NURSERY, bedside: { brightness: 0.3 } }),
    prepare: hideControls,
  },
];

export const NIGHT_STATES = [...TIMER_STATES, ...DAWN_STATES, ...NURSERY_STATES, ...BEDSIDE_STATES];
