import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { requestWidgetUpdate, type WidgetTaskHandlerProps } from 'react-native-android-widget';
import { z } from 'zod/v3';

import { resolveLanguage } from '@/domain/language';
import { NATIVE_STRINGS } from '@/locales/native';
import type { WidgetSnapshot } from '@/services/surfaces';

import { LastMixWidget } from './LastMixWidget';
import { ANDROID_WIDGET_NAMES, PLACEHOLDER_PALETTE } from './widgetConfig';

const SNAPSHOT_KEY = 'widgetSnapshot.v1';

const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);
const snapshotSchema = z.object({
  title: z.string(),
  subtitle: z.string(),
  playLabel: z.string(),
  palette: z.object({
    zenith: colorSchema,
    upperSky: colorSchema,
    lowerSky: colorSchema,
    horizon: colorSchema,
    light: colorSchema,
  }),
});

function createPlaceholder(): WidgetSnapshot {
  const deviceTags = getLocales().map(({ languageTag }) => languageTag);
  const strings = NATIVE_STRINGS[resolveLanguage('system', deviceTags)];
  return {
    title: 'Lullmere',
    subtitle: strings.widgetPlaceholder,
    playLabel: strings.play,
    palette: PLACEHOLDER_PALETTE,
  };
}

/** The snapshot is derived data, so an unreadable one is replaced at the app's next launch. */
async function loadSnapshot(): Promise<WidgetSnapshot> {
  try {
    const json = await AsyncStorage.getItem(SNAPSHOT_KEY);
    return json === null ? createPlaceholder() : snapshotSchema.parse(JSON.parse(json));
  } catch (error) {
    console.warn(`Failed to read ${SNAPSHOT_KEY}; the widget shows its placeholder.`, error);
    return createPlaceholder();
  }
}

/** Runs as a headless task when the launcher adds, resizes or refreshes a widget. */
export async function handleWidgetTask(task: WidgetTaskHandlerProps): Promise<void> {
  if (task.widgetAction === 'WIDGET_DELETED') return;
  task.renderWidget(<LastMixWidget snapshot={await loadSnapshot()} size={task.widgetInfo} />);
}

export async function updateAndroidWidgets(snapshot: WidgetSnapshot): Promise<void> {
  await AsyncStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
  for (const widgetName of Object.values(ANDROID_WIDGET_NAMES)) {
    await requestWidgetUpdate({
      widgetName,
      renderWidget: (size) => <LastMixWidget snapshot={snapshot} size={size} />,
    });
  }
}
