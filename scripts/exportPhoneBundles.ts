import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export interface PhoneBundle {
  platform: string;
  bytecodeBytes: number;
  assetBytes: number;
  /** Paths of the bundled modules, from the project root: "/controllers/context.ts". */
  sourcePaths: string[];
}

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

/** Runs `expo export` of the phone entry for iOS and Android, and describes the two bundles. */
export function exportPhoneBundles(): PhoneBundle[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'lullmere-export-'));
  const readJson = <Value>(file: string): Value =>
    JSON.parse(readFileSync(path.join(outputDirectory, file), 'utf8'));
  const getSize = (file: string): number => statSync(path.join(outputDirectory, file)).size;

  try {
    const options = [
      '-p',
      'ios',
      '-p',
      'android',
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ];
    execFileSync('npx', ['expo', 'export', ...options], {
      env: { ...process.env, EXPO_OFFLINE: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    const { fileMetadata } = readJson<ExportMetadata>('metadata.json');
    return Object.entries(fileMetadata).map(([platform, { bundle, assets }]) => ({
      platform,
      bytecodeBytes: getSize(bundle),
      assetBytes: assets.reduce((total, asset) => total + getSize(asset.path), 0),
      sourcePaths: readJson<{ sources: string[] }>(`${bundle}.map`).sources,
    }));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
