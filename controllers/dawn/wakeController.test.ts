import {
  getOutputLevel,
  getRenderedSoundIds,
  getStatus,
  launchPhone,
  recordLevels,
  returnAfter,
  lockScreen,
  parseLocalTime,
  startPlaying,
} from '@/controllers/testing/testPhone';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { isRinging, launchWithDawn } from '@/controllers/testing/dawnSetup';

async function startRinging(options = {}) {
  const phone = await launchWithDawn({ time: '2027-01-12T06:59', ...options });
  await phone.run(MINUTE_MS + 2 * SECOND_MS);
  return phone;
}

describe('with playback stopped', () => {
  test('acceptance 11: birdsong sounds at the set time in the foreground', async () => {
    const phone = await launchWithDawn({ time: '2027-01-12T06:58', createMixer: undefined });
    let peak = 0;
    const trackPeak = () => (peak = Math.max(peak, ...phone.audio.readOutput()));

    await phone.run(2 * MINUTE_MS, trackPeak);
    expect(peak).toBe(0);

    await phone.run(5 * SECOND_MS, trackPeak);
    expect(peak).toBeGreaterThan(0.005);
    expect(phone.stores.wake.getState().birdsong).toBe('alone');
  });

  test('acceptance 11: the notification rings at the set time while locked', async () => {
    const phone = await launchWithDawn({ time: '2027-01-12T06:58' });
    lockScreen(phone);
    await phone.run(2 * MINUTE_MS);
    expect(phone.notifications.rungAlarms).toMatchObject([
      {
        ringsAtMs: parseLocalTime('2027-01-12T07:00'),
        body: 'It’s 7:00\u00a0am. Time to wake up.',
      },
    ]);
  });

  test('the lock screen names the birdsong', async () => {
    expect((await startRinging()).audio.nowPlaying?.title).toBe('Birdsong');
  });

  test('the cap limits the birdsong', async () => {
    const phone = await startRinging();
    phone.controllers.nursery.setVolumeCap(0.3);
    await phone.run(MINUTE_MS);
    expect(getOutputLevel(phone)).toBeCloseTo(0.3);
  });

  test('a launch just after the wake time shows the wake screen without sound', async () => {
    const phone = await launchWithDawn({ time: '2027-01-12T06:59' });
    const relaunched = await phone.relaunch(MINUTE_MS + 10 * SECOND_MS);
    expect(isRinging(relaunched)).toBe(true);
    expect(relaunched.audio.isRunning).toBe(false);
  });

  test('a launch hours after the wake time does not ring', async () => {
    const phone = await launchWithDawn();
    expect(isRinging(await phone.relaunch(3 * HOUR_MS))).toBe(false);
  });

  test('a launch at the wake time rings after days of absence', async () => {
    const phone = await launchWithDawn();
    expect(isRinging(await phone.relaunch(5 * DAY_MS + 31 * MINUTE_MS))).toBe(true);
  });
});

