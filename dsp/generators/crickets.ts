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

/** Amplitude by rank, nearest first. Intensity decides how many of them sing. */
const AMPLITUDES = [0.085, 0.05, 0.034, 0.03, 0.028, 0.026, 0.024, 0.022];
const FEWEST_SINGERS = 2;
/** Each closing stroke of the wings is one pulse, and its pitch falls as the stroke slows. */
const PULSE = { dutyCycle: 0.62, pitchFall: 0.07, harmonicRatio: 0.03 };
/** A cricket sings for about this many chirps, rests, and another takes its rank. */
const BOUT = { meanChirpCount: 150, meanRestSeconds: 2 };
/** Hundreds of crickets across the field. */
const CHORUS = { level: 0.006, frequencyHz: 4300, q: 14 };
const NIGHT_AIR = { level: 0.004, frequencyHz: 170, q: 0.5 };

function drawCricket(random: Random, rank: number): Cricket {
  const side = rank % 2 === 0 ? -1 : 1;
  return {
    carrierHz: random.drawUniform(3900, 4800),
    pulseCount: random.drawInteger(3, 5),
    pulsePeriodSeconds: random.drawUniform(0.029, 0.037),
    chirpPeriodSeconds: random.drawUniform(0.4, 0.56),
    pan: side * random.drawUniform(0.25, 0.85),
  };
}

function getPulseLevel(fraction: number): number {
  return Math.sin(Math.PI * fraction);
}

/** A few to many. Intensity is also the temperature: warm crickets chirp faster and higher. */
export function createCrickets({ output, random }: ModelContext): RenderQuantum {
  const { quantumSeconds } = output;
  const chorus = createNoiseBand(output, random.drawSeed());
  const nightAir = createNoiseBand(output, random.drawSeed());
  const reverb = createReverb(output, { decaySeconds: 0.45, wetGain: 0.1 });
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
      const presence = Math.min(1, singerCount - rank);
      if (presence > 0) schedulePulses(cricket, presence * AMPLITUDES[rank], delaySeconds);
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

  AMPLITUDES.forEach((_, rank) =>
    scheduleChirp(drawCricket(random, rank), rank, rank === 0 ? 0 : random.drawUniform(0.1, 0.5)),
  );

  return (intensity) => {
    const warmth = intensity + 0.1 * temperature.advance();
    singerCount = interpolateGeometrically(FEWEST_SINGERS, AMPLITUDES.length, intensity);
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
    nightAir.render({ type: 'bandPass', ...NIGHT_AIR });
  };
}
