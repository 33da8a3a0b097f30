import { type Bus, type Grain, placeGrain } from './bus';

interface Resonance extends Grain {
  frequencyHz: number;
  /** Time constant of the exponential decay. */
  decaySeconds: number;
  /** Relative change of frequency over the whole grain: 0.2 ends 20% higher. */
  pitchRise: number;
}

/** A grain ends at −35 dB. */
const TIME_CONSTANT_COUNT = 4;
const MAXIMUM_ANGLE = 0.95 * Math.PI;

/** Adds a damped sinusoid: a bubble, a drop's impact or a struck body. */
export function addResonance(bus: Bus, resonance: Resonance): void {
  const { left, right, sampleRate } = bus;
  const { frequencyHz, decaySeconds, pitchRise } = resonance;
  const startAngle = (2 * Math.PI * frequencyHz) / sampleRate;
  const endAngle = startAngle * (1 + pitchRise);
  if (startAngle > MAXIMUM_ANGLE || endAngle > MAXIMUM_ANGLE) return;

  const { startIndex, endIndex, rightOffset, leftGain, rightGain } = placeGrain(
    bus,
    resonance,
    TIME_CONSTANT_COUNT * decaySeconds,
  );
  const radius = Math.exp(-1 / (decaySeconds * sampleRate));
  const damping = radius * radius;
  let feedback = 2 * radius * Math.cos(startAngle);
  const feedbackStep = (2 * radius * Math.cos(endAngle) - feedback) / (endIndex - startIndex);
  let sample = Math.sin(startAngle);
  let previousSample = 0;
  for (let index = startIndex; index < endIndex; index++) {
    left[index] += leftGain * sample;
    right[index + rightOffset] += rightGain * sample;
    const nextSample = feedback * sample - damping * previousSample;
    previousSample = sample;
    sample = nextSample;
    feedback += feedbackStep;
  }
}
