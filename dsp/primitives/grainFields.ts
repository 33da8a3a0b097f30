import type { Bus } from './bus';
import { addNoiseBurst } from './noiseBurst';
import { createPoissonProcess } from './poissonProcess';
import type { Random } from './random';
import { addResonance } from './resonance';

/** Sources of one kind, spread evenly over the ground around the listener. */
interface Population {
  ratePerSecond: number;
  /** Amplitude of the nearest source. */
  amplitude: number;
  /** Distance of the farthest source over that of the nearest. */
  distanceRatio: number;
  lowHz: number;
  highHz: number;
}

interface BurstPopulation extends Population {
  q: number;
  /** Bounds of the decay's time constant. */
  shortestSeconds: number;
  longestSeconds: number;
}

/** Adds one grain with random properties. `brightness` scales its frequency. */
type GrainSource = (delaySeconds: number, brightness: number, gain: number) => void;

interface GrainField {
  /** Adds one quantum of grains. `density` scales their rate. */
  render(density: number, brightness: number, gain?: number): void;
}

const MAXIMUM_PAN = 0.95;
const MAXIMUM_BUBBLE_PITCH_RISE = 0.4;
/** An impact is a pressure pulse that decays within this many cycles. */
const IMPACT_CYCLE_COUNT = 0.7;

/** Amplitude falls with distance and area grows with its square, so few sources are loud. */
function drawAmplitude(random: Random, { amplitude, distanceRatio }: Population): number {
  return amplitude / Math.sqrt(1 + random.drawFraction() * (distanceRatio * distanceRatio - 1));
}

function createResonanceSource(
  bus: Bus,
  random: Random,
  population: Population,
  getDecaySeconds: (frequencyHz: number) => number,
  maximumPitchRise: number,
): GrainSource {
  return (delaySeconds, brightness, gain) => {
    const frequencyHz = brightness * random.drawLogUniform(population.lowHz, population.highHz);
    const closenessToSurface = random.drawFraction();
    addResonance(bus, {
      delaySeconds,
      amplitude: gain * drawAmplitude(random, population),
      pan: random.drawUniform(-MAXIMUM_PAN, MAXIMUM_PAN),
      frequencyHz,
      decaySeconds: getDecaySeconds(frequencyHz),
      pitchRise: maximumPitchRise * closenessToSurface * closenessToSurface,
    });
  };
}

/** Air bubbles in water: each rings at its Minnaert frequency, which rises near the surface. */
export function createBubbleSource(bus: Bus, random: Random, population: Population): GrainSource {
  // Thermal and radiation losses.
  const getDecaySeconds = (frequencyHz: number): number =>
    1 / (frequencyHz * (0.043 + 0.0014 * Math.sqrt(frequencyHz)));
  return createResonanceSource(bus, random, population, getDecaySeconds, MAXIMUM_BUBBLE_PITCH_RISE);
}

/** Pressure pulses: drops on the ground, or the shock waves of lightning. */
export function createImpactSource(bus: Bus, random: Random, population: Population): GrainSource {
  const getDecaySeconds = (frequencyHz: number): number => IMPACT_CYCLE_COUNT / frequencyHz;
  return createResonanceSource(bus, random, population, getDecaySeconds, 0);
}

/** Bursts of noise: splashes and crackles. */
export function createBurstSource(
  bus: Bus,
  random: Random,
  population: BurstPopulation,
): GrainSource {
  return (delaySeconds, brightness, gain) =>
    addNoiseBurst(bus, random, {
      delaySeconds,
      amplitude: gain * drawAmplitude(random, population),
      pan: random.drawUniform(-MAXIMUM_PAN, MAXIMUM_PAN),
      frequencyHz: brightness * random.drawLogUniform(population.lowHz, population.highHz),
      q: population.q,
      decaySeconds: random.drawLogUniform(population.shortestSeconds, population.longestSeconds),
    });
}

/** Emits a population's grains with Poisson timing. */
export function createGrainField<Kind extends Population>(
  bus: Bus,
  random: Random,
  population: Kind,
  createSource: (bus: Bus, random: Random, population: Kind) => GrainSource,
): GrainField {
  const addGrain = createSource(bus, random, population);
  const arrivals = createPoissonProcess(random, bus.quantumSeconds);
  return {
    render(density, brightness, gain = 1) {
      arrivals.advance(population.ratePerSecond * density, (delaySeconds) =>
        addGrain(delaySeconds, brightness, gain),
      );
    },
  };
}
