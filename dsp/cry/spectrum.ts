import FFT from 'fft.js';

import { ANALYSIS_SAMPLE_RATE, FRAME_SECONDS, WINDOW_SAMPLE_COUNT } from './frames';

export const BIN_COUNT = WINDOW_SAMPLE_COUNT / 2;
export const BIN_WIDTH_HZ = ANALYSIS_SAMPLE_RATE / WINDOW_SAMPLE_COUNT;

const BASELINE_RISE_DB_PER_SECOND = 3;
const BASELINE_FALL_DB_PER_SECOND = 9;
const WARM_UP_FRAME_COUNT = 25;
const MINIMUM_POWER = 1e-8;
const DECIBELS_PER_NEPER = 10 / Math.LN10;

const RISE_FACTOR = 10 ** ((BASELINE_RISE_DB_PER_SECOND * FRAME_SECONDS) / 10);
const FALL_FACTOR = 10 ** ((-BASELINE_FALL_DB_PER_SECOND * FRAME_SECONDS) / 10);

const HANN_WINDOW = Float32Array.from(
  { length: WINDOW_SAMPLE_COUNT },
  (_, index) => Math.sin((Math.PI * (index + 0.5)) / WINDOW_SAMPLE_COUNT) ** 2,
);

/** Returns a function that gives each bin's level above its adaptive baseline, in decibels. */
export function createSpectrumAnalyzer(): (frame: Float32Array) => Float32Array {
  const fft = new FFT(WINDOW_SAMPLE_COUNT);
  const windowed = new Float32Array(WINDOW_SAMPLE_COUNT);
  const spectrum: number[] = fft.createComplexArray();
  const baselines = new Float32Array(BIN_COUNT);
  const excessDb = new Float32Array(BIN_COUNT);
  let frameCount = 0;

  return (frame) => {
    for (let index = 0; index < WINDOW_SAMPLE_COUNT; index++) {
      windowed[index] = frame[index] * HANN_WINDOW[index];
    }
    fft.realTransform(spectrum, windowed);
    frameCount++;
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      const real = spectrum[2 * bin];
      const imaginary = spectrum[2 * bin + 1];
      const power = real * real + imaginary * imaginary + MINIMUM_POWER;
      let baseline = baselines[bin];
      if (frameCount <= WARM_UP_FRAME_COUNT) baseline += (power / 3 - baseline) / frameCount;
      else baseline *= power > baseline ? RISE_FACTOR : FALL_FACTOR;
      baselines[bin] = baseline;
      excessDb[bin] = DECIBELS_PER_NEPER * Math.log(1 + power / (4 * baseline));
    }
    return excessDb;
  };
}
