import { getBoxCenter } from '@/components/sky/geometry/shape';
import type { Pose } from '@/components/sky/motion/pose';

import { getLayoutSize, type Sprite } from './sprite';
import type { Size, Stage } from './stage';

/** Places a sprite's view, which may be smaller than the sprite, on the stage. In points. */
interface SpriteLayout {
  /** The view's frame, centred on the sprite. */
  frame: Size & { left: number; top: number };
  /** The pivot relative to the centre of the frame. */
  pivotX: number;
  pivotY: number;
  /** Enlarges the view to the sprite's size. */
  upscaleX: number;
  upscaleY: number;
  pointsPerUnit: number;
}

type Transform =
  | { translateX: number }
  | { translateY: number }
  | { rotate: string }
  | { scaleX: number }
  | { scaleY: number };

export function computeSpriteLayout(sprite: Sprite, stage: Stage): SpriteLayout {
  const { scale } = stage;
  const { width, height } = getLayoutSize(sprite, stage);
  const [centerX, centerY] = getBoxCenter(sprite.box);
  const [pivotX, pivotY] = sprite.pivot ?? [centerX, centerY];
  return {
    frame: {
      left: (centerX - stage.left) * scale - width / 2,
      top: (centerY - stage.top) * scale - height / 2,
      width,
      height,
    },
    pivotX: (pivotX - centerX) * scale,
    pivotY: (pivotY - centerY) * scale,
    upscaleX: (sprite.box.width * scale) / width,
    upscaleY: (sprite.box.height * scale) / height,
    pointsPerUnit: scale,
  };
}

/** There is no skew, because Android drops it from a view's transform. */
export function getPoseStyle(
  layout: SpriteLayout,
  pose: Pose,
  layerOpacity: number,
): { opacity: number; transform: Transform[] } {
  'worklet';
  const { pivotX, pivotY, pointsPerUnit } = layout;
  const angle = (pose.rotationDegrees * Math.PI) / 180;
  // A view transforms about its centre, so the pivot's displacement is translated back.
  const scaledX = pivotX * pose.scaleX;
  const scaledY = pivotY * pose.scaleY;
  const correctionX = pivotX - (scaledX * Math.cos(angle) - scaledY * Math.sin(angle));
  const correctionY = pivotY - (scaledX * Math.sin(angle) + scaledY * Math.cos(angle));
  return {
    opacity: pose.opacity * layerOpacity,
    transform: [
      { translateX: pose.x * pointsPerUnit + correctionX },
      { translateY: pose.y * pointsPerUnit + correctionY },
      { rotate: `${pose.rotationDegrees.toFixed(3)}deg` },
      { scaleX: pose.scaleX * layout.upscaleX },
      { scaleY: pose.scaleY * layout.upscaleY },
    ],
  };
}
