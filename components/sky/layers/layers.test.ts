import { STILL_CLOCK } from '@/components/sky/motion/clock';
import { computePose } from '@/components/sky/motion/pose';
import { composePicture, type Picture } from '@/components/sky/picture/composePicture';
import { drawSprite, getSpriteSeed } from '@/components/sky/picture/sprite';
import { createStage } from '@/components/sky/picture/stage';
import { composeMix, createMix, SCREEN_SIZES } from '@/components/sky/testing/fixtures';
import { SOUND_IDS } from '@/domain/sound';

function computePoses({ sprites }: Picture, seconds: number) {
  const clock = { ...STILL_CLOCK, driftSeconds: seconds, windSeconds: seconds };
  return sprites
    .filter(({ soundId }) => soundId)
    .map((sprite) => computePose(sprite.motions ?? [], clock, getSpriteSeed(sprite)));
}

function serializeFrame(picture: Picture) {
  return JSON.stringify([picture.sprites.map(drawSprite), computePoses(picture, 5)]);
}

/** Names of the functions that `value` reaches and that the UI thread could not call. */
function findNonWorklets(value: unknown): string[] {
  if (typeof value !== 'function') return [];
  if (!('__closure' in value)) return [value.name];
  return Object.values(value.__closure as object).flatMap(findNonWorklets);
}

describe.each(SOUND_IDS)('%s', (soundId) => {
  test('draws the same geometry every time', () => {
    expect(
      serializeFrame(composeMix({ [soundId]: 1 })) === serializeFrame(composeMix({ [soundId]: 1 })),
    ).toBe(true);
  });

  test('changes with intensity', () => {
    expect(
      serializeFrame(composeMix({ [soundId]: 1 }, 0)) ===
        serializeFrame(composeMix({ [soundId]: 1 }, 1)),
    ).toBe(false);
  });

  test('has finite geometry on every screen at both ends of intensity', () => {
    for (const [index, size] of SCREEN_SIZES.entries()) {
      const { sprites } = composePicture(createMix({ [soundId]: 1 }, index % 2), createStage(size));
      const invalidKeys = sprites
        .filter(
          (sprite) =>
            /NaN|Infinity|null/.test(JSON.stringify([sprite.box, drawSprite(sprite)])) ||
            sprite.box.width <= 0 ||
            sprite.box.height <= 0,
        )
        .map(({ key }) => key);

      expect(invalidKeys).toEqual([]);
    }
  });

  test('gives each sprite its own key', () => {
    const keys = composeMix({ [soundId]: 1 }, 1).sprites.map(({ key }) => key);

    expect(new Set(keys).size).toBe(keys.length);
  });

  test('moves only through worklets', () => {
    const motions = composeMix({ [soundId]: 1 }, 1).sprites.flatMap(
      (sprite) => sprite.motions ?? [],
    );

    expect(motions.flatMap(findNonWorklets)).toEqual([]);
  });

  test('never returns to an earlier frame within a minute', () => {
    const picture = composeMix({ [soundId]: 1 });
    const frames = Array.from({ length: 240 }, (_, index) =>
      JSON.stringify(computePoses(picture, index / 4), (__, value) =>
        typeof value === 'number' ? value.toFixed(2) : value,
      ),
    );

    expect(new Set(frames).size).toBe(frames.length);
  });

  test('keeps its poses bounded after a week', () => {
    for (const pose of computePoses(composeMix({ [soundId]: 1 }), 7 * 86_400)) {
      expect(Math.max(...Object.values(pose).map(Math.abs))).toBeLessThan(1000);
    }
  });
});
