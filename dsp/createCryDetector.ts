import { CRY_SENSITIVITIES, type CrySensitivity } from '@/domain/nursery';

import { createBurstTracker } from './cry/bursts';
import { createCadenceDetector, CRY_BAND_HZ } from './cry/cadence';
import { ANALYSIS_SAMPLE_RATE, createDownsampler, createFramer, FRAME_SECONDS } from './cry/frames';
import { estimatePitchHz } from './cry/pitch';
import { BIN_WIDTH_HZ, createSpectrumAnalyzer } from './cry/spectrum';

export interface CryDetectorOptions {
  /** At least 8,000. */
  sampleRate: number;
  sensitivity: CrySensitivity;
}

export interface CryDetector {
  /**
   * Takes consecutive mono samples, in chunks of any length. Returns true when the chunk holds a
   * detection, which recurs at the end of each burst for as long as the crying continues.
   */
  processSamples(samples: Float32Array): boolean;
}

const FIRST_BAND_BIN = Math.round(CRY_BAND_HZ.minimum / BIN_WIDTH_HZ);
const LAST_BAND_BIN = Math.round(CRY_BAND_HZ.maximum / BIN_WIDTH_HZ);

function measureBandExcessDb(excessDb: Float32Array): number {
  let sum = 0;
  for (let bin = FIRST_BAND_BIN; bin <= LAST_BAND_BIN; bin++) sum += excessDb[bin];
  return sum / (LAST_BAND_BIN - FIRST_BAND_BIN + 1);
}

function assertValidOptions({ sampleRate, sensitivity }: CryDetectorOptions): void {
  if (!Number.isFinite(sampleRate) || sampleRate < ANALYSIS_SAMPLE_RATE) {
    throw new RangeError(
      `sampleRate must be at least ${ANALYSIS_SAMPLE_RATE}, received ${sampleRate}`,
    );
  }
  if (!CRY_SENSITIVITIES.includes(sensitivity)) {
    const expected = CRY_SENSITIVITIES.join(', ');
    throw new RangeError(`sensitivity must be one of ${expected}, received "${sensitivity}"`);
  }
}

/** One such sample would stay in the filters and the baseline, and disable detection for good. */
function assertFiniteSamples(samples: Float32Array): void {
  let sum = 0;
  for (let index = samples.length - 1; index >= 0; index--) sum += samples[index];
  if (!Number.isFinite(sum)) throw new RangeError('samples must not contain NaN or Infinity');
}

/**
 * samples → frames → spectrum above the background → pitch → bursts → cadence.
 * It retains one 32 ms window of samples. docs/cry-detection.md explains each stage.
 */
export function createCryDetector(options: CryDetectorOptions): CryDetector {
  assertValidOptions(options);
  const downsample = createDownsampler(options.sampleRate);
  const analyzeSpectrum = createSpectrumAnalyzer();
  const trackBurst = createBurstTracker();
  const detectCadence = createCadenceDetector(options.sensitivity);
  let frameCount = 0;
  let hasDetection = false;

  const pushSamples = createFramer((frame) => {
    frameCount++;
    const excessDb = analyzeSpectrum(frame);
    const pitchHz = estimatePitchHz(excessDb);
    const burst = trackBurst(
      pitchHz === null ? null : { pitchHz, bandExcessDb: measureBandExcessDb(excessDb) },
    );
    if (burst && detectCadence(burst, frameCount * FRAME_SECONDS)) hasDetection = true;
  });

  return {
    processSamples(samples) {
      assertFiniteSamples(samples);
      hasDetection = false;
      pushSamples(downsample(samples));
      return hasDetection;
    },
  };
}
