// Hermes has no Intl.PluralRules, without which i18next applies English plural rules.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { DEFAULT_LANGUAGE, type Language } from '../../constants/languages';
import { type Translation, TRANSLATIONS } from '../../constants/locales/resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

const RESOURCES = Object.fromEntries(
  Object.entries(TRANSLATIONS).map(([language, translation]) => [language, { translation }]),
);

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  // With bundled resources and `initAsync: false`, initialisation completes synchronously.
  void instance.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    resources: RESOURCES,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  // The built-in formatter constructs an `Intl.NumberFormat` per distinct value, slow on Hermes.
  const numberFormat = new Intl.NumberFormat(language);
  instance.services.formatter?.add('number', (value: number) => numberFormat.format(value));
  return instance;
}
