import type { Page } from '@playwright/test';

import type { LaunchOptions } from '@/e2e/support/launchApp';
import { getButton } from '@/e2e/support/listening';
import { SCHEDULE } from '@/e2e/support/nightData';
import type { Translate } from '@/e2e/support/translate';

export const NURSERY = { volumeCap: 0.5, schedule: SCHEDULE };

export const LISTENING = {
  data: { nursery: { ...NURSERY, cryDetection: true } },
  simulation: { micPermission: 'granted' },
} as const;

export function launchAsPro(path: string, options: LaunchOptions = {}): LaunchOptions {
  return { path, isPro: true, ...options };
}

export function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name }).last().click();
}

export function startPlayback(page: Page, t: Translate) {
  return getButton(page, t('common.play')).last().click();
}
