import { type BiquadCoefficients, type BiquadDesign, designBiquad } from './biquad';
import { type Bus, getPanGain } from './bus';
import type { Random } from './random';
import { drawNoiseRun, NOISE_MULTIPLIER, NOISE_RMS } from './whiteNoise';

interface NoiseBandParameters extends BiquadDesign {
  /** RMS of each channel at the centre position, whatever the filter's bandwidth. */
  level: number;
  /** −1 is left and 1 is right. Defaults to the centre. */
  pan?: number;
}

interface NoiseBand {
  /** Adds one quantum to the bus. The level ramps from that of the previous quantum. */
  render(parameters: NoiseBandParameters): void;
}

/** The ratio of output power to input power for white noise. */
function getPowerGain({ b0, b1, b2, a1, a2 }: BiquadCoefficients): number {
  const numerator =
    (b0 * b0 + b1 * b1 + b2 * b2) * (1 + a2) -
    2 * b1 * (b0 + b2) * a1 +
    2 * b0 * b2 * (a1 * a1 - a2 * (1 + a2));
  return numerator / ((1 - a2) * ((1 + a2) * (1 + a2) - a1 * a1));
}

/**
 * Independent noise in each channel, through a gain ramp and a biquad. The three steps share one
 * loop because typed-array access dominates the cost on Hermes.
 */
export function createNoiseBand(bus: Bus, random: Random): NoiseBand {
  let state = { left1: 0, left2: 0, right1: 0, right2: 0, leftGain: 0, rightGain: 0 };

  return {
    render(parameters) {
      const { left, right, frameCount } = bus;
      const { level, pan = 0 } = parameters;
      const coefficients = designBiquad(parameters, bus.sampleRate);
      const { b0, b1, b2, a1, a2 } = coefficients;
      const gain = (b0 * level) / (NOISE_RMS * Math.sqrt(getPowerGain(coefficients)));
      const ratio1 = b1 / b0;
      const ratio2 = b2 / b0;
      let { left1, left2, right1, right2, leftGain, rightGain } = state;
      const leftGainStep = (gain * getPanGain(-pan) - leftGain) / frameCount;
      const rightGainStep = (gain * getPanGain(pan) - rightGain) / frameCount;
      const run = drawNoiseRun(random);
      const { increment } = run;
      const multiplier = NOISE_MULTIPLIER;
      let { word } = run;
      for (let index = 0; index < frameCount; index++) {
        word = (word * multiplier + increment) | 0;
        const leftInput = leftGain * word;
        const leftOutput = leftInput + left1;
        left1 = ratio1 * leftInput - a1 * leftOutput + left2;
        left2 = ratio2 * leftInput - a2 * leftOutput;
        left[index] += leftOutput;
        leftGain += leftGainStep;

        word = (word * multiplier + increment) | 0;
        const rightInput = rightGain * word;
        const rightOutput = rightInput + right1;
        right1 = ratio1 * rightInput - a1 * rightOutput + right2;
        right2 = ratio2 * rightInput - a2 * rightOutput;
        right[index] += rightOutput;
        rightGain += rightGainStep;
      }
      state = { left1, left2, right1, right2, leftGain, rightGain };
    },
  };
}
