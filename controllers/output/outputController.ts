import { createEmitter, type Subscribe } from '@/domain/events';
import { PAUSE_FADE_MS } from '@/domain/gain';
import type { Layer, SoundEvent } from '@/domain/sound';
import type { Mixer } from '@/dsp/createMixer';
import type { BlockId } from '@/services/audio';
import { selectAudibleLayers, selectOutputGain } from '@/stores/selectors';

import type { ControllerContext, TimeDriven } from '@/controllers/context';
import { observeStores } from '@/controllers/observeStores';

import { type BlockQueue, createBlockQueue } from './blockQueue';

/** Queue lengths in blocks of 100 ms. The first block is already playing. */
const QUEUE_LENGTHS = { mixer: 3, afterChange: 7, foreground: 10, background: 30 };
/** The most blocks rendered on one callback: one to replace the ended block, and one to grow. */
const BLOCKS_PER_CALLBACK = 2;

const CROSSFADE_SECONDS = 1.5;
const SLIDER_GLIDE_SECONDS = 0.1;
/** Longer than a block, so that each ramp is replaced before it ends. */
const GAIN_RAMP_MS = 150;

/** Attempts follow one another at once, since no timer runs while an Android phone is locked. */
const MAXIMUM_FAILURE_COUNT = 8;
/** After this many blocks in a row, earlier failures no longer count. */
const RECOVERED_BLOCK_COUNT = 50;
/** Progress checks without a block after which the device counts as stalled. */
const STALLED_CHECK_COUNTS = { starting: 10, running: 3 };

export interface OutputController extends TimeDriven {
  handleBlockEnded(blockId: BlockId): void;
  /** Call once a second. Reopens a device that has stopped asking for blocks. */
  checkProgress(): void;
  subscribeToSoundEvents: Subscribe<SoundEvent>;
}

/** One run of the device, from `start` to `stop`. */
interface Stream {
  queue: BlockQueue;
  layersJson: string;
  targetGain: number;
  endedBlockCount: number;
  stalledCheckCount: number;
}

/** The only user of the audio queue. It makes the device follow the stores. */
export function createOutputController(
  { services, stores, notices }: ControllerContext,
  createMixer: () => Mixer,
): OutputController {
  const { audio, clock, log } = services;
  const soundEvents = createEmitter<SoundEvent>();
  let stream: Stream | null = null;
  let failureCount = 0;

  function openStream(layers: Layer[]): void {
    const queue = createBlockQueue(layers, {
      audio,
      createMixer,
      onSoundEvent: soundEvents.emit,
      onRenderError: (cause) => log.logError('Synthesis failed and was restarted', cause),
    });
    const layersJson = JSON.stringify(layers);
    const opened = { queue, layersJson, targetGain: 0, endedBlockCount: 0, stalledCheckCount: 0 };
    stream = opened;
    // One block is enough to start. The others are rendered while it plays.
    queue.fillTo(1);
    applyGain(opened, GAIN_RAMP_MS);
    audio.start().catch((cause: unknown) => {
      if (stream === opened) handleFailure(cause);
    });
    queue.fillTo(QUEUE_LENGTHS.afterChange);
  }

  function closeStream(): void {
    stream = null;
    failureCount = 0;
    audio.stop().catch((cause: unknown) => log.logError('Audio.stop failed', cause));
  }

  function applyLayers(current: Stream, layers: Layer[]): void {
    const layersJson = JSON.stringify(layers);
    if (layersJson === current.layersJson) return;
    current.layersJson = layersJson;

    const { queue } = current;
    if (stores.player.getState().isAdjusting) {
      queue.setLayers(layers, SLIDER_GLIDE_SECONDS);
      if (queue.getLength() > QUEUE_LENGTHS.mixer) queue.truncate();
    } else {
      // Layers that have faded to silence must not be heard again under the new ones.
      const isSilent = selectOutputGain(stores, clock.getNowMs()) === 0;
      queue.setLayers(layers, isSilent ? 0 : CROSSFADE_SECONDS);
      queue.truncate();
      queue.fillTo(QUEUE_LENGTHS.afterChange);
    }
  }

  function applyGain(current: Stream, rampMs: number): void {
    const targetGain = selectOutputGain(stores, clock.getNowMs() + rampMs);
    if (targetGain === current.targetGain) return;
    current.targetGain = targetGain;
    audio.rampGain(targetGain, rampMs);
  }

  function synchronizeOutput(): void {
    const isPlaying = stores.player.getState().status === 'playing';
    if (stream === null) {
      if (isPlaying) openStream(selectAudibleLayers(stores));
    } else if (isPlaying) {
      applyGain(stream, GAIN_RAMP_MS);
      applyLayers(stream, selectAudibleLayers(stores));
    } else if (selectOutputGain(stores, clock.getNowMs()) > 0) {
      applyGain(stream, PAUSE_FADE_MS);
    } else {
      closeStream();
    }
  }

  function handleFailure(cause: unknown): void {
    log.logError('Audio output failed', cause);
    stream = null;
    failureCount += 1;
    audio.reset().catch((resetCause: unknown) => log.logError('Audio.reset failed', resetCause));
    if (failureCount < MAXIMUM_FAILURE_COUNT) return runWithRecovery(synchronizeOutput);

    failureCount = 0;
    notices.showNotice('audioFailed');
    stores.player.setState({ status: 'paused', preview: null, transition: null });
  }

  function runWithRecovery(action: () => void): void {
    try {
      action();
    } catch (cause) {
      handleFailure(cause);
    }
  }

  function getTargetLength(): number {
    if (!stores.device.getState().isForeground) return QUEUE_LENGTHS.background;
    return stores.player.getState().isMixerOpen ? QUEUE_LENGTHS.mixer : QUEUE_LENGTHS.foreground;
  }

  observeStores(stores, ['player', 'session', 'nursery', 'wake', 'cry'], () =>
    runWithRecovery(synchronizeOutput),
  );

  return {
    advanceTime: () => runWithRecovery(synchronizeOutput),

    handleBlockEnded(blockId) {
      if (stream === null) return;
      const { queue } = stream;
      stream.stalledCheckCount = 0;
      stream.endedBlockCount += 1;
      if (stream.endedBlockCount === RECOVERED_BLOCK_COUNT) failureCount = 0;
      runWithRecovery(() => {
        queue.handleBlockEnded(blockId);
        queue.fillTo(Math.min(getTargetLength(), queue.getLength() + BLOCKS_PER_CALLBACK));
      });
    },

    // It counts checks and not time: after a stall of this thread, block events are still to come.
    checkProgress() {
      if (stream === null) return;
      stream.stalledCheckCount += 1;
      const checkLimit = STALLED_CHECK_COUNTS[stream.endedBlockCount > 0 ? 'running' : 'starting'];
      if (stream.stalledCheckCount < checkLimit) return;
      handleFailure(new Error(`No block ended during ${checkLimit} progress checks`));
    },

    subscribeToSoundEvents: soundEvents.subscribe,
  };
}
