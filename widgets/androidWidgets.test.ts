import AsyncStorage from '@react-native-async-storage/async-storage';
import { requestWidgetUpdate } from 'react-native-android-widget';

import { getSoundPalette } from '@/domain/skyPalette';
import { NATIVE_STRINGS } from '@/locales/native';

import { handleWidgetTask, updateAndroidWidgets } from './androidWidgets';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'pt-PT' }] }));
jest.mock('react-native-android-widget', () => ({ requestWidgetUpdate: jest.fn() }));

const SIZE = { width: 150, height: 150 };
const SNAPSHOT = {
  title: 'Tide',
  subtitle: 'Ocean',
  playLabel: 'Play',
  palette: getSoundPalette('ocean'),
};

async function runTask(widgetAction) {
  const renderWidget = jest.fn();
  await handleWidgetTask({ widgetAction, widgetInfo: SIZE, renderWidget });
  return renderWidget.mock.lastCall?.[0].props.snapshot;
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

test('before the first launch, a widget shows a placeholder in the device language', async () => {
  expect(await runTask('WIDGET_ADDED')).toMatchObject({
    title: 'Lullmere',
    subtitle: NATIVE_STRINGS['pt-BR'].widgetPlaceholder,
  });
});

test('a widget added later shows the stored mix', async () => {
  await updateAndroidWidgets(SNAPSHOT);
  expect(await runTask('WIDGET_ADDED')).toEqual(SNAPSHOT);
});

test('an update redraws both providers', async () => {
  await updateAndroidWidgets(SNAPSHOT);
  const updates = requestWidgetUpdate.mock.calls.map(([{ widgetName, renderWidget }]) => [
    widgetName,
    renderWidget(SIZE).props.snapshot,
  ]);
  expect(updates).toEqual([
    ['LastMixSmall', SNAPSHOT],
    ['LastMixMedium', SNAPSHOT],
  ]);
});

test.each(['{', JSON.stringify({ ...SNAPSHOT, palette: { zenith: '#000000' } })])(
  'the unreadable snapshot %s gives the placeholder',
  async (json) => {
    jest.spyOn(console, 'warn').mockImplementation();
    await AsyncStorage.setItem('widgetSnapshot.v1', json);
    expect((await runTask('WIDGET_UPDATE')).title).toBe('Lullmere');
  },
);

test('a deleted widget is not drawn', async () => {
  expect(await runTask('WIDGET_DELETED')).toBeUndefined();
});
