import { expect, type Page, test } from '@playwright/test';

import { SECOND_MS } from '@/domain/time';

import { launchApp } from './support/launchApp';
import {
  closeSheet,
  createSession,
  dragSlider,
  getButton,
  getDialog,
  startRowSwipe,
} from './support/listening';
import { advanceClock, attachOutputProbe, getOutputGain, getOutputLevel } from './support/phone';

const RAINY_FIRE = { session: createSession('rain', 'fire') };

function getLayerSliders(page: Page) {
  return getDialog(page, 'Mixer').getByRole('slider', { name: /volume$/ });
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
