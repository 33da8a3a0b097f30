import { measureRms } from '@/dsp/testing/signalAnalysis';

import { createBiquad, designBiquad } from './biquad';

const SAMPLE_RATE = 32_000;

function createSine(frequencyHz) {
  return Float32Array.from(
    { length: SAMPLE_RATE },
    (_, index) => Math.SQRT2 * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE),
  );
}

function createFilter(type, frequencyHz = 1000) {
  return createBiquad(designBiquad({ type, frequencyHz }, SAMPLE_RATE));
}

it.each([
  ['lowPass', 100, 1],
  ['lowPass', 1000, Math.SQRT1_2],
  ['lowPass', 8000, 0.01],
  ['highPass', 100, 0.01],
  ['highPass', 8000, 1],
  ['bandPass', 100, 0.14],
  ['bandPass', 1000, 1],
])('a %s at 1 kHz passes %d Hz with a gain of %d', (type, frequencyHz, expectedGain) => {
  const samples = createSine(frequencyHz);
  createFilter(type).processBlock(samples);
  expect(measureRms(samples)).toBeCloseTo(expectedGain, 2);
});

it('keeps its state between blocks', () => {
  const whole = createSine(440).slice(0, 200);
  const split = whole.slice();
  createFilter('lowPass').processBlock(whole);
  const filter = createFilter('lowPass');
  filter.processBlock(split.subarray(0, 77));
  filter.processBlock(split.subarray(77));
  expect(split).toEqual(whole);
});

it('stays stable with a cutoff above the Nyquist limit', () => {
  const samples = createSine(440);
  createFilter('lowPass', 20_000).processBlock(samples);
  expect(measureRms(samples)).toBeCloseTo(1, 2);
});
