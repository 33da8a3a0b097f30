import type { ControllerContext, TimeDriven } from '@/controllers/context';
import { applyWithTransition } from '@/controllers/gainTransition';
import { observePause } from '@/controllers/observeStores';
import { createRise } from '@/domain/dawnRise';
import { createConstantRamp } from '@/domain/ramp';
import { MINUTE_MS } from '@/domain/time';
import { cancelTimer } from '@/domain/timer';
import { selectDawnTargetGain, selectNextWakeMs, selectOutputGain } from '@/stores/selectors';

const TRANSITION_DURATION_MS = 1000;

export interface RiseController extends TimeDriven {
  /** Rises from the present gain, or from `fromGain`, to Dawn's target at `endMs`. Ends the timer. */
  startRise(endMs: number, fromGain?: number): void;
  /** After `delayMs`, glides to Dawn's target and stays there, in place of the master volume. */
  holdTarget(delayMs: number): void;
  /** Glides back to the master volume. */
  endRise(durationMs: number): void;
}

/** Raises sound that is playing during the minutes before the wake time. */
export function createRiseController(context: ControllerContext): RiseController {
  const { services, stores } = context;
  const { dawn, wake, player, timer } = stores;
  /** The wake time whose rise the user has ended. It rings as an alarm instead. */
  let declinedWakeMs: number | null = null;

  function startRise(endMs: number, fromGain?: number): void {
    const nowMs = services.clock.getNowMs();
    const { transition } = player.getState();
    // During a fade-in, the rise starts from the level that the fade is heading for.
    const currentGain = selectOutputGain(stores, Math.max(nowMs, transition?.endMs ?? nowMs));
    const targetGain = selectDawnTargetGain(stores);
    wake.setState({ rise: createRise(fromGain ?? currentGain, targetGain, nowMs, endMs) });
    if (timer.getState().status !== 'idle') timer.setState(cancelTimer(timer.getState()));
  }

  function holdTarget(delayMs = 0): void {
    const rise = createConstantRamp(selectDawnTargetGain(stores));
    applyWithTransition(context, TRANSITION_DURATION_MS, () => wake.setState({ rise }), delayMs);
  }

  function endRise(durationMs = TRANSITION_DURATION_MS): void {
    if (wake.getState().rise === null) return;
    applyWithTransition(context, durationMs, () => wake.setState({ rise: null }));
  }

  /** The wake time whose rise window contains `nowMs`, else null. */
  function getWindowWakeMs(nowMs: number): number | null {
    const wakeMs = selectNextWakeMs(stores);
    const riseMs = dawn.getState().riseMin * MINUTE_MS;
    return wakeMs !== null && nowMs >= wakeMs - riseMs ? wakeMs : null;
  }

  function declineRise(): void {
    declinedWakeMs = getWindowWakeMs(services.clock.getNowMs());
    endRise();
  }

  stores.session.subscribe(({ masterVolume }, previous) => {
    if (masterVolume !== previous.masterVolume && wake.getState().rise !== null) declineRise();
  });
  // A timer started inside the window asks for quiet, and a rise would end it at once.
  timer.subscribe(({ startedAt }, previous) => {
    if (startedAt !== null && startedAt !== previous.startedAt) declineRise();
  });
  observePause(stores, endRise);

  function retargetRise(): void {
    const { rise, alarmTest } = wake.getState();
    if (rise === null) return;
    if (alarmTest === null) startRise(rise.endMs);
    else holdTarget();
  }

  dawn.subscribe(({ targetVolume }, previous) => {
    if (targetVolume !== previous.targetVolume) retargetRise();
  });
  stores.nursery.subscribe(({ volumeCap }, previous) => {
    if (volumeCap !== previous.volumeCap) retargetRise();
  });

  return {
    startRise,
    endRise,
    holdTarget,

    advanceTime(nowMs) {
      const { rise, birdsong, ringingSinceMs } = wake.getState();
      if (ringingSinceMs !== null || birdsong !== 'off') return;

      const { status, preview } = player.getState();
      const wakeMs = getWindowWakeMs(nowMs);
      if (wakeMs === null || wakeMs === declinedWakeMs) endRise();
      else if (status === 'playing' && preview === null && rise?.endMs !== wakeMs)
        startRise(wakeMs);
    },
  };
}
