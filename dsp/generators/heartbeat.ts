import { interpolate, interpolateGeometrically } from '@/domain/math';
import { createBusFilter } from '@/dsp/primitives/busFilter';
import { addChirp } from '@/dsp/primitives/chirp';
import { createDrift } from '@/dsp/primitives/drift';
import { createNoiseBand } from '@/dsp/primitives/noiseBand';
import { addNoiseBurst } from '@/dsp/primitives/noiseBurst';
import { createScheduler } from '@/dsp/primitives/scheduler';
import type { ModelContext, RenderQuantum } from '@/dsp/soundModel';

const RESTING_BEATS_PER_MINUTE = 54;
const QUICK_BEATS_PER_MINUTE = 96;
/** The mitral and tricuspid valves close. */
const FIRST_SOUND = {
  amplitude: 0.29,
  startHz: 120,
  endHz: 42,
  harmonicRatio: 0.12,
  durationSeconds: 0.14,
};
/** The aortic and pulmonary valves close. */
const SECOND_SOUND = {
  amplitude: 0.155,
  startHz: 140,
  endHz: 55,
  harmonicRatio: 0.12,
  durationSeconds: 0.09,
};
/** The valve's own short vibration, which a small speaker can reproduce. */
const VALVE = { amplitudeRatio: 0.33, frequencyHz: 300, q: 2, decaySeconds: 0.013 };
/** Wide enough to surround the listener, and narrow enough to stay near the centre. */
const STEREO_PHASE_RADIANS = 1.1;
/** The chest wall passes only low frequencies. */
const CHEST_CUTOFF_HZ = 450;
/** Blood that flows after each contraction. */
const FLOW = { level: 0.008, pulseLevel: 0.003, frequencyHz: 170, decaySeconds: 0.25 };
/** The heart speeds up with each breath in. */
const BREATH = { beatCount: 4.6, depth: 0.03 };
const FIRST_BEAT_SECONDS = 0.01;

/** A fast rise and a long fall, with a peak of 1 at a quarter of the duration. */
function getThumpLevel(fraction: number): number {
  return Math.sin(Math.PI * Math.sqrt(fraction)) ** 3;
}

/** Resting to quick. */
export function createHeartbeat({ output, random, reportEvent }: ModelContext): RenderQuantum {
  const { quantumSeconds } = output;
  const flow = createNoiseBand(output, random);
  const chest = createBusFilter(output);
  const scheduler = createScheduler(quantumSeconds);
  const arousal = createDrift(random, 40, quantumSeconds);
  const pulseDecay = Math.exp(-quantumSeconds / FLOW.decaySeconds);
  let periodSeconds = 1;
  let brightness = 1;
  let breathFraction = random.drawFraction();
  let pulse = 0;
  let isFirstQuantum = true;

  function addHeartSound(sound: typeof FIRST_SOUND, strength: number, delaySeconds: number): void {
    const amplitude = sound.amplitude * strength;
    const pitch = brightness * random.drawUniform(0.95, 1.05);
    addChirp(output, {
      delaySeconds,
      pan: 0,
      amplitude,
      durationSeconds: sound.durationSeconds,
      getFrequencyHz: (fraction) =>
        pitch * interpolateGeometrically(sound.startHz, sound.endHz, fraction),
      getLevel: getThumpLevel,
      harmonicRatio: sound.harmonicRatio,
      stereoPhaseRadians: STEREO_PHASE_RADIANS,
    });
    for (const pan of [-1, 1]) {
      addNoiseBurst(output, random, {
        delaySeconds: delaySeconds + sound.durationSeconds / 8,
        pan,
        amplitude: amplitude * VALVE.amplitudeRatio,
        frequencyHz: VALVE.frequencyHz * pitch,
        q: VALVE.q,
        decaySeconds: VALVE.decaySeconds,
      });
    }
    pulse = 1;
  }

  /** Announces a beat, and announces the next one when this one sounds. */
  function scheduleBeat(onsetSeconds: number): void {
    breathFraction = (breathFraction + 1 / BREATH.beatCount) % 1;
    const breath = Math.sin(2 * Math.PI * breathFraction);
    const strength = 0.9 + 0.06 * breath + random.drawUniform(-0.04, 0.04);
    const systoleSeconds = 0.33 * Math.sqrt(periodSeconds);
    reportEvent({
      kind: 'beat',
      delaySeconds: onsetSeconds,
      attackSeconds: FIRST_SOUND.durationSeconds / 4,
      durationSeconds: systoleSeconds + SECOND_SOUND.durationSeconds,
      strength,
    });
    scheduler.schedule(onsetSeconds, (delaySeconds) => {
      addHeartSound(FIRST_SOUND, strength, delaySeconds);
      const variation = 1 - BREATH.depth * breath + random.drawUniform(-0.01, 0.01);
      scheduleBeat(delaySeconds + periodSeconds * variation);
    });
    scheduler.schedule(onsetSeconds + systoleSeconds, (delaySeconds) =>
      addHeartSound(SECOND_SOUND, strength, delaySeconds),
    );
  }

  return (intensity) => {
    const beatsPerMinute = interpolateGeometrically(
      RESTING_BEATS_PER_MINUTE,
      QUICK_BEATS_PER_MINUTE,
      intensity,
    );
    periodSeconds = 60 / (beatsPerMinute * (1 + 0.03 * arousal.advance()));
    brightness = interpolate(0.92, 1.12, intensity);
    if (isFirstQuantum) scheduleBeat(FIRST_BEAT_SECONDS);
    isFirstQuantum = false;

    scheduler.advance();
    pulse *= pulseDecay;
    flow.render({
      type: 'lowPass',
      frequencyHz: FLOW.frequencyHz * brightness,
      level: FLOW.level + FLOW.pulseLevel * pulse,
    });
    chest.render({ type: 'lowPass', frequencyHz: CHEST_CUTOFF_HZ * brightness });
  };
}
