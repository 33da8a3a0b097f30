import { z } from 'zod';

import { CATEGORIES, SOUND_IDS } from '@/domain/sound';
import { measureLufs } from '@/scripts/audio/loudness';
import { SCENE_LUFS_RANGE } from '@/scripts/audio/loudnessTargets';
import { renderLayers } from '@/scripts/audio/renderPcm';

import { findScene, getSound, SCENES, SOUNDS } from './catalog';

const FREE_LAYER_LIMIT = 2;

const text = z.string().trim().min(1);
const fraction = z.number().min(0).max(1);
const soundId = z.enum(SOUND_IDS);
const sharedFields = { name: text, category: z.enum(CATEGORIES), isPro: z.boolean() };
const soundSchema = z.strictObject({
  ...sharedFields,
  id: soundId,
  intensityLabels: z.tuple([text, text]),
  skyLayer: soundId,
});
const sceneSchema = z.strictObject({
  ...sharedFields,
  id: z.string().regex(/^[a-z][A-Za-z]+$/),
  layers: z
    .array(z.strictObject({ soundId, volume: fraction.positive(), intensity: fraction }))
    .min(1),
});

const listSoundIds = (scene) => scene.layers.map((layer) => layer.soundId);
const listFreeIds = (items) => items.filter((item) => !item.isPro).map((item) => item.id);

describe('sounds.json', () => {
  it('matches the Sound type', () => {
    expect(z.array(soundSchema).safeParse(SOUNDS).error).toBeUndefined();
  });

  it('lists each sound once', () => {
    expect(SOUNDS.map((sound) => sound.id)).toEqual(SOUND_IDS);
  });

  it('keeps the free sounds free', () => {
    expect(listFreeIds(SOUNDS)).toEqual([
      'white',
      'pink',
      'brown',
      'gray',
      'green',
      'boxFan',
      'rain',
      'wind',
      'ocean',
      'fire',
    ]);
  });
});

describe('scenes.json', () => {
  it('matches the Scene type', () => {
    expect(z.array(sceneSchema).length(33).safeParse(SCENES).error).toBeUndefined();
  });

  it.each([
    ['id', (scene) => scene.id],
    ['name', (scene) => scene.name],
    ['set of sounds', (scene) => listSoundIds(scene).sort().join()],
  ])('gives each scene its own %s', (_, getKey) => {
    expect(new Set(SCENES.map(getKey)).size).toBe(SCENES.length);
  });

  it('shares no id with a sound', () => {
    expect(SOUND_IDS.filter(findScene)).toEqual([]);
  });

  it('has a free scene in every category', () => {
    const freeScenes = SCENES.filter((scene) => !scene.isPro);
    expect(new Set(freeScenes.map((scene) => scene.category))).toEqual(new Set(CATEGORIES));
  });

  it('layers no sound twice', () => {
    expect(
      SCENES.filter((scene) => new Set(listSoundIds(scene)).size < scene.layers.length),
    ).toEqual([]);
  });

  it('keeps the free scenes free', () => {
    expect(listFreeIds(SCENES)).toEqual([
      'deepHush',
      'silverStatic',
      'steadyRain',
      'nightTide',
      'northernWind',
      'mountainSquall',
      'harvestCamp',
      'bedroomFan',
      'rainyFireside',
      'softShush',
      'deepWork',
      'studyRain',
    ]);
  });

  it('builds free scenes from what the free tier allows', () => {
    const needsPro = (scene) =>
      scene.layers.length > FREE_LAYER_LIMIT ||
      listSoundIds(scene).some((id) => getSound(id).isPro);
    expect(listFreeIds(SCENES.filter(needsPro))).toEqual([]);
  });

  it.each(SCENES)('plays $id about as loud as the other scenes', ({ layers }) => {
    const lufs = measureLufs(renderLayers(layers, { durationSeconds: 30, seed: 101 }));
    expect(lufs).toBeGreaterThanOrEqual(SCENE_LUFS_RANGE.minimum);
    expect(lufs).toBeLessThanOrEqual(SCENE_LUFS_RANGE.maximum);
  });
});