describe('ringing', () => {
  test('Stop ends playback', async () => {
    const phone = await startRinging();
    phone.controllers.wake.stopAlarm();
    await phone.run(500);
    expect(isRinging(phone)).toBe(false);
    expect(phone.audio.isRunning).toBe(false);
  });

  test('Play after Stop uses the session and the master volume', async () => {
    const phone = await startRinging();
    phone.controllers.wake.stopAlarm();
    await startPlaying(phone);
    await phone.run(1000);
    expect(getRenderedSoundIds()).toEqual(['white']);
    expect(getOutputLevel(phone)).toBeCloseTo(0.1);
  });

  test('it ends after 15 min', async () => {
    const phone = await startRinging();
    await phone.run(15 * MINUTE_MS);
    expect(isRinging(phone)).toBe(false);
    expect(phone.audio.isRunning).toBe(false);
  });

  test('Snooze rings again after 9 min', async () => {
    const phone = await startRinging();
    phone.controllers.wake.snoozeAlarm();
    await phone.run(9 * MINUTE_MS - SECOND_MS);
    expect(phone.audio.isRunning).toBe(false);
    await phone.run(3 * SECOND_MS);
    expect(getOutputLevel(phone)).toBeGreaterThan(0.2);
  });

  test('the Snooze action of a notification schedules a notification', async () => {
    const phone = await launchWithDawn({ time: '2027-01-12T06:59' });
    const relaunched = await phone.relaunch(2 * MINUTE_MS);
    relaunched.notifications.emit({ type: 'snooze', alarmId: 'dawn' });
    await relaunched.settle();
    expect(relaunched.notifications.pendingAlarms[0].ringsAtMs).toBe(
      parseLocalTime('2027-01-12T07:10'),
    );
  });

  test('a launch during a snooze that the system began keeps its end time', async () => {
    const phone = await launchWithDawn({ time: '2027-01-12T06:59' });
    const relaunched = await phone.relaunch(9 * MINUTE_MS);
    const occurredAtMs = parseLocalTime('2027-01-12T07:00');
    relaunched.notifications.emit({ type: 'snooze', alarmId: 'dawn', occurredAtMs });
    await relaunched.settle();
    const [{ ringsAtMs }] = relaunched.notifications.pendingAlarms;
    expect(ringsAtMs).toBe(parseLocalTime('2027-01-12T07:09'));
  });

  test('a tap on the notification rings on in the app', async () => {
    const phone = await launchWithDawn({ time: '2027-01-12T06:59' });
    const [{ id: alarmId }] = phone.notifications.pendingAlarms;
    const relaunched = await phone.relaunch(20 * MINUTE_MS);
    relaunched.notifications.emit({ type: 'opened', alarmId });
    await relaunched.run(2000);
    expect(isRinging(relaunched)).toBe(true);
    expect(getRenderedSoundIds()).toEqual(['birdsong']);
  });

  test('a tap on a notification that is hours old starts no sound', async () => {
    const phone = await launchWithDawn();
    const [{ id: alarmId }] = phone.notifications.pendingAlarms;
    const relaunched = await phone.relaunch(12 * HOUR_MS);
    relaunched.notifications.emit({ type: 'opened', alarmId });
    expect(getStatus(relaunched)).toBe('paused');
  });

  test('Stop on the notification of a paused app takes no audio focus', async () => {
    const phone = await launchWithDawn({ time: '2027-01-12T06:59' });
    const start = jest.spyOn(phone.audio, 'start');
    lockScreen(phone);
    await phone.run(70 * SECOND_MS);
    phone.notifications.emit({ type: 'stop', alarmId: 'dawn' });
    expect(start).not.toHaveBeenCalled();
  });

  test('sound that the user restarts outlasts the ringing', async () => {
    const phone = await startRinging();
    phone.audio.emit({ type: 'remotePause' });
    phone.audio.emit({ type: 'remotePlay' });
    await phone.run(16 * MINUTE_MS);
    expect(getStatus(phone)).toBe('playing');
  });

  test('the stop command cancels a snooze', async () => {
    const phone = await startRinging({ alarm: { days: [] } });
    phone.controllers.wake.snoozeAlarm();
    phone.controllers.runCommand({ name: 'stop' });
    await phone.settle();
    expect(phone.notifications.pendingAlarms).toEqual([]);
  });

  test('it rings on the morning after the trial has ended', async () => {
    const phone = await launchPhone();
    phone.controllers.entitlement.startTrial();
    phone.controllers.dawn.updateAlarm({ enabled: true, time: '07:00' });
    await returnAfter(phone, 7 * DAY_MS + 9 * HOUR_MS - MINUTE_MS);
    await phone.run(MINUTE_MS + 2 * SECOND_MS);
    expect(getOutputLevel(phone)).toBeGreaterThan(0.2);
  });

  test('an alarm with no days switches off once it has rung', async () => {
    const phone = await startRinging({ alarm: { days: [] } });
    expect(isRinging(phone)).toBe(true);
    expect(phone.stores.dawn.getState().enabled).toBe(false);
  });

  test('it starts no sound during a call', async () => {
    const phone = await startPlaying(await launchWithDawn({ time: '2027-01-12T06:59' }));
    phone.audio.emit({ type: 'interruptionBegan' });
    await phone.run(2 * MINUTE_MS);
    expect(phone.audio.isRunning).toBe(false);
    expect(phone.notifications.rungAlarms).toHaveLength(1);
  });
});

describe('alarm test', () => {
  test('it plays birdsong at the target volume', async () => {
    const phone = await launchWithDawn();
    phone.controllers.wake.startTest();
    await phone.run(2000);
    expect(getRenderedSoundIds()).toEqual(['birdsong']);
    expect(getOutputLevel(phone)).toBeCloseTo(0.8);
  });

  test('it does not raise a playing mix before that has faded out', async () => {
    const phone = await startPlaying(await launchWithDawn());
    phone.controllers.wake.startTest();
    expect(Math.max(...(await recordLevels(phone, 1500)))).toBeCloseTo(0.1);
  });

  test('it ends by itself', async () => {
    const phone = await launchWithDawn();
    phone.controllers.wake.startTest();
    await phone.run(21 * SECOND_MS);
    expect(phone.audio.isRunning).toBe(false);
  });

  test('the mix that was playing returns afterwards', async () => {
    const phone = await startPlaying(await launchWithDawn());
    phone.controllers.wake.startTest();
    await phone.run(22 * SECOND_MS);
    expect(getRenderedSoundIds()).toEqual(['white']);
    expect(getOutputLevel(phone)).toBeCloseTo(0.1);
  });
});
