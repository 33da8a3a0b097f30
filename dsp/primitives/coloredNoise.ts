import { convertDecibelsToGain } from '@/domain/math';

import type { Bus } from './bus';
import type { Random } from './random';
import { drawNoiseRun, NOISE_MULTIPLIER, NOISE_RMS } from './whiteNoise';

/** A spectrum as the corners of a Bode plot. */
export interface NoiseSpectrum {
  /** Three distinct frequencies. The slope falls by 6 dB per octave at each. */
  polesHz: number[];
  /** Three frequencies. The slope rises by 6 dB per octave at each. */
  zerosHz: number[];
  /** RMS level of each channel, in dBFS. */
  levelDb: number;
}

interface ColoredNoise {
  setSpectrum(spectrum: NoiseSpectrum): void;
  /** Overwrites the current quantum of the bus. */
  render(): void;
}

/** Parallel form: the output is Σ weights[i] / (1 − poles[i] z⁻¹) + directWeight. */
interface ParallelFilter {
  poles: number[];
  weights: number[];
  directWeight: number;
}

function multiplyAll(factors: number[]): number {
  return factors.reduce((product, factor) => product * factor, 1);
}

/** Maps the corners to the z-plane, expands them in partial fractions and sets the level. */
function designFilter(spectrum: NoiseSpectrum, sampleRate: number): ParallelFilter {
  const mapToZPlane = (frequencyHz: number): number =>
    Math.exp((-2 * Math.PI * frequencyHz) / sampleRate);
  const poles = spectrum.polesHz.map(mapToZPlane);
  const zeros = spectrum.zerosHz.map(mapToZPlane);
  const residues = poles.map(
    (pole, poleIndex) =>
      multiplyAll(zeros.map((zero) => 1 - zero / pole)) /
      multiplyAll(poles.map((other, index) => (index === poleIndex ? 1 : 1 - other / pole))),
  );

  // The energy of the impulse response: its first sample is 1, and the rest are geometric series.
  let powerGain = 1;
  poles.forEach((rowPole, row) =>
    poles.forEach((columnPole, column) => {
      const ratio = rowPole * columnPole;
      powerGain += (residues[row] * residues[column] * ratio) / (1 - ratio);
    }),
  );
  const gain = convertDecibelsToGain(spectrum.levelDb) / (NOISE_RMS * Math.sqrt(powerGain));
  return {
    poles,
    weights: residues.map((residue) => residue * gain),
    directWeight: (gain * multiplyAll(zeros)) / multiplyAll(poles),
  };
}

/** Stereo white noise through a third-order filter, in one pass over the samples. */
export function createColoredNoise(bus: Bus, random: Random): ColoredNoise {
  let filter: ParallelFilter = { poles: [0, 0, 0], weights: [0, 0, 0], directWeight: 0 };
  let state = [0, 0, 0, 0, 0, 0];

  return {
    setSpectrum(spectrum) {
      filter = designFilter(spectrum, bus.sampleRate);
    },
    render() {
      const { left, right, frameCount } = bus;
      const { directWeight } = filter;
      const [pole1, pole2, pole3] = filter.poles;
      const [weight1, weight2, weight3] = filter.weights;
      let [left1, left2, left3, right1, right2, right3] = state;
      const run = drawNoiseRun(random);
      const { increment } = run;
      const multiplier = NOISE_MULTIPLIER;
      let { word } = run;
      for (let index = 0; index < frameCount; index++) {
        word = (word * multiplier + increment) | 0;
        left1 = pole1 * left1 + word;
        left2 = pole2 * left2 + word;
        left3 = pole3 * left3 + word;
        left[index] = weight1 * left1 + weight2 * left2 + weight3 * left3 + directWeight * word;

        word = (word * multiplier + increment) | 0;
        right1 = pole1 * right1 + word;
        right2 = pole2 * right2 + word;
        right3 = pole3 * right3 + word;
        right[index] = weight1 * right1 + weight2 * right2 + weight3 * right3 + directWeight * word;
      }
      state = [left1, left2, left3, right1, right2, right3];
    },
  };
}
