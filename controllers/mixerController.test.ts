import {
  getRenderedSoundIds,
  getStatus,
  launchPhone,
  launchProPhone,
  selectScene,
  selectSounds,
} from '@/controllers/testing/testPhone';
import { SECOND_MS } from '@/domain/time';

test('adding a sound starts playback', async () => {
  const phone = await launchPhone();
  phone.controllers.mixer.addLayer('rain');
  expect(getRenderedSoundIds()).toEqual(['white', 'rain']);
  expect(getStatus(phone)).toBe('playing');
});

test.each([
  ['white', 'alreadyAdded'],
  ['thunder', 'soundLocked'],
  ['fire', 'layerLimit'],
])('on the free tier with two layers, adding %s is refused as %s', async (soundId, refusal) => {
  const phone = await launchPhone();
  phone.controllers.mixer.addLayer('rain');
  expect(phone.controllers.mixer.addLayer(soundId)).toBe(refusal);
  expect(getRenderedSoundIds()).toEqual(['white', 'rain']);
});

test('Pro has no layer limit', async () => {
  const phone = await launchProPhone();
  ['rain', 'thunder', 'fire'].forEach(phone.controllers.mixer.addLayer);
  expect(getRenderedSoundIds()).toHaveLength(4);
});

test('the last layer cannot be removed', async () => {
  const phone = await launchPhone();
  expect(phone.controllers.mixer.removeLayer('white')).toBe('lastLayer');
});

test('a scene with a sound removed is no longer that scene', async () => {
  const phone = await launchPhone();
  phone.controllers.playback.playSelection(selectScene('steadyRain'));
  phone.controllers.mixer.removeLayer('brown');
  expect(phone.stores.session.getState().sourceId).toBeNull();
});

test('adjusting a preview leaves the session unchanged', async () => {
  const phone = await launchPhone();
  const session = phone.stores.session.getState();
  phone.controllers.playback.playSelection(selectSounds('thunder'));
  phone.controllers.mixer.adjustLayer('thunder', 'intensity', 1);
  expect(phone.stores.session.getState()).toBe(session);
});

test('a preview without its Pro layers plays in full', async () => {
  const phone = await launchPhone();
  phone.controllers.playback.playSelection(selectScene('summerStorm'));
  phone.controllers.mixer.removeLayer('thunder');
  await phone.run(40 * SECOND_MS);
  expect(getRenderedSoundIds()).toEqual(['rain']);
  expect(getStatus(phone)).toBe('playing');
});
