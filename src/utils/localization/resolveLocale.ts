import { DEFAULT_LANGUAGE, type Language, LANGUAGES } from '../../constants/languages';

interface ResolvedLocale {
  language: Language;
  /** The BCP 47 tag for dates, numbers and sorting. */
  locale: string;
}

function matchLanguage(languageTag: string): Language | undefined {
  const [languageCode, ...subtags] = languageTag.split('-');
  if (languageCode === 'zh') {
    const hasTraditionalSubtag = subtags.some((tag) => ['Hant', 'TW', 'HK', 'MO'].includes(tag));
    return hasTraditionalSubtag && !subtags.includes('Hans') ? 'zh-Hant' : 'zh-Hans';
  }
  return LANGUAGES.find((language) => language.split('-')[0] === languageCode);
}

/** `deviceTags` is in order of preference. `override` is the language chosen in Settings. */
export function resolveLocale(deviceTags: string[], override: Language | null): ResolvedLocale {
  const language = override ?? deviceTags.map(matchLanguage).find(Boolean) ?? DEFAULT_LANGUAGE;
  // Plain `en` means American date order, which would mislead users elsewhere.
  const region = deviceTags[0]?.split('-').find((subtag) => /^[A-Z]{2}$/.test(subtag));
  const defaultLocale = language === 'en' && region ? `en-${region}` : language;
  const locale = deviceTags.find((tag) => matchLanguage(tag) === language) ?? defaultLocale;
  return { language, locale };
}
