import { convertOklabToRgb, convertRgbToOklab, parseHex, serializeHex } from 'culori/fn';
import type { Oklab, Rgb } from 'culori/fn';

import type { Layer, SoundId } from './sound';

/** Colours as `#rrggbb`: four sky stops from top to bottom, and the colour of its highlights. */
export interface SkyPalette {
  zenith: string;
  upperSky: string;
  lowerSky: string;
  horizon: string;
  light: string;
}

function parsePalette(colors: string): SkyPalette {
  const [zenith, upperSky, lowerSky, horizon, light] = colors.split(' ');
  return { zenith, upperSky, lowerSky, horizon, light };
}

const SOUND_PALETTES: Record<SoundId, SkyPalette> = {
  white: parsePalette('#04060f #0b1226 #1c2846 #526288 #dfe8ff'),
  pink: parsePalette('#0c0718 #221034 #4e2249 #a85a76 #ffc0d0'),
  brown: parsePalette('#0d090f #221316 #4e2718 #a45c2a #ffc27a'),
  gray: parsePalette('#0b0e13 #19202a #343f4b #707d8a #e2e9ee'),
  green: parsePalette('#030912 #051a27 #0a363f #2a7c6c #8ff5c4'),
  boxFan: parsePalette('#080a1e #151842 #2f3072 #7868a4 #d5ccff'),
  rain: parsePalette('#070d16 #122234 #24405a #50748f #b5d4ee'),
  wind: parsePalette('#070f1a #102433 #274654 #728f90 #d3efe6'),
  ocean: parsePalette('#030918 #061838 #0d3260 #2c6694 #d8eeff'),
  fire: parsePalette('#080814 #151129 #2e1b38 #753a3c #ffb070'),
  thunder: parsePalette('#07060f #15122a #2a244c #564b84 #d3c6ff'),
  birdsong: parsePalette('#0a102a #212d5a #65507a #dc906e #ffd9b0'),
  crickets: parsePalette('#040a14 #091b28 #153637 #5c7a4c #e4f58a'),
  stream: parsePalette('#040b18 #081e34 #103e58 #3a8496 #c6f3f7'),
  heartbeat: parsePalette('#0c0716 #1f0f2b #421b3c #8a4458 #ffd0c0'),
  train: parsePalette('#060a18 #0e1938 #263660 #84789a #c9d4ff'),
};

const SILENT_PALETTE = parsePalette('#050813 #0c1428 #1b2743 #445373 #c5d0ec');

/** Weather colours the whole sky, and a campfire hardly does. Sounds that are omitted weigh 1. */
const PALETTE_WEIGHTS: Partial<Record<SoundId, number>> = {
  fire: 0.5,
  boxFan: 0.7,
  crickets: 0.7,
  stream: 0.7,
  train: 0.7,
  wind: 0.8,
  rain: 1.2,
  birdsong: 1.2,
  thunder: 1.3,
};

const MAX_CHROMA_GAIN = 1.6;
/** Below this ratio of blended chroma to mean chroma, the hues have cancelled into grey. */
const MIN_CHROMA_RATIO = 0.75;
const MAX_FIRE_DARKENING = 0.14;

interface WeightedColor {
  color: Oklab;
  weight: number;
}

function parseOklab(hex: string): Oklab {
  return convertRgbToOklab(parseHex(hex) as Rgb);
}

function averageColors(colors: WeightedColor[]): Oklab & { meanChroma: number } {
  const totalWeight = colors.reduce((sum, { weight }) => sum + weight, 0);
  const average = (select: (color: Oklab) => number): number =>
    colors.reduce((sum, { color, weight }) => sum + select(color) * weight, 0) / totalWeight;
  return {
    mode: 'oklab',
    l: average(({ l }) => l),
    a: average(({ a }) => a),
    b: average(({ b }) => b),
    meanChroma: average(({ a, b }) => Math.hypot(a, b)),
  };
}

/** Averages in OKLab and restores chroma. Where opposite hues cancel, the heaviest hue prevails. */
function blendColors(colors: WeightedColor[], lightnessGain: number): string {
  const { l, meanChroma, ...mean } = averageColors(colors);
  const heaviest = colors.reduce((best, next) => (next.weight > best.weight ? next : best)).color;
  const cancellation = Math.max(0, MIN_CHROMA_RATIO - Math.hypot(mean.a, mean.b) / meanChroma);
  const a = mean.a + heaviest.a * cancellation;
  const b = mean.b + heaviest.b * cancellation;
  const chromaGain = Math.min(MAX_CHROMA_GAIN, meanChroma / Math.hypot(a, b));
  return serializeHex(
    convertOklabToRgb({ l: l * lightnessGain, a: a * chromaGain, b: b * chromaGain }),
  );
}

/** Firelight reads better against a darker sky. Fire's own palette is dark already. */
function getFireDarkening(audibleLayers: Layer[]): number {
  const fireVolume = audibleLayers.find(({ soundId }) => soundId === 'fire')?.volume ?? 0;
  const otherVolume = audibleLayers.reduce((sum, { volume }) => sum + volume, 0) - fireVolume;
  const balance = Math.min(fireVolume, otherVolume) / Math.max(fireVolume, otherVolume);
  return MAX_FIRE_DARKENING * balance;
}

/** Euclidean distance in OKLab, where black and white are 1 apart. */
export function measureColorDistance(firstHex: string, secondHex: string): number {
  const [first, second] = [firstHex, secondHex].map(parseOklab);
  return Math.hypot(first.l - second.l, first.a - second.a, first.b - second.b);
}

export function getSoundPalette(soundId: SoundId): SkyPalette {
  return SOUND_PALETTES[soundId];
}

export function getPaletteWeight({ soundId, volume }: Layer): number {
  return volume ** 2 * (PALETTE_WEIGHTS[soundId] ?? 1);
}

/** The palette of a mix. A mix with no audible layer has the bare landscape's palette. */
export function blendPalette(layers: readonly Layer[]): SkyPalette {
  const audibleLayers = layers.filter((layer) => getPaletteWeight(layer) > 0);
  if (audibleLayers.length === 0) return SILENT_PALETTE;

  const blendStop = (stop: keyof SkyPalette, lightnessGain = 1): string =>
    blendColors(
      audibleLayers.map((layer) => ({
        color: parseOklab(SOUND_PALETTES[layer.soundId][stop]),
        weight: getPaletteWeight(layer),
      })),
      lightnessGain,
    );
  const lowSkyGain = 1 - getFireDarkening(audibleLayers);
  return {
    zenith: blendStop('zenith'),
    upperSky: blendStop('upperSky'),
    lowerSky: blendStop('lowerSky', lowSkyGain),
    horizon: blendStop('horizon', lowSkyGain),
    light: blendStop('light'),
  };
}
