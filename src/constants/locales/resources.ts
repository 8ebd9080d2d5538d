import type { Language } from '../languages';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';
import ja from './ja.json';
import ko from './ko.json';
import ptBr from './pt-BR.json';
import zhHans from './zh-Hans.json';
import zhHant from './zh-Hant.json';

export type Translation = typeof en;

/** The keys that every language needs. Some languages have no `_one` plural form. */
type RequiredTexts<Node> = Node extends string
  ? string
  : { [Key in Exclude<keyof Node, `${string}_one`>]: RequiredTexts<Node[Key]> };

export const TRANSLATIONS: Record<Language, RequiredTexts<Translation>> = {
  en,
  de,
  es,
  fr,
  it,
  'pt-BR': ptBr,
  ja,
  ko,
  'zh-Hans': zhHans,
  'zh-Hant': zhHant,
};
