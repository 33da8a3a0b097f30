import { resolveLanguage } from './language';

test.each([
  [['de-AT'], 'de'],
  [['pt-PT'], 'pt-BR'],
  [['zh-CN'], 'zh-Hans'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh-Hant-US'], 'zh-Hant'],
  [['in-ID'], 'id'],
  [['fi-FI', 'sv-FI'], 'sv'],
  [['fi-FI'], 'en'],
  [[], 'en'],
])('the device languages %j resolve to %s', (deviceTags, expected) => {
  expect(resolveLanguage('system', deviceTags)).toBe(expected);
});

test('a chosen language overrides the device', () => {
  expect(resolveLanguage('ja', ['de-DE'])).toBe('ja');
});
