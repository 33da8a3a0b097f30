import { expect, type Page, test } from '@playwright/test';

import { SCENES } from '@/data/catalog';
import { SECOND_MS } from '@/domain/time';

import { launchApp } from './support/launchApp';
import { getButton, getDialog } from './support/listening';
import { advanceClock, getOutputGain } from './support/phone';

async function playFromCategory(page: Page, category: string, name: string | RegExp) {
  await page.getByRole('radio', { name: category }).click();
  await getButton(page, name).click();
}

test('the seven categories hold every scene', async ({ page }) => {
  await launchApp(page, { path: '/scenes' });
  const chips = page.getByRole('radio');
  await expect(chips).toHaveCount(7);

  const cardNames: string[] = [];
  for (const chip of await chips.all()) {
    await chip.click();
    await expect(chip).toBeChecked();
    const labels = await getButton(page, / · /).evaluateAll((cards) =>
      cards.map((card) => card.ariaLabel!),
    );
    cardNames.push(...labels.map((label) => label.split(',')[0]));
  }

  expect(cardNames.sort()).toEqual(SCENES.map(({ name }) => name).sort());
});

test('a free scene plays at once and is loaded into Now', async ({ page }) => {
  await launchApp(page, { path: '/scenes' });

  await playFromCategory(page, 'Water', /^Night tide/);

  await expect.poll(() => getOutputGain(page)).toBeGreaterThan(0);
  await page.getByRole('tab', { name: 'Now' }).click();
  await expect(page.getByRole('heading', { name: 'Night tide' })).toBeVisible();
});

test('a single sound plays alone', async ({ page }) => {
  await launchApp(page, { path: '/scenes' });

  await playFromCategory(page, 'Water', 'Ocean');

  await getButton(page, 'Ocean, Playing').click();
  await expect(getButton(page, 'Mixer, 1 layer')).toBeVisible();
});

test('the mini player pauses the sound', async ({ page }) => {
  await launchApp(page, { path: '/scenes' });
  await playFromCategory(page, 'Water', 'Ocean');

  await getButton(page, 'Pause').click();

  await expect.poll(() => getOutputGain(page)).toBe(0);
});

test('a locked scene previews with a countdown', async ({ page }) => {
  await launchApp(page, { path: '/scenes' });

  await playFromCategory(page, 'Night', /^Night train.*needs Pro/);

  await expect(getButton(page, 'Night train, Pro preview')).toContainText(/00:2\d/);
});

test('the end of a preview restores the previous mix and opens the Pro sheet', async ({ page }) => {
  await launchApp(page, { path: '/scenes' });
  await playFromCategory(page, 'Night', /^Night train/);

  await advanceClock(page, 33 * SECOND_MS);

  await getDialog(page, 'Lullmere Pro').getByRole('button', { name: 'Close' }).click();
  await expect(getButton(page, 'White noise, Paused')).toBeVisible();
});

test('a preview can be ended early from Now', async ({ page }) => {
  await launchApp(page, { path: '/scenes' });
  await playFromCategory(page, 'Night', /^Night train/);
  await page.getByRole('tab', { name: 'Now' }).click();

  await getButton(page, 'End preview').click();

  await expect(page.getByRole('heading', { name: 'White noise' })).toBeVisible();
});
