import {
  getNotices,
  getOutputLevel,
  getRenderedSoundIds,
  getStatus,
  launchPhone,
  parseLocalTime,
  selectSounds,
} from '@/controllers/testing/testPhone';
import { DAY_MS } from '@/domain/time';

test('play starts the last mix', async () => {
  const phone = await launchPhone();
  phone.controllers.runCommand({ name: 'play' });
  await phone.run(1000);
  expect(getOutputLevel(phone)).toBeCloseTo(0.5);
});

test('play of a locked mix with no free layer plays white noise', async () => {
  const phone = await launchPhone();
  phone.controllers.entitlement.startTrial();
  phone.controllers.playback.playSelection(selectSounds('thunder'));
  await phone.settle();
  (await phone.relaunch(9 * DAY_MS)).controllers.runCommand({ name: 'play' });
  expect(getRenderedSoundIds()).toEqual(['white']);
});

test.each(['steadyRain', 'steady-rain', ' Steady rain'])('scene finds the id %j', async (id) => {
  const phone = await launchPhone();
  phone.controllers.runCommand({ name: 'scene', id });
  expect(phone.stores.session.getState().sourceId).toBe('steadyRain');
});

test('scene previews a locked scene', async () => {
  const phone = await launchPhone();
  phone.controllers.runCommand({ name: 'scene', id: 'stormAtSea' });
  expect(phone.stores.player.getState().preview?.sourceId).toBe('stormAtSea');
});

test('timer starts playback with that duration', async () => {
  const phone = await launchPhone();
  phone.controllers.runCommand({ name: 'timer', minutes: '20' });
  await phone.settle();
  expect(getStatus(phone)).toBe('playing');
  expect(phone.surfaces.countdown?.endsAtMs).toBe(parseLocalTime('2027-01-11T22:20'));
});

test('stop ends playback and the timer', async () => {
  const phone = await launchPhone();
  phone.controllers.runCommand({ name: 'timer', minutes: '20' });
  phone.controllers.runCommand({ name: 'stop' });
  await phone.run(500);
  expect(phone.audio.isRunning).toBe(false);
  expect(phone.surfaces.countdown).toBeNull();
});

test.each([
  [{ name: 'scene', id: 'moonBase' }, 'unknownScene'],
  [{ name: 'scene' }, 'unknownScene'],
  [{ name: 'timer', minutes: '4' }, 'invalidMinutes'],
  [{ name: 'timer', minutes: '721' }, 'invalidMinutes'],
  [{ name: 'timer', minutes: ['10', '20'] }, 'invalidMinutes'],
  [{ name: 'purchase' }, 'unknownCommand'],
])('%j is refused as %s and changes nothing', async (parameters, notice) => {
  const phone = await launchPhone();
  phone.controllers.runCommand(parameters);
  await phone.run(1000);
  expect(getNotices(phone)).toEqual([notice]);
  expect([phone.audio.isRunning, phone.storedItems.size]).toEqual([false, 0]);
});
