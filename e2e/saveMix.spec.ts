import { expect, type Page, test } from '@playwright/test';

import { launchApp } from './support/launchApp';
import { closeSheet, createMix, createSession, getButton, getDialog } from './support/listening';
import { updateSimulation } from './support/phone';

const RAINY_FIRE = { session: createSession('rain', 'fire') };
const SAVED_MIX = createMix(1, 'Evening', 'rain', 'fire');
const LOADED_MIX = {
  mixes: { mixes: [SAVED_MIX] },
  session: { layers: SAVED_MIX.layers, sourceId: SAVED_MIX.id },
};

async function submitName(page: Page, name: string, buttonName = 'Save') {
  await getButton(page, 'Save mix').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await getButton(page, buttonName).click();
}

async function openMixesTab(page: Page) {
  await closeSheet(page, 'Mixer');
  await page.getByRole('tab', { name: 'Mixes' }).click();
}

test('acceptance 6: a saved mix appears in Mixes and in Now after a relaunch', async ({ page }) => {
  await launchApp(page, { isPro: true, data: RAINY_FIRE });
  await getButton(page, 'Play').click();
  await getButton(page, 'Mixer, 2 layers').click();

  await submitName(page, 'Rainy fire');

  await openMixesTab(page);
  await expect(getButton(page, 'More for Rainy fire')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => localStorage.session))
    .not.toContain('"sourceId":null');
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Rainy fire' })).toBeVisible();
});

test('acceptance 7: an empty name is refused with "Enter a name"', async ({ page }) => {
  await launchApp(page, { path: '/mixer', isPro: true });

  await submitName(page, '');

  await expect(getDialog(page, 'Save mix').getByRole('alert')).toContainText('Enter a name');
});

test('a name of spaces is refused', async ({ page }) => {
  await launchApp(page, { path: '/mixer', isPro: true });

  await submitName(page, '   ');

  await expect(page.getByRole('alert')).toContainText('Enter a name');
});

test('a name of 41 characters is refused and stays in the field', async ({ page }) => {
  await launchApp(page, { path: '/mixer', isPro: true });

  await submitName(page, 'z'.repeat(41));

  await expect(page.getByRole('alert')).toContainText('Use 40 characters or fewer');
  await expect(page.getByRole('textbox')).toHaveValue('z'.repeat(41));
});

test('a name with markup, a placeholder and emoji stays text', async ({ page }) => {
  const name = '<b>{{name}}</b> $t(tabs.now) 🌙';
  await launchApp(page, { path: '/mixer', isPro: true });

  await submitName(page, name);

  await expect(page.getByRole('alert')).toContainText(`Saved to Mixes as “${name}”.`);
});

test('a tap outside the dialog keeps a typed name', async ({ page }) => {
  await launchApp(page, { path: '/mixer', isPro: true });
  await getButton(page, 'Save mix').click();
  await page.getByRole('textbox').fill('Half a na');
  await page.waitForTimeout(500); // Past the moment in which every tap outside is ignored.

  await page.mouse.click(10, 10);

  await expect(page.getByRole('textbox')).toHaveValue('Half a na');
});

test('a double tap on Save stores one mix', async ({ page }) => {
  await launchApp(page, { path: '/mixer', isPro: true });
  await getButton(page, 'Save mix').click();
  await page.getByRole('textbox').fill('Once');

  await getButton(page, 'Save').dblclick();

  await page.goto('/mixes');
  await expect(getButton(page, 'More for Once')).toHaveCount(1);
});

test('a failed write is reported and the mix is kept', async ({ page }) => {
  await launchApp(page, { path: '/mixer', isPro: true });
  await updateSimulation(page, { isStorageFailing: true });

  await submitName(page, 'Kept');

  await expect(page.getByText('couldn’t be saved')).toBeVisible();
  await openMixesTab(page);
  await expect(getButton(page, 'More for Kept')).toBeAttached();
});

test('Update overwrites the loaded mix', async ({ page }) => {
  await launchApp(page, { path: '/mixer', isPro: true, data: LOADED_MIX });
  await getButton(page, 'Remove Fire').click();

  await submitName(page, 'Evening', 'Update mix');

  await openMixesTab(page);
  await expect(getButton(page, /^More for/)).toHaveCount(1);
  await expect(getButton(page, 'Evening, Rain').first()).toBeVisible();
});

test('Save as new leaves the loaded mix unchanged', async ({ page }) => {
  await launchApp(page, { path: '/mixer', isPro: true, data: LOADED_MIX });
  await getButton(page, 'Remove Fire').click();

  await submitName(page, 'Only rain', 'Save as new');

  await openMixesTab(page);
  await expect(getButton(page, 'Evening, Rain · Fire')).toBeVisible();
  await expect(getButton(page, 'More for Only rain')).toBeVisible();
});

test('Save mix opens the Pro sheet for a free user', async ({ page }) => {
  await launchApp(page, { path: '/mixer' });

  await getButton(page, 'Save mix').click();

  await expect(getDialog(page, 'Lullmere Pro')).toBeVisible();
});
