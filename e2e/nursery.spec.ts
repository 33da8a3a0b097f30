import { expect, type Page, test } from '@playwright/test';

import { launchApp, type LaunchOptions } from './support/launchApp';
import { dragSlider, getButton, getDialog } from './support/listening';
import { ENDED_TRIAL, SCHEDULE } from './support/nightData';
import { getOutputGain } from './support/phone';

function openNursery(page: Page, options: LaunchOptions = {}) {
  return launchApp(page, { path: '/nursery', isPro: true, ...options });
}

function openSchedule(page: Page) {
  return openNursery(page, { data: { nursery: { schedule: SCHEDULE } } });
}

function getEntry(page: Page, label: string) {
  return getButton(page, new RegExp(`^${label}`));
}

async function enableCryDetectionWhilePlaying(page: Page, options: LaunchOptions = {}) {
  await openNursery(page, { path: '/', ...options });
  await getButton(page, 'Play').click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, /^Nursery/).click();
  await page.getByRole('switch', { name: 'Raise the sound gently' }).click();
}

test('acceptance 9: with the cap at 0.5, the maximum master volume plays at 0.5', async ({
  page,
}) => {
  await openNursery(page, { data: { session: { masterVolume: 0.1 } } });
  await dragSlider(page, 'Volume cap', 0.38);
  await expect(page.getByRole('slider', { name: 'Volume cap' })).toHaveAttribute(
    'aria-valuetext',
    '50%',
  );
  await getButton(page, 'Back').click();
  await getButton(page, 'Play').click();

  await dragSlider(page, 'Volume', 1);

  await expect(page.getByRole('slider', { name: 'Volume' })).toHaveAttribute(
    'aria-valuetext',
    '100%',
  );
  await expect.poll(() => getOutputGain(page)).toBe(0.5);
});

test('acceptance 10: denying the microphone leaves cry detection off and explains why', async ({
  page,
}) => {
  await openNursery(page, { simulation: { promptAnswer: 'deny' } });
  await page.getByRole('switch').click();

  await expect(page.getByRole('alert')).toContainText('Cry detection needs the microphone');
  await expect(page.getByRole('switch')).not.toBeChecked();
});

test('cry detection switches on once system settings allow the microphone', async ({ page }) => {
  await openNursery(page, { simulation: { promptAnswer: 'deny' } });
  await page.getByRole('switch').click();
  await getButton(page, 'Open system settings').click();
  await page.getByRole('switch').click();

  await expect(page.getByText('Not listening until sound plays')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('the indicator reports a cry', async ({ page }) => {
  await enableCryDetectionWhilePlaying(page);
  await expect(page.getByText('Listening for cries').last()).toBeVisible();

  await page.evaluate(() => phone.services.mic.simulateCry());

  await expect(page.getByText('Heard a cry')).toBeVisible();
});

test('the indicator reports a microphone that could not start', async ({ page }) => {
  await enableCryDetectionWhilePlaying(page, { simulation: { isMicFailing: true } });

  await expect(page.getByText('the microphone couldn’t restart')).toBeVisible();
});

test('the first schedule entry brings a red one with it', async ({ page }) => {
  await openNursery(page);
  await getButton(page, 'Add a time').click();
  await getButton(page, 'Save').click();

  await expect(getEntry(page, 'OK to get up')).toContainText('7:00 am');
  await expect(getEntry(page, 'Stay in bed')).toContainText('7:00 pm');
});

test('an edited entry replaces the original', async ({ page }) => {
  await openSchedule(page);
  await getEntry(page, 'Quiet play').click();
  await page.getByRole('textbox', { name: 'Minute' }).fill('15');
  await getButton(page, 'Save').click();

  await expect(getEntry(page, 'Quiet play')).toContainText('6:15 am');
});

test('a duplicate time is refused', async ({ page }) => {
  await openSchedule(page);
  await getEntry(page, 'Quiet play').click();
  await page.getByRole('textbox', { name: 'Hour' }).fill('7');
  await page.getByRole('textbox', { name: 'Minute' }).fill('00');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText('already starts at this time');
});

test('a deleted entry leaves the list', async ({ page }) => {
  await openSchedule(page);
  await getEntry(page, 'Quiet play').click();
  await getButton(page, 'Delete').click();

  await expect(getEntry(page, 'Stay in bed')).toContainText('until 7:00 am');
  await expect(getEntry(page, 'Quiet play')).toHaveCount(0);
});

test('the only red entry cannot be deleted before the others', async ({ page }) => {
  await openSchedule(page);
  await getEntry(page, 'Stay in bed').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByRole('alert')).toContainText('delete the other times first');
});

test('unreadable settings ask for a review until it is confirmed', async ({ page }) => {
  await openNursery(page, { rawData: { nursery: '{' } });
  await expect(page.getByText('volume cap is at its lowest')).toBeVisible();

  await getButton(page, 'These settings are right').click();

  await expect(page.getByText('volume cap is at its lowest')).toHaveCount(0);
});

test.describe('after the trial', () => {
  test.beforeEach(({ page }) =>
    openNursery(page, {
      isPro: false,
      data: { entitlement: ENDED_TRIAL, nursery: { volumeCap: 0.5 } },
    }),
  );

  test('the cap can be removed', async ({ page }) => {
    await dragSlider(page, 'Volume cap', 1);

    await expect(page.getByText('There is no cap')).toBeVisible();
  });

  test('the schedule opens the Pro sheet', async ({ page }) => {
    await getButton(page, 'Add a time').click();

    await expect(getDialog(page, 'Lullmere Pro')).toBeVisible();
  });
});

test('a link to Nursery opens the Pro sheet for a free user', async ({ page }) => {
  await openNursery(page, { isPro: false });

  await expect(getDialog(page, 'Lullmere Pro')).toBeVisible();
});

test('Nursery says that it is not a baby monitor', async ({ page }) => {
  await openNursery(page);

  await expect(page.getByText('This is not a baby monitor')).toBeVisible();
});
