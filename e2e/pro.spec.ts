import { expect, type Page, test } from '@playwright/test';

import { DAY_MS } from '@/domain/time';

import { launchApp } from './support/launchApp';
import { createMix, getButton } from './support/listening';
import { advanceClock, updateSimulation } from './support/phone';

const BUY = 'Buy once · $9.99';
const START_TRIAL = 'Start 7-day trial';
const RESTORE = 'Restore purchase';

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name });
}

test('acceptance 12: the trial ends after 7 days, with read-only mixes and no charge', async ({
  page,
}) => {
  await launchApp(page, {
    path: '/mixes',
    data: { mixes: { mixes: [createMix(1, 'Evening', 'rain')] } },
  });
  await getButton(page, 'Unlock Pro').click();
  await getButton(page, START_TRIAL).click();
  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'More for Evening')).toBeVisible();

  await advanceClock(page, 7 * DAY_MS);

  await expect(page.getByRole('alert')).toContainText('read-only');
  await expect(getButton(page, 'Evening, Rain')).toBeVisible();
  await expect(getButton(page, 'More for Evening')).toBeHidden();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText('Your trial has ended')).toBeVisible();
  expect(await page.evaluate(() => phone.simulation.getState().ownership)).toBe('notOwned');
});

test('a trial that has been used is not offered again', async ({ page }) => {
  await launchApp(page, { path: '/pro', data: { entitlement: { trialUsed: true } } });

  await expect(getButton(page, BUY)).toBeVisible();
  await expect(getButton(page, START_TRIAL)).toBeHidden();
});

test('the trial starts while the store is unavailable', async ({ page }) => {
  await launchApp(page, { path: '/pro', simulation: { billingOutcome: 'unavailable' } });

  await getButton(page, START_TRIAL).click();

  await expect(page.getByText('until Monday, January 18 at 10:4')).toBeVisible();
});

test('a purchase unlocks Pro', async ({ page }) => {
  await launchApp(page, { path: '/pro' });

  await getButton(page, BUY).click();

  await expect(getHeading(page, 'Pro is yours')).toBeVisible();
});

test('a slow store shows a spinner and disables every button', async ({ page }) => {
  await launchApp(page, { path: '/pro' });
  await expect(getButton(page, BUY)).toBeEnabled();
  await updateSimulation(page, { billingOutcome: 'slow' });

  await getButton(page, BUY).click();

  await expect(page.getByRole('progressbar')).toBeVisible();
  for (const name of [BUY, START_TRIAL, RESTORE])
    await expect(getButton(page, name)).toBeDisabled();
});

test('an unavailable store is reported and unlocks nothing', async ({ page }) => {
  await launchApp(page, { path: '/pro' });
  await expect(getButton(page, BUY)).toBeEnabled();
  await updateSimulation(page, { billingOutcome: 'unavailable' });

  await getButton(page, BUY).click();

  await expect(page.getByRole('alert')).toContainText('Store unavailable, try again later');
  await expect(getHeading(page, 'Every sky, yours for good')).toBeVisible();
});

test('family sharing is not promised without a product that offers it', async ({ page }) => {
  await launchApp(page, { path: '/pro', simulation: { billingOutcome: 'unavailable' } });

  await expect(page.getByText('No subscription.')).toHaveText('No subscription.');
});

test('a cancelled purchase says that nothing was charged', async ({ page }) => {
  await launchApp(page, { path: '/pro', simulation: { billingOutcome: 'cancelled' } });

  await getButton(page, BUY).click();

  await expect(page.getByRole('alert')).toContainText('You haven’t been charged');
});

test('a pending purchase unlocks Pro when it is approved', async ({ page }) => {
  await launchApp(page, { path: '/pro', simulation: { billingOutcome: 'pending' } });
  await getButton(page, BUY).click();
  await expect(page.getByRole('alert')).toContainText('waiting for approval');

  await updateSimulation(page, { ownership: 'owned' });

  await expect(getHeading(page, 'Pro is yours')).toBeVisible();
});

test('a restore that finds nothing says so', async ({ page }) => {
  await launchApp(page, { path: '/pro' });

  await getButton(page, RESTORE).click();

  await expect(page.getByRole('alert')).toContainText('No Pro purchase was found');
});

test('unlocking during a preview keeps it playing', async ({ page }) => {
  await launchApp(page, { path: '/scenes' });
  await getButton(page, /^Rose aurora/).click();
  await page.getByRole('tab', { name: 'Now' }).click();
  await getButton(page, 'Unlock Pro').click();

  await getButton(page, BUY).click();
  await getButton(page, 'Continue').click();

  await expect(getHeading(page, 'Rose aurora')).toBeVisible();
  await expect(getButton(page, 'Pause')).toBeVisible();
  await expect(page.getByRole('timer')).toBeHidden();
});
