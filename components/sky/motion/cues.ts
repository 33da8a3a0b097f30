import type { SoundEvent, SoundEventKind } from '@/domain/sound';

import { computeEnvelope } from './waveforms';

/** A sound event on the wall clock. */
export interface Cue extends Omit<SoundEvent, 'delaySeconds'> {
  onsetSeconds: number;
  /** Counts the cues of this kind, so that successive ones can animate different sprites. */
  index: number;
}

/** An animation may outlast its sound by this long. */
const CUE_RETENTION_SECONDS = 6;

/** Adds `event`, delivered at `nowSeconds`. Expired cues are dropped, except each kind's last. */
export function appendCue(cues: readonly Cue[], event: SoundEvent, nowSeconds: number): Cue[] {
  const { delaySeconds, ...timing } = event;
  const lastCues = new Map(cues.map((cue) => [cue.kind, cue]));
  const retainedCues = cues.filter(
    (cue) =>
      cue === lastCues.get(cue.kind) ||
      nowSeconds < cue.onsetSeconds + cue.durationSeconds + CUE_RETENTION_SECONDS,
  );
  const index = (lastCues.get(event.kind)?.index ?? -1) + 1;
  return [...retainedCues, { ...timing, onsetSeconds: nowSeconds + delaySeconds, index }];
}

/** How loud the events of one kind are at `nowSeconds`, from 0 to 1. */
export function getCueLevel(
  cues: readonly Cue[],
  kind: SoundEventKind,
  nowSeconds: number,
): number {
  'worklet';
  let level = 0;
  for (const cue of cues) {
    if (cue.kind !== kind) continue;
    const age = nowSeconds - cue.onsetSeconds;
    const envelope = computeEnvelope(age, cue.attackSeconds, cue.durationSeconds);
    level = Math.max(level, envelope * (0.4 + 0.6 * cue.strength));
  }
  return level;
}
