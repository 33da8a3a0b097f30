import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { openState, SCREEN_STATES } from './screenshots/openState';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

test.describe.configure({ mode: 'parallel' });

for (const state of SCREEN_STATES) {
  test(`${state.name} has no accessibility violation`, async ({ page }) => {
    await openState(page, state);

    // Bedside mode is dim on purpose.
    const exemptRules = state.name.startsWith('bedside') ? ['color-contrast'] : [];
    const scan = new AxeBuilder({ page }).withTags(WCAG_TAGS).disableRules(exemptRules);
    const { violations } = await scan.analyze();

    const findings = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html}`),
    );
    expect(findings).toEqual([]);
  });
}
