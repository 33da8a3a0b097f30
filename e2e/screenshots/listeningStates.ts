import type { Page } from '@playwright/test';

import { findScene } from '@/data/catalog';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { LAUNCH_TIME, type LaunchOptions } from '@/e2e/support/launchApp';
import {
  createMix,
  createSession,
  createTrial,
  getButton,
  startRowSwipe,
} from '@/e2e/support/listening';
import { advanceClock, emitAudioEvent, updateSimulation } from '@/e2e/support/phone';
import type { Translate } from '@/e2e/support/translate';

import type { ScreenState } from './screenState';

type Step = (page: Page, t: Translate) => Promise<unknown>;

const MIXES = [
  createMix(1, 'Rainy fire', 'rain', 'fire'),
  createMix(2, 'Far-off storm', 'ocean', 'thunder'),
  createMix(3, 'The long way home through the hills 🌙', 'crickets', 'train', 'wind', 'pink'),
  createMix(4, 'Mia’s nap', 'heartbeat', 'pink'),
];
const LIBRARY = {
  mixes: { mixes: MIXES },
  session: { layers: MIXES[0].layers, sourceId: MIXES[0].id },
};
const RAINY_FIRE = { session: createSession('rain', 'fire') };
const THREE_LAYERS = { session: createSession('rain', 'fire', 'crickets') };
const TRIAL_ENDED = { entitlement: { trialUsed: true } };
const TIMER_STARTED_AT = new Date(Date.parse(LAUNCH_TIME) - 13 * MINUTE_MS).toISOString();
const RUNNING_TIMER = { timer: { status: 'running', startedAt: TIMER_STARTED_AT } } as const;
const NIGHT_SETTINGS = {
  dawn: { enabled: true, time: '06:45', pendingDate: '2027-01-12' },
  nursery: { volumeCap: 0.4, cryDetection: true },
};

function defineState(name: string, launch: LaunchOptions, ...steps: Step[]): ScreenState {
  async function prepare(page: Page, t: Translate) {
    for (const step of steps) await step(page, t);
  }
  return { name, launch, prepare };
}

function pressButton(key: string, values?: Record<string, unknown>): Step {
  return (page, t) => getButton(page, t(key, values)).last().click();
}

function pressByName(role: 'button' | 'radio' | 'checkbox', key: string): Step {
  return (page, t) =>
    page
      .getByRole(role, { name: t(key) })
      .first()
      .click();
}

function enterName(name: string): Step {
  return (page) => page.getByRole('textbox').fill(name);
}

const play = pressButton('common.play');
const openSave = pressButton('mixer.saveMix');
const expandMix = pressButton('mixes.actionsLabel', { name: MIXES[1].name });
const buy = pressButton('pro.buyWithPrice', { price: '$9.99' });
const restore = pressButton('pro.restore');
const previewScene = [
  pressByName('radio', 'categories.Night'),
  pressByName('button', 'sceneNames.nightTrain'),
];
const openNow: Step = (page, t) => page.getByRole('tab', { name: t('tabs.now') }).click();
const swipeFire: Step = (page, t) =>
  startRowSwipe(page, t('mixer.volumeLabel', { sound: t('sounds.fire.name') }), -100);
const scrollToEnd: Step = (page, t) =>
  page.getByText(t('settings.privacyTitle')).evaluate((element) => element.scrollIntoView());

