import { Platform } from 'react-native';

import { requireAppIconModule } from '@/modules/app-icon';

import { createPhoneAppIcon } from './appIcon';

jest.mock('@/modules/app-icon');

function setUp(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const native = { setAlternateIcon: jest.fn(), selectLauncherAlias: jest.fn() };
  requireAppIconModule.mockReturnValue(native);
  return { native, appIcon: createPhoneAppIcon() };
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ocean', 'Icon_ocean'],
  ['crescent', null],
])('on iOS, %s selects the icon set %s', async (iconId, expectedName) => {
  const { native, appIcon } = setUp('ios');
  await appIcon.setIcon(iconId);
  expect(native.setAlternateIcon).toHaveBeenCalledWith(expectedName);
});

test('on Android, the default icon is one of the released launcher aliases', async () => {
  const { native, appIcon } = setUp('android');
  await appIcon.setIcon('crescent');
  expect(native.selectLauncherAlias).toHaveBeenCalledWith('Icon_crescent', [
    'Icon_crescent',
    'Icon_ocean',
    'Icon_harvest',
    'Icon_aurora',
    'Icon_campfire',
  ]);
});

test('a refusal by the system rejects', async () => {
  const { native, appIcon } = setUp('ios');
  native.setAlternateIcon.mockRejectedValue(new Error('refused'));
  await expect(appIcon.setIcon('aurora')).rejects.toThrow('refused');
});
