import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

import { ANDROID_NAMESPACE, formatXml, withGeneratedFiles } from './generatedFiles';

/** Development builds keep these, because Metro needs the network. */
const REMOVED_PERMISSIONS = [
  // Expo's template, expo-file-system and expo-brightness.
  'android.permission.INTERNET',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.WRITE_SETTINGS',
  // Firebase Messaging and the install referrer, which expo-notifications brings.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger, which expo-notifications brings.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

function createReleaseManifest(): string {
  return formatXml({
    manifest: {
      $: { ...ANDROID_NAMESPACE, 'xmlns:tools': 'http://schemas.android.com/tools' },
      'uses-permission': REMOVED_PERMISSIONS.map((name) => ({
        $: { 'android:name': name, 'tools:node': 'remove' },
      })),
    },
  });
}

/** Removes what the template and libraries request and the app does not use. */
export default function withReleasePermissions(config: ExpoConfig): ExpoConfig {
  const androidConfig = withGeneratedFiles(config, 'android', () => ({
    'android/app/src/release/AndroidManifest.xml': createReleaseManifest(),
  }));
  return withEntitlementsPlist(androidConfig, (modConfig) => {
    // expo-notifications always adds the push entitlement.
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}
