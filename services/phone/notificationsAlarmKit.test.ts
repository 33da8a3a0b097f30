import { MINUTE_MS } from '@/domain/time';

import { replaceAlarmKitAlarms } from './notificationsAlarmKit';
import {
  createAlarm,
  createAlarmKit,
  createDailyAlarms,
  LABELS,
  NOW_MS,
} from './testing/nativeAlarms';

const listIds = (alarms) => alarms.map(({ id }) => id);

async function setUp(alarms, options) {
  const alarmKit = createAlarmKit(options);
  const replaceAlarms = (next, labels = LABELS) => replaceAlarmKitAlarms(alarmKit, next, labels);
  await replaceAlarms(alarms);
  jest.clearAllMocks();
  const countCalls = () => ({
    scheduled: alarmKit.scheduleAlarm.mock.calls.length,
    cancelled: alarmKit.cancelAlarm.mock.calls.length,
  });
  return { alarmKit, replaceAlarms, countCalls };
}

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
  jest.spyOn(console, 'warn').mockImplementation();
});
afterEach(() => jest.restoreAllMocks());

test('an unchanged schedule changes nothing', async () => {
  const { replaceAlarms, countCalls } = await setUp(createDailyAlarms(57));
  await replaceAlarms(createDailyAlarms(57));
  expect(countCalls()).toEqual({ scheduled: 0, cancelled: 0 });
});

test('withdrawing one alarm cancels only that alarm', async () => {
  const { replaceAlarms, countCalls } = await setUp(createDailyAlarms(56));
  await replaceAlarms(createDailyAlarms(56).slice(1));
  expect(countCalls()).toEqual({ scheduled: 0, cancelled: 1 });
});

test('new labels replace the scheduled ones', async () => {
  const { alarmKit, replaceAlarms } = await setUp(createDailyAlarms(2));
  await replaceAlarms(createDailyAlarms(2), { ...LABELS, snooze: 'Posponer' });
  expect(alarmKit.listRequests().map(({ snoozeLabel }) => snoozeLabel)).toEqual([
    'Posponer',
    'Posponer',
  ]);
});

test('an alarm that has just become due is left to ring', async () => {
  const alarm = createAlarm(NOW_MS + 1000);
  const { alarmKit, replaceAlarms } = await setUp([alarm]);
  Date.now.mockReturnValue(alarm.ringsAtMs + 10);
  await replaceAlarms([]);
  expect(listIds(alarmKit.listRequests())).toEqual([alarm.id]);
});

test('the alarm of the Snooze button is cancelled only after its replacement exists', async () => {
  const { alarmKit, replaceAlarms } = await setUp([]);
  alarmKit.addAlarm(JSON.stringify(createAlarm(NOW_MS)), NOW_MS + 9 * MINUTE_MS - 50);
  await replaceAlarms([createAlarm(NOW_MS + 9 * MINUTE_MS)]);
  const [cancelOrder] = alarmKit.cancelAlarm.mock.invocationCallOrder;
  expect(cancelOrder).toBeGreaterThan(alarmKit.scheduleAlarm.mock.invocationCallOrder[0]);
});

test('alarms beyond the capacity are returned', async () => {
  const alarms = createDailyAlarms(5);
  const { replaceAlarms } = await setUp([], { capacity: 3 });
  expect(await replaceAlarms(alarms)).toEqual(alarms.slice(3));
});

test('at capacity, an earlier alarm displaces the latest', async () => {
  const { alarmKit, replaceAlarms } = await setUp(createDailyAlarms(3), { capacity: 3 });
  const alarms = [createAlarm(NOW_MS + MINUTE_MS), ...createDailyAlarms(3)];
  await replaceAlarms(alarms);
  expect(listIds(alarmKit.listRequests())).toEqual(listIds(alarms.slice(0, 3)));
});

test('every alarm is returned when AlarmKit accepts none', async () => {
  const { replaceAlarms } = await setUp([], { capacity: 0 });
  expect(await replaceAlarms(createDailyAlarms(2))).toEqual(createDailyAlarms(2));
});

test('the last alarm of a full schedule shows its body as the title', async () => {
  const { alarmKit } = await setUp(createDailyAlarms(56));
  const titles = alarmKit.listRequests().map(({ title }) => title);
  expect(titles.slice(-2)).toEqual(['Good morning', 'Time to wake up.']);
});
