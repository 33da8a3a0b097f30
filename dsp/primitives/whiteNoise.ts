import { type Random, WORD_RANGE } from './random';

/**
 * Audio-rate noise. On Hermes a function call for each sample costs more than a filter, so each
 * primitive steps a linear congruential generator inside its own loop:
 *
 *     word = (word * multiplier + increment) | 0;
 *
 * Each operand is a local variable, which Hermes reads faster than an import.
 * A run lasts one quantum or one grain. Its word and its increment are both drawn afresh from the
 * 64-bit source, so that the 32-bit period is never approached and no run repeats another.
 */
interface NoiseRun {
  word: number;
  increment: number;
}

/** Small enough that its product with a word is exact in double precision. */
export const NOISE_MULTIPLIER = 1_664_525;

/** RMS of a uniformly distributed signed 32-bit word. */
export const NOISE_RMS = WORD_RANGE / Math.sqrt(12);

export function drawNoiseRun(random: Random): NoiseRun {
  return {
    word: (random.drawFraction() * WORD_RANGE) | 0,
    // The full period needs an odd increment.
    increment: (random.drawFraction() * WORD_RANGE) | 1,
  };
}
