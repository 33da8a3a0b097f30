import type { Box, Point, Shape } from '@/components/sky/geometry/shape';
import type { Motion } from '@/components/sky/motion/pose';
import { createRandom, type Random } from '@/dsp/primitives/random';

import type { Size, Stage } from './stage';

/** Back to front. */
export const DEPTH_SLOTS = [
  'sky',
  'stars',
  'highAtmosphere',
  'moon',
  'clouds',
  'ridges',
  'valley',
  'hills',
  'viaduct',
  'water',
  'farWater',
  'headlands',
  'nearWater',
  'glitter',
  'islands',
  'mist',
  'shore',
  'camp',
  'foreground',
  'scrim',
] as const;
export type DepthSlot = (typeof DEPTH_SLOTS)[number];

/** Bitmap pixels per screen pixel, along each axis. Soft shapes are drawn small and scaled up. */
export const RESOLUTION = { sharp: 1, fine: 0.65, soft: 0.45, blurred: 0.2 } as const;

/** Opacity gain of an object, which must not look translucent in a quiet layer. */
export const SOLID_GAIN = 5;
/** Opacity gain of the moon, flames and falling water, which look grey when translucent. */
export const LUMINOUS_GAIN = 2.3;
/** Opacity gain of clouds, swell and lamps. */
export const DENSE_GAIN = 1.5;

/** One static SVG, and the motion of the view around it. */
export interface Sprite {
  /** Unique within its layer. It seeds the geometry and the motion. */
  name: string;
  slot: DepthSlot;
  /** Position within the slot, from 0 (the default) at the back to below 1 at the front. */
  order?: number;
  /** In world units. Shapes are clipped to it. */
  box: Box;
  resolution: number;
  /** Runs when the sprite mounts, so that composing a picture is cheap. */
  draw: (random: Random) => Shape[];
  motions?: Motion[];
  /** Centre of rotation and scaling. The default is the centre of `box`. */
  pivot?: Point;
  /** Sprites that move as one share a seed name. The default is `name`. */
  seedName?: string;
  /** Multiplies the layer's opacity, up to 1. */
  opacityGain?: number;
}

/** The sprites of the landscape or of one sound. */
export interface SpriteSet {
  /** Always drawn. */
  essentials: Sprite[];
  /** Groups that are drawn while the budget lasts, most important first. */
  details: Sprite[][];
}

const SEED_MODULUS = 65_521;

export function hashName(name: string): number {
  return [...name].reduce((hash, letter) => (hash * 131 + letter.charCodeAt(0)) % SEED_MODULUS, 7);
}

export function getSpriteSeed({ name, seedName = name }: Sprite): number {
  return hashName(seedName);
}

export function drawSprite(sprite: Sprite): Shape[] {
  return sprite.draw(createRandom(getSpriteSeed(sprite)));
}

/** The layout size of the sprite's SVG, in whole points, because `Svg` truncates fractions. */
export function getLayoutSize({ box, resolution }: Sprite, stage: Stage): Size {
  return {
    width: Math.ceil(box.width * stage.scale * resolution),
    height: Math.ceil(box.height * stage.scale * resolution),
  };
}
