import type { Random } from './random';

export interface PoissonProcess {
  /** Moves on by one quantum, and calls `onEvent` with the offset of each event within it. */
  advance(ratePerSecond: number, onEvent: (delaySeconds: number) => void): void;
}

/**
 * A Poisson process whose rate may change between quanta. It counts down in expected events and
 * not in seconds, so a new rate applies at once, even during a long interval.
 */
export function createPoissonProcess(random: Random, quantumSeconds: number): PoissonProcess {
  let nextEventPosition = random.drawExponential(1);

  return {
    advance(ratePerSecond, onEvent) {
      const expectedEventCount = ratePerSecond * quantumSeconds;
      while (nextEventPosition < expectedEventCount) {
        onEvent(nextEventPosition / ratePerSecond);
        nextEventPosition += random.drawExponential(1);
      }
      nextEventPosition -= expectedEventCount;
    },
  };
}
