import { expect, type Page } from '@playwright/test';

import type { Entitlement } from '@/domain/entitlement';
import type { Mix } from '@/domain/mix';
import { createLayer, type SoundId } from '@/domain/sound';
import { DAY_MS } from '@/domain/time';

import { LAUNCH_TIME } from './launchApp';

const LAUNCH_MS = Date.parse(LAUNCH_TIME);

export function createSession(...soundIds: SoundId[]) {
  return { layers: soundIds.map((soundId) => createLayer(soundId)) };
}

/** `index` makes the id unique. */
export function createMix(index: number, name: string, ...soundIds: SoundId[]): Mix {
  const createdAt = new Date(LAUNCH_MS - DAY_MS).toISOString();
  const layers = soundIds.map((soundId, layerIndex) => ({
    ...createLayer(soundId),
    volume: 0.8 / (1 + layerIndex / 2),
  }));
  return { id: String(index).padStart(21, '0'), name, layers, createdAt, updatedAt: createdAt };
}

export function createTrial(elapsedDays: number): Partial<Entitlement> {
  return {
    status: 'trial',
    trialUsed: true,
    trialStartedAt: new Date(LAUNCH_MS - elapsedDays * DAY_MS).toISOString(),
    lastObservedAt: new Date(LAUNCH_MS).toISOString(),
    trialElapsedMs: elapsedDays * DAY_MS,
  };
}

/** The button whose whole accessible name is `name`. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getDialog(page: Page, name: string) {
  return page.getByRole('dialog', { name, exact: true });
}

/** Drags a slider from its middle to `fraction` of its width. */
export async function dragSlider(page: Page, name: string, fraction: number) {
  const slider = page.getByRole('slider', { name });
  await slider.hover();
  const box = (await slider.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(box.x + box.width * fraction, box.y + box.height / 2, { steps: 8 });
  await page.mouse.up();
}

/** Presses on the name in a Mixer row and moves `distance` points. The pointer stays down. */
export async function startRowSwipe(page: Page, volumeLabel: string, distance: number) {
  const slider = page.getByRole('slider', { name: volumeLabel });
  await slider.hover();
  const box = (await slider.boundingBox())!;
  const start = { x: box.x + box.width / 2, y: box.y - 15 };
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + distance, start.y, { steps: 10 });
}

export async function closeSheet(page: Page, name: string) {
  await getDialog(page, name).getByRole('button', { name: 'Close' }).click();
  await expect(getDialog(page, name)).toBeHidden();
}
