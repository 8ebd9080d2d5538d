import { REPEATABLE_FIELDS } from '../../../../constants/spreadsheet/columnFields';
import { hasLetter } from '../../../common/text';
import { startsWithGenus } from '../botanicalWords';
import { type ColumnField, type ColumnMapping, isOneOf, type Sheet } from '../spreadsheet';
import { findHeaderIndex } from './findHeaderIndex';
import { type Column, listColumns, matchesMostSamples } from './listColumns';
import { matchColumns } from './matchColumns';
import type { HeaderField } from './matchHeader';
import { isSplitName, refineFields } from './refineFields';

const MAX_CATEGORY_COUNT = 2;
const BINOMIAL_PATTERN = /^[A-Z]\S+\s+\S/;

/** True for a column that repeats one or two values, such as "Indoor" and "Outdoor". */
function isCategoryColumn({ samples, valueCount }: Column): boolean {
  return samples.length <= MAX_CATEGORY_COUNT && valueCount > samples.length;
}

/** Finds the names among columns whose header names no field. */
function findNameColumnByValues(columns: Column[]): Column | undefined {
  const textColumns = columns.filter(
    (column) => column.valueCount > 0 && matchesMostSamples(column, hasLetter),
  );
  // A column with few values, such as remarks, would leave most rows without a name.
  const minValueCount = Math.max(...textColumns.map(({ valueCount }) => valueCount)) / 2;
  const filledColumns = textColumns.filter(({ valueCount }) => valueCount > minValueCount);
  const variedColumns = filledColumns.filter((column) => !isCategoryColumn(column));
  const candidates = variedColumns.length > 0 ? variedColumns : filledColumns;
  // A specialist's list repeats one species, or one genus beside its epithets.
  const containsSpecies = (column: Column, index: number): boolean =>
    matchesMostSamples(column, (text) => startsWithGenus(text) && BINOMIAL_PATTERN.test(text)) ||
    isSplitName(filledColumns, index);
  return (
    candidates.find((column) => matchesMostSamples(column, startsWithGenus)) ??
    filledColumns.find(containsSpecies) ??
    candidates.find((column) => matchesMostSamples(column, (text) => !/\d/.test(text))) ??
    candidates[0]
  );
}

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
  const unmappedColumn = findNameColumnByValues(
    columns.filter(({ index }) => fields[index] === 'unmapped'),
  );
  const containsGenera = unmappedColumn && matchesMostSamples(unmappedColumn, startsWithGenus);
  return (
    // Beside a nickname, "Species" often holds the whole botanical name.
    findColumn('species', (text) => BINOMIAL_PATTERN.test(text)) ??
    findColumn('genericName') ??
    findColumn('species', startsWithGenus) ??
    findColumn('variety', startsWithGenus) ??
    (containsGenera ? unmappedColumn : undefined) ??
    findColumn('species') ??
    findColumn('commonName') ??
    findColumn('variety') ??
    unmappedColumn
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
