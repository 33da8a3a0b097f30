import { mixColors, NIGHT_BLACK } from '@/components/sky/geometry/paint';
import type { SkyPalette } from '@/domain/skyPalette';

const SHADOW_BLUE = '#1a2450';
const MOONLIGHT = '#cfd8f5';

/** Unlit terrain, from `nearness` 0 at the mountains to 1 in the foreground. */
export function getTerrainColor(palette: SkyPalette, nearness: number): string {
  return mixColors(mixColors(palette.lowerSky, SHADOW_BLUE, 0.28), NIGHT_BLACK, nearness);
}

/** Mist and surfaces that face the sky's light. `brightness` runs from 0 to 1. */
export function getLitColor(palette: SkyPalette, brightness: number): string {
  return mixColors(palette.horizon, mixColors(palette.light, MOONLIGHT, 0.3), brightness);
}

/** The ground behind the controls. */
export function getBackdropColor(palette: SkyPalette): string {
  return mixColors(palette.zenith, NIGHT_BLACK, 0.55);
}
