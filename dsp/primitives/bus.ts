/**
 * A stereo overlap-add buffer. Its first `frameCount` frames are the current quantum, the fixed
 * span between two parameter updates. The rest holds the tails of grains, so that a grain is
 * rendered once, whole, at its onset.
 */
export interface Bus {
  sampleRate: number;
  frameCount: number;
  quantumSeconds: number;
  left: Float32Array;
  right: Float32Array;
  /** Every frame from this index on is zero. */
  endIndex: number;
}

/** A short sound that is added to a bus in one call. */
export interface Grain {
  /** Onset, from the start of the current quantum. */
  delaySeconds: number;
  amplitude: number;
  /** −1 is left and 1 is right. */
  pan: number;
}

interface GrainPlacement {
  startIndex: number;
  endIndex: number;
  /** Added to an index for the right channel: the interaural time difference, in frames. */
  rightOffset: number;
  leftGain: number;
  rightGain: number;
}

const QUANTUM_SECONDS = 0.02;
/** A grain must end within this time from the start of the quantum. */
const CAPACITY_SECONDS = 0.6;
const MAXIMUM_INTERAURAL_SECONDS = 0.0006;

export function createBus(sampleRate: number): Bus {
  const frameCount = Math.round(QUANTUM_SECONDS * sampleRate);
  const capacity = Math.ceil(CAPACITY_SECONDS * sampleRate);
  return {
    sampleRate,
    frameCount,
    quantumSeconds: frameCount / sampleRate,
    left: new Float32Array(capacity),
    right: new Float32Array(capacity),
    endIndex: frameCount,
  };
}

/** Moves the first `endIndex` samples earlier by `frameCount`, and zeroes the space they leave. */
export function shiftSamples(samples: Float32Array, frameCount: number, endIndex: number): void {
  if (endIndex > frameCount) samples.set(samples.subarray(frameCount, endIndex));
  samples.fill(0, endIndex - frameCount, endIndex);
}

/** Discards the current quantum, and moves the grain tails to the start. */
export function advanceBus(bus: Bus): void {
  shiftSamples(bus.left, bus.frameCount, bus.endIndex);
  shiftSamples(bus.right, bus.frameCount, bus.endIndex);
  bus.endIndex = Math.max(bus.frameCount, bus.endIndex - bus.frameCount);
}

/** Equal-power gain of the right channel, 1 at the centre. Negate `pan` for the left channel. */
export function getPanGain(pan: number): number {
  return Math.sqrt(1 + pan);
}

/** Reserves the frames of a grain, and positions it by level and by time difference. */
export function placeGrain(bus: Bus, grain: Grain, durationSeconds: number): GrainPlacement {
  const { sampleRate } = bus;
  const { pan, amplitude } = grain;
  const onsetIndex = ((grain.delaySeconds + MAXIMUM_INTERAURAL_SECONDS) * sampleRate) | 0;
  const rightOffset = (-pan * MAXIMUM_INTERAURAL_SECONDS * sampleRate) | 0;
  const endIndex = onsetIndex + ((durationSeconds * sampleRate) | 0);
  const reservedEndIndex = rightOffset > 0 ? endIndex + rightOffset : endIndex;
  if (reservedEndIndex > bus.endIndex) bus.endIndex = reservedEndIndex;
  return {
    startIndex: onsetIndex,
    endIndex,
    rightOffset,
    leftGain: amplitude * getPanGain(-pan),
    rightGain: amplitude * getPanGain(pan),
  };
}
