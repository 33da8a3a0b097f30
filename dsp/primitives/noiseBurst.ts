import { designBiquad } from './biquad';
import { type Bus, type Grain, placeGrain } from './bus';
import type { Random } from './random';
import { drawNoiseRun, NOISE_MULTIPLIER, NOISE_RMS } from './whiteNoise';

/** `amplitude` is the RMS at the onset. */
interface NoiseBurst extends Grain {
  frequencyHz: number;
  q: number;
  /** Time constant of the exponential decay. */
  decaySeconds: number;
}

/** A burst ends at −35 dB. */
const TIME_CONSTANT_COUNT = 4;

/** Adds decaying band-passed noise: a splash, a crackle or a clack. */
export function addNoiseBurst(bus: Bus, random: Random, burst: NoiseBurst): void {
  const { left, right, sampleRate } = bus;
  const { frequencyHz, q, decaySeconds } = burst;
  const { startIndex, endIndex, rightOffset, leftGain, rightGain } = placeGrain(
    bus,
    burst,
    TIME_CONSTANT_COUNT * decaySeconds,
  );
  const { b0, a1, a2 } = designBiquad({ type: 'bandPass', frequencyHz, q }, sampleRate);
  const decay = Math.exp(-1 / (decaySeconds * sampleRate));
  // The power gain of this band-pass for white noise equals b0.
  let envelope = Math.sqrt(b0) / NOISE_RMS;
  const run = drawNoiseRun(random);
  const { increment } = run;
  const multiplier = NOISE_MULTIPLIER;
  let { word } = run;
  let state1 = 0;
  let state2 = 0;
  for (let index = startIndex; index < endIndex; index++) {
    word = (word * multiplier + increment) | 0;
    const input = envelope * word;
    const output = input + state1;
    state1 = state2 - a1 * output;
    state2 = -input - a2 * output;
    left[index] += leftGain * output;
    right[index + rightOffset] += rightGain * output;
    envelope *= decay;
  }
}
