import { isGenus, startsWithEpithet } from '../botanicalWords';
import type { ColumnField } from '../spreadsheet';
import { type Column, matchesMostSamples } from './listColumns';
import { isStatusDateHeader } from './matchHeader';

const COLLECTION_HEADER_PATTERN = /^coll(?:\.|ection|ector)? ?(?:#|n[oru])/i;
const FIELD_NUMBER_PATTERN = /^[A-Z][A-Za-z]{0,5} ?\d/;
// "Hualfin, Catamarca", but not "Greenhouse, Shelf 2".
const LOCALITY_PATTERN = /, \p{Lu}\D*$/u;

/** Returns whether the column at `columnIndex` holds genera, and the next one epithets. */
export function isSplitName(columns: Column[], columnIndex: number): boolean {
  const genusColumn = columns[columnIndex];
  const speciesColumn = columns[columnIndex + 1];
  if (!genusColumn || !speciesColumn?.samples.length) return false;
  return (
    matchesMostSamples(genusColumn, isGenus) && matchesMostSamples(speciesColumn, startsWithEpithet)
  );
}

/** Assigns fields that a header alone does not decide, from a column's values and neighbours. */
export function refineFields(columns: Column[], headerFields: ColumnField[]): ColumnField[] {
  const fields = [...headerFields];

  function assignIfAbsent(field: ColumnField, predicate: (column: Column) => boolean): void {
    if (fields.includes(field)) return;
    const column = columns.find(
      (candidate) => candidate.samples.length > 0 && predicate(candidate),
    );
    if (column) fields[column.index] = field;
  }

  const nameIndex = fields.indexOf('name');
  const hasNameParts = fields.includes('genus') || fields.includes('species');
  if (!hasNameParts && fields[nameIndex + 1] === 'unmapped' && isSplitName(columns, nameIndex)) {
    fields.splice(nameIndex, 2, 'genus', 'species');
  }
  assignIfAbsent(
    'fieldNumber',
    (column) =>
      COLLECTION_HEADER_PATTERN.test(column.header) &&
      matchesMostSamples(column, (text) => FIELD_NUMBER_PATTERN.test(text)),
  );
  assignIfAbsent(
    'locality',
    (column) =>
      fields[column.index] === 'location' &&
      fields.includes('fieldNumber') &&
      matchesMostSamples(column, (text) => LOCALITY_PATTERN.test(text)),
  );
  assignIfAbsent(
    'deathDate',
    ({ index, header }) => fields[index - 1] === 'status' && isStatusDateHeader(header),
  );
  return fields;
}