export const LISTENING_STATES: ScreenState[] = [
  defineState('now-cold-start', {}),
  defineState('now-timer', { isPro: true, data: { ...LIBRARY, ...RUNNING_TIMER } }, play),
  defineState(
    'now-floor',
    {
      data: {
        session: { layers: findScene('nightTide')!.layers, sourceId: 'nightTide' },
        timer: { status: 'running', endMode: 'floor', startedAt: TIMER_STARTED_AT },
      },
    },
    play,
    (page) => advanceClock(page, HOUR_MS),
  ),
  defineState(
    'now-dawn-cap-listening',
    {
      isPro: true,
      data: { ...NIGHT_SETTINGS, session: createSession('heartbeat', 'pink') },
      simulation: { micPermission: 'granted' },
    },
    play,
  ),
  defineState('now-preview', { path: '/scenes' }, ...previewScene, openNow),
  defineState('now-locked-mix', {
    data: {
      ...LIBRARY,
      ...TRIAL_ENDED,
      session: { layers: MIXES[2].layers, sourceId: MIXES[2].id },
    },
  }),
  defineState('notice-headphones', {}, play, (page) =>
    emitAudioEvent(page, { type: 'outputDisconnected' }),
  ),
  defineState('notice-nursery-unreadable', { rawData: { nursery: '{' } }),

  defineState('mixer-one-layer', { path: '/mixer' }),
  defineState('mixer-three-layers', { path: '/mixer', isPro: true, data: THREE_LAYERS }),
  defineState('mixer-swipe', { path: '/mixer', data: RAINY_FIRE }, swipeFire),
  defineState(
    'mixer-preview',
    { path: '/scenes' },
    ...previewScene,
    openNow,
    pressButton('now.mixerLabel', { count: 2 }),
  ),
  defineState('mixer-save', { path: '/mixer', isPro: true }, openSave, enterName('Rainy fire')),
  defineState(
    'mixer-save-empty',
    { path: '/mixer', isPro: true },
    openSave,
    pressButton('common.save'),
  ),
  defineState(
    'mixer-save-too-long',
    { path: '/mixer', isPro: true },
    openSave,
    enterName('z'.repeat(41)),
  ),
  defineState('mixer-save-update', { path: '/mixer', isPro: true, data: LIBRARY }, openSave),
  defineState(
    'mixer-saved',
    { path: '/mixer', isPro: true, data: RAINY_FIRE },
    openSave,
    enterName('Rainy fire'),
    pressButton('common.save'),
  ),
  defineState(
    'mixer-save-failed',
    { path: '/mixer', isPro: true, simulation: { isStorageFailing: true } },
    openSave,
    enterName('Rainy fire'),
    pressButton('common.save'),
  ),
  defineState('sounds-pro', { path: '/add-sound', isPro: true, data: THREE_LAYERS }),
  defineState(
    'sounds-locked',
    { path: '/add-sound' },
    pressByName('checkbox', 'sounds.thunder.name'),
  ),
  defineState(
    'sounds-last-layer',
    { path: '/add-sound' },
    pressByName('checkbox', 'sounds.white.name'),
  ),

  defineState('scenes-noise', { path: '/scenes' }),
  defineState(
    'scenes-playing',
    { path: '/scenes', data: RUNNING_TIMER },
    pressByName('radio', 'categories.Nature'),
    pressByName('button', 'sceneNames.northernWind'),
  ),
  defineState('scenes-preview', { path: '/scenes' }, ...previewScene),

  defineState('mixes-locked', { path: '/mixes' }),
  defineState('mixes-empty', { path: '/mixes', isPro: true }),
  defineState('mixes-list', { path: '/mixes', isPro: true, data: LIBRARY }, play, expandMix),
  defineState(
    'mixes-rename',
    { path: '/mixes', isPro: true, data: LIBRARY },
    expandMix,
    pressButton('mixes.rename'),
  ),
  defineState(
    'mixes-delete',
    { path: '/mixes', isPro: true, data: LIBRARY },
    expandMix,
    pressButton('common.delete'),
  ),
  defineState('mixes-read-only', { path: '/mixes', data: { ...LIBRARY, ...TRIAL_ENDED } }),
  defineState('mixes-unknown-sound', {
    path: '/mixes',
    isPro: true,
    rawData: {
      mixes: JSON.stringify({ version: 1, data: { mixes: MIXES } }).replace('thunder', 'whale'),
    },
  }),

  defineState('pro-offer', { path: '/pro' }),
  defineState('pro-trial-used', { path: '/pro', data: TRIAL_ENDED }),
  defineState(
    'pro-slow',
    { path: '/pro' },
    (page) => updateSimulation(page, { billingOutcome: 'slow' }),
    buy,
  ),
  defineState('pro-unavailable', { path: '/pro', simulation: { billingOutcome: 'unavailable' } }),
  defineState('pro-cancelled', { path: '/pro', simulation: { billingOutcome: 'cancelled' } }, buy),
  defineState('pro-pending', { path: '/pro', simulation: { billingOutcome: 'pending' } }, buy),
  defineState('pro-nothing-to-restore', { path: '/pro' }, restore),
  defineState('pro-trial-started', { path: '/pro' }, pressButton('pro.startTrial')),
  defineState('pro-purchased', { path: '/pro' }, buy),

  defineState('settings-free', { path: '/settings' }),
  defineState('settings-trial', {
    path: '/settings',
    data: { ...NIGHT_SETTINGS, nursery: { volumeCap: 0.5 }, entitlement: createTrial(2) },
  }),
  defineState('settings-trial-ended', { path: '/settings', data: TRIAL_ENDED }),
  defineState('settings-pro', { path: '/settings', isPro: true }, scrollToEnd),
  defineState(
    'settings-restore-unavailable',
    { path: '/settings', simulation: { billingOutcome: 'unavailable' } },
    restore,
  ),
  defineState(
    'settings-icon-failed',
    { path: '/settings', isPro: true, simulation: { isIconFailing: true } },
    pressByName('radio', 'appIcons.aurora'),
  ),
  defineState('language', { path: '/settings' }, pressByName('button', 'settings.language')),
  defineState('not-found', { path: '/no-such-route' }),
];
