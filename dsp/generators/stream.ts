import { convertDecibelsToGain, interpolateGeometrically } from '@/domain/math';
import { limitBus } from '@/dsp/limiter';
import { createDrift } from '@/dsp/primitives/drift';
import {
  createBubbleSource,
  createBurstSource,
  createGrainField,
} from '@/dsp/primitives/grainFields';
import { createNoiseBand } from '@/dsp/primitives/noiseBand';
import type { ModelContext, RenderQuantum } from '@/dsp/soundModel';

/** Countless far bubbles, which merge into noise. */
const FLOW = { level: 0.037, frequencyHz: 820, q: 0.69 };
/** Pockets of air that fold in behind stones. */
const GURGLES = {
  ratePerSecond: 40,
  amplitude: 0.24,
  distanceRatio: 6.1,
  lowHz: 620,
  highHz: 2200,
};
/** Fine bubbles from the broken surface. */
const FIZZ = { ratePerSecond: 150, amplitude: 0.39, distanceRatio: 7.5, lowHz: 1900, highHz: 9000 };
/** Water that slaps against stones. */
const SPLASHES = {
  ratePerSecond: 47,
  amplitude: 0.14,
  distanceRatio: 4.3,
  lowHz: 2200,
  highHz: 8800,
  q: 1,
  shortestSeconds: 0.0013,
  longestSeconds: 0.0034,
};
/** Eddies release their bubbles in groups. */
const EDDY = { intervalSeconds: 0.1, depth: 0.66 };

/** Trickle to rushing. */
export function createStream({ output, random }: ModelContext): RenderQuantum {
  const { quantumSeconds } = output;
  const flow = createNoiseBand(output, random);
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
      level: FLOW.level * interpolateGeometrically(0.55, 1.7, intensity) * currentGain,
    });
    for (const field of fields) field.render(density, brightness);
    limitBus(output);
  };
}
