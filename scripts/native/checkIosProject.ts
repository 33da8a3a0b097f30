import assert from 'node:assert/strict';
import { test } from 'node:test';

import { IOSConfig } from 'expo/config-plugins';
import { parse, type PlistObject } from 'plist';

import { APP_ICON_IDS, DEFAULT_APP_ICON_ID } from '@/domain/appIcon';
import { LANGUAGES } from '@/domain/language';
import { NATIVE_STRINGS } from '@/locales/native';
import { getIconComponentName } from '@/modules/app-icon/componentName';
import { ALARM_SOUND_FILE_NAME } from '@/services/phone/notificationsConfig';

import { findCaptures, type PrebuiltProject } from './prebuiltProject';

const APP_GROUPS = { 'com.apple.security.application-groups': ['group.com.lullmere.app'] };

/** Each Xcode target, with its bundle identifier and its directory in targets/. */
const TARGETS = [
  { name: 'Lullmere', bundleId: 'com.lullmere.app', directory: 'intents' },
  { name: 'LullmereWidget', bundleId: 'com.lullmere.app.widget', directory: 'widget' },
  { name: 'LullmereWatch', bundleId: 'com.lullmere.app.watch', directory: 'watch' },
];

export function checkIosProject(project: PrebuiltProject): void {
  const readPlist = (filePath: string): PlistObject =>
    parse(project.readText(filePath)) as PlistObject;
  const infoPlist = readPlist('ios/Lullmere/Info.plist');
  const projectText = project.readText('ios/Lullmere.xcodeproj/project.pbxproj');
  const xcodeProject = IOSConfig.XcodeUtils.getPbxproj(project.root);

  void test('iOS: audio is the only background mode', () => {
    assert.deepEqual(infoPlist.UIBackgroundModes, ['audio']);
  });

  void test('iOS: the permission texts are set', () => {
    assert.equal(infoPlist.NSMicrophoneUsageDescription, NATIVE_STRINGS.en.microphonePermission);
    assert.equal(infoPlist.NSAlarmKitUsageDescription, NATIVE_STRINGS.en.alarmPermission);
  });

  void test('iOS: Live Activities, scenes, links and every language are declared', () => {
    assert.equal(infoPlist.NSSupportsLiveActivities, true);
    assert.ok(infoPlist.UIApplicationSceneManifest);
    assert.match(JSON.stringify(infoPlist.CFBundleURLTypes), /"lullmere"/);
    assert.deepEqual(infoPlist.CFBundleLocalizations, LANGUAGES);
  });

  void test('iOS: the app has its two entitlements, and no push entitlement', () => {
    assert.deepEqual(readPlist('ios/Lullmere/Lullmere.entitlements'), {
      ...APP_GROUPS,
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  void test('iOS: the widget and the Swift sources use the app group', () => {
    const [entitlementsPath] = project.listFiles('ios', /LullmereWidget.*\.entitlements$/);
    assert.deepEqual(readPlist(entitlementsPath), APP_GROUPS);
    const sources = ['modules', 'targets'].flatMap((root) => project.listFiles(root, /\.swift$/));
    const suiteNames = findCaptures(sources.map(project.readText).join(), /suiteName: "(.*?)"/g);
    assert.deepEqual(suiteNames, Object.values(APP_GROUPS).flat());
  });

  void test('iOS: the privacy manifests declare no tracking and no collected data', () => {
    for (const directory of ['ios/Lullmere', 'targets/widget']) {
      const manifest = readPlist(`${directory}/PrivacyInfo.xcprivacy`);
      assert.equal(manifest.NSPrivacyTracking, false);
      assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
      assert.match(JSON.stringify(manifest.NSPrivacyAccessedAPITypes), /1C8F\.1/);
    }
  });

  for (const { name, bundleId, directory } of TARGETS) {
    void test(`iOS: ${name} is ${bundleId} and compiles targets/${directory}`, () => {
      const target = xcodeProject.pbxTargetByName(name);
      const configuration = IOSConfig.XcodeUtils.getBuildConfigurationForListIdAndName(
        xcodeProject,
        { configurationListId: target.buildConfigurationList, buildConfiguration: 'Release' },
      )[1];
      assert.equal(configuration.buildSettings.PRODUCT_BUNDLE_IDENTIFIER, bundleId);
      assert.ok(target.fileSystemSynchronizedGroups[0].comment.endsWith(directory));
    });

    void test(`iOS: ${name} has strings for every language`, () => {
      const tables = project.listFiles(`targets/${directory}`, /Localizable\.strings$/);
      assert.equal(tables.length, LANGUAGES.length);
    });
  }

  void test('iOS: the app embeds the widget, the watch app and the alarm sound', () => {
    assert.match(projectText, /LullmereWidget\.appex in Embed Foundation Extensions/);
    assert.match(projectText, /LullmereWatch\.app in Embed Watch Content/);
    assert.ok(projectText.includes(`${ALARM_SOUND_FILE_NAME} in Resources`));
  });

  void test('iOS: the widget bundles the fonts that it declares', () => {
    const fontPaths = project.listFiles('targets/widget', /\.ttf$/);
    assert.deepEqual(
      fontPaths.map((fontPath) => fontPath.split('/').pop()),
      readPlist('targets/widget/Info.plist').UIAppFonts,
    );
  });

  void test('iOS: the watch app has an icon and may run a mindfulness session', () => {
    assert.equal(project.listFiles('targets/watch', /AppIcon\.appiconset\/.*\.png$/).length, 1);
    assert.deepEqual(readPlist('targets/watch/Info.plist').WKBackgroundModes, ['mindfulness']);
  });

  void test('iOS: each alternate icon is compiled into the app', () => {
    const names = APP_ICON_IDS.filter((id) => id !== DEFAULT_APP_ICON_ID).map(getIconComponentName);
    assert.deepEqual(findCaptures(projectText, /ALTERNATE_APPICON_NAMES = "(.*)"/g), [
      names.join(' '),
    ]);
    const iconPaths = project.listFiles('ios/Lullmere', /icon\.png$/).join();
    assert.deepEqual(findCaptures(iconPaths, /(\w+)\.appiconset/g), names.sort());
  });
}
