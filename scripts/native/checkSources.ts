import assert from 'node:assert/strict';
import { test } from 'node:test';

import { SCENES } from '@/data/catalog';
import { parseCommand } from '@/domain/command';
import { createPhraseTable, createStringTable } from '@/plugins/stringResources';

import { findSyntaxErrors } from './findSyntaxErrors';
import { findCaptures, type PrebuiltProject } from './prebuiltProject';

const SOURCE_DIRECTORIES = ['modules', 'targets', 'android/app/src/main', 'ios/Lullmere'];

/** Sample values for what the App Intents interpolate into their links. */
const INTERPOLATED_VALUES = { '\\(scene.rawValue)': SCENES[0].id, '\\(minutes)': '30' };

export function checkSources(project: PrebuiltProject): void {
  const listSources = (pattern: RegExp): string[] =>
    SOURCE_DIRECTORIES.flatMap((directory) => project.listFiles(directory, pattern));
  const sourceText = listSources(/\.(swift|kt|xml)$/)
    .map(project.readText)
    .join('\n');

  for (const [language, pattern] of [
    ['swift', /\.swift$/],
    ['kotlin', /\.kt$/],
  ] as const) {
    const filePaths = listSources(pattern);

    void test(`the ${language} parser reports an unclosed call`, () => {
      assert.notDeepEqual(findSyntaxErrors(language, 'class A { init { print(1 } }'), []);
    });

    void test(`${filePaths.length} ${language} files have valid syntax`, () => {
      const errors = filePaths.flatMap((filePath) =>
        findSyntaxErrors(language, project.readText(filePath)).map(
          (error) => `${filePath}, ${error}`,
        ),
      );
      assert.deepEqual(errors, []);
    });
  }

  void test('native code refers only to strings in locales/native', () => {
    const strings = createStringTable(project.root, 'en');
    const names = findCaptures(sourceText, /\b(lullmere_\w+)/g);
    assert.deepEqual(
      names.filter((name) => !(name in strings)),
      [],
    );
  });

  void test('the Siri phrases in Swift are the keys of their translations', () => {
    const phrases = findCaptures(sourceText, /phrases: \["(.*)"\]/g).map((phrase) =>
      phrase.replace(/\\\(\\?\.\$?(\w+)\)/g, '$${$1}'),
    );
    assert.deepEqual(phrases.sort(), Object.keys(createPhraseTable('en')).sort());
  });

  void test('the command handler accepts every link in native code', () => {
    let resolvedText = sourceText;
    for (const [expression, value] of Object.entries(INTERPOLATED_VALUES)) {
      resolvedText = resolvedText.replaceAll(expression, value);
    }
    const types = findCaptures(resolvedText, /"(lullmere:\/\/command\/.*?)"/g).map((link) => {
      const { pathname, searchParams } = new URL(link);
      const parameters = { name: pathname.slice(1), ...Object.fromEntries(searchParams) };
      const command = parseCommand(parameters, SCENES);
      return 'type' in command ? command.type : `${link}: ${command.refusal}`;
    });
    assert.deepEqual([...new Set(types)], ['play', 'scene', 'stop', 'timer']);
  });
}
