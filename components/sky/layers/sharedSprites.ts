import {
  drawCloudBank,
  drawFog,
  drawStratus,
  type CloudColors,
} from '@/components/sky/geometry/clouds';
import { drawGlow } from '@/components/sky/geometry/paint';
import { createCenteredBox, type Box, type Point } from '@/components/sky/geometry/shape';
import { drawSparkle } from '@/components/sky/geometry/stars';
import { createShimmer, createSway } from '@/components/sky/motion/ambientMotions';
import {
  DENSE_GAIN,
  RESOLUTION,
  type DepthSlot,
  type Sprite,
} from '@/components/sky/picture/sprite';
import { getSkyY, getStageX, type Stage } from '@/components/sky/picture/stage';

/** A position as a fraction of the stage's width and a height in the reference phone's sky. */
export type SkyPosition = readonly [widthFraction: number, referenceY: number];

export function getSkyPoint(stage: Stage, [widthFraction, referenceY]: SkyPosition): Point {
  return [getStageX(stage, widthFraction), getSkyY(stage, referenceY)];
}

export function createGlowSprite(
  name: string,
  slot: DepthSlot,
  center: Point,
  radius: Point,
  color: string,
  opacity: number,
): Sprite {
  return {
    name,
    slot,
    box: createCenteredBox(center, ...radius),
    resolution: RESOLUTION.blurred,
    draw: () => [drawGlow(center, radius, color, opacity)],
  };
}

export function createBrightStar(
  name: string,
  center: Point,
  radius: number,
  color: string,
): Sprite {
  return {
    name,
    slot: 'highAtmosphere',
    order: 0.8,
    box: createCenteredBox(center, radius),
    resolution: RESOLUTION.sharp,
    motions: [createShimmer(6, 0.45), createSway(5, { scaleX: -0.18, scaleY: 0.18 })],
    draw: () => drawSparkle(center, radius, color),
  };
}

export function createStratus(
  name: string,
  center: Point,
  radius: Point,
  color: string,
  opacity: number,
): Sprite {
  const box = createCenteredBox(center, ...radius);
  return {
    name,
    slot: 'clouds',
    box,
    resolution: RESOLUTION.fine,
    motions: [createSway(130, { x: 38 })],
    draw: (random) => drawStratus(random, box, color, opacity),
  };
}

export function createCloudBank(
  name: string,
  box: Box,
  colors: CloudColors,
  drift: number,
): Sprite {
  return {
    name,
    slot: 'clouds',
    box,
    resolution: RESOLUTION.soft,
    opacityGain: DENSE_GAIN,
    motions: [createSway(75, { x: drift, y: 2 })],
    draw: (random) => drawCloudBank(random, box, colors),
  };
}

export function createFogBank(
  name: string,
  slot: DepthSlot,
  box: Box,
  color: string,
  opacity: number,
): Sprite {
  return {
    name,
    slot,
    box,
    resolution: RESOLUTION.blurred,
    motions: [createSway(62, { x: 52, scaleY: 0.15 }), createShimmer(23, 0.7)],
    draw: (random) => drawFog(random, box, color, opacity),
  };
}

/** Makes each sprite a group of details by itself. */
export function splitIntoGroups(sprites: Sprite[]): Sprite[][] {
  return sprites.map((sprite) => [sprite]);
}
