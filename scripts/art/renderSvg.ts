import { getBoxCenter, type Box, type Shape } from '@/components/sky/geometry/shape';
import { convertToSvgAttributes } from '@/components/sky/geometry/svgAttributes';
import type { SkyClock } from '@/components/sky/motion/clock';
import { computePose } from '@/components/sky/motion/pose';
import {
  getSpriteOpacity,
  type Picture,
  type PictureSprite,
} from '@/components/sky/picture/composePicture';
import { drawSprite, getSpriteSeed } from '@/components/sky/picture/sprite';
import type { Size } from '@/components/sky/picture/stage';

const KEBAB_CASE_ATTRIBUTE = /^(fill|stroke|stop)[A-Z]/;

function formatElement(tag: string, attributes: object, content = ''): string {
  const formatted = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => {
      const svgName = KEBAB_CASE_ATTRIBUTE.test(name)
        ? name.replace(/[A-Z]/, (letter) => `-${letter.toLowerCase()}`)
        : name;
      return `${svgName}="${value}"`;
    });
  return `<${tag} ${formatted.join(' ')}>${content}</${tag}>`;
}

function formatViewBox({ x, y, width, height }: Box): string {
  return `${x} ${y} ${width} ${height}`;
}

export function formatShapes(shapes: Shape[], idPrefix: string): string {
  const { gradients, paths } = convertToSvgAttributes(shapes, idPrefix);
  const definitions = gradients.map(({ kind, attributes, stops }) =>
    formatElement(
      `${kind}Gradient`,
      attributes,
      stops.map((stop) => formatElement('stop', stop)).join(''),
    ),
  );
  return [...definitions, ...paths.map((path) => formatElement('path', path))].join('');
}

/** A sprite as the app shows it at `clock`: clipped to its box, posed and blended. */
export function formatSprite(sprite: PictureSprite, picture: Picture, clock: SkyClock): string {
  const pose = computePose(sprite.motions ?? [], clock, getSpriteSeed(sprite));
  const [pivotX, pivotY] = sprite.pivot ?? getBoxCenter(sprite.box);
  const transform = [
    `translate(${pose.x + pivotX} ${pose.y + pivotY})`,
    `rotate(${pose.rotationDegrees})`,
    `scale(${pose.scaleX} ${pose.scaleY})`,
    `translate(${-pivotX} ${-pivotY})`,
  ].join(' ');
  const content = formatShapes(drawSprite(sprite), sprite.key);
  return formatElement(
    'g',
    { transform, opacity: pose.opacity * getSpriteOpacity(sprite, picture.layers) },
    formatElement('svg', { ...sprite.box, viewBox: formatViewBox(sprite.box) }, content),
  );
}

/** An SVG document that shows `crop` of the world at `size` pixels. */
export function createSvgDocument(content: string, crop: Box, size: Size): Buffer {
  const attributes = { xmlns: 'http://www.w3.org/2000/svg', ...size, viewBox: formatViewBox(crop) };
  return Buffer.from(formatElement('svg', attributes, content));
}
