import type { Point } from '@/components/sky/geometry/shape';
import { blendPalette, measureColorDistance, type SkyPalette } from '@/domain/skyPalette';
import type { Layer, SoundId } from '@/domain/sound';

import type { DepthSlot } from './sprite';
import { getSkyY, type Stage } from './stage';

/** A picture has one moon: that of the first of these sounds in the mix. */
export const MOON_SOUND_IDS = ['brown', 'heartbeat', 'ocean', 'gray', 'stream'] as const;
export type MoonSoundId = (typeof MOON_SOUND_IDS)[number];

const HIGH_ATMOSPHERE_SOUND_IDS: SoundId[] = ['white', 'pink', 'green', 'boxFan', 'birdsong'];
/** This many high-atmosphere layers overlap at full strength. More share the same light. */
const UNCROWDED_LAYER_COUNT = 2;
const OVERCAST_DIMMING: Partial<Record<DepthSlot, number>> = { stars: 0.9, highAtmosphere: 0.6 };

const MAX_TINT_OPACITY = 0.6;
/** Tint opacity per unit of distance in OKLab. */
const TINT_GAIN = 7;

const MOON_PLACEMENTS: Record<MoonSoundId, { offsetX: number; y: number; radius: number }> = {
  brown: { offsetX: 2, y: 308, radius: 62 },
  heartbeat: { offsetX: -20, y: 238, radius: 38 },
  ocean: { offsetX: 12, y: 268, radius: 28 },
  gray: { offsetX: -12, y: 240, radius: 22 },
  stream: { offsetX: 14, y: 218, radius: 16 },
};

export interface Moon {
  soundId: MoonSoundId;
  center: Point;
  radius: number;
}

/** What the sounds of a mix agree on, so that they draw one picture. */
export interface Environment {
  stage: Stage;
  palette: SkyPalette;
  /** 0 to 1. Slants rain, flames and vegetation. */
  wind: number;
  /** Open sea replaces the lake, the mountains and the viaduct. */
  isSea: boolean;
  /** Storm clouds hide the moon and replace the rain's clouds. */
  isStorm: boolean;
  moon?: Moon;
}

export interface LayerContext extends Environment {
  intensity: number;
}

/** The layer's volume share relative to the largest share. 0 for a sound outside the mix. */
export function getLayerOpacity(layers: readonly Layer[], soundId: SoundId): number {
  const volume = layers.find((layer) => layer.soundId === soundId)?.volume ?? 0;
  return volume === 0 ? 0 : volume / Math.max(...layers.map((layer) => layer.volume));
}

/** How much of a depth slot shows through the mix's clouds and the other layers in the slot. */
export function getSlotOpacity(layers: readonly Layer[], slot: DepthSlot): number {
  const dimming = OVERCAST_DIMMING[slot];
  if (dimming === undefined) return 1;

  const overcast = Math.max(getLayerOpacity(layers, 'rain'), getLayerOpacity(layers, 'thunder'));
  const load = HIGH_ATMOSPHERE_SOUND_IDS.reduce((sum, id) => sum + getLayerOpacity(layers, id), 0);
  const crowding = slot === 'highAtmosphere' ? Math.max(1, load / UNCROWDED_LAYER_COUNT) : 1;
  return (1 - dimming * overcast) / crowding;
}

/**
 * A wash over a sky that was drawn in `drawnPalette`, toward the palette of `layers`. It previews
 * a slider drag without redrawing, and is transparent when the palettes are equal.
 */
export function getSkyTint(
  drawnPalette: SkyPalette,
  layers: readonly Layer[],
): { backgroundColor: string; opacity: number } {
  const { lowerSky } = blendPalette(layers);
  const distance = measureColorDistance(lowerSky, drawnPalette.lowerSky);
  return { backgroundColor: lowerSky, opacity: Math.min(MAX_TINT_OPACITY, distance * TINT_GAIN) };
}

export function createMoon(soundId: MoonSoundId, stage: Stage): Moon {
  const { offsetX, y, radius } = MOON_PLACEMENTS[soundId];
  return {
    soundId,
    center: [stage.valleyX + offsetX, getSkyY(stage, y)],
    radius: radius * Math.sqrt(stage.skyScale),
  };
}

/** The sound whose moon the mix shows, if any. */
export function chooseMoonSound(layers: readonly Layer[]): MoonSoundId | undefined {
  const isAudible = (soundId: SoundId): boolean => getLayerOpacity(layers, soundId) > 0;
  const soundId = MOON_SOUND_IDS.find(isAudible);
  const isOutshone = soundId === 'stream' && HIGH_ATMOSPHERE_SOUND_IDS.some(isAudible);
  return isOutshone || isAudible('thunder') ? undefined : soundId;
}

export function createEnvironment(layers: readonly Layer[], stage: Stage): Environment {
  const isAudible = (soundId: SoundId): boolean => getLayerOpacity(layers, soundId) > 0;
  const moonSoundId = chooseMoonSound(layers);
  const windIntensity = layers.find(({ soundId }) => soundId === 'wind')?.intensity ?? 0;
  return {
    stage,
    palette: blendPalette(layers),
    wind: getLayerOpacity(layers, 'wind') * (0.3 + 0.7 * windIntensity),
    isSea: isAudible('ocean') && !isAudible('train') && !isAudible('stream'),
    isStorm: isAudible('thunder'),
    moon: moonSoundId && createMoon(moonSoundId, stage),
  };
}
