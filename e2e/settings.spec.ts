import { expect, test } from '@playwright/test';

import { launchApp } from './support/launchApp';
import { createTrial, getButton, getDialog } from './support/listening';
import { updateSimulation } from './support/phone';
import { createTranslate } from './support/translate';

const path = '/settings';

test('a language applies at once', async ({ page }) => {
  const t = await createTranslate('de');
  await launchApp(page, { path });
  await getButton(page, /^Language/).click();

  await page.getByRole('radio', { name: 'Deutsch' }).click();

  await expect(getButton(page, `${t('settings.language')} Deutsch`)).toBeVisible();
});

test('Arabic puts the first tab on the right', async ({ page }) => {
  await launchApp(page, { path: '/language' });

  await page.getByRole('radio', { name: 'العربية' }).click();

  await expect
    .poll(async () => (await page.getByRole('tab').first().boundingBox())?.x)
    .toBeGreaterThan(250);
});

test('the haptics switch survives a relaunch', async ({ page }) => {
  await launchApp(page, { path });
  const haptics = page.getByRole('switch', { name: 'Haptics' });

  await haptics.click();
  await page.reload();

  await expect(haptics).not.toBeChecked();
});

test('an alternate icon is selected with Pro', async ({ page }) => {
  await launchApp(page, { path, isPro: true });
  const aurora = page.getByRole('radio', { name: 'Aurora' });

  await aurora.click();

  await expect(aurora).toBeChecked();
});

test('an icon that the system refuses is reported and not selected', async ({ page }) => {
  await launchApp(page, { path, isPro: true, simulation: { isIconFailing: true } });

  await page.getByRole('radio', { name: 'Aurora' }).click();

  await expect(page.getByRole('alert')).toContainText('The app icon couldn’t be changed');
  await expect(page.getByRole('radio', { name: 'Crescent' })).toBeChecked();
});

for (const [role, name] of [
  ['button', 'Dawn'],
  ['button', 'Nursery'],
  ['radio', 'Aurora'],
] as const) {
  test(`${name} opens the Pro sheet for a free user`, async ({ page }) => {
    await launchApp(page, { path });

    await page.getByRole(role, { name }).click();

    await expect(getDialog(page, 'Lullmere Pro')).toBeVisible();
  });
}

test('a volume cap stays reachable without Pro', async ({ page }) => {
  await launchApp(page, { path, data: { nursery: { volumeCap: 0.5 } } });

  await getButton(page, /^Nursery.*Cap 50%/).click();

  await expect(page).toHaveURL('/nursery');
});

test('the trial card shows the days left and the end', async ({ page }) => {
  await launchApp(page, { path, data: { entitlement: createTrial(2) } });

  await expect(page.getByText('5 days left')).toBeVisible();
  await expect(page.getByText('ends on Saturday, January 16 at 10:42 pm')).toBeVisible();
});

test('Restore finds a purchase that the launch could not verify', async ({ page }) => {
  await launchApp(page, {
    path,
    simulation: { ownership: 'owned', billingOutcome: 'unavailable' },
  });
  await updateSimulation(page, { billingOutcome: 'succeed' });

  await getButton(page, 'Restore purchase').click();

  await expect(page.getByRole('alert')).toContainText('Your purchase is restored');
  await expect(page.getByText('Pro is yours')).toBeVisible();
});
