import { expect, test } from '@playwright/test';

import { MINUTE_MS } from '@/domain/time';

import { LAUNCH_TIME, launchApp } from './support/launchApp';
import { createSession, dragSlider, getButton, getDialog } from './support/listening';
import {
  advanceClock,
  attachOutputProbe,
  emitAudioEvent,
  getOutputGain,
  getOutputLevel,
} from './support/phone';

/** Below the title and above the controls, so only the sky can change in it. */
const SKY_REGION = { x: 0, y: 140, width: 390, height: 400 };

test('acceptance 1: Play on a fresh install starts white noise under a moving sky', async ({
  page,
}) => {
  await attachOutputProbe(page);
  await launchApp(page);
  await expect(page.getByRole('heading', { name: 'White noise' })).toBeVisible();
  expect(await getOutputLevel(page)).toBe(0);

  await getButton(page, 'Play').click();

  await expect.poll(() => getOutputLevel(page)).toBeGreaterThan(0.001);
  await page.waitForTimeout(2000); // Past the sky's fade-in, which would also change the picture.
  const firstFrame = await page.screenshot({ clip: SKY_REGION });
  await expect
    .poll(async () => firstFrame.equals(await page.screenshot({ clip: SKY_REGION })))
    .toBe(false);
});

test('Pause silences the sound', async ({ page }) => {
  await attachOutputProbe(page);
  await launchApp(page);
  await getButton(page, 'Play').click();
  await expect.poll(() => getOutputLevel(page)).toBeGreaterThan(0.001);

  await getButton(page, 'Pause').click();

  await expect.poll(() => getOutputLevel(page)).toBe(0);
});

test('a cold start restores the last mix without playing it', async ({ page }) => {
  await launchApp(page, { data: { session: createSession('ocean') } });

  await expect(page.getByRole('heading', { name: 'Ocean' })).toBeVisible();
  await expect(getButton(page, 'Play')).toBeVisible();
});

test('the middle of the volume slider gives a quarter of the gain', async ({ page }) => {
  await launchApp(page);
  await getButton(page, 'Play').click();

  await dragSlider(page, 'Volume', 0.5);

  await expect.poll(() => getOutputGain(page)).toBeCloseTo(0.25, 1);
});

test('the volume slider runs from right to left in Arabic', async ({ page }) => {
  await launchApp(page, { data: { settings: { language: 'ar' } } });

  await dragSlider(page, '', 0);

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '100');
});

test('a volume above the cap shows a note', async ({ page }) => {
  await launchApp(page, { data: { nursery: { volumeCap: 0.6 } } });
  const note = getButton(page, 'Held at the 60% volume cap');
  await expect(note).toBeHidden();

  await dragSlider(page, 'Volume', 1);

  await expect(note).toBeVisible();
});

test('the timer chip shows seconds and names only minutes', async ({ page }) => {
  const startedAt = new Date(LAUNCH_TIME).toISOString();
  await launchApp(page, { data: { timer: { status: 'running', durationMin: 45, startedAt } } });

  await advanceClock(page, 10 * MINUTE_MS);

  await expect(getButton(page, 'Sleep timer: 35 minutes left')).toContainText(/34:\d\d/);
});

test('Now shows the next Dawn', async ({ page }) => {
  const dawn = { enabled: true, time: '06:45', pendingDate: '2027-01-12' };
  await launchApp(page, { isPro: true, data: { dawn } });

  await expect(getButton(page, 'Dawn 6:45 am')).toBeVisible();
});

test('a locked last mix offers its free layers', async ({ page }) => {
  await launchApp(page, { data: { session: createSession('thunder', 'rain') } });

  await getButton(page, 'Play for free: Rain').click();

  await expect(page.getByRole('heading', { name: 'Rain', exact: true })).toBeVisible();
  await expect(getButton(page, 'Pause')).toBeVisible();
});

test('bedside mode opens the Pro sheet for a free user', async ({ page }) => {
  await launchApp(page);

  await getButton(page, 'Bedside mode').click();

  await expect(getDialog(page, 'Lullmere Pro')).toBeVisible();
});

test('unplugged headphones pause the sound and say why', async ({ page }) => {
  await launchApp(page);
  await getButton(page, 'Play').click();

  await emitAudioEvent(page, { type: 'outputDisconnected' });

  await expect(page.getByRole('alert')).toContainText('headphones were disconnected');
  await expect(getButton(page, 'Play')).toBeVisible();
});

test('a link to an unknown route leads back to Now', async ({ page }) => {
  await launchApp(page, { path: '/no-such-route' });
  await expect(page.getByRole('heading', { name: 'Nothing out here' })).toBeVisible();

  await getButton(page, 'Back to Now').click();

  await expect(page.getByRole('heading', { name: 'White noise' })).toBeVisible();
});
