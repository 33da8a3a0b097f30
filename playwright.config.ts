import { defineConfig } from '@playwright/test';

import { findChromium, PREVIEW_PORT, PREVIEW_URL } from './scripts/preview';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: 'tsx scripts/servePreview.ts',
    port: PREVIEW_PORT,
    reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
    timeout: 600_000,
  },
});
