import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withXcodeProject } from 'expo/config-plugins';
import sharp, { type Sharp } from 'sharp';

import { APP_ICON_IDS, type AppIconId, DEFAULT_APP_ICON_ID } from '@/domain/appIcon';
import { getIconComponentName } from '@/modules/app-icon/componentName';

import {
  ANDROID_NAMESPACE,
  ANDROID_RESOURCE_DIRECTORY,
  formatXml,
  type GeneratedFiles,
  withGeneratedFiles,
} from './generatedFiles';

const ALTERNATE_ICON_IDS = APP_ICON_IDS.filter((iconId) => iconId !== DEFAULT_APP_ICON_ID);

/** 48 dp and 108 dp at xxxhdpi. Android scales them down for other densities. */
const LEGACY_ICON_SIZE_PX = 192;
const ADAPTIVE_ICON_SIZE_PX = 432;

export function loadIcon(projectRoot: string, name: string): Sharp {
  return sharp(path.join(projectRoot, 'assets/icons', `${name}.png`));
}

function getMipmapName(iconId: AppIconId): string {
  return iconId === DEFAULT_APP_ICON_ID ? 'ic_launcher' : `ic_launcher_${iconId}`;
}

async function createIconSets(projectRoot: string, projectName: string): Promise<GeneratedFiles> {
  const files: GeneratedFiles = {};
  for (const iconId of ALTERNATE_ICON_IDS) {
    const directory = `ios/${projectName}/Images.xcassets/${getIconComponentName(iconId)}.appiconset`;
    // The App Store rejects an icon that has an alpha channel.
    files[`${directory}/icon.png`] = await loadIcon(projectRoot, iconId).removeAlpha().toBuffer();
    files[`${directory}/Contents.json`] = JSON.stringify({
      images: [{ filename: 'icon.png', idiom: 'universal', platform: 'ios', size: '1024x1024' }],
      info: { author: 'expo', version: 1 },
    });
  }
  return files;
}

async function createMipmaps(projectRoot: string): Promise<GeneratedFiles> {
  const files: GeneratedFiles = {};
  for (const iconId of ALTERNATE_ICON_IDS) {
    const name = getMipmapName(iconId);
    const bitmapPath = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-xxxhdpi/${name}`;
    files[`${bitmapPath}.png`] = await loadIcon(projectRoot, iconId)
      .resize(LEGACY_ICON_SIZE_PX)
      .toBuffer();
    files[`${bitmapPath}_foreground.png`] = await loadIcon(projectRoot, `${iconId}-foreground`)
      .resize(ADAPTIVE_ICON_SIZE_PX)
      .toBuffer();
    files[`${ANDROID_RESOURCE_DIRECTORY}/mipmap-anydpi-v26/${name}.xml`] = formatXml({
      'adaptive-icon': {
        $: ANDROID_NAMESPACE,
        background: { $: { 'android:drawable': '@color/iconBackground' } },
        foreground: { $: { 'android:drawable': `@mipmap/${name}_foreground` } },
        monochrome: { $: { 'android:drawable': '@mipmap/ic_launcher_monochrome' } },
      },
    });
  }
  return files;
}

/** Moves the launcher entry to one alias for each icon, so that MainActivity is never disabled. */
function addLauncherAliases(manifest: AndroidConfig.Manifest.AndroidManifest): void {
  const launcherCategory = 'android.intent.category.LAUNCHER';
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);
  activity['intent-filter'] = activity['intent-filter']?.filter(
    ({ category }) => !category?.some(({ $ }) => $['android:name'] === launcherCategory),
  );

  const aliases = APP_ICON_IDS.map((iconId) => ({
    $: {
      'android:name': `.${getIconComponentName(iconId)}`,
      'android:targetActivity': activity.$['android:name'],
      'android:enabled': String(iconId === DEFAULT_APP_ICON_ID),
      'android:exported': 'true',
      'android:icon': `@mipmap/${getMipmapName(iconId)}`,
      'android:roundIcon': `@mipmap/${getMipmapName(iconId)}`,
    },
    'intent-filter': [
      {
        action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
        category: [{ $: { 'android:name': launcherCategory } }],
      },
    ],
    // The launcher reads static shortcuts from the enabled alias.
    'meta-data': [
      { $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } },
    ],
  }));
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  Object.assign(application, { 'activity-alias': aliases });
}

export default function withAppIcons(baseConfig: ExpoConfig): ExpoConfig {
  let config = withGeneratedFiles(baseConfig, 'android', createMipmaps);
  config = withAndroidManifest(config, (modConfig) => {
    addLauncherAliases(modConfig.modResults);
    return modConfig;
  });

  config = withGeneratedFiles(config, 'ios', (root) => createIconSets(root, baseConfig.name));
  return withXcodeProject(config, (modConfig) => {
    const names = ALTERNATE_ICON_IDS.map(getIconComponentName).join(' ');
    modConfig.modResults.updateBuildProperty(
      'ASSETCATALOG_COMPILER_ALTERNATE_APPICON_NAMES',
      `"${names}"`,
      undefined,
      baseConfig.name,
    );
    return modConfig;
  });
}
