import {
  getLargestStep,
  getOutputLevel,
  getStatus,
  launchPhone,
  lockScreen,
  parseLocalTime,
  recordLevels,
  selectScene,
} from '@/controllers/testing/testPhone';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';

const FADE_OUT = { durationMin: 15, fadeMin: 5, endMode: 'fade', floorLevel: 0.1 };
const FLOOR = { ...FADE_OUT, endMode: 'floor' };

async function startLockedTimer(settings) {
  const phone = await launchPhone();
  phone.controllers.timer.startTimer(settings);
  lockScreen(phone);
  return phone;
}

test('acceptance 4: a 15 min timer fades from 10:00, is silent at 15:00 and removes the countdown', async () => {
  const phone = await startLockedTimer(FADE_OUT);

  await phone.run(10 * MINUTE_MS - 100);
  expect(getOutputLevel(phone)).toBeCloseTo(0.5, 3);
  expect(phone.surfaces.countdown?.subtitle).toBe('Fades out at 10:15\u00a0pm');

  await phone.run(5 * SECOND_MS + 100);
  expect(getOutputLevel(phone)).toBeCloseTo(0.5 * 10 ** (-1 / 20), 3);

  await phone.run(5 * MINUTE_MS - 5 * SECOND_MS);
  expect(getOutputLevel(phone)).toBeLessThan(0.0001);
  expect(phone.audio.isRunning).toBe(false);
  expect(phone.surfaces.countdown).toBeNull();
});

test('acceptance 5: after a timer that settles to floor 0.1, sound continues at 10%', async () => {
  const phone = await startLockedTimer(FLOOR);
  await phone.run(HOUR_MS);
  expect(getOutputLevel(phone)).toBeCloseTo(0.05, 4);
});

test('the countdown ends at the floor too', async () => {
  const phone = await startLockedTimer(FLOOR);
  await phone.run(15 * MINUTE_MS);
  expect(phone.surfaces.countdown).toBeNull();
});

test('the master volume still works at the floor', async () => {
  const phone = await startLockedTimer(FLOOR);
  await phone.run(16 * MINUTE_MS);
  phone.controllers.playback.setMasterVolume(1);
  await phone.run(500);
  expect(getOutputLevel(phone)).toBeCloseTo(0.1, 4);
});

test('cancelling restores the level over 5 s', async () => {
  const phone = await startLockedTimer(FLOOR);
  await phone.run(16 * MINUTE_MS);
  phone.controllers.timer.cancelTimer();
  const levels = await recordLevels(phone, 5100);
  expect(getLargestStep(levels)).toBeLessThan(0.01);
  expect(levels.at(-1)).toBeCloseTo(0.5);
});

test.each([FADE_OUT, FLOOR])(
  'Play after a $endMode timer uses the stored master',
  async (settings) => {
    const phone = await startLockedTimer(settings);
    await phone.run(16 * MINUTE_MS);
    phone.audio.emit({ type: 'remotePause' });
    await phone.run(1000);
    phone.audio.emit({ type: 'remotePlay' });
    await phone.run(1000);
    expect(getOutputLevel(phone)).toBeCloseTo(0.5);
  },
);

test('the deadline runs through a change of scene', async () => {
  const phone = await startLockedTimer(FADE_OUT);
  await phone.run(14 * MINUTE_MS);
  phone.controllers.playback.playSelection(selectScene('steadyRain'));
  await phone.run(MINUTE_MS);
  expect(getStatus(phone)).toBe('paused');
});

test('the deadline runs through a pause', async () => {
  const phone = await startLockedTimer(FADE_OUT);
  phone.controllers.playback.pause();
  await phone.run(14 * MINUTE_MS);
  phone.audio.emit({ type: 'remotePlay' });
  await phone.run(MINUTE_MS);
  expect(getStatus(phone)).toBe('paused');
});

test('Play from the lock screen after a deadline that passed while paused plays in full', async () => {
  const phone = await startLockedTimer(FADE_OUT);
  phone.controllers.playback.pause();
  await phone.run(20 * MINUTE_MS);
  phone.audio.emit({ type: 'remotePlay' });
  await phone.run(1000);
  expect(getOutputLevel(phone)).toBeCloseTo(0.5);
});

test.each([
  [FADE_OUT, 0],
  [FLOOR, 0.05],
])('after a call across the deadline of %j the level is %d', async (settings, expectedLevel) => {
  const phone = await startLockedTimer(settings);
  await phone.run(MINUTE_MS);
  phone.audio.emit({ type: 'interruptionBegan' });
  await phone.run(20 * MINUTE_MS);
  phone.audio.emit({ type: 'interruptionEnded', shouldResume: true });
  await phone.run(1000);
  expect(getOutputLevel(phone)).toBeCloseTo(expectedLevel, 4);
});

test('a relaunch restores a future deadline without playing', async () => {
  const phone = await startLockedTimer(FADE_OUT);
  await phone.run(MINUTE_MS);
  const relaunched = await phone.relaunch(MINUTE_MS);
  expect(relaunched.surfaces.countdown?.endsAtMs).toBe(parseLocalTime('2027-01-11T22:15'));
  expect(relaunched.audio.isRunning).toBe(false);
});

test('a relaunch after the deadline keeps only the settings', async () => {
  const phone = await startLockedTimer(FLOOR);
  await phone.settle();
  const relaunched = await phone.relaunch(HOUR_MS);
  expect(relaunched.stores.timer.getState()).toMatchObject({ ...FLOOR, status: 'idle' });
});
