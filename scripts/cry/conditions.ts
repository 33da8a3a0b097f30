import { convertDecibelsToGain } from '@/domain/math';
import type { CrySensitivity } from '@/domain/nursery';
import { createLayer, type SoundId } from '@/domain/sound';
import { ANALYSIS_SAMPLE_RATE } from '@/dsp/cry/frames';

import { MAXIMUM_CLIP_SECONDS } from './recordings';
import {
  addReverberation,
  capturePlayback,
  createWhiteNoise,
  measureRms,
  scaleSamples,
} from './signals';

export interface Condition {
  name: string;
  sensitivity: CrySensitivity;
  /** Returns the microphone signal of one trial. */
  createTrial(clip: Float32Array): Float32Array;
  minimumFoundPercent?: number;
  maximumFalseAlarmPercent?: number;
}

const LEAD_IN_SECONDS = 10;
const REPEAT_COUNT = 3;
const MAXIMUM_TRIAL_SECONDS = LEAD_IN_SECONDS + REPEAT_COUNT * MAXIMUM_CLIP_SECONDS;
const ROOM_NOISE = createWhiteNoise(
  MAXIMUM_TRIAL_SECONDS * ANALYSIS_SAMPLE_RATE,
  convertDecibelsToGain(-65),
);
const BEDROOM_DECAY_SECONDS = 0.4;

/** Quiet noise throughout, with the clip three times after a lead-in. */
function createQuietTrial(clip: Float32Array): Float32Array {
  const leadInSampleCount = LEAD_IN_SECONDS * ANALYSIS_SAMPLE_RATE;
  const trial = ROOM_NOISE.slice(0, leadInSampleCount + REPEAT_COUNT * clip.length);
  for (let index = leadInSampleCount; index < trial.length; index++) {
    trial[index] += clip[(index - leadInSampleCount) % clip.length];
  }
  return trial;
}

/** The app's own sound throughout, at levels relative to the RMS level of the clip. */
function listPlaybackConditions(soundId: SoundId): Condition[] {
  const playback = capturePlayback([createLayer(soundId)], MAXIMUM_TRIAL_SECONDS, 1);
  const playbackRms = measureRms(playback);
  return [-6, 0, 10].map((levelDb) => ({
    name: `medium, ${soundId} at ${levelDb} dB`,
    sensitivity: 'medium',
    createTrial(clip) {
      const gain = (convertDecibelsToGain(levelDb) * measureRms(clip)) / playbackRms;
      return createQuietTrial(clip).map((sample, index) => sample + gain * playback[index]);
    },
    minimumFoundPercent: levelDb < 0 ? 80 : undefined,
  }));
}

export function listConditions(): Condition[] {
  return [
    { name: 'low', sensitivity: 'low', createTrial: createQuietTrial },
    {
      name: 'medium',
      sensitivity: 'medium',
      createTrial: createQuietTrial,
      minimumFoundPercent: 85,
      maximumFalseAlarmPercent: 8,
    },
    { name: 'high', sensitivity: 'high', createTrial: createQuietTrial },
    ...listPlaybackConditions('rain'),
    ...listPlaybackConditions('pink'),
    {
      name: 'medium, 20 dB quieter',
      sensitivity: 'medium',
      createTrial: (clip) => createQuietTrial(scaleSamples(clip, convertDecibelsToGain(-20))),
    },
    {
      name: 'medium, reverberant room',
      sensitivity: 'medium',
      createTrial: (clip) => createQuietTrial(addReverberation(clip, BEDROOM_DECAY_SECONDS)),
    },
  ];
}
