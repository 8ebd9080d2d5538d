import 'intl-pluralrules';
import { createI18n } from '../../utils/localization/createI18n';
import { LANGUAGES } from '../languages';
import { TRANSLATIONS } from './resources';

const PLURAL_SUFFIX_PATTERN = /_(one|many|other)$/;

function flattenTexts(node, keyPrefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : flattenTexts(value, `${keyPrefix}${key}.`),
  );
}

function listPlaceholders(text) {
  return (text.match(/{{.*?}}/g) ?? []).sort();
}

const englishTexts = new Map(flattenTexts(TRANSLATIONS.en));

describe.each(LANGUAGES)('%s', (language) => {
  const texts = flattenTexts(TRANSLATIONS[language]);

  it('has every key in every plural form, and no other key', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`)),
    );

    expect(texts.map(([key]) => key).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('has the placeholders of the English text', () => {
    const mismatchedTexts = texts.filter(([key, text]) => {
      const englishText = englishTexts.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other'));
      return String(listPlaceholders(text)) !== String(listPlaceholders(englishText));
    });

    expect(mismatchedTexts).toEqual([]);
  });

  it('is the language that i18next resolves', () => {
    expect(createI18n(language).t('plants.emptyTitle')).toBe(
      TRANSLATIONS[language].plants.emptyTitle,
    );
  });
});
