// Builds the dev entry for production and serves it, for the browser tests and the benchmark.
import { execFileSync } from 'node:child_process';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { PREVIEW_PORT, PREVIEW_URL } from './preview';

const devDirectory = path.resolve(__dirname, '../dev');
const outputDirectory = path.join(devDirectory, 'dist', String(PREVIEW_PORT));

execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory], {
  cwd: devDirectory,
  env: { ...process.env, EXPO_OFFLINE: '1' },
  stdio: 'inherit',
});
createServer(sirv(outputDirectory, { single: true })).listen(PREVIEW_PORT, 'localhost', () =>
  console.log(`Serving ${PREVIEW_URL}`),
);
