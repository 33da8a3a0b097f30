import type { Listener } from '@/domain/events';
import type { Layer, SoundEvent } from '@/domain/sound';
import type { Mixer } from '@/dsp/createMixer';
import { BLOCK_FRAME_COUNT } from '@/dsp/format';
import type { Audio, BlockId } from '@/services/audio';

import { spliceBlock } from './spliceBlock';

/** The block that is playing and the next one. Dequeuing either could click. */
const PROTECTED_BLOCK_COUNT = 2;

interface Block {
  leftSamples: Float32Array;
  rightSamples: Float32Array;
}

interface QueuedBlock extends Block {
  id: BlockId;
  events: SoundEvent[];
}

export interface BlockQueueOptions {
  audio: Audio;
  createMixer(): Mixer;
  /** Receives each event when its block starts to play. */
  onSoundEvent: Listener<SoundEvent>;
  onRenderError(cause: unknown): void;
}

/** Renders the mix into the device's queue, and mirrors that queue. */
export interface BlockQueue {
  getLength(): number;
  /** Renders blocks until the queue holds `blockCount`. */
  fillTo(blockCount: number): void;
  /** Changes the layers from the next rendered block on. */
  setLayers(layers: Layer[], transitionSeconds: number): void;
  /** Replaces all but the protected blocks with one new block, so that a change is heard soon. */
  truncate(): void;
  handleBlockEnded(blockId: BlockId): void;
}

export function createBlockQueue(initialLayers: Layer[], options: BlockQueueOptions): BlockQueue {
  const { audio, onSoundEvent } = options;
  const queuedBlocks: QueuedBlock[] = [];
  const blockPool: Block[] = [];
  let layers = initialLayers;
  let mixer = startMixer();

  function startMixer(): Mixer {
    const newMixer = options.createMixer();
    newMixer.setLayers(layers, 0);
    return newMixer;
  }

  function renderChecked({ leftSamples, rightSamples }: Block): SoundEvent[] {
    const events = mixer.renderBlock(leftSamples, rightSamples);
    // A diverged filter stays non-finite, so the last frame shows it.
    const lastIndex = BLOCK_FRAME_COUNT - 1;
    if (!Number.isFinite(leftSamples[lastIndex] + rightSamples[lastIndex])) {
      throw new Error('The mixer rendered a non-finite sample');
    }
    return events;
  }

  /** New generators replace failed ones without a gap. A second failure goes to the caller. */
  function renderBlock(): Block & { events: SoundEvent[] } {
    const block = blockPool.pop() ?? {
      leftSamples: new Float32Array(BLOCK_FRAME_COUNT),
      rightSamples: new Float32Array(BLOCK_FRAME_COUNT),
    };
    try {
      return { ...block, events: renderChecked(block) };
    } catch (cause) {
      options.onRenderError(cause);
      mixer = startMixer();
      return { ...block, events: renderChecked(block) };
    }
  }

  function enqueueBlock({ leftSamples, rightSamples }: Block, events: SoundEvent[]): void {
    const id = audio.enqueueBlock(leftSamples, rightSamples);
    queuedBlocks.push({ id, leftSamples, rightSamples, events });
    if (queuedBlocks.length === 1) events.forEach((event) => onSoundEvent(event));
  }

  return {
    getLength: () => queuedBlocks.length,

    fillTo(blockCount) {
      while (queuedBlocks.length < blockCount) {
        const block = renderBlock();
        enqueueBlock(block, block.events);
      }
    },

    setLayers(newLayers, transitionSeconds) {
      layers = newLayers;
      mixer.setLayers(layers, transitionSeconds);
    },

    truncate() {
      if (queuedBlocks.length <= PROTECTED_BLOCK_COUNT) return;
      const block = renderBlock();
      const removedBlocks = queuedBlocks.splice(PROTECTED_BLOCK_COUNT);
      removedBlocks.forEach(({ id }) => audio.dequeueBlock(id));
      spliceBlock(removedBlocks[0].leftSamples, block.leftSamples);
      spliceBlock(removedBlocks[0].rightSamples, block.rightSamples);
      // The generators have moved past the removed blocks, so their events are under way.
      enqueueBlock(block, [...removedBlocks.flatMap(({ events }) => events), ...block.events]);
      blockPool.push(...removedBlocks);
    },

    handleBlockEnded(blockId) {
      const endedCount = queuedBlocks.findIndex(({ id }) => id === blockId) + 1;
      if (endedCount === 0) return;
      blockPool.push(...queuedBlocks.splice(0, endedCount));
      queuedBlocks[0]?.events.forEach((event) => onSoundEvent(event));
    },
  };
}
