import { expect, type Page, test } from '@playwright/test';

import { launchApp } from './support/launchApp';
import { createMix, getButton, getDialog } from './support/listening';
import { getOutputGain } from './support/phone';

const MIXES = [createMix(1, 'Evening', 'rain', 'fire'), createMix(2, 'Storm', 'ocean', 'thunder')];
const LIBRARY = { mixes: { mixes: MIXES } };

async function runRowAction(page: Page, mixName: string, action: 'Rename' | 'Delete') {
  await getButton(page, `More for ${mixName}`).click();
  await getButton(page, action).click();
}

async function deleteMix(page: Page, mixName: string) {
  await runRowAction(page, mixName, 'Delete');
  await getDialog(page, 'Delete this mix?').getByRole('button', { name: 'Delete' }).click();
}

test('acceptance 8: deleting mixes updates the list and ends in the empty state', async ({
  page,
}) => {
  await launchApp(page, { path: '/mixes', isPro: true, data: LIBRARY });

  await deleteMix(page, 'Evening');
  await expect(getButton(page, /^More for/)).toHaveAccessibleName('More for Storm');
  await deleteMix(page, 'Storm');

  await expect(page.getByText('No saved mixes yet.')).toBeVisible();
  await expect(page.getByText('Build one in the mixer and tap Save.')).toBeVisible();
});

test('cancelling a deletion keeps the mix', async ({ page }) => {
  await launchApp(page, { path: '/mixes', isPro: true, data: LIBRARY });
  await runRowAction(page, 'Evening', 'Delete');

  await getButton(page, 'Cancel').click();

  await expect(getButton(page, /^More for/)).toHaveCount(2);
});

test('a deleted mix keeps playing', async ({ page }) => {
  await launchApp(page, { path: '/mixes', isPro: true, data: LIBRARY });
  await getButton(page, 'Evening, Rain · Fire').click();

  await deleteMix(page, 'Evening');

  await expect(getButton(page, 'Your mix, Rain · Fire')).toBeVisible();
  await expect.poll(() => getOutputGain(page)).toBe(0.5);
});

test('the return key saves a new name, trimmed', async ({ page }) => {
  await launchApp(page, { path: '/mixes', isPro: true, data: LIBRARY });
  await runRowAction(page, 'Evening', 'Rename');

  await page.getByRole('textbox').fill('  雨の夜  ');
  await page.keyboard.press('Enter');

  await expect(getButton(page, '雨の夜, Rain · Fire')).toHaveAttribute(
    'aria-label',
    '雨の夜, Rain · Fire',
  );
});

test('the empty state opens the Mixer', async ({ page }) => {
  await launchApp(page, { path: '/mixes', isPro: true });

  await getButton(page, 'Open the mixer').click();

  await expect(getDialog(page, 'Mixer')).toBeVisible();
});

test('a free user sees an explanation that leads to the Pro sheet', async ({ page }) => {
  await launchApp(page, { path: '/mixes' });
  await expect(page.getByRole('heading', { name: 'Keep the mixes you love' })).toBeVisible();

  await getButton(page, 'Unlock Pro').click();

  await expect(getDialog(page, 'Lullmere Pro')).toBeVisible();
});

test('without Pro, a mix within the free limits plays in full', async ({ page }) => {
  await launchApp(page, { path: '/mixes', data: LIBRARY });

  await getButton(page, 'Evening, Rain · Fire').click();

  await page.getByRole('tab', { name: 'Now' }).click();
  await expect(page.getByRole('heading', { name: 'Evening' })).toBeVisible();
  await expect(page.getByRole('timer')).toBeHidden();
});

test('without Pro, a mix with a Pro sound plays as a preview', async ({ page }) => {
  await launchApp(page, { path: '/mixes', data: LIBRARY });

  await getButton(page, 'Storm, Ocean · Thunder, needs Pro').click();

  await expect(getButton(page, 'Storm, Pro preview')).toBeVisible();
});

test('a stored mix with an unknown sound is reported and costs no other mix', async ({ page }) => {
  const mixes = JSON.stringify({ version: 1, data: LIBRARY.mixes }).replace('thunder', 'whale');

  await launchApp(page, { path: '/mixes', isPro: true, rawData: { mixes } });

  await expect(page.getByRole('alert')).toContainText('Some saved data couldn’t be read');
  await expect(getButton(page, /^More for/)).toHaveAccessibleName('More for Evening');
});

test('a list of 500 mixes renders only the cards near the screen', async ({ page }) => {
  const mixes = Array.from({ length: 500 }, (_, index) => createMix(index, `Mix ${index}`, 'rain'));
  await launchApp(page, { path: '/mixes', isPro: true, data: { mixes: { mixes } } });

  await expect(getButton(page, 'More for Mix 12')).toBeAttached();

  expect(await getButton(page, /^More for/).count()).toBeLessThan(40);
});
