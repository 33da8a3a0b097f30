import { expect, type Page, test } from '@playwright/test';

import { MINUTE_MS } from '@/domain/time';

import { launchApp, type LaunchOptions } from './support/launchApp';
import { dragSlider, getButton, getDialog } from './support/listening';
import { reportStillness } from './support/nightData';
import { advanceClock, getOutputGain } from './support/phone';

const MASTER_VOLUME = 0.5;

function getChip(page: Page) {
  return getButton(page, /^Sleep timer:/);
}

function chooseOption(page: Page, groupName: string, name: string) {
  return page
    .getByRole('radiogroup', { name: groupName })
    .getByRole('radio', { name, exact: true })
    .click();
}

async function openSheet(page: Page, options: LaunchOptions = {}) {
  await launchApp(page, options);
  await getChip(page).click();
}

async function enterCustomDuration(page: Page, text: string) {
  await chooseOption(page, 'Duration', 'Custom');
  await page.getByRole('textbox', { name: 'Minutes' }).fill(text);
  await getButton(page, 'Set duration').click();
}

test('starting a timer plays the mix and counts down on Now', async ({ page }) => {
  await openSheet(page);
  await chooseOption(page, 'Duration', '15 min');
  await getButton(page, 'Start timer').click();

  await expect(getChip(page)).toHaveText(/14:\d\d/);
  await expect(getButton(page, 'Pause')).toBeVisible();
});

test('the curve names the clock times of the draft', async ({ page }) => {
  await openSheet(page);
  await chooseOption(page, 'Duration', '30 min');
  await chooseOption(page, 'Fade length', '5 min');

  const name = 'The volume fades from 11:07 pm and is silent at 11:12 pm';
  await expect(page.getByRole('img', { name })).toBeVisible();
});

test('a fade-out timer pauses playback at its deadline', async ({ page }) => {
  await openSheet(page);
  await getButton(page, 'Start timer').click();
  await advanceClock(page, 45 * MINUTE_MS);

  await expect(getButton(page, 'Play')).toBeVisible();
  await expect(getChip(page)).toHaveText(/Off/);
});

test('a floor timer holds the level that its slider set', async ({ page }) => {
  await openSheet(page);
  await chooseOption(page, 'At the end', 'Settle to floor');
  await dragSlider(page, 'Floor level', 1);
  await getButton(page, 'Start timer').click();
  await advanceClock(page, 46 * MINUTE_MS);

  await expect.poll(() => getOutputGain(page)).toBeCloseTo(MASTER_VOLUME * 0.4);
  await getChip(page).click();
  await expect(page.getByText('40% of your volume')).toBeVisible();
});

test('a custom duration accepts Arabic-Indic digits and spaces', async ({ page }) => {
  await openSheet(page);
  await enterCustomDuration(page, ' ١٢٠ ');
  await getButton(page, 'Start timer').click();

  await expect(getChip(page)).toHaveText(/1:59:\d\d/);
});

for (const text of ['4', '721', '7.5', '']) {
  test(`the custom duration "${text}" is refused with the allowed range`, async ({ page }) => {
    await openSheet(page);
    await enterCustomDuration(page, text);

    await expect(page.getByRole('alert')).toContainText('Enter a whole number from 5 to 720');
  });
}

test('the settings of the last timer are offered after a relaunch', async ({ page }) => {
  await openSheet(page);
  await chooseOption(page, 'Duration', '90 min');
  await getButton(page, 'Start timer').click();
  await expect(getChip(page)).toHaveText(/1:29/);
  await page.reload();
  await getChip(page).click();

  await expect(page.getByRole('radio', { name: '90 min' })).toBeChecked();
});

test('a running timer changes only on Restart', async ({ page }) => {
  await openSheet(page);
  await getButton(page, 'Start timer').click();
  await getChip(page).click();
  await chooseOption(page, 'Duration', '15 min');
  await expect(page.getByRole('timer')).toHaveText(/44:\d\d/);

  await getButton(page, 'Restart').click();

  await expect(getChip(page)).toHaveText(/14:\d\d/);
});

test('cancelling a timer keeps the sound playing', async ({ page }) => {
  await openSheet(page);
  await getButton(page, 'Start timer').click();
  await getChip(page).click();
  await getButton(page, 'Cancel timer').click();

  await expect(getChip(page)).toHaveText(/Off/);
  await expect(getButton(page, 'Pause')).toBeVisible();
});

test('wind-down opens the Pro sheet for a free user', async ({ page }) => {
  await openSheet(page);
  await page.getByRole('switch').click();

  await expect(getDialog(page, 'Lullmere Pro')).toBeVisible();
});

test('wind-down is disabled with a note when no watch is paired', async ({ page }) => {
  await openSheet(page, { isPro: true });

  await expect(page.getByRole('switch')).toBeDisabled();
  await expect(page.getByText('No watch is paired')).toBeVisible();
});

test('wind-down can be switched off after the watch is unpaired', async ({ page }) => {
  await openSheet(page, { isPro: true, data: { timer: { watchWindDown: true } } });
  await page.getByRole('switch').click();

  await expect(page.getByRole('switch')).not.toBeChecked();
});

test('wind-down says when it is lowering the sound', async ({ page }) => {
  await openSheet(page, { isPro: true, simulation: { watchPairing: 'wearOs' } });
  await page.getByRole('switch').click();
  await getButton(page, 'Start timer').click();
  await reportStillness(page, 21);
  await getChip(page).click();

  await expect(page.getByRole('switch')).toContainText('the sound is lower');
});
