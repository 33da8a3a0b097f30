import { interpolateGeometrically } from '@/domain/math';
import { addChirp } from '@/dsp/primitives/chirp';
import { createDrift } from '@/dsp/primitives/drift';
import { createNoiseBand } from '@/dsp/primitives/noiseBand';
import { createPoissonProcess, type PoissonProcess } from '@/dsp/primitives/poissonProcess';
import { createReverb } from '@/dsp/primitives/reverb';
import { createScheduler } from '@/dsp/primitives/scheduler';
import type { ModelContext, RenderQuantum } from '@/dsp/soundModel';

import { BIRD_SPECIES, type Syllable } from './birdSpecies';

interface Bird {
  amplitude: number;
  speciesIndex: number;
  pan: number;
  song: Syllable[];
  phraseStarts: PoissonProcess;
  /** The bird starts no phrase until this has run out. */
  busySeconds: number;
}

/** Amplitude by rank, nearest first. Intensity decides how many of them sing. */
const AMPLITUDES = [0.095, 0.07, 0.05, 0.035, 0.06, 0.05, 0.04, 0.03];
/** A bird rests after each phrase, and may then change its song or give way to another bird. */
const PHRASE = {
  minimumRestSeconds: 0.8,
  meanWaitSeconds: 1.8,
  newSongProbability: 0.35,
  newBirdProbability: 0.06,
};
const BUZZ_HZ = 70;
/** No note is steady: the pressure in the syrinx wavers. */
const WAVER = { lowHz: 14, highHz: 40, pitchDepth: 0.012, levelDepth: 0.25 };
const HARMONIC_RATIO = 0.025;
/** Reflections from trunks and leaves. */
const TREES = { sizeSeconds: 0.045, decaySeconds: 0.73, wetGain: 0.16 };
/** Air in the treetops. */
const FOREST_AIR = { level: 0.0024, frequencyHz: 300, q: 0.4 };

/** One bird to chorus. */
export function createBirdsong({ output, random }: ModelContext): RenderQuantum {
  const { quantumSeconds } = output;
  const forestAir = createNoiseBand(output, random);
  const reverb = createReverb(output, TREES);
  const scheduler = createScheduler(quantumSeconds);
  const breeze = createDrift(random, 8, quantumSeconds);
  const liveliness = createDrift(random, 70, quantumSeconds);
  const firstSpeciesIndex = random.drawInteger(0, BIRD_SPECIES.length - 1);
  const birds = AMPLITUDES.map((amplitude, rank): Bird => {
    const speciesIndex = (firstSpeciesIndex + rank) % BIRD_SPECIES.length;
    return {
      amplitude,
      speciesIndex,
      pan: (rank % 2 === 0 ? -1 : 1) * random.drawUniform(0.2, 0.85),
      song: [],
      phraseStarts: createPoissonProcess(random, quantumSeconds),
      busySeconds: 0,
    };
  });
  let brightness = 1;

  function addSyllable(bird: Bird, syllable: Syllable, pitch: number, delaySeconds: number): void {
    const { startHz, middleHz, endHz, durationSeconds, buzzDepth } = syllable;
    const bowHz = 4 * middleHz - 2 * (startHz + endHz);
    const buzzAngle = 2 * Math.PI * BUZZ_HZ * durationSeconds;
    const waverAngle =
      2 * Math.PI * random.drawUniform(WAVER.lowHz, WAVER.highHz) * durationSeconds;
    const skew = random.drawUniform(-0.6, 0.6);
    addChirp(output, {
      delaySeconds,
      amplitude: bird.amplitude * syllable.level * random.drawUniform(0.8, 1),
      pan: bird.pan,
      durationSeconds,
      getFrequencyHz: (fraction) =>
        pitch *
        (startHz + fraction * (endHz - startHz + bowHz * (1 - fraction))) *
        (1 +
          buzzDepth * Math.sin(buzzAngle * fraction) +
          WAVER.pitchDepth * Math.sin(waverAngle * fraction)),
      getLevel: (fraction) =>
        Math.sin(Math.PI * fraction) *
        (1 + skew * (2 * fraction - 1)) *
        (1 + WAVER.levelDepth * Math.cos(waverAngle * fraction)),
      harmonicRatio: HARMONIC_RATIO,
      stereoPhaseRadians: Math.PI / 2,
    });
  }

  function startPhrase(bird: Bird, onsetSeconds: number): void {
    if (bird.song.length === 0 || random.drawFraction() < PHRASE.newSongProbability) {
      bird.song = BIRD_SPECIES[bird.speciesIndex](random);
    }
    const pitch = brightness * random.drawUniform(0.97, 1.03);
    let syllableSeconds = onsetSeconds;
    for (const syllable of bird.song) {
      scheduler.schedule(syllableSeconds, (delaySeconds) =>
        addSyllable(bird, syllable, pitch * random.drawUniform(0.985, 1.015), delaySeconds),
      );
      syllableSeconds +=
        syllable.durationSeconds + syllable.gapSeconds * random.drawUniform(0.85, 1.15);
    }
    bird.busySeconds = syllableSeconds + PHRASE.minimumRestSeconds;
    if (random.drawFraction() < PHRASE.newBirdProbability) {
      bird.speciesIndex = random.drawInteger(0, BIRD_SPECIES.length - 1);
      bird.song = [];
    }
  }

  startPhrase(birds[0], 0);

  return (intensity) => {
    const singerCount = interpolateGeometrically(1, AMPLITUDES.length, intensity);
    const phraseRate = (1 + 0.25 * liveliness.advance()) / PHRASE.meanWaitSeconds;
    brightness = interpolateGeometrically(0.92, 1.08, intensity);

    birds.forEach((bird, rank) => {
      const presence = Math.min(1, singerCount - rank);
      bird.busySeconds = Math.max(0, bird.busySeconds - quantumSeconds);
      if (presence <= 0 || bird.busySeconds > 0) return;
      bird.phraseStarts.advance(presence * phraseRate, (delaySeconds) => {
        if (bird.busySeconds === 0) startPhrase(bird, delaySeconds);
      });
    });
    scheduler.advance();
    reverb.render();
    forestAir.render({
      type: 'bandPass',
      frequencyHz: FOREST_AIR.frequencyHz * brightness,
      q: FOREST_AIR.q,
      level: FOREST_AIR.level * (1 + 0.25 * breeze.advance()),
    });
  };
}
