import { GENERA } from '../../../constants/genera';

const lowercaseGenera = new Set(GENERA.map((genus) => genus.toLowerCase()));

export function startsWithGenus(text: string): boolean {
  const [firstWord = ''] = text.split(/\s/, 1);
  return lowercaseGenera.has(firstWord.toLowerCase());
}
