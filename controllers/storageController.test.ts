import {
  getNotices,
  launchPhone,
  launchProPhone,
  lockScreen,
} from '@/controllers/testing/testPhone';
import { SECOND_MS } from '@/domain/time';
import { createLayer } from '@/domain/sound';

function createMix(name, soundId = 'rain') {
  const time = '2027-01-01T00:00:00.000Z';
  return {
    id: name.padEnd(21, '-'),
    name,
    layers: [createLayer(soundId)],
    createdAt: time,
    updatedAt: time,
  };
}

function launchWithItem(key, text, options = {}) {
  return launchProPhone({ storedItems: new Map([[key, text]]), ...options });
}

function listBackups(phone, key) {
  return [...phone.storedItems]
    .filter(([name]) => name.startsWith(`${key}.backup.`))
    .map(([, text]) => text);
}

const MIXES_WITH_UNKNOWN_SOUND = JSON.stringify({
  version: 1,
  data: { mixes: [createMix('First'), createMix('Whale', 'whale'), createMix('Last')] },
});

describe('unreadable data', () => {
  test('one bad mix does not cost the others', async () => {
    const phone = await launchWithItem('mixes', MIXES_WITH_UNKNOWN_SOUND);
    expect(phone.stores.library.getState().mixes.map(({ name }) => name)).toEqual([
      'First',
      'Last',
    ]);
  });

  test.each([
    ['mixes', MIXES_WITH_UNKNOWN_SOUND],
    ['session', '{"version":1,"data":{"lay'],
    ['timer', 'null'],
    ['settings', '{"version":2,"data":{"language":"en","iconId":"crescent","haptics":true}}'],
  ])('%s holding %s is backed up, and the user is told', async (key, text) => {
    const phone = await launchWithItem(key, text);
    expect(listBackups(phone, key)).toEqual([text]);
    expect(getNotices(phone)).toEqual(['dataUnreadable']);
  });

  test('it is reported once', async () => {
    const phone = await launchWithItem('mixes', MIXES_WITH_UNKNOWN_SOUND);
    expect(getNotices(await phone.relaunch())).toEqual([]);
  });

  test('it is not overwritten while its backup cannot be written', async () => {
    const phone = await launchWithItem('mixes', 'garbage', {
      simulation: { isStorageFailing: true },
    });
    const setItem = jest.spyOn(phone.storage, 'setItem');
    phone.controllers.library.saveMix('New');
    await phone.run(11 * SECOND_MS);
    expect(setItem.mock.calls.map(([key]) => key)).not.toContain('mixes');
  });

  test('unreadable nursery settings mean the lowest cap until they are reviewed', async () => {
    const relaunched = await (await launchWithItem('nursery', '{')).relaunch();
    expect(relaunched.stores.nursery.getState().volumeCap).toBe(0.2);
    expect(getNotices(relaunched)).toEqual(['nurseryUnreadable']);
  });
});

describe('writes', () => {
  test('a key that failed to load is never written', async () => {
    const phone = await launchWithItem('mixes', 'kept', { simulation: { unreadableKey: 'mixes' } });
    phone.controllers.library.saveMix('New');
    await phone.run(11 * SECOND_MS);
    expect(phone.storedItems.get('mixes')).toBe('kept');
    expect(getNotices(phone)).toEqual(['loadFailed', 'saveFailed']);
  });

  test('a slider drag writes once a second, and its last value is stored', async () => {
    const phone = await launchPhone();
    const setItem = jest.spyOn(phone.storage, 'setItem');
    for (let step = 1; step <= 20; step += 1) {
      phone.controllers.playback.setMasterVolume(step / 100);
      await phone.run(100);
    }
    await phone.run(2000);
    expect(setItem).toHaveBeenCalledTimes(3);
    expect((await phone.relaunch()).stores.session.getState().masterVolume).toBe(0.2);
  });

  test('going to the background writes a waiting change', async () => {
    const phone = await launchPhone();
    phone.controllers.playback.setMasterVolume(0.3);
    phone.controllers.playback.setMasterVolume(0.4);
    lockScreen(phone);
    await phone.settle();
    expect((await phone.relaunch()).stores.session.getState().masterVolume).toBe(0.4);
  });

  test('a failed write tells the user', async () => {
    const phone = await launchProPhone();
    phone.simulation.setState({ isStorageFailing: true });
    phone.controllers.library.saveMix('Rainy fire');
    await phone.settle();
    expect(getNotices(phone)).toEqual(['saveFailed']);
  });

  test('a failed write is retried until it succeeds', async () => {
    const phone = await launchProPhone();
    phone.simulation.setState({ isStorageFailing: true });
    phone.controllers.library.saveMix('Rainy fire');
    await phone.run(30 * SECOND_MS);
    phone.simulation.setState({ isStorageFailing: false });
    await phone.run(11 * SECOND_MS);
    expect(getNotices(phone)).toEqual([]);
    expect((await phone.relaunch()).stores.library.getState().mixes).toHaveLength(1);
  });
});
