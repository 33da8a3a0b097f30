import { convertDecibelsToGain, interpolate, interpolateGeometrically } from '@/domain/math';
import { limitBus } from '@/dsp/limiter';
import { createDrift } from '@/dsp/primitives/drift';
import { createNoiseBand } from '@/dsp/primitives/noiseBand';
import { createSwellSequence, mixSwells } from '@/dsp/primitives/swells';
import type { ModelContext, RenderQuantum } from '@/dsp/soundModel';

// Levels and frequencies are those at a relative air speed of 1.
/** Broadband turbulence. */
const RUSH = { level: 0.077, frequencyHz: 340, q: 0.6 };
/** Vortices shed by branches. Their frequency is proportional to the air speed. */
const HOWL = { level: 0.036, frequencyHz: 480, q: 12 };
/** Leaves, which stir only in the stronger air. */
const LEAVES = { level: 0.0055, frequencyHz: 2600, q: 0.6 };
const GUST = { peakDelaySeconds: 0, riseExponent: 2, fallExponent: 1.6 };
/** The air that moves between gusts, relative to a full gust. */
const LULL_LEVEL = 0.15;

/** Breeze to gale. One air speed drives the level and the pitch of every band. */
export function createWind(context: ModelContext): RenderQuantum {
  const { output, random } = context;
  const { quantumSeconds } = output;
  const rush = createNoiseBand(output, random);
  const howl = createNoiseBand(output, random);
  const leaves = createNoiseBand(output, random);
  const weather = createDrift(random, 80, quantumSeconds);
  const largeEddy = createDrift(random, 1.6, quantumSeconds);
  const smallEddy = createDrift(random, 0.35, quantumSeconds);
  const flutter = createDrift(random, 0.06, quantumSeconds);
  const gusts = createSwellSequence(context, {
    kind: 'gust',
    leadSeconds: 1,
    firstLeadSeconds: 0,
    getMinimumGapSeconds: (intensity) => interpolate(4.5, 2.5, intensity),
    getMeanWaitSeconds: (intensity) => interpolateGeometrically(6, 2.5, intensity),
    drawShape(intensity, isFirst) {
      const attackSeconds = isFirst ? 2 : random.drawUniform(1.8, 4);
      return {
        attackSeconds,
        durationSeconds: attackSeconds + random.drawUniform(4, 8),
        strength: random.drawUniform(0.5, 1) * interpolate(0.7, 1, intensity),
        startPan: random.drawUniform(-0.8, 0),
        endPan: random.drawUniform(0.2, 0.9),
      };
    },
  });

  return (intensity) => {
    const gust = mixSwells(gusts.advance(intensity), GUST, LULL_LEVEL);
    const turbulence =
      0.02 * weather.advance() + 0.08 * largeEddy.advance() + 0.035 * smallEddy.advance();
    const gustiness = (0.72 + 0.7 * Math.tanh(gust.level)) * (1 + turbulence);
    const speed = gustiness * interpolateGeometrically(0.75, 1.33, intensity);
    const gain = speed ** 0.7 * gustiness;

    rush.render({
      type: 'lowPass',
      frequencyHz: RUSH.frequencyHz * speed,
      q: RUSH.q,
      level: RUSH.level * gain,
      pan: 0.5 * gust.pan,
    });
    howl.render({
      type: 'bandPass',
      frequencyHz: HOWL.frequencyHz * speed,
      q: HOWL.q,
      level: HOWL.level * gain * Math.sqrt(speed),
      pan: gust.pan,
    });
    leaves.render({
      type: 'bandPass',
      frequencyHz: LEAVES.frequencyHz * Math.sqrt(speed),
      q: LEAVES.q,
      level: LEAVES.level * gain * gustiness ** 2 * convertDecibelsToGain(2.5 * flutter.advance()),
      pan: gust.pan,
    });
    limitBus(output);
  };
}
