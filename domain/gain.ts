import { interpolate } from './math';
import { getPreviewGain, type Preview } from './preview';
import { getProgress, getRampGain, type Ramp } from './ramp';
import { getTimerGain, type TimerState } from './timer';

export const PLAY_FADE_MS = 600;
export const PAUSE_FADE_MS = 300;

/** A glide from the gain before a command to the gain after it, so that no command jumps. */
export interface GainTransition {
  fromGain: number;
  startMs: number;
  endMs: number;
}

export interface GainInputs {
  isPlaying: boolean;
  masterVolume: number;
  volumeCap: number;
  timer: TimerState;
  watchRamp: Ramp;
  cryRamp: Ramp;
  dawnRise: Ramp | null;
  preview: Preview | null;
  transition: GainTransition | null;
}

/** The only place that computes the output gain. It never exceeds `volumeCap`. */
export function getOutputGain(inputs: GainInputs, nowMs: number): number {
  const { isPlaying, preview, transition, volumeCap } = inputs;
  const previewGain = preview === null ? 1 : getPreviewGain(preview, nowMs);
  const gain = isPlaying ? Math.min(volumeCap, getLevel(inputs, nowMs)) * previewGain : 0;
  if (transition === null) return gain;

  const progress = getProgress(transition.startMs, transition.endMs, nowMs);
  return Math.min(volumeCap, interpolate(transition.fromGain, gain, progress));
}

function getLevel(inputs: GainInputs, nowMs: number): number {
  if (inputs.dawnRise !== null) return getRampGain(inputs.dawnRise, nowMs);
  return (
    Math.min(inputs.masterVolume, inputs.volumeCap) *
    getTimerGain(inputs.timer, nowMs) *
    getRampGain(inputs.watchRamp, nowMs) *
    getRampGain(inputs.cryRamp, nowMs)
  );
}

/** The master slider is tapered, which gives quiet levels more of its travel. */
export function convertPositionToVolume(position: number): number {
  return position ** 2;
}

export function convertVolumeToPosition(volume: number): number {
  return Math.sqrt(volume);
}
