import type { ControllerContext, TimeDriven } from '@/controllers/context';
import { observePause } from '@/controllers/observeStores';
import type { PlaybackController } from '@/controllers/playbackController';
import { advanceAlarm, RING_DURATION_MS, SNOOZE_DURATION_MS } from '@/domain/dawnAlarm';
import { isRiseNoticeable } from '@/domain/dawnRise';
import { getAccessEndMs } from '@/domain/entitlement';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import type { AlarmEvent } from '@/services/notifications';
import { selectDawnTargetGain } from '@/stores/selectors';

import { getAlarmTimeMs } from './alarmScheduler';
import type { RiseController } from './riseController';

/** An alarm noticed later than this has rung as a notification, so no sound is started. */
const LIVE_SOUND_DEADLINE_MS = MINUTE_MS;
const BIRDSONG_RISE_MS = 30 * SECOND_MS;
/** Birdsong that starts from silence starts at this fraction of the target volume. */
const BIRDSONG_START_FRACTION = 0.3;
const TEST_DURATION_MS = 20 * SECOND_MS;
/** A test raises the gain only after the mix has faded out, and lowers it before the mix returns. */
const MIX_FADE_OUT_MS = 1700;
const TEST_END_TRANSITION_MS = 300;
/** Long enough for several snoozes. An older notification only opens the app. */
const OPENED_ALARM_LIFETIME_MS = HOUR_MS;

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

  function startBirdsong(nowMs: number): void {
    const startGain = selectDawnTargetGain(stores) * BIRDSONG_START_FRACTION;
    rise.startRise(nowMs + BIRDSONG_RISE_MS, startGain);
    wake.setState({ birdsong: 'alone' });
    playback.playAlarm();
  }

  function startRinging(dueMs: number, nowMs: number): void {
    stopTest();
    playback.stopPreview();
    wake.setState({ ringingSinceMs: dueMs });

    if (player.getState().status === 'paused') {
      const isOnTime = dueMs > launchedAtMs && nowMs - dueMs < LIVE_SOUND_DEADLINE_MS;
      if (isOnTime && stores.device.getState().isForeground) startBirdsong(nowMs);
      return;
    }
    const completedRise = wake.getState().rise;
    const { layers } = stores.session.getState();
    if (completedRise !== null && isRiseNoticeable(completedRise, layers)) return;
    rise.startRise(nowMs + BIRDSONG_RISE_MS);
    wake.setState({ birdsong: 'overMix' });
  }

  /** A tap on the notification silences it, so the app rings on until Stop or Snooze. */
  function takeOverRinging(alarmId: string): void {
    const nowMs = services.clock.getNowMs();
    if (nowMs - getAlarmTimeMs(alarmId) > OPENED_ALARM_LIFETIME_MS) return;
    if (wake.getState().ringingSinceMs === null) startRinging(nowMs, nowMs);
    if (player.getState().status === 'paused') startBirdsong(nowMs);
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

  function snoozeFrom(pressedAtMs: number): void {
    endRinging(new Date(pressedAtMs + SNOOZE_DURATION_MS).toISOString());
  }

  function startTest(): void {
    const { alarmTest, ringingSinceMs } = wake.getState();
    if (alarmTest !== null || ringingSinceMs !== null) return;
    playback.stopPreview();
    const endsAtMs = services.clock.getNowMs() + TEST_DURATION_MS;
    const wasPlaying = player.getState().status === 'playing';
    rise.holdTarget(wasPlaying ? MIX_FADE_OUT_MS : 0);
    wake.setState({ birdsong: 'alone', alarmTest: { endsAtMs, wasPlaying } });
    playback.playAlarm();
  }

  function stopTest(): void {
    const { alarmTest } = wake.getState();
    if (alarmTest === null) return;
    if (!alarmTest.wasPlaying) return playback.pause();
    rise.endRise(TEST_END_TRANSITION_MS);
    wake.setState({ birdsong: 'off', alarmTest: null });
  }

  observePause(stores, () => wake.setState({ birdsong: 'off', alarmTest: null }));

  return {
    stopAlarm,
    snoozeAlarm: () => snoozeFrom(services.clock.getNowMs()),
    startTest,
    stopTest,

    handleAlarmEvent({ type, alarmId, occurredAtMs = services.clock.getNowMs() }) {
      if (type === 'opened') takeOverRinging(alarmId);
      if (type === 'stop') stopAlarm();
      if (type === 'snooze') snoozeFrom(occurredAtMs);
    },

    advanceTime(nowMs) {
      const accessEndMs = getAccessEndMs(stores.entitlement.getState());
      const { alarm, dueMs } = advanceAlarm(dawn.getState(), accessEndMs, nowMs);
      if (dueMs !== null && nowMs - dueMs < RING_DURATION_MS) startRinging(dueMs, nowMs);
      dawn.setState(alarm);

      const { ringingSinceMs, alarmTest } = wake.getState();
      if (ringingSinceMs !== null && Math.abs(nowMs - ringingSinceMs) >= RING_DURATION_MS) {
        wake.setState({ ringingSinceMs: null });
        // Without a rise, what plays is no longer the alarm: the user has restarted or adjusted it.
        if (wake.getState().rise !== null) playback.pause();
      }
      if (alarmTest !== null && nowMs >= alarmTest.endsAtMs) stopTest();
    },
  };
}
