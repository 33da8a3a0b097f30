import { expect, test, type Page } from '@playwright/test';

import { createSession, getButton } from './support/listening';
import { launchApp } from './support/launchApp';

const OBSERVATION_MS = 700;

async function launchSky(page: Page, ...soundIds: Parameters<typeof createSession>) {
  await launchApp(page, { isPro: true, data: { session: createSession(...soundIds) } });
  await expect(page.getByTestId('sky-picture')).toHaveCSS('opacity', '1');
}

/** The distinct kinds of DOM change inside the sky over a short time, such as `DIV style`. */
function observeChanges(page: Page) {
  return page.getByTestId('sky-picture').evaluate(async (picture, durationMs) => {
    const changes = new Set<string>();
    const observer = new MutationObserver((records) =>
      records.forEach(({ target, attributeName, type }) =>
        changes.add(`${target.nodeName} ${attributeName ?? type}`),
      ),
    );
    observer.observe(picture, { attributes: true, childList: true, subtree: true });
    await new Promise((resolve) => setTimeout(resolve, durationMs));
    observer.disconnect();
    return [...changes];
  }, OBSERVATION_MS);
}

test('only the styles of views animate, never an SVG', async ({ page }) => {
  await launchSky(page, 'rain', 'fire');

  await expect.poll(() => observeChanges(page)).toEqual(['DIV style']);
});

test('turning on Reduce Motion stills a running sky', async ({ page }) => {
  await launchSky(page, 'rain');

  await page.emulateMedia({ reducedMotion: 'reduce' });

  await expect.poll(() => observeChanges(page)).toEqual([]);
});

test('the sky stops while another tab hides it', async ({ page }) => {
  await launchSky(page, 'rain');

  await page.getByRole('tab', { name: 'Settings' }).click();

  await expect.poll(() => observeChanges(page)).toEqual([]);
});

test('heartbeat rings appear only once the sound plays', async ({ page }) => {
  await launchSky(page, 'heartbeat');
  const ring = page.getByTestId('sky-moving-pulse0');
  await expect(ring).toHaveCSS('opacity', '0');

  await getButton(page, 'Play').click();

  await expect(ring).not.toHaveCSS('opacity', '0');
});

test('a right-to-left language does not mirror the sky', async ({ page }) => {
  await launchApp(page, {
    data: { session: createSession('boxFan'), settings: { language: 'ar' } },
  });

  const sails = await page.getByTestId('sky-moving-sails').boundingBox();

  expect(sails!.x).toBeGreaterThan(page.viewportSize()!.width / 2);
});
