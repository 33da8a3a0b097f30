import { expect, test } from '@playwright/test';

import { launchApp } from './support/launchApp';
import { getButton } from './support/listening';

test('the play link starts the last mix on a cold start', async ({ page }) => {
  await launchApp(page, { path: '/command/play' });

  await expect(getButton(page, 'Pause')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('the scene link loads that scene into Now', async ({ page }) => {
  await launchApp(page, { path: '/command/scene?id=nightTide' });

  await expect(page.getByRole('heading', { name: 'Night tide' })).toBeVisible();
});

test('the timer link starts the countdown', async ({ page }) => {
  await launchApp(page, { path: '/command/timer?minutes=20' });

  await expect(getButton(page, 'Sleep timer: 20 minutes left')).toBeVisible();
});

test('a timer link outside the range gets a message and starts nothing', async ({ page }) => {
  await launchApp(page, { path: '/command/timer?minutes=2' });

  await expect(page.getByRole('alert')).toContainText('5 to 720 minutes');
  await expect(getButton(page, 'Play')).toBeVisible();
});
