import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { AppState } from 'react-native';

import { createAndroidSurfaces } from './surfacesAndroid';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications');
jest.mock('@/widgets/androidWidgets', () => ({}));

const COUNTDOWN = { startedAtMs: 0, endsAtMs: 900_000, title: 'Timer', subtitle: 'Fades' };

function setUp({ granted = false, canAskAgain = true, appState = 'active' } = {}) {
  jest.resetAllMocks();
  AppState.currentState = appState;
  getPermissionsAsync.mockResolvedValue({ granted, canAskAgain });
  const native = { startCountdown: jest.fn(), endCountdown: jest.fn() };
  return { native, surfaces: createAndroidSurfaces(native) };
}

test('a countdown is shown with its deadline and text', async () => {
  const { native, surfaces } = setUp({ granted: true });
  await surfaces.startCountdown(COUNTDOWN);
  expect(native.startCountdown).toHaveBeenCalledWith(expect.objectContaining(COUNTDOWN));
});

test('only the first countdown asks for the notification permission', async () => {
  const { surfaces } = setUp();
  await surfaces.startCountdown(COUNTDOWN);
  await surfaces.startCountdown(COUNTDOWN);
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test.each([{ granted: true }, { canAskAgain: false }, { appState: 'background' }])(
  'there is no prompt for %j',
  async (options) => {
    await setUp(options).surfaces.startCountdown(COUNTDOWN);
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  },
);

test('a countdown cancelled during the prompt is not shown', async () => {
  const { native, surfaces } = setUp();
  requestPermissionsAsync.mockImplementation(() => surfaces.endCountdown());
  await surfaces.startCountdown(COUNTDOWN);
  expect(native.startCountdown).not.toHaveBeenCalled();
});
