import type { Selection } from './mix';
import { getFadeGain } from './ramp';
import { SECOND_MS } from './time';

/** The time at full level. The fade follows it. */
export const PREVIEW_DURATION_MS = 30 * SECOND_MS;
const PREVIEW_FADE_MS = 3 * SECOND_MS;

/** Locked layers that play for a short time in place of the session. It is never stored. */
export interface Preview extends Selection {
  startedAtMs: number;
  /** Whether the session was playing, and so resumes afterwards. */
  wasPlaying: boolean;
}

export function getPreviewGain({ startedAtMs }: Preview, nowMs: number): number {
  const fadeStartMs = startedAtMs + PREVIEW_DURATION_MS;
  return getFadeGain(0, fadeStartMs, fadeStartMs + PREVIEW_FADE_MS, nowMs);
}

/** A clock set back to before the start also ends the preview. */
export function hasPreviewEnded({ startedAtMs }: Preview, nowMs: number): boolean {
  return nowMs < startedAtMs || nowMs >= startedAtMs + PREVIEW_DURATION_MS + PREVIEW_FADE_MS;
}
