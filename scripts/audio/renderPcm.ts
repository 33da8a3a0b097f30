import type { Layer, SoundEvent, SoundId } from '@/domain/sound';
import { createGenerator } from '@/dsp/createGenerator';
import { createMixer } from '@/dsp/createMixer';
import { BLOCK_FRAME_COUNT, SAMPLE_RATE } from '@/dsp/format';
import { limitSample } from '@/dsp/limiter';

export interface Pcm {
  left: Float32Array;
  right: Float32Array;
  sampleRate: number;
}

interface Rendering extends Pcm {
  /** Each event's `delaySeconds` counts from the first sample. */
  events: SoundEvent[];
}

interface RenderOptions {
  durationSeconds: number;
  seed: number;
  sampleRate?: number;
}

type RenderBlock = (leftSamples: Float32Array, rightSamples: Float32Array) => SoundEvent[];

/** Calls `renderBlock` for consecutive blocks of the playback length. */
export function renderBlocks(
  renderBlock: RenderBlock,
  durationSeconds: number,
  sampleRate = SAMPLE_RATE,
): Rendering {
  const frameCount = Math.round(durationSeconds * sampleRate);
  const left = new Float32Array(frameCount);
  const right = new Float32Array(frameCount);
  const events: SoundEvent[] = [];
  for (let startIndex = 0; startIndex < frameCount; startIndex += BLOCK_FRAME_COUNT) {
    const endIndex = startIndex + BLOCK_FRAME_COUNT;
    const blockEvents = renderBlock(
      left.subarray(startIndex, endIndex),
      right.subarray(startIndex, endIndex),
    );
    for (const event of blockEvents) {
      events.push({ ...event, delaySeconds: event.delaySeconds + startIndex / sampleRate });
    }
  }
  return { left, right, sampleRate, events };
}

/** The output of one generator. */
export function renderSound(
  soundId: SoundId,
  intensity: number,
  { durationSeconds, seed, sampleRate = SAMPLE_RATE }: RenderOptions,
): Rendering {
  const generator = createGenerator(soundId, { sampleRate, seed });
  return renderBlocks(
    (left, right) => generator.renderBlock(left, right, intensity),
    durationSeconds,
    sampleRate,
  );
}

/** What the app plays at full master volume: the mixer's output through the limiter. */
export function renderLayers(
  layers: Layer[],
  { durationSeconds, seed, sampleRate = SAMPLE_RATE }: RenderOptions,
): Rendering {
  const mixer = createMixer({ sampleRate, seed });
  mixer.setLayers(layers, 0);
  const mix = renderBlocks(mixer.renderBlock, durationSeconds, sampleRate);
  return { ...mix, left: mix.left.map(limitSample), right: mix.right.map(limitSample) };
}
