import { resolveLocale } from './resolveLocale';

it.each([
  [['de-AT'], null, 'de', 'de-AT'],
  [['nl-NL', 'fr-BE'], null, 'fr', 'fr-BE'],
  [['nl-NL'], null, 'en', 'en-NL'],
  [['pt-PT'], null, 'pt-BR', 'pt-PT'],
  [['zh-TW'], null, 'zh-Hant', 'zh-TW'],
  [['zh-Hans-HK'], null, 'zh-Hans', 'zh-Hans-HK'],
  [['en-US'], 'ja', 'ja', 'ja'],
])('resolves %j with override %s to %s and %s', (deviceTags, override, language, locale) => {
  expect(resolveLocale(deviceTags, override)).toEqual({ language, locale });
});
