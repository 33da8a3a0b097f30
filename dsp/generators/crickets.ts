import { convertDecibelsToGain, interpolate, interpolateGeometrically } from '@/domain/math';
import { addChirp } from '@/dsp/primitives/chirp';
import { createDrift } from '@/dsp/primitives/drift';
import { createNoiseBand } from '@/dsp/primitives/noiseBand';
import type { Random } from '@/dsp/primitives/random';
import { createReverb } from '@/dsp/primitives/reverb';
import { createScheduler } from '@/dsp/primitives/scheduler';
import type { ModelContext, RenderQuantum } from '@/dsp/soundModel';

interface Cricket {
  carrierHz: number;
  pulseCount: number;
  pulsePeriodSeconds: number;
  chirpPeriodSeconds: number;
  pan: number;
}

/** Crickets are ranked by distance, nearest first. Intensity decides how many of them sing. */
const SINGERS = { nearestAmplitude: 0.12, falloffExponent: 1.2 };
const MOST_SINGERS = 7;
const FEWEST_SINGERS = 2;
/** The resonance of the wings. */
const CARRIER_HZ = 3900;
const CHIRP_PERIOD_SECONDS = 0.41;
/** Each closing stroke of the wings is one pulse, and its pitch falls as the stroke slows. */
const PULSE = { periodSeconds: 0.02, dutyCycle: 0.7, pitchFall: 0.14, harmonicRatio: 0.03 };
/** A cricket sings for about this many chirps, rests, and another takes its rank. */
const BOUT = { meanChirpCount: 150, meanRestSeconds: 2 };
/** Hundreds of crickets across the field. */
const CHORUS = { level: 0.006, frequencyHz: 4700, q: 14 };
/** Faint reflections from the hedges. */
const MEADOW = { sizeSeconds: 0.1, decaySeconds: 0.37, wetGain: 0.13 };

function drawCricket(random: Random, rank: number): Cricket {
  const side = rank % 2 === 0 ? -1 : 1;
  return {
    carrierHz: CARRIER_HZ * random.drawUniform(0.9, 1.1),
    pulseCount: random.drawInteger(4, 5),
    pulsePeriodSeconds: PULSE.periodSeconds * random.drawUniform(0.88, 1.12),
    chirpPeriodSeconds: CHIRP_PERIOD_SECONDS * random.drawUniform(0.83, 1.17),
    pan: side * random.drawUniform(0.25, 0.85),
  };
}

function getPulseLevel(fraction: number): number {
  return Math.sin(Math.PI * fraction);
}

/** A few to many. Intensity is also the temperature: warm crickets chirp faster and higher. */
export function createCrickets({ output, random }: ModelContext): RenderQuantum {
  const { quantumSeconds } = output;
  const chorus = createNoiseBand(output, random);
  const reverb = createReverb(output, MEADOW);
  const scheduler = createScheduler(quantumSeconds);
  const temperature = createDrift(random, 90, quantumSeconds);
  const chorusSwell = createDrift(random, 0.3, quantumSeconds);
  let singerCount = FEWEST_SINGERS;
  let tempo = 1;
  let pitch = 1;

  function addPulse(cricket: Cricket, amplitude: number, delaySeconds: number): void {
    const startHz = cricket.carrierHz * pitch * random.drawUniform(0.995, 1.005);
    addChirp(output, {
      delaySeconds,
      amplitude,
      pan: cricket.pan,
      durationSeconds: PULSE.dutyCycle * cricket.pulsePeriodSeconds,
      getFrequencyHz: (fraction) => startHz * (1 - PULSE.pitchFall * fraction * fraction),
      getLevel: getPulseLevel,
      harmonicRatio: PULSE.harmonicRatio,
      stereoPhaseRadians: Math.PI / 2,
    });
  }

  function schedulePulses(cricket: Cricket, amplitude: number, onsetSeconds: number): void {
    for (let pulseIndex = 0; pulseIndex < cricket.pulseCount; pulseIndex++) {
      const pulseAmplitude = amplitude * (pulseIndex === 0 ? 0.6 : random.drawUniform(0.85, 1));
      scheduler.schedule(onsetSeconds + pulseIndex * cricket.pulsePeriodSeconds, (delaySeconds) =>
        addPulse(cricket, pulseAmplitude, delaySeconds),
      );
    }
  }

  function scheduleChirp(cricket: Cricket, rank: number, onsetSeconds: number): void {
    scheduler.schedule(onsetSeconds, (delaySeconds) => {
      const amplitude = SINGERS.nearestAmplitude / (rank + 1) ** SINGERS.falloffExponent;
      const presence = Math.min(1, singerCount - rank);
      if (presence > 0) schedulePulses(cricket, presence * amplitude, delaySeconds);
      const nextSeconds =
        delaySeconds + (cricket.chirpPeriodSeconds / tempo) * random.drawUniform(0.94, 1.06);
      if (random.drawFraction() < 1 / BOUT.meanChirpCount) {
        const restSeconds = random.drawExponential(BOUT.meanRestSeconds);
        scheduleChirp(drawCricket(random, rank), rank, nextSeconds + restSeconds);
      } else {
        scheduleChirp(cricket, rank, nextSeconds);
      }
    });
  }

  for (let rank = 0; rank < MOST_SINGERS; rank++) {
    scheduleChirp(drawCricket(random, rank), rank, rank === 0 ? 0 : random.drawUniform(0.1, 0.5));
  }

  return (intensity) => {
    const warmth = intensity + 0.1 * temperature.advance();
    singerCount = interpolateGeometrically(FEWEST_SINGERS, MOST_SINGERS, intensity);
    tempo = interpolateGeometrically(0.8, 1.25, warmth);
    pitch = interpolate(0.94, 1.06, warmth);

    scheduler.advance();
    reverb.render();
    chorus.render({
      type: 'bandPass',
      frequencyHz: CHORUS.frequencyHz * pitch,
      q: CHORUS.q,
      level:
        CHORUS.level *
        interpolateGeometrically(0.4, 2.5, intensity) *
        convertDecibelsToGain(2 * chorusSwell.advance()),
    });
  };
}
