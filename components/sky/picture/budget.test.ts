import * as fc from 'fast-check';

import { composeMix, createMix, SCREEN_SIZES } from '@/components/sky/testing/fixtures';
import { SOUND_IDS, type Layer } from '@/domain/sound';

import { measureCost } from './budget';
import { composePicture } from './composePicture';
import { createStage } from './stage';

/** Two pictures are mounted during a crossfade. */
const MAX_PICTURE_COUNT = 2;

describe.each(SCREEN_SIZES)('at $width × $height', (size) => {
  const stage = createStage(size);
  const measureMix = (layers: Layer[]) => measureCost(composePicture(layers, stage).sprites, stage);

  test('one sound has at most 40 animated views and 5 screens of SVG', () => {
    for (const soundId of SOUND_IDS) {
      const cost = measureMix(createMix({ [soundId]: 1 }, 1));

      expect(cost.animatedViewCount).toBeLessThanOrEqual(40);
      expect(cost.svgScreens).toBeLessThanOrEqual(5);
    }
  });

  test('any mix has at most 100 animated views and 10 screens of SVG, even in a crossfade', () => {
    const level = fc.integer({ min: 0, max: 10 }).map((step) => step / 10);
    const layer = fc.record({
      soundId: fc.constantFrom(...SOUND_IDS),
      volume: level,
      intensity: level,
    });
    const allSounds = SOUND_IDS.map((soundId) => ({ soundId, volume: 1, intensity: 1 }));
    fc.assert(
      fc.property(
        fc.uniqueArray(layer, {
          selector: ({ soundId }) => soundId,
          size: 'medium',
          maxLength: 16,
        }),
        (layers) => {
          const cost = measureMix(layers);

          expect(cost.animatedViewCount * MAX_PICTURE_COUNT).toBeLessThanOrEqual(100);
          expect(cost.svgScreens * MAX_PICTURE_COUNT).toBeLessThanOrEqual(10);
        },
      ),
      { examples: [[allSounds]] },
    );
  });
});

test('a layer sheds detail when it is the quietest', () => {
  const countRainSprites = (volume: number) =>
    composeMix({ rain: volume, wind: 0.5, fire: 0.5, crickets: 0.5 }).sprites.filter(
      ({ soundId }) => soundId === 'rain',
    ).length;

  expect(countRainSprites(0.1)).toBeLessThan(countRainSprites(1) / 2);
});

test('all 16 layers appear in a mix of all 16', () => {
  const { sprites } = composeMix(Object.fromEntries(SOUND_IDS.map((soundId) => [soundId, 1])));

  expect(sprites.map(({ soundId }) => soundId)).toEqual(expect.arrayContaining([...SOUND_IDS]));
});
