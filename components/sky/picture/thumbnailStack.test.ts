import { THUMBNAILS } from '@/assets/thumbnails';
import { createMix } from '@/components/sky/testing/fixtures';
import { SCENES } from '@/data/catalog';
import { APP_ICON_IDS } from '@/domain/appIcon';
import { SOUND_IDS } from '@/domain/sound';

import { stackThumbnailImages } from './thumbnailStack';

test('every sound, scene and icon has a rendered thumbnail', () => {
  const expectedNames = [
    ...SOUND_IDS.map((id) => `sound-${id}`),
    ...SCENES.map(({ id }) => `scene-${id}`),
    ...APP_ICON_IDS.map((id) => `icon-${id}`),
  ];

  expect(Object.keys(THUMBNAILS)).toEqual(expect.arrayContaining(expectedNames));
});

test.each(SOUND_IDS)('a mix of %s stacks its features from rendered images', (soundId) => {
  const names = stackThumbnailImages(createMix({ [soundId]: 1 })).map(
    ({ kind }) => `${kind}-${soundId}`,
  );

  expect(names).toContain(`features-${soundId}`);
  expect(Object.keys(THUMBNAILS)).toEqual(expect.arrayContaining(names));
});

test('two equal layers share the backdrop equally', () => {
  const backdrops = stackThumbnailImages(createMix({ pink: 0.5, green: 0.5 })).filter(
    ({ kind }) => kind === 'backdrop',
  );

  expect(backdrops.map(({ opacity }) => opacity)).toEqual([1, 0.5]);
});

test('a mix of all 16 sounds stacks at most 7 images', () => {
  const layers = SOUND_IDS.map((soundId) => ({ soundId, volume: 1, intensity: 1 }));

  expect(stackThumbnailImages(layers).length).toBeLessThanOrEqual(7);
});

test('a silent mix shows an opaque backdrop and nothing else', () => {
  expect(stackThumbnailImages(createMix({ fire: 0 }))).toMatchObject([
    { kind: 'backdrop', opacity: 1 },
  ]);
});
