import { interpolate } from '@/domain/math';

const MAXIMUM_PENDING_EVENT_COUNT = 64;

interface AutomationEvent {
  startTime: number;
  endTime: number;
  startValue: number;
  endValue: number;
}

/**
 * The library's native `AudioParam`. A ramp starts at the previous event rather than at the
 * present, a cancelled ramp falls back to its start value, and a full queue drops new events.
 */
export function createNativeAudioParam(defaultValue: number) {
  let current: AutomationEvent = createStep(defaultValue, 0);
  let pending: AutomationEvent[] = [];

  function pushEvent(event: AutomationEvent) {
    if (pending.length < MAXIMUM_PENDING_EVENT_COUNT) pending.push(event);
  }

  return {
    value: defaultValue,
    checkCurveExclusion: () => ({ status: 'success' }),
    setValueAtTime: (value: number, time: number) => pushEvent(createStep(value, time)),
    linearRampToValueAtTime(endValue: number, endTime: number) {
      const previous = pending.at(-1) ?? current;
      pushEvent({ startTime: previous.endTime, startValue: previous.endValue, endTime, endValue });
    },
    cancelScheduledValues(time: number) {
      pending = pending.filter((event) => event.endTime < time);
      if (current.endTime >= time) current = createStep(current.startValue, current.startTime);
    },
    renderValue(time: number) {
      while (pending.length > 0 && time >= current.endTime && time >= pending[0].startTime) {
        current = pending.shift()!;
      }
      if (time >= current.endTime) return current.endValue;
      const fraction = (time - current.startTime) / (current.endTime - current.startTime);
      return interpolate(current.startValue, current.endValue, fraction);
    },
  };
}

function createStep(value: number, time: number): AutomationEvent {
  return { startTime: time, endTime: time, startValue: value, endValue: value };
}
