import { convertDecibelsToGain, interpolateGeometrically } from '@/domain/math';
import { limitBus } from '@/dsp/limiter';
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
const DISTANT = { level: 0.055, frequencyHz: 160, q: 0.5 };
/** The spray of the middle distance. */
const SPRAY = { level: 0.019, frequencyHz: 4500, q: 0.9, patterDb: 2.6 };
/** Small drops on the ground. */
const IMPACTS = {
  ratePerSecond: 370,
  amplitude: 0.4,
  distanceRatio: 14,
  lowHz: 900,
  highHz: 6300,
};
/** Near drops that splash on leaves. */
const SPLASHES = {
  ratePerSecond: 50,
  amplitude: 0.21,
  distanceRatio: 6.5,
  lowHz: 2800,
  highHz: 8000,
  q: 1.7,
  shortestSeconds: 0.0017,
  longestSeconds: 0.01,
};
/** Near drops that trap a bubble in a puddle. */
const PUDDLES = {
  ratePerSecond: 8,
  amplitude: 0.17,
  distanceRatio: 4.7,
  lowHz: 1100,
  highHz: 4400,
};

/** Drizzle to downpour. */
export function createRain({ output, random }: ModelContext): RenderQuantum {
  const { quantumSeconds } = output;
  const distant = createNoiseBand(output, random);
  const spray = createNoiseBand(output, random);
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
    const density = interpolateGeometrically(0.45, 2, intensity) * swellGain * patterGain;
    const noiseGain = interpolateGeometrically(0.62, 1.5, intensity) * swellGain;
    const dropGain = interpolateGeometrically(0.85, 1.1, intensity);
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
    for (const field of drops) field.render(density, brightness, dropGain);
    limitBus(output);
  };
}
