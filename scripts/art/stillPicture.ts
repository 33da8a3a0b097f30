import sharp, { type Sharp } from 'sharp';

import type { Box } from '@/components/sky/geometry/shape';
import { STILL_CLOCK, type SkyClock } from '@/components/sky/motion/clock';
import type { Picture, PictureSprite } from '@/components/sky/picture/composePicture';

import { createSvgDocument, formatSprite } from './renderSvg';

/** The instant that images show: a wave breaks, lightning peaks and a gust is rising. */
const PORTRAIT_CLOCK: SkyClock = {
  ...STILL_CLOCK,
  waveLevel: 0.9,
  gustLevel: 0.3,
  cues: [
    {
      kind: 'thunder',
      index: 0,
      onsetSeconds: 0.15,
      attackSeconds: 1,
      durationSeconds: 10,
      strength: 0.9,
    },
    {
      kind: 'wave',
      index: 0,
      onsetSeconds: -3,
      attackSeconds: 3,
      durationSeconds: 9,
      strength: 0.7,
    },
  ],
};

interface RenderOptions {
  crop: Box;
  widthPixels: number;
  /** The default is every sprite except the scrims. */
  sprites?: PictureSprite[];
  /** SVG to draw over the sprites. */
  overlay?: string;
}

export function renderPicture(
  picture: Picture,
  { crop, widthPixels, sprites, overlay = '' }: RenderOptions,
): Sharp {
  const content = (sprites ?? picture.sprites.filter(({ slot }) => slot !== 'scrim'))
    .map((sprite) => formatSprite(sprite, picture, PORTRAIT_CLOCK))
    .join('');
  const size = { width: widthPixels, height: Math.round((widthPixels * crop.height) / crop.width) };
  return sharp(createSvgDocument(content + overlay, crop, size));
}
