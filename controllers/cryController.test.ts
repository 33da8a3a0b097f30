import {
  getLargestStep,
  getNotices,
  getOutputLevel,
  launchProPhone,
  lockScreen,
  recordLevels,
  returnAfter,
  startPlaying,
} from '@/controllers/testing/testPhone';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';

async function startListening() {
  const phone = await launchProPhone();
  await phone.controllers.nursery.setCryDetection(true);
  await startPlaying(phone);
  lockScreen(phone);
  return phone;
}

function getMicStatus(phone) {
  return phone.stores.cry.getState().micStatus;
}

test('a cry raises the level 15% over 10 s', async () => {
  const phone = await startListening();
  phone.mic.simulateCry();
  const levels = await recordLevels(phone, 10_100);
  expect(getLargestStep(levels)).toBeLessThan(0.001);
  expect(levels.at(-1)).toBeCloseTo(0.575, 3);
});

test('the level returns after 5 min', async () => {
  const phone = await startListening();
  phone.mic.simulateCry();
  await phone.run(5 * MINUTE_MS + 11 * SECOND_MS);
  expect(getOutputLevel(phone)).toBeCloseTo(0.5, 3);
});

test('a second cry extends the hold and does not stack', async () => {
  const phone = await startListening();
  phone.mic.simulateCry();
  await phone.run(4 * MINUTE_MS);
  phone.mic.simulateCry();
  await phone.run(4 * MINUTE_MS);
  expect(getOutputLevel(phone)).toBeCloseTo(0.575, 3);
});

test('the cap limits the response', async () => {
  const phone = await startListening();
  phone.controllers.nursery.setVolumeCap(0.55);
  phone.mic.simulateCry();
  await phone.run(11 * SECOND_MS);
  expect(getOutputLevel(phone)).toBeCloseTo(0.55, 3);
});

test('the microphone is off while no sound plays', async () => {
  const phone = await startListening();
  phone.controllers.playback.pause();
  await phone.run(1000);
  expect(phone.mic.isListening).toBe(false);
});

test('a pause while the microphone is starting leaves it off', async () => {
  const phone = await launchProPhone();
  await phone.controllers.nursery.setCryDetection(true);
  const startMic = phone.mic.start;
  phone.mic.start = (notice) => {
    phone.controllers.playback.pause();
    return startMic(notice);
  };
  phone.controllers.playback.play();
  await phone.run(1000);
  expect(phone.mic.isListening).toBe(false);
});

test('a denied permission leaves detection off', async () => {
  const phone = await launchProPhone({ simulation: { promptAnswer: 'deny' } });
  expect(await phone.controllers.nursery.setCryDetection(true)).toBe('micDenied');
  expect(phone.stores.nursery.getState().cryDetection).toBe(false);
});

test('a revoked permission turns detection off with an explanation', async () => {
  const phone = await startListening();
  phone.simulation.setState({ micPermission: 'denied' });
  await returnAfter(phone, SECOND_MS);
  expect(phone.stores.nursery.getState().cryDetection).toBe(false);
  expect(getNotices(phone)).toEqual(['micRevoked']);
});

test('a microphone that cannot restart in the background restarts in the foreground', async () => {
  const phone = await startListening();
  phone.audio.emit({ type: 'interruptionBegan' });
  await phone.run(1000);
  phone.audio.emit({ type: 'interruptionEnded', shouldResume: true });
  await phone.run(1000);
  expect(getMicStatus(phone)).toBe('failed');
  await returnAfter(phone, 0);
  expect(getMicStatus(phone)).toBe('listening');
});
