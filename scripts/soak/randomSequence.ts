import assert from 'node:assert/strict';

import { requiresPro } from '@/data/freeTier';
import { type ConstantMixer, createConstantMixer } from '@/dev/constantMixer';
import { launchSimulatedPhone, type SimulatedPhone } from '@/dev/simulatedPhone';
import { hasRunningAccess } from '@/domain/entitlement';
import { HOUR_MS } from '@/domain/time';
import { createRandom, type Random } from '@/dsp/primitives/random';
import { selectAudibleLayers, selectOutputGain } from '@/stores/selectors';

import { drawItem, SYSTEM_ACTIONS, USER_ACTIONS } from './randomActions';

const STEP_COUNT = 60;
const PROCESS_DEATH_PROBABILITY = 0.04;
/** Long enough for the fade of Pause, and for a failed device to reopen. */
const SETTLE_MS = 1000;
/** The device follows the computed gain with a lag of less than two blocks. */
const GAIN_TOLERANCE = 0.1;

function checkScreenEqualsAudio(phone: SimulatedPhone, mixer: ConstantMixer): void {
  const { stores, audio } = phone;
  const { status, transition } = stores.player.getState();
  const isPlaying = status === 'playing';
  assert.equal(audio.nowPlaying?.isPlaying ?? false, isPlaying, 'The lock screen differs');
  if (isPlaying) assert.deepEqual(mixer.layers, selectAudibleLayers(stores), 'The layers differ');
  if (transition !== null) return;

  assert.equal(audio.isRunning, isPlaying, `The device differs from status "${status}"`);
  const gainError = Math.abs(audio.getGain() - selectOutputGain(stores, phone.clock.nowMs));
  const hasJustReopened = audio.getGain() === 0 && audio.getQueueLength() > 0;
  assert.ok(hasJustReopened || gainError < GAIN_TOLERANCE, `The gain is off by ${gainError}`);
}

function checkLimits({ stores, audio }: SimulatedPhone): void {
  assert.ok(audio.getGain() <= stores.nursery.getState().volumeCap + 1e-9, 'The cap is exceeded');

  const { status, preview } = stores.player.getState();
  const isSessionAudible =
    status === 'playing' && preview === null && stores.wake.getState().birdsong !== 'alone';
  if (isSessionAudible && !hasRunningAccess(stores.entitlement.getState())) {
    assert.ok(!requiresPro(stores.session.getState()), 'A free user hears Pro layers in full');
  }
}

/** Whatever was not reported as unsaved must survive. */
async function killAndRelaunch(phone: SimulatedPhone, random: Random): Promise<SimulatedPhone> {
  const relaunched = await phone.relaunch(random.drawInteger(0, 2) * HOUR_MS);
  if (phone.stores.notice.getState().notices.includes('saveFailed')) {
    assert.equal(relaunched.storedItems.get('mixes'), phone.storedItems.get('mixes'));
    return relaunched;
  }
  const [before, after] = [phone.stores, relaunched.stores];
  assert.deepEqual(after.library.getState(), before.library.getState(), 'A saved mix was lost');
  if (before.entitlement.getState().status === 'pro') {
    assert.equal(after.entitlement.getState().status, 'pro', 'The purchase was lost');
  }
  return relaunched;
}

/** Runs one seeded sequence. It throws, with the seed and the steps, when an invariant fails. */
export async function runRandomSequence(seed: number): Promise<void> {
  const random = createRandom(seed);
  let mixer = createConstantMixer();
  let phone = await launchSimulatedPhone({
    startMs: Date.parse('2027-03-08T22:00:00'),
    createMixer: () => (mixer = createConstantMixer()),
    simulation: { watchPairing: 'wearOs' },
  });
  const actions = Object.entries({ ...USER_ACTIONS, ...SYSTEM_ACTIONS });
  const stepNames: string[] = [];

  try {
    while (stepNames.length < STEP_COUNT) {
      const [name, runAction] = drawItem(actions, random);
      stepNames.push(name);
      if (name in USER_ACTIONS) phone.lifecycle.setForeground(true);
      await runAction(phone, random);
      // Half of the steps follow at once, as rapid taps and racing events do.
      if (random.drawFraction() < 0.5) continue;

      await phone.run(SETTLE_MS);
      checkScreenEqualsAudio(phone, mixer);
      checkLimits(phone);
      if (random.drawFraction() < 2 * PROCESS_DEATH_PROBABILITY) {
        stepNames.push('processDeath');
        phone = await killAndRelaunch(phone, random);
      }
    }
  } catch (cause) {
    throw new Error(`Seed ${seed}: ${String(cause)}\nSteps: ${stepNames.join(', ')}`, { cause });
  }
}
