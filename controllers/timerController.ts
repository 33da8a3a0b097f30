import {
  advanceTimer,
  cancelTimer,
  getCountdownSchedule,
  startTimer,
  type TimerSettings,
} from '@/domain/timer';

import type { ControllerContext, TimeDriven } from './context';
import { applyWithTransition } from './gainTransition';
import type { PlaybackController } from './playbackController';

const RESTORE_DURATION_MS = 5000;

export interface TimerController extends TimeDriven {
  /** Replaces any running timer, remembers `settings`, and starts playback. */
  startTimer(settings: TimerSettings): void;
  cancelTimer(): void;
}

export function createTimerController(
  context: ControllerContext,
  playback: PlaybackController,
): TimerController {
  const { player, timer } = context.stores;

  function resetTimer(): void {
    timer.setState(cancelTimer(timer.getState()));
  }

  /** The floor holds only until playback stops. The next Play uses the master volume. */
  function resetFinishedTimer(): void {
    const state = timer.getState();
    const isFinished = state.status !== 'idle' && getCountdownSchedule(state) === null;
    if (isFinished && player.getState().status === 'paused') resetTimer();
  }

  player.subscribe(resetFinishedTimer);

  return {
    startTimer(settings) {
      const started = startTimer(timer.getState(), settings, context.services.clock.getNowMs());
      applyWithTransition(context, RESTORE_DURATION_MS, () => timer.setState(started));
      playback.playUnlocked();
    },

    cancelTimer() {
      if (timer.getState().status === 'idle') return;
      applyWithTransition(context, RESTORE_DURATION_MS, resetTimer);
    },

    advanceTime(nowMs) {
      timer.setState(advanceTimer(timer.getState(), nowMs));
      if (timer.getState().status === 'ended') playback.pause();
      resetFinishedTimer();
    },
  };
}
