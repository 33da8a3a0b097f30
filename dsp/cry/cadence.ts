import type { CrySensitivity } from '@/domain/nursery';

import type { Burst } from './bursts';

/** The usual fundamental of an infant's cry. Adult speech lies below it, and most meows above. */
export const CRY_BAND_HZ = { minimum: 300, maximum: 600 };

/** Longer than a bark or a syllable of laughter, and no longer than one breath. */
const CRY_BURST_SECONDS = { minimum: 0.14, maximum: 4 };
/** Half a semitone. Beeps, horns and motors hold their pitch. */
const MINIMUM_PITCH_RANGE_CENTS = 50;
const MINIMUM_BAND_EXCESS_DB = 1;
const CADENCE_WINDOW_SECONDS = 8;

interface Thresholds {
  /** A rougher contour is noise, and counts neither as a cry nor against one. */
  maximumRoughnessCents: number;
  /** Laughter and creaks are less stable than a cry. */
  maximumInstabilityCents: number;
  minimumCryBurstCount: number;
  /** How much other pitched sound one cry burst outweighs. Speech and music exceed it. */
  otherSecondsPerCryBurst: number;
}

const MEDIUM_THRESHOLDS: Thresholds = {
  maximumRoughnessCents: 38,
  maximumInstabilityCents: 70,
  minimumCryBurstCount: 2,
  otherSecondsPerCryBurst: 0.65,
};

const THRESHOLDS: Record<CrySensitivity, Thresholds> = {
  low: { ...MEDIUM_THRESHOLDS, minimumCryBurstCount: 3 },
  medium: MEDIUM_THRESHOLDS,
  high: {
    ...MEDIUM_THRESHOLDS,
    maximumRoughnessCents: 45,
    maximumInstabilityCents: 100,
    otherSecondsPerCryBurst: 1.5,
  },
};

function isWithin(value: number, range: { minimum: number; maximum: number }): boolean {
  return value >= range.minimum && value <= range.maximum;
}

function isCryBurst(burst: Burst, thresholds: Thresholds): boolean {
  return (
    isWithin(burst.medianPitchHz, CRY_BAND_HZ) &&
    isWithin(burst.voicedSeconds, CRY_BURST_SECONDS) &&
    burst.pitchRangeCents >= MINIMUM_PITCH_RANGE_CENTS &&
    burst.pitchInstabilityCents <= thresholds.maximumInstabilityCents &&
    burst.peakBandExcessDb >= MINIMUM_BAND_EXCESS_DB
  );
}

/**
 * Returns a function that takes each burst as it ends. It returns true for a cry burst when cry
 * bursts have recurred and outweigh the other pitched sound in the window.
 */
export function createCadenceDetector(
  sensitivity: CrySensitivity,
): (burst: Burst, endSeconds: number) => boolean {
  const thresholds = THRESHOLDS[sensitivity];
  let history: { endSeconds: number; voicedSeconds: number; isCry: boolean }[] = [];

  return (burst, endSeconds) => {
    if (burst.pitchRoughnessCents > thresholds.maximumRoughnessCents) return false;
    const isCry = isCryBurst(burst, thresholds);
    history = history.filter((entry) => entry.endSeconds > endSeconds - CADENCE_WINDOW_SECONDS);
    history.push({ endSeconds, voicedSeconds: burst.voicedSeconds, isCry });

    const otherBursts = history.filter((entry) => !entry.isCry);
    const otherSeconds = otherBursts.reduce((sum, entry) => sum + entry.voicedSeconds, 0);
    const cryBurstCount = history.length - otherBursts.length;
    return (
      isCry &&
      cryBurstCount >= thresholds.minimumCryBurstCount &&
      otherSeconds <= cryBurstCount * thresholds.otherSecondsPerCryBurst
    );
  };
}
