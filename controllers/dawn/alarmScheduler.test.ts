import {
  getNotices,
  launchPhone,
  launchProPhone,
  lockScreen,
  returnAfter,
  startPlaying,
} from '@/controllers/testing/testPhone';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { runInThisContext } from 'node:vm';

import { EVERY_DAY, isRinging, launchWithDawn } from '@/controllers/testing/dawnSetup';

function listRingTimes(phone) {
  return phone.notifications.pendingAlarms.map(({ ringsAtMs }) =>
    new Date(ringsAtMs).toISOString(),
  );
}

describe('scheduling', () => {
  test('56 dates are scheduled, and the last asks for the app to be opened', async () => {
    const { pendingAlarms } = (await launchWithDawn()).notifications;
    expect(pendingAlarms).toHaveLength(56);
    expect(pendingAlarms.filter(({ body }) => body.includes('Open Lullmere'))).toEqual([
      pendingAlarms[55],
    ]);
  });

  test('notificationId is the prefix of every id', async () => {
    const phone = await launchWithDawn();
    const { notificationId } = phone.stores.dawn.getState();
    expect(phone.notifications.pendingAlarms.every(({ id }) => id.startsWith(notificationId))).toBe(
      true,
    );
  });

  test('a launch refills the schedule', async () => {
    const relaunched = await (await launchWithDawn()).relaunch(30 * DAY_MS);
    expect(relaunched.notifications.pendingAlarms).toHaveLength(56);
  });

  test('switching off cancels every notification', async () => {
    const phone = await launchWithDawn();
    phone.controllers.dawn.updateAlarm({ enabled: false });
    await phone.settle();
    expect(phone.notifications.pendingAlarms).toEqual([]);
  });

  test('a trial schedules nothing past the noon after its end', async () => {
    const phone = await launchPhone();
    phone.controllers.entitlement.startTrial();
    phone.controllers.dawn.updateAlarm({ enabled: true, days: EVERY_DAY });
    await phone.settle();
    expect(listRingTimes(phone).at(-1)).toBe('2027-01-19T12:00:00.000Z');
  });

  test('a free user cannot switch Dawn on', async () => {
    const phone = await launchPhone();
    expect(phone.controllers.dawn.updateAlarm({ enabled: true })).toBe('proRequired');
  });

  test('a scheduling failure is reported', async () => {
    const phone = await launchWithDawn();
    phone.notifications.replaceAlarms = () => Promise.reject(new Error('Scheduler fault'));
    phone.controllers.dawn.updateAlarm({ time: '08:00' });
    await phone.settle();
    expect(getNotices(phone)).toEqual(['alarmFailed']);
  });

  test('a scheduling failure is retried', async () => {
    const phone = await launchWithDawn();
    jest.spyOn(phone.notifications, 'replaceAlarms').mockRejectedValueOnce(new Error('Fault'));
    phone.controllers.dawn.updateAlarm({ time: '08:00' });
    await phone.run(MINUTE_MS);
    expect(listRingTimes(phone)[0]).toBe('2027-01-12T13:00:00.000Z');
  });

  test('settings that fail to load leave the scheduled alarms in place', async () => {
    const phone = await launchProPhone({ simulation: { unreadableKey: 'dawn' } });
    const replaceAlarms = jest.spyOn(phone.notifications, 'replaceAlarms');
    await returnAfter(phone, SECOND_MS);
    expect(replaceAlarms).not.toHaveBeenCalled();
  });

  test('a denied permission clears on return once it is granted', async () => {
    const phone = await launchWithDawn({ simulation: { promptAnswer: 'deny' } });
    expect(phone.stores.wake.getState().permission).toBe('notificationsDenied');
    phone.simulation.setState({ alarmPermission: 'granted' });
    await returnAfter(phone, SECOND_MS);
    expect(phone.stores.wake.getState().permission).toBe('granted');
  });
});

describe('clock changes', () => {
  // Jest gives tests a copy of process.env, and only the real one changes the time zone.
  const environment = runInThisContext('process.env');
  const originalTimeZone = environment.TZ;
  afterEach(() => (environment.TZ = originalTimeZone));

  test('a time skipped by daylight saving rings at the next valid minute', async () => {
    const phone = await launchWithDawn({ time: '2027-03-13T22:00', alarm: { time: '02:30' } });
    expect(listRingTimes(phone).slice(0, 2)).toEqual([
      '2027-03-14T07:00:00.000Z',
      '2027-03-15T06:30:00.000Z',
    ]);
  });

  test('a time repeated by daylight saving rings once', async () => {
    const phone = await launchWithDawn({ time: '2027-11-07T01:29', alarm: { time: '01:30' } });
    await phone.run(2 * MINUTE_MS);
    phone.controllers.wake.stopAlarm();
    await phone.run(HOUR_MS);
    expect(phone.notifications.rungAlarms).toHaveLength(1);
    expect(isRinging(phone)).toBe(false);
  });

  test('a new time zone moves the notifications on return to the app', async () => {
    const phone = await launchWithDawn();
    environment.TZ = 'America/Los_Angeles';
    await returnAfter(phone, SECOND_MS);
    expect(listRingTimes(phone)[0]).toBe('2027-01-12T15:00:00.000Z');
  });

  test('a new time zone asks for a restart', async () => {
    const phone = await launchWithDawn();
    environment.TZ = 'America/Los_Angeles';
    await returnAfter(phone, SECOND_MS);
    expect(getNotices(phone)).toEqual(['timeZoneChanged']);
  });

  test('a clock set back by days does not skip the coming mornings', async () => {
    const phone = await launchWithDawn();
    await returnAfter(phone, 7 * DAY_MS);
    await returnAfter(phone, -7 * DAY_MS);
    expect(listRingTimes(phone)[0]).toBe('2027-01-12T12:00:00.000Z');
  });
});

describe('withdrawal during a rise', () => {
  async function startLastMinutes(outputRoute = { isSpeaker: true, systemVolume: null }) {
    const phone = await startPlaying(await launchWithDawn({ time: '2027-01-12T06:58' }));
    phone.audio.outputRoute = outputRoute;
    lockScreen(phone);
    return phone;
  }

  test('the notification stays until the last minute', async () => {
    const phone = await startLastMinutes();
    await phone.run(MINUTE_MS);
    expect(listRingTimes(phone)[0]).toBe('2027-01-12T12:00:00.000Z');
  });

  test('a rise on the speaker replaces the notification', async () => {
    const phone = await startLastMinutes();
    await phone.run(3 * MINUTE_MS);
    expect(phone.notifications.rungAlarms).toEqual([]);
  });

  test.each([
    { isSpeaker: false, systemVolume: 0.5 },
    { isSpeaker: true, systemVolume: 0 },
  ])('the notification rings when the output is %j', async (outputRoute) => {
    const phone = await startLastMinutes(outputRoute);
    await phone.run(3 * MINUTE_MS);
    expect(phone.notifications.rungAlarms).toHaveLength(1);
  });

  test('playback that stops after the withdrawal restores the notification', async () => {
    const phone = await startLastMinutes();
    await phone.run(2 * MINUTE_MS - 10 * SECOND_MS);
    phone.audio.emit({ type: 'remotePause' });
    await phone.run(MINUTE_MS);
    expect(phone.notifications.rungAlarms).toHaveLength(1);
  });

  test('a relaunch in the middle of the rise falls back to the alarm', async () => {
    const relaunched = await (await startLastMinutes()).relaunch();
    lockScreen(relaunched);
    await relaunched.run(3 * MINUTE_MS);
    expect(relaunched.notifications.rungAlarms).toHaveLength(1);
  });
});
