import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, realpathSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

/** Everything that app.config.ts and its plugins read. */
const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'tsconfig.json',
  'assets',
  'data',
  'domain',
  'locales',
  'modules',
  'plugins',
  'services',
  'targets',
  'widgets',
];

/** Output of an earlier prebuild or Gradle build, which could hide a missing file. */
const OUTPUT_DIRECTORY_NAMES = ['generated', 'Assets.xcassets', 'build'];

export interface PrebuiltProject {
  root: string;
  readText(relativePath: string): string;
  /** Paths from `root`, of the files under `directory` whose path matches `pattern`. */
  listFiles(directory: string, pattern: RegExp): string[];
  /** Runs `expo-modules-autolinking` and parses its output. */
  runAutolinking<Output>(command: string, platform: 'android' | 'apple'): Output;
}

/** Runs `expo prebuild` for both platforms in a temporary copy, which the caller deletes. */
export function createPrebuiltProject(): PrebuiltProject {
  const root = realpathSync(mkdtempSync(path.join(tmpdir(), 'lullmere-prebuild-')));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, input), path.join(root, input), {
      recursive: true,
      filter: (source) => !OUTPUT_DIRECTORY_NAMES.includes(path.basename(source)),
    });
  }
  symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(root, 'node_modules'));

  function runExpoScript(scriptName: string, scriptArguments: string[]): string {
    const scriptPath = path.join(root, 'node_modules/expo/bin', scriptName);
    return execFileSync(process.execPath, [scriptPath, ...scriptArguments], {
      cwd: root,
      encoding: 'utf8',
      stdio: 'pipe',
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
  }
  runExpoScript('cli', ['prebuild', '--no-install']);

  return {
    root,
    readText: (relativePath) => readFileSync(path.resolve(root, relativePath), 'utf8'),
    listFiles: (directory, pattern) =>
      readdirSync(path.join(root, directory), { recursive: true, encoding: 'utf8' })
        .map((filePath) => path.join(directory, filePath))
        .filter((filePath) => pattern.test(filePath)),
    runAutolinking: (command, platform) =>
      JSON.parse(runExpoScript('autolinking', [command, '--platform', platform, '--json'])),
  };
}

/** The first capture group of each match, sorted and without duplicates. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...new Set([...text.matchAll(pattern)].map((match) => match[1]))].sort();
}
