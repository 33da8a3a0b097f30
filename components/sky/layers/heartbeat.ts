import { createRadialGradient } from '@/components/sky/geometry/paint';
import { traceEllipse } from '@/components/sky/geometry/path';
import { generateItems } from '@/components/sky/geometry/sampling';
import {
  createCenteredBox,
  type GradientStop,
  type Point,
  type Shape,
} from '@/components/sky/geometry/shape';
import { createSway } from '@/components/sky/motion/ambientMotions';
import { createBeatRing } from '@/components/sky/motion/soundMotions';
import { createMoon, type LayerContext } from '@/components/sky/picture/blend';
import { RESOLUTION, type Sprite, type SpriteSet } from '@/components/sky/picture/sprite';
import { interpolate } from '@/domain/math';
import { getSoundPalette } from '@/domain/skyPalette';

/** Enough that a ring has faded before its sprite is reused at the quickest pulse. */
const PULSE_COUNT = 6;
const HALO_COUNT = 5;

function drawRing(center: Point, radius: number, color: string, opacity: number): Shape {
  const stops: GradientStop[] = [
    [0.55, color, 0],
    [0.82, color, 0.3],
    [0.94, color, 1],
    [1, color, 0],
  ];
  return { path: traceEllipse(center, radius), paint: createRadialGradient(stops), opacity };
}

/** Heartbeat: rings that spread from the moon with each beat. Intensity widens them. */
export function createHeartbeatLayer({ stage, moon, intensity }: LayerContext): SpriteSet {
  const { center, radius } = moon ?? createMoon('heartbeat', stage);
  const { light } = getSoundPalette('heartbeat');
  const reach = radius + interpolate(105, 150, intensity) * Math.sqrt(stage.skyScale);
  const common = {
    slot: 'moon',
    box: createCenteredBox(center, reach),
    resolution: RESOLUTION.blurred * 1.4,
  } as const;
  const halos: Sprite = {
    ...common,
    name: 'halos',
    motions: [createSway(9, { scaleX: -0.03, scaleY: 0.03 })],
    draw: () =>
      generateItems(HALO_COUNT, (fraction) =>
        drawRing(
          center,
          interpolate(radius + 20, reach, fraction ** 1.15),
          light,
          interpolate(0.085, 0.03, fraction),
        ),
      ),
  };
  const pulses = generateItems(PULSE_COUNT, (_, index): Sprite => ({
    ...common,
    name: `pulse${index}`,
    motions: [createBeatRing({ index, count: PULSE_COUNT }, radius / reach)],
    draw: () => [drawRing(center, reach, light, 0.26)],
  }));
  const ripples = generateItems(2, (_, index): Sprite => ({
    name: `ripple${index}`,
    slot: 'glitter',
    box: createCenteredBox([center[0], 526], 112, 23),
    resolution: RESOLUTION.fine,
    motions: [createBeatRing({ index: index * 3, count: PULSE_COUNT }, 0.1)],
    draw: () =>
      [1, 0.86].map((size) => ({
        path: traceEllipse([center[0], 526], 110 * size, 21 * size),
        paint: light,
        strokeWidth: 1.2,
        opacity: 0.5 * size,
      })),
  }));
  return {
    essentials: [halos, pulses[0]],
    details: [[pulses[2], pulses[4]], [pulses[1], pulses[3], pulses[5]], ripples],
  };
}
