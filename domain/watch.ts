import { createConstantRamp, getRampGain, type Ramp, redirectRamp } from './ramp';
import { MINUTE_MS } from './time';

/** The kind of paired watch. An Apple Watch reports for about an hour, which the app discloses. */
export type WatchPairing = 'none' | 'appleWatch' | 'wearOs';

export interface WatchReading {
  motion: 'still' | 'moving';
  measuredAtMs: number;
}

const STILL_DURATION_MS = 20 * MINUTE_MS;
const LOWERED_GAIN = 0.7;
const LOWER_DURATION_MS = 5 * MINUTE_MS;
const RESTORE_DURATION_MS = 2 * MINUTE_MS;
/** Three missed readings, with half a minute for the delivery of the third. */
const READING_TIMEOUT_MS = 3.5 * MINUTE_MS;

export interface WindDown {
  stillSinceMs: number | null;
  /** Null before the first reading, and while the watch is disconnected. */
  lastReadingAtMs: number | null;
  ramp: Ramp;
}

export const IDLE_WIND_DOWN: WindDown = {
  stillSinceMs: null,
  lastReadingAtMs: null,
  ramp: createConstantRamp(1),
};

export function applyReading(windDown: WindDown, reading: WatchReading, nowMs: number): WindDown {
  if (nowMs - reading.measuredAtMs > READING_TIMEOUT_MS) return windDown;

  if (reading.motion === 'moving') {
    const ramp = redirectRamp(windDown.ramp, 1, RESTORE_DURATION_MS, nowMs);
    return { stillSinceMs: null, lastReadingAtMs: nowMs, ramp };
  }
  const stillSinceMs = windDown.stillSinceMs ?? nowMs;
  const ramp =
    nowMs - stillSinceMs >= STILL_DURATION_MS
      ? redirectRamp(windDown.ramp, LOWERED_GAIN, LOWER_DURATION_MS, nowMs)
      : windDown.ramp;
  return { stillSinceMs, lastReadingAtMs: nowMs, ramp };
}

/** Holds the present gain once the watch counts as disconnected. */
export function advanceWindDown(windDown: WindDown, nowMs: number): WindDown {
  const { lastReadingAtMs, ramp } = windDown;
  if (lastReadingAtMs === null || nowMs - lastReadingAtMs <= READING_TIMEOUT_MS) return windDown;
  return { ...IDLE_WIND_DOWN, ramp: createConstantRamp(getRampGain(ramp, nowMs)) };
}
