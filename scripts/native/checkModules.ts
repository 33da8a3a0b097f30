import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';

import { parseDeclaredApi, parseNativeApi } from './moduleApi';
import { findCaptures, type PrebuiltProject } from './prebuiltProject';

const PLATFORMS = [
  { name: 'ios', autolinkingName: 'apple', sourcePattern: /\.swift$/ },
  { name: 'android', autolinkingName: 'android', sourcePattern: /\.kt$/ },
] as const;

/** The part of `expo-modules-autolinking resolve` that names a module's classes. */
interface LinkedModule {
  packageName: string;
  modules?: { class: string }[];
  projects?: { modules: { classifier: string }[] }[];
}

function listLinkedClasses({ modules = [], projects = [] }: LinkedModule): string[] {
  return [
    ...modules.map((module) => module.class),
    ...projects.flatMap((project) => project.modules.map(({ classifier }) => classifier)),
  ];
}

/** A Kotlin class is qualified by its package. */
function getModuleClassName(source: string): string {
  const packageNames = findCaptures(source, /^package (.+)$/gm);
  return [...packageNames, ...findCaptures(source, /class (\w+) ?: Module\b/g)].join('.');
}

export function checkModules(project: PrebuiltProject): void {
  const directories = project.listFiles('modules', /expo-module\.config\.json$/).map(path.dirname);

  for (const platform of PLATFORMS) {
    const linkedModules = project.runAutolinking<{ modules: LinkedModule[] }>(
      'resolve',
      platform.autolinkingName,
    ).modules;

    for (const directory of directories) {
      const sources = project.listFiles(directory, platform.sourcePattern).map(project.readText);
      const definition = sources.find((source) => source.includes('ModuleDefinition'));
      if (definition === undefined) continue;
      const nativeApi = parseNativeApi(definition);

      void test(`${directory} is autolinked on ${platform.name}`, () => {
        const linkedClasses = linkedModules
          .filter(({ packageName }) => packageName === path.basename(directory))
          .flatMap(listLinkedClasses);
        assert.deepEqual(linkedClasses, [getModuleClassName(definition)]);
      });

      void test(`${directory} matches its TypeScript declaration on ${platform.name}`, () => {
        const declaration = project.readText(`${directory}/index.ts`);
        assert.deepEqual(nativeApi, parseDeclaredApi(declaration, platform.name));
      });

      void test(`${directory} sends only declared events on ${platform.name}`, () => {
        const sentEvents = findCaptures(sources.join(), /sendEvent\("(\w+)"/g);
        assert.deepEqual(
          sentEvents.filter((event) => !nativeApi.events.includes(event)),
          [],
        );
      });
    }
  }
}
