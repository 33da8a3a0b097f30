import type { Page } from '@playwright/test';

import type { Language } from '@/domain/language';
import { launchApp } from '@/e2e/support/launchApp';
import { createTranslate } from '@/e2e/support/translate';

import { LISTENING_STATES } from './listeningStates';
import { NIGHT_STATES } from './nightStates';
import type { ScreenState } from './screenState';

/** Long enough for a sheet to slide in and for the sky to fade in. */
const SETTLE_MS = 1600;

export const SCREEN_STATES = [...LISTENING_STATES, ...NIGHT_STATES];

export async function openState(page: Page, state: ScreenState, language: Language = 'en') {
  const data = { ...state.launch?.data, settings: { ...state.launch?.data?.settings, language } };
  await launchApp(page, { ...state.launch, data });
  await state.prepare?.(page, await createTranslate(language));
  await page.waitForTimeout(SETTLE_MS);
}
