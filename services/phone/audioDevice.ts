import { AudioContext } from 'react-native-audio-api';

import { BLOCK_FRAME_COUNT, SAMPLE_RATE } from '@/dsp/format';
import { createLimiterCurve } from '@/dsp/limiter';
import type { Audio, BlockId } from '@/services/audio';

import { createOutputGain } from './audioOutputGain';
import { createSerialQueue } from './serialQueue';

export interface AudioDevice extends Pick<
  Audio,
  'enqueueBlock' | 'dequeueBlock' | 'rampGain' | 'start' | 'stop'
> {
  /** Stops the device and releases it. It cannot be used afterwards. */
  close(): Promise<void>;
}

/** Opens one context with the graph queue → gain → limiter → destination. It starts suspended. */
export function openAudioDevice(onBlockEnded: (blockId: BlockId) => void): AudioDevice {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  const queueNode = context.createBufferQueueSource();
  const gainNode = context.createGain();
  const limiterNode = context.createWaveShaper();
  limiterNode.curve = createLimiterCurve();
  queueNode.connect(gainNode).connect(limiterNode).connect(context.destination);
  const { rampGain } = createOutputGain(gainNode.gain, context);

  // `enqueueBuffer` copies the samples, so one buffer serves every block.
  const buffer = context.createBuffer(2, BLOCK_FRAME_COUNT, SAMPLE_RATE);
  const leftChannel = buffer.getChannelData(0);
  const rightChannel = buffer.getChannelData(1);

  // The library runs `resume` and `suspend` on a thread pool, in no guaranteed order.
  const runSerially = createSerialQueue();
  const queuedBlockIds = new Set<BlockId>();
  let shouldRun = false;
  let hasStartedQueueNode = false;

  // The event of a block that ended just before it was discarded can arrive afterwards.
  queueNode.onBufferEnded = ({ bufferId }) => {
    if (queuedBlockIds.delete(bufferId)) onBlockEnded(bufferId);
  };

  async function resumeUnlessStopped(): Promise<void> {
    if (!shouldRun) return;
    if (!hasStartedQueueNode) {
      // The default offset, −1, fails the library's own validation.
      queueNode.start(0, 0);
      hasStartedQueueNode = true;
    }
    await context.resume();
  }

  async function suspendUnlessRestarted(): Promise<void> {
    if (!shouldRun) await context.suspend();
  }

  function silenceOutput(): void {
    shouldRun = false;
    queuedBlockIds.clear();
    queueNode.clearBuffers();
    rampGain(0, 0);
  }

  return {
    enqueueBlock(leftSamples, rightSamples) {
      leftChannel.set(leftSamples);
      rightChannel.set(rightSamples);
      const blockId = queueNode.enqueueBuffer(buffer);
      queuedBlockIds.add(blockId);
      return blockId;
    },
    dequeueBlock(blockId) {
      if (queuedBlockIds.delete(blockId)) queueNode.dequeueBuffer(blockId);
    },
    rampGain,
    start() {
      shouldRun = true;
      return runSerially(resumeUnlessStopped);
    },
    stop() {
      silenceOutput();
      return runSerially(suspendUnlessRestarted);
    },
    close() {
      silenceOutput();
      return runSerially(() => context.close());
    },
  };
}
