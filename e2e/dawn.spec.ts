import { expect, type Page, test } from '@playwright/test';

import { MINUTE_MS } from '@/domain/time';

import { launchApp, type LaunchOptions } from './support/launchApp';
import { createTrial, dragSlider, getButton, getDialog } from './support/listening';
import { DAWN_ON, ENDED_TRIAL } from './support/nightData';
import {
  advanceClock,
  attachOutputProbe,
  getOutputLevel,
  returnToForeground,
} from './support/phone';

function openDawn(page: Page, options: LaunchOptions = {}) {
  return launchApp(page, { path: '/dawn', isPro: true, ...options });
}

async function typeWakeTime(page: Page, hourText: string, minuteText: string) {
  await getButton(page, /^Wake time/).click();
  await page.getByRole('textbox', { name: 'Hour' }).fill(hourText);
  await page.getByRole('textbox', { name: 'Minute' }).fill(minuteText);
  await getButton(page, 'Set alarm').click();
}

function listAlarmTimesMs(page: Page) {
  return page.evaluate(() =>
    phone.services.notifications.pendingAlarms.map(({ ringsAtMs }) => ringsAtMs),
  );
}

async function ringAlarm(page: Page, path = '/') {
  await openDawn(page, { path, time: '2027-01-12T06:40:00-05:00', data: { dawn: DAWN_ON } });
  await advanceClock(page, 5 * MINUTE_MS);
  await expect(page.getByRole('heading', { name: 'Good morning' })).toBeVisible();
}

test('a typed wake time switches Dawn on and schedules it', async ({ page }) => {
  await openDawn(page);
  await typeWakeTime(page, '6', '٤٥');

  await expect(page.getByRole('switch')).toBeChecked();
  await expect(page.getByText('Rises from 6:25 am · in 8 h 3 min')).toBeVisible();
  await expect
    .poll(() => listAlarmTimesMs(page))
    .toContain(Date.parse('2027-01-12T06:45:00-05:00'));
});

test('the steppers and the period change the wake time', async ({ page }) => {
  await openDawn(page);
  await getButton(page, /^Wake time/).click();
  await getButton(page, 'Later hour').click();
  await getButton(page, 'Earlier minute').click();
  await page.getByRole('radio', { name: 'pm' }).click();
  await getButton(page, 'Set alarm').click();

  await expect(getButton(page, 'Wake time, 8:55 pm')).toBeVisible();
});

test('an impossible time is refused and the editor stays open', async ({ page }) => {
  await openDawn(page);
  await typeWakeTime(page, '7', '75');

  await expect(getDialog(page, 'Wake time')).toContainText('Enter a minute from 0 to 59');
});

test.describe('on a device with British preferences', () => {
  test.use({ locale: 'en-GB' });
  test.beforeEach(({ page }) => openDawn(page));

  test('the wake time uses the 24-hour clock', async ({ page }) => {
    await typeWakeTime(page, '19', '5');

    await expect(getButton(page, 'Wake time, 19:05')).toBeVisible();
  });

  test('the week starts on Monday', async ({ page }) => {
    await expect(page.getByRole('checkbox').first()).toHaveAccessibleName('Monday');
  });
});

test('with no days Dawn is scheduled once', async ({ page }) => {
  await openDawn(page, { data: { dawn: { ...DAWN_ON, days: [5] } } });
  await page.getByRole('checkbox', { name: 'Friday' }).click();

  await expect(page.getByText('Once, on Tuesday, January 12')).toBeVisible();
  await expect.poll(() => listAlarmTimesMs(page)).toHaveLength(1);
});

test('the rise slider moves the start of the rise', async ({ page }) => {
  await openDawn(page, { data: { dawn: DAWN_ON } });
  await dragSlider(page, 'Rise duration', 1);

  await expect(page.getByText('Rises from 6:05 am')).toBeVisible();
});

test('the permission banner clears on return from system settings', async ({ page }) => {
  await openDawn(page, { simulation: { promptAnswer: 'deny' } });
  await page.getByRole('switch').click();
  await expect(page.getByRole('alert')).toContainText('Notifications are off');

  await getButton(page, 'Open system settings').click();
  await returnToForeground(page);

  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('the alarm test sounds until the screen is left', async ({ page }) => {
  await attachOutputProbe(page);
  await openDawn(page);
  await getButton(page, 'Test the alarm').click();
  await expect.poll(() => getOutputLevel(page)).toBeGreaterThan(0);

  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Play')).toBeVisible({ timeout: 5000 });
});

test('during the trial Dawn says when it stops ringing', async ({ page }) => {
  await openDawn(page, { isPro: false, data: { entitlement: createTrial(2) } });

  await expect(page.getByText('won’t ring after noon on Sunday, January 17')).toBeVisible();
});

test('after the trial Dawn can still be switched off', async ({ page }) => {
  await openDawn(page, { isPro: false, data: { dawn: DAWN_ON, entitlement: ENDED_TRIAL } });
  await page.getByRole('switch').click();

  await expect(page.getByText('Dawn is off')).toBeVisible();
});

test('a link to Dawn opens the Pro sheet for a free user', async ({ page }) => {
  await openDawn(page, { isPro: false });

  await expect(getDialog(page, 'Lullmere Pro')).toBeVisible();
});

test('a wake time two minutes ahead rings with birdsong', async ({ page }) => {
  await attachOutputProbe(page);
  await openDawn(page);
  await typeWakeTime(page, '22', '44');
  await advanceClock(page, 2 * MINUTE_MS);

  await expect(getButton(page, 'Stop')).toBeVisible();
  await expect.poll(() => getOutputLevel(page)).toBeGreaterThan(0);
});

test('Stop closes the wake screen and ends playback', async ({ page }) => {
  await ringAlarm(page);
  await getButton(page, 'Stop').click();

  await expect(getButton(page, 'Stop')).toHaveCount(0);
  await expect(getButton(page, 'Play')).toBeVisible();
});

test('Snooze rings again after nine minutes', async ({ page }) => {
  await ringAlarm(page, '/dawn');
  await getButton(page, 'Snooze for 9 min').click();
  // Now, under the Dawn screen, shows the same text.
  await expect(page.getByText('Snoozed until 6:54 am').last()).toBeVisible();

  await advanceClock(page, 9 * MINUTE_MS);

  await expect(getButton(page, 'Stop')).toBeVisible();
});

test('the wake screen returns to bedside mode', async ({ page }) => {
  await ringAlarm(page, '/bedside');
  await getButton(page, 'Stop').click();

  await expect(getButton(page, /^(Show|Hide) controls/)).toBeVisible();
  await expect(getButton(page, 'Stop')).toHaveCount(0);
});

test('Back does not dismiss the wake screen', async ({ page }) => {
  await ringAlarm(page);
  await page.goBack();
  await page.waitForTimeout(1000);

  await expect(getButton(page, 'Stop')).toBeVisible();
});

test('a link to the wake screen leads to Now while nothing rings', async ({ page }) => {
  await launchApp(page, { path: '/wake' });

  await expect(getButton(page, 'Stop')).toHaveCount(0);
  await expect(getButton(page, 'Play')).toBeVisible();
});

test('with a cap set, Dawn says that the cap cannot limit its notification', async ({ page }) => {
  await openDawn(page, { data: { nursery: { volumeCap: 0.5 } } });

  await expect(page.getByText('which the cap can’t limit')).toBeVisible();
});
