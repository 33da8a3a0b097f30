import { createNativeAudioBuffer } from './nativeAudioContext';
import type { NativeAudioEvents, ThreadPool } from './nativeAudioEvents';

interface RecorderEnvironment {
  events: NativeAudioEvents;
  threadPool: ThreadPool;
  /** Returns why the recorder cannot start, or null when it can. */
  getStartError(): string | null;
}

const SUCCESS = { status: 'success' };

/** The library's native recorder. It reports a failure as a result, and never rejects. */
export function createNativeAudioRecorder(environment: RecorderEnvironment) {
  const { events, threadPool, getStartError } = environment;
  let errorCallbackId = '0';

  const recorder = {
    isCapturing: false,
    callbackOptions: { sampleRate: 0, channelCount: 0, callbackId: '0' },
    enableFileOutput: jest.fn(() => SUCCESS),
    setOnAudioReady(options: typeof recorder.callbackOptions) {
      recorder.callbackOptions = options;
      return SUCCESS;
    },
    clearOnAudioReady: () => (recorder.callbackOptions.callbackId = '0'),
    setOnError: ({ callbackId }: { callbackId: string }) => (errorCallbackId = callbackId),
    clearOnError: () => (errorCallbackId = '0'),
    start: () =>
      threadPool.submit(() => {
        const message = recorder.isCapturing ? 'Recorder is already recording' : getStartError();
        if (message) return { status: 'error', message };
        recorder.isCapturing = true;
        return SUCCESS;
      }),
    stop: () =>
      threadPool.submit(() => {
        if (recorder.isCapturing) {
          recorder.isCapturing = false;
          return SUCCESS;
        }
        return { status: 'error', message: 'Recorder is not in recording state.' };
      }),
    /** Simulates input. Returns the memory of the native buffer. */
    captureSamples(samples: number[]) {
      const { sampleRate, channelCount, callbackId } = recorder.callbackOptions;
      const buffer = createNativeAudioBuffer(channelCount, samples.length, sampleRate);
      buffer.getChannelData(0).set(samples);
      events.dispatch('audioReady', { buffer, numFrames: samples.length }, callbackId);
      return buffer.getChannelData(0);
    },
    /** Simulates the loss of the input stream. */
    failCapture(message: string) {
      recorder.isCapturing = false;
      events.dispatch('recorderError', { message }, errorCallbackId);
    },
  };
  return recorder;
}
