import { createAudioPlatform } from './testing/audioPlatform';

const NOW_PLAYING = { title: 'Steady rain', subtitle: 'Lullmere', isPlaying: true };

afterEach(() => jest.restoreAllMocks());

describe.each(['ios', 'android'] as const)('on %s', (platformName) => {
  function setUp() {
    const platform = createAudioPlatform(platformName);
    const events = [];
    platform.audio.subscribe((event) => events.push(event));
    return { ...platform, events };
  }

  test('creating the adapters leaves the session, the focus and the permission alone', async () => {
    const { state, flush } = setUp();
    await flush();
    expect(state).toMatchObject({
      contexts: [],
      recorders: [],
      session: { isActive: false },
      focusRequestCount: 0,
      promptCount: 0,
    });
  });

  test('stop and reset open no device', async () => {
    const { audio, state, settle } = setUp();
    await settle(Promise.all([audio.stop(), audio.reset()]));
    expect(state.contexts).toEqual([]);
  });

  test('each start requests the audio focus', async () => {
    const { audio, state, settle } = setUp();
    await settle(Promise.all([audio.start(), audio.stop(), audio.start()]));
    expect(state.focusRequestCount).toBe(2);
  });

  test('reports the end of a call although playback was stopped for it', async () => {
    const { audio, events, interrupt, settle, flush } = setUp();
    await settle(audio.start());
    interrupt('began');
    await settle(audio.stop());
    interrupt('ended', true);
    await flush();
    expect(events).toEqual([
      { type: 'interruptionBegan' },
      { type: 'interruptionEnded', shouldResume: true },
    ]);
  });

  test('reports unplugged headphones', async () => {
    const { events, unplugHeadphones, flush } = setUp();
    unplugHeadphones();
    await flush();
    expect(events).toEqual([{ type: 'outputDisconnected' }]);
  });

  test.each([
    ['playbackNotificationPlay', 'remotePlay'],
    ['playbackNotificationPause', 'remotePause'],
  ])('reports %s as %s', async (nativeEventName, type) => {
    const { events, dispatchEvent, flush } = setUp();
    dispatchEvent(nativeEventName);
    await flush();
    expect(events).toEqual([{ type }]);
  });

  test('the lock screen shows the title and the state', async () => {
    const { audio, state, settle } = setUp();
    await settle(audio.showNowPlaying(NOW_PLAYING));
    expect(state.notifications.playback).toMatchObject({
      title: 'Steady rain',
      artist: 'Lullmere',
      state: 'playing',
      speed: 1,
    });
  });

  test('the lock screen offers Play and Pause only', async () => {
    const { audio, state, settle } = setUp();
    await settle(audio.showNowPlaying(NOW_PLAYING));
    expect([...state.enabledControls]).toEqual(['play', 'pause']);
  });

  test('the lock screen shows the last of two overlapping updates', async () => {
    const { audio, state, settle } = setUp();
    audio.showNowPlaying(NOW_PLAYING);
    await settle(audio.showNowPlaying({ ...NOW_PLAYING, isPlaying: false }));
    expect(state.notifications.playback).toMatchObject({ state: 'paused', speed: 0 });
  });
});

test.each(['CategoryChange', 'Override', 'ConfigurationChange', 'NewDeviceAvailable'])(
  'the iOS route change %s is not a disconnection',
  async (reason) => {
    const { audio, dispatchEvent, flush } = createAudioPlatform('ios');
    const listener = jest.fn();
    audio.subscribe(listener);
    dispatchEvent('routeChange', { reason });
    await flush();
    expect(listener).not.toHaveBeenCalled();
  },
);
