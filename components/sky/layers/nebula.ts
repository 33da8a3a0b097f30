import { drawGlow, mixColors } from '@/components/sky/geometry/paint';
import { createNoise, drawBellValue, generateItems } from '@/components/sky/geometry/sampling';
import {
  createCenteredBox,
  type Box,
  type Point,
  type Shape,
} from '@/components/sky/geometry/shape';
import { drawStars } from '@/components/sky/geometry/stars';
import { createShimmer, createSway } from '@/components/sky/motion/ambientMotions';
import type { LayerContext } from '@/components/sky/picture/blend';
import { RESOLUTION, type Sprite, type SpriteSet } from '@/components/sky/picture/sprite';
import { createSkyBand, getSkyY, REFERENCE_WIDTH } from '@/components/sky/picture/stage';
import { interpolate } from '@/domain/math';
import type { Random } from '@/dsp/primitives/random';

import { createBrightStar, createGlowSprite, splitIntoGroups } from './sharedSprites';

const ROSE = '#f0629c';
const VIOLET = '#7d4fe0';
const PEACH = '#ffc2b0';
const STAR_PINK = '#ffe9f0';
const TILT_DEGREES = -24;

/** Offsets from the nebula's centre, in radii, and each star's size. */
const BRIGHT_STARS = [
  [0.02, -0.05, 19],
  [-0.5, -0.42, 13],
  [0.58, 0.26, 12],
  [0.2, -0.24, 10],
  [-0.36, 0.34, 9],
];

interface Nebula {
  box: Box;
  extent: number;
  /** Maps offsets along and across the tilted axis, in radii, to the world. */
  getPoint: (along: number, across: number) => Point;
}

function createNebula({ stage, intensity }: LayerContext): Nebula {
  const extent = interpolate(0.85, 1.35, intensity) * (stage.width / REFERENCE_WIDTH) ** 0.15;
  const [x, y] = [stage.valleyX - 24, getSkyY(stage, 228)];
  const radiusX = 175 * extent * (stage.width / REFERENCE_WIDTH) ** 0.2;
  const radiusY = 95 * extent * stage.skyScale;
  return {
    extent,
    box: createCenteredBox([x, y], radiusX + 110, radiusY * 1.5 + 70),
    getPoint: (along, across) => [x + along * radiusX, y + (across - along * 0.55) * radiusY],
  };
}

function drawGas(random: Random, { getPoint, extent }: Nebula): Shape[] {
  const drawLobe = (
    along: number,
    across: number,
    radius: number,
    color: string,
    opacity: number,
  ): Shape =>
    drawGlow(
      getPoint(along, across),
      [radius * extent * 1.4, radius * extent],
      color,
      opacity,
      TILT_DEGREES,
    );
  return [
    drawLobe(0, 0, 160, ROSE, 0.45),
    drawLobe(-0.55, -0.65, 80, VIOLET, 0.55),
    drawLobe(0.7, 0.5, 85, VIOLET, 0.35),
    drawLobe(0.55, -0.2, 70, ROSE, 0.4),
    drawLobe(-0.5, 0.2, 64, ROSE, 0.35),
    ...generateItems(22, () =>
      drawLobe(
        drawBellValue(random) * 1.1,
        drawBellValue(random),
        random.drawUniform(14, 36),
        ROSE,
        0.3,
      ),
    ),
    drawLobe(0.02, -0.05, 62, PEACH, 0.6),
  ];
}

/** Chains of small glows along meandering lines: dark dust with a bright ionised rim. */
function drawFilaments(
  random: Random,
  { getPoint, extent }: Nebula,
  offsets: number[],
  dust: string,
): Shape[] {
  return offsets.flatMap((offset) => {
    const getMeander = createNoise(random, 0.24);
    const start = random.drawUniform(-0.95, -0.3);
    return generateItems(15, (fraction) => {
      const along = start + fraction * 1.25;
      const [x, y] = getPoint(along, offset + 0.2 * getMeander(along));
      const size = random.drawUniform(6, 15) * extent;
      const strength = Math.sin(Math.PI * (0.1 + 0.8 * fraction));
      const rotation = TILT_DEGREES + random.drawUniform(-30, 30);
      return [
        drawGlow(
          [x, y - Math.sign(offset) * size * 0.7],
          [size * 2.2, size * 0.8],
          PEACH,
          0.24 * strength,
          rotation,
        ),
        drawGlow([x, y], [size * 2.2, size], dust, 0.42 * strength, rotation),
      ];
    }).flat();
  });
}

/** Pink noise: a rose nebula. Intensity widens it. */
export function createNebulaLayer(context: LayerContext): SpriteSet {
  const { stage, palette } = context;
  const nebula = createNebula(context);
  const common = { slot: 'highAtmosphere', box: nebula.box } as const;
  const dust = mixColors(palette.upperSky, '#3a1240', 0.6);
  const filaments = [
    [0.3, -0.5],
    [0.68, -0.2],
  ].map((offsets, index): Sprite => ({
    ...common,
    name: `filaments${index}`,
    resolution: RESOLUTION.blurred * 1.3,
    motions: [createSway(50, { x: 12, y: 5 }), createShimmer(27, 0.65)],
    draw: (random) => drawFilaments(random, nebula, offsets, dust),
  }));
  const cluster: Sprite = {
    name: 'cluster',
    slot: 'highAtmosphere',
    order: 0.5,
    box: createSkyBand(stage, 380),
    resolution: RESOLUTION.fine,
    draw: (random) =>
      drawStars(
        700 * nebula.extent,
        STAR_PINK,
        () => nebula.getPoint(1.5 * drawBellValue(random), 1.4 * drawBellValue(random)),
        0.85,
      ),
  };
  const stars = BRIGHT_STARS.map(([along, across, radius], index) =>
    createBrightStar(
      `star${index}`,
      nebula.getPoint(along, across + along * 0.55),
      radius,
      STAR_PINK,
    ),
  );
  return {
    essentials: [
      {
        ...common,
        name: 'gas',
        resolution: RESOLUTION.blurred,
        motions: [createSway(56, { x: 9, y: 4, scaleY: 0.05 })],
        draw: (random) => drawGas(random, nebula),
      },
    ],
    details: splitIntoGroups([
      filaments[0],
      stars[0],
      cluster,
      filaments[1],
      createGlowSprite('reflection', 'glitter', [stage.valleyX - 14, 526], [140, 44], ROSE, 0.3),
      ...stars.slice(1),
    ]),
  };
}
