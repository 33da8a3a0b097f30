import { createEmitter } from '@/domain/events';
import { SAMPLE_RATE } from '@/dsp/format';
import { createLimiterCurve } from '@/dsp/limiter';
import type { Audio, AudioEvent, NowPlaying } from '@/services/audio';
import { createOutputGain, type OutputGain } from '@/services/phone/audioOutputGain';

import { type BrowserBlockQueue, createBrowserBlockQueue } from './browserBlockQueue';

export interface BrowserAudioState {
  gain: number;
  nowPlaying: NowPlaying | null;
  /** How many times a block was enqueued after the queue had run empty. */
  underrunCount: number;
}

export interface BrowserAudio extends Audio {
  /** Simulates a system event, such as a call or unplugged headphones. */
  emit(event: AudioEvent): void;
  getState(): BrowserAudioState;
}

interface BrowserDevice {
  context: AudioContext;
  queue: BrowserBlockQueue;
  outputGain: OutputGain;
}

/** Plays the app's PCM through Web Audio. The context opens on first use. */
export function createBrowserAudio(): BrowserAudio {
  const { emit, subscribe } = createEmitter<AudioEvent>();
  let device: BrowserDevice | null = null;
  let nowPlaying: NowPlaying | null = null;
  let underrunCount = 0;

  function openDevice(): BrowserDevice {
    const context = new AudioContext({ sampleRate: SAMPLE_RATE });
    const gainNode = new GainNode(context);
    const limiterNode = new WaveShaperNode(context, { curve: createLimiterCurve() });
    gainNode.connect(limiterNode).connect(context.destination);
    const queue = createBrowserBlockQueue(gainNode, {
      onBlockEnded: (blockId) => emit({ type: 'blockEnded', blockId }),
      onUnderrun: () => (underrunCount += 1),
    });
    return { context, queue, outputGain: createOutputGain(gainNode.gain, context) };
  }

  function getDevice(): BrowserDevice {
    return (device ??= openDevice());
  }

  function silenceDevice(): void {
    device?.outputGain.rampGain(0, 0);
    device?.queue.stop();
  }

  return {
    enqueueBlock: (leftSamples, rightSamples) =>
      getDevice().queue.enqueueBlock(leftSamples, rightSamples),
    dequeueBlock: (blockId) => device?.queue.dequeueBlock(blockId),
    async start() {
      const { context, queue } = getDevice();
      queue.start();
      await context.resume();
    },
    async stop() {
      silenceDevice();
      await device?.context.suspend();
    },
    async reset() {
      silenceDevice();
      const context = device?.context;
      device = null;
      await context?.close();
    },
    rampGain: (targetGain, durationMs) => getDevice().outputGain.rampGain(targetGain, durationMs),
    async showNowPlaying(value) {
      nowPlaying = value;
    },
    getOutputRoute: async () => ({ isSpeaker: true, systemVolume: null }),
    subscribe,
    emit,
    getState: () => ({ gain: device?.outputGain.getGain() ?? 0, nowPlaying, underrunCount }),
  };
}
