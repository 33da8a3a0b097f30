import { STILL_CLOCK } from '@/components/sky/motion/clock';
import { computePose } from '@/components/sky/motion/pose';
import { PHONE } from '@/components/sky/testing/fixtures';

import type { Sprite } from './sprite';
import { computeSpriteLayout, getPoseStyle } from './spriteLayout';
import { createStage } from './stage';

const STAGE = createStage(PHONE);
const REST_POSE = computePose([], STILL_CLOCK, 0);
const SPRITE: Sprite = {
  name: 'test',
  slot: 'sky',
  box: { x: 0, y: 0, width: 100, height: 40 },
  resolution: 0.25,
  pivot: [50, 40],
  draw: () => [],
};

test('a low-resolution sprite is laid out small and scaled up to its box', () => {
  const layout = computeSpriteLayout(SPRITE, STAGE);

  expect(layout.frame.width).toBe(25);
  expect(getPoseStyle(layout, REST_POSE, 1).transform).toContainEqual({
    scaleX: (100 * STAGE.scale) / 25,
  });
});

test('a quarter turn about the bottom edge swings the centre to the right of the pivot', () => {
  const layout = computeSpriteLayout(SPRITE, STAGE);

  const { transform } = getPoseStyle(layout, { ...REST_POSE, rotationDegrees: 90 }, 1);

  const offset = expect.closeTo(20 * STAGE.scale);
  expect(transform.slice(0, 2)).toEqual([{ translateX: offset }, { translateY: offset }]);
});
