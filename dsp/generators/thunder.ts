import { convertDecibelsToGain, interpolate, interpolateGeometrically } from '@/domain/math';
import { limitBus } from '@/dsp/limiter';
import { createBusFilter } from '@/dsp/primitives/busFilter';
import { createDrift } from '@/dsp/primitives/drift';
import { createGrainField, createImpactSource } from '@/dsp/primitives/grainFields';
import { createNoiseBand } from '@/dsp/primitives/noiseBand';
import { createPoissonProcess } from '@/dsp/primitives/poissonProcess';
import { createSwellSequence, mixSwells } from '@/dsp/primitives/swells';
import type { ModelContext, RenderQuantum } from '@/dsp/soundModel';

/** The far end of the lightning channel, and echoes from the land. It never quite stops. */
const RUMBLE = {
  level: 0.12,
  floor: 0.18,
  frequencyHz: 120,
  q: 1.1,
  peakDelaySeconds: 0.4,
  riseExponent: 2,
  fallExponent: 1.6,
};
/** The near end of the channel. */
const ROLL = {
  level: 0.13,
  floor: 0.09,
  frequencyHz: 230,
  q: 0.8,
  peakDelaySeconds: 0,
  riseExponent: 2,
  fallExponent: 2.2,
};
/** Shock waves from single segments of the channel, which make the roll rough. */
const SHOCKS = { ratePerSecond: 70, amplitude: 0.5, distanceRatio: 4, lowHz: 120, highHz: 700 };
/** Each bend of the channel that faces the listener sends one peal. */
const PEAL = {
  firstLevel: 0.7,
  ratePerSecond: 2.6,
  attackSeconds: 0.05,
  decaySeconds: 0.3,
  floor: 0.25,
};
/** The storm's own rain, far away. */
const FAR_RAIN = { level: 0.0026, frequencyHz: 1200, q: 0.3 };
/** Air absorbs treble. Later sound has travelled farther, so a roll darkens as it decays. */
const AIR = { darkestHz: 450, brightestHz: 1300 };

/** Distant to near. */
export function createThunder(context: ModelContext): RenderQuantum {
  const { output, random } = context;
  const { quantumSeconds } = output;
  const rumbleBand = createNoiseBand(output, random);
  const rollBand = createNoiseBand(output, random);
  const shocks = createGrainField(output, random, SHOCKS, createImpactSource);
  const air = createBusFilter(output);
  const farRain = createNoiseBand(output, random);
  const peals = createPoissonProcess(random, quantumSeconds);
  const storm = createDrift(random, 100, quantumSeconds);
  const echo = createDrift(random, 0.7, quantumSeconds);
  const roughness = createDrift(random, 0.04, quantumSeconds);
  const strikes = createSwellSequence(context, {
    kind: 'thunder',
    leadSeconds: 1.2,
    firstLeadSeconds: 0.85,
    getMinimumGapSeconds: (intensity) => interpolate(20, 10, intensity),
    getMeanWaitSeconds: (intensity) => interpolateGeometrically(10, 3, intensity),
    drawShape(intensity) {
      return {
        attackSeconds: random.drawUniform(1, 1.3) * interpolate(1.4, 1, intensity),
        durationSeconds: random.drawUniform(10, 16),
        strength: random.drawUniform(0.85, 1) * interpolateGeometrically(0.64, 1, intensity),
        startPan: random.drawUniform(-0.7, 0.7),
        endPan: random.drawUniform(-0.7, 0.7),
      };
    },
  });
  const pealDecay = Math.exp(-quantumSeconds / PEAL.decaySeconds);
  const pealSmoothing = 1 - Math.exp(-quantumSeconds / PEAL.attackSeconds);
  let pealTarget = 0;
  let pealLevel = 0;

  function startPeal(): void {
    pealTarget = Math.max(pealTarget, random.drawUniform(0.3, 1));
  }

  return (intensity) => {
    const swells = strikes.advance(intensity);
    const rumble = mixSwells(swells, RUMBLE, RUMBLE.floor);
    const roll = mixSwells(swells, ROLL, ROLL.floor);
    // No peal starts during the attack, so that the level rises no faster than the swell does.
    if (swells.some((swell) => swell.ageSeconds < swell.attackSeconds)) {
      pealTarget = PEAL.firstLevel;
    } else {
      pealTarget *= pealDecay;
      peals.advance(PEAL.ratePerSecond, startPeal);
    }
    pealLevel += pealSmoothing * (pealTarget - pealLevel);
    const unevenness = PEAL.floor + pealLevel;
    const stormGain = convertDecibelsToGain(0.5 * storm.advance());
    const rumbleGain =
      stormGain * Math.sqrt(unevenness) * convertDecibelsToGain(3 * echo.advance());
    const rollGain = stormGain * roll.level * unevenness;
    const brightness = interpolateGeometrically(0.75, 1.33, intensity);

    rumbleBand.render({
      type: 'lowPass',
      frequencyHz: RUMBLE.frequencyHz * interpolate(0.8, 1.2, rumble.level),
      q: RUMBLE.q,
      level: RUMBLE.level * rumble.level * rumbleGain,
      pan: 0.5 * rumble.pan,
    });
    rollBand.render({
      type: 'bandPass',
      frequencyHz: ROLL.frequencyHz * brightness,
      q: ROLL.q,
      level: ROLL.level * rollGain * convertDecibelsToGain(3.5 * roughness.advance()),
      pan: roll.pan,
    });
    shocks.render(roll.level, brightness, rollGain);
    air.render({
      type: 'lowPass',
      frequencyHz: brightness * interpolate(AIR.darkestHz, AIR.brightestHz, roll.level),
    });
    farRain.render({ type: 'bandPass', ...FAR_RAIN });
    limitBus(output);
  };
}
