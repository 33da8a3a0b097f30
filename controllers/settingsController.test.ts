import { getNotices, launchPhone, launchProPhone } from '@/controllers/testing/testPhone';

test('haptics play only while they are on', async () => {
  const phone = await launchPhone();
  phone.controllers.settings.playHaptic('impact');
  phone.controllers.settings.setHaptics(false);
  phone.controllers.settings.playHaptic('success');
  expect(phone.haptics.hapticEffects).toEqual(['impact']);
});

test('an alternate icon needs Pro', async () => {
  expect((await launchPhone()).controllers.settings.setIcon('aurora')).toBe('proRequired');
});

test('an icon that the system refuses is reported and not stored', async () => {
  const phone = await launchProPhone({ simulation: { isIconFailing: true } });
  phone.controllers.settings.setIcon('aurora');
  await phone.settle();
  expect(getNotices(phone)).toEqual(['iconFailed']);
  expect(phone.stores.settings.getState().iconId).toBe('crescent');
});
