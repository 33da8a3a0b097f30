import { convertDecibelsToGain, interpolate, interpolateGeometrically } from '@/domain/math';
import { limitBus } from '@/dsp/limiter';
import { createDrift } from '@/dsp/primitives/drift';
import { createBubbleSource, createGrainField } from '@/dsp/primitives/grainFields';
import { createNoiseBand } from '@/dsp/primitives/noiseBand';
import { createSwellSequence, mixSwells } from '@/dsp/primitives/swells';
import type { ModelContext, RenderQuantum } from '@/dsp/soundModel';

/** The cloud of air that a wave drives under water, which oscillates as a whole. */
const SURGE = {
  level: 0.137,
  floor: 0.3,
  frequencyHz: 520,
  q: 0.8,
  peakDelaySeconds: 0,
  riseExponent: 3,
  fallExponent: 3,
};
/** The breaking crest. */
const CREST = {
  level: 0.083,
  floor: 0.2,
  frequencyHz: 1000,
  q: 0.9,
  peakDelaySeconds: 0.3,
  riseExponent: 6,
  fallExponent: 2.5,
};
/** Foam that runs up the sand and drains away. */
const FOAM = {
  level: 0.018,
  floor: 0.18,
  frequencyHz: 3200,
  q: 0.5,
  peakDelaySeconds: 1,
  riseExponent: 8,
  fallExponent: 1.4,
};
const FOAM_BUBBLES = {
  ratePerSecond: 90,
  amplitude: 0.08,
  distanceRatio: 5,
  lowHz: 1200,
  highHz: 6000,
};
/** Water tumbles unevenly, and splashes in bursts. */
const TURBULENCE = { tumbleSeconds: 0.45, tumbleDb: 2, splashSeconds: 0.12, splashDb: 1.6 };

/** Calm to rough. */
export function createOcean(context: ModelContext): RenderQuantum {
  const { output, random } = context;
  const { quantumSeconds } = output;
  const surgeBand = createNoiseBand(output, random);
  const crestBand = createNoiseBand(output, random);
  const foamBand = createNoiseBand(output, random);
  const bubbles = createGrainField(output, random, FOAM_BUBBLES, createBubbleSource);
  const tide = createDrift(random, 90, quantumSeconds);
  const tumble = createDrift(random, TURBULENCE.tumbleSeconds, quantumSeconds);
  const splash = createDrift(random, TURBULENCE.splashSeconds, quantumSeconds);
  const waves = createSwellSequence(context, {
    kind: 'wave',
    leadSeconds: 1,
    firstLeadSeconds: 0,
    getMinimumGapSeconds: (intensity) => interpolate(7, 3.6, intensity),
    getMeanWaitSeconds: (intensity) => interpolate(2.2, 1.2, intensity),
    drawShape(intensity, isFirst) {
      const attackSeconds = isFirst ? 1.8 : random.drawUniform(2.2, 3.4);
      const startPan = random.drawUniform(-0.7, 0.7);
      return {
        attackSeconds,
        durationSeconds: attackSeconds + random.drawUniform(6.5, 9),
        strength: random.drawUniform(0.65, 1) * interpolateGeometrically(0.64, 1, intensity),
        startPan,
        endPan: -startPan,
      };
    },
  });

  return (intensity) => {
    const swells = waves.advance(intensity);
    const surge = mixSwells(swells, SURGE, SURGE.floor);
    const crest = mixSwells(swells, CREST, CREST.floor);
    const foam = mixSwells(swells, FOAM, FOAM.floor);
    const gain = convertDecibelsToGain(
      0.5 * tide.advance() + TURBULENCE.tumbleDb * tumble.advance(),
    );
    const splashGain = convertDecibelsToGain(TURBULENCE.splashDb * splash.advance());
    const brightness = interpolateGeometrically(0.75, 1.33, intensity);

    surgeBand.render({
      type: 'lowPass',
      frequencyHz: SURGE.frequencyHz * interpolate(0.8, 1.25, crest.level),
      q: SURGE.q,
      level: SURGE.level * surge.level * gain,
      pan: surge.pan,
    });
    crestBand.render({
      type: 'bandPass',
      frequencyHz: CREST.frequencyHz * brightness * interpolate(0.8, 1.3, foam.level),
      q: CREST.q,
      level: CREST.level * crest.level * gain * splashGain,
      pan: crest.pan,
    });
    foamBand.render({
      type: 'bandPass',
      frequencyHz: FOAM.frequencyHz * brightness,
      q: FOAM.q,
      level: FOAM.level * foam.level * gain * splashGain * brightness,
      pan: foam.pan,
    });
    bubbles.render(foam.level, brightness);
    limitBus(output);
  };
}
