import type { MatchType } from '../src/utils/domain/names/matchNames';
import { createNameIndex, findNameMatches } from '../src/utils/domain/names/nameIndex';
import { decodeText } from '../src/utils/importExport/tables/decodeText';
import { normalizeHeader } from '../src/utils/importExport/tables/normalizeHeader';

function matchNamePair(ownedName: string, queryName: string): MatchType {
  const index = createNameIndex([{ name: ownedName, variety: null, fieldNumber: null }]);
  const [match] = findNameMatches(index, { name: queryName, variety: null, fieldNumber: null });
  return match?.matchType ?? 'none';
}

function findColumnIndex(header: string[], columnName: string): number {
  const columnIndex = header.findIndex((cell) => normalizeHeader(cell) === columnName);
  if (columnIndex === -1) throw new Error(`The header row has no column "${columnName}"`);
  return columnIndex;
}

/** Returns the match type of each row of a TSV file with the columns `owned` and `query`. */
export function matchNamePairs(fileBytes: Uint8Array): MatchType[] {
  // A quote is part of a name here, so a CSV parser would merge rows after an unbalanced one.
  const [header = [], ...rows] = decodeText(fileBytes, 'utf-8')
    .text.split(/[\r\n]+/)
    .filter((line) => line !== '')
    .map((line) => line.split('\t'));
  const ownedIndex = findColumnIndex(header, 'owned');
  const queryIndex = findColumnIndex(header, 'query');
  return rows.map((row) => matchNamePair(row[ownedIndex] ?? '', row[queryIndex] ?? ''));
}
