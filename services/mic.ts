import type { Subscribe } from '@/domain/events';

export const MIC_SAMPLE_RATE = 8_000;

export type MicPermission = 'granted' | 'denied' | 'undetermined';

export type MicEvent =
  /** Mono samples at `MIC_SAMPLE_RATE`. The array is valid only until the listener returns. */
  | { type: 'samples'; samples: Float32Array }
  /** The platform ended the capture. */
  | { type: 'failed'; reason: string };

/** Text of the notification that Android requires while an app uses the microphone. */
export interface ListeningNotice {
  title: string;
  body: string;
}

/** Microphone input. It writes no file, and it continues while the screen is locked. */
export interface Mic {
  getPermission(): Promise<MicPermission>;
  requestPermission(): Promise<MicPermission>;
  openPermissionSettings(): Promise<void>;
  /** Rejects when capture cannot start, as it cannot from the background. */
  start(notice: ListeningNotice): Promise<void>;
  stop(): Promise<void>;
  subscribe: Subscribe<MicEvent>;
}
