import { BLOCK_FRAME_COUNT, SAMPLE_RATE } from '@/dsp/format';
import type { BlockId } from '@/services/audio';

/** The audio thread runs ahead of `currentTime`, so a block cannot start sooner than this. */
const START_DELAY_FRAME_COUNT = 0.015 * SAMPLE_RATE;

interface QueuedBlock {
  id: BlockId;
  buffer: AudioBuffer;
  /** Null until the queue is started. */
  playback: { source: AudioBufferSourceNode; startFrame: number } | null;
}

export interface BrowserBlockQueue {
  enqueueBlock(leftSamples: Float32Array, rightSamples: Float32Array): BlockId;
  dequeueBlock(blockId: BlockId): void;
  start(): void;
  /** Discards every block, and holds later ones until `start`. */
  stop(): void;
}

interface QueueCallbacks {
  onBlockEnded(blockId: BlockId): void;
  onUnderrun(): void;
}

let blockCount = 0;

/** Web Audio has no queue node. This schedules one source for each block, on exact frames. */
export function createBrowserBlockQueue(
  output: AudioNode,
  { onBlockEnded, onUnderrun }: QueueCallbacks,
): BrowserBlockQueue {
  const { context } = output;
  let blocks: QueuedBlock[] = [];
  let isStarted = false;
  /** The frame at which the last scheduled block ends, or null before the first block. */
  let endFrame: number | null = null;

  function takeStartFrame(): number {
    const currentFrame = Math.round(context.currentTime * SAMPLE_RATE);
    if (endFrame !== null && endFrame < currentFrame) {
      onUnderrun();
      endFrame = null;
    }
    const startFrame = endFrame ?? currentFrame + START_DELAY_FRAME_COUNT;
    endFrame = startFrame + BLOCK_FRAME_COUNT;
    return startFrame;
  }

  function scheduleBlock(block: QueuedBlock): void {
    const source = new AudioBufferSourceNode(context, { buffer: block.buffer });
    source.onended = () => {
      source.disconnect();
      blocks = blocks.filter((queuedBlock) => queuedBlock !== block);
      onBlockEnded(block.id);
    };
    block.playback = { source, startFrame: takeStartFrame() };
    source.connect(output);
    source.start(block.playback.startFrame / SAMPLE_RATE);
  }

  function cancelBlock({ playback }: QueuedBlock): void {
    if (!playback) return;
    playback.source.onended = null;
    playback.source.stop();
    playback.source.disconnect();
  }

  return {
    enqueueBlock(leftSamples, rightSamples) {
      const buffer = context.createBuffer(2, BLOCK_FRAME_COUNT, SAMPLE_RATE);
      buffer.getChannelData(0).set(leftSamples);
      buffer.getChannelData(1).set(rightSamples);
      const block = { id: String(blockCount++), buffer, playback: null };
      blocks.push(block);
      if (isStarted) scheduleBlock(block);
      return block.id;
    },
    dequeueBlock(blockId) {
      const index = blocks.findIndex((block) => block.id === blockId);
      if (index === -1) return;
      blocks.slice(index).forEach(cancelBlock);
      const [{ playback }] = blocks.splice(index, 1);
      if (!playback) return;
      endFrame = playback.startFrame;
      blocks.slice(index).forEach(scheduleBlock);
    },
    start() {
      if (isStarted) return;
      isStarted = true;
      blocks.forEach(scheduleBlock);
    },
    stop() {
      blocks.forEach(cancelBlock);
      blocks = [];
      isStarted = false;
      endFrame = null;
    },
  };
}
