import { cp } from 'node:fs/promises';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { withSettingsGradle } from 'expo/config-plugins';

import { DEFAULT_APP_ICON_ID } from '@/domain/appIcon';

import { withGeneratedFiles } from './generatedFiles';
import { loadIcon } from './withAppIcons';

const INCLUDE_STATEMENT = "include ':wear'";
/** 48 dp at xxxhdpi. Wear OS crops it to a circle. */
const ICON_SIZE_PX = 192;

/** Adds targets/wear to the Gradle build as a second application, `:wear`. */
export default function withWearApp(baseConfig: ExpoConfig): ExpoConfig {
  const config = withGeneratedFiles(baseConfig, 'android', async (projectRoot) => {
    await cp(path.join(projectRoot, 'targets/wear'), path.join(projectRoot, 'android/wear'), {
      recursive: true,
    });
    const icon = await loadIcon(projectRoot, DEFAULT_APP_ICON_ID).resize(ICON_SIZE_PX).toBuffer();
    return { 'android/wear/src/main/res/mipmap-xxxhdpi/launcher.png': icon };
  });
  return withSettingsGradle(config, (modConfig) => {
    if (!modConfig.modResults.contents.includes(INCLUDE_STATEMENT)) {
      modConfig.modResults.contents += `\n${INCLUDE_STATEMENT}\n`;
    }
    return modConfig;
  });
}
