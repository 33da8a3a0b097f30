import { getNotices, launchProPhone } from '@/controllers/testing/testPhone';

// Data that a released version stored. Never edit it: add a fixture for each new format version.
import VERSION_1 from './testing/storedDataVersion1.json';

function launchWithFixture() {
  const entries = Object.entries(VERSION_1).map(([key, value]) => [key, JSON.stringify(value)]);
  return launchProPhone({
    storedItems: new Map(entries),
    simulation: { micPermission: 'granted' },
  });
}

test.each(Object.keys(VERSION_1))('version 1 of "%s" opens whole', async (key) => {
  const { stores } = await launchWithFixture();
  const store = key === 'mixes' ? stores.library : stores[key];
  expect(store.getState()).toEqual(VERSION_1[key].data);
});

test('version 1 opens without a notice', async () => {
  expect(getNotices(await launchWithFixture())).toEqual([]);
});
