import { launchSimulatedPhone, type SimulatedPhone } from '@/dev/simulatedPhone';
import { createLayer } from '@/domain/sound';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import type { Figure } from '@/scripts/bench/figure';

const NIGHT_MINUTE_COUNT = 10 * 60;
const CRY_MINUTES = [130, 133, 320];
const CALL_MINUTES = [45, 400];
const MOVING_MINUTES = [70, 240, 241, 500];
/** Sound stops at once for a call and fades in after it, by design. */
const FADE_IN_MS = SECOND_MS;

/** 10 pm: four layers, a timer that settles to the floor, and Dawn at 7:55 am. */
async function startNight(): Promise<SimulatedPhone> {
  const phone = await launchSimulatedPhone({
    startMs: Date.parse('2027-01-11T22:00:00'),
    simulation: { ownership: 'owned', watchPairing: 'wearOs' },
  });
  const { playback, timer, dawn, watch, nursery } = phone.controllers;
  const layers = (['rain', 'thunder', 'fire', 'brown'] as const).map(createLayer);
  playback.playSelection({ layers, sourceId: null });
  timer.startTimer({ durationMin: 90, fadeMin: 30, endMode: 'floor', floorLevel: 0.2 });
  dawn.updateAlarm({ enabled: true, time: '07:55', days: [] });
  watch.setWindDownEnabled(true);
  await nursery.setCryDetection(true);
  await phone.run(6 * SECOND_MS);
  phone.lifecycle.setForeground(false);
  await phone.run(54 * SECOND_MS);
  return phone;
}

async function simulateCall(phone: SimulatedPhone): Promise<void> {
  phone.audio.emit({ type: 'interruptionBegan' });
  await phone.run(MINUTE_MS - 5 * SECOND_MS);
  phone.audio.emit({ type: 'interruptionEnded', shouldResume: true });
  await phone.run(FADE_IN_MS);
  // The user looks at the phone, which lets the microphone restart.
  phone.lifecycle.setForeground(true);
  await phone.run(SECOND_MS);
  phone.lifecycle.setForeground(false);
  await phone.run(3 * SECOND_MS);
}

function sumSquares(samples: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < samples.length; index += 1) sum += samples[index] ** 2;
  return sum;
}

function measureHeapMb(): number {
  if (!gc) throw new Error('Run Node with --expose-gc');
  // Array buffers are swept concurrently, and only the next collection waits for that.
  gc();
  gc();
  const { heapUsed, arrayBuffers } = process.memoryUsage();
  return (heapUsed + arrayBuffers) / 2 ** 20;
}

/** Ten hours with the screen locked, on the real controllers and the real synthesis. */
export async function measureWholeNight(): Promise<Figure[]> {
  const phone = await startNight();
  const { audio, clock, stores } = phone;
  let nonFiniteBlockCount = 0;
  let silentBlockCount = 0;
  let largestStepDb = 0;
  let previousGain = audio.getGain();
  let cryResponseCount = 0;
  stores.cry.subscribe(({ response }, previous) => {
    if ((response.holdEndsAtMs ?? 0) > (previous.response.holdEndsAtMs ?? 0)) cryResponseCount += 1;
  });

  function inspectBlock(): void {
    const energy = sumSquares(audio.readOutput(0)) + sumSquares(audio.readOutput(1));
    if (!Number.isFinite(energy)) nonFiniteBlockCount += 1;
    if (energy === 0) silentBlockCount += 1;
    const gain = audio.getGain();
    largestStepDb = Math.max(largestStepDb, Math.abs(20 * Math.log10(gain / previousGain)));
    previousGain = gain;
  }

  let lowestHeapMb = Infinity;
  for (let minute = 1; minute < NIGHT_MINUTE_COUNT; minute += 1) {
    if (minute % 10 === 1) lowestHeapMb = Math.min(lowestHeapMb, measureHeapMb());
    const motion = MOVING_MINUTES.includes(minute) ? 'moving' : 'still';
    phone.watch.emit({ motion, measuredAtMs: clock.nowMs });
    if (CRY_MINUTES.includes(minute)) phone.mic.simulateCry();
    if (CALL_MINUTES.includes(minute)) {
      await simulateCall(phone);
      previousGain = audio.getGain();
    } else {
      await phone.run(MINUTE_MS, inspectBlock);
    }
  }

  const expectNone = (name: string, value: number): Figure => ({
    name,
    value,
    unit: '',
    maximum: 0,
  });
  const { targetVolume } = stores.dawn.getState();
  return [
    expectNone('Night: underruns', audio.underrunCount),
    expectNone('Night: blocks with a non-finite sample', nonFiniteBlockCount),
    expectNone('Night: silent blocks outside calls', silentBlockCount),
    expectNone('Night: logged errors other than the microphone after a call', countErrors(phone)),
    { name: 'Night: largest level step in 100 ms', value: largestStepDb, unit: 'dB', maximum: 0.1 },
    {
      name: 'Night: cries answered',
      value: cryResponseCount,
      unit: '',
      minimum: CRY_MINUTES.length,
    },
    { name: 'Night: gain after Dawn', value: audio.getGain(), unit: '', minimum: targetVolume },
    {
      name: 'Night: heap growth over its lowest sample',
      value: measureHeapMb() - lowestHeapMb,
      unit: 'MB',
      maximum: 5,
    },
  ];
}

function countErrors({ loggedErrors }: SimulatedPhone): number {
  return loggedErrors.filter((message) => !message.startsWith('The microphone failed')).length;
}
