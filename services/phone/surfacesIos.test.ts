import { clearInitialURL } from 'expo-linking';
import { AppState, Linking } from 'react-native';

import { getSoundPalette } from '@/domain/skyPalette';
import { HOUR_MS } from '@/domain/time';
import { createWidgetArtwork } from '@/widgets/widgetArtwork';

import { createIosSurfaces } from './surfacesIos';
import { createNativeModule } from './testing/nativeModule';

jest.mock('expo-linking', () => ({ clearInitialURL: jest.fn() }));

const STOP_LINK = 'lullmere://command/stop';

function setUp({ launchLink = null, listenerCount = 1 } = {}) {
  Linking.listenerCount = jest.fn(() => listenerCount);
  const native = createNativeModule({
    startCountdown: jest.fn(async () => {}),
    endCountdown: jest.fn(async () => {}),
    setWidgetState: jest.fn(async () => {}),
    takeIntentLink: jest.fn(async () => null).mockResolvedValueOnce(launchLink),
  });
  return { native, surfaces: createIosSurfaces(native) };
}

function createCountdown(durationMs) {
  const startedAtMs = Date.now();
  return { startedAtMs, endsAtMs: startedAtMs + durationMs, title: 'Timer', subtitle: 'Fades' };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

test('the widget gets the text and the artwork of the mix', async () => {
  const { native, surfaces } = setUp();
  const text = { title: 'Rainy "fire" 🔥', subtitle: 'Rain · Fire', playLabel: 'Play' };
  const palette = getSoundPalette('fire');
  await surfaces.updateWidget({ ...text, palette });
  expect(native.setWidgetState).toHaveBeenCalledWith(
    JSON.stringify({ text, artwork: createWidgetArtwork(palette) }),
  );
});

test.each([
  [4, true],
  [4.1, false],
])('a countdown of %f hours has schedulesDismissal %s', async (hours, schedulesDismissal) => {
  const { native, surfaces } = setUp();
  const countdown = createCountdown(hours * HOUR_MS);
  await surfaces.startCountdown(countdown);
  expect(native.startCountdown).toHaveBeenCalledWith({ ...countdown, schedulesDismissal });
});

test('an end waits for the start before it', async () => {
  const { native, surfaces } = setUp();
  native.startCountdown.mockReturnValue(new Promise(() => {}));
  surfaces.startCountdown(createCountdown(HOUR_MS));
  surfaces.endCountdown();
  await jest.runAllTimersAsync();
  expect(native.endCountdown).not.toHaveBeenCalled();
});

test('the intent that launched the app is opened once the router listens', async () => {
  setUp({ launchLink: STOP_LINK, listenerCount: 0 });
  await jest.advanceTimersByTimeAsync(2000);
  expect(Linking.openURL).not.toHaveBeenCalled();

  Linking.listenerCount.mockReturnValue(1);
  await jest.runAllTimersAsync();
  expect(Linking.openURL.mock.calls).toEqual([[STOP_LINK]]);
});

test('an intent that runs after launch is opened', async () => {
  const { native } = setUp();
  native.takeIntentLink.mockResolvedValueOnce(STOP_LINK);
  native.emit('onIntentLinkRecorded');
  await jest.runAllTimersAsync();
  expect(Linking.openURL.mock.calls).toEqual([[STOP_LINK]]);
});

test.each([
  ['background', 1],
  ['inactive', 0],
  ['active', 0],
])('the %s state clears the latest link %i times', (state, expectedCallCount) => {
  setUp();
  const [, handleStateChange] = AppState.addEventListener.mock.lastCall;
  handleStateChange(state);
  expect(clearInitialURL).toHaveBeenCalledTimes(expectedCallCount);
});
