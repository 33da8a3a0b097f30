import { expect, type Page, test } from '@playwright/test';
import { formatRgb } from 'culori';

import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { bedsideThemes } from '@/theme/night';

import { launchApp, type LaunchOptions } from './support/launchApp';
import { createTrial, dragSlider, getButton, getDialog } from './support/listening';
import { SCHEDULE } from './support/nightData';
import { advanceClock } from './support/phone';

async function enterBedside(page: Page, options: LaunchOptions = {}) {
  await launchApp(page, { isPro: true, ...options });
  await getButton(page, 'Bedside mode').click();
  await expect(getExitButton(page)).toBeVisible();
}

function getExitButton(page: Page) {
  return getButton(page, 'Exit bedside mode');
}

function getClock(page: Page) {
  return page.getByRole('img', { name: /^\d+:\d\d [ap]m$/ });
}

function getDisplayState(page: Page) {
  return page.evaluate(() => {
    const { brightness, isKeptAwake } = phone.services.display;
    return { brightness, isKeptAwake };
  });
}

test('bedside mode dims the screen and keeps it awake', async ({ page }) => {
  await enterBedside(page);

  await expect.poll(() => getDisplayState(page)).toEqual({ brightness: 0.1, isKeptAwake: true });
});

test('the brightness slider reaches the screen', async ({ page }) => {
  await enterBedside(page);
  await dragSlider(page, 'Brightness', 0);

  await expect.poll(() => getDisplayState(page)).toMatchObject({ brightness: 0.01 });
});

test('holding the exit button leaves and restores the screen', async ({ page }) => {
  await enterBedside(page);
  await getExitButton(page).hover();
  await page.mouse.down();

  await expect(getClock(page)).toHaveCount(0);
  await expect.poll(() => getDisplayState(page)).toEqual({ brightness: null, isKeptAwake: false });
});

test('a short press on the exit button does not leave', async ({ page }) => {
  await enterBedside(page);
  await getExitButton(page).click({ delay: 500 });
  await page.waitForTimeout(2500);

  await expect(getClock(page)).toBeVisible();
});

test('Back does not leave bedside mode', async ({ page }) => {
  await enterBedside(page);
  await page.goBack();
  await page.waitForTimeout(1000);

  await expect(getClock(page)).toBeVisible();
});

test('the controls hide by themselves and return on a tap', async ({ page }) => {
  await enterBedside(page);
  await expect(getExitButton(page)).toHaveCount(0);

  await page.mouse.click(195, 180);

  await expect(getExitButton(page)).toBeVisible();
});

test('a timer started from the strip counts down in bedside mode', async ({ page }) => {
  await enterBedside(page);
  await getButton(page, 'Sleep timer').click();
  await getButton(page, 'Start timer').click();

  await expect(page.getByRole('timer')).toHaveText(/44:\d\d/);
  await expect(getClock(page)).toBeVisible();
});

test('the seconds switch adds seconds to the clock', async ({ page }) => {
  await enterBedside(page);
  await page.getByRole('switch', { name: 'Show seconds' }).click();

  await expect(getClock(page)).toHaveText(/^10:4\d\d\dpm$/);
});

test('the clock shifts each minute', async ({ page }) => {
  await enterBedside(page);
  const { y } = (await getClock(page).boundingBox())!;
  await advanceClock(page, MINUTE_MS);

  await expect.poll(async () => (await getClock(page).boundingBox())!.y).not.toBe(y);
});

test('the OK-to-wake colour changes on time with no touch', async ({ page }) => {
  await enterBedside(page, {
    time: '2027-01-12T06:55:00-05:00',
    data: { nursery: { schedule: SCHEDULE } },
  });
  await expect(page.getByText('Quiet play')).toBeVisible();

  await advanceClock(page, 5 * MINUTE_MS);

  await expect(page.getByText('OK to get up')).toBeVisible();
  await expect(page.getByTestId('bedside-background')).toHaveCSS(
    'background-color',
    formatRgb(bedsideThemes.green.background),
  );
});

test('bedside mode ends without a sheet when access ends after the trial', async ({ page }) => {
  await enterBedside(page, { isPro: false, data: { entitlement: createTrial(6) } });
  await advanceClock(page, 2 * DAY_MS);

  await expect(getClock(page)).toHaveCount(0);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a link to bedside mode opens the Pro sheet for a free user', async ({ page }) => {
  await launchApp(page, { path: '/bedside' });

  await expect(getDialog(page, 'Lullmere Pro')).toBeVisible();
});
