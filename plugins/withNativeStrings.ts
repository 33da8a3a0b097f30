import type { ExpoConfig } from 'expo/config';
import { withXcodeProject } from 'expo/config-plugins';

import { type Language, LANGUAGES } from '@/domain/language';
import { NATIVE_STRINGS } from '@/locales/native';

import {
  ANDROID_RESOURCE_DIRECTORY,
  type GeneratedFiles,
  withGeneratedFiles,
} from './generatedFiles';
import {
  createPhraseTable,
  createStringTable,
  formatAndroidStrings,
  formatAppleStrings,
} from './stringResources';

/** Android resolves Indonesian resources by the language's former code. */
export function getAndroidLanguageTag(language: Language): string {
  return language === 'id' ? 'in' : language;
}

function createAndroidFiles(projectRoot: string, language: Language): GeneratedFiles {
  const qualifier = `b+${getAndroidLanguageTag(language).replaceAll('-', '+')}`;
  const filePath = `${language === 'en' ? 'values' : `values-${qualifier}`}/native_strings.xml`;
  const contents = formatAndroidStrings(createStringTable(projectRoot, language));
  return {
    [`${ANDROID_RESOURCE_DIRECTORY}/${filePath}`]: contents,
    [`android/wear/src/main/res/${filePath}`]: contents,
  };
}

/** Each directory of targets/ is a synchronized Xcode group, so its new files need no reference. */
function createAppleFiles(projectRoot: string, language: Language): GeneratedFiles {
  const getPath = (target: string, tableName: string): string =>
    `targets/${target}/generated/${language}.lproj/${tableName}.strings`;
  const strings = NATIVE_STRINGS[language];
  const localizable = formatAppleStrings(createStringTable(projectRoot, language));
  return {
    [getPath('intents', 'Localizable')]: localizable,
    [getPath('intents', 'AppShortcuts')]: formatAppleStrings(createPhraseTable(language)),
    [getPath('intents', 'InfoPlist')]: formatAppleStrings({
      NSAlarmKitUsageDescription: strings.alarmPermission,
      NSMicrophoneUsageDescription: strings.microphonePermission,
    }),
    [getPath('widget', 'Localizable')]: localizable,
    [getPath('watch', 'Localizable')]: localizable,
    [getPath('watch', 'InfoPlist')]: formatAppleStrings({
      NSMotionUsageDescription: strings.motionPermission,
    }),
  };
}

export default function withNativeStrings(baseConfig: ExpoConfig): ExpoConfig {
  let config = baseConfig;
  for (const language of LANGUAGES) {
    config = withGeneratedFiles(config, 'android', (root) => createAndroidFiles(root, language));
    config = withGeneratedFiles(config, 'ios', (root) => createAppleFiles(root, language));
  }
  return withXcodeProject(config, (modConfig) => {
    LANGUAGES.forEach((language) => modConfig.modResults.addKnownRegion(language));
    return modConfig;
  });
}
