import { convertDecibelsToGain, interpolate, interpolateGeometrically } from '@/domain/math';
import { createDrift } from '@/dsp/primitives/drift';
import { createNoiseBand } from '@/dsp/primitives/noiseBand';
import { createPoissonProcess } from '@/dsp/primitives/poissonProcess';
import { createSwellSequence, mixSwells } from '@/dsp/primitives/swells';
import type { ModelContext, RenderQuantum } from '@/dsp/soundModel';

/** The far end of the lightning channel, and echoes from the land. It never quite stops. */
const RUMBLE = {
  level: 0.1,
  floor: 0.11,
  frequencyHz: 105,
  q: 0.8,
  peakDelaySeconds: 0.4,
  riseExponent: 2,
  fallExponent: 1.6,
};
/** The near end of the channel. Later sound has crossed more air, so it is darker. */
const ROLL = {
  level: 0.085,
  floor: 0.03,
  frequencyHz: 420,
  q: 0.6,
  peakDelaySeconds: 0,
  riseExponent: 2,
  fallExponent: 2.4,
};
/** Each bend of the channel that faces the listener sends one peal. */
const PEAL = { ratePerSecond: 2.2, attackSeconds: 0.05, decaySeconds: 0.4, floor: 0.4 };
/** Time from the flash to the thunder. */
const LEAD_SECONDS = 1.2;

/** Distant to near. */
export function createThunder(context: ModelContext): RenderQuantum {
  const { output, random } = context;
  const { quantumSeconds } = output;
  const rumbleBand = createNoiseBand(output, random.drawSeed());
  const rollBand = createNoiseBand(output, random.drawSeed());
  const peals = createPoissonProcess(random, quantumSeconds);
  const storm = createDrift(random, 100, quantumSeconds);
  const echo = createDrift(random, 0.7, quantumSeconds);
  const roughness = createDrift(random, 0.04, quantumSeconds);
  const strikes = createSwellSequence(context, {
    kind: 'thunder',
    leadSeconds: LEAD_SECONDS,
    firstLeadSeconds: 0.85,
    getMinimumGapSeconds: (intensity) => interpolate(18, 10, intensity),
    getMeanWaitSeconds: (intensity) => interpolateGeometrically(14, 4, intensity),
    drawShape(intensity) {
      return {
        attackSeconds: random.drawUniform(1, 1.3) * interpolate(1.3, 0.8, intensity),
        durationSeconds: random.drawUniform(10, 16),
        strength: random.drawUniform(0.75, 1) * interpolateGeometrically(0.6, 1, intensity),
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
    pealTarget *= pealDecay;
    peals.advance(PEAL.ratePerSecond, startPeal);
    pealLevel += pealSmoothing * (pealTarget - pealLevel);
    const unevenness = PEAL.floor + pealLevel;
    const gain = convertDecibelsToGain(storm.advance());
    const brightness = interpolateGeometrically(0.7, 1.43, intensity);

    rumbleBand.render({
      type: 'bandPass',
      frequencyHz: RUMBLE.frequencyHz * interpolate(0.8, 1.2, rumble.level),
      q: RUMBLE.q * 1.5,
      level:
        RUMBLE.level *
        rumble.level *
        gain *
        Math.sqrt(unevenness) *
        convertDecibelsToGain(3 * echo.advance()),
      pan: 0.5 * rumble.pan,
    });
    rollBand.render({
      type: 'lowPass',
      frequencyHz: ROLL.frequencyHz * brightness * interpolate(0.55, 1.4, roll.level * unevenness),
      q: ROLL.q,
      level:
        ROLL.level *
        roll.level *
        gain *
        unevenness *
        convertDecibelsToGain(3.5 * roughness.advance()),
      pan: roll.pan,
    });
  };
}
