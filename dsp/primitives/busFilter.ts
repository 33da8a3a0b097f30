import { type BiquadDesign, createBiquad, designBiquad } from './biquad';
import type { Bus } from './bus';

interface BusFilter {
  /** Filters everything that has been added to the current quantum of the bus. */
  render(design: BiquadDesign): void;
}

const UNITY = { b0: 1, b1: 0, b2: 0, a1: 0, a2: 0 };

export function createBusFilter(bus: Bus): BusFilter {
  const channels = [bus.left, bus.right].map((samples) => ({
    quantum: samples.subarray(0, bus.frameCount),
    biquad: createBiquad(UNITY),
  }));

  return {
    render(design) {
      const coefficients = designBiquad(design, bus.sampleRate);
      for (const { quantum, biquad } of channels) {
        biquad.setCoefficients(coefficients);
        biquad.processBlock(quantum);
      }
    },
  };
}
