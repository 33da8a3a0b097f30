import { convertDecibelsToGain, interpolate, interpolateGeometrically } from '@/domain/math';
import { createDrift } from '@/dsp/primitives/drift';
import { createNoiseBand } from '@/dsp/primitives/noiseBand';
import { addNoiseBurst } from '@/dsp/primitives/noiseBurst';
import { createPoissonProcess } from '@/dsp/primitives/poissonProcess';
import { createReverb } from '@/dsp/primitives/reverb';
import { createScheduler } from '@/dsp/primitives/scheduler';
import { createSwellSequence, mixSwells } from '@/dsp/primitives/swells';
import type { ModelContext, RenderQuantum } from '@/dsp/soundModel';

import { createTrainHorn } from './trainHorn';

const CAR_LENGTH_METRES = 22;
/** Where the axles lie around a coupling: the rear bogie of one car and the front of the next. */
const AXLE_POSITIONS_METRES = [0, 2.5, 7.5, 10];
/** The ground and the car bodies. */
const RUMBLE = { level: 0.06, frequencyHz: 300, q: 1.1 };
/** Wheels that roll on rough rail. */
const ROLLING = { level: 0.018, frequencyHz: 850, q: 1.2 };
/** A wheel that drops into a rail joint shakes the sleeper, and rings the rail. */
const THUD = { amplitude: 0.2, frequencyHz: 230, q: 2.2, decaySeconds: 0.04 };
const CLACK = { amplitude: 0.075, frequencyHz: 900, q: 1.2, decaySeconds: 0.03 };
/** The modes of wheels and rails give all of it a metallic ring. */
const STEEL = { sizeSeconds: 0.02, decaySeconds: 0.35, wetGain: 0.25 };
/** Each bogie is loudest as it passes. */
const BOGIE = { decaySeconds: 0.25, rumbleDepth: 0.5, rollingDepth: 1.3, swayDb: 1.5 };
const PASS = { floor: 0.4, peakDelaySeconds: 0, riseExponent: 1.5, fallExponent: 1 };
const HORN_RATE_PER_SECOND = 1 / 110;

/** Rare to frequent passes, over the far sound of the line. */
export function createTrain(context: ModelContext): RenderQuantum {
  const { output, random } = context;
  const { quantumSeconds } = output;
  const rumble = createNoiseBand(output, random.drawSeed());
  const rolling = createNoiseBand(output, random.drawSeed());
  const steel = createReverb(output, STEEL);
  const horn = createTrainHorn(context);
  const hornBlasts = createPoissonProcess(random, quantumSeconds);
  const scheduler = createScheduler(quantumSeconds);
  const throttle = createDrift(random, 45, quantumSeconds);
  const sway = createDrift(random, 0.7, quantumSeconds);
  const passes = createSwellSequence(context, {
    kind: 'trainPass',
    leadSeconds: 1,
    firstLeadSeconds: 0,
    getMinimumGapSeconds: (intensity) => interpolateGeometrically(60, 24, intensity),
    getMeanWaitSeconds: (intensity) => interpolateGeometrically(30, 4, intensity),
    drawShape(_, isFirst) {
      const attackSeconds = isFirst ? 8 : random.drawUniform(12, 17);
      const startPan = random.drawFraction() < 0.5 ? -0.8 : 0.8;
      return {
        attackSeconds,
        durationSeconds: attackSeconds + random.drawUniform(20, 26),
        strength: random.drawUniform(0.8, 1),
        startPan,
        endPan: -startPan,
      };
    },
  });
  let pass = { level: PASS.floor, pan: 0 };
  let metresPerSecond = 17;
  let brightness = 1;
  let shake = 0;

  function addWheelImpact(weight: number, delaySeconds: number): void {
    for (const part of [THUD, CLACK]) {
      addNoiseBurst(output, random, {
        delaySeconds,
        amplitude: part.amplitude * weight * pass.level,
        pan: 0.7 * pass.pan + random.drawUniform(-0.4, 0.4),
        frequencyHz: part.frequencyHz * brightness * random.drawUniform(0.92, 1.08),
        q: part.q,
        decaySeconds: part.decaySeconds,
      });
    }
    shake = Math.max(shake, weight);
  }

  function scheduleCar(onsetSeconds: number): void {
    const load = random.drawUniform(0.75, 1);
    for (const positionMetres of AXLE_POSITIONS_METRES) {
      const axleSeconds = positionMetres / metresPerSecond + random.drawUniform(0, 0.006);
      scheduler.schedule(onsetSeconds + axleSeconds, (delaySeconds) =>
        addWheelImpact(load * random.drawUniform(0.75, 1), delaySeconds),
      );
    }
    scheduler.schedule(onsetSeconds + CAR_LENGTH_METRES / metresPerSecond, scheduleCar);
  }

  scheduler.schedule(0.15, scheduleCar);

  return (intensity) => {
    pass = mixSwells(passes.advance(intensity), PASS, PASS.floor);
    metresPerSecond = interpolate(14, 20, intensity) * (1 + 0.06 * throttle.advance());
    // Air absorbs the treble of a far train.
    brightness =
      interpolateGeometrically(0.85, 1.18, intensity) * interpolate(0.75, 1.1, pass.level);
    shake *= Math.exp(-quantumSeconds / BOGIE.decaySeconds);
    const gain = pass.level * convertDecibelsToGain(BOGIE.swayDb * sway.advance());

    scheduler.advance();
    rumble.render({
      type: 'lowPass',
      frequencyHz: RUMBLE.frequencyHz,
      q: RUMBLE.q,
      level: RUMBLE.level * gain * (1 + BOGIE.rumbleDepth * shake),
      pan: 0.5 * pass.pan,
    });
    rolling.render({
      type: 'bandPass',
      frequencyHz: ROLLING.frequencyHz * brightness,
      q: ROLLING.q,
      level: ROLLING.level * gain * (1 + BOGIE.rollingDepth * shake),
      pan: pass.pan,
    });
    steel.render();
    hornBlasts.advance(HORN_RATE_PER_SECOND * pass.level, horn.startBlast);
    horn.render();
  };
}
