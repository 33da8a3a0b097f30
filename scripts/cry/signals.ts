import FFT from 'fft.js';

import { convertDecibelsToGain } from '@/domain/math';
import type { CrySensitivity } from '@/domain/nursery';
import type { Layer } from '@/domain/sound';
import { createCryDetector } from '@/dsp/createCryDetector';
import { ANALYSIS_SAMPLE_RATE, createDownsampler } from '@/dsp/cry/frames';
import { createRandom } from '@/dsp/primitives/random';
import { renderLayers } from '@/scripts/audio/renderPcm';

// Every signal here is mono, at ANALYSIS_SAMPLE_RATE.

const CHUNK_SAMPLE_COUNT = ANALYSIS_SAMPLE_RATE / 2;

/** Feeds a new detector as the microphone does, and counts the chunks with a detection. */
export function countDetections(samples: Float32Array, sensitivity: CrySensitivity): number {
  const detector = createCryDetector({ sampleRate: ANALYSIS_SAMPLE_RATE, sensitivity });
  let detectionCount = 0;
  for (let index = 0; index < samples.length; index += CHUNK_SAMPLE_COUNT) {
    if (detector.processSamples(samples.subarray(index, index + CHUNK_SAMPLE_COUNT))) {
      detectionCount++;
    }
  }
  return detectionCount;
}

/** What an ideal microphone hears while the app plays `layers`. */
export function capturePlayback(
  layers: Layer[],
  durationSeconds: number,
  seed: number,
): Float32Array {
  const { left, right, sampleRate } = renderLayers(layers, { durationSeconds, seed });
  return createDownsampler(sampleRate)(left.map((sample, index) => (sample + right[index]) / 2));
}

export function measureRms(samples: Float32Array): number {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
}

export function scaleSamples(samples: Float32Array, gain: number): Float32Array {
  return samples.map((sample) => sample * gain);
}

export function createWhiteNoise(sampleCount: number, rms: number): Float32Array {
  const random = createRandom(1);
  const amplitude = Math.sqrt(3) * rms;
  return Float32Array.from({ length: sampleCount }, () =>
    random.drawUniform(-amplitude, amplitude),
  );
}

/** Convolves two signals, and keeps as many samples as `samples` has. */
function convolve(samples: Float32Array, impulseResponse: Float32Array): Float32Array {
  const fft = new FFT(2 ** Math.ceil(Math.log2(samples.length + impulseResponse.length)));
  const [first, second] = [samples, impulseResponse].map((signal): number[] => {
    const padded = new Float32Array(fft.size);
    padded.set(signal);
    const spectrum = fft.createComplexArray();
    fft.realTransform(spectrum, padded);
    fft.completeSpectrum(spectrum);
    return spectrum;
  });
  const product = fft.createComplexArray();
  for (let index = 0; index < product.length; index += 2) {
    product[index] = first[index] * second[index] - first[index + 1] * second[index + 1];
    product[index + 1] = first[index] * second[index + 1] + first[index + 1] * second[index];
  }
  const result = fft.createComplexArray();
  fft.inverseTransform(result, product);
  return samples.map((_, index) => result[2 * index]);
}

/** Adds a diffuse tail with the energy of the direct sound, 60 dB down after `decaySeconds`. */
export function addReverberation(samples: Float32Array, decaySeconds: number): Float32Array {
  const tailLength = Math.round(decaySeconds * ANALYSIS_SAMPLE_RATE);
  const tail = createWhiteNoise(tailLength, 1).map(
    (sample, index) => sample * convertDecibelsToGain((-60 * index) / tailLength),
  );
  const impulseResponse = scaleSamples(tail, 1 / (measureRms(tail) * Math.sqrt(tailLength)));
  impulseResponse[0] = 1;
  return convolve(samples, impulseResponse);
}
