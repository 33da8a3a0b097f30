import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { withDangerousMod, XML } from 'expo/config-plugins';

/** File contents by path from the project root. */
export type GeneratedFiles = Record<string, string | Buffer>;

export const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
export const ANDROID_NAMESPACE = { 'xmlns:android': 'http://schemas.android.com/apk/res/android' };

export function formatXml(document: XML.XMLObject): string {
  return `${XML.format(document)}\n`;
}

/** Writes the files that `createFiles` returns when prebuild generates `platform`. */
export function withGeneratedFiles(
  config: ExpoConfig,
  platform: 'ios' | 'android',
  createFiles: (projectRoot: string) => GeneratedFiles | Promise<GeneratedFiles>,
): ExpoConfig {
  return withDangerousMod(config, [
    platform,
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      for (const [relativePath, contents] of Object.entries(await createFiles(projectRoot))) {
        const filePath = path.join(projectRoot, relativePath);
        await mkdir(path.dirname(filePath), { recursive: true });
        await writeFile(filePath, contents);
      }
      return modConfig;
    },
  ]);
}
