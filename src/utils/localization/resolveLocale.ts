import { DEFAULT_LANGUAGE, type Language, LANGUAGES } from '../../constants/languages';

export interface ResolvedLocale {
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
  const locale = deviceTags.find((tag) => matchLanguage(tag) === language) ?? language;
  return { language, locale };
}
