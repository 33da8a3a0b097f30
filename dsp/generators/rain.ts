import { convertDecibelsToGain, interpolateGeometrically } from '@/domain/math';
import { createDrift } from '@/dsp/primitives/drift';
import {
  createBubbleSource,
  createBurstSource,
  createGrainField,
  createImpactSource,
} from '@/dsp/primitives/grainFields';
import { createNoiseBand } from '@/dsp/primitives/noiseBand';
import type { ModelContext, RenderQuantum } from '@/dsp/soundModel';

/** Drops too far away to tell apart. Air absorbs their treble. */
const DISTANT = { level: 0.05, frequencyHz: 200, q: 0.35 };
/** The spray of the middle distance. */
const SPRAY = { level: 0.014, frequencyHz: 4500, q: 0.7, patterDb: 2.5 };
/** Small drops on the ground. */
const IMPACTS = {
  ratePerSecond: 400,
  amplitude: 0.45,
  distanceRatio: 10,
  lowHz: 900,
  highHz: 8000,
};
/** Near drops that splash on leaves. */
const SPLASHES = {
  ratePerSecond: 60,
  amplitude: 0.2,
  distanceRatio: 6,
  lowHz: 2500,
  highHz: 7000,
  q: 1.5,
  shortestSeconds: 0.002,
  longestSeconds: 0.01,
};
/** Near drops that trap a bubble in a puddle. */
const PUDDLES = { ratePerSecond: 8, amplitude: 0.25, distanceRatio: 6, lowHz: 1400, highHz: 5500 };

/** Drizzle to downpour. */
export function createRain({ output, random }: ModelContext): RenderQuantum {
  const { quantumSeconds } = output;
  const distant = createNoiseBand(output, random.drawSeed());
  const spray = createNoiseBand(output, random.drawSeed());
  const drops = [
    createGrainField(output, random, IMPACTS, createImpactSource),
    createGrainField(output, random, SPLASHES, createBurstSource),
    createGrainField(output, random, PUDDLES, createBubbleSource),
  ];
  const shower = createDrift(random, 70, quantumSeconds);
  const swell = createDrift(random, 6, quantumSeconds);
  const patter = createDrift(random, 0.08, quantumSeconds);

  return (intensity) => {
    const swellGain = convertDecibelsToGain(0.6 * shower.advance() + 1.1 * swell.advance());
    const patterGain = convertDecibelsToGain(SPRAY.patterDb * patter.advance());
    const density = interpolateGeometrically(0.45, 2.2, intensity) * swellGain * patterGain;
    const noiseGain = interpolateGeometrically(0.55, 1.8, intensity) * swellGain;
    const brightness = interpolateGeometrically(0.78, 1.28, intensity);

    distant.render({
      type: 'bandPass',
      frequencyHz: DISTANT.frequencyHz * brightness,
      q: DISTANT.q,
      level: DISTANT.level * noiseGain,
    });
    spray.render({
      type: 'bandPass',
      frequencyHz: SPRAY.frequencyHz * brightness,
      q: SPRAY.q,
      level: SPRAY.level * noiseGain * patterGain * brightness,
    });
    for (const field of drops) field.render(density, brightness);
  };
}
