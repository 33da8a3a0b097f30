import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { SCENES } from '@/data/catalog';
import type { Language } from '@/domain/language';
import { NATIVE_STRINGS, type NativeStrings } from '@/locales/native';

import { formatXml } from './generatedFiles';

type StringTable = Record<string, string>;

/** The name by which Swift, Kotlin and XML refer to a key: `playScene` is `lullmere_play_scene`. */
export function getResourceName(key: string): string {
  return `lullmere_${key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)}`;
}

export function getSceneResourceName(sceneId: string): string {
  return getResourceName(`sceneName_${sceneId}`);
}

function isPhraseKey(key: string): boolean {
  return key.endsWith('Phrase');
}

/** A language without an app locale file, and a scene missing from one, get the catalogue's name. */
function loadSceneNames(projectRoot: string, language: Language): StringTable {
  const localePath = path.join(projectRoot, 'locales', `${language}.json`);
  const names: Partial<StringTable> = existsSync(localePath)
    ? JSON.parse(readFileSync(localePath, 'utf8')).sceneNames
    : {};
  return Object.fromEntries(
    SCENES.map(({ id, name }) => [getSceneResourceName(id), names[id] ?? name]),
  );
}

/** Every string except the Siri phrases, by resource name. */
export function createStringTable(projectRoot: string, language: Language): StringTable {
  const entries = Object.entries(NATIVE_STRINGS[language])
    .filter(([key]) => !isPhraseKey(key))
    .map(([key, text]) => [getResourceName(key), text]);
  return { ...Object.fromEntries(entries), ...loadSceneNames(projectRoot, language) };
}

/** Siri phrases by their English text, as AppShortcuts.strings requires. */
export function createPhraseTable(language: Language): StringTable {
  const keys = Object.keys(NATIVE_STRINGS.en).filter(isPhraseKey) as (keyof NativeStrings)[];
  return Object.fromEntries(
    keys.map((key) => [NATIVE_STRINGS.en[key], NATIVE_STRINGS[language][key]]),
  );
}

/** A .strings file escapes quotes, backslashes and newlines as JSON does. */
export function formatAppleStrings(table: StringTable): string {
  return Object.entries(table)
    .map(([key, text]) => `${JSON.stringify(key)} = ${JSON.stringify(text)};\n`)
    .join('');
}

/** Expo's XML writer escapes the text of a `resources` document for Android. */
export function formatAndroidStrings(table: StringTable): string {
  const string = Object.entries(table).map(([name, text]) => ({ $: { name }, _: text }));
  return formatXml({ resources: { string } });
}
