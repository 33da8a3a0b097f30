import { DAY_MS } from '@/domain/time';

import { createNativeModule } from './nativeModule';

export const NOW_MS = Date.UTC(2027, 0, 11, 22);
export const LABELS = { channel: 'Dawn alarm', stop: 'Stop', snooze: 'Snooze' };

export function createAlarm(ringsAtMs) {
  return { id: `dawn-${ringsAtMs}`, ringsAtMs, title: 'Good morning', body: 'Time to wake up.' };
}

export function createDailyAlarms(count) {
  return Array.from({ length: count }, (_, index) => createAlarm(NOW_MS + (index + 1) * DAY_MS));
}

/** The event slot that both native alarm modules have. */
export function createEventRecorder(functions = {}) {
  let recordedEvent = null;
  const recorder = createNativeModule({
    ...functions,
    takeEvent() {
      const event = recordedEvent;
      recordedEvent = null;
      return event;
    },
    recordEvent(type, ageMs = 0) {
      recordedEvent = { type, alarmId: 'dawn-1', occurredAtMs: Date.now() - ageMs };
      recorder.emit('onEventRecorded');
    },
  });
  return recorder;
}

export function createAlarmKit({ isAuthorized = true, capacity = Infinity } = {}) {
  const scheduledAlarms = new Map();
  let nextSystemId = 0;

  function addAlarm(requestJson, firesAtMs) {
    const systemId = String(nextSystemId++);
    scheduledAlarms.set(systemId, { systemId, firesAtMs, requestJson });
  }

  return createEventRecorder({
    isAuthorized: () => isAuthorized,
    requestAuthorization: jest.fn(async () => {}),
    stopRingingAlarms: jest.fn(async () => {}),
    getScheduledAlarms: async () => [...scheduledAlarms.values()],
    scheduleAlarm: jest.fn(async (requestJson) => {
      if (scheduledAlarms.size >= capacity) throw new Error('maximumLimitReached');
      addAlarm(requestJson, JSON.parse(requestJson).ringsAtMs);
    }),
    cancelAlarm: jest.fn(async (systemId) => scheduledAlarms.delete(systemId)),
    addAlarm,
    listRequests: () =>
      [...scheduledAlarms.values()]
        .sort((first, second) => first.firesAtMs - second.firesAtMs)
        .map(({ requestJson }) => JSON.parse(requestJson)),
  });
}
