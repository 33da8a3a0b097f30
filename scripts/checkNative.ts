/**
 * Checks the native projects without Xcode or the Android SDK. It compiles no Swift or Kotlin, so
 * a wrong platform API passes.
 */
import { rmSync } from 'node:fs';
import { after } from 'node:test';

import { checkAndroidProject } from './native/checkAndroidProject';
import { checkIosProject } from './native/checkIosProject';
import { checkModules } from './native/checkModules';
import { checkSources } from './native/checkSources';
import { createPrebuiltProject } from './native/prebuiltProject';

const project = createPrebuiltProject();
after(() => rmSync(project.root, { recursive: true }));

checkAndroidProject(project);
checkIosProject(project);
checkModules(project);
checkSources(project);
