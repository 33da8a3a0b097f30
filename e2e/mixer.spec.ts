import { expect, type Page, test } from '@playwright/test';

import { SECOND_MS } from '@/domain/time';

import { launchApp } from './support/launchApp';
import {
  createMix,
  createSession,
  dragSlider,
  getButton,
  getDialog,
  startRowSwipe,
} from './support/listening';
import {
  advanceClock,
  attachOutputProbe,
  getOutputGain,
  getOutputLevel,
  updateSimulation,
} from './support/phone';

const RAINY_FIRE = { session: createSession('rain', 'fire') };
const SAVED_MIX = createMix(1, 'Evening', 'rain', 'fire');
const LOADED_MIX = {
  mixes: { mixes: [SAVED_MIX] },
  session: { layers: SAVED_MIX.layers, sourceId: SAVED_MIX.id },
};

function getLayerSliders(page: Page) {
  return getDialog(page, 'Mixer').getByRole('slider', { name: /volume$/ });
}

async function closeSheet(page: Page, name: string) {
  await getDialog(page, name).getByRole('button', { name: 'Close' }).click();
  await expect(getDialog(page, name)).toBeHidden();
}

async function submitName(page: Page, name: string, buttonName = 'Save') {
  await getButton(page, 'Save mix').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await getButton(page, buttonName).click();
}

async function openMixesTab(page: Page) {
  await closeSheet(page, 'Mixer');
  await page.getByRole('tab', { name: 'Mixes' }).click();
}

test('acceptance 2: a third free layer opens the Pro sheet and is not added', async ({ page }) => {
  await launchApp(page, { data: RAINY_FIRE });
  await getButton(page, 'Mixer, 2 layers').click();
  await getButton(page, 'Add sound').click();

  await page.getByRole('checkbox', { name: 'Wind' }).click();

  await closeSheet(page, 'Lullmere Pro');
  await closeSheet(page, 'Add sound');
  await expect(getLayerSliders(page)).toHaveCount(2);
});

test('acceptance 3: a preview of thunder plays, fades at 30 s and opens the Pro sheet', async ({
  page,
}) => {
  await attachOutputProbe(page);
  await launchApp(page);
  await getButton(page, 'Mixer, 1 layer').click();
  await getButton(page, 'Add sound').click();
  await page.getByRole('checkbox', { name: 'Thunder, needs Pro' }).click();

  await getButton(page, 'Preview 30 s').click();

  await expect(page.getByRole('heading', { name: 'Thunder' })).toBeVisible();
  await expect.poll(() => getOutputLevel(page)).toBeGreaterThan(0);
  await expect.poll(() => getOutputGain(page)).toBe(0.5);
  const remainingSeconds = Number((await page.getByRole('timer').innerText()).slice(-2));
  await advanceClock(page, (remainingSeconds - 2) * SECOND_MS);
  const getFadeState = async () => {
    const gain = await getOutputGain(page);
    return gain > 0 && gain < 0.4 ? 'fading' : gain;
  };
  await expect.poll(getFadeState, { intervals: [100] }).toBe('fading');
  await expect(getDialog(page, 'Lullmere Pro')).toBeVisible();
  await expect.poll(() => getOutputLevel(page)).toBe(0);
});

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

test('adding a sound starts playback', async ({ page }) => {
  await launchApp(page, { path: '/add-sound' });

  await page.getByRole('checkbox', { name: 'Rain', exact: true }).click();

  await expect.poll(() => getOutputGain(page)).toBeGreaterThan(0);
});

test('the last layer cannot be removed', async ({ page }) => {
  await launchApp(page, { path: '/add-sound' });
  const whiteNoise = page.getByRole('checkbox', { name: 'White noise' });

  await whiteNoise.click();

  await expect(page.getByRole('alert')).toContainText('A mix needs at least one sound');
  await expect(whiteNoise).toBeChecked();
});

test('a swipe removes a layer', async ({ page }) => {
  await launchApp(page, { path: '/mixer', data: RAINY_FIRE });

  await startRowSwipe(page, 'Fire volume', -150);
  await page.mouse.up();

  await expect(getLayerSliders(page)).toHaveCount(1);
  await expect(getLayerSliders(page)).toHaveAccessibleName('Rain volume');
});

test('dragging a slider towards the start sets its value and removes nothing', async ({ page }) => {
  await launchApp(page, { path: '/mixer', data: RAINY_FIRE });

  await dragSlider(page, 'Fire volume', -0.5);

  await expect(page.getByRole('slider', { name: 'Fire volume' })).toHaveAttribute(
    'aria-valuetext',
    '0%',
  );
  await expect(getLayerSliders(page)).toHaveCount(2);
});

test('a double tap on the layers button opens one Mixer and keeps it open', async ({ page }) => {
  await launchApp(page);

  await getButton(page, 'Mixer, 1 layer').dblclick({ delay: 40 });

  await closeSheet(page, 'Mixer');
  await expect(getButton(page, 'Play')).toBeVisible();
});

test('dragging the sheet down closes it', async ({ page }) => {
  await launchApp(page, { path: '/mixer' });
  await page.getByRole('heading', { name: 'Mixer' }).hover();

  await page.mouse.down();
  await page.mouse.move(100, 840, { steps: 10 });
  await page.mouse.up();

  await expect(getDialog(page, 'Mixer')).toBeHidden();
});

test('a tap on the sky closes the sheet', async ({ page }) => {
  await launchApp(page, { path: '/mixer' });
  await page.getByRole('heading', { name: 'Mixer' }).hover();

  await page.mouse.click(195, 150);

  await expect(getDialog(page, 'Mixer')).toBeHidden();
});

test('keyboard focus skips the screen behind a sheet', async ({ page }) => {
  await launchApp(page);
  await getButton(page, 'Mixer, 1 layer').click();
  await page.getByRole('heading', { name: 'Mixer' }).hover();

  await page.keyboard.press('Tab');

  await expect(getButton(page, 'Close')).toBeFocused();
});
