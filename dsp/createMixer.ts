import { interpolate } from '@/domain/math';
import type { Layer, SoundEvent, SoundId } from '@/domain/sound';

import { createGenerator, type GeneratorOptions, type SoundGenerator } from './createGenerator';
import { createRandom } from './primitives/random';

export interface Mixer {
  /**
   * Glides each volume from its present value over `transitionSeconds`, at equal power. 0 applies
   * the layers at once. A sound that is already playing keeps its generator; a sound that is
   * missing from `layers` fades out and is dropped.
   */
  setLayers(layers: Layer[], transitionSeconds: number): void;
  /** Overwrites both arrays with Σ volume × generator, and returns the announced events. */
  renderBlock(leftSamples: Float32Array, rightSamples: Float32Array): SoundEvent[];
}

interface Glide {
  startVolume: number;
  endVolume: number;
  frameCount: number;
  elapsedFrameCount: number;
}

interface Track {
  generator: SoundGenerator;
  intensity: number;
  glide: Glide;
  isRemoved: boolean;
}

/** A glide's curve is followed in linear segments of this length. */
const GLIDE_SEGMENT_FRAME_COUNT = 256;
const SILENCE: Glide = { startVolume: 0, endVolume: 0, frameCount: 0, elapsedFrameCount: 0 };

function countRemainingFrames(glide: Glide): number {
  return Math.max(0, glide.frameCount - glide.elapsedFrameCount);
}

/** Interpolates power, so that uncorrelated sounds keep their total level during a crossfade. */
function getVolume(glide: Glide): number {
  if (countRemainingFrames(glide) === 0) return glide.endVolume;
  const fraction = Math.sin((Math.PI / 2) * (glide.elapsedFrameCount / glide.frameCount)) ** 2;
  return Math.sqrt(interpolate(glide.startVolume ** 2, glide.endVolume ** 2, fraction));
}

/** A glide that already leads to `endVolume` continues, unless the change is immediate. */
function redirectGlide(glide: Glide, endVolume: number, frameCount: number): Glide {
  if (endVolume === glide.endVolume && frameCount > 0) return glide;
  return { startVolume: getVolume(glide), endVolume, frameCount, elapsedFrameCount: 0 };
}

/** Adds a stereo source to a stereo target at the glide's volume, and advances the glide. */
function addWithGlide(
  [sourceLeft, sourceRight]: Float32Array[],
  [targetLeft, targetRight]: Float32Array[],
  glide: Glide,
): void {
  let index = 0;
  while (index < targetLeft.length) {
    const glideFrameCount = Math.min(countRemainingFrames(glide), GLIDE_SEGMENT_FRAME_COUNT);
    const endIndex = Math.min(targetLeft.length, index + (glideFrameCount || Infinity));
    let volume = getVolume(glide);
    glide.elapsedFrameCount += endIndex - index;
    const volumeStep = (getVolume(glide) - volume) / (endIndex - index);
    for (; index < endIndex; index++) {
      targetLeft[index] += volume * sourceLeft[index];
      targetRight[index] += volume * sourceRight[index];
      volume += volumeStep;
    }
  }
}

export function createMixer({ sampleRate, seed }: GeneratorOptions): Mixer {
  const random = createRandom(seed);
  const tracks = new Map<SoundId, Track>();
  let scratch = [new Float32Array(0), new Float32Array(0)];

  function dropSilentRemovedTracks(): void {
    tracks.forEach(({ isRemoved, glide }, soundId) => {
      if (isRemoved && countRemainingFrames(glide) === 0) tracks.delete(soundId);
    });
  }

  return {
    setLayers(layers, transitionSeconds) {
      const frameCount = Math.round(transitionSeconds * sampleRate);
      for (const { soundId, intensity } of layers) {
        if (tracks.has(soundId)) continue;
        const generator = createGenerator(soundId, { sampleRate, seed: random.drawSeed() });
        tracks.set(soundId, { generator, intensity, glide: { ...SILENCE }, isRemoved: false });
      }
      tracks.forEach((track, soundId) => {
        const layer = layers.find((candidate) => candidate.soundId === soundId);
        track.isRemoved = layer === undefined;
        track.intensity = layer?.intensity ?? track.intensity;
        track.glide = redirectGlide(track.glide, layer?.volume ?? 0, frameCount);
      });
      dropSilentRemovedTracks();
    },

    renderBlock(leftSamples, rightSamples) {
      if (scratch[0].length !== leftSamples.length) {
        scratch = [new Float32Array(leftSamples.length), new Float32Array(leftSamples.length)];
      }
      leftSamples.fill(0);
      rightSamples.fill(0);
      const events: SoundEvent[] = [];
      tracks.forEach(({ generator, intensity, glide, isRemoved }) => {
        const trackEvents = generator.renderBlock(scratch[0], scratch[1], intensity);
        if (!isRemoved) events.push(...trackEvents);
        addWithGlide(scratch, [leftSamples, rightSamples], glide);
      });
      dropSilentRemovedTracks();
      return events;
    },
  };
}
