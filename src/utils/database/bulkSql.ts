import { Column, getTableColumns, is, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { splitIntoChunks } from '../common/splitIntoChunks';

import type { Session } from './Database';

// drizzle allocates several objects per value, which dominates large reads and writes on Hermes.
// These helpers pass all values as one JSON parameter, so SQLite's limit of 32,766 parameters
// does not apply either.

const ROWS_PER_STATEMENT = 2000;

type Row = Record<string, unknown>;
type ColumnEntry = [key: string, column: SQLiteColumn];

interface SerializedBatch {
  /** Defines the table `batch`, which has one row per record. */
  withClause: SQL;
  /** Returns the expression for the value of `key` in a row of `batch`. */
  selectValue: (key: string) => SQL;
}

/** A value that every row shares, such as `null` or the time of a write, is passed only once. */
function serializeBatch(rows: Row[], keys: string[]): SerializedBatch {
  const [firstRow = {}] = rows;
  const varyingKeys = keys.filter((key) => rows.some((row) => row[key] !== firstRow[key]));
  const json = JSON.stringify(rows.map((row) => varyingKeys.map((key) => row[key])));
  return {
    // Unless it is materialized as JSONB, SQLite parses a row again for each of its values.
    withClause: sql`with batch as materialized (select jsonb(value) as value from json_each(${json}))`,
    selectValue: (key) =>
      varyingKeys.includes(key)
        ? sql.raw(`batch.value ->> ${varyingKeys.indexOf(key)}`)
        : sql`${JSON.stringify([firstRow[key]])} ->> 0`,
  };
}

function* serializeBatches(rows: readonly object[], keys: string[]): Generator<SerializedBatch> {
  for (const batch of splitIntoChunks(rows as Row[], ROWS_PER_STATEMENT)) {
    yield serializeBatch(batch, keys);
  }
}

function listColumnNames(columns: ColumnEntry[]): SQL {
  return sql.raw(columns.map(([, column]) => `"${column.name}"`).join(', '));
}

/** Like drizzle's `inArray`, for any number of `values`. */
export function isInList(column: SQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

export async function insertRows<Table extends SQLiteTable>(
  session: Session,
  table: Table,
  rows: readonly Table['$inferSelect'][],
): Promise<void> {
  const columns: ColumnEntry[] = Object.entries(getTableColumns(table));
  const keys = columns.map(([key]) => key);
  for (const { withClause, selectValue } of serializeBatches(rows, keys)) {
    await session.run(sql`${withClause}
      insert into ${table} (${listColumnNames(columns)})
      select ${sql.join(keys.map(selectValue), sql`, `)} from batch`);
  }
}

/** One statement sets the same columns in each row, so a missing value would become NULL. */
function listCommonKeys(patches: readonly Row[]): string[] {
  const expectedKeys = Object.keys(patches[0] ?? {});
  for (const patch of patches) {
    const actualKeys = Object.keys(patch).filter((key) => patch[key] !== undefined);
    if (
      actualKeys.length !== expectedKeys.length ||
      expectedKeys.some((key) => patch[key] === undefined)
    ) {
      throw new Error(
        `The patch for id "${patch.id}" has the keys [${actualKeys}], expected [${expectedKeys}]`,
      );
    }
  }
  return expectedKeys;
}

/** Updates rows by `id`. Throws unless every patch has the same keys. */
export async function updateRows<Table extends SQLiteTable & { id: SQLiteColumn }>(
  session: Session,
  table: Table,
  patches: readonly (Partial<Table['$inferSelect']> & { id: string })[],
): Promise<void> {
  const patchKeys = listCommonKeys(patches);
  const tableColumns: ColumnEntry[] = Object.entries(getTableColumns(table));
  const columns = tableColumns.filter(([key]) => key !== 'id' && patchKeys.includes(key));
  const keys = columns.map(([key]) => key);
  for (const { withClause, selectValue } of serializeBatches(patches, [...keys, 'id'])) {
    await session.run(sql`${withClause}
      update ${table}
      set (${listColumnNames(columns)}) = (${sql.join(keys.map(selectValue), sql`, `)})
      from batch where ${table.id} = ${selectValue('id')}`);
  }
}

/** True for a type that SQLite lacks, such as boolean or JSON. */
function isEncodedColumn(entry: [string, unknown]): entry is ColumnEntry {
  const [, field] = entry;
  return is(field, Column) && field.dataType !== 'string' && field.dataType !== 'number';
}

/** Converts the result of `select(fields).values()` to objects. */
export function mapValuesToRows<Result>(
  fields: Record<keyof Result, unknown>,
  valueLists: unknown[][],
): Result[] {
  const keys = Object.keys(fields);
  const emptyRow: Row = Object.fromEntries(keys.map((key) => [key, null]));
  const encodedColumns = Object.entries(fields)
    .filter(isEncodedColumn)
    .map(([key, column]) => ({ key, column }));
  return valueLists.map((values) => {
    // Copying one template is faster than adding each property to an empty object.
    const row = { ...emptyRow };
    for (let index = 0; index < keys.length; index += 1) {
      row[keys[index] as string] = values[index];
    }
    encodedColumns.forEach(({ key, column }) => {
      if (row[key] !== null) row[key] = column.mapFromDriverValue(row[key]);
    });
    return row as Result;
  });
}
