import { createConstantRamp, type Ramp, redirectRamp } from './ramp';
import { MINUTE_MS, SECOND_MS } from './time';

const RAISED_GAIN = 1.15;
const RAMP_DURATION_MS = 10 * SECOND_MS;
const HOLD_DURATION_MS = 5 * MINUTE_MS;

export interface CryResponse {
  ramp: Ramp;
  holdEndsAtMs: number | null;
}

export const IDLE_CRY_RESPONSE: CryResponse = { ramp: createConstantRamp(1), holdEndsAtMs: null };

/** A cry during the hold extends the hold, and raises the gain no further. */
export function respondToCry(response: CryResponse, nowMs: number): CryResponse {
  return {
    ramp: redirectRamp(response.ramp, RAISED_GAIN, RAMP_DURATION_MS, nowMs),
    holdEndsAtMs: nowMs + HOLD_DURATION_MS,
  };
}

export function advanceCryResponse(response: CryResponse, nowMs: number): CryResponse {
  if (response.holdEndsAtMs === null || nowMs < response.holdEndsAtMs) return response;
  return { ramp: redirectRamp(response.ramp, 1, RAMP_DURATION_MS, nowMs), holdEndsAtMs: null };
}
