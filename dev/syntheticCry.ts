import { createRandom } from '@/dsp/primitives/random';

export interface BurstPattern {
  burstCount: number;
  burstSeconds: number;
  pauseSeconds: number;
  /** The fundamental at `seconds` from the start of a burst. */
  getPitchHz(seconds: number): number;
  /** Amplitudes of the fundamental and of the harmonics above it. */
  harmonicAmplitudes: number[];
}

const LEAD_IN_SECONDS = 1.5;
const FADE_SECONDS = 0.04;
const ROOM_NOISE_AMPLITUDE = 0.001;
const BURST_SECONDS = 0.9;

/** Six exhalations, each with a rising and falling pitch that wavers. */
export const CRY_PATTERN: BurstPattern = {
  burstCount: 6,
  burstSeconds: BURST_SECONDS,
  pauseSeconds: 0.4,
  getPitchHz: (seconds) =>
    400 +
    80 * Math.sin((Math.PI * seconds) / BURST_SECONDS) +
    10 * Math.sin(2 * Math.PI * 7 * seconds),
  harmonicAmplitudes: [0.06, 0.08, 0.1, 0.05, 0.03, 0.04, 0.02],
};

/** Renders quiet room noise, with harmonic bursts after a lead-in. */
export function renderBursts(sampleRate: number, pattern: BurstPattern): Float32Array {
  const { burstCount, burstSeconds, pauseSeconds, getPitchHz, harmonicAmplitudes } = pattern;
  const periodSeconds = burstSeconds + pauseSeconds;
  const random = createRandom(1);
  const samples = Float32Array.from(
    { length: Math.ceil((LEAD_IN_SECONDS + burstCount * periodSeconds) * sampleRate) },
    () => random.drawUniform(-ROOM_NOISE_AMPLITUDE, ROOM_NOISE_AMPLITUDE),
  );

  for (let burstIndex = 0; burstIndex < burstCount; burstIndex++) {
    const startIndex = Math.floor((LEAD_IN_SECONDS + burstIndex * periodSeconds) * sampleRate);
    let phase = 0;
    for (let index = 0; index < burstSeconds * sampleRate; index++) {
      const seconds = index / sampleRate;
      const pitchHz = getPitchHz(seconds);
      const envelope = Math.min(1, Math.min(seconds, burstSeconds - seconds) / FADE_SECONDS);
      phase += (2 * Math.PI * pitchHz) / sampleRate;
      harmonicAmplitudes.forEach((amplitude, harmonicIndex) => {
        const harmonic = harmonicIndex + 1;
        if (harmonic * pitchHz >= sampleRate / 2) return;
        samples[startIndex + index] += envelope * amplitude * Math.sin(harmonic * phase);
      });
    }
  }
  return samples;
}

/** About 9 s of mono audio that the cry detector detects at every sensitivity. */
export function createSyntheticCry(sampleRate: number): Float32Array {
  return renderBursts(sampleRate, CRY_PATTERN);
}
