/** A seeded pseudorandom source: Marsaglia's xorshift on two 32-bit words, period 2^64 − 1. */
export interface Random {
  /** Uniform in [0, 1). */
  drawFraction(): number;
  /** Uniform in [minimum, maximum). */
  drawUniform(minimum: number, maximum: number): number;
  /** Uniform on a logarithmic scale between two positive bounds. */
  drawLogUniform(minimum: number, maximum: number): number;
  /** Uniform among the integers from `minimum` to `maximum`, both included. */
  drawInteger(minimum: number, maximum: number): number;
  /** Exponential with the given mean: the interval between the events of a Poisson process. */
  drawExponential(mean: number): number;
  /** A 53-bit seed for an independent source. */
  drawSeed(): number;
}

export const WORD_RANGE = 2 ** 32;
const GOLDEN_RATIO_WORD = 0x9e3779b9;

/** The MurmurHash3 finaliser: a bijection on 32 bits in which each input bit affects every other. */
function hashWord(word: number): number {
  let hash = Math.imul(word ^ (word >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return hash ^ (hash >>> 16);
}

/** Hashes the 64 bits of `seed` into two state words, so that close seeds give unrelated output. */
function expandSeed(seed: number): [number, number] {
  if (!Number.isFinite(seed)) throw new RangeError(`seed must be finite, received ${seed}`);
  const [lowWord, highWord] = new Int32Array(Float64Array.of(seed).buffer);
  const firstWord = hashWord(lowWord ^ hashWord(highWord + GOLDEN_RATIO_WORD));
  // The all-zero state is a fixed point of xorshift.
  return [firstWord, hashWord(highWord + firstWord) || GOLDEN_RATIO_WORD];
}

/** `seed` is any finite number. */
export function createRandom(seed: number): Random {
  let [olderWord, newerWord] = expandSeed(seed);

  function drawFraction(): number {
    const shifted = olderWord ^ (olderWord << 10);
    olderWord = newerWord;
    newerWord = newerWord ^ (newerWord >>> 10) ^ shifted ^ (shifted >>> 13);
    // The sum hides the linear relation between successive words.
    return ((olderWord + newerWord) >>> 0) / WORD_RANGE;
  }

  return {
    drawFraction,
    drawUniform: (minimum, maximum) => minimum + (maximum - minimum) * drawFraction(),
    drawLogUniform: (minimum, maximum) => minimum * (maximum / minimum) ** drawFraction(),
    drawInteger: (minimum, maximum) =>
      minimum + Math.floor((maximum - minimum + 1) * drawFraction()),
    drawExponential: (mean) => -mean * Math.log(1 - drawFraction()),
    drawSeed: () => Math.floor(drawFraction() * 2 ** 21) * WORD_RANGE + drawFraction() * WORD_RANGE,
  };
}
