import { convertDecibelsToGain } from './math';
import type { Ramp } from './ramp';
import type { Layer } from './sound';

/** A smaller rise may not wake anyone. */
const NOTICEABLE_RISE_GAIN = convertDecibelsToGain(6);
/** A mix whose layers are all below this volume stays too quiet, whatever the output gain. */
const AUDIBLE_LAYER_VOLUME = 0.2;

const ALARM_BIRDSONG: Layer = { soundId: 'birdsong', volume: 1, intensity: 0.8 };

/** Whether Dawn's birdsong plays, and whether the mix plays under it. */
export type BirdsongMode = 'off' | 'alone' | 'overMix';

/** A rise never goes down: above `targetGain` it holds `fromGain`. */
export function createRise(
  fromGain: number,
  targetGain: number,
  startMs: number,
  endMs: number,
): Ramp {
  return { fromGain, toGain: Math.max(fromGain, targetGain), startMs, endMs };
}

/** Whether the rise alone is enough to wake someone, without birdsong. */
export function isRiseNoticeable(rise: Ramp, layers: Layer[]): boolean {
  return (
    rise.toGain >= rise.fromGain * NOTICEABLE_RISE_GAIN &&
    layers.some((layer) => layer.volume >= AUDIBLE_LAYER_VOLUME)
  );
}

export function applyBirdsong(layers: Layer[], mode: BirdsongMode): Layer[] {
  if (mode === 'off') return layers;
  if (mode === 'alone') return [ALARM_BIRDSONG];
  return [...layers.filter((layer) => layer.soundId !== 'birdsong'), ALARM_BIRDSONG];
}
