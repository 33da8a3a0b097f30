import {
  getLargestStep,
  getOutputLevel,
  launchPhone,
  launchProPhone,
  lockScreen,
  recordLevels,
  startPlaying,
} from '@/controllers/testing/testPhone';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';

async function startWindDown() {
  const phone = await launchProPhone({ simulation: { watchPairing: 'wearOs' } });
  phone.controllers.watch.setWindDownEnabled(true);
  await startPlaying(phone);
  lockScreen(phone);
  return phone;
}

async function sendReadings(phone, motion, minuteCount) {
  for (let minute = 0; minute < minuteCount; minute += 1) {
    phone.watch.emit({ motion, measuredAtMs: phone.clock.nowMs });
    await phone.run(MINUTE_MS);
  }
}

test('the level holds through 20 still minutes', async () => {
  const phone = await startWindDown();
  await sendReadings(phone, 'still', 20);
  expect(getOutputLevel(phone)).toBeCloseTo(0.5, 3);
});

test('the level is 30% lower 5 min later', async () => {
  const phone = await startWindDown();
  await sendReadings(phone, 'still', 25);
  expect(getOutputLevel(phone)).toBeCloseTo(0.35, 3);
});

test('further stillness lowers no more', async () => {
  const phone = await startWindDown();
  await sendReadings(phone, 'still', 60);
  expect(getOutputLevel(phone)).toBeCloseTo(0.35, 3);
});

test('movement restores the level over 2 min', async () => {
  const phone = await startWindDown();
  await sendReadings(phone, 'still', 25);
  await sendReadings(phone, 'moving', 1);
  expect(getOutputLevel(phone)).toBeCloseTo(Math.sqrt(0.35 * 0.5), 3);
  await sendReadings(phone, 'still', 1);
  expect(getOutputLevel(phone)).toBeCloseTo(0.5, 3);
});

test('three missed readings hold the level where it is', async () => {
  const phone = await startWindDown();
  await sendReadings(phone, 'still', 21);
  await phone.run(10 * MINUTE_MS);
  expect(getOutputLevel(phone)).toBeCloseTo(0.5 * 0.7 ** (3.5 / 5), 3);
});

test('a reading delivered late is ignored', async () => {
  const phone = await startWindDown();
  await sendReadings(phone, 'still', 25);
  phone.watch.emit({ motion: 'moving', measuredAtMs: phone.clock.nowMs - HOUR_MS });
  await phone.run(MINUTE_MS);
  expect(getOutputLevel(phone)).toBeCloseTo(0.35, 3);
});

test('switching it off restores the level without a step', async () => {
  const phone = await startWindDown();
  await sendReadings(phone, 'still', 25);
  phone.controllers.watch.setWindDownEnabled(false);
  const levels = await recordLevels(phone, 6000);
  expect(getLargestStep(levels)).toBeLessThan(0.01);
  expect(levels.at(-1)).toBeCloseTo(0.5);
});

test('it cannot be enabled without a watch', async () => {
  const phone = await launchProPhone();
  expect(phone.controllers.watch.setWindDownEnabled(true)).toBe('noWatch');
});

test('it cannot be enabled on the free tier', async () => {
  const phone = await launchPhone({ simulation: { watchPairing: 'wearOs' } });
  expect(phone.controllers.watch.setWindDownEnabled(true)).toBe('proRequired');
});
