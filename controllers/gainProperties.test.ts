import * as fc from 'fast-check';

import { launchWithDawn } from '@/controllers/testing/dawnSetup';
import { getOutputLevel, lockScreen, parseLocalTime } from '@/controllers/testing/testPhone';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';

const WAKE_MS = parseLocalTime('2027-01-12T07:00');
/** The fastest intended change is the fade of Pause: the whole range in three blocks. */
const MAXIMUM_STEP_PER_BLOCK = 0.34;
const TIMER = { durationMin: 5, fadeMin: 5, floorLevel: 0.1 };

const EVENTS = {
  play: (phone) => phone.audio.emit({ type: 'remotePlay' }),
  pause: (phone) => phone.audio.emit({ type: 'remotePause' }),
  fadeTimer: (phone) => phone.controllers.timer.startTimer({ ...TIMER, endMode: 'fade' }),
  floorTimer: (phone) => phone.controllers.timer.startTimer({ ...TIMER, endMode: 'floor' }),
  cancelTimer: (phone) => phone.controllers.timer.cancelTimer(),
  cry: (phone) => phone.mic.simulateCry(),
  still: (phone) => phone.watch.emit({ motion: 'still', measuredAtMs: phone.clock.nowMs }),
  moving: (phone) => phone.watch.emit({ motion: 'moving', measuredAtMs: phone.clock.nowMs }),
  testAlarm: (phone) => phone.controllers.wake.startTest(),
  lock: lockScreen,
  unlock: (phone) => phone.lifecycle.setForeground(true),
};
/** These mute at once by design, or move the level by the user's own hand. */
const ABRUPT_EVENTS = {
  callBegins: (phone) => phone.audio.emit({ type: 'interruptionBegan' }),
  callEnds: (phone) => phone.audio.emit({ type: 'interruptionEnded', shouldResume: true }),
  unplug: (phone) => phone.audio.emit({ type: 'outputDisconnected' }),
  fullVolume: (phone) => phone.controllers.playback.setMasterVolume(1),
  zeroVolume: (phone) => phone.controllers.playback.setMasterVolume(0),
};
const ALL_EVENTS = { ...EVENTS, ...ABRUPT_EVENTS };

function assertForAnyNight(events, checkNight) {
  const nights = fc.record({
    masterVolume: fc.double({ min: 0, max: 1, noNaN: true }),
    volumeCap: fc.double({ min: 0.2, max: 1, noNaN: true }),
    steps: fc.array(
      fc.record({
        event: fc.constantFrom(...Object.keys(events)),
        delayMs: fc.constantFrom(0, 100, SECOND_MS, 15 * SECOND_MS, 2 * MINUTE_MS),
      }),
      { maxLength: 30, size: 'max' },
    ),
  });
  return fc.assert(
    fc.asyncProperty(nights, async (night) => checkNight(await runNight(night), night)),
    { seed: 2027, numRuns: 25 },
  );
}

/** Runs the steps from 6:48 am, and on until a minute after the wake time. */
async function runNight({ masterVolume, volumeCap, steps }) {
  const phone = await launchWithDawn({
    time: '2027-01-12T06:48',
    alarm: { riseMin: 10 },
    simulation: { watchPairing: 'wearOs' },
  });
  phone.controllers.playback.setMasterVolume(masterVolume);
  phone.controllers.nursery.setVolumeCap(volumeCap);
  phone.controllers.watch.setWindDownEnabled(true);
  await phone.controllers.nursery.setCryDetection(true);

  const gains = [0];
  let levelAtWakeTime = 0;
  function recordGain() {
    gains.push(phone.audio.getGain());
    if (phone.clock.nowMs === WAKE_MS) levelAtWakeTime = getOutputLevel(phone);
  }
  for (const { event, delayMs } of steps) {
    ALL_EVENTS[event](phone);
    await phone.run(delayMs, recordGain);
  }
  await phone.run(WAKE_MS + MINUTE_MS - phone.clock.nowMs, recordGain);
  return { gains, levelAtWakeTime, hasRung: phone.notifications.rungAlarms.length > 0 };
}

test('for any order of events the gain is continuous', () =>
  assertForAnyNight(EVENTS, ({ gains }) => {
    const steps = gains.slice(1).map((gain, index) => Math.abs(gain - gains[index]));
    expect(steps.filter((step) => step > MAXIMUM_STEP_PER_BLOCK)).toEqual([]);
  }));

test('for any order of events the gain never exceeds the cap', () =>
  assertForAnyNight(ALL_EVENTS, ({ gains }, { volumeCap }) => {
    expect(gains.filter((gain) => gain > volumeCap + 1e-9)).toEqual([]);
  }));

test('for any order of events Dawn either rises to its target or rings', () =>
  assertForAnyNight(ALL_EVENTS, ({ levelAtWakeTime, hasRung }, { volumeCap }) => {
    const hasRisen = levelAtWakeTime >= 0.95 * Math.min(0.8, volumeCap);
    expect(hasRisen || hasRung).toBe(true);
  }));
