import type { Page } from '@playwright/test';

import type { ScreenState } from '@/e2e/screenshots/screenState';
import type { LaunchOptions } from '@/e2e/support/launchApp';
import { createSession } from '@/e2e/support/listening';
import { DAWN_ON } from '@/e2e/support/nightData';
import type { Translate } from '@/e2e/support/translate';

import { launchAsPro, LISTENING, NURSERY, startPlayback } from './setup';

const HARVEST_TRAIN = createSession('brown', 'train');

function launchBedside(time: string, data: LaunchOptions['data'] = {}): LaunchOptions {
  return launchAsPro('/bedside', {
    time: `2027-01-12T${time}:00-05:00`,
    data: { session: HARVEST_TRAIN, ...data },
    simulation: { micPermission: 'granted' },
  });
}

/** Clicks a corner, which neither the clock nor the strip covers. */
function hideControls(page: Page, t: Translate) {
  return page
    .getByRole('button', { name: t('bedside.hideControls') })
    .click({ position: { x: 4, y: 4 } });
}

export const BEDSIDE_STATES: ScreenState[] = [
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
