import { convertDecibelsToGain, interpolate, interpolateGeometrically } from '@/domain/math';
import { limitBus } from '@/dsp/limiter';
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
const COUPLING_POSITION_METRES = 5;
/** The ground and the car bodies. */
const RUMBLE = { level: 0.083, frequencyHz: 330, q: 1 };
/** Wheels that roll on rough rail. */
const ROLLING = { level: 0.016, frequencyHz: 1700, q: 1.4 };
/** A wheel that drops into a rail joint shakes the sleeper, and rings the rail. */
const THUD = { amplitude: 0.21, frequencyHz: 280, q: 3.4, decaySeconds: 0.029 };
const CLACK = { amplitude: 0.078, frequencyHz: 950, q: 0.88, decaySeconds: 0.025 };
/** The modes of wheels and rails give all of it a metallic ring. */
const STEEL = { sizeSeconds: 0.044, decaySeconds: 0.48, wetGain: 0.29 };
/** Each pair of bogies grows louder as it nears, and fades as it leaves. */
const BOGIES = { rumbleDb: 2.4, rollingDb: 2.7, swayDb: 1.1 };
/** A second joint, farther along the track, repeats the rhythm more softly. */
const FAR_JOINT = { distanceMetres: 14, gain: 0.5 };
const PASS = { peakDelaySeconds: 0, riseExponent: 1.5, fallExponent: 1 };
/** The level of far trains between passes, relative to a pass. */
const QUIETEST_LINE_LEVEL = 0.33;
const BUSIEST_LINE_LEVEL = 0.67;
const HORN_RATE_PER_SECOND = 1 / 110;

/** Rare to frequent passes, over the far sound of the line. */
export function createTrain(context: ModelContext): RenderQuantum {
  const { output, random } = context;
  const { quantumSeconds } = output;
  const rumble = createNoiseBand(output, random);
  const rolling = createNoiseBand(output, random);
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
        strength: random.drawUniform(0.88, 1),
        startPan,
        endPan: -startPan,
      };
    },
  });
  let pass = { level: 0, pan: 0 };
  let metresPerSecond = 17;
  let brightness = 1;
  /** Distance that the train has run since the first axle of a coupling crossed the near joint. */
  let runMetres = 0;

  function scheduleImpact(impact: typeof THUD, gain: number, onsetSeconds: number): void {
    scheduler.schedule(onsetSeconds, (delaySeconds) =>
      addNoiseBurst(output, random, {
        delaySeconds,
        amplitude: impact.amplitude * gain * pass.level,
        pan: 0.6 * pass.pan + random.drawUniform(-0.5, 0.5),
        frequencyHz: impact.frequencyHz * brightness * random.drawUniform(0.92, 1.08),
        q: impact.q,
        decaySeconds: impact.decaySeconds,
      }),
    );
  }

  function scheduleCar(onsetSeconds: number): void {
    const carLoad = random.drawUniform(0.75, 1);
    const farJointSeconds = FAR_JOINT.distanceMetres / metresPerSecond;
    for (const positionMetres of AXLE_POSITIONS_METRES) {
      const axleSeconds =
        onsetSeconds + positionMetres / metresPerSecond + random.drawUniform(0, 0.006);
      const axleLoad = carLoad * random.drawUniform(0.75, 1);
      scheduleImpact(THUD, axleLoad, axleSeconds);
      scheduleImpact(CLACK, axleLoad, axleSeconds);
      scheduleImpact(THUD, axleLoad * FAR_JOINT.gain, axleSeconds + farJointSeconds);
    }
    runMetres = 0;
    scheduler.schedule(onsetSeconds + CAR_LENGTH_METRES / metresPerSecond, scheduleCar);
  }

  scheduleCar(0);

  return (intensity) => {
    const lineLevel = interpolate(QUIETEST_LINE_LEVEL, BUSIEST_LINE_LEVEL, intensity);
    pass = mixSwells(passes.advance(intensity), PASS, lineLevel);
    metresPerSecond = interpolate(14, 20, intensity) * (1 + 0.06 * throttle.advance());
    // Air absorbs the treble of a far train.
    brightness =
      interpolateGeometrically(0.85, 1.18, intensity) * interpolate(0.75, 1.1, pass.level);
    runMetres += metresPerSecond * quantumSeconds;
    const bogieNearness = Math.cos(
      (2 * Math.PI * (runMetres - COUPLING_POSITION_METRES)) / CAR_LENGTH_METRES,
    );
    const gain = pass.level * convertDecibelsToGain(BOGIES.swayDb * sway.advance());

    scheduler.advance();
    rumble.render({
      type: 'lowPass',
      frequencyHz: RUMBLE.frequencyHz,
      q: RUMBLE.q,
      level: RUMBLE.level * gain * convertDecibelsToGain(BOGIES.rumbleDb * bogieNearness),
      pan: 0.5 * pass.pan,
    });
    rolling.render({
      type: 'bandPass',
      frequencyHz: ROLLING.frequencyHz * brightness,
      q: ROLLING.q,
      level: ROLLING.level * gain * convertDecibelsToGain(BOGIES.rollingDb * bogieNearness),
      pan: pass.pan,
    });
    steel.render();
    hornBlasts.advance(HORN_RATE_PER_SECOND * pass.level, horn.startBlast);
    horn.render();
    limitBus(output);
  };
}
