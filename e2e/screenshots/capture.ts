import { test } from '@playwright/test';

import { emulateFontScale } from '@/e2e/support/emulateFontScale';

import { openState, SCREEN_STATES } from './openState';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

const VARIANTS = {
  phone: { viewport: PHONE },
  small: { viewport: SMALL_PHONE },
  landscape: { viewport: { width: 844, height: 390 } },
  tablet: { viewport: { width: 820, height: 1180 } },
  largeText: { viewport: PHONE, fontScale: 2 },
  de: { viewport: SMALL_PHONE, language: 'de' },
  ar: { viewport: SMALL_PHONE, language: 'ar' },
  ja: { viewport: SMALL_PHONE, language: 'ja' },
  deLargeText: { viewport: SMALL_PHONE, language: 'de', fontScale: 2 },
  arLargeText: { viewport: SMALL_PHONE, language: 'ar', fontScale: 2 },
  jaLargeText: { viewport: SMALL_PHONE, language: 'ja', fontScale: 2 },
};

for (const variantName of (process.env.VARIANTS ?? 'phone').split(',')) {
  const variant = VARIANTS[variantName];
  if (!variant) {
    throw new Error(
      `Unknown variant "${variantName}" in VARIANTS; expected ${Object.keys(VARIANTS)}`,
    );
  }

  test.describe(variantName, () => {
    test.use({ viewport: variant.viewport, deviceScaleFactor: 2 });

    for (const state of SCREEN_STATES) {
      test(state.name, async ({ page }) => {
        if (variant.fontScale) await emulateFontScale(page, variant.fontScale);
        await openState(page, state, variant.language);
        await page.screenshot({ path: `screenshots/${variantName}/${state.name}.png` });
      });
    }
  });
}
