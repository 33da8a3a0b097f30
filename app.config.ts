// Expo compiles only this file. tsx compiles the TypeScript that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { DEFAULT_APP_ICON_ID } from './domain/appIcon';
import { LANGUAGES } from './domain/language';
import { NATIVE_STRINGS } from './locales/native';
import { ANDROID_WIDGETS, WIDGET_FONT_PATHS } from './plugins/withWidgetAssets';
import { getAndroidLanguageTag } from './plugins/withNativeStrings';
import { ALARM_SOUND_FILE_NAME } from './services/phone/notificationsConfig';

const APP_ID = 'com.lullmere.app';
const BACKGROUND_COLOR = '#0b0f19';

/** Increase for each store upload. The widget and both watch apps derive theirs from it. */
const BUILD_NUMBER = 1;

const config: ExpoConfig = {
  name: 'Lullmere',
  slug: 'lullmere',
  scheme: 'lullmere',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: `./assets/icons/${DEFAULT_APP_ICON_ID}.png`,
  // Compiles the App Intents into the app target, where Siri requires its phrases to be.
  experiments: { inlineModules: { watchedDirectories: ['targets/intents'] } },

  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
      'com.apple.security.application-groups': [`group.${APP_ID}`],
    },
    infoPlist: {
      NSAlarmKitUsageDescription: NATIVE_STRINGS.en.alarmPermission,
      NSSupportsLiveActivities: true,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries({
        UserDefaults: ['CA92.1', '1C8F.1'],
        FileTimestamp: ['C617.1'],
        SystemBootTime: ['35F9.1'],
      }).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },

  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `./assets/icons/${DEFAULT_APP_ICON_ID}-foreground.png`,
      monochromeImage: './assets/icons/monochrome.png',
      backgroundColor: BACKGROUND_COLOR,
    },
  },

  // A plugin's changes to native files run before those of the plugins listed above it.
  plugins: [
    './plugins/withReleasePermissions',
    './plugins/withAppIcons',
    './plugins/withCommandLinks',
    './plugins/withNativeStrings',
    './plugins/withWearApp',
    'expo-router',
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-dev-client', { addGeneratedScheme: false }],
    [
      'expo-splash-screen',
      { image: './assets/icons/splash.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-localization',
      {
        supportsRTL: true,
        supportedLocales: { ios: LANGUAGES, android: LANGUAGES.map(getAndroidLanguageTag) },
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/icons/notification.png',
        color: '#b4c5ff',
        sounds: [`./assets/sounds/${ALARM_SOUND_FILE_NAME}`],
      },
    ],
    [
      'react-native-audio-api',
      {
        iosBackgroundMode: true,
        iosMicrophonePermission: NATIVE_STRINGS.en.microphonePermission,
        androidPermissions: [
          'android.permission.FOREGROUND_SERVICE',
          'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
          'android.permission.FOREGROUND_SERVICE_MICROPHONE',
          'android.permission.RECORD_AUDIO',
        ],
        androidFSTypes: ['mediaPlayback', 'microphone'],
        // The library keeps playing after a swipe from Recents, so its controls must stay too.
        androidFSStopWithTask: false,
        // Together these skip the library's binary downloads.
        disableFFmpeg: true,
        disableStaticExternalLibs: true,
      },
    ],
    ['react-native-android-widget', { widgets: ANDROID_WIDGETS, fonts: WIDGET_FONT_PATHS }],
    '@bacons/apple-targets',
    './plugins/withWidgetAssets',
  ],
};

export default config;
