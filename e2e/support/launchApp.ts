import { expect, type Page } from '@playwright/test';

import type { SimulationState } from '@/dev/simulation';
import { INITIAL_BEDSIDE } from '@/stores/bedsideStore';
import { INITIAL_DAWN } from '@/stores/dawnStore';
import { INITIAL_ENTITLEMENT } from '@/stores/entitlementStore';
import { INITIAL_LIBRARY } from '@/stores/libraryStore';
import { INITIAL_NURSERY } from '@/stores/nurseryStore';
import { INITIAL_SESSION } from '@/stores/sessionStore';
import { INITIAL_SETTINGS } from '@/stores/settingsStore';
import { INITIAL_TIMER } from '@/stores/timerStore';

/** Monday 11 January 2027, 10:42 pm in the tests' time zone. */
export const LAUNCH_TIME = '2027-01-11T22:42:00-05:00';

const INITIAL_DATA = {
  bedside: INITIAL_BEDSIDE,
  dawn: INITIAL_DAWN,
  entitlement: INITIAL_ENTITLEMENT,
  mixes: INITIAL_LIBRARY,
  nursery: INITIAL_NURSERY,
  session: INITIAL_SESSION,
  settings: INITIAL_SETTINGS,
  timer: INITIAL_TIMER,
};

export interface LaunchOptions {
  path?: string;
  /** The device's time at launch. The clock runs on from it. */
  time?: string;
  isPro?: boolean;
  /** Stored values, merged over the initial ones. */
  data?: { [Key in keyof typeof INITIAL_DATA]?: Partial<(typeof INITIAL_DATA)[Key]> };
  /** Stored text, exactly as given, for unreadable data. */
  rawData?: Record<string, string>;
  simulation?: Partial<SimulationState>;
}

/** Installs the given state once, so that `page.reload()` is a relaunch, and opens the app. */
export async function launchApp(page: Page, options: LaunchOptions = {}) {
  const { path = '/', time = LAUNCH_TIME, isPro = false } = options;
  const data = { ...(isPro && { entitlement: { status: 'pro' } }), ...options.data };
  const storedEntries = Object.entries(data).map(([key, value]) => [
    key,
    JSON.stringify({
      version: 1,
      data: { ...INITIAL_DATA[key as keyof typeof INITIAL_DATA], ...value },
    }),
  ]);
  const items: Record<string, string> = {
    ...Object.fromEntries(storedEntries),
    ...options.rawData,
    'dev.simulation': JSON.stringify({
      ...(isPro && { ownership: 'owned' }),
      ...options.simulation,
    }),
  };

  await page.addInitScript(
    ({ items, timeMs }) => {
      if (localStorage.length > 0) return;
      Object.entries(items).forEach(([key, value]) => localStorage.setItem(key, value));
      localStorage.setItem('dev.clockOffsetMs', String(timeMs - Date.now()));
    },
    { items, timeMs: Date.parse(time) },
  );
  await page.goto(path);
  await expect(page.getByRole('button').first()).toBeAttached({ timeout: 90_000 });
}
