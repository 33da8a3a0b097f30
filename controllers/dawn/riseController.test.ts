import {
  getLargestStep,
  getOutputLevel,
  getRenderedSoundIds,
  getStatus,
  lockScreen,
  recordLevels,
} from '@/controllers/testing/testPhone';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { isRinging, launchWithDawn } from '@/controllers/testing/dawnSetup';

async function startLockedNight(options = {}) {
  const phone = await launchWithDawn(options);
  phone.controllers.playback.play();
  lockScreen(phone);
  return phone;
}

test('playing sound rises to the target, linear in decibels', async () => {
  const phone = await startLockedNight();
  const levels = [];
  for (let step = 0; step < 3; step += 1) {
    await phone.run(10 * MINUTE_MS);
    levels.push(getOutputLevel(phone).toFixed(3));
  }
  expect(levels).toEqual(['0.100', Math.sqrt(0.1 * 0.8).toFixed(3), '0.800']);
});

test('the rise never writes the master volume', async () => {
  const phone = await startLockedNight();
  await phone.run(31 * MINUTE_MS);
  expect(phone.stores.session.getState().masterVolume).toBe(0.1);
});

test('the rise starts from the floor without a step and ends the timer', async () => {
  const phone = await startLockedNight();
  phone.controllers.timer.startTimer({
    durationMin: 5,
    fadeMin: 5,
    endMode: 'floor',
    floorLevel: 0.1,
  });
  await phone.run(10 * MINUTE_MS - SECOND_MS);
  expect(getLargestStep(await recordLevels(phone, 5000))).toBeLessThan(0.0001);
  expect(phone.stores.timer.getState().status).toBe('idle');
});

test('the cap limits the rise', async () => {
  const phone = await startLockedNight();
  phone.controllers.nursery.setVolumeCap(0.3);
  await phone.run(31 * MINUTE_MS);
  expect(getOutputLevel(phone)).toBeCloseTo(0.3);
});

test('sound above the target is not lowered', async () => {
  const phone = await startLockedNight();
  phone.controllers.playback.setMasterVolume(0.9);
  await phone.run(29 * MINUTE_MS);
  expect(getOutputLevel(phone)).toBeCloseTo(0.9);
});

test('a rise of 6 dB or more wakes without birdsong', async () => {
  const phone = await startLockedNight();
  await phone.run(31 * MINUTE_MS);
  expect(isRinging(phone)).toBe(true);
  expect(getRenderedSoundIds()).toEqual(['white']);
});

test('with less than 6 dB to rise, birdsong joins at the wake time', async () => {
  const phone = await startLockedNight();
  phone.controllers.playback.setMasterVolume(0.5);
  await phone.run(31 * MINUTE_MS);
  expect(getRenderedSoundIds()).toEqual(['white', 'birdsong']);
});

test('birdsong joins a mix whose layers are turned down to silence', async () => {
  const phone = await startLockedNight();
  phone.controllers.mixer.adjustLayer('white', 'volume', 0);
  await phone.run(31 * MINUTE_MS);
  expect(getRenderedSoundIds()).toContain('birdsong');
});

test('birdsong joins a rise that a lowered cap has stopped', async () => {
  const phone = await startLockedNight();
  await phone.run(20 * MINUTE_MS);
  phone.controllers.nursery.setVolumeCap(0.2);
  await phone.run(11 * MINUTE_MS);
  expect(getRenderedSoundIds()).toContain('birdsong');
});

test('moving the volume slider ends the rise', async () => {
  const phone = await startLockedNight();
  await phone.run(20 * MINUTE_MS);
  phone.controllers.playback.setMasterVolume(0.2);
  await phone.run(5 * MINUTE_MS);
  expect(getOutputLevel(phone)).toBeCloseTo(0.2);
});

test('playback that starts inside the window rises over the time left', async () => {
  const phone = await startLockedNight({ time: '2027-01-12T06:56' });
  await phone.run(2 * MINUTE_MS);
  expect(getOutputLevel(phone)).toBeCloseTo(Math.sqrt(0.1 * 0.8), 2);
});

test('a timer started inside the window runs in place of the rise', async () => {
  const phone = await launchWithDawn({ time: '2027-01-12T06:45' });
  phone.controllers.timer.startTimer({
    durationMin: 5,
    fadeMin: 5,
    endMode: 'fade',
    floorLevel: 0.1,
  });
  await phone.run(6 * MINUTE_MS);
  expect(getStatus(phone)).toBe('paused');
});

test('a window over midnight rises for the wake day', async () => {
  const tuesday = 2;
  const phone = await startLockedNight({
    time: '2027-01-11T23:45',
    alarm: { time: '00:10', days: [tuesday] },
  });
  await phone.run(15 * MINUTE_MS);
  expect(getOutputLevel(phone)).toBeCloseTo(Math.sqrt(0.1 * 0.8), 2);
});

test('switching Dawn off during the rise returns to the master volume', async () => {
  const phone = await startLockedNight();
  await phone.run(20 * MINUTE_MS);
  phone.controllers.dawn.updateAlarm({ enabled: false });
  await phone.run(2000);
  expect(getOutputLevel(phone)).toBeCloseTo(0.1);
});
