import { REPEATABLE_FIELDS } from '../../../../constants/spreadsheet/columnFields';
import { startsWithGenus } from '../botanicalWords';
import { findHeaderIndex } from './findHeaderIndex';
import { type Column, listColumns, matchesMostSamples } from './listColumns';
import { matchColumns } from './matchColumns';
import type { HeaderField } from './matchHeader';
import { refineFields } from './refineFields';
import {
  type ColumnField,
  type ColumnMapping,
  hasLetter,
  isOneOf,
  type Sheet,
  type Spreadsheet,
} from '../spreadsheet';

const BINOMIAL_PATTERN = /^[A-Z]\S+\s+\S/;

/** Returns the column of whole names, or `undefined` when genus and species columns give them. */
function findNameColumn(columns: Column[], fields: HeaderField[]): Column | undefined {
  function findColumn(
    field: HeaderField,
    predicate?: (text: string) => boolean,
  ): Column | undefined {
    return columns.find(
      (column) =>
        fields[column.index] === field &&
        column.samples.length > 0 &&
        (!predicate || matchesMostSamples(column, predicate)),
    );
  }

  if (fields.includes('name')) return findColumn('name');
  if (fields.includes('genus')) {
    return fields.includes('species') ? undefined : findColumn('genericName');
  }
  return (
    // Beside a nickname, "Species" often holds the whole botanical name.
    findColumn('species', (text) => BINOMIAL_PATTERN.test(text)) ??
    findColumn('genericName') ??
    findColumn('species', startsWithGenus) ??
    findColumn('variety', startsWithGenus) ??
    findColumn('unmapped', startsWithGenus) ??
    findColumn('species') ??
    findColumn('commonName') ??
    findColumn('variety') ??
    findColumn('unmapped', (text) => hasLetter(text) && !/\d/.test(text)) ??
    findColumn('unmapped', hasLetter)
  );
}

/** Proposes a field for each column, from its header and its values. */
export function proposeMapping(sheet: Sheet, headerIndex = findHeaderIndex(sheet)): ColumnMapping {
  const columns = listColumns(sheet, headerIndex);
  const headerFields = matchColumns(columns);
  const nameColumn = findNameColumn(columns, headerFields);
  const fields = headerFields.map((field, columnIndex): ColumnField => {
    if (columnIndex === nameColumn?.index) return 'name';
    return field === 'genericName' ? 'commonName' : field;
  });
  return { headerIndex, fields: refineFields(columns, fields) };
}

/** Counts the rows that name a genus, and the columns whose header names a field. */
function scoreSheet(sheet: Sheet): number {
  const plantRows = sheet.rows.filter(({ cells }) => cells.some(startsWithGenus));
  const headerFields = matchColumns(listColumns(sheet, findHeaderIndex(sheet)));
  return plantRows.length + headerFields.filter((field) => field !== 'unmapped').length;
}

/** Returns the sheet that most resembles a plant list, and on a tie the first. */
export function proposeSheet({ sheets }: Spreadsheet): Sheet {
  if (sheets.length === 1) return sheets[0];
  const scores = sheets.map(scoreSheet);
  return sheets[scores.indexOf(Math.max(...scores))] ?? sheets[0];
}

/** Gives `field` to one column. The column that had it goes into the notes. */
export function assignField(
  mapping: ColumnMapping,
  columnIndex: number,
  field: ColumnField,
): ColumnMapping {
  const fields = mapping.fields.map((currentField, index) => {
    if (index === columnIndex) return field;
    return currentField === field && !isOneOf(field, REPEATABLE_FIELDS) ? 'unmapped' : currentField;
  });
  return { ...mapping, fields };
}
