import { resolveGenus, type Genus } from './genus';
import { createSpelling, type Spelling } from './spelling';

export interface ParsedName {
  /** The result of `splitName`. */
  parts: string[];
  /** All parts, joined. Names with equal keys are equal. */
  key: string;
  genus: Genus;
  /** The second part: the species, or the cultivar if no species is named. It may be empty. */
  epithet: Spelling;
  /** All parts but the genus, joined. */
  suffix: string;
}

export function parseName(parts: string[]): ParsedName {
  const genusWord = parts[0] ?? '';
  const key = parts.join('');
  return {
    parts,
    key,
    genus: resolveGenus(genusWord),
    epithet: createSpelling(parts[1] ?? ''),
    suffix: key.slice(genusWord.length),
  };
}
