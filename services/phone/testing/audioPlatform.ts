import { createNanoEvents } from 'nanoevents';
import { AppState, NativeModules, Platform } from 'react-native';

import { createNativeAudioBuffer, createNativeAudioContext } from './nativeAudioContext';
import { createNativeAudioEvents, createThreadPool } from './nativeAudioEvents';
import { createNativeAudioRecorder } from './nativeAudioRecorder';

// A double of the native side of react-native-audio-api 0.13.6 and of modules/audio-route, written
// from their source. The library's own TypeScript layer, with its validation, runs on top of it.

export type PlatformName = 'ios' | 'android';

const IOS_DEFAULT_CONTROLS = [
  'play',
  'pause',
  'nextTrack',
  'previousTrack',
  'skipForward',
  'skipBackward',
  'seekTo',
];

const events = createNativeAudioEvents();
const threadPool = createThreadPool();
const mockRouteEvents = createNanoEvents();

function createState(platformName: PlatformName) {
  return {
    contexts: [] as ReturnType<typeof createNativeAudioContext>[],
    recorders: [] as ReturnType<typeof createNativeAudioRecorder>[],
    session: { category: 'playback', options: [] as string[], isActive: false },
    pendingSessionOptions: null as { category: string; options: string[] } | null,
    notifications: {} as Record<string, Record<string, unknown>>,
    enabledControls: new Set(platformName === 'ios' ? IOS_DEFAULT_CONTROLS : []),
    focusRequestCount: 0,
    isObservingInterruptions: false,
    isDeviceAvailable: true,
    permission: 'Granted',
    permissionAnswer: 'Granted',
    promptCount: 0,
  };
}

let state = createState('ios');

/** `setAudioSessionOptions` returns before the module's serial queue has run it. */
function applySessionOptions() {
  Object.assign(state.session, state.pendingSessionOptions);
  state.pendingSessionOptions = null;
}

function getRecorderStartError() {
  if (!state.isDeviceAvailable) return 'Failed to open audio stream';
  const hasInput = Platform.OS === 'android' || state.session.category === 'playAndRecord';
  return hasInput ? null : 'Failed to start native recorder';
}

function createContext(sampleRate: number) {
  const canStartDriver = () => state.isDeviceAvailable;
  const context = createNativeAudioContext(sampleRate, { events, threadPool, canStartDriver });
  state.contexts.push(context);
  return context;
}

function createRecorder() {
  const getStartError = getRecorderStartError;
  const recorder = createNativeAudioRecorder({ events, threadPool, getStartError });
  state.recorders.push(recorder);
  return recorder;
}

function showNotification(type: string, options: Record<string, unknown>) {
  const { control, enabled, ...content } = options;
  state.notifications[type] = { ...state.notifications[type], ...content };
  if (typeof control === 'string') state.enabledControls[enabled ? 'add' : 'delete'](control);
  return { success: true };
}

/** Jest resolves the library's iOS variant of this manager, which only logs a warning. */
function replaceRecordingNotificationManager() {
  const { RecordingNotificationManager } = jest.requireActual('react-native-audio-api');
  jest
    .spyOn(RecordingNotificationManager, 'show')
    .mockImplementation((options) =>
      threadPool.submit(() => showNotification('recording', options)),
    );
  jest
    .spyOn(RecordingNotificationManager, 'hide')
    .mockImplementation(() => threadPool.submit(() => delete state.notifications.recording));
}

NativeModules.AudioAPIModule = {
  install: () =>
    Object.assign(globalThis, {
      AudioEventEmitter: events,
      createAudioBuffer: createNativeAudioBuffer,
      createAudioContext: createContext,
      createAudioRecorder: createRecorder,
    }),
  observeAudioInterruptions(_focusType: string, isEnabled: boolean) {
    state.isObservingInterruptions = isEnabled;
    if (isEnabled) state.focusRequestCount++;
  },
  setAudioSessionOptions(category: string, _mode: string, options: string[]) {
    state.pendingSessionOptions = { category, options };
  },
  setAudioSessionActivity: (isActive: boolean) =>
    threadPool.submit(() => {
      applySessionOptions();
      state.session.isActive = isActive;
    }),
  checkRecordingPermissions: async () => state.permission,
  async requestRecordingPermissions() {
    state.promptCount++;
    return (state.permission = state.permissionAnswer);
  },
  showNotification: (type: string, _key: string, options: Record<string, unknown>) =>
    threadPool.submit(() => showNotification(type, options)),
};

jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  createWorkletRuntime: () => ({}),
}));

jest.mock('@/modules/audio-route', () => ({
  requireAudioRouteModule: () => ({
    addListener: (name: string, listener: () => void) => mockRouteEvents.on(name, listener),
    getOutputRoute: async () => ({ isSpeaker: true, systemVolume: 0.5 }),
  }),
}));

/** Runs native tasks and delivers native events until none is left. */
async function flush() {
  do {
    events.deliverPendingEvents();
    await new Promise((resolve) => setImmediate(resolve));
  } while (threadPool.runPendingTasks() > 0);
  applySessionOptions();
}

async function settle<Result>(promise: Promise<Result>) {
  const [result] = await Promise.all([promise, flush()]);
  return result;
}

/** Pulls frames from every context, as the audio thread does. It delivers no event. */
function renderFrames(frameCount: number) {
  const left = new Float32Array(frameCount);
  const right = new Float32Array(frameCount);
  for (let index = 0; index < frameCount; index++) {
    for (const [leftSample, rightSample] of state.contexts.map((context) =>
      context.renderFrame(),
    )) {
      left[index] += leftSample;
      right[index] += rightSample;
    }
  }
  return { left, right };
}

function interrupt(type: 'began' | 'ended', shouldResume = false) {
  if (state.isObservingInterruptions) events.dispatch('interruption', { type, shouldResume });
}

function unplugHeadphones() {
  if (Platform.OS === 'android') mockRouteEvents.emit('onBecomingNoisy');
  else events.dispatch('routeChange', { reason: 'OldDeviceUnavailable' });
}

/** Starts a new phone, and creates the real adapters on it. */
export function createAudioPlatform(platformName: PlatformName) {
  jest.replaceProperty(Platform, 'OS', platformName);
  AppState.currentState = 'active';
  events.clear();
  mockRouteEvents.events = {};
  state = createState(platformName);
  if (platformName === 'android') replaceRecordingNotificationManager();
  // The library looks up its native module when it loads, so it must load after the double.
  const { createPhoneAudio } = jest.requireActual<typeof import('../audio')>('../audio');
  const { createPhoneMic } = jest.requireActual<typeof import('../mic')>('../mic');
  return {
    audio: createPhoneAudio(),
    mic: createPhoneMic(),
    state,
    dispatchEvent: events.dispatch,
    flush,
    settle,
    renderFrames,
    interrupt,
    unplugHeadphones,
  };
}
