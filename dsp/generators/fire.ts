import { convertDecibelsToGain, interpolateGeometrically } from '@/domain/math';
import { createDrift } from '@/dsp/primitives/drift';
import { createNoiseBand } from '@/dsp/primitives/noiseBand';
import { addNoiseBurst } from '@/dsp/primitives/noiseBurst';
import { createPoissonProcess } from '@/dsp/primitives/poissonProcess';
import { createScheduler } from '@/dsp/primitives/scheduler';
import type { ModelContext, RenderQuantum } from '@/dsp/soundModel';

/** Turbulent combustion. */
const ROAR = { level: 0.042, frequencyHz: 105, q: 0.9 };
/** Steam that escapes from the wood. */
const HISS = { level: 0.003, frequencyHz: 4200, q: 0.5 };
/** Single cells that burst. */
const TICK = {
  ratePerSecond: 45,
  amplitude: 0.07,
  lowHz: 2500,
  highHz: 9000,
  q: 0.7,
  shortestSeconds: 0.0002,
  longestSeconds: 0.001,
};
/** A crack that runs along the grain, as a cluster of snaps. */
const CRACKLE = {
  ratePerSecond: 4,
  amplitude: 0.16,
  lowHz: 1500,
  highHz: 7000,
  q: 0.7,
  shortestSeconds: 0.0004,
  longestSeconds: 0.003,
};
/** A pocket of resin that gives way. */
const POP = {
  ratePerSecond: 0.35,
  amplitude: 0.16,
  lowHz: 500,
  highHz: 1600,
  q: 1.5,
  shortestSeconds: 0.003,
  longestSeconds: 0.008,
};
const CLUSTER = { meanSnapCount: 3, meanGapSeconds: 0.025 };

/** Embers to blaze. */
export function createFire({ output, random }: ModelContext): RenderQuantum {
  const { quantumSeconds } = output;
  const roar = createNoiseBand(output, random.drawSeed());
  const hiss = createNoiseBand(output, random.drawSeed());
  const ticks = createPoissonProcess(random, quantumSeconds);
  const crackles = createPoissonProcess(random, quantumSeconds);
  const pops = createPoissonProcess(random, quantumSeconds);
  const scheduler = createScheduler(quantumSeconds);
  const fuel = createDrift(random, 60, quantumSeconds);
  const flare = createDrift(random, 1.8, quantumSeconds);
  const flicker = createDrift(random, 0.13, quantumSeconds);
  let brightness = 1;

  const drawPan = (): number => random.drawUniform(-0.8, 0.8);

  function addSnap(source: typeof TICK, delaySeconds: number, pan: number): void {
    addNoiseBurst(output, random, {
      delaySeconds,
      amplitude: source.amplitude * (0.1 + 0.9 * random.drawFraction() ** 3),
      pan,
      frequencyHz: brightness * random.drawLogUniform(source.lowHz, source.highHz),
      q: source.q,
      decaySeconds: random.drawLogUniform(source.shortestSeconds, source.longestSeconds),
    });
  }

  function scheduleCluster(onsetSeconds: number): void {
    const pan = drawPan();
    const snapCount = Math.ceil(random.drawExponential(CLUSTER.meanSnapCount));
    let snapSeconds = onsetSeconds;
    for (let snapIndex = 0; snapIndex < snapCount; snapIndex++) {
      scheduler.schedule(snapSeconds, (delaySeconds) => addSnap(CRACKLE, delaySeconds, pan));
      snapSeconds += random.drawExponential(CLUSTER.meanGapSeconds);
    }
  }

  return (intensity) => {
    const flareAmount = flare.advance();
    const flickerAmount = flicker.advance();
    const flameGain =
      interpolateGeometrically(0.6, 1.66, intensity) *
      convertDecibelsToGain(0.8 * fuel.advance() + 1.5 * flareAmount + 2 * flickerAmount);
    const activity = interpolateGeometrically(0.35, 2.8, intensity) * (1 + 0.6 * flareAmount);
    brightness = interpolateGeometrically(0.8, 1.25, intensity);

    roar.render({
      type: 'lowPass',
      frequencyHz: ROAR.frequencyHz * brightness * (1.5 + 0.25 * flickerAmount),
      q: ROAR.q,
      level: ROAR.level * flameGain,
    });
    hiss.render({
      type: 'bandPass',
      frequencyHz: HISS.frequencyHz * brightness,
      q: HISS.q,
      level: HISS.level * flameGain * brightness,
    });
    ticks.advance(TICK.ratePerSecond * activity, (delay) => addSnap(TICK, delay, drawPan()));
    pops.advance(POP.ratePerSecond * activity, (delay) => addSnap(POP, delay, drawPan()));
    crackles.advance(CRACKLE.ratePerSecond * activity, scheduleCluster);
    scheduler.advance();
  };
}
