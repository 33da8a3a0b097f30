import { convertDecibelsToGain, interpolate, interpolateGeometrically } from '@/domain/math';
import { limitBus } from '@/dsp/limiter';
import { createDrift } from '@/dsp/primitives/drift';
import { createGrainField, createImpactSource } from '@/dsp/primitives/grainFields';
import { createNoiseBand } from '@/dsp/primitives/noiseBand';
import { createPoissonProcess } from '@/dsp/primitives/poissonProcess';
import { createSwellSequence, mixSwells } from '@/dsp/primitives/swells';
import type { ModelContext, RenderQuantum } from '@/dsp/soundModel';

/** The whole lightning channel, and its echoes from the land. It never quite stops. */
const ROLL = {
  level: 0.208,
  floor: 0.14,
  q: 0.5,
  peakDelaySeconds: 0,
  riseExponent: 2,
  fallExponent: 2.6,
};
/** Air absorbs treble. Later sound has travelled farther, so a roll darkens as it decays. */
const AIR = { darkestHz: 120, brightestHz: 330 };
/** Shock waves from single segments of the channel, which make the roll rough. */
const SHOCKS = { ratePerSecond: 60, amplitude: 0.35, distanceRatio: 6, lowHz: 130, highHz: 570 };
/** Each bend of the channel that faces the listener sends one peal. */
const PEAL = {
  firstLevel: 0.6,
  ratePerSecond: 2.7,
  attackSeconds: 0.05,
  decaySeconds: 0.3,
  floor: 0.2,
};
/** Echoes come and go slowly, and interference makes the level shudder. */
const FLUTTER = { echoDb: 1.8, roughnessDb: 1.9 };
/** The storm's own rain, far away. */
const FAR_RAIN = { level: 0.0022, frequencyHz: 1200, q: 0.65 };

/** Distant to near. */
export function createThunder(context: ModelContext): RenderQuantum {
  const { output, random } = context;
  const { quantumSeconds } = output;
  const rollBand = createNoiseBand(output, random);
  const shocks = createGrainField(output, random, SHOCKS, createImpactSource);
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
        durationSeconds: random.drawUniform(12, 18),
        strength: random.drawUniform(0.85, 1) * interpolateGeometrically(0.7, 1, intensity),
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
    const rollGain = roll.level * unevenness * convertDecibelsToGain(0.5 * storm.advance());
    const flutterGain = convertDecibelsToGain(
      FLUTTER.echoDb * echo.advance() + FLUTTER.roughnessDb * roughness.advance(),
    );
    const brightness = interpolateGeometrically(0.75, 1.33, intensity);

    rollBand.render({
      type: 'lowPass',
      frequencyHz: brightness * interpolate(AIR.darkestHz, AIR.brightestHz, roll.level),
      q: ROLL.q,
      level: ROLL.level * rollGain * flutterGain,
      pan: roll.pan,
    });
    shocks.render(roll.level, brightness, rollGain);
    farRain.render({ type: 'bandPass', ...FAR_RAIN });
    limitBus(output);
  };
}
