import { clamp } from '@/domain/math';
import type { SoundEvent, SoundId } from '@/domain/sound';

import { createBirdsong } from './generators/birdsong';
import { createBoxFan } from './generators/boxFan';
import { createCrickets } from './generators/crickets';
import { createFire } from './generators/fire';
import { createHeartbeat } from './generators/heartbeat';
import {
  createBrownNoise,
  createGrayNoise,
  createGreenNoise,
  createPinkNoise,
  createWhiteNoise,
} from './generators/noise';
import { createOcean } from './generators/ocean';
import { createRain } from './generators/rain';
import { createStream } from './generators/stream';
import { createThunder } from './generators/thunder';
import { createTrain } from './generators/train';
import { createWind } from './generators/wind';
import { advanceBus, createBus } from './primitives/bus';
import { createRandom } from './primitives/random';
import type { CreateSoundModel } from './soundModel';

export interface GeneratorOptions {
  sampleRate: number;
  /** Any finite number. The same seed gives the same samples, whatever the block lengths. */
  seed: number;
}

export interface SoundGenerator {
  /** Overwrites both arrays with the next block, and returns the events announced during it. */
  renderBlock(
    leftSamples: Float32Array,
    rightSamples: Float32Array,
    intensity: number,
  ): SoundEvent[];
}

const SOUND_MODELS: Record<SoundId, CreateSoundModel> = {
  white: createWhiteNoise,
  pink: createPinkNoise,
  brown: createBrownNoise,
  gray: createGrayNoise,
  green: createGreenNoise,
  boxFan: createBoxFan,
  rain: createRain,
  wind: createWind,
  ocean: createOcean,
  fire: createFire,
  thunder: createThunder,
  birdsong: createBirdsong,
  crickets: createCrickets,
  stream: createStream,
  heartbeat: createHeartbeat,
  train: createTrain,
};

const MINIMUM_SAMPLE_RATE = 8_000;
const MAXIMUM_SAMPLE_RATE = 192_000;
/** Intensity crosses its whole range in half a second at the fastest. */
const INTENSITY_SLEW_PER_SECOND = 2;

function assertInRange(name: string, value: number, minimum: number, maximum: number): void {
  if (!(value >= minimum && value <= maximum)) {
    throw new RangeError(`${name} must be from ${minimum} to ${maximum}, received ${value}`);
  }
}

/** Runs a sound model in fixed quanta, and cuts its output into blocks of any length. */
export function createGenerator(
  soundId: SoundId,
  { sampleRate, seed }: GeneratorOptions,
): SoundGenerator {
  if (!Object.keys(SOUND_MODELS).includes(soundId)) {
    throw new RangeError(`Unknown soundId "${soundId}"`);
  }
  assertInRange('sampleRate', sampleRate, MINIMUM_SAMPLE_RATE, MAXIMUM_SAMPLE_RATE);

  const output = createBus(sampleRate);
  const maximumIntensityStep = INTENSITY_SLEW_PER_SECOND * output.quantumSeconds;
  let smoothedIntensity: number | undefined;
  let unreadFrameCount = 0;
  let writeIndex = 0;
  let events: SoundEvent[] = [];

  const renderQuantum = SOUND_MODELS[soundId]({
    output,
    random: createRandom(seed),
    reportEvent: (event) =>
      events.push({ ...event, delaySeconds: event.delaySeconds + writeIndex / sampleRate }),
  });

  function renderNextQuantum(intensity: number): void {
    const previous = smoothedIntensity ?? intensity;
    smoothedIntensity = clamp(
      intensity,
      previous - maximumIntensityStep,
      previous + maximumIntensityStep,
    );
    advanceBus(output);
    renderQuantum(smoothedIntensity);
    unreadFrameCount = output.frameCount;
  }

  return {
    renderBlock(leftSamples, rightSamples, intensity) {
      assertInRange('intensity', intensity, 0, 1);
      if (leftSamples.length !== rightSamples.length) {
        throw new RangeError(
          `leftSamples has ${leftSamples.length} frames and rightSamples has ${rightSamples.length}`,
        );
      }
      events = [];
      writeIndex = 0;
      while (writeIndex < leftSamples.length) {
        if (unreadFrameCount === 0) renderNextQuantum(intensity);
        const readIndex = output.frameCount - unreadFrameCount;
        const copyCount = Math.min(unreadFrameCount, leftSamples.length - writeIndex);
        leftSamples.set(output.left.subarray(readIndex, readIndex + copyCount), writeIndex);
        rightSamples.set(output.right.subarray(readIndex, readIndex + copyCount), writeIndex);
        unreadFrameCount -= copyCount;
        writeIndex += copyCount;
      }
      return events;
    },
  };
}
