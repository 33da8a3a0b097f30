import { type Bus, type Grain, placeGrain } from './bus';

interface Chirp extends Grain {
  durationSeconds: number;
  /** The pitch contour. `fraction` runs from 0 to 1 over the chirp. */
  getFrequencyHz(fraction: number): number;
  /** The envelope, which must be 0 at fractions 0 and 1. */
  getLevel(fraction: number): number;
  /** Amplitude of the second harmonic, relative to the fundamental. */
  harmonicRatio: number;
  /**
   * Phase lead of the right channel. A quarter cycle decorrelates the channels and, unlike a time
   * difference, cannot cancel a pure tone on a mono speaker.
   */
  stereoPhaseRadians: number;
}

/** The contour and the envelope are followed in linear segments of this length. */
const SEGMENT_SECONDS = 0.002;
const MAXIMUM_FREQUENCY_RATIO = 0.4;

/** Adds a tone that follows a pitch contour: a bird's note, a cricket's pulse or a heart sound. */
export function addChirp(bus: Bus, chirp: Chirp): void {
  const { left, right, sampleRate } = bus;
  const { startIndex, endIndex, leftGain, rightGain } = placeGrain(
    bus,
    chirp,
    chirp.durationSeconds,
  );
  const getRotation = (fraction: number): number =>
    2 *
    Math.sin(
      Math.PI * Math.min(chirp.getFrequencyHz(fraction) / sampleRate, MAXIMUM_FREQUENCY_RATIO),
    );
  const segmentFrameCount = Math.round(SEGMENT_SECONDS * sampleRate);
  // A coupled-form oscillator, which stays stable while its frequency changes.
  let rotation = getRotation(0);
  let sine = 0;
  let cosine = Math.sqrt(1 - (rotation * rotation) / 4);
  let level = 0;
  const { harmonicRatio, stereoPhaseRadians } = chirp;
  const inPhaseGain = rightGain * Math.cos(stereoPhaseRadians);
  const quadratureGain = (rightGain * Math.sin(stereoPhaseRadians)) / 2;

  let index = startIndex;
  while (index < endIndex) {
    const segmentEndIndex = Math.min(endIndex, index + segmentFrameCount);
    const fraction = (segmentEndIndex - startIndex) / (endIndex - startIndex);
    const rotationStep = (getRotation(fraction) - rotation) / (segmentEndIndex - index);
    const levelStep = (chirp.getLevel(fraction) - level) / (segmentEndIndex - index);
    for (; index < segmentEndIndex; index++) {
      sine += rotation * cosine;
      const nextCosine = cosine - rotation * sine;
      // The cosine is half a sample out of step with the sine, so two of them are summed.
      const twiceCosine = cosine + nextCosine;
      const sample = sine + harmonicRatio * sine * twiceCosine;
      left[index] += level * leftGain * sample;
      right[index] += level * (inPhaseGain * sample + quadratureGain * twiceCosine);
      cosine = nextCosine;
      rotation += rotationStep;
      level += levelStep;
    }
  }
}
