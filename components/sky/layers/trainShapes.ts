import {
  createFadeStops,
  createLinearGradient,
  createShapeGradient,
  drawGlow,
  LAMP_AMBER,
  WHITE,
} from '@/components/sky/geometry/paint';
import {
  joinPaths,
  traceEllipse,
  traceLevelLens,
  tracePolygon,
  traceRectangle,
} from '@/components/sky/geometry/path';
import { drawBellValue, generateItems } from '@/components/sky/geometry/sampling';
import { createBox, type Point, type Shape } from '@/components/sky/geometry/shape';
import { getLitColor, getTerrainColor } from '@/components/sky/landscape/terrainColors';
import type { SkyPalette } from '@/domain/skyPalette';
import type { Random } from '@/dsp/primitives/random';

// The train faces right. The origin is on the rails, under the front of the locomotive.

const CARRIAGE_COUNT = 5;
const CARRIAGE_PITCH = 25;
const LOCOMOTIVE_LENGTH = 36;
const WINDOWS_PER_CARRIAGE = 5;

export const TRAIN_LENGTH = LOCOMOTIVE_LENGTH + CARRIAGE_COUNT * CARRIAGE_PITCH;
export const BEAM_LENGTH = 56;
export const FUNNEL: Point = [-5, -13];

/** Boiler, funnel, dome, cab and tender. */
const LOCOMOTIVE =
  'M1 -1L-1 -4V-7.6Q-1 -9 -3.6 -9L-3.2 -13H-6.6L-6.2 -9H-10Q-11.5 -12.4 -13 -9H-17V-11.4H-16V-12.4H-25V-11.4H-24V-4H-25.4V-8L-29 -9.4L-35 -8V-1Z';

function getCarriageX(index: number): number {
  return -LOCOMOTIVE_LENGTH - (index + 1) * CARRIAGE_PITCH + 1;
}

function traceWindows(height: number): string {
  return joinPaths(CARRIAGE_COUNT, (_, carriage) =>
    joinPaths(WINDOWS_PER_CARRIAGE, (__, index) =>
      traceRectangle({ x: getCarriageX(carriage) + 2.2 + index * 4.1, y: -8, width: 2.7, height }),
    ),
  );
}

export function drawTrainBody(palette: SkyPalette): Shape[] {
  const traceCarriages = (trace: (x: number) => string): string =>
    joinPaths(CARRIAGE_COUNT, (_, index) => trace(getCarriageX(index)));
  const paint = getTerrainColor(palette, 0.8);
  const wheels = traceCarriages((x) =>
    [3, 6, 17.5, 20.5].map((offset) => traceEllipse([x + offset, -1.1], 1.2)).join(''),
  );
  return [
    {
      path: traceCarriages(
        (x) => `M${x} -2V-9.4q0 -1.6 2.5 -1.6h18.5q2.5 0 2.5 1.6V-7H${x + CARRIAGE_PITCH}V-2Z`,
      ),
      paint,
    },
    { path: LOCOMOTIVE, paint },
    {
      path: wheels + [-7, -12, -17, -28, -32].map((x) => traceEllipse([x, -1.8], 1.9)).join(''),
      paint,
    },
    {
      path: traceCarriages((x) => `M${x + 2} -10.9h19.5`) + 'M-16.6 -9H-7',
      paint: getLitColor(palette, 0.4),
      strokeWidth: 0.5,
      opacity: 0.6,
    },
  ];
}

export function drawTrainLights(): Shape[] {
  const lamp: Point = [-0.5, -6];
  const beamPaint = createLinearGradient(
    lamp,
    [BEAM_LENGTH, -6],
    createFadeStops('#ffe9bd', [0.4, 0.12, 0]),
  );
  return [
    ...generateItems(CARRIAGE_COUNT, (_, index) =>
      drawGlow([getCarriageX(index) + 12, -6], [24, 12], '#ff9f40', 0.3),
    ),
    {
      path: traceWindows(3.3) + traceRectangle(createBox(-22.4, -10.2, -18.8, -7.2)),
      paint: '#ffd88f',
    },
    ...[7, 4].map((spread) => ({
      path: tracePolygon([lamp, [BEAM_LENGTH, -6 - spread], [BEAM_LENGTH, -6 + spread]]),
      paint: beamPaint,
    })),
    drawGlow(lamp, 11, LAMP_AMBER, 0.8),
    drawGlow(lamp, 3.5, WHITE, 1),
    drawGlow([1 - TRAIN_LENGTH, -5], 3.5, '#ff4a3a', 0.9),
  ];
}

/** The windows' light, smeared downward and broken by ripples. */
export function drawTrainReflection(random: Random): Shape[] {
  const glints = joinPaths(90, () =>
    traceLevelLens(
      [
        random.drawUniform(4 - TRAIN_LENGTH, -LOCOMOTIVE_LENGTH),
        -5 + 11 * Math.abs(drawBellValue(random)),
      ],
      random.drawUniform(2, 8),
      0.7,
    ),
  );
  return [
    drawGlow([-LOCOMOTIVE_LENGTH - 62, -4], [84, 11], '#ff9f40', 0.26),
    { path: traceWindows(5), paint: createShapeGradient(createFadeStops(LAMP_AMBER, [0.6, 0.25])) },
    { path: glints, paint: LAMP_AMBER, opacity: 0.5 },
    drawGlow([0, -4], [9, 8], LAMP_AMBER, 0.55),
  ];
}

/** A plume that streams back from the funnel and thins out. */
export function drawSteam(random: Random, color: string): Shape[] {
  return generateItems(20, (fraction) => {
    const distance = fraction ** 1.5;
    const radius = (3.5 + 17 * distance) * random.drawUniform(0.8, 1.2);
    const center: Point = [
      FUNNEL[0] - 125 * distance,
      FUNNEL[1] - 2 - 30 * distance ** 0.55 + radius * random.drawUniform(-0.35, 0.35),
    ];
    return drawGlow(center, [radius * 1.45, radius], color, 0.55 * (1 - 0.8 * fraction));
  });
}
