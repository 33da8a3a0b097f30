import FFT from 'fft.js';

import { ANALYSIS_SAMPLE_RATE, FRAME_SECONDS, WINDOW_SAMPLE_COUNT } from './frames';

export const BIN_WIDTH_HZ = ANALYSIS_SAMPLE_RATE / WINDOW_SAMPLE_COUNT;
/** Up to 3.1 kHz, which covers the highest harmonic that the pitch search reads. */
const BIN_COUNT = 100;
/** Bins below 125 Hz hold rumble and mains hum, which must not count as the spectral peak. */
const FIRST_PEAK_BIN = 4;

/** Falling three times as fast as it rises, a baseline settles at the bin's first quartile. */
const BASELINE_RISE_DB_PER_SECOND = 1.5;
const BASELINE_FALL_DB_PER_SECOND = 4.5;
/** The mean power of a bin of steady noise is about three times its first quartile. */
const MEAN_TO_BASELINE_RATIO = 3;
/** The first half second is averaged, to give the baseline its starting value. */
const WARM_UP_FRAME_COUNT = Math.round(0.5 / FRAME_SECONDS);
/** Detail more than 30 dB below a frame's peak is ignored, as a noisy room would hide it. */
const DYNAMIC_RANGE_POWER_RATIO = 1e-3;
/** About the quantisation noise of 16-bit input. It keeps digital silence finite. */
const MINIMUM_POWER = 1e-8;

const RISE_FACTOR = 10 ** ((BASELINE_RISE_DB_PER_SECOND * FRAME_SECONDS) / 10);
const FALL_FACTOR = 10 ** ((-BASELINE_FALL_DB_PER_SECOND * FRAME_SECONDS) / 10);
const HANN_WINDOW = Float32Array.from(
  { length: WINDOW_SAMPLE_COUNT },
  (_, index) => Math.sin((Math.PI * (index + 0.5)) / WINDOW_SAMPLE_COUNT) ** 2,
);

function applyWindow(frame: Float32Array, window: Float32Array, output: Float32Array): void {
  const sampleCount = frame.length;
  for (let index = 0; index < sampleCount; index++) output[index] = frame[index] * window[index];
}

/** Fills `powers` from the interleaved complex `spectrum`, and returns the peak power. */
function computePowers(spectrum: Float32Array, powers: Float32Array): number {
  let peakPower = 0;
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    const real = spectrum[2 * bin];
    const imaginary = spectrum[2 * bin + 1];
    const power = real * real + imaginary * imaginary + MINIMUM_POWER;
    powers[bin] = power;
    if (power > peakPower && bin >= FIRST_PEAK_BIN) peakPower = power;
  }
  return peakPower;
}

/** Fills `excessDb`, then moves each baseline one step towards its bin's power. */
function compareWithBaselines(
  powers: Float32Array,
  baselines: Float32Array,
  floorPower: number,
  excessDb: Float32Array,
): void {
  const { log10 } = Math;
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    const power = powers[bin];
    const baseline = baselines[bin];
    const ratio = power / (MEAN_TO_BASELINE_RATIO * baseline + floorPower);
    excessDb[bin] = ratio > 1 ? 10 * log10(ratio) : 0;
    baselines[bin] = baseline * (power > baseline ? RISE_FACTOR : FALL_FACTOR);
  }
}

/**
 * Returns a function that gives, for each bin of a frame, how many decibels it exceeds the
 * background by, or 0. The background adapts to steady sound, such as the app's own playback.
 * Each call reuses the returned array.
 */
export function createSpectrumAnalyzer(): (frame: Float32Array) => Float32Array {
  const fft = new FFT(WINDOW_SAMPLE_COUNT);
  const windowedFrame = new Float32Array(WINDOW_SAMPLE_COUNT);
  const spectrum = new Float32Array(2 * WINDOW_SAMPLE_COUNT);
  const powers = new Float32Array(BIN_COUNT);
  const baselines = new Float32Array(BIN_COUNT);
  const excessDb = new Float32Array(BIN_COUNT);
  let frameCount = 0;

  function averageBaselines(): void {
    powers.forEach((power, bin) => {
      baselines[bin] += (power / MEAN_TO_BASELINE_RATIO - baselines[bin]) / frameCount;
    });
  }

  return (frame) => {
    applyWindow(frame, HANN_WINDOW, windowedFrame);
    fft.realTransform(spectrum, windowedFrame);
    const floorPower = computePowers(spectrum, powers) * DYNAMIC_RANGE_POWER_RATIO;
    if (++frameCount <= WARM_UP_FRAME_COUNT) averageBaselines();

    compareWithBaselines(powers, baselines, floorPower, excessDb);
    return excessDb;
  };
}
