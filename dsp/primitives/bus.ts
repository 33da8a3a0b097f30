/** The timing that every primitive of one generator shares. */
export interface QuantumFormat {
  sampleRate: number;
  /** Frames in one quantum, the fixed span between two parameter updates. */
  frameCount: number;
  quantumSeconds: number;
}

/**
 * A stereo overlap-add buffer. Its first `frameCount` frames are the current quantum. The rest
 * holds the tails of events, so that a short event is rendered once, whole, at its onset.
 */
export interface Bus extends QuantumFormat {
  left: Float32Array;
  right: Float32Array;
}

const QUANTUM_SECONDS = 0.02;
/** The longest event that a bus holds. */
export const MAXIMUM_EVENT_SECONDS = 0.4;

export function createBus(sampleRate: number): Bus {
  const frameCount = Math.round(QUANTUM_SECONDS * sampleRate);
  const length = frameCount + Math.ceil(MAXIMUM_EVENT_SECONDS * sampleRate);
  return {
    sampleRate,
    frameCount,
    quantumSeconds: frameCount / sampleRate,
    left: new Float32Array(length),
    right: new Float32Array(length),
  };
}

/** Discards the current quantum, and moves the event tails to the start. */
export function advanceBus({ left, right, frameCount }: Bus): void {
  for (const samples of [left, right]) {
    samples.set(samples.subarray(frameCount));
    samples.fill(0, -frameCount);
  }
}
