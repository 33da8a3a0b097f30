import { convertDecibelsToGain, interpolateGeometrically } from '@/domain/math';
import { addBubble } from '@/dsp/primitives/bubble';
import { createDrift } from '@/dsp/primitives/drift';
import { createNoiseBand } from '@/dsp/primitives/noiseBand';
import { addNoiseBurst } from '@/dsp/primitives/noiseBurst';
import { createPoissonProcess } from '@/dsp/primitives/poissonProcess';
import { addResonance } from '@/dsp/primitives/resonance';
import type { ModelContext, RenderQuantum } from '@/dsp/soundModel';

/** Drops too far away to tell apart. Air absorbs their treble. */
const DISTANT = { level: 0.042, frequencyHz: 480, q: 0.22 };
/** The spray of the middle distance. */
const SPRAY = { level: 0.024, frequencyHz: 5000, q: 0.55 };
/** Small drops: each is a pressure pulse of about one cycle. */
const IMPACT = { ratePerSecond: 450, amplitude: 0.2, lowHz: 1200, highHz: 9000, cycleCount: 0.7 };
/** Near drops that splash on leaves. */
const SPLASH = {
  ratePerSecond: 45,
  amplitude: 0.11,
  lowHz: 2000,
  highHz: 7500,
  q: 1.1,
  shortestSeconds: 0.0015,
  longestSeconds: 0.008,
};
/** Near drops that trap a bubble in a puddle. */
const PUDDLE = { ratePerSecond: 6, amplitude: 0.12, lowHz: 1400, highHz: 5500 };

/** Drizzle to downpour. */
export function createRain({ output, random }: ModelContext): RenderQuantum {
  const { quantumSeconds } = output;
  const distant = createNoiseBand(output, random.drawSeed());
  const spray = createNoiseBand(output, random.drawSeed());
  const impacts = createPoissonProcess(random, quantumSeconds);
  const splashes = createPoissonProcess(random, quantumSeconds);
  const puddleDrops = createPoissonProcess(random, quantumSeconds);
  const shower = createDrift(random, 70, quantumSeconds);
  const swell = createDrift(random, 6, quantumSeconds);
  const patter = createDrift(random, 0.08, quantumSeconds);
  let brightness = 1;

  /** Most drops land far from the listener, so few are loud. */
  const drawNearness = (): number => 0.15 + 0.85 * random.drawFraction() ** 4;

  function addImpact(delaySeconds: number): void {
    const frequencyHz = brightness * random.drawLogUniform(IMPACT.lowHz, IMPACT.highHz);
    addResonance(output, {
      delaySeconds,
      amplitude: IMPACT.amplitude * drawNearness(),
      pan: random.drawUniform(-1, 1),
      frequencyHz,
      decaySeconds: IMPACT.cycleCount / frequencyHz,
      pitchRise: 0,
    });
  }

  function addSplash(delaySeconds: number): void {
    addNoiseBurst(output, random, {
      delaySeconds,
      amplitude: SPLASH.amplitude * drawNearness(),
      pan: random.drawUniform(-0.9, 0.9),
      frequencyHz: brightness * random.drawLogUniform(SPLASH.lowHz, SPLASH.highHz),
      q: SPLASH.q,
      decaySeconds: random.drawLogUniform(SPLASH.shortestSeconds, SPLASH.longestSeconds),
    });
  }

  function addPuddleDrop(delaySeconds: number): void {
    addBubble(output, random, {
      delaySeconds,
      amplitude: PUDDLE.amplitude * drawNearness(),
      frequencyHz: random.drawLogUniform(PUDDLE.lowHz, PUDDLE.highHz),
    });
  }

  return (intensity) => {
    const swellGain = convertDecibelsToGain(0.6 * shower.advance() + 1.1 * swell.advance());
    const density = interpolateGeometrically(0.45, 2.2, intensity) * swellGain;
    const noiseGain = interpolateGeometrically(0.55, 1.8, intensity) * swellGain;
    brightness = interpolateGeometrically(0.78, 1.28, intensity);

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
      level: SPRAY.level * noiseGain * convertDecibelsToGain(1.5 * patter.advance()),
    });
    impacts.advance(IMPACT.ratePerSecond * density, addImpact);
    splashes.advance(SPLASH.ratePerSecond * density, addSplash);
    puddleDrops.advance(PUDDLE.ratePerSecond * density, addPuddleDrop);
  };
}
