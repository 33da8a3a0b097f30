// Renders the sound of the Dawn notification. Run it again after a change to the birdsong model:
//   npx tsx scripts/renderAlarmSound.ts
import path from 'node:path';

import { convertDecibelsToGain, interpolate } from '@/domain/math';
import { limitSample } from '@/dsp/limiter';

import { renderSound } from './audio/renderPcm';
import { writeWav } from './audio/writeWav';

const OUTPUT_PATH = path.resolve(__dirname, '../assets/sounds/dawn_birdsong.wav');
const SAMPLE_RATE = 22_050;
/** iOS plays its default sound in place of one that lasts 30 s or more. */
const DURATION_SECONDS = 27;
const SEED = 1;
const INTENSITY = 1;
const START_GAIN_DB = -22;
const RISE_SECONDS = 18;
const FADE_OUT_SECONDS = 1;
/** The highest peak before the limiter, which rounds off the few peaks where birds coincide. */
const PEAK_LEVEL = 1.3;

function getGain(timeSeconds: number): number {
  const riseFraction = Math.min(1, timeSeconds / RISE_SECONDS);
  const fadeGain = Math.min(1, (DURATION_SECONDS - timeSeconds) / FADE_OUT_SECONDS);
  return convertDecibelsToGain(interpolate(START_GAIN_DB, 0, riseFraction)) * fadeGain;
}

const { left, right } = renderSound('birdsong', INTENSITY, {
  durationSeconds: DURATION_SECONDS,
  seed: SEED,
  sampleRate: SAMPLE_RATE,
});
const mono = left.map((sample, index) => (sample + right[index]) * getGain(index / SAMPLE_RATE));
const peak = mono.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
writeWav(
  OUTPUT_PATH,
  [mono.map((sample) => limitSample((sample * PEAK_LEVEL) / peak))],
  SAMPLE_RATE,
);
console.log(`Wrote ${OUTPUT_PATH}`);
