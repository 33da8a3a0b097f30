import { LANGUAGES } from '@/domain/language';

import { NATIVE_STRINGS } from '.';

const NON_LATIN_LANGUAGES = ['ru', 'uk', 'ar', 'hi', 'ja', 'ko', 'zh-Hans', 'zh-Hant'];

/** The sorted matches of `pattern` in each string, by key. */
function findMatches(language, pattern) {
  return Object.entries(NATIVE_STRINGS[language]).map(([key, text]) => [
    key,
    (text.match(pattern) ?? []).sort(),
  ]);
}

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
  test('has the keys and placeholders of English', () => {
    expect(findMatches(language, /\$\{\w+\}/g)).toEqual(findMatches('en', /\$\{\w+\}/g));
  });

  test('keeps the product names', () => {
    const pattern = NON_LATIN_LANGUAGES.includes(language) ? /Lullmere/g : /Lullmere|Dawn/g;
    expect(findMatches(language, pattern)).toEqual(findMatches('en', pattern));
  });

  test('has no empty string and no sentence left in English', () => {
    const untranslated = Object.entries(NATIVE_STRINGS[language]).filter(
      ([key, text]) =>
        text.trim() === '' || (text.includes(' ') && text === NATIVE_STRINGS.en[key]),
    );
    expect(untranslated).toEqual([]);
  });
});
