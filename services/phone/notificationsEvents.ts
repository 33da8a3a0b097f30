import { AppState } from 'react-native';

import { RING_DURATION_MS, SNOOZE_DURATION_MS } from '@/domain/dawnAlarm';
import { createEmitter, type Listener, type Subscribe } from '@/domain/events';
import type { AlarmClockModule } from '@/modules/alarm-clock';
import type { AlarmEvent } from '@/services/notifications';

/** The part that AlarmKitModule and AlarmClockModule share. */
type EventRecorder = Pick<AlarmClockModule, 'takeEvent' | 'addListener'>;

/**
 * A button pressed while the process was dead is reported at the next launch, which can be the
 * next evening. An event older than this no longer describes an alarm in progress.
 */
const MAX_EVENT_AGE_MS: Record<AlarmEvent['type'], number> = {
  delivered: 5_000,
  opened: RING_DURATION_MS,
  stop: RING_DURATION_MS,
  snooze: SNOOZE_DURATION_MS,
};

/** Emits the event that `recorder` already holds, and each later one. */
export function observeRecordedEvents(recorder: EventRecorder, emit: Listener<AlarmEvent>): void {
  function emitRecordedEvent(): void {
    const event = recorder.takeEvent();
    if (!event || Date.now() - event.occurredAtMs > MAX_EVENT_AGE_MS[event.type]) return;
    if (event.type === 'delivered' && AppState.currentState !== 'active') return;
    emit(event);
  }

  recorder.addListener('onEventRecorded', emitRecordedEvent);
  emitRecordedEvent();
}

/** Calls `startObserving` for the first listener, so that the launch event is not emitted early. */
export function createAlarmSubscribe(
  startObserving: (emit: Listener<AlarmEvent>) => void,
): Subscribe<AlarmEvent> {
  const { emit, subscribe } = createEmitter<AlarmEvent>();
  let isObserving = false;

  return (listener) => {
    const unsubscribe = subscribe(listener);
    if (!isObserving) {
      isObserving = true;
      startObserving(emit);
    }
    return unsubscribe;
  };
}
