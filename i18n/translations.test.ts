import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { SCENES, SOUNDS } from '@/data/catalog';
import { LANGUAGES } from '@/domain/language';

import { createI18n } from './index';
import { loadTranslation } from './translations';

const SOURCE_DIRECTORIES = ['app', 'components', 'controllers', 'hooks', 'i18n'];
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
/** These forms may spell the number out. */
const SMALL_COUNT_SUFFIX = /_(zero|one|two)$/;

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

function listPlaceholders(key, text) {
  const placeholders = [...new Set(text.match(/{{.*?}}/g))].sort();
  return placeholders.filter((name) => name !== '{{count}}' || !SMALL_COUNT_SUFFIX.test(key));
}

function readSource() {
  return SOURCE_DIRECTORIES.map((directory) => path.join(__dirname, '..', directory))
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true }).map((file) => path.join(directory, file)),
    )
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');
}

const ENGLISH = new Map(flattenTexts(loadTranslation('en')));
const BASE_KEYS = [...new Set([...ENGLISH.keys()].map((key) => key.replace(PLURAL_SUFFIX, '')))];

describe.each(LANGUAGES)('%s', (language) => {
  const texts = flattenTexts(loadTranslation(language));

  test('has exactly the English keys, with each plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = BASE_KEYS.flatMap((key) =>
      ENGLISH.has(key) ? [key] : pluralCategories.map((category) => `${key}_${category}`),
    );
    expect(texts.map(([key]) => key).sort()).toEqual(expectedKeys.sort());
  });

  test('has the English placeholders in each text', () => {
    const actual = texts.map(([key, text]) => [key, listPlaceholders(key, text)]);
    const expected = texts.map(([key]) => [
      key,
      listPlaceholders(key, ENGLISH.get(key.replace(PLURAL_SUFFIX, '_other'))),
    ]);
    expect(actual).toEqual(expected);
  });

  test('has no blank text', () => {
    expect(texts.filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

test('every key is used', () => {
  const source = readSource();
  // A template such as `sounds.${soundId}.name` uses every key of that shape.
  const templatePatterns = [...source.matchAll(/`(\w+\.[\w.]*\$\{[^`]*)`/g)].map(
    ([, template]) => new RegExp(`^${template.replace(/\$\{[^}]*\}/g, '\\w+')}$`),
  );
  const unusedKeys = BASE_KEYS.filter(
    (key) => !source.includes(`'${key}'`) && !templatePatterns.some((pattern) => pattern.test(key)),
  );
  expect(unusedKeys).toEqual([]);
});

test('every key that the source names exists', () => {
  const usedKeys = [...readSource().matchAll(/\bt\(\s*'([\w.]+)'/g)].map(([, key]) => key);
  expect(usedKeys.filter((key) => !BASE_KEYS.includes(key))).toEqual([]);
});

test('the English scene names are those of the catalogue', () => {
  const expected = Object.fromEntries(SCENES.map(({ id, name }) => [id, name]));
  expect(loadTranslation('en').sceneNames).toEqual(expected);
});

test('the English sound names and intensity labels are those of the catalogue', () => {
  const expected = SOUNDS.map(({ id, name, intensityLabels: [low, high] }) => [
    id,
    { name, low, high },
  ]);
  expect(loadTranslation('en').sounds).toEqual(Object.fromEntries(expected));
});

test('only the active language is loaded', async () => {
  expect(Object.keys((await createI18n('de')).store.data)).toEqual(['de']);
});
