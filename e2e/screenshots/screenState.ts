import type { Page } from '@playwright/test';

import type { LaunchOptions } from '@/e2e/support/launchApp';
import type { Translate } from '@/e2e/support/translate';

/** One state of one screen, for the screenshots and the accessibility scan. */
export interface ScreenState {
  /** The file name, such as `mixer-save-dialog`. */
  name: string;
  launch?: LaunchOptions;
  /** Reaches the state from the launch. It finds controls through `t`, so any language works. */
  prepare?(page: Page, t: Translate): Promise<void>;
}
