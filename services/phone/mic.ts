import { AppState, Linking, Platform } from 'react-native';
import {
  AudioManager,
  AudioRecorder,
  type PermissionStatus,
  RecordingNotificationManager,
  type SessionOptions,
} from 'react-native-audio-api';

import {
  type ListeningNotice,
  type Mic,
  MIC_SAMPLE_RATE,
  type MicEvent,
  type MicPermission,
} from '@/services/mic';

import { createAudioEventChannel } from './audioEventChannel';
import { createSerialQueue } from './serialQueue';

/** Half a second. Each callback allocates a native buffer, so few long ones cost less. */
const BUFFER_FRAME_COUNT = MIC_SAMPLE_RATE / 2;

const PERMISSIONS: Record<PermissionStatus, MicPermission> = {
  Granted: 'granted',
  Denied: 'denied',
  Undetermined: 'undetermined',
};

/** The library's default session. */
const PLAYBACK_SESSION: SessionOptions = { iosCategory: 'playback', iosMode: 'default' };

/** Without these options, `playAndRecord` plays on the earpiece and drops wireless outputs. */
const CAPTURE_SESSION: SessionOptions = {
  iosCategory: 'playAndRecord',
  iosMode: 'default',
  iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP', 'allowAirPlay'],
  iosAllowHaptics: true,
};

async function getPermission(): Promise<MicPermission> {
  return PERMISSIONS[await AudioManager.checkRecordingPermissions()];
}

/** In either case Android would report a successful start and then deliver silence. */
async function assertCaptureAllowed(): Promise<void> {
  const permission = await getPermission();
  if (permission !== 'granted') {
    throw new Error(`Capture requires the microphone permission, which is ${permission}.`);
  }
  if (AppState.currentState === 'background') {
    throw new Error('Capture cannot start while the app is in the background.');
  }
}

/** Captures through the recorder of react-native-audio-api, whose file output stays disabled. */
export function createPhoneMic(): Mic {
  const { emit, subscribe } = createAudioEventChannel<MicEvent>();
  const runSerially = createSerialQueue();
  // The notification gives Android's foreground service the microphone type. iOS has none.
  const needsNotification = Platform.OS === 'android';
  let activeRecorder: AudioRecorder | null = null;

  async function startRecorder(recorder: AudioRecorder): Promise<void> {
    recorder.onError(({ message }) => {
      void runSerially(stopCapture).finally(() => emit({ type: 'failed', reason: message }));
    });
    const callbackResult = recorder.onAudioReady(
      { sampleRate: MIC_SAMPLE_RATE, bufferLength: BUFFER_FRAME_COUNT, channelCount: 1 },
      ({ buffer }) => {
        const samples = buffer.getChannelData(0);
        // Stopping flushes one last buffer.
        if (recorder === activeRecorder) emit({ type: 'samples', samples });
        // The native buffer stays in memory until it is garbage-collected.
        samples.fill(0);
      },
    );
    const result = callbackResult.status === 'error' ? callbackResult : await recorder.start();
    if (result.status === 'error') throw new Error(result.message);
  }

  async function startCapture({ title, body }: ListeningNotice): Promise<void> {
    if (activeRecorder) return;
    await assertCaptureAllowed();
    activeRecorder = new AudioRecorder();
    try {
      // The options apply asynchronously. Activation is queued behind them, so await it.
      AudioManager.setAudioSessionOptions(CAPTURE_SESSION);
      await AudioManager.setAudioSessionActivity(true);
      await startRecorder(activeRecorder);
      if (needsNotification) await RecordingNotificationManager.show({ title, contentText: body });
    } catch (error) {
      await stopCapture();
      throw error;
    }
  }

  async function stopCapture(): Promise<void> {
    if (!activeRecorder) return;
    const recorder = activeRecorder;
    activeRecorder = null;
    recorder.clearOnError();
    // With no file output, an error status means only that the recorder had already stopped.
    await recorder.stop();
    recorder.clearOnAudioReady();
    // The session stays active, because playback shares it.
    AudioManager.setAudioSessionOptions(PLAYBACK_SESSION);
    if (needsNotification) await RecordingNotificationManager.hide();
  }

  return {
    getPermission,
    requestPermission: async () => PERMISSIONS[await AudioManager.requestRecordingPermissions()],
    openPermissionSettings: () => Linking.openSettings(),
    start: (notice) => runSerially(() => startCapture(notice)),
    stop: () => runSerially(stopCapture),
    subscribe,
  };
}
