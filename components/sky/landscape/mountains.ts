import {
  createColorStops,
  createFadeStops,
  createVerticalGradient,
  drawGlow,
  mixColors,
} from '@/components/sky/geometry/paint';
import {
  transformShapes,
  type GradientStop,
  type Paint,
  type Shape,
} from '@/components/sky/geometry/shape';
import type { Environment } from '@/components/sky/picture/blend';
import { HORIZON_Y } from '@/components/sky/picture/stage';
import type { SkyPalette } from '@/domain/skyPalette';

import { MOUNTAIN_FOOT_Y, traceDistantRange, tracePeaks, type PeakPaths } from './mountainGeometry';
import { getTerrainGeometry } from './terrainCache';
import { getLitColor, getTerrainColor } from './terrainColors';

/** Height of the mountains on the sea's horizon, relative to those around the lake. */
const SEA_HEIGHT_SCALE = 0.28;

function paintPeaks(peaks: PeakPaths[], palette: SkyPalette): Shape[] {
  const shade = mixColors(getTerrainColor(palette, 0.12), palette.horizon, 0.12);
  const haze = mixColors(palette.lowerSky, palette.horizon, 0.72);
  const bodyStops = createColorStops(shade, mixColors(shade, haze, 0.3), haze);
  const litStops = createFadeStops(getLitColor(palette, 0.3), [0.62, 0.42, 0.2, 0]);
  const snowStops = createFadeStops(getLitColor(palette, 0.75), [0.3, 0.13, 0, 0]);
  const gullyStops = createFadeStops(shade, [0.75, 0.5, 0.18, 0]);
  return peaks.flatMap(({ summitY, body, litFace, snow, gullies, spurs }) => {
    const createPaint = (stops: GradientStop[]): Paint =>
      createVerticalGradient(summitY, MOUNTAIN_FOOT_Y - 6, stops);
    const litPaint = createPaint(litStops);
    return [
      { path: body, paint: createPaint(bodyStops) },
      { path: litFace, paint: litPaint },
      { path: snow, paint: createPaint(snowStops) },
      { path: gullies, paint: createPaint(gullyStops) },
      { path: spurs, paint: litPaint, opacity: 0.4 },
    ];
  });
}

/** Two ranges that part at the valley, lit on the faces that look toward it. */
export function drawMountains({ stage, palette, isSea }: Environment): Shape[] {
  const distantColors = [0.4, 0.85].map((haze) =>
    mixColors(palette.lowerSky, palette.horizon, haze),
  );
  const shapes = [
    {
      path: getTerrainGeometry(stage, 'distantRange', (random) => traceDistantRange(random, stage)),
      paint: createVerticalGradient(335, 405, createColorStops(...distantColors)),
    },
    ...paintPeaks(
      getTerrainGeometry(stage, 'peaks', () => tracePeaks(stage)),
      palette,
    ),
    drawGlow([stage.valleyX, 408], [170, 52], getLitColor(palette, 0.15), 0.55),
  ];
  if (!isSea) return shapes;
  return transformShapes(
    shapes,
    `matrix(1 0 0 ${SEA_HEIGHT_SCALE} 0 ${HORIZON_Y * (1 - SEA_HEIGHT_SCALE)})`,
  );
}
