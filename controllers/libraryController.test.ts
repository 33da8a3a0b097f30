import {
  getRenderedSoundIds,
  getStatus,
  launchPhone,
  launchProPhone,
  returnAfter,
  selectSounds,
} from '@/controllers/testing/testPhone';
import { DAY_MS } from '@/domain/time';

function listMixes(phone) {
  return phone.stores.library.getState().mixes;
}

async function saveRainyMix(phone) {
  phone.controllers.playback.playSelection(selectSounds('rain', 'fire'));
  phone.controllers.library.saveMix('  Rainy fire ');
  await phone.settle();
  return listMixes(phone)[0];
}

test('a saved mix survives a relaunch, with its name trimmed', async () => {
  const phone = await launchProPhone();
  await saveRainyMix(phone);
  expect(listMixes(await phone.relaunch())).toMatchObject([
    { name: 'Rainy fire', layers: selectSounds('rain', 'fire').layers },
  ]);
});

test.each([
  ['', 'nameEmpty'],
  [' \u200b\u3000', 'nameEmpty'],
  ['a'.repeat(41), 'nameTooLong'],
  ['🌧'.repeat(40), null],
])('saving the name %j gives %s', async (name, refusal) => {
  const phone = await launchProPhone();
  expect(phone.controllers.library.saveMix(name)).toBe(refusal);
});

test('editing a loaded mix leaves the saved one unchanged until it is updated', async () => {
  const phone = await launchProPhone();
  const mix = await saveRainyMix(phone);
  phone.controllers.mixer.addLayer('wind');
  expect(listMixes(phone)).toEqual([mix]);
  phone.controllers.library.updateMix(mix.id, mix.name);
  expect(listMixes(phone)[0].layers).toHaveLength(3);
});

test('a renamed mix shows its new name on the lock screen', async () => {
  const phone = await launchProPhone();
  phone.controllers.library.renameMix((await saveRainyMix(phone)).id, '{{cabin}} <b>');
  await phone.settle();
  expect(phone.audio.nowPlaying?.title).toBe('{{cabin}} <b>');
});

test('a deleted mix keeps playing', async () => {
  const phone = await launchProPhone();
  phone.controllers.library.deleteMix((await saveRainyMix(phone)).id);
  expect(getStatus(phone)).toBe('playing');
  expect(getRenderedSoundIds()).toEqual(['rain', 'fire']);
});

test('after the trial, mixes are read-only', async () => {
  const phone = await launchPhone();
  phone.controllers.entitlement.startTrial();
  const mix = await saveRainyMix(phone);
  await returnAfter(phone, 7 * DAY_MS);
  const { library } = phone.controllers;
  expect([
    library.saveMix('New'),
    library.renameMix(mix.id, 'New'),
    library.deleteMix(mix.id),
  ]).toEqual(Array(3).fill('proRequired'));
  expect(listMixes(phone)).toEqual([mix]);
});
