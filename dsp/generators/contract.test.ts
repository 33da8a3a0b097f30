import { SOUND_IDS } from '@/domain/sound';
import { createGenerator } from '@/dsp/createGenerator';
import { BLOCK_FRAME_COUNT, SAMPLE_RATE } from '@/dsp/format';
import { OCTAVES_HZ, PINNED_OCTAVE_LEVELS } from '@/dsp/testing/pinnedSpectra';
import {
  getCurvature,
  getMean,
  measureCentroidHz,
  measureCorrelation,
  measureOctaveDb,
  measurePeak,
  measureRepetition,
  measureRms,
  measureSpectrum,
  sliceSeconds,
} from '@/dsp/testing/signalAnalysis';
import { measureLufs, measurePhoneSpeakerLufs } from '@/scripts/audio/loudness';
import { getSoundLufsRange, MINIMUM_PHONE_SPEAKER_LUFS } from '@/scripts/audio/loudnessTargets';
import { renderBlocks, renderSound } from '@/scripts/audio/renderPcm';

const SEED = 101;
const SHORT = { durationSeconds: 2, seed: SEED };

function haveSameSamples(first, second) {
  return Buffer.from(first.buffer).equals(Buffer.from(second.buffer));
}

/** Curvature at the first sample of each block, relative to that a few samples earlier. */
function measureEdgeRatio(samples) {
  const curvature = getCurvature(samples);
  const measureAtOffset = (offset) =>
    getMean(
      Array.from({ length: samples.length / BLOCK_FRAME_COUNT - 1 }, (_, block) =>
        Math.abs(curvature[(block + 1) * BLOCK_FRAME_COUNT + offset]),
      ),
    );
  return measureAtOffset(0) / getMean([-3, -5, -7].map(measureAtOffset));
}

describe.each(SOUND_IDS)('%s', (soundId) => {
  let lowest, middle, highest;

  beforeAll(() => {
    lowest = renderSound(soundId, 0, { durationSeconds: 20, seed: SEED });
    middle = renderSound(soundId, 0.5, { durationSeconds: 60, seed: SEED });
    highest = renderSound(soundId, 1, { durationSeconds: 20, seed: SEED });
  });

  afterAll(() => {
    lowest = middle = highest = undefined;
  });

  it('gives the same samples for the same seed', () => {
    const { left, right } = renderSound(soundId, 0.5, SHORT);
    expect(haveSameSamples(left, middle.left.slice(0, left.length))).toBe(true);
    expect(haveSameSamples(right, middle.right.slice(0, right.length))).toBe(true);
  });

  it('gives unrelated samples for another seed', () => {
    const other = renderSound(soundId, 0.5, { durationSeconds: 10, seed: SEED + 1 });
    const correlation = measureCorrelation(
      getCurvature(other.left),
      getCurvature(sliceSeconds(middle.left, 0, 10)),
    );
    expect(Math.abs(correlation)).toBeLessThan(0.2);
  });

  it('overwrites blocks of any length with the same samples', () => {
    const generator = createGenerator(soundId, { sampleRate: SAMPLE_RATE, seed: SEED });
    const left = new Float32Array(SAMPLE_RATE).fill(NaN);
    const right = left.slice();
    const boundaries = [0, 1, 1, 128, 1777, 9000, SAMPLE_RATE];
    boundaries.slice(1).forEach((end, index) => {
      const start = boundaries[index];
      generator.renderBlock(left.subarray(start, end), right.subarray(start, end), 0.5);
    });
    expect(haveSameSamples(left, middle.left.slice(0, SAMPLE_RATE))).toBe(true);
  });

  it('is audible in the first block', () => {
    expect(measureRms(lowest.left.subarray(0, BLOCK_FRAME_COUNT))).toBeGreaterThan(0.003);
  });

  it('does not repeat its first two seconds', () => {
    expect(measureRepetition(getCurvature(sliceSeconds(middle.left, 0, 33)), 2)).toBeLessThan(0.6);
  });

  it('stays finite and within ±1 at every intensity', () => {
    const channels = [lowest, middle, highest].flatMap(({ left, right }) => [left, right]);
    expect(Math.max(...channels.map(measurePeak))).toBeLessThanOrEqual(1);
  });

  it('has no DC offset', () => {
    expect(Math.abs(getMean(middle.left))).toBeLessThan(0.002);
  });

  it('has decorrelated channels', () => {
    expect(Math.abs(measureCorrelation(middle.left, middle.right))).toBeLessThan(0.5);
  });

  it('does not click at block edges', () => {
    expect(measureEdgeRatio(middle.left)).toBeLessThan(1.4);
  });

  it('does not click when the intensity jumps', () => {
    const generator = createGenerator(soundId, { sampleRate: SAMPLE_RATE, seed: SEED });
    let blockIndex = 0;
    const { left } = renderBlocks(
      (leftSamples, rightSamples) =>
        generator.renderBlock(leftSamples, rightSamples, Math.floor(blockIndex++ / 5) % 2),
      30,
    );
    expect(measureEdgeRatio(left)).toBeLessThan(1.4);
  });

  it('is brighter at a higher intensity', () => {
    expect(measureCentroidHz(highest.left)).toBeGreaterThan(1.08 * measureCentroidHz(lowest.left));
  });

  it('meets its loudness target', () => {
    const lufs = measureLufs(middle);
    expect(lufs).toBeGreaterThanOrEqual(getSoundLufsRange(soundId).minimum);
    expect(lufs).toBeLessThanOrEqual(getSoundLufsRange(soundId).maximum);
  });

  it('is audible on a phone speaker, even at the lowest intensity', () => {
    expect(measurePhoneSpeakerLufs(lowest)).toBeGreaterThanOrEqual(MINIMUM_PHONE_SPEAKER_LUFS);
  });

  it('keeps its pinned spectrum', () => {
    const spectrum = measureSpectrum(middle.left);
    expect(OCTAVES_HZ.map((centreHz) => measureOctaveDb(spectrum, centreHz))).toEqual(
      PINNED_OCTAVE_LEVELS[soundId].map((levelDb) => expect.closeTo(levelDb, 0)),
    );
  });

  it.each([8_000, 22_050, 48_000])('has a usable level at %i Hz', (sampleRate) => {
    const { left } = renderSound(soundId, 1, { durationSeconds: 3, seed: SEED, sampleRate });
    expect(measureRms(left)).toBeGreaterThan(0.01);
    expect(measurePeak(left)).toBeLessThanOrEqual(1);
  });
});
