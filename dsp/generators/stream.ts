import { convertDecibelsToGain, interpolateGeometrically } from '@/domain/math';
import { createDrift } from '@/dsp/primitives/drift';
import {
  createBubbleSource,
  createBurstSource,
  createGrainField,
} from '@/dsp/primitives/grainFields';
import { createNoiseBand } from '@/dsp/primitives/noiseBand';
import type { ModelContext, RenderQuantum } from '@/dsp/soundModel';

/** Countless far bubbles, which merge into noise. */
const FLOW = { level: 0.03, frequencyHz: 1200, q: 0.9 };
/** Pockets of air that fold in behind stones. */
const GURGLES = { ratePerSecond: 70, amplitude: 0.3, distanceRatio: 5, lowHz: 700, highHz: 2000 };
/** Fine bubbles from the broken surface. */
const FIZZ = { ratePerSecond: 250, amplitude: 0.35, distanceRatio: 7, lowHz: 1600, highHz: 7500 };
/** Water that slaps against stones. */
const SPLASHES = {
  ratePerSecond: 50,
  amplitude: 0.15,
  distanceRatio: 5,
  lowHz: 2500,
  highHz: 8000,
  q: 1.5,
  shortestSeconds: 0.001,
  longestSeconds: 0.005,
};
/** Eddies release their bubbles in groups. */
const EDDY = { intervalSeconds: 0.08, depth: 0.5 };

/** Trickle to rushing. */
export function createStream({ output, random }: ModelContext): RenderQuantum {
  const { quantumSeconds } = output;
  const flow = createNoiseBand(output, random.drawSeed());
  const fields = [
    createGrainField(output, random, GURGLES, createBubbleSource),
    createGrainField(output, random, FIZZ, createBubbleSource),
    createGrainField(output, random, SPLASHES, createBurstSource),
  ];
  const current = createDrift(random, 50, quantumSeconds);
  const eddy = createDrift(random, EDDY.intervalSeconds, quantumSeconds);

  return (intensity) => {
    const currentGain = convertDecibelsToGain(0.8 * current.advance());
    const turbulence = 1 + EDDY.depth * eddy.advance();
    const density = interpolateGeometrically(0.55, 1.8, intensity) * currentGain * turbulence;
    const brightness = interpolateGeometrically(0.85, 1.18, intensity);

    flow.render({
      type: 'bandPass',
      frequencyHz: FLOW.frequencyHz * brightness,
      q: FLOW.q / brightness,
      level: FLOW.level * interpolateGeometrically(0.5, 2, intensity) * currentGain,
    });
    for (const field of fields) field.render(density, brightness);
  };
}
