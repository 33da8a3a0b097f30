import type { SkyClock } from './clock';

/** A sprite's offset in world units, its rotation and scale about its pivot, and its opacity. */
export interface Pose {
  x: number;
  y: number;
  rotationDegrees: number;
  scaleX: number;
  scaleY: number;
  opacity: number;
}

/** A worklet that adds its effect to `pose`. `seed` is a small integer that varies by sprite. */
export type Motion = (pose: Pose, clock: SkyClock, seed: number) => void;

export function computePose(motions: readonly Motion[], clock: SkyClock, seed: number): Pose {
  'worklet';
  const pose = { x: 0, y: 0, rotationDegrees: 0, scaleX: 1, scaleY: 1, opacity: 1 };
  for (const applyMotion of motions) applyMotion(pose, clock, seed);
  return pose;
}
