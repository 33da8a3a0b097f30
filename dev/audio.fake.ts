import { createEmitter } from '@/domain/events';
import { clamp, interpolate } from '@/domain/math';
import { BLOCK_DURATION_MS, BLOCK_FRAME_COUNT } from '@/dsp/format';
import { limitSample } from '@/dsp/limiter';
import type { Audio, AudioEvent, BlockId, NowPlaying, OutputRoute } from '@/services/audio';

interface QueuedBlock {
  id: BlockId;
  channels: [Float32Array, Float32Array];
}

/** An audio device without a clock of its own: each `playBlock` call plays 100 ms. */
export interface FakeAudio extends Audio {
  isRunning: boolean;
  /** Blocks of silence played because the queue was empty. */
  underrunCount: number;
  nowPlaying: NowPlaying | null;
  outputRoute: OutputRoute;
  /** The next calls of `start` to reject. */
  startFailureCount: number;
  /** The next calls of `enqueueBlock` to throw. */
  enqueueFailureCount: number;
  getGain(): number;
  getQueueLength(): number;
  /** Returns the id of the block that ended, or null. The caller delivers the event. */
  playBlock(): BlockId | null;
  /** One channel of the last 100 ms at the speaker: after the output gain and the limiter. */
  readOutput(channelIndex?: 0 | 1): Float32Array;
  emit(event: AudioEvent): void;
}

export function createFakeAudio(): FakeAudio {
  let queue: QueuedBlock[] = [];
  let nextBlockNumber = 0;
  let deviceTimeMs = 0;
  let ramp = { fromGain: 0, toGain: 0, startMs: 0, durationMs: 0 };
  let lastPlayed: { block: QueuedBlock; ramp: typeof ramp; startMs: number } | null = null;

  function getGainAt(
    { fromGain, toGain, startMs, durationMs }: typeof ramp,
    timeMs: number,
  ): number {
    const progress = durationMs === 0 ? 1 : clamp((timeMs - startMs) / durationMs, 0, 1);
    return interpolate(fromGain, toGain, progress);
  }

  async function stop(): Promise<void> {
    audio.rampGain(0, 0);
    queue = [];
    audio.isRunning = false;
  }

  const audio: FakeAudio = {
    ...createEmitter<AudioEvent>(),
    isRunning: false,
    underrunCount: 0,
    nowPlaying: null,
    outputRoute: { isSpeaker: true, systemVolume: 0.5 },
    startFailureCount: 0,
    enqueueFailureCount: 0,

    enqueueBlock(leftSamples, rightSamples) {
      if (audio.enqueueFailureCount > 0) {
        audio.enqueueFailureCount -= 1;
        throw new Error('Simulated failure of enqueueBlock');
      }
      nextBlockNumber += 1;
      const id = String(nextBlockNumber);
      queue.push({ id, channels: [leftSamples.slice(), rightSamples.slice()] });
      return id;
    },
    dequeueBlock(blockId) {
      queue = queue.filter(({ id }) => id !== blockId);
    },
    async start() {
      if (audio.startFailureCount > 0) {
        audio.startFailureCount -= 1;
        throw new Error('Simulated failure of start');
      }
      audio.isRunning = true;
    },
    stop,
    reset: stop,
    rampGain(toGain, durationMs) {
      ramp = { fromGain: audio.getGain(), toGain, startMs: deviceTimeMs, durationMs };
    },
    async showNowPlaying(nowPlaying) {
      audio.nowPlaying = nowPlaying;
    },
    getOutputRoute: async () => audio.outputRoute,

    getGain: () => getGainAt(ramp, deviceTimeMs),
    getQueueLength: () => queue.length,
    playBlock() {
      lastPlayed = null;
      if (!audio.isRunning) return null;
      const block = queue.shift();
      if (block) lastPlayed = { block, ramp, startMs: deviceTimeMs };
      else audio.underrunCount += 1;
      deviceTimeMs += BLOCK_DURATION_MS;
      return block?.id ?? null;
    },
    readOutput(channelIndex = 0) {
      if (lastPlayed === null) return new Float32Array(BLOCK_FRAME_COUNT);
      const { block, ramp: playedRamp, startMs } = lastPlayed;
      const samples = block.channels[channelIndex].slice();
      const frameMs = BLOCK_DURATION_MS / BLOCK_FRAME_COUNT;
      for (let index = 0; index < BLOCK_FRAME_COUNT; index += 1) {
        const gain = getGainAt(playedRamp, startMs + index * frameMs);
        samples[index] = limitSample(samples[index] * gain);
      }
      return samples;
    },
  };
  return audio;
}
