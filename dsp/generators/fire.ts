import { convertDecibelsToGain, interpolateGeometrically } from '@/domain/math';
import { limitBus } from '@/dsp/limiter';
import { createDrift } from '@/dsp/primitives/drift';
import { createBurstSource, createGrainField } from '@/dsp/primitives/grainFields';
import { createNoiseBand } from '@/dsp/primitives/noiseBand';
import { createPoissonProcess } from '@/dsp/primitives/poissonProcess';
import type { ModelContext, RenderQuantum } from '@/dsp/soundModel';

/** Turbulent combustion. */
const ROAR = { level: 0.044, frequencyHz: 125, q: 1.1, flickerDb: 2 };
/** Steam that escapes from the wood. */
const HISS = { level: 0.002, frequencyHz: 4200, q: 0.5 };
/** Single cells that burst. */
const TICKS = {
  ratePerSecond: 50,
  amplitude: 0.22,
  distanceRatio: 12,
  lowHz: 2500,
  highHz: 9000,
  q: 0.7,
  shortestSeconds: 0.0002,
  longestSeconds: 0.001,
};
/** Fibres that snap as a crack runs along the grain. The rate is that at the start of a crack. */
const SNAPS = {
  ratePerSecond: 90,
  amplitude: 0.28,
  distanceRatio: 6,
  lowHz: 1500,
  highHz: 7000,
  q: 0.8,
  shortestSeconds: 0.0004,
  longestSeconds: 0.003,
};
const CRACKS = { ratePerSecond: 3, decaySeconds: 0.06 };
/** Pockets of resin that give way. */
const POPS = {
  ratePerSecond: 0.4,
  amplitude: 0.18,
  distanceRatio: 2.5,
  lowHz: 600,
  highHz: 1800,
  q: 1.5,
  shortestSeconds: 0.003,
  longestSeconds: 0.008,
};

/** Embers to blaze. */
export function createFire({ output, random }: ModelContext): RenderQuantum {
  const { quantumSeconds } = output;
  const roar = createNoiseBand(output, random);
  const hiss = createNoiseBand(output, random);
  const ticks = createGrainField(output, random, TICKS, createBurstSource);
  const snaps = createGrainField(output, random, SNAPS, createBurstSource);
  const pops = createGrainField(output, random, POPS, createBurstSource);
  const cracks = createPoissonProcess(random, quantumSeconds);
  const fuel = createDrift(random, 60, quantumSeconds);
  const flare = createDrift(random, 1.8, quantumSeconds);
  const flicker = createDrift(random, 0.13, quantumSeconds);
  const crackDecay = Math.exp(-quantumSeconds / CRACKS.decaySeconds);
  let crackActivity = 1;

  function startCrack(): void {
    crackActivity = Math.max(crackActivity, random.drawFraction());
  }

  return (intensity) => {
    const flareAmount = flare.advance();
    const flickerAmount = flicker.advance();
    const flameDb = 0.8 * fuel.advance() + 1.5 * flareAmount + ROAR.flickerDb * flickerAmount;
    const flameGain =
      interpolateGeometrically(0.68, 1.5, intensity) * convertDecibelsToGain(flameDb);
    const density = interpolateGeometrically(0.4, 2.6, intensity) * (1 + 0.6 * flareAmount);
    const crackleGain = interpolateGeometrically(0.8, 1.05, intensity);
    const brightness = interpolateGeometrically(0.8, 1.25, intensity);

    roar.render({
      type: 'lowPass',
      frequencyHz: ROAR.frequencyHz * brightness * (1 + 0.15 * flickerAmount),
      q: ROAR.q,
      level: ROAR.level * flameGain,
    });
    hiss.render({
      type: 'bandPass',
      frequencyHz: HISS.frequencyHz * brightness,
      q: HISS.q,
      level: HISS.level * flameGain * brightness,
    });
    cracks.advance(CRACKS.ratePerSecond * density, startCrack);
    snaps.render(crackActivity, brightness, crackleGain);
    crackActivity *= crackDecay;
    ticks.render(density, brightness, crackleGain);
    pops.render(density, brightness, crackleGain);
    limitBus(output);
  };
}
