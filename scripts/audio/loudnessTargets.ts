import type { SoundId } from '@/domain/sound';

interface LoudnessRange {
  minimum: number;
  maximum: number;
}

/** Sounds made of separate events. They seem louder than steady sounds of the same loudness. */
const SPARSE_SOUND_IDS: SoundId[] = ['fire', 'thunder', 'birdsong', 'crickets', 'heartbeat'];

export const SCENE_LUFS_RANGE: LoudnessRange = { minimum: -25, maximum: -21 };
export const MINIMUM_PHONE_SPEAKER_LUFS = -40;

/** The target at intensity 0.5 and volume 1, over a minute. */
export function getSoundLufsRange(soundId: SoundId): LoudnessRange {
  return SPARSE_SOUND_IDS.includes(soundId)
    ? { minimum: -29, maximum: -23 }
    : { minimum: -22, maximum: -18 };
}
