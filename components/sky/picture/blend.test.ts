import { composeMix, createMix } from '@/components/sky/testing/fixtures';
import { blendPalette } from '@/domain/skyPalette';

import { chooseMoonSound, getLayerOpacity, getSkyTint, getSlotOpacity } from './blend';
import { getSpriteOpacity, type Picture } from './composePicture';

function getOpacity(picture: Picture, spriteKey: string) {
  const sprite = picture.sprites.find(({ key }) => key === spriteKey);
  return sprite && getSpriteOpacity(sprite, picture.layers);
}

test("a layer's opacity is its volume share relative to the largest", () => {
  const layers = createMix({ rain: 0.8, fire: 0.4, wind: 0.2 });

  expect(layers.map(({ soundId }) => getLayerOpacity(layers, soundId))).toEqual([1, 0.5, 0.25]);
});

test('a quiet layer keeps its objects solid while its light fades', () => {
  const picture = composeMix({ white: 1, fire: 0.2 });

  expect(getOpacity(picture, 'fire-tent')).toBe(1);
  expect(getOpacity(picture, 'fire-embers0')).toBeCloseTo(0.2);
});

test('all volumes at zero shows the bare landscape', () => {
  const listVisibleKeys = ({ sprites, layers }: Picture) =>
    sprites.filter((sprite) => getSpriteOpacity(sprite, layers) > 0).map(({ key }) => key);

  expect(listVisibleKeys(composeMix({ ocean: 0, fire: 0 }))).toEqual(
    listVisibleKeys(composeMix({})),
  );
});

test.each([
  [{ ocean: 1, gray: 1, brown: 0.1 }, 'brown'],
  [{ stream: 1, heartbeat: 0.5 }, 'heartbeat'],
  [{ stream: 1 }, 'stream'],
  [{ stream: 1, green: 0.5 }, undefined],
  [{ ocean: 1, thunder: 0.5 }, undefined],
  [{ ocean: 1, brown: 0 }, 'ocean'],
])('the moon of %j belongs to %s', (volumes, expected) => {
  expect(chooseMoonSound(createMix(volumes))).toBe(expected);
});

test('rain dims the stars by 90% and the high atmosphere by 60%', () => {
  const layers = createMix({ rain: 1, green: 1 });

  expect(getSlotOpacity(layers, 'stars')).toBeCloseTo(0.1);
  expect(getSlotOpacity(layers, 'highAtmosphere')).toBeCloseTo(0.4);
});

test("thunder replaces rain's clouds", () => {
  expect(getOpacity(composeMix({ rain: 1 }), 'rain-overcast0')).toBe(1);
  expect(getOpacity(composeMix({ rain: 1, thunder: 1 }), 'rain-overcast0')).toBeUndefined();
});

test('the ocean removes the viaduct unless a train needs it', () => {
  expect(getOpacity(composeMix({ ocean: 1 }), 'landscape-hills')).toBeUndefined();
  expect(getOpacity(composeMix({ ocean: 1, train: 0.3 }), 'landscape-hills')).toBe(1);
});

test('the tint appears only once the mix departs from the drawn palette', () => {
  const drawnLayers = createMix({ pink: 1, green: 0.1 });
  const drawnPalette = blendPalette(drawnLayers);

  expect(getSkyTint(drawnPalette, drawnLayers).opacity).toBe(0);
  expect(getSkyTint(drawnPalette, createMix({ pink: 0.3, green: 1 })).opacity).toBeGreaterThan(0.3);
});
