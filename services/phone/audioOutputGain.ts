import { clamp, interpolate } from '@/domain/math';
import { LIMITER_HEADROOM } from '@/dsp/limiter';

/** The part of `AudioParam` that react-native-audio-api and Web Audio have in common. */
interface GainParam {
  cancelScheduledValues(cancelTime: number): unknown;
  setValueAtTime(value: number, startTime: number): unknown;
  linearRampToValueAtTime(value: number, endTime: number): unknown;
}

export interface OutputGain {
  getGain(): number;
  /** A `durationMs` of 0 sets the gain at once. */
  rampGain(targetGain: number, durationMs: number): void;
}

/**
 * Automates the gain node that feeds the limiter's wave shaper, starting at zero. The shaper
 * clamps its input to ±1, so the node also divides by `LIMITER_HEADROOM`.
 */
export function createOutputGain(
  param: GainParam,
  context: { readonly currentTime: number },
): OutputGain {
  let ramp = { startGain: 0, targetGain: 0, startTime: 0, endTime: 0 };

  function getGainAt(time: number): number {
    if (time >= ramp.endTime) return ramp.targetGain;
    const fraction = (time - ramp.startTime) / (ramp.endTime - ramp.startTime);
    return interpolate(ramp.startGain, ramp.targetGain, clamp(fraction, 0, 1));
  }

  function rampGain(targetGain: number, durationMs: number): void {
    const startTime = context.currentTime;
    const startGain = durationMs > 0 ? getGainAt(startTime) : targetGain;
    ramp = { startGain, targetGain, startTime, endTime: startTime + durationMs / 1000 };
    // A ramp starts at the previous event, so each one needs its own start event.
    param.cancelScheduledValues(startTime);
    param.setValueAtTime(startGain / LIMITER_HEADROOM, startTime);
    if (durationMs > 0) param.linearRampToValueAtTime(targetGain / LIMITER_HEADROOM, ramp.endTime);
  }

  rampGain(0, 0);
  return { getGain: () => getGainAt(context.currentTime), rampGain };
}
