import { createBiquad, designBiquad } from '@/dsp/primitives/biquad';

/** Analysis runs at this rate, whatever the input rate. */
export const ANALYSIS_SAMPLE_RATE = 8_000;
/** 32 ms: long enough to resolve the harmonics of a cry, short enough to follow its pitch. */
export const WINDOW_SAMPLE_COUNT = 256;
const HOP_SAMPLE_COUNT = 128;
export const FRAME_SECONDS = HOP_SAMPLE_COUNT / ANALYSIS_SAMPLE_RATE;

const ANTI_ALIAS_CUTOFF_HZ = 3_400;
/** The sections of an eighth-order Butterworth filter. */
const ANTI_ALIAS_Q_VALUES = [0.51, 0.601, 0.9, 2.563];

/** Returns a function that converts consecutive chunks to `ANALYSIS_SAMPLE_RATE`. */
export function createDownsampler(sampleRate: number): (samples: Float32Array) => Float32Array {
  if (sampleRate === ANALYSIS_SAMPLE_RATE) return (samples) => samples;
  const filters = ANTI_ALIAS_Q_VALUES.map((q) =>
    createBiquad(
      designBiquad({ type: 'lowPass', frequencyHz: ANTI_ALIAS_CUTOFF_HZ, q }, sampleRate),
    ),
  );
  const step = sampleRate / ANALYSIS_SAMPLE_RATE;
  /** Input position of the next output sample. Position 0 is the previous chunk's last sample. */
  let position = 0;
  let previousSample = 0;

  return (samples) => {
    const filtered = new Float32Array(samples.length + 1);
    filtered.set(samples, 1);
    filters.forEach((filter) => filter.processBlock(filtered.subarray(1)));
    filtered[0] = previousSample;
    previousSample = filtered[samples.length];

    const output = new Float32Array(Math.ceil(samples.length / step) + 1);
    let outputCount = 0;
    for (; position < samples.length; position += step) {
      const index = Math.floor(position);
      const slope = filtered[index + 1] - filtered[index];
      output[outputCount++] = filtered[index] + slope * (position - index);
    }
    position -= samples.length;
    return output.subarray(0, outputCount);
  };
}

/**
 * Returns a function that cuts consecutive chunks into overlapping frames. It keeps one window of
 * samples, which `onFrame` must not modify or retain.
 */
export function createFramer(
  onFrame: (frame: Float32Array) => void,
): (samples: Float32Array) => void {
  const frame = new Float32Array(WINDOW_SAMPLE_COUNT);
  let filledCount = 0;

  return (samples) => {
    let readIndex = 0;
    while (readIndex < samples.length) {
      const copyCount = Math.min(WINDOW_SAMPLE_COUNT - filledCount, samples.length - readIndex);
      frame.set(samples.subarray(readIndex, readIndex + copyCount), filledCount);
      readIndex += copyCount;
      filledCount += copyCount;
      if (filledCount === WINDOW_SAMPLE_COUNT) {
        onFrame(frame);
        frame.copyWithin(0, HOP_SAMPLE_COUNT);
        filledCount -= HOP_SAMPLE_COUNT;
      }
    }
  };
}
