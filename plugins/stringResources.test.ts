/** @jest-environment node */
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  createPhraseTable,
  createStringTable,
  formatAndroidStrings,
  formatAppleStrings,
} from './stringResources';

const projectRoot = mkdtempSync(path.join(tmpdir(), 'lullmere-strings-'));
mkdirSync(path.join(projectRoot, 'locales'));
writeFileSync(
  path.join(projectRoot, 'locales/de.json'),
  JSON.stringify({ sceneNames: { steadyRain: 'Landregen' } }),
);
afterAll(() => rmSync(projectRoot, { recursive: true }));

test('scene names come from the app locale file', () => {
  expect(createStringTable(projectRoot, 'de').lullmere_scene_name_steady_rain).toBe('Landregen');
});

test('a language without an app locale file has the English scene names', () => {
  expect(createStringTable(projectRoot, 'fr').lullmere_scene_name_steady_rain).toBe('Steady rain');
});

test('a Siri phrase is keyed by its English text', () => {
  expect(createPhraseTable('de')['Play ${scene} in ${applicationName}']).toBe(
    'Spiele ${scene} in ${applicationName}',
  );
});

test('Apple strings escape quotes', () => {
  expect(formatAppleStrings({ key: 'Say "hi"' })).toBe('"key" = "Say \\"hi\\"";\n');
});

test('Android strings escape apostrophes and ampersands', () => {
  expect(formatAndroidStrings({ key: "l'eau & le feu" })).toContain("l\\'eau &amp; le feu");
});
