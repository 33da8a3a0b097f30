import sharp, { type Sharp } from 'sharp';

import {
  createFadeStops,
  createVerticalGradient,
  drawGlow,
  mixColors,
  WHITE,
} from '@/components/sky/geometry/paint';
import { traceLevelLens } from '@/components/sky/geometry/path';
import {
  createCenteredBox,
  positionShapes,
  type Point,
  type Shape,
} from '@/components/sky/geometry/shape';
import { createEnvironment } from '@/components/sky/picture/blend';
import { composePicture } from '@/components/sky/picture/composePicture';
import { CRESCENT_PATH, drawCrescent } from '@/components/sky/picture/moon';
import { createStage, type Stage } from '@/components/sky/picture/stage';
import type { AppIconId } from '@/domain/appIcon';
import { getSoundPalette, type SkyPalette } from '@/domain/skyPalette';
import type { SoundId } from '@/domain/sound';

import { createSvgDocument, formatShapes } from './renderSvg';
import { renderPicture } from './stillPicture';

/** An Android launcher shows the central 72 dp of an adaptive icon's 108. */
export const ADAPTIVE_ICON_EXTENT = 108 / 72;

/** Wide enough for the adaptive layer's margin, with the phone's landmarks. */
const ICON_STAGE: Stage = {
  ...createStage({ width: 390, height: 844 }),
  left: -80,
  right: 470,
  width: 550,
};

interface IconDesign {
  soundId: SoundId;
  center: Point;
  radius: number;
  /** Darkens the sky and the land, from 0 to 1, so that the motif stands out. */
  depth: number;
  /** An icon's moon is larger than the sky's. */
  moon?: { center: Point; radius: number };
  /** Sprites that would clutter a small image. */
  omittedNames?: string[];
}

const ICON_DESIGNS: Record<AppIconId, IconDesign> = {
  crescent: {
    soundId: 'heartbeat',
    center: [226, 282],
    radius: 130,
    depth: 0,
    omittedNames: ['moonGlow', 'valleyMist'],
    moon: { center: [230, 256], radius: 64 },
  },
  ocean: {
    soundId: 'ocean',
    center: [238, 432],
    radius: 98,
    depth: 0.85,
    moon: { center: [238, 394], radius: 36 },
    omittedNames: ['cliffSpray', 'cliff', 'hill', 'surf0', 'mountains', 'leftCloud', 'rightCloud'],
  },
  harvest: {
    soundId: 'brown',
    center: [232, 336],
    radius: 108,
    depth: 0.6,
    omittedNames: ['haze', 'valleyHaze'],
    moon: { center: [232, 316], radius: 66 },
  },
  aurora: { soundId: 'green', center: [160, 252], radius: 140, depth: 0.5 },
  campfire: {
    soundId: 'fire',
    center: [183, 540],
    radius: 68,
    depth: 1,
    omittedNames: ['tent', 'seat', 'cliff'],
  },
};

function deepenPalette(palette: SkyPalette, depth: number): SkyPalette {
  const { zenith, upperSky, lowerSky, horizon } = palette;
  return {
    ...palette,
    upperSky: mixColors(upperSky, zenith, depth),
    lowerSky: mixColors(lowerSky, upperSky, depth),
    horizon: mixColors(horizon, lowerSky, depth),
  };
}

/** `extent` widens the view around the same centre. */
export function renderIcon(iconId: AppIconId, widthPixels: number, extent = 1): Sharp {
  const { soundId, center, radius, depth, moon, omittedNames = [] } = ICON_DESIGNS[iconId];
  const layers = [{ soundId, volume: 1, intensity: 0.9 }];
  const environment = createEnvironment(layers, ICON_STAGE);
  const picture = composePicture(layers, ICON_STAGE, {
    ...environment,
    palette: deepenPalette(environment.palette, depth),
    moon: environment.moon && { ...environment.moon, ...moon },
  });
  const sprites = picture.sprites.filter(
    ({ name, slot }) => slot !== 'scrim' && !omittedNames.includes(name),
  );
  return renderPicture(picture, {
    crop: createCenteredBox(center, radius * extent),
    widthPixels,
    sprites,
  }).flatten();
}

/** The mark is a crescent over three ripples. It fits a circle of radius 100 at the origin. */
const MARK_MOON_CENTER: Point = [3, -26];
const MARK_MOON_SCALE = 0.64;
const MARK_RIPPLES =
  traceLevelLens([0, 55], 140, 9) + traceLevelLens([0, 73], 92, 8) + traceLevelLens([0, 89], 46, 7);

function renderMark(shapes: Shape[], halfWidth: number, pixels: number): Sharp {
  const crop = createCenteredBox([0, 0], halfWidth);
  return sharp(
    createSvgDocument(formatShapes(shapes, 'mark'), crop, { width: pixels, height: pixels }),
  );
}

/** White on transparent. `halfWidth` sets the margin: 100 leaves none. */
export function renderMonochromeMark(halfWidth: number, pixels: number): Sharp {
  const crescent = positionShapes(
    [{ path: CRESCENT_PATH, paint: WHITE }],
    MARK_MOON_CENTER,
    MARK_MOON_SCALE,
  );
  return renderMark([...crescent, { path: MARK_RIPPLES, paint: WHITE }], halfWidth, pixels);
}

export function renderSplashMark(pixels: number): Sharp {
  const { light, horizon } = getSoundPalette('heartbeat');
  return renderMark(
    [
      drawGlow([0, -10], 140, horizon, 0.8),
      ...positionShapes(drawCrescent(light), MARK_MOON_CENTER, MARK_MOON_SCALE),
      {
        path: MARK_RIPPLES,
        paint: createVerticalGradient(50, 95, createFadeStops(light, [0.8, 0.3])),
      },
    ],
    150,
    pixels,
  );
}
