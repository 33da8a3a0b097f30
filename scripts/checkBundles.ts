// Fails unless the phone entry bundles for both platforms without any development code.
import assert from 'node:assert/strict';

import { exportPhoneBundles } from './exportPhoneBundles';

const DEVELOPMENT_PATH = /^\/(dev|scripts|e2e)\/|^\/(?!node_modules).*(\/testing\/|\.test\.)/;

for (const { platform, sourcePaths } of exportPhoneBundles()) {
  assert.ok(sourcePaths.includes('/AppRoot.tsx'), `The ${platform} source map lacks /AppRoot.tsx`);
  const developmentPaths = sourcePaths.filter((sourcePath) => DEVELOPMENT_PATH.test(sourcePath));
  assert.deepEqual(developmentPaths, [], `The ${platform} bundle holds development code`);
  console.log(`${platform}: ${sourcePaths.length} modules, none of them development code`);
}
