import { AppState } from 'react-native';

import { MIC_SAMPLE_RATE } from '@/services/mic';

import { createAudioPlatform, type PlatformName } from './testing/audioPlatform';

const NOTICE = { title: 'Listening for crying', body: 'Nothing is recorded.' };

function setUp(platformName: PlatformName) {
  const platform = createAudioPlatform(platformName);
  const events = [];
  platform.mic.subscribe((event) =>
    events.push(event.type === 'samples' ? [...event.samples] : event),
  );
  return {
    ...platform,
    events,
    startMic: () => platform.settle(platform.mic.start(NOTICE)),
    getCapturingRecorders: () => platform.state.recorders.filter(({ isCapturing }) => isCapturing),
  };
}

afterEach(() => jest.restoreAllMocks());

describe.each(['ios', 'android'] as const)('on %s', (platformName) => {
  test.each([
    ['Granted', 'granted'],
    ['Denied', 'denied'],
    ['Undetermined', 'undetermined'],
  ])('reads the permission %s without a prompt', async (nativePermission, expected) => {
    const { mic, state } = setUp(platformName);
    state.permission = nativePermission;
    expect(await mic.getPermission()).toBe(expected);
    expect(state.promptCount).toBe(0);
  });

  test('returns the answer to the permission prompt', async () => {
    const { mic, state } = setUp(platformName);
    state.permissionAnswer = 'Denied';
    expect(await mic.requestPermission()).toBe('denied');
  });

  test('captures mono samples at the analysis rate', async () => {
    const { state, events, startMic, flush } = setUp(platformName);
    await startMic();
    const [recorder] = state.recorders;
    recorder.captureSamples([0.5, -0.25]);
    await flush();
    expect(recorder.callbackOptions).toMatchObject({
      sampleRate: MIC_SAMPLE_RATE,
      channelCount: 1,
    });
    expect(events).toEqual([[0.5, -0.25]]);
  });

  test('writes no file', async () => {
    const { state, startMic } = setUp(platformName);
    await startMic();
    expect(state.recorders[0].enableFileOutput).not.toHaveBeenCalled();
  });

  test('erases the samples once the listeners have returned', async () => {
    const { state, startMic, flush } = setUp(platformName);
    await startMic();
    const nativeMemory = state.recorders[0].captureSamples([0.5, -0.25]);
    await flush();
    expect([...nativeMemory]).toEqual([0, 0]);
  });

  test('emits no samples while it is stopping', async () => {
    const { mic, state, events, startMic, settle } = setUp(platformName);
    await startMic();
    const stopping = mic.stop();
    await new Promise((resolve) => setImmediate(resolve));
    state.recorders[0].captureSamples([0.5]);
    await settle(stopping);
    expect(events).toEqual([]);
  });

  test.each([
    ['start start', 1],
    ['start stop', 0],
    ['start stop start', 1],
    ['stop stop', 0],
  ])('the overlapping calls "%s" leave %i recorders capturing', async (calls, expectedCount) => {
    const { mic, settle, getCapturingRecorders } = setUp(platformName);
    await settle(Promise.all(calls.split(' ').map((method) => mic[method](NOTICE))));
    expect(getCapturingRecorders()).toHaveLength(expectedCount);
  });

  test('refuses to start without the permission', async () => {
    const { state, startMic } = setUp(platformName);
    state.permission = 'Denied';
    await expect(startMic()).rejects.toThrow('permission');
  });

  test('refuses to start in the background', async () => {
    const { startMic } = setUp(platformName);
    AppState.currentState = 'background';
    await expect(startMic()).rejects.toThrow('background');
  });

  test('rejects when the recorder returns an error status', async () => {
    const { state, startMic } = setUp(platformName);
    state.isDeviceAvailable = false;
    await expect(startMic()).rejects.toThrow('Failed to open audio stream');
  });

  test('reports a capture that the platform ended', async () => {
    const { state, events, startMic, flush } = setUp(platformName);
    await startMic();
    state.recorders[0].failCapture('Input lost');
    await flush();
    expect(events).toEqual([{ type: 'failed', reason: 'Input lost' }]);
  });

  test('starts again after the platform ended the capture', async () => {
    const { state, startMic, flush, getCapturingRecorders } = setUp(platformName);
    await startMic();
    state.recorders[0].failCapture('Input lost');
    await flush();
    await startMic();
    expect(getCapturingRecorders()).toHaveLength(1);
  });
});

describe('the iOS session', () => {
  test('keeps playback on the speaker or a wireless output during capture', async () => {
    const { state, startMic } = setUp('ios');
    await startMic();
    expect(state.session).toMatchObject({
      category: 'playAndRecord',
      options: ['defaultToSpeaker', 'allowBluetoothA2DP', 'allowAirPlay'],
    });
  });

  test('returns to playback after capture, and stays active', async () => {
    const { mic, state, startMic, settle } = setUp('ios');
    await startMic();
    await settle(mic.stop());
    expect(state.session).toEqual({ category: 'playback', options: [], isActive: true });
  });

  test('returns to playback after a failed start', async () => {
    const { state, startMic, flush } = setUp('ios');
    state.isDeviceAvailable = false;
    await expect(startMic()).rejects.toThrow();
    await flush();
    expect(state.session.category).toBe('playback');
  });
});

describe('the Android notification', () => {
  test('shows the notice during capture', async () => {
    const { state, startMic } = setUp('android');
    await startMic();
    expect(state.notifications.recording).toEqual({
      title: NOTICE.title,
      contentText: NOTICE.body,
    });
  });

  test('disappears when capture stops', async () => {
    const { mic, state, startMic, settle } = setUp('android');
    await startMic();
    await settle(mic.stop());
    expect(state.notifications).toEqual({});
  });
});
