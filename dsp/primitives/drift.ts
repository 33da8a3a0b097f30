import type { Random } from './random';

interface Drift {
  /** Moves on by one quantum, and returns a value from −1 to 1. */
  advance(): number;
}

/** A smooth random curve that eases to a new value about every `intervalSeconds`. */
export function createDrift(
  random: Random,
  intervalSeconds: number,
  quantumSeconds: number,
): Drift {
  const drawStep = (): number => quantumSeconds / (intervalSeconds * random.drawUniform(0.5, 1.5));
  let startValue = random.drawUniform(-1, 1);
  let endValue = random.drawUniform(-1, 1);
  let fraction = random.drawFraction();
  let step = drawStep();

  return {
    advance() {
      fraction += step;
      if (fraction >= 1) {
        fraction = 0;
        step = drawStep();
        startValue = endValue;
        endValue = random.drawUniform(-1, 1);
      }
      return startValue + (endValue - startValue) * fraction * fraction * (3 - 2 * fraction);
    },
  };
}
