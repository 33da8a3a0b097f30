import { convertDecibelsToGain } from '@/domain/math';

import { type Bus, shiftSamples } from './bus';

interface ReverbOptions {
  /** The longest round trip: tens of milliseconds for a landscape, a few for a resonant body. */
  sizeSeconds: number;
  /** Time to decay by 60 dB. */
  decaySeconds: number;
  /** Gain of the first reflections, relative to the direct sound. */
  wetGain: number;
}

interface Reverb {
  /** Adds reverberation to the current quantum of the bus. */
  render(): void;
}

/** Round trips to four reflectors, in ratios that keep their echoes from coinciding. */
const DELAY_RATIOS = [0.279, 0.47, 0.706, 1];

/** A feedback delay network of four lines with a Hadamard matrix. */
export function createReverb(bus: Bus, options: ReverbOptions): Reverb {
  const { sizeSeconds, decaySeconds, wetGain } = options;
  const delays = DELAY_RATIOS.map((ratio) => Math.round(ratio * sizeSeconds * bus.sampleRate));
  const lines = delays.map((delay) => new Float32Array(delay + bus.frameCount));
  // Halving makes the Hadamard matrix orthogonal.
  const feedbackGains = delays.map(
    (delay) => convertDecibelsToGain((-60 * delay) / (decaySeconds * bus.sampleRate)) / 2,
  );

  return {
    render() {
      const { left, right, frameCount } = bus;
      const [line1, line2, line3, line4] = lines;
      const [delay1, delay2, delay3, delay4] = delays;
      const [gain1, gain2, gain3, gain4] = feedbackGains;
      // Hermes reads a local variable faster than a captured one.
      const wet = wetGain;
      for (let index = 0; index < frameCount; index++) {
        const echo1 = line1[index];
        const echo2 = line2[index];
        const echo3 = line3[index];
        const echo4 = line4[index];
        const leftSample = left[index];
        const rightSample = right[index];
        const leftEcho = echo1 + echo4;
        const rightEcho = echo2 + echo3;
        left[index] = leftSample + wet * leftEcho;
        right[index] = rightSample + wet * rightEcho;
        line1[index + delay1] = gain1 * (leftEcho + rightEcho) + rightSample;
        line2[index + delay2] = gain2 * (leftEcho - rightEcho) + leftSample;
        line3[index + delay3] = gain3 * (echo1 - echo4 + echo2 - echo3) + rightSample;
        line4[index + delay4] = gain4 * (echo1 - echo4 - echo2 + echo3) - leftSample;
      }
      for (const line of lines) shiftSamples(line, frameCount, line.length);
    },
  };
}
