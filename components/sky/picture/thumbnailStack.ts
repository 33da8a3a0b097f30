import { getPaletteWeight } from '@/domain/skyPalette';
import type { Layer, SoundId } from '@/domain/sound';

import { chooseMoonSound, getLayerOpacity } from './blend';

const MAX_BACKDROP_COUNT = 2;
const MAX_FEATURE_COUNT = 4;
/** A thumbnail is too small for a faint feature to be recognised. */
const FEATURE_GAIN = 1.5;

/** One pre-rendered image of a mix's thumbnail. */
interface ThumbnailImage {
  /** The opaque landscape in the sound's palette, its moon, or its other features. */
  kind: 'backdrop' | 'moon' | 'features';
  soundId: SoundId;
  opacity: number;
}

/** Back to front. */
const FEATURES_BEHIND_MOON: SoundId[] = ['white', 'pink', 'green', 'heartbeat'];
const FEATURES_BEFORE_MOON: SoundId[] = [
  'brown',
  'thunder',
  'train',
  'ocean',
  'stream',
  'gray',
  'boxFan',
  'birdsong',
  'wind',
  'rain',
  'crickets',
  'fire',
];

/** Each opacity is the image's share of the weight so far, so the stack is a weighted mean. */
function stackBackdrops(layers: readonly Layer[]): ThumbnailImage[] {
  const heaviestLayers = [...layers]
    .sort((first, second) => getPaletteWeight(second) - getPaletteWeight(first))
    .slice(0, MAX_BACKDROP_COUNT);
  let totalWeight = 0;
  return heaviestLayers.map((layer) => {
    totalWeight += getPaletteWeight(layer);
    return {
      kind: 'backdrop',
      soundId: layer.soundId,
      opacity: getPaletteWeight(layer) / totalWeight,
    };
  });
}

/** The images that approximate the picture of `layers`, back to front. */
export function stackThumbnailImages(layers: readonly Layer[]): ThumbnailImage[] {
  const audibleLayers = layers.filter((layer) => getPaletteWeight(layer) > 0);
  if (audibleLayers.length === 0) return [{ kind: 'backdrop', soundId: 'white', opacity: 1 }];

  const createImage = (kind: ThumbnailImage['kind'], soundId: SoundId): ThumbnailImage => ({
    kind,
    soundId,
    opacity: Math.min(1, FEATURE_GAIN * getLayerOpacity(layers, soundId)),
  });
  const loudestSoundIds = [...audibleLayers]
    .sort((first, second) => second.volume - first.volume)
    .slice(0, MAX_FEATURE_COUNT)
    .map(({ soundId }) => soundId);
  const stackFeatures = (soundIds: SoundId[]): ThumbnailImage[] =>
    soundIds
      .filter((soundId) => loudestSoundIds.includes(soundId))
      .map((soundId) => createImage('features', soundId));
  const moonSoundId = chooseMoonSound(layers);
  return [
    ...stackBackdrops(audibleLayers),
    ...stackFeatures(FEATURES_BEHIND_MOON),
    ...(moonSoundId ? [createImage('moon', moonSoundId)] : []),
    ...stackFeatures(FEATURES_BEFORE_MOON),
  ];
}
