import { readFileSync } from 'node:fs';

import * as expoNotifications from 'expo-notifications';
import { Linking } from 'react-native';

import { createAndroidNotifications } from './notificationsAndroid';
import {
  createAlarm,
  createDailyAlarms,
  createEventRecorder,
  LABELS,
  NOW_MS,
} from './testing/nativeAlarms';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications');

const { AndroidAudioUsage, AndroidImportance } = expoNotifications;
const REQUEST_SOURCE_PATH =
  'modules/alarm-clock/android/src/main/java/com/lullmere/alarmclock/AlarmRequest.kt';

function setUp({ status = 'granted', canAskAgain = true, isExact = true, importance } = {}) {
  let channel = importance === undefined ? null : { importance };
  const system = jest.mocked(expoNotifications);
  system.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });
  system.getNotificationChannelAsync.mockImplementation(async () => channel);
  system.setNotificationChannelAsync.mockImplementation(async (_, input) => (channel ??= input));
  const alarmClock = createEventRecorder({
    canScheduleExactAlarms: () => isExact,
    openExactAlarmSettings: jest.fn(),
    replaceAlarms: jest.fn(),
  });
  const getRequests = () => JSON.parse(alarmClock.replaceAlarms.mock.lastCall[0]);
  return { system, alarmClock, getRequests, notifications: createAndroidNotifications(alarmClock) };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
});

test.each([
  ['granted', {}],
  ['undetermined', { status: 'denied' }],
  ['notificationsDenied', { status: 'denied', canAskAgain: false }],
  ['notificationsDenied', { importance: AndroidImportance.NONE }],
  ['notificationsDenied', { importance: AndroidImportance.LOW }],
  ['exactAlarmsDenied', { isExact: false }],
])('permission is %s for %j', async (expected, options) => {
  expect(await setUp(options).notifications.getPermission()).toBe(expected);
});

test('a first refusal stays denied although Android would ask again', async () => {
  const { notifications } = setUp({ status: 'denied' });
  await notifications.requestPermission(LABELS);
  expect(await notifications.getPermission()).toBe('notificationsDenied');
});

test.each([
  [false, 1],
  [true, 0],
])('when isExact is %s, a request opens its settings %i times', async (isExact, expectedCount) => {
  const { alarmClock, notifications } = setUp({ isExact });
  await notifications.requestPermission(LABELS);
  expect(alarmClock.openExactAlarmSettings).toHaveBeenCalledTimes(expectedCount);
});

test('settings open on exact alarms when only that permission is missing', async () => {
  const { alarmClock, notifications } = setUp({ isExact: false });
  await notifications.openPermissionSettings();
  expect(alarmClock.openExactAlarmSettings).toHaveBeenCalled();
});

test('settings open on the app when notifications are denied', async () => {
  await setUp({ status: 'denied', isExact: false }).notifications.openPermissionSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('alarms use a channel that plays birdsong at the alarm volume', async () => {
  const { system, getRequests, notifications } = setUp();
  await notifications.replaceAlarms(createDailyAlarms(1), LABELS);
  expect(system.setNotificationChannelAsync).toHaveBeenCalledWith(
    getRequests()[0].channelId,
    expect.objectContaining({
      sound: 'dawn_birdsong.wav',
      audioAttributes: expect.objectContaining({ usage: AndroidAudioUsage.ALARM }),
    }),
  );
});

test('57 alarms are stored by one native call', async () => {
  const { alarmClock, getRequests, notifications } = setUp();
  await notifications.replaceAlarms(createDailyAlarms(57), LABELS);
  expect([alarmClock.replaceAlarms.mock.calls.length, getRequests().length]).toEqual([1, 57]);
});

test('an alarm in the past is not stored, so it cannot ring twice', async () => {
  const { getRequests, notifications } = setUp();
  await notifications.replaceAlarms([createAlarm(NOW_MS - 1000)], LABELS);
  expect(getRequests()).toEqual([]);
});

test('a request has exactly the fields that Kotlin reads', async () => {
  const { getRequests, notifications } = setUp();
  await notifications.replaceAlarms(createDailyAlarms(1), LABELS);
  const matches = readFileSync(REQUEST_SOURCE_PATH, 'utf8').matchAll(/json\.get\w+\("(\w+)"\)/g);
  expect(Object.keys(getRequests()[0])).toEqual([...matches].map(([, field]) => field));
});
