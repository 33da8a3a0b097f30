import { MINUTE_MS } from '@/domain/time';

export const MAX_BURN_IN_OFFSET = 10;
/** Coprime periods, so that the path repeats only after 221 minutes. */
const PERIODS_MIN = { x: 13, y: 17 };

/** An offset in points that changes each minute, so that no pixel stays lit all night. */
export function getBurnInOffset(nowMs: number): { x: number; y: number } {
  const angle = 2 * Math.PI * Math.floor(nowMs / MINUTE_MS);
  return {
    x: MAX_BURN_IN_OFFSET * Math.sin(angle / PERIODS_MIN.x),
    y: MAX_BURN_IN_OFFSET * Math.sin(angle / PERIODS_MIN.y),
  };
}
