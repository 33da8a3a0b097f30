import FFT from 'fft.js';

import { SAMPLE_RATE } from '@/dsp/format';

const SPECTRUM_SIZE = 8192;
const BIN_HZ = SAMPLE_RATE / SPECTRUM_SIZE;

export function getMean(values: ArrayLike<number>) {
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index];
  return sum / values.length;
}

function getMeanProduct(first: ArrayLike<number>, second: ArrayLike<number>) {
  let sum = 0;
  for (let index = 0; index < first.length; index++) sum += first[index] * second[index];
  return sum / first.length;
}

export function measureRms(samples: ArrayLike<number>) {
  return Math.sqrt(getMeanProduct(samples, samples));
}

/** NaN when any sample is NaN. */
export function measurePeak(samples: ArrayLike<number>) {
  let peak = 0;
  for (let index = 0; index < samples.length; index++)
    peak = Math.max(peak, Math.abs(samples[index]));
  return peak;
}

export function measureCorrelation(first: Float32Array, second: Float32Array) {
  return getMeanProduct(first, second) / (measureRms(first) * measureRms(second));
}

export function convertGainToDecibels(gain: number) {
  return 20 * Math.log10(gain);
}

export function sliceSeconds(samples: Float32Array, startSeconds: number, endSeconds: number) {
  return samples.subarray(
    Math.round(startSeconds * SAMPLE_RATE),
    Math.round(endSeconds * SAMPLE_RATE),
  );
}

/** The RMS of consecutive windows. */
export function measureEnvelope(samples: Float32Array, windowSeconds: number) {
  const windowCount = Math.floor(samples.length / SAMPLE_RATE / windowSeconds);
  return Array.from({ length: windowCount }, (_, index) =>
    measureRms(sliceSeconds(samples, index * windowSeconds, (index + 1) * windowSeconds)),
  );
}

/** The second difference, in which a discontinuity stands out from low frequencies. */
export function getCurvature(samples: Float32Array) {
  const curvature = new Float32Array(samples.length);
  for (let index = 2; index < samples.length; index++) {
    curvature[index] = samples[index] - 2 * samples[index - 1] + samples[index - 2];
  }
  return curvature;
}

/** The mean square in each frequency bin, averaged over Hann windows. */
export function measureSpectrum(samples: Float32Array) {
  const fft = new FFT(SPECTRUM_SIZE);
  const window = Float64Array.from(
    { length: SPECTRUM_SIZE },
    (_, index) => Math.sin((Math.PI * index) / SPECTRUM_SIZE) ** 2,
  );
  const frame = new Float64Array(SPECTRUM_SIZE);
  const bins = new Float64Array(2 * SPECTRUM_SIZE);
  const powers = new Float64Array(SPECTRUM_SIZE / 2);
  const frameCount = Math.floor(samples.length / SPECTRUM_SIZE);
  const scale = 2 / (SPECTRUM_SIZE * SPECTRUM_SIZE * getMeanProduct(window, window) * frameCount);
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    for (let index = 0; index < SPECTRUM_SIZE; index++) {
      frame[index] = window[index] * samples[frameIndex * SPECTRUM_SIZE + index];
    }
    fft.realTransform(bins, frame);
    for (let bin = 0; bin < powers.length; bin++) {
      powers[bin] += scale * (bins[2 * bin] ** 2 + bins[2 * bin + 1] ** 2);
    }
  }
  return powers;
}

function selectBand(spectrum: Float64Array, centreHz: number, widthOctaves: number) {
  const edgeRatio = 2 ** (widthOctaves / 2);
  return spectrum.subarray(
    Math.round(centreHz / edgeRatio / BIN_HZ),
    Math.round((centreHz * edgeRatio) / BIN_HZ) + 1,
  );
}

/** Power density around `centreHz`, over a third of an octave. */
export function measureDensityDb(spectrum: Float64Array, centreHz: number) {
  return 10 * Math.log10(getMean(selectBand(spectrum, centreHz, 1 / 3)));
}

/** The level of the octave around `centreHz`, in dBFS. */
export function measureOctaveDb(spectrum: Float64Array, centreHz: number) {
  const band = selectBand(spectrum, centreHz, 1);
  return 10 * Math.log10(getMean(band) * band.length);
}

export function measureCentroidHz(samples: Float32Array) {
  const spectrum = measureSpectrum(samples);
  return getMean(spectrum.map((power, bin) => power * bin * BIN_HZ)) / getMean(spectrum);
}

/** The highest correlation of the first `templateSeconds` with any later span of that length. */
export function measureRepetition(samples: Float32Array, templateSeconds: number) {
  const size = 2 ** Math.floor(Math.log2(samples.length));
  const template = sliceSeconds(samples, 0, templateSeconds);
  const fft = new FFT(size);
  const transform = (values: Float32Array) => {
    const padded = new Float64Array(size);
    padded.set(values);
    const bins = new Float64Array(2 * size);
    fft.realTransform(bins, padded);
    fft.completeSpectrum(bins);
    return bins;
  };
  const signalBins = transform(samples.subarray(0, size));
  const templateBins = transform(template);
  const crossBins = new Float64Array(2 * size);
  for (let real = 0, imaginary = 1; real < crossBins.length; real += 2, imaginary += 2) {
    crossBins[real] =
      signalBins[real] * templateBins[real] + signalBins[imaginary] * templateBins[imaginary];
    crossBins[imaginary] =
      signalBins[imaginary] * templateBins[real] - signalBins[real] * templateBins[imaginary];
  }
  const products = new Float64Array(2 * size);
  fft.inverseTransform(products, crossBins);

  const templateEnergy = products[0];
  let spanEnergy = templateEnergy;
  let highestCorrelation = 0;
  for (let lag = 1; lag + template.length <= size; lag++) {
    spanEnergy += samples[lag + template.length - 1] ** 2 - samples[lag - 1] ** 2;
    if (lag < template.length) continue;
    highestCorrelation = Math.max(
      highestCorrelation,
      products[2 * lag] / Math.sqrt(templateEnergy * spanEnergy),
    );
  }
  return highestCorrelation;
}
