import { BIN_WIDTH_HZ } from './spectrum';

/** The search is wider than the cry band, so that speech and cats are found at their own pitch. */
const MINIMUM_PITCH_HZ = 100;
const MAXIMUM_PITCH_HZ = 1_200;
const COMBS_PER_OCTAVE = 35;
const MAXIMUM_HARMONIC_HZ = 3_000;
/** The least comb score of a voiced frame. Tracking discards the chance scores of noise. */
const MINIMUM_SCORE_DB = 7;

/** The bins of one candidate pitch: its multiples, and the valleys halfway between them. */
interface Comb {
  harmonicBins: number[];
  valleyBins: number[];
  /** The score is the mean harmonic minus the mean valley, times √(harmonic count). */
  harmonicWeight: number;
  valleyWeight: number;
}

function listBins(pitchHz: number, firstMultiple: number): number[] {
  const length = Math.floor(MAXIMUM_HARMONIC_HZ / pitchHz - firstMultiple) + 1;
  return Array.from({ length }, (_, index) =>
    Math.round(((firstMultiple + index) * pitchHz) / BIN_WIDTH_HZ),
  );
}

function createComb(pitchHz: number): Comb {
  const harmonicBins = listBins(pitchHz, 1);
  const valleyBins = listBins(pitchHz, 0.5);
  // This scale makes a true pitch score higher than both its multiples and its subharmonics.
  const scale = Math.sqrt(harmonicBins.length);
  return {
    harmonicBins,
    valleyBins,
    harmonicWeight: scale / harmonicBins.length,
    valleyWeight: scale / valleyBins.length,
  };
}

/** From the highest pitch to the lowest. */
const COMBS = Array.from(
  { length: Math.ceil(COMBS_PER_OCTAVE * Math.log2(MAXIMUM_PITCH_HZ / MINIMUM_PITCH_HZ)) },
  (_, index) => createComb(MAXIMUM_PITCH_HZ / 2 ** (index / COMBS_PER_OCTAVE)),
);

/** Scratch memory of `findBestComb`: each comb's sum over its harmonics and its valleys. */
const combTotals = new Float32Array(COMBS.length);

function sumBins(excessDb: Float32Array, bins: number[]): number {
  let sum = 0;
  for (let index = bins.length - 1; index >= 0; index--) sum += excessDb[bins[index]];
  return sum;
}

function findBestComb(excessDb: Float32Array): Comb | null {
  let bestComb: Comb | null = null;
  let bestScore = MINIMUM_SCORE_DB;
  const combCount = COMBS.length;
  for (let index = 0; index < combCount; index++) {
    const comb = COMBS[index];
    // A comb's harmonics are the harmonics and the valleys of the comb one octave above it.
    const harmonicSum =
      index < COMBS_PER_OCTAVE
        ? sumBins(excessDb, comb.harmonicBins)
        : combTotals[index - COMBS_PER_OCTAVE];
    const valleySum = sumBins(excessDb, comb.valleyBins);
    combTotals[index] = harmonicSum + valleySum;
    const score = harmonicSum * comb.harmonicWeight - valleySum * comb.valleyWeight;
    if (score > bestScore) {
      bestScore = score;
      bestComb = comb;
    }
  }
  return bestComb;
}

/** Interpolates the local maximum within one bin of `bin`. Returns null when there is none. */
function locatePeakHz(excessDb: Float32Array, bin: number): number | null {
  let peakBin = bin;
  if (excessDb[bin + 1] > excessDb[bin]) peakBin++;
  else if (excessDb[bin - 1] > excessDb[bin]) peakBin--;
  const lowerDrop = excessDb[peakBin] - excessDb[peakBin - 1];
  const upperDrop = excessDb[peakBin] - excessDb[peakBin + 1];
  if (lowerDrop < 0 || upperDrop < 0 || lowerDrop + upperDrop === 0) return null;
  return (peakBin + (lowerDrop - upperDrop) / (2 * (lowerDrop + upperDrop))) * BIN_WIDTH_HZ;
}

/** Fits a pitch to the harmonics' peaks by least squares, weighting each by its contrast. */
function fitPitchHz(excessDb: Float32Array, { harmonicBins, valleyBins }: Comb): number | null {
  let numerator = 0;
  let denominator = 0;
  for (let index = 0; index < harmonicBins.length; index++) {
    const contrastDb = excessDb[harmonicBins[index]] - excessDb[valleyBins[index]];
    const peakHz = contrastDb > 0 ? locatePeakHz(excessDb, harmonicBins[index]) : null;
    if (peakHz === null) continue;
    const harmonic = index + 1;
    const weight = contrastDb * contrastDb * harmonic;
    numerator += weight * peakHz;
    denominator += weight * harmonic;
  }
  return denominator > 0 ? numerator / denominator : null;
}

/** Returns the fundamental of the strongest harmonic series, or null for an unvoiced frame. */
export function estimatePitchHz(excessDb: Float32Array): number | null {
  const comb = findBestComb(excessDb);
  return comb && fitPitchHz(excessDb, comb);
}
