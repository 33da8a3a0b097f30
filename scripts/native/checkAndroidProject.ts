import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { APP_ICON_IDS, DEFAULT_APP_ICON_ID } from '@/domain/appIcon';
import { LANGUAGES } from '@/domain/language';
import { getIconComponentName } from '@/modules/app-icon/componentName';
import { ALARM_SOUND_FILE_NAME } from '@/services/phone/notificationsConfig';
import { ANDROID_WIDGET_NAMES } from '@/widgets/widgetConfig';

import { findCaptures, type PrebuiltProject } from './prebuiltProject';

const MAIN_DIRECTORY = 'android/app/src/main';

/** Maven dependencies add more, which only Gradle can see: docs/release.md lists them. */
const RELEASE_PERMISSIONS = [
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'FOREGROUND_SERVICE_MICROPHONE',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

function listLibraryManifests(project: PrebuiltProject): string[] {
  const { modules } = project.runAutolinking<{ modules: { projects?: { sourceDir: string }[] }[] }>(
    'resolve',
    'android',
  );
  const { dependencies } = project.runAutolinking<{
    dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
  }>('react-native-config', 'android');
  const libraries = [
    ...modules.flatMap(({ projects = [] }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ];
  return libraries
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);
}

export function checkAndroidProject(project: PrebuiltProject): void {
  async function readManifest(filePath: string): Promise<AndroidConfig.Manifest.AndroidManifest> {
    return AndroidConfig.Manifest.readAndroidManifestAsync(path.resolve(project.root, filePath));
  }

  async function readPermissions(filePath: string, mergeRule?: 'remove'): Promise<string[]> {
    const { manifest } = await readManifest(filePath);
    return (manifest['uses-permission'] ?? [])
      .filter(({ $ }) => $['tools:node'] === mergeRule)
      .map(({ $ }) => $['android:name']);
  }

  async function readApplication(): Promise<AndroidConfig.Manifest.ManifestApplication> {
    const manifest = await readManifest(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
    return AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  }

  void test('Android: the release has exactly the permissions that the app uses', async () => {
    const manifests = [`${MAIN_DIRECTORY}/AndroidManifest.xml`, ...listLibraryManifests(project)];
    const requested = await Promise.all(manifests.map((filePath) => readPermissions(filePath)));
    const removed = await readPermissions('android/app/src/release/AndroidManifest.xml', 'remove');
    const merged = [...new Set(requested.flat())].filter((name) => !removed.includes(name));
    assert.deepEqual(merged.sort(), RELEASE_PERMISSIONS);
  });

  void test('Android: a development build can reach Metro', async () => {
    const permissions = await readPermissions(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
    assert.ok(permissions.includes('android.permission.INTERNET'));
  });

  void test('Android: backup is off', async () => {
    assert.equal((await readApplication()).$['android:allowBackup'], 'false');
  });

  void test('Android: the audio service plays, listens and survives a swipe', async () => {
    const { service = [] } = await readApplication();
    const audioService = service.find(({ $ }) => $['android:name'].includes('audioapi'));
    assert.deepEqual(audioService?.$, {
      'android:name': 'com.swmansion.audioapi.system.CentralizedForegroundService',
      'android:foregroundServiceType': 'mediaPlayback|microphone',
      'android:stopWithTask': 'false',
    });
  });

  void test('Android: MainActivity handles links and is not a launcher entry', async () => {
    const { activity: [mainActivity] = [] } = await readApplication();
    const filters = mainActivity['intent-filter'] ?? [];
    const schemes = filters.map(({ data }) => data?.map(({ $ }) => $['android:scheme']));
    assert.deepEqual(schemes, [['lullmere']]);
  });

  void test('Android: each icon has an alias, and only the default is enabled', async () => {
    const aliases = (await readApplication())['activity-alias'] ?? [];
    assert.deepEqual(
      aliases.map(({ $ }) => [$?.['android:name'], $?.['android:enabled']]),
      APP_ICON_IDS.map((id) => [
        `.${getIconComponentName(id)}`,
        String(id === DEFAULT_APP_ICON_ID),
      ]),
    );
  });

  void test('Android: each alias has the launcher shortcuts', () => {
    const manifest = project.readText(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
    assert.equal(manifest.match(/"@xml\/shortcuts"/g)?.length, APP_ICON_IDS.length);
  });

  void test('Android: both widget providers are declared', async () => {
    const { receiver = [] } = await readApplication();
    assert.deepEqual(
      receiver.map(({ $ }) => $['android:name']),
      Object.values(ANDROID_WIDGET_NAMES).map((name) => `.widget.${name}`),
    );
  });

  void test('Android: MainActivity drops a replayed link before React Native reads it', () => {
    const [activityPath] = project.listFiles(MAIN_DIRECTORY, /MainActivity\.kt$/);
    assert.match(project.readText(activityPath), /LAUNCHED_FROM_HISTORY[^]*super\.onCreate\(/);
  });

  void test('Android: the alarm sound is bundled', () => {
    assert.ok(
      existsSync(path.join(project.root, MAIN_DIRECTORY, 'res/raw', ALARM_SOUND_FILE_NAME)),
    );
  });

  void test('Android: the Wear OS app is in the build and has no INTERNET permission', async () => {
    assert.match(project.readText('android/settings.gradle'), /^include ':wear'$/m);
    const permissions = await readPermissions('android/wear/src/main/AndroidManifest.xml');
    assert.ok(!permissions.includes('android.permission.INTERNET'));
  });

  for (const directory of [MAIN_DIRECTORY, 'android/wear/src/main']) {
    void test(`Android: ${directory} has strings for every language`, () => {
      assert.equal(project.listFiles(directory, /native_strings\.xml$/).length, LANGUAGES.length);
    });

    void test(`Android: ${directory} has well-formed XML whose file references resolve`, async () => {
      const resources = project.listFiles(directory, /res\/.*\./).map((filePath) => {
        const [type] = path.basename(path.dirname(filePath)).split('-');
        return `${type}/${path.parse(filePath).name}`;
      });
      // The template's text field style refers to AppCompat's drawables.
      for (const filePath of project.listFiles(directory, /(?<!rn_edit_text_material)\.xml$/)) {
        const xml = project.readText(filePath);
        await XML.parseXMLAsync(xml);
        for (const reference of findCaptures(xml, /"@((?:drawable|mipmap|xml)\/\w+)"/g)) {
          assert.ok(resources.includes(reference), `${filePath} refers to missing @${reference}.`);
        }
      }
    });
  }
}
