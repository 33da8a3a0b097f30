import { BIN_WIDTH_HZ } from './spectrum';

/** The search is wider than the cry band, so that speech and cats are found at their own pitch. */
const MINIMUM_PITCH_HZ = 100;
const MAXIMUM_PITCH_HZ = 1_200;
const PITCH_STEP_RATIO = 1.02;
const MAXIMUM_HARMONIC_HZ = 3_000;
/** The least comb score of a voiced frame. Tracking discards the chance scores of noise. */
const MINIMUM_SCORE_DB = 7;

/** The bins of one candidate pitch. Valleys lie between the harmonics, and one at each end. */
interface Comb {
  harmonicBins: number[];
  valleyBins: number[];
  /** 1/√(harmonic count), which makes a true pitch score higher than its subharmonics. */
  scale: number;
}

function createComb(pitchHz: number): Comb {
  const harmonicCount = Math.floor(MAXIMUM_HARMONIC_HZ / pitchHz);
  const listBins = (length: number, firstMultiple: number): number[] =>
    Array.from({ length }, (_, index) =>
      Math.round(((firstMultiple + index) * pitchHz) / BIN_WIDTH_HZ),
    );
  return {
    harmonicBins: listBins(harmonicCount, 1),
    valleyBins: listBins(harmonicCount + 1, 0.5),
    scale: 1 / Math.sqrt(harmonicCount),
  };
}

const COMBS = Array.from(
  { length: Math.ceil(Math.log(MAXIMUM_PITCH_HZ / MINIMUM_PITCH_HZ) / Math.log(PITCH_STEP_RATIO)) },
  (_, index) => createComb(MINIMUM_PITCH_HZ * PITCH_STEP_RATIO ** index),
);

/** Scores each comb by how far its harmonics stand above the valleys on both sides. */
function findBestComb(excessDb: Float32Array): Comb | null {
  let bestComb: Comb | null = null;
  let bestScore = MINIMUM_SCORE_DB;
  for (let combIndex = 0; combIndex < COMBS.length; combIndex++) {
    const comb = COMBS[combIndex];
    const { harmonicBins, valleyBins } = comb;
    const harmonicCount = harmonicBins.length;
    // An inner valley borders two harmonics, and an end valley one.
    let sum = (excessDb[valleyBins[0]] - excessDb[valleyBins[harmonicCount]]) / 2;
    for (let index = 0; index < harmonicCount; index++) {
      sum += excessDb[harmonicBins[index]] - excessDb[valleyBins[index]];
    }
    if (sum * comb.scale > bestScore) {
      bestScore = sum * comb.scale;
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
    const valleyDb = (excessDb[valleyBins[index]] + excessDb[valleyBins[index + 1]]) / 2;
    const contrastDb = excessDb[harmonicBins[index]] - valleyDb;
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
