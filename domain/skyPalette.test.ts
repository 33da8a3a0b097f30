import { oklch } from 'culori';
import * as fc from 'fast-check';

import { blendPalette, getSoundPalette, measureColorDistance } from './skyPalette';
import { SOUND_IDS, type Layer, type SoundId } from './sound';

function createMix(volumes: Partial<Record<SoundId, number>>): Layer[] {
  return Object.entries(volumes).map(([soundId, volume]) => ({
    soundId: soundId as SoundId,
    volume,
    intensity: 0.5,
  }));
}

test.each(SOUND_IDS)('%s alone keeps its own palette at any volume', (soundId) => {
  expect(blendPalette(createMix({ [soundId]: 0.2 }))).toEqual(getSoundPalette(soundId));
});

test('a silent layer does not change the palette', () => {
  expect(blendPalette(createMix({ ocean: 0.5, fire: 0 }))).toEqual(getSoundPalette('ocean'));
});

test('a silent mix has the palette of an empty one', () => {
  expect(blendPalette(createMix({ pink: 0 }))).toEqual(blendPalette([]));
});

test('the blend is nearer to the louder sound', () => {
  const { horizon } = blendPalette(createMix({ pink: 0.9, green: 0.4 }));

  expect(measureColorDistance(horizon, getSoundPalette('pink').horizon)).toBeLessThan(
    measureColorDistance(horizon, getSoundPalette('green').horizon),
  );
});

test.each([0.3, 0.45, 0.52, 0.6, 0.8])(
  'rain at %d with fire does not cancel into grey',
  (volume) => {
    const { horizon } = blendPalette(createMix({ rain: volume, fire: 0.8 }));

    expect(oklch(horizon)!.c).toBeGreaterThan(0.04);
  },
);

test('every mix gives valid colours', () => {
  const layer = fc.record({
    soundId: fc.constantFrom(...SOUND_IDS),
    volume: fc.double({ min: 0, max: 1, noNaN: true }),
    intensity: fc.constant(0.5),
  });
  fc.assert(
    fc.property(fc.uniqueArray(layer, { selector: ({ soundId }) => soundId }), (layers) => {
      for (const color of Object.values(blendPalette(layers))) {
        expect(color).toMatch(/^#(?!000000)[0-9a-f]{6}$/);
      }
    }),
  );
});
