import { convertDecibelsToGain, interpolateGeometrically } from '@/domain/math';
import { addBubble } from '@/dsp/primitives/bubble';
import { createDrift } from '@/dsp/primitives/drift';
import { createNoiseBand } from '@/dsp/primitives/noiseBand';
import { createPoissonProcess } from '@/dsp/primitives/poissonProcess';
import type { ModelContext, RenderQuantum } from '@/dsp/soundModel';

/** Countless far bubbles, which merge into noise. */
const FLOW = { level: 0.032, frequencyHz: 1300, q: 0.7 };
/** Pockets of air that fold in behind stones. */
const GURGLE = { ratePerSecond: 110, amplitude: 0.17, lowHz: 520, highHz: 2000 };
/** Fine bubbles from the broken surface. */
const FIZZ = { ratePerSecond: 350, amplitude: 0.13, lowHz: 1600, highHz: 8000 };

/** Trickle to rushing. */
export function createStream({ output, random }: ModelContext): RenderQuantum {
  const { quantumSeconds } = output;
  const flow = createNoiseBand(output, random.drawSeed());
  const gurgles = createPoissonProcess(random, quantumSeconds);
  const fizzes = createPoissonProcess(random, quantumSeconds);
  const current = createDrift(random, 50, quantumSeconds);
  const eddy = createDrift(random, 0.12, quantumSeconds);
  let brightness = 1;

  function createBubbleEmitter(population: typeof GURGLE): (delaySeconds: number) => void {
    return (delaySeconds) =>
      addBubble(output, random, {
        delaySeconds,
        amplitude: population.amplitude * (0.15 + 0.85 * random.drawFraction() ** 4),
        frequencyHz: brightness * random.drawLogUniform(population.lowHz, population.highHz),
      });
  }
  const addGurgle = createBubbleEmitter(GURGLE);
  const addFizz = createBubbleEmitter(FIZZ);

  return (intensity) => {
    const currentGain = convertDecibelsToGain(0.8 * current.advance());
    const turbulence = 1 + 0.5 * eddy.advance();
    const density = interpolateGeometrically(0.55, 1.8, intensity) * currentGain * turbulence;
    brightness = interpolateGeometrically(0.85, 1.18, intensity);

    flow.render({
      type: 'bandPass',
      frequencyHz: FLOW.frequencyHz * brightness,
      q: FLOW.q / brightness,
      level: FLOW.level * interpolateGeometrically(0.45, 2.2, intensity) * currentGain,
    });
    gurgles.advance(GURGLE.ratePerSecond * density, addGurgle);
    fizzes.advance(FIZZ.ratePerSecond * density, addFizz);
  };
}
