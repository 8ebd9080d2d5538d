export interface ParsedName {
  /** The result of `splitName`. */
  parts: string[];
  /** All parts, joined. Names with equal keys are equal. */
  key: string;
  /** The first part, which need not be a known genus. */
  genus: string;
  /** The second part: the species, or the cultivar if no species is named. It may be empty. */
  epithet: string;
  /** All parts but the genus, joined. */
  suffix: string;
}

export function parseName(parts: string[]): ParsedName {
  const genus = parts[0] ?? '';
  const key = parts.join('');
  return { parts, key, genus, epithet: parts[1] ?? '', suffix: key.slice(genus.length) };
}
