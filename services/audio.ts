import type { Subscribe } from '@/domain/events';

export type BlockId = string;

export type AudioEvent =
  /** A queued block has played to its end. Delivered while the screen is locked too. */
  | { type: 'blockEnded'; blockId: BlockId }
  /** A call or another app took the audio output. `interruptionEnded` may never follow. */
  | { type: 'interruptionBegan' }
  | { type: 'interruptionEnded'; shouldResume: boolean }
  /** Headphones were unplugged, or a Bluetooth output was lost. */
  | { type: 'outputDisconnected' }
  /** Lock-screen, notification or headset button. */
  | { type: 'remotePlay' }
  | { type: 'remotePause' };

export interface NowPlaying {
  title: string;
  subtitle: string;
  isPlaying: boolean;
}

export interface OutputRoute {
  isSpeaker: boolean;
  /** System media volume, 0 to 1, or null when the platform does not report it. */
  systemVolume: number | null;
}

/**
 * PCM output: queue → output gain → soft limiter → device, in the format of `dsp/format.ts`.
 * Any method may throw or reject when the device fails.
 */
export interface Audio {
  /** Copies one block to the end of the queue. May be called before `start`. */
  enqueueBlock(leftSamples: Float32Array, rightSamples: Float32Array): BlockId;
  /** Removes a block that has not started to play. It emits no `blockEnded`. */
  dequeueBlock(blockId: BlockId): void;
  /** Takes the audio focus and plays the queue. An empty queue plays silence and emits nothing. */
  start(): Promise<void>;
  /**
   * Sets the gain to zero and discards the queue before it returns, then suspends the device.
   * The next `enqueueBlock` and `start` may follow at once, without waiting for the promise.
   */
  stop(): Promise<void>;
  /** Like `stop`, and also releases the device, so that the next use opens a new one. */
  reset(): Promise<void>;
  /** Ramps the output gain linearly from its present value, replacing any ramp in progress. */
  rampGain(targetGain: number, durationMs: number): void;
  /** Shows the lock-screen controls. On Android this also keeps the process in the foreground. */
  showNowPlaying(nowPlaying: NowPlaying): Promise<void>;
  getOutputRoute(): Promise<OutputRoute>;
  subscribe: Subscribe<AudioEvent>;
}
