import type { ControllerContext, TimeDriven } from '@/controllers/context';
import type { PlaybackController } from '@/controllers/playbackController';
import { advanceAlarm, RING_DURATION_MS, SNOOZE_DURATION_MS } from '@/domain/dawnAlarm';
import { isRiseNoticeable } from '@/domain/dawnRise';
import { getAccessEndMs } from '@/domain/entitlement';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import type { AlarmEvent } from '@/services/notifications';

import type { RiseController } from './riseController';

/** An alarm noticed later than this has rung as a notification, so no sound is started. */
const LIVE_SOUND_DEADLINE_MS = MINUTE_MS;
const BIRDSONG_RISE_MS = 30 * SECOND_MS;
/** Birdsong that starts from silence starts at this fraction of the target volume. */
const BIRDSONG_START_FRACTION = 0.3;
const TEST_DURATION_MS = 20 * SECOND_MS;

export interface WakeController extends TimeDriven {
  /** Ends the ringing, any snooze, and playback. */
  stopAlarm(): void;
  snoozeAlarm(): void;
  /** Plays the birdsong at the target volume for 20 s. */
  startTest(): void;
  stopTest(): void;
  handleAlarmEvent(event: AlarmEvent): void;
}

/** What happens from the wake time on: the wake screen, birdsong, Stop and Snooze. */
export function createWakeController(
  { services, stores }: ControllerContext,
  playback: PlaybackController,
  rise: RiseController,
): WakeController {
  const { dawn, wake, player } = stores;
  /** A launch never starts sound by itself. */
  const launchedAtMs = services.clock.getNowMs();

  function getTargetGain(): number {
    return Math.min(dawn.getState().targetVolume, stores.nursery.getState().volumeCap);
  }

  function startRinging(dueMs: number, nowMs: number): void {
    stopTest();
    playback.stopPreview();
    wake.setState({ ringingSinceMs: dueMs });

    const completedRise = wake.getState().rise;
    if (player.getState().status !== 'paused') {
      const { layers } = stores.session.getState();
      if (completedRise !== null && isRiseNoticeable(completedRise, layers)) return;
      rise.startRise(nowMs + BIRDSONG_RISE_MS);
      wake.setState({ birdsong: 'overMix' });
    } else if (dueMs > launchedAtMs && nowMs - dueMs < LIVE_SOUND_DEADLINE_MS) {
      rise.startRise(nowMs + BIRDSONG_RISE_MS, getTargetGain() * BIRDSONG_START_FRACTION);
      wake.setState({ birdsong: 'alone' });
      playback.playAlarm();
    }
  }

  function endRinging(snoozedUntil: string | null): void {
    if (snoozedUntil !== dawn.getState().snoozedUntil) dawn.setState({ snoozedUntil });
    if (wake.getState().ringingSinceMs !== null) {
      wake.setState({ ringingSinceMs: null });
      playback.pause();
    }
    services.notifications
      .dismissDeliveredAlarms()
      .catch((cause: unknown) => services.log.logError('dismissDeliveredAlarms failed', cause));
  }

  function stopAlarm(): void {
    endRinging(null);
  }

  function snoozeAlarm(): void {
    endRinging(new Date(services.clock.getNowMs() + SNOOZE_DURATION_MS).toISOString());
  }

  function startTest(): void {
    const { test, ringingSinceMs } = wake.getState();
    if (test !== null || ringingSinceMs !== null) return;
    playback.stopPreview();
    const endsAtMs = services.clock.getNowMs() + TEST_DURATION_MS;
    const wasPlaying = player.getState().status === 'playing';
    rise.holdGain(getTargetGain());
    wake.setState({ birdsong: 'alone', test: { endsAtMs, wasPlaying } });
    playback.playAlarm();
  }

  function stopTest(): void {
    const { test } = wake.getState();
    if (test === null) return;
    if (!test.wasPlaying) return playback.pause();
    wake.setState({ birdsong: 'off', test: null });
    rise.endRise();
  }

  player.subscribe(({ status }, previous) => {
    const hasPaused = status === 'paused' && previous.status !== 'paused';
    if (hasPaused) wake.setState({ birdsong: 'off', test: null });
  });

  return {
    stopAlarm,
    snoozeAlarm,
    startTest,
    stopTest,

    handleAlarmEvent({ type }) {
      if (type === 'stop') stopAlarm();
      if (type === 'snooze') snoozeAlarm();
    },

    advanceTime(nowMs) {
      const accessEndMs = getAccessEndMs(stores.entitlement.getState());
      const { alarm, dueMs } = advanceAlarm(dawn.getState(), accessEndMs, nowMs);
      if (dueMs !== null && nowMs - dueMs < RING_DURATION_MS) startRinging(dueMs, nowMs);
      dawn.setState(alarm);

      const { ringingSinceMs, test } = wake.getState();
      if (ringingSinceMs !== null && Math.abs(nowMs - ringingSinceMs) >= RING_DURATION_MS) {
        wake.setState({ ringingSinceMs: null });
        playback.pause();
      }
      if (test !== null && nowMs >= test.endsAtMs) stopTest();
    },
  };
}
