import * as expoNotifications from 'expo-notifications';

import { createIosNotifications } from './notificationsIos';
import {
  createAlarm,
  createAlarmKit,
  createDailyAlarms,
  LABELS,
  NOW_MS,
} from './testing/nativeAlarms';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications');

const GRANTED = { status: 'granted', granted: true, ios: { allowsSound: true } };
const DENIED = { status: 'denied', granted: false };

function setUp({ permission = GRANTED, isAuthorized = false, capacity, launchAction } = {}) {
  const requests = new Map();
  let lastResponse = launchAction ? createResponse(launchAction) : null;
  const system = jest.mocked(expoNotifications);
  system.getPermissionsAsync.mockResolvedValue(permission);
  system.getAllScheduledNotificationsAsync.mockImplementation(async () => [...requests.values()]);
  system.scheduleNotificationAsync.mockImplementation(async (request) =>
    requests.set(request.identifier, request),
  );
  system.cancelScheduledNotificationAsync.mockImplementation(async (id) => requests.delete(id));
  system.getLastNotificationResponse.mockImplementation(() => lastResponse);
  system.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));

  const alarmKit = createAlarmKit({ isAuthorized, capacity });
  const notifications = createIosNotifications(alarmKit);
  const events = [];
  notifications.subscribe((event) => events.push(event));
  return { system, requests, alarmKit, notifications, events };
}

function createResponse(actionIdentifier) {
  return { actionIdentifier, notification: { request: { identifier: 'dawn-1' } } };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
  jest.spyOn(console, 'warn').mockImplementation();
});

test.each([
  ['granted', { permission: GRANTED }],
  ['granted', { permission: DENIED, isAuthorized: true }],
  ['undetermined', { permission: { status: 'undetermined' } }],
  ['notificationsDenied', { permission: DENIED }],
  ['notificationsDenied', { permission: { ...GRANTED, ios: { allowsSound: false } } }],
])('permission is %s for %j', async (expected, options) => {
  expect(await setUp(options).notifications.getPermission()).toBe(expected);
});

test('a request asks for alarms and for notifications with sound', async () => {
  const { system, alarmKit, notifications } = setUp();
  await notifications.requestPermission(LABELS);
  expect(alarmKit.requestAuthorization).toHaveBeenCalled();
  expect(system.requestPermissionsAsync.mock.calls[0][0].ios.allowSound).toBe(true);
});

test('without AlarmKit, an alarm is a time-sensitive notification with birdsong', async () => {
  const { requests, notifications } = setUp();
  const [alarm] = createDailyAlarms(1);
  await notifications.replaceAlarms([alarm], LABELS);
  expect(requests.get(alarm.id)).toMatchObject({
    content: { sound: 'dawn_birdsong.wav', interruptionLevel: 'timeSensitive' },
    trigger: { date: alarm.ringsAtMs },
  });
});

test('authorising AlarmKit moves the alarms out of notifications', async () => {
  const { requests, alarmKit, notifications } = setUp();
  await notifications.replaceAlarms(createDailyAlarms(3), LABELS);
  alarmKit.isAuthorized = () => true;
  await notifications.replaceAlarms(createDailyAlarms(3), LABELS);
  expect([alarmKit.listRequests().length, requests.size]).toEqual([3, 0]);
});

test('the latest alarms become notifications when AlarmKit is full', async () => {
  const { requests, notifications } = setUp({ isAuthorized: true, capacity: 2 });
  const alarms = createDailyAlarms(3);
  await notifications.replaceAlarms([...alarms].reverse(), LABELS);
  expect([...requests.keys()]).toEqual([alarms[2].id]);
});

test('withdrawing and restoring one of 57 alarms makes one call each', async () => {
  const { system, notifications } = setUp();
  const alarms = createDailyAlarms(57);
  await notifications.replaceAlarms(alarms, LABELS);
  jest.clearAllMocks();
  await notifications.replaceAlarms(alarms.slice(1), LABELS);
  await notifications.replaceAlarms(alarms, LABELS);
  expect(system.cancelScheduledNotificationAsync).toHaveBeenCalledTimes(1);
  expect(system.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

test('new text replaces the scheduled text', async () => {
  const { requests, notifications } = setUp();
  const [alarm] = createDailyAlarms(1);
  await notifications.replaceAlarms([alarm], LABELS);
  await notifications.replaceAlarms([{ ...alarm, title: 'Buenos días' }], LABELS);
  expect(requests.get(alarm.id).content.title).toBe('Buenos días');
});

test('a notification that has just become due is left to ring', async () => {
  const { requests, notifications } = setUp();
  const [alarm] = createDailyAlarms(1);
  await notifications.replaceAlarms([alarm], LABELS);
  Date.now.mockReturnValue(alarm.ringsAtMs);
  await notifications.replaceAlarms([], LABELS);
  expect(requests.has(alarm.id)).toBe(true);
});

test('an alarm restored in its last second gets a date that iOS accepts', async () => {
  const { requests, notifications } = setUp();
  const alarm = createAlarm(NOW_MS + 300);
  await notifications.replaceAlarms([alarm], LABELS);
  expect(requests.get(alarm.id).trigger.date).toBe(NOW_MS + 2000);
});

test('nothing is scheduled without permission', async () => {
  const { requests, notifications } = setUp({ permission: DENIED });
  await notifications.replaceAlarms(createDailyAlarms(2), LABELS);
  expect(requests.size).toBe(0);
});

test('a notification shows and sounds in the foreground', async () => {
  const [[handler]] = setUp().system.setNotificationHandler.mock.calls;
  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test.each([
  ['snooze', 'snooze'],
  ['stop', 'stop'],
  [expoNotifications.DEFAULT_ACTION_IDENTIFIER, 'opened'],
])('the launch action %s is reported once, as %s', (launchAction, type) => {
  const { system, events } = setUp({ launchAction });
  const [[reportResponse]] = system.addNotificationResponseReceivedListener.mock.calls;
  reportResponse(createResponse(launchAction));
  expect(events).toEqual([{ type, alarmId: 'dawn-1' }]);
});

test('dismissing silences AlarmKit and notifications', async () => {
  const { system, alarmKit, notifications } = setUp();
  await notifications.dismissDeliveredAlarms();
  expect(alarmKit.stopRingingAlarms).toHaveBeenCalled();
  expect(system.dismissAllNotificationsAsync).toHaveBeenCalled();
});
