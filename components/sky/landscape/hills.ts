import {
  createColorStops,
  createVerticalGradient,
  drawGlow,
  mixColors,
} from '@/components/sky/geometry/paint';
import {
  formatPoint,
  joinPaths,
  tracePolygon,
  tracePolyline,
  traceRectangle,
  traceSilhouette,
} from '@/components/sky/geometry/path';
import { createNoise, createProfile, sampleProfile } from '@/components/sky/geometry/sampling';
import { createBox, type Point, type Shape } from '@/components/sky/geometry/shape';
import { traceTreeLine } from '@/components/sky/geometry/vegetation';
import type { Environment } from '@/components/sky/picture/blend';
import { HORIZON_Y, type Stage } from '@/components/sky/picture/stage';
import type { Random } from '@/dsp/primitives/random';

import { getTerrainGeometry } from './terrainCache';
import { getLitColor, getTerrainColor } from './terrainColors';

export const HILLS_TOP_Y = 346;
export const VIADUCT_DECK_Y = 410;
const ARCH_SPAN = 24;
const PIER_WIDTH = 4.6;
const SPRINGING_Y = 426;

interface Ridge {
  /** The crest, with x relative to the valley. */
  knots: Point[];
  treeHeight: number;
  haze: number;
}

/** Back to front. */
const RIDGES: Ridge[] = [
  {
    knots: [
      [-900, 372],
      [-620, 392],
      [-400, 368],
      [-290, 380],
      [-185, 362],
      [-90, 384],
      [0, 403],
      [70, 390],
      [165, 368],
      [300, 384],
      [480, 366],
    ],
    treeHeight: 5.5,
    haze: 0.3,
  },
  {
    knots: [
      [-900, 402],
      [-640, 388],
      [-420, 408],
      [-230, 384],
      [-120, 402],
      [-10, 444],
      [30, 446],
      [120, 408],
      [260, 392],
      [480, 404],
    ],
    treeHeight: 7.5,
    haze: 0.14,
  },
];

/** The viaduct runs from behind the cliff into the hill. */
export function getViaductRange(stage: Stage): readonly [left: number, right: number] {
  return [stage.cliffX - 30, stage.hillX + 62];
}

function drawViaduct({ stage, palette }: Environment): Shape[] {
  const [left, right] = getViaductRange(stage);
  const archCount = Math.ceil((right - left) / ARCH_SPAN);
  const radius = (ARCH_SPAN - PIER_WIDTH) / 2;
  const end = left + archCount * ARCH_SPAN;
  const baseY = HORIZON_Y + 1;
  const openings = joinPaths(archCount, (_, index) => {
    const x = end - index * ARCH_SPAN - PIER_WIDTH / 2;
    const arch = `A${formatPoint([radius, radius])} 0 0 0 ${formatPoint([x - 2 * radius, SPRINGING_Y])}`;
    const rise = `L${formatPoint([x - 0.8, baseY])}L${formatPoint([x, SPRINGING_Y])}`;
    return `${rise}${arch}L${formatPoint([x - 2 * radius + 0.8, baseY])}`;
  });
  const outline = tracePolyline([
    [left, baseY],
    [left, VIADUCT_DECK_Y],
    [end, VIADUCT_DECK_Y],
    [end, baseY],
  ]);
  const tracePiers = (tracePier: (x: number) => string): string =>
    joinPaths(archCount, (_, index) => tracePier(left + index * ARCH_SPAN));
  const stone = getTerrainColor(palette, 0.42);
  const paint = createVerticalGradient(
    VIADUCT_DECK_Y,
    HORIZON_Y,
    createColorStops(stone, mixColors(stone, palette.horizon, 0.24)),
  );
  const lit = getLitColor(palette, 0.3);
  return [
    { path: `${outline}${openings}Z`, paint },
    {
      path: tracePiers((x) =>
        traceRectangle(createBox(x - 3.2, SPRINGING_Y, x + 3.2, SPRINGING_Y + 1.4)),
      ),
      paint,
    },
    {
      path: tracePiers((x) =>
        tracePolygon([
          [x + 0.9, SPRINGING_Y + 1.4],
          [x + 2.3, SPRINGING_Y + 1.4],
          [x + 3, baseY],
          [x + 1.3, baseY],
        ]),
      ),
      paint: lit,
      opacity: 0.2,
    },
    {
      path: traceRectangle(createBox(left, VIADUCT_DECK_Y, end, VIADUCT_DECK_Y + 0.7)),
      paint: lit,
      opacity: 0.5,
    },
    {
      path: traceRectangle(createBox(left, VIADUCT_DECK_Y + 3, end, VIADUCT_DECK_Y + 3.5)),
      paint: lit,
      opacity: 0.16,
    },
  ];
}

function traceRidge(random: Random, { knots, treeHeight }: Ridge, stage: Stage): string {
  const range = [stage.left - 10, stage.right + 10] as const;
  const getBaseY = createProfile(knots);
  const getRelief = createNoise(random, 26);
  const getY = (x: number): number =>
    getBaseY(x - stage.valleyX) + 2.2 * getRelief(x - stage.valleyX);
  const ground = traceSilhouette(sampleProfile(...range, 8, getY), HORIZON_Y + 4);
  return ground + traceTreeLine(random, range, getY, treeHeight * stage.ridgeStretch);
}

/** The forested ridges across the lake, and the viaduct in front of them. */
export function drawHills(environment: Environment): Shape[] {
  const { stage, palette } = environment;
  const ridges = RIDGES.flatMap((ridge, index): Shape[] => {
    const crest = mixColors(
      getTerrainColor(palette, 0.2 + index * 0.12),
      palette.horizon,
      ridge.haze * 0.5,
    );
    const stops = createColorStops(crest, mixColors(crest, palette.horizon, ridge.haze + 0.3));
    return [
      {
        path: getTerrainGeometry(stage, `ridge${index}`, (random) =>
          traceRidge(random, ridge, stage),
        ),
        paint: createVerticalGradient(372 + index * 22, HORIZON_Y, stops),
      },
      drawGlow([stage.valleyX, 440], [130, 36], getLitColor(palette, 0.2), 0.55 - index * 0.3),
    ];
  });
  return [...ridges, ...drawViaduct(environment)];
}
