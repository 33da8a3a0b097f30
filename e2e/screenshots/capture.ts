import { test } from '@playwright/test';

import { LANGUAGES } from '@/domain/language';
import { emulateFontScale } from '@/e2e/support/emulateFontScale';

import { openState, SCREEN_STATES } from './openState';

const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20 } };

const VARIANTS = {
  phone: PHONE,
  small: SMALL_PHONE,
  landscape: { viewport: { width: 844, height: 390 }, insets: { left: 47, right: 47, bottom: 21 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
  /** What a keyboard leaves of a small phone. */
  keyboard: { ...SMALL_PHONE, viewport: { width: 320, height: 310 } },
  largeText: { ...PHONE, fontScale: 2 },
  ...Object.fromEntries(
    LANGUAGES.flatMap((language) => [
      [language, { ...SMALL_PHONE, language }],
      [`${language}LargeText`, { ...SMALL_PHONE, language, fontScale: 2 }],
    ]),
  ),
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
        const session = await page.context().newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets });
        if (variant.fontScale) await emulateFontScale(page, variant.fontScale);
        await openState(page, state, variant.language);
        await page.screenshot({ path: `screenshots/${variantName}/${state.name}.png` });
      });
    }
  });
}
