import { parseHex } from 'culori/fn';
import type { Rgb } from 'culori/fn';

import { interpolate } from '@/domain/math';
import type { SkyPalette } from '@/domain/skyPalette';

import {
  ARTWORK_HEIGHT,
  ARTWORK_WIDTH,
  createWidgetShapes,
  type Polygon,
  SHORE_Y,
} from './widgetShapes';

/** Channels, opacity and `location` (a fraction of the artwork's height) range from 0 to 1. */
interface GradientStop {
  red: number;
  green: number;
  blue: number;
  opacity: number;
  location: number;
}

/** Polygons filled with one vertical gradient, which SwiftUI and SVG can both draw as given. */
export interface ArtworkLayer {
  polygons: Polygon[];
  stops: GradientStop[];
}

interface WidgetArtwork {
  width: number;
  height: number;
  /** From back to front. */
  layers: ArtworkLayer[];
}

function mixColors(start: Rgb, end: Rgb, fraction: number): Rgb {
  return {
    mode: 'rgb',
    r: interpolate(start.r, end.r, fraction),
    g: interpolate(start.g, end.g, fraction),
    b: interpolate(start.b, end.b, fraction),
  };
}

function createStop(y: number, { r, g, b }: Rgb, opacity = 1): GradientStop {
  return { red: r, green: g, blue: b, opacity, location: y / ARTWORK_HEIGHT };
}

function fillSolid(polygons: Polygon[], color: Rgb, opacity: number): ArtworkLayer {
  const stops = [0, ARTWORK_HEIGHT].map((y) => createStop(y, color, opacity));
  return { polygons, stops };
}

/** A crescent over mountains and a lake. The lake darkens downwards, behind the widget's text. */
export function createWidgetArtwork(palette: SkyPalette): WidgetArtwork {
  const [zenith, upperSky, lowerSky, horizon, light] = [
    palette.zenith,
    palette.upperSky,
    palette.lowerSky,
    palette.horizon,
    palette.light,
  ].map((hex) => parseHex(hex) as Rgb);
  const shapes = createWidgetShapes();

  const layers: ArtworkLayer[] = [
    {
      polygons: [shapes.sky],
      stops: [
        createStop(0, mixColors(zenith, upperSky, 0.6)),
        createStop(22, upperSky),
        createStop(54, lowerSky),
        createStop(88, horizon),
      ],
    },
    fillSolid(shapes.faintStars, light, 0.4),
    fillSolid(shapes.brightStars, light, 0.85),
    ...shapes.moonHalos.map((halo) => fillSolid([halo], light, 0.012)),
    fillSolid([shapes.moon], light, 1),
    {
      polygons: [shapes.farRidge],
      stops: [
        createStop(58, mixColors(lowerSky, upperSky, 0.45)),
        createStop(SHORE_Y, mixColors(lowerSky, horizon, 0.45)),
      ],
    },
    {
      polygons: shapes.moonlitFaces,
      stops: [createStop(56, light, 0.26), createStop(86, light, 0)],
    },
    {
      polygons: [shapes.nearRidge],
      stops: [createStop(76, upperSky), createStop(SHORE_Y, mixColors(upperSky, lowerSky, 0.45))],
    },
    {
      polygons: [shapes.lake],
      stops: [
        createStop(SHORE_Y, mixColors(lowerSky, horizon, 0.4)),
        createStop(SHORE_Y + 10, mixColors(upperSky, lowerSky, 0.5)),
        createStop(ARTWORK_HEIGHT, zenith),
      ],
    },
    {
      polygons: shapes.ripples,
      stops: [createStop(SHORE_Y, light, 0.55), createStop(SHORE_Y + 10, light, 0.02)],
    },
    fillSolid(shapes.pines, zenith, 1),
  ];
  return { width: ARTWORK_WIDTH, height: ARTWORK_HEIGHT, layers };
}
