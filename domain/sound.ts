export const SOUND_IDS = [
  'white',
  'pink',
  'brown',
  'gray',
  'green',
  'boxFan',
  'rain',
  'wind',
  'ocean',
  'fire',
  'thunder',
  'birdsong',
  'crickets',
  'stream',
  'heartbeat',
  'train',
] as const;
export type SoundId = (typeof SOUND_IDS)[number];

export const CATEGORIES = [
  'Noise',
  'Water',
  'Nature',
  'Night',
  'Home',
  'LittleOnes',
  'Focus',
] as const;
export type Category = (typeof CATEGORIES)[number];

export interface Sound {
  id: SoundId;
  /** English name. The interface shows the translation keyed by `id`. */
  name: string;
  category: Category;
  isPro: boolean;
  /** English labels for intensity 0 and intensity 1. */
  intensityLabels: [string, string];
  skyLayer: SoundId;
}

export interface Layer {
  soundId: SoundId;
  /** Linear gain, 0 to 1. */
  volume: number;
  /** 0 to 1. Sets the event rate and the brightness of the sound. */
  intensity: number;
}

export interface Scene {
  id: string;
  /** English name. The interface shows the translation keyed by `id`. */
  name: string;
  category: Category;
  layers: Layer[];
  isPro: boolean;
}

export type SoundEventKind = 'wave' | 'gust' | 'thunder' | 'beat' | 'trainPass';

/** A large acoustic event that the sky follows. */
export interface SoundEvent {
  kind: SoundEventKind;
  /** Time from the start of the reporting block to the onset. It may exceed the block's length. */
  delaySeconds: number;
  /** Time from the onset to the loudest point: the wave's break, the gust's peak. */
  attackSeconds: number;
  /** Time from the onset to the end. */
  durationSeconds: number;
  /** Relative size of the event, 0 to 1. */
  strength: number;
}

const DEFAULT_LAYER_VOLUME = 0.8;
const DEFAULT_LAYER_INTENSITY = 0.5;

export function createLayer(soundId: SoundId): Layer {
  return { soundId, volume: DEFAULT_LAYER_VOLUME, intensity: DEFAULT_LAYER_INTENSITY };
}
