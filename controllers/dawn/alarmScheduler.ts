import type { ControllerContext, TimeDriven } from '@/controllers/context';
import { createSynchronizer } from '@/controllers/createSynchronizer';
import { formatTime } from '@/controllers/formatTime';
import { observeStores } from '@/controllers/observeStores';
import { listWakeTimesMs } from '@/domain/dawnAlarm';
import { getAccessEndMs } from '@/domain/entitlement';
import { SECOND_MS } from '@/domain/time';
import type { Alarm, AlarmLabels } from '@/services/notifications';

const ALARM_ID_PREFIX = 'dawn';
/** iOS keeps 64 pending notifications at most. */
const MAXIMUM_ALARM_COUNT = 56;
/** Short, because no alarm rings if the process dies after the withdrawal. */
const WITHDRAWAL_LEAD_MS = 20 * SECOND_MS;
const RETRY_INTERVAL_MS = 30 * SECOND_MS;

export interface AlarmScheduler extends TimeDriven {
  /** Schedules again even if nothing has changed. Call on launch and on return to the foreground. */
  rescheduleAlarms(): void;
}

/** The time at which the alarm with this id was due. */
export function getAlarmTimeMs(alarmId: string): number {
  return Number.parseInt(alarmId.slice(ALARM_ID_PREFIX.length + 1), 10);
}

export function getAlarmLabels({ i18n }: ControllerContext): AlarmLabels {
  return {
    channel: i18n.t('system.alarmChannel'),
    stop: i18n.t('system.stop'),
    snooze: i18n.t('system.snooze'),
  };
}

/**
 * Keeps a notification scheduled for every coming wake time, since the process may die. One is
 * withdrawn only just before it rings, while the rise is known to be audible in the room.
 */
export function createAlarmScheduler(context: ControllerContext): AlarmScheduler {
  const { services, stores, i18n, notices } = context;
  const { dawn, wake, player } = stores;
  /** The wake time for which the output route has been asked. */
  let checkedWakeMs: number | null = null;
  /** The wake time whose rise is known to play on the speaker. */
  let audibleWakeMs: number | null = null;
  let retryAtMs = Infinity;

  function getRisingWakeMs(): number | null {
    const { rise, ringingSinceMs } = wake.getState();
    const isRising = player.getState().status === 'playing' && ringingSinceMs === null;
    return isRising && rise !== null ? rise.endMs : null;
  }

  function getWithdrawnWakeMs(): number | null {
    return audibleWakeMs === getRisingWakeMs() ? audibleWakeMs : null;
  }

  function createAlarm(ringsAtMs: number, isLast: boolean): Alarm {
    const time = formatTime(context, ringsAtMs);
    return {
      id: `${ALARM_ID_PREFIX}-${ringsAtMs}`,
      ringsAtMs,
      title: i18n.t('system.alarmTitle'),
      body: i18n.t(isLast ? 'system.lastAlarmBody' : 'system.alarmBody', { time }),
    };
  }

  function listAlarms(): Alarm[] {
    const alarm = dawn.getState();
    const accessEndMs = getAccessEndMs(stores.entitlement.getState());
    const withdrawnWakeMs = getWithdrawnWakeMs();
    const wakeAlarms = listWakeTimesMs(alarm, MAXIMUM_ALARM_COUNT)
      .map((wakeMs, index) => createAlarm(wakeMs, index === MAXIMUM_ALARM_COUNT - 1))
      .filter(({ ringsAtMs }) => ringsAtMs <= accessEndMs && ringsAtMs !== withdrawnWakeMs);
    if (alarm.snoozedUntil === null) return wakeAlarms;

    const snoozeAlarm = createAlarm(Date.parse(alarm.snoozedUntil), false);
    return [snoozeAlarm, ...wakeAlarms.filter(({ id }) => id !== snoozeAlarm.id)];
  }

  async function applyAlarms(): Promise<void> {
    // The system may deliver the due notification late, and rescheduling now would cancel it.
    if (wake.getState().ringingSinceMs !== null) return;
    const nowMs = services.clock.getNowMs();
    const alarms = listAlarms().filter(({ ringsAtMs }) => ringsAtMs > nowMs);
    // Settings that did not load look like no alarm. Those already scheduled are the better guess.
    if (alarms.length === 0 && stores.device.getState().hasLoadFailure) return;
    await services.notifications.replaceAlarms(alarms, getAlarmLabels(context));
    notices.dismissNotice('alarmFailed');
    const notificationId = alarms.length > 0 ? ALARM_ID_PREFIX : null;
    if (notificationId !== dawn.getState().notificationId) dawn.setState({ notificationId });
  }

  /** Everything that the alarms depend on. Comparing this is much cheaper than listing them. */
  function getAlarmInputs(): unknown {
    const { enabled, time, days, pendingDate, snoozedUntil } = dawn.getState();
    return {
      alarm: { enabled, time, days, pendingDate, snoozedUntil },
      accessEndMs: String(getAccessEndMs(stores.entitlement.getState())),
      withdrawnWakeMs: getWithdrawnWakeMs(),
      isRinging: wake.getState().ringingSinceMs !== null,
      permission: wake.getState().permission,
      language: i18n.language,
    };
  }

  const { synchronize, forceSynchronize } = createSynchronizer(
    getAlarmInputs,
    applyAlarms,
    (cause) => {
      retryAtMs = services.clock.getNowMs() + RETRY_INTERVAL_MS;
      notices.reportFailure('alarmFailed', cause);
    },
  );
  observeStores(stores, ['dawn', 'wake', 'player', 'entitlement'], synchronize);
  i18n.on('languageChanged', synchronize);

  async function checkOutputRoute(wakeMs: number): Promise<void> {
    const { isSpeaker, systemVolume } = await services.audio.getOutputRoute();
    audibleWakeMs = isSpeaker && systemVolume !== 0 ? wakeMs : null;
    synchronize();
  }

  return {
    rescheduleAlarms: forceSynchronize,

    advanceTime(nowMs) {
      if (nowMs >= retryAtMs) {
        retryAtMs = Infinity;
        forceSynchronize();
      }

      const wakeMs = getRisingWakeMs();
      if (wakeMs === null || wakeMs === checkedWakeMs || wakeMs - nowMs > WITHDRAWAL_LEAD_MS)
        return;
      checkedWakeMs = wakeMs;
      checkOutputRoute(wakeMs).catch((cause: unknown) =>
        services.log.logError('Audio.getOutputRoute failed, so the alarm stays scheduled', cause),
      );
    },
  };
}
