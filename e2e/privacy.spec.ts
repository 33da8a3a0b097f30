import { expect, test } from '@playwright/test';

import { launchApp } from './support/launchApp';
import { getButton } from './support/listening';

/** The app's own code, fonts and pictures, which on a phone are inside the app. */
const BUNDLED_RESOURCE_TYPES = ['document', 'script', 'font', 'image', 'stylesheet'];

test('the app makes no network request of its own', async ({ page, baseURL }) => {
  const requests = [];
  page.on('websocket', (socket) => requests.push(socket.url()));
  page.on('request', (request) => {
    const isBundled =
      request.url().startsWith(baseURL) && BUNDLED_RESOURCE_TYPES.includes(request.resourceType());
    if (!isBundled) requests.push(request.url());
  });

  await launchApp(page);
  await getButton(page, 'Play').click();
  await getButton(page, 'Bedside mode').click();
  await getButton(page, /^Buy once/).click();
  await getButton(page, 'Continue').click();
  for (const tab of ['Scenes', 'Mixes', 'Settings'])
    await page.getByRole('tab', { name: tab }).click();
  for (const path of ['/mixer', '/timer', '/dawn', '/nursery', '/bedside', '/command/play']) {
    await page.goto(path, { waitUntil: 'networkidle' });
  }

  expect(requests).toEqual([]);
});
