import {resolveLanguage} from '../../locales/languages';

test.each([
  [['zh-TW'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-Hant-CN'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh'], 'zh-Hans'],
  [['pt-PT'], 'pt-BR'],
  [['de_AT'], 'de'],
  [['nl-BE', 'fr-BE', 'en'], 'fr'],
  [['nl'], 'en'],
  [[], 'en'],
])('a system that speaks %j gets %s', (tags, language) => {
  expect(resolveLanguage('system', tags)).toBe(language);
});

test('a chosen language overrules the system', () => {
  expect(resolveLanguage('ja', ['de-DE'])).toBe('ja');
});
